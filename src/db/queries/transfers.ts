/** The upload and download queues of media files. */
import { and, desc, eq, isNotNull, isNull, lt, notExists, sql } from 'drizzle-orm';

import type { MediaKind } from '../../models/media';
import type { MediaItem } from '../../models/records';
import { isInList } from '../conditions';
import type { Queryable, Transaction } from '../database';
import { mediaItems } from '../schema/library';
import { outbox, uploadJobs } from '../schema/sync';
import { refreshSyncStates } from './syncStates';

export type TransferQueue = 'thumbnail' | MediaKind;

export type UploadItem = Pick<
  MediaItem,
  'id' | 'kind' | 'deletionVersion' | 'byteCount' | 'fileUri'
>;

/** `null` ends the job. */
export type UploadJobChanges = { queue: TransferQueue } | { refusalReason: string } | null;

const MEDIA_ROW_ID = sql<number>`${mediaItems}.rowid`;

/** Returns jobs whose row the server has acknowledged, newest first. */
export function selectUploadItems(
  queryable: Queryable,
  queue: TransferQueue,
  limit: number,
): Promise<UploadItem[]> {
  const { id, kind, deletionVersion, byteCount, fileUri } = mediaItems;
  const isRowAcknowledged = notExists(
    queryable.select().from(outbox).where(eq(outbox.recordId, id)),
  );
  return queryable
    .select({ id, kind, deletionVersion, byteCount, fileUri })
    .from(uploadJobs)
    .crossJoin(mediaItems)
    .where(
      and(
        eq(id, uploadJobs.mediaId),
        isNull(uploadJobs.refusalReason),
        eq(uploadJobs.queue, queue),
        isRowAcknowledged,
      ),
    )
    .orderBy(desc(sql`${uploadJobs}.rowid`))
    .limit(limit);
}

/**
 * Leaves the job alone when the item was trashed or restored since `item` was read: a purge on
 * another device may have deleted the parts in between, so they must be listed again.
 */
export async function updateUploadJob(
  transaction: Transaction,
  item: UploadItem,
  changes: UploadJobChanges,
): Promise<void> {
  const condition = sql`${eq(uploadJobs.mediaId, item.id)} and exists (select 1 from ${mediaItems}
    where id = ${item.id} and deletion_version = ${item.deletionVersion})`;
  if (changes) await transaction.update(uploadJobs).set(changes).where(condition);
  else await transaction.delete(uploadJobs).where(condition);
  await refreshSyncStates(transaction, [item.id]);
}

/** An edit gives a refused upload another attempt. */
export async function clearUploadRefusals(
  transaction: Transaction,
  mediaIds: string[],
): Promise<void> {
  if (mediaIds.length === 0) return;
  await transaction
    .update(uploadJobs)
    .set({ refusalReason: null })
    .where(and(isInList(uploadJobs.mediaId, mediaIds), isNotNull(uploadJobs.refusalReason)));
}

/** Pages through the items that lack the file of `queue`, most recently received first. */
export function selectDownloadPage(
  queryable: Queryable,
  queue: TransferQueue,
  { beforeRowId, limit }: { beforeRowId: number; limit: number },
): Promise<{ id: string; rowId: number }[]> {
  const isInQueue =
    queue === 'thumbnail' ? isNull(mediaItems.thumbUri) : eq(mediaItems.kind, queue);
  return queryable
    .select({ id: mediaItems.id, rowId: MEDIA_ROW_ID })
    .from(mediaItems)
    .where(and(isNull(mediaItems.fileUri), isInQueue, lt(MEDIA_ROW_ID, beforeRowId)))
    .orderBy(desc(MEDIA_ROW_ID))
    .limit(limit);
}

/** Returns those of `ids` whose original is not on this device, in the order given. */
export async function selectIdsWithoutOriginal(
  queryable: Queryable,
  ids: string[],
): Promise<string[]> {
  const rows = await queryable.values<[string]>(sql`
    select value from json_each(${JSON.stringify(ids)})
    cross join ${mediaItems} on ${mediaItems.id} = value where ${isNull(mediaItems.fileUri)}`);
  return rows.map(([id]) => id);
}
