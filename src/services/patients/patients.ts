import { isInList } from '../../db/conditions';
import {
  selectPatient,
  selectRecoveredPatientIds,
  selectShownPatients,
} from '../../db/queries/patients';
import { insertRecord, updateRecords } from '../../db/records';
import { patients } from '../../db/schema/library';
import { getLocalDate } from '../../models/dates';
import { AppError } from '../../models/errors';
import {
  createPatientSchema,
  RECOVERED_PATIENT_NAME,
  type PatientInput,
  type PatientProfile,
} from '../../models/patient';
import { parseInput } from '../../models/validation';
import type { ServiceContext } from '../context';

/** Returns null when the patient is not shown: unknown, or deleted with everything they have. */
export async function getPatient(
  context: ServiceContext,
  id: string,
): Promise<PatientProfile | null> {
  const { reader } = context.database;
  const [patient] = await selectShownPatients(reader, [id]);
  if (patient) return { ...patient, isRecovered: false };

  if ((await selectRecoveredPatientIds(reader, [id])).length === 0) return null;
  return {
    id,
    displayName: RECOVERED_PATIENT_NAME,
    dob: null,
    recordNo: null,
    notes: null,
    hidesThumbnails: false,
    isRecovered: true,
  };
}

/** Returns the new patient's id. */
export async function createPatient(context: ServiceContext, input: PatientInput): Promise<string> {
  const id = context.platform.crypto.createUuid();
  await context.database.runTransaction((transaction) => {
    const fields = parseInput(createPatientSchema(getLocalDate(transaction.now)), input);
    return insertRecord(transaction, 'patient', { ...fields, id, createdAt: transaction.now });
  });
  return id;
}

/** Replaces every field; one that `input` omits is cleared. */
export function updatePatient(
  context: ServiceContext,
  id: string,
  input: PatientInput,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const patient = await selectPatient(transaction, id);
    if (!patient) throw new AppError('not-found', `Patient ${id} does not exist`);
    const fields = parseInput(
      createPatientSchema(getLocalDate(transaction.now), patient.dob),
      input,
    );
    await updateRecords(transaction, 'patient', isInList(patients.id, [id]), fields);
  });
}
