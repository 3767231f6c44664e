import { selectIdsWithoutOriginal } from '../../db/queries/transfers';
import { AppError } from '../../models/errors';
import type { ServiceContext } from '../context';

/** Downloads the originals that are not on this device. Rejects with `not-downloaded` if it cannot. */
export async function ensureOriginals(context: ServiceContext, mediaIds: string[]): Promise<void> {
  const { reader } = context.database;
  const missingIds = await selectIdsWithoutOriginal(reader, mediaIds);
  if (missingIds.length === 0) return;

  const request = context.sync.requestOriginals(missingIds);
  await request.completion;
  request.release();

  const [missingId] = await selectIdsWithoutOriginal(reader, missingIds);
  if (missingId) throw new AppError('not-downloaded', `Media item ${missingId} has no file`);
}
