import { and, desc, eq } from 'drizzle-orm';

import type { CalendarDate } from '../../models/dates';
import type { Visit } from '../../models/records';
import { IS_VISIT_SHOWN } from '../conditions';
import type { Queryable } from '../database';
import { visits } from '../schema/library';

/** Also returns a visit that is in the trash. */
export function selectVisit(queryable: Queryable, id: string): Promise<Visit | undefined> {
  return queryable.select().from(visits).where(eq(visits.id, id)).get();
}

/** Returns the patient's shown visits, newest first, or only those on `date`. */
export function selectVisits(
  queryable: Queryable,
  patientId: string,
  date?: CalendarDate,
): Promise<Visit[]> {
  const isOnDate = date === undefined ? undefined : eq(visits.date, date);
  return queryable
    .select()
    .from(visits)
    .where(and(eq(visits.patientId, patientId), isOnDate, IS_VISIT_SHOWN))
    .orderBy(desc(visits.date), desc(visits.createdAt), visits.id);
}
