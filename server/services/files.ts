import type { ServerContext } from '../context';
import type { RecordState } from '../store/types';

const DELETION_CONCURRENCY = 16;
const MAX_DELETION_WAIT_MS = 5000;
const RETRY_BATCH_SIZE = 1000;

export function getAccountDirectory(accountId: string): string {
  return accountId;
}

/**
 * A purge increments `fileGeneration`, so a directory is never used again once it is queued for
 * deletion. A late deletion therefore cannot remove the parts of a restored record.
 */
export function getRecordDirectory(
  accountId: string,
  { id, fileGeneration }: Pick<RecordState, 'id' | 'fileGeneration'>,
): string {
  return `${getAccountDirectory(accountId)}/${id}.${fileGeneration}`;
}

/**
 * Deletes directories that are already queued. A slow deletion continues after this resolves, and
 * a failed one stays queued, so neither fails the request that committed it.
 */
export function deleteFilesPromptly(context: ServerContext, directories: string[]): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, MAX_DELETION_WAIT_MS);
    deleteQueuedDirectories(context, directories)
      .catch((error: unknown) => context.logger.error({ err: error }, 'File deletion failed'))
      .finally(() => {
        clearTimeout(timer);
        resolve();
      });
  });
}

/** Resumes the deletions that a storage failure or a restart interrupted. */
export async function retryFileDeletions(context: ServerContext): Promise<void> {
  await deleteQueuedDirectories(context, await context.store.listFileDeletions(RETRY_BATCH_SIZE));
}

async function deleteQueuedDirectories(
  { store, storage, logger }: ServerContext,
  directories: string[],
): Promise<void> {
  for (let start = 0; start < directories.length; start += DELETION_CONCURRENCY) {
    const deletedDirectories: string[] = [];
    await Promise.all(
      directories.slice(start, start + DELETION_CONCURRENCY).map(async (directory) => {
        try {
          await storage.deleteDirectory(directory);
          deletedDirectories.push(directory);
        } catch (error) {
          logger.error({ err: error, directory }, 'File deletion failed');
        }
      }),
    );
    await store.completeFileDeletions(deletedDirectories);
  }
}
