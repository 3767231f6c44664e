import { and, desc, eq, isNotNull, isNull, sum } from 'drizzle-orm';

import type { MediaItem } from '../../models/records';
import { isInList } from '../conditions';
import type { Queryable, Transaction } from '../database';
import { mediaItems } from '../schema/library';

/** Also returns an item that is in the trash. */
export function selectMediaItem(queryable: Queryable, id: string): Promise<MediaItem | undefined> {
  return queryable.select().from(mediaItems).where(eq(mediaItems.id, id)).get();
}

export function selectMediaItems(queryable: Queryable, ids: string[]): Promise<MediaItem[]> {
  return queryable.select().from(mediaItems).where(isInList(mediaItems.id, ids));
}

export async function selectTotalByteCount(queryable: Queryable, ids: string[]): Promise<number> {
  const [total] = await queryable
    .select({ byteCount: sum(mediaItems.byteCount) })
    .from(mediaItems)
    .where(isInList(mediaItems.id, ids));
  return Number(total?.byteCount);
}

export async function selectIdsWithoutThumbnail(queryable: Queryable): Promise<string[]> {
  const rows = await queryable
    .select({ id: mediaItems.id })
    .from(mediaItems)
    .where(and(isNull(mediaItems.thumbUri), isNotNull(mediaItems.fileUri)))
    .orderBy(desc(mediaItems.createdAt));
  return rows.map((row) => row.id);
}

/** Sets device-local paths without a new version. Returns false when the item was purged. */
export async function setMediaPaths(
  transaction: Transaction,
  id: string,
  paths: { fileUri: string } | { thumbUri: string },
): Promise<boolean> {
  const rows = await transaction
    .update(mediaItems)
    .set(paths)
    .where(eq(mediaItems.id, id))
    .returning({ id: mediaItems.id });
  return rows.length > 0;
}
