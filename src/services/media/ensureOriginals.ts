import { selectMediaItems } from '../../db/queries/mediaItems';
import { AppError } from '../../models/errors';
import type { ServiceContext } from '../context';

/** Resolves when the originals are on this device. Rejects with `not-downloaded` otherwise. */
export async function ensureOriginals(context: ServiceContext, mediaIds: string[]): Promise<void> {
  const items = await selectMediaItems(context.database.reader, mediaIds);
  const missingItem = items.find((item) => item.fileUri === null);
  if (missingItem) throw new AppError('not-downloaded', `Media item ${missingItem.id} has no file`);
}
