import { selectMediaPreviews } from '../../db/queries/mediaPreviews';
import { selectPurgedIds } from '../../db/queries/tombstones';
import { selectVisits } from '../../db/queries/visits';
import { insertRecord } from '../../db/records';
import type { CalendarDate } from '../../models/dates';
import { buildTimeline, type TimelineVisit } from '../../models/timeline';
import type { ServiceContext } from '../context';

/** Returns a patient's shown visits, newest first, each with its live items. */
export async function getTimeline(context: ServiceContext, patientId: string): Promise<TimelineVisit[]> {
  const { reader } = context.database;
  const items = await selectMediaPreviews(reader, patientId);
  const visits = await selectVisits(reader, patientId);
  const visitIds = [...new Set(items.map((item) => item.visitId))];
  return buildTimeline(visits, items, await selectPurgedIds(reader, visitIds));
}

/** Returns the new visit's id. */
export async function createVisit(
  context: ServiceContext,
  patientId: string,
  input: { date: CalendarDate; note?: string | null },
): Promise<string> {
  const id = context.platform.crypto.createUuid();
  await context.database.runTransaction((transaction) =>
    insertRecord(transaction, 'visit', { ...input, id, patientId, createdAt: transaction.now }),
  );
  return id;
}
