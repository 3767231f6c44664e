import {
  hasItemsAddedSinceDeletion,
  planRestore,
  restoreRecords,
  trashRecords,
} from '../../db/queries/trash';
import { selectTrashEntries } from '../../db/queries/trashEntries';
import { AppError } from '../../models/errors';
import { formatCount } from '../../models/text';
import type { TrashEntry, TrashTarget } from '../../models/trash';
import type { ServiceContext } from '../context';
import { downloadOriginals } from '../media/ensureOriginals';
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
 *
 * An item whose original cannot be downloaded stays in the trash. The rest is restored, so that one
 * such item cannot cost a whole patient, and the call then rejects with `not-downloaded`.
 */
export async function restoreFromTrash(
  context: ServiceContext,
  targets: TrashTarget[],
): Promise<void> {
  // Another device may purge the server's copy, and this device must then upload it again.
  const { mediaItem: plannedIds } = await planRestore(context.database.reader, targets);
  const missingIds = new Set(await downloadOriginals(context, plannedIds));
  const restorableTargets = targets.filter(({ id }) => !missingIds.has(id));

  await context.database.runTransaction(async (transaction) => {
    const restorePlan = await planRestore(transaction, restorableTargets);
    const mediaIds = restorePlan.mediaItem.filter((id) => !missingIds.has(id));
    const { isSubscribed } = await readPlan(transaction, transaction.now);
    if (!isSubscribed && (await hasItemsAddedSinceDeletion(transaction, mediaIds))) {
      await assertCapacity(transaction, mediaIds.length);
    }
    await restoreRecords(transaction, { ...restorePlan, mediaItem: mediaIds });
  });

  if (missingIds.size === 0) return;
  const remainder = `The rest was restored. ${formatCount(missingIds.size, 'item is', 'items are')} still in Trash, without an original on this device. Connect and sync, then try again.`;
  throw new AppError('not-downloaded', `${missingIds.size} media items have no file`, {
    userMessage: restorableTargets.length > 0 ? remainder : undefined,
  });
}

/** Restores every entry of the trash in one transaction. */
export async function restoreWholeTrash(context: ServiceContext): Promise<void> {
  await restoreFromTrash(context, await listTrashEntries(context, Number.MAX_SAFE_INTEGER));
}
