import type { Transaction } from '../../db/database';
import {
  markOrphanFiles,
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

export interface FileMove {
  temporaryPath: string;
  path: string;
}

/**
 * Moves temporary files into the library, then runs `indexFiles` to write the rows that reference
 * them. The paths are marked as orphans in between, so a crash leaves neither a row without its
 * file nor a file without its row. After a failure each file is back at its `temporaryPath`.
 */
export async function adoptFiles<Result>(
  { database, platform }: ServiceContext,
  moves: FileMove[],
  indexFiles: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const paths = moves.map((move) => move.path);
  await database.runTransaction((transaction) => markOrphanFiles(transaction, paths, 'unindexed'));
  try {
    for (const { temporaryPath, path } of moves) await platform.files.moveFile(temporaryPath, path);
    return await database.runTransaction(async (transaction) => {
      await unmarkOrphanFiles(transaction, paths);
      return indexFiles(transaction);
    });
  } catch (error) {
    // If a move back fails too, the mark makes the next launch delete the file.
    await Promise.allSettled(
      moves.map((move) => platform.files.moveFile(move.path, move.temporaryPath)),
    );
    throw error;
  }
}

export function adoptFile<Result>(
  context: ServiceContext,
  move: FileMove,
  indexFile: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return adoptFiles(context, [move], indexFile);
}
