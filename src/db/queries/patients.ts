import { eq } from 'drizzle-orm';

import type { Patient } from '../../models/records';
import type { Queryable } from '../database';
import { patients } from '../schema/library';

/** Also returns a patient who is in the trash. */
export function selectPatient(queryable: Queryable, id: string): Promise<Patient | undefined> {
  return queryable.select().from(patients).where(eq(patients.id, id)).get();
}
