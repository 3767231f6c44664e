import { and, eq, sql } from 'drizzle-orm';

import type { Patient } from '../../models/records';
import { hasLiveChild, IS_PATIENT_SHOWN, isInList, isPurged } from '../conditions';
import type { Queryable } from '../database';
import { patients } from '../schema/library';

/** Also returns a patient who is in the trash. */
export function selectPatient(queryable: Queryable, id: string): Promise<Patient | undefined> {
  return queryable.select().from(patients).where(eq(patients.id, id)).get();
}

export function selectShownPatients(queryable: Queryable, ids: string[]): Promise<Patient[]> {
  return queryable
    .select()
    .from(patients)
    .where(and(isInList(patients.id, ids), IS_PATIENT_SHOWN));
}

/** Returns those of `ids` that name a purged patient who still has a live visit or item. */
export async function selectRecoveredPatientIds(
  queryable: Queryable,
  ids: string[],
): Promise<string[]> {
  const id = sql`candidate.value`;
  const rows = await queryable.values<[string]>(sql`
    select ${id} from json_each(${JSON.stringify(ids)}) as candidate
    where ${isPurged(id)} and ${hasLiveChild(id)}`);
  return rows.map(([patientId]) => patientId);
}
