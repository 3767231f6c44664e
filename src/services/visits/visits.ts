import { isInList } from '../../db/conditions';
import { selectLeadingPreviews, selectMediaPreviews } from '../../db/queries/mediaPreviews';
import { selectPatient } from '../../db/queries/patients';
import { selectPurgedIds } from '../../db/queries/tombstones';
import { selectVisit, selectVisits } from '../../db/queries/visits';
import { insertRecord, updateRecords } from '../../db/records';
import { visits as visitTable } from '../../db/schema/library';
import { getLocalDate } from '../../models/dates';
import { AppError } from '../../models/errors';
import type { Visit } from '../../models/records';
import { buildTimeline, type TimelineHead, type TimelineVisit } from '../../models/timeline';
import { parseInput } from '../../models/validation';
import { createVisitSchema, type VisitInput } from '../../models/visit';
import type { ServiceContext } from '../context';

/** More thumbnails than the largest tablet shows at once. */
const HEAD_ITEM_COUNT = 40;

/** Returns a patient's shown visits, newest first. */
export function listVisits(context: ServiceContext, patientId: string): Promise<Visit[]> {
  return selectVisits(context.database.reader, patientId);
}

/** Returns a patient's shown visits, newest first, each with its live items. */
export async function getTimeline(
  context: ServiceContext,
  patientId: string,
): Promise<TimelineVisit[]> {
  const { reader } = context.database;
  const items = await selectMediaPreviews(reader, patientId);
  const visits = await selectVisits(reader, patientId);
  const visitIds = [...new Set(items.map((item) => item.visitId))];
  return buildTimeline(visits, items, await selectPurgedIds(reader, visitIds));
}

/** Returns the start of `getTimeline`, without recovered visits, however many items there are. */
export async function getTimelineHead(
  context: ServiceContext,
  patientId: string,
): Promise<TimelineHead> {
  const { reader } = context.database;
  const items = await selectLeadingPreviews(reader, patientId, HEAD_ITEM_COUNT);
  const visits = await selectVisits(reader, patientId);
  const lastItem = items[HEAD_ITEM_COUNT - 1];
  const visitCount = lastItem
    ? visits.findIndex((visit) => visit.id === lastItem.visitId) + 1
    : visits.length;
  return {
    visits: buildTimeline(visits.slice(0, visitCount), items, new Set()),
    firstVisitDate: visits.at(-1)?.date,
  };
}

/** Returns the new visit's id. */
export async function createVisit(
  context: ServiceContext,
  patientId: string,
  input: VisitInput,
): Promise<string> {
  const id = context.platform.crypto.createUuid();
  await context.database.runTransaction(async (transaction) => {
    const fields = parseInput(createVisitSchema(getLocalDate(transaction.now)), input);
    if (!(await selectPatient(transaction, patientId))) {
      throw new AppError('not-found', `Patient ${patientId} does not exist`);
    }
    await insertRecord(transaction, 'visit', {
      ...fields,
      id,
      patientId,
      createdAt: transaction.now,
    });
  });
  return id;
}

export function updateVisit(context: ServiceContext, id: string, input: VisitInput): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    const visit = await selectVisit(transaction, id);
    if (!visit) throw new AppError('not-found', `Visit ${id} does not exist`);
    const fields = parseInput(createVisitSchema(getLocalDate(transaction.now), visit.date), input);
    await updateRecords(transaction, 'visit', isInList(visitTable.id, [id]), fields);
  });
}
