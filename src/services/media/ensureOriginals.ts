import { selectIdsWithoutOriginal } from '../../db/queries/transfers';
import { AppError, throwIfCancelled } from '../../models/errors';
import type { ServiceContext } from '../context';

/**
 * Downloads the originals that are not on this device, and returns the ids of those that it could
 * not get. Aborting `signal` rejects with `cancelled` without waiting for the network.
 */
export async function downloadOriginals(
  context: ServiceContext,
  mediaIds: string[],
  signal?: AbortSignal,
): Promise<string[]> {
  const { reader } = context.database;
  const missingIds = await selectIdsWithoutOriginal(reader, mediaIds);
  throwIfCancelled(signal);
  if (missingIds.length === 0) return [];

  const request = context.sync.requestOriginals(missingIds);
  await new Promise<void>((resolve) => {
    signal?.addEventListener('abort', () => resolve());
    void request.completion.then(resolve);
  });
  request.release();
  throwIfCancelled(signal);
  return selectIdsWithoutOriginal(reader, missingIds);
}

/** Like `downloadOriginals`, but rejects with `not-downloaded` unless it gets them all. */
export async function ensureOriginals(
  context: ServiceContext,
  mediaIds: string[],
  signal?: AbortSignal,
): Promise<void> {
  const [missingId] = await downloadOriginals(context, mediaIds, signal);
  if (missingId) throw new AppError('not-downloaded', `Media item ${missingId} has no file`);
}
