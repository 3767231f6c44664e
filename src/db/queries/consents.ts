import { desc, eq } from 'drizzle-orm';

import type { Consent } from '../../models/records';
import type { Queryable } from '../database';
import { consents } from '../schema/library';

/** Returns a patient's consent history, newest first. */
export function selectConsents(queryable: Queryable, patientId: string): Promise<Consent[]> {
  return queryable
    .select()
    .from(consents)
    .where(eq(consents.patientId, patientId))
    .orderBy(desc(consents.date), desc(consents.createdAt), consents.id);
}
