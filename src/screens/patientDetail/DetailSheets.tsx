import type { ReactElement } from 'react';

import type { PatientProfile } from '../../models/patient';
import type { TimelineVisit } from '../../models/timeline';
import { PatientRecordSheet } from '../export/PatientRecordSheet';
import { ImportSheet } from '../import/ImportSheet';
import { PatientFormSheet } from '../shared/PatientFormSheet';
import { VisitFormSheet } from './VisitFormSheet';

export type DetailSheet =
  | { name: 'patient' }
  | { name: 'visit'; visit?: TimelineVisit }
  | { name: 'import'; visitId?: string }
  | { name: 'record' };

interface DetailSheetsProps {
  sheet: DetailSheet;
  patient: PatientProfile;
  onVisitAdded: () => void;
  onDeletePatient: () => void;
  onClose: () => void;
}

export function DetailSheets({
  sheet,
  patient,
  onVisitAdded,
  onDeletePatient,
  onClose,
}: DetailSheetsProps): ReactElement {
  switch (sheet.name) {
    case 'patient':
      return <PatientFormSheet patient={patient} onDelete={onDeletePatient} onClose={onClose} />;
    case 'visit':
      return (
        <VisitFormSheet
          patientId={patient.id}
          visit={sheet.visit}
          onSaved={sheet.visit ? undefined : onVisitAdded}
          onClose={onClose}
        />
      );
    case 'import':
      return <ImportSheet patientId={patient.id} visitId={sheet.visitId} onClose={onClose} />;
    case 'record':
      return <PatientRecordSheet patientId={patient.id} onClose={onClose} />;
  }
}
