import { eq, sql, type SQL } from 'drizzle-orm';

import { DOWNLOAD_DIRECTORY } from '../../models/filePaths';
import { isInList } from '../conditions';
import type { Queryable, Transaction } from '../database';
import { orphanFiles } from '../schema/device';
import { mediaItems } from '../schema/library';

export type OrphanReason = (typeof orphanFiles.$inferSelect)['reason'];

export async function markOrphanFiles(
  transaction: Transaction,
  paths: string[],
  reason: OrphanReason,
): Promise<void> {
  await transaction.run(sql`
    insert or replace into ${orphanFiles} (path, reason)
    select value, ${reason} from json_each(${JSON.stringify(paths)})`);
}

/** Marks the originals and thumbnails of the media items that match `condition` for deletion. */
export async function markMediaFilesPurged(
  transaction: Transaction,
  condition: SQL,
): Promise<void> {
  const originalOrDownload = sql`coalesce(${mediaItems.fileUri}, ${DOWNLOAD_DIRECTORY} || '/' || ${mediaItems.id})`;
  for (const column of [originalOrDownload, mediaItems.thumbUri]) {
    await transaction.run(sql`
      insert or replace into ${orphanFiles} (path, reason)
      select ${column}, 'purged' from ${mediaItems} where ${column} is not null and ${condition}`);
  }
}

export async function selectOrphanPaths(
  queryable: Queryable,
  reason: OrphanReason,
): Promise<string[]> {
  const rows = await queryable.select().from(orphanFiles).where(eq(orphanFiles.reason, reason));
  return rows.map((row) => row.path);
}

export async function unmarkOrphanFiles(transaction: Transaction, paths: string[]): Promise<void> {
  await transaction.delete(orphanFiles).where(isInList(orphanFiles.path, paths));
}

export async function isFileMarkedPurged(queryable: Queryable, path: string): Promise<boolean> {
  const mark = await queryable.select().from(orphanFiles).where(eq(orphanFiles.path, path)).get();
  return mark?.reason === 'purged';
}
