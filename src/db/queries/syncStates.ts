import { and, ne, sql } from 'drizzle-orm';

import { isInList } from '../conditions';
import type { Transaction } from '../database';
import { mediaItems } from '../schema/library';
import { outbox, uploadJobs } from '../schema/sync';

export async function markItemsUploading(
  transaction: Transaction,
  mediaIds: string[],
): Promise<void> {
  if (mediaIds.length === 0) return;
  await transaction
    .update(mediaItems)
    .set({ syncState: 'uploading' })
    .where(and(isInList(mediaItems.id, mediaIds), ne(mediaItems.syncState, 'uploading')));
}

/** Derives `syncState` from the queues: an item is `synced` once its row and parts have left them. */
export async function refreshSyncStates(
  transaction: Transaction,
  mediaIds: string[],
): Promise<void> {
  if (mediaIds.length === 0) return;
  await transaction.run(sql`
    update ${mediaItems} set sync_state = coalesce(
      (select 'error' from ${uploadJobs} where media_id = id and refusal_reason is not null),
      (select iif(refusal_reason is null, 'local', 'error') from ${outbox} where record_id = id),
      (select 'uploading' from ${uploadJobs} where media_id = id),
      'synced')
    where ${isInList(mediaItems.id, mediaIds)}`);
}
