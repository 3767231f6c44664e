import type { ReactElement } from 'react';

import { useReassignMedia } from '../../hooks/useReassignMedia';
import type { MediaPreview } from '../../models/records';
import type { TagKind } from '../../models/tags';
import type { AssignmentChanges } from '../../services/media/reassignMedia';
import { PatientPickerSheet } from '../shared/PatientPickerSheet';
import { TagPickerSheet } from '../shared/TagPickerSheet';
import { VisitPickerSheet } from '../shared/VisitPickerSheet';
import { CaptureTimeSheet } from './CaptureTimeSheet';

export type DetailField = 'patient' | 'visit' | TagKind | 'captureTime';

interface DetailEditorProps {
  field: DetailField;
  patientId: string;
  item: MediaPreview;
  onClose: () => void;
}

/** The sheet that edits one field of an item. */
export function DetailEditor({ field, patientId, item, onClose }: DetailEditorProps): ReactElement {
  const reassignMedia = useReassignMedia();

  async function applyChanges(changes: AssignmentChanges, isUnchanged: boolean): Promise<void> {
    if (isUnchanged || (await reassignMedia.run([item.id], changes)).isSuccess) onClose();
  }

  switch (field) {
    case 'patient':
      return (
        <PatientPickerSheet
          selectedId={patientId}
          onSelect={(id) => applyChanges({ patientId: id }, id === patientId)}
          onClose={onClose}
        />
      );
    case 'visit':
      return (
        <VisitPickerSheet
          patientId={patientId}
          selectedId={item.visitId}
          onSelect={(visit) => applyChanges({ visit }, 'id' in visit && visit.id === item.visitId)}
          onClose={onClose}
        />
      );
    case 'location':
    case 'procedure': {
      const key = `${field}Id` as const;
      return (
        <TagPickerSheet
          kind={field}
          patientId={patientId}
          selectedId={item[key]}
          onSelect={(id) => applyChanges({ [key]: id }, id === item[key])}
          onClose={onClose}
        />
      );
    }
    case 'captureTime':
      return <CaptureTimeSheet item={item} onClose={onClose} />;
  }
}
