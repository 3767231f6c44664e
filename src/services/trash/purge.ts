import {
  createExpiryScope,
  createTargetScope,
  purgeOrphanedDependents,
  purgeTrashedRecords,
  WHOLE_TRASH,
  type PurgeScope,
} from '../../db/queries/purge';
import { EXPORT_DIRECTORY } from '../../models/filePaths';
import { getRetentionCutoff } from '../../models/retention';
import type { TrashTarget } from '../../models/trash';
import type { ServiceContext } from '../context';
import { deleteOrphanFiles, type ProgressListener } from '../media/orphanFiles';

/** Removes what purged rows leave behind in files, caches and the write-ahead log. */
export async function erasePurgedData(
  context: ServiceContext,
  onProgress?: ProgressListener,
): Promise<void> {
  await deleteOrphanFiles(context, 'purged', onProgress);
  await context.platform.files.deleteDirectory(EXPORT_DIRECTORY);
  await context.platform.images.clearImageCaches();
  await context.database.executeScript('pragma wal_checkpoint(truncate)');
}

async function purgeScope(
  context: ServiceContext,
  scope: PurgeScope,
  onProgress?: ProgressListener,
): Promise<void> {
  const purgedCount = await context.database.runTransaction((transaction) =>
    purgeTrashedRecords(transaction, scope),
  );
  if (purgedCount > 0) await erasePurgedData(context, onProgress);
}

export function purgeFromTrash(
  context: ServiceContext,
  targets: TrashTarget[],
  onProgress?: ProgressListener,
): Promise<void> {
  return purgeScope(context, createTargetScope(targets), onProgress);
}

export function emptyTrash(context: ServiceContext, onProgress?: ProgressListener): Promise<void> {
  return purgeScope(context, WHOLE_TRASH, onProgress);
}

export function purgeExpiredRecords(context: ServiceContext): Promise<void> {
  return purgeScope(
    context,
    createExpiryScope(getRetentionCutoff(context.platform.clock.getTime())),
  );
}

/** Completes the purges that a pull or a backup brought from another device. */
export async function completeRemotePurges(context: ServiceContext): Promise<void> {
  await context.database.runTransaction(purgeOrphanedDependents);
  await erasePurgedData(context);
}
