import {
  hasItemsAddedSinceDeletion,
  planRestore,
  restoreRecords,
  trashRecords,
} from '../../db/queries/trash';
import { selectTrashEntries } from '../../db/queries/trashEntries';
import type { TrashEntry, TrashTarget } from '../../models/trash';
import type { ServiceContext } from '../context';
import { ensureOriginals } from '../media/ensureOriginals';
import { assertBatchAllowed, assertCapacity, readPlan } from '../subscription/plan';

export function listTrashEntries(context: ServiceContext, limit: number): Promise<TrashEntry[]> {
  return selectTrashEntries(context.database.reader, limit);
}

/** Moves the targets and their contents to the trash in one transaction. */
export function moveToTrash(context: ServiceContext, targets: TrashTarget[]): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    await assertBatchAllowed(transaction, targets.length);
    await trashRecords(transaction, targets);
  });
}

/**
 * Restores the targets, what was deleted with them, and their parents. The free cap applies only
 * when items were added since the deletion, so an accidental deletion can always be undone.
 */
export async function restoreFromTrash(
  context: ServiceContext,
  targets: TrashTarget[],
): Promise<void> {
  // Another device may purge the server's copy, and this device must then upload it again.
  await ensureOriginals(context, (await planRestore(context.database.reader, targets)).mediaItem);
  await context.database.runTransaction(async (transaction) => {
    const restorePlan = await planRestore(transaction, targets);
    const mediaIds = restorePlan.mediaItem;
    const { isSubscribed } = await readPlan(transaction, transaction.now);
    if (!isSubscribed && (await hasItemsAddedSinceDeletion(transaction, mediaIds))) {
      await assertCapacity(transaction, mediaIds.length);
    }
    await restoreRecords(transaction, restorePlan);
  });
}

/** Restores every entry of the trash in one transaction. */
export async function restoreWholeTrash(context: ServiceContext): Promise<void> {
  await restoreFromTrash(context, await listTrashEntries(context, Number.MAX_SAFE_INTEGER));
}
