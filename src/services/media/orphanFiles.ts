import type { Transaction } from '../../db/database';
import {
  markFileUnindexed,
  selectOrphanPaths,
  unmarkOrphanFiles,
  type OrphanReason,
} from '../../db/queries/orphanFiles';
import type { ServiceContext } from '../context';

export type ProgressListener = (completedCount: number, totalCount: number) => void;

/** Deletes the files before their marks, so an interrupted run is repeated at the next launch. */
export async function deleteOrphanFiles(
  { database, platform }: ServiceContext,
  reason: OrphanReason,
  onProgress?: ProgressListener,
): Promise<void> {
  const paths = await selectOrphanPaths(database.reader, reason);
  if (paths.length === 0) return;
  for (const [index, path] of paths.entries()) {
    await platform.files.deleteFile(path);
    onProgress?.(index + 1, paths.length);
  }
  await database.runTransaction((transaction) => unmarkOrphanFiles(transaction, paths));
}

/**
 * Moves a temporary file into the library, then runs `indexFile` to write the row that references
 * it. The path is marked as an orphan in between, so a crash leaves neither a row without its file
 * nor a file without its row. After a failure the file is back at `temporaryPath`.
 */
export async function adoptFile<Result>(
  { database, platform }: ServiceContext,
  { temporaryPath, path }: { temporaryPath: string; path: string },
  indexFile: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  await database.runTransaction((transaction) => markFileUnindexed(transaction, path));
  await platform.files.moveFile(temporaryPath, path);
  try {
    return await database.runTransaction(async (transaction) => {
      await unmarkOrphanFiles(transaction, [path]);
      return indexFile(transaction);
    });
  } catch (error) {
    // If this move fails too, the mark makes the next launch delete the file.
    await platform.files.moveFile(path, temporaryPath).catch(() => undefined);
    throw error;
  }
}
