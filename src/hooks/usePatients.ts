import type { UseQueryResult } from '@tanstack/react-query';

import { AppError } from '../models/errors';
import { formatPatientIdentifiers, type PatientFields } from '../models/patient';
import type { PatientListRequest, PatientListWindow, PatientSummary } from '../models/patientList';
import { findDuplicatePatient, getPatientListWindow } from '../services/patients/patientList';
import { createPatient, updatePatient } from '../services/patients/patients';
import { confirmAction } from '../stores/dialogStore';
import { useAction, type Action } from './useAction';
import { useLibraryQuery } from './useLibraryQuery';

export function usePatientListWindow(
  request: PatientListRequest,
): UseQueryResult<PatientListWindow> {
  return useLibraryQuery(
    ['patientList', request],
    (context) => getPatientListWindow(context, request),
    { keepsPreviousData: true },
  );
}

function confirmDuplicate(duplicate: PatientSummary): Promise<boolean> {
  const identifiers = formatPatientIdentifiers(duplicate);
  return confirmAction({
    title: 'Is this the same patient?',
    message: `${duplicate.displayName}${identifiers && ` (${identifiers})`} is already in your list.`,
    confirmLabel: 'Save anyway',
    cancelLabel: 'Keep editing',
  });
}

/** Updates `patientId`, or adds a patient without one. Asks first about a likely duplicate. */
export function useSavePatient(
  patientId: string | undefined,
): Action<[fields: PatientFields], string> {
  return useAction('Could not save the patient', async (context, fields) => {
    const duplicate = await findDuplicatePatient(context, fields, patientId);
    if (duplicate && !(await confirmDuplicate(duplicate))) {
      throw new AppError('cancelled', `The user declined a duplicate of patient ${duplicate.id}`);
    }
    if (!patientId) return createPatient(context, fields);
    await updatePatient(context, patientId, fields);
    return patientId;
  });
}
