import type { Transaction } from '../../db/database';
import { selectMediaItems } from '../../db/queries/mediaItems';
import {
  clearCrossPatientReferences,
  moveComparisons,
  purgeComparisons,
  purgeVisitsCreatedBy,
  restoreReferences,
  selectAffectedComparisons,
  writeAssignments,
  type ComparisonRow,
  type MediaReference,
} from '../../db/queries/reassignment';
import { selectVisit } from '../../db/queries/visits';
import { insertRecord } from '../../db/records';
import { getCaptureDate } from '../../models/dates';
import { AppError } from '../../models/errors';
import type { MediaItem } from '../../models/records';
import type { ServiceContext } from '../context';
import { assertBatchAllowed } from '../subscription/plan';
import { assertTagExists, resolveVisitId, type VisitChoice } from './assignment';

export interface AssignmentChanges {
  /** Without `visit`, each item goes to this patient's visit on the date of its present visit. */
  patientId?: string;
  visit?: VisitChoice;
  locationId?: string;
  procedureId?: string;
}

interface LinkChanges {
  movedComparisons: ComparisonRow[];
  removedComparisons: ComparisonRow[];
  clearedReferences: MediaReference[];
}

/** What `undoReassignment` needs: every row as it was before the change. */
interface Reassignment extends LinkChanges {
  changeId: string;
  items: MediaItem[];
  targetVisitIds: string[];
}

function splitComparisons(
  rows: ComparisonRow[],
  mediaIds: string[],
): Omit<LinkChanges, 'clearedReferences'> {
  const movingIds = new Set(mediaIds);
  const staysTogether = (row: ComparisonRow) =>
    movingIds.has(row.mediaAId) && movingIds.has(row.mediaBId);
  return {
    movedComparisons: rows.filter(staysTogether),
    removedComparisons: rows.filter((row) => !staysTogether(row)),
  };
}

/** Counts the saved comparisons that moving `mediaIds` to `patientId` would remove. */
export async function countRemovedComparisons(
  context: ServiceContext,
  mediaIds: string[],
  patientId: string,
): Promise<number> {
  const rows = await selectAffectedComparisons(context.database.reader, mediaIds, patientId);
  return splitComparisons(rows, mediaIds).removedComparisons.length;
}

async function resolveTargetVisitId(
  context: ServiceContext,
  transaction: Transaction,
  item: MediaItem,
  { patientId = item.patientId, visit }: AssignmentChanges,
): Promise<string> {
  if (visit) return resolveVisitId(context, transaction, patientId, visit);
  if (patientId === item.patientId) return item.visitId;
  const date = (await selectVisit(transaction, item.visitId))?.date ?? getCaptureDate(item);
  return resolveVisitId(context, transaction, patientId, { date });
}

/** Call it after `items` moved, so that no comparison or reference joins two patients. */
async function updateLinks(
  transaction: Transaction,
  items: MediaItem[],
  patientId: string | undefined,
): Promise<LinkChanges> {
  if (!patientId) return { movedComparisons: [], removedComparisons: [], clearedReferences: [] };
  const mediaIds = items.map((item) => item.id);
  const formerPatientIds = [...new Set(items.map((item) => item.patientId))];
  const comparisons = splitComparisons(
    await selectAffectedComparisons(transaction, mediaIds, patientId),
    mediaIds,
  );
  await moveComparisons(transaction, comparisons.movedComparisons, patientId);
  await purgeComparisons(transaction, comparisons.removedComparisons);
  return {
    ...comparisons,
    clearedReferences: await clearCrossPatientReferences(transaction, mediaIds, formerPatientIds),
  };
}

/** Applies `changes` to all of `mediaIds` in one transaction. */
export function reassignMedia(
  context: ServiceContext,
  mediaIds: string[],
  changes: AssignmentChanges,
): Promise<Reassignment> {
  const { patientId, locationId, procedureId } = changes;
  return context.database.runTransaction(async (transaction) => {
    const items = await selectMediaItems(transaction, mediaIds);
    if (items.length !== new Set(mediaIds).size) {
      throw new AppError('not-found', `Only ${items.length} of ${mediaIds.length} mediaIds exist`);
    }
    await assertBatchAllowed(transaction, items.length);
    if (locationId) await assertTagExists(transaction, 'location', locationId);
    if (procedureId) await assertTagExists(transaction, 'procedure', procedureId);

    const targetsByVisitId = new Map<string, string>();
    const assignments = [];
    for (const item of items) {
      const visitId =
        targetsByVisitId.get(item.visitId) ??
        (await resolveTargetVisitId(context, transaction, item, changes));
      targetsByVisitId.set(item.visitId, visitId);
      assignments.push({
        id: item.id,
        visitId,
        patientId: patientId ?? item.patientId,
        locationId: locationId ?? item.locationId,
        procedureId: procedureId ?? item.procedureId,
      });
    }
    await writeAssignments(transaction, assignments);

    return {
      changeId: transaction.changeId,
      items,
      targetVisitIds: [...targetsByVisitId.values()],
      ...(await updateLinks(transaction, items, patientId)),
    };
  });
}

/** Puts back the assignments, comparisons and references, and removes the visits that it made. */
export function undoReassignment(
  context: ServiceContext,
  reassignment: Reassignment,
): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await writeAssignments(transaction, reassignment.items);
    await restoreReferences(transaction, reassignment.clearedReferences);
    for (const row of reassignment.movedComparisons)
      await moveComparisons(transaction, [row], row.patientId);
    for (const row of reassignment.removedComparisons)
      await insertRecord(transaction, 'comparison', row);
    await purgeVisitsCreatedBy(transaction, reassignment.targetVisitIds, reassignment.changeId);
  });
}
