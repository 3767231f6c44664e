import { and, eq, sql } from 'drizzle-orm';

import { hasLiveChild, IS_PATIENT_SHOWN, isPurged } from '../../db/conditions';
import { insertRecord } from '../../db/records';
import { patients } from '../../db/schema/library';
import {
  patientSchema,
  RECOVERED_PATIENT_NAME,
  type PatientInput,
  type PatientProfile,
} from '../../models/patient';
import { parseInput } from '../../models/validation';
import type { ServiceContext } from '../context';

/** Returns null when the patient is not shown: unknown, or deleted with everything they have. */
export async function getPatient(context: ServiceContext, id: string): Promise<PatientProfile | null> {
  const { reader } = context.database;
  const patient = await reader.select().from(patients).where(and(eq(patients.id, id), IS_PATIENT_SHOWN)).get();
  if (patient) return { ...patient, isRecovered: false };
  const [isRecovered] = await reader.get<[number]>(
    sql`select ${isPurged(sql`${id}`)} and ${hasLiveChild(sql`${id}`)}`,
  );
  if (!isRecovered) return null;
  return { id, displayName: RECOVERED_PATIENT_NAME, dob: null, recordNo: null, notes: null, hidesThumbnails: false, isRecovered: true };
}

/** Returns the new patient's id. */
export async function createPatient(context: ServiceContext, input: PatientInput): Promise<string> {
  const fields = parseInput(patientSchema, input);
  const id = context.platform.crypto.createUuid();
  await context.database.runTransaction((transaction) =>
    insertRecord(transaction, 'patient', { ...fields, id, createdAt: transaction.now }),
  );
  return id;
}
