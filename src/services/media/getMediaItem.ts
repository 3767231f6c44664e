import { selectMediaItem } from '../../db/queries/mediaItems';
import type { MediaItem } from '../../models/records';
import type { ServiceContext } from '../context';

/** Returns null when the item is in the trash or purged. */
export async function getMediaItem(context: ServiceContext, id: string): Promise<MediaItem | null> {
  const item = await selectMediaItem(context.database.reader, id);
  return item?.deletedAt === null ? item : null;
}
