import { and, eq, gt, isNull, lte, sql, type SQL } from 'drizzle-orm';

import type { Queryable, Transaction } from '../database';
import { mediaItems } from '../schema/library';
import { uploadJobs } from '../schema/sync';

/** Queues an upload for each media item that matches `condition` and has its original here. */
export async function queueUploadJobs(transaction: Transaction, condition: SQL): Promise<void> {
  await transaction.run(sql`
    insert or replace into ${uploadJobs} (media_id, item_created_at)
    select ${mediaItems.id}, ${mediaItems.createdAt} from ${mediaItems}
    where ${mediaItems.fileUri} is not null and ${condition}`);
}

/** Returns true when a live item that was added in the time range has not reached the server. */
export async function hasUnsentItems(
  queryable: Queryable,
  range: { after: number; until: number },
): Promise<boolean> {
  const { itemCreatedAt, mediaId } = uploadJobs;
  const rows = await queryable
    .select({ mediaId })
    .from(uploadJobs)
    .crossJoin(mediaItems)
    .where(
      and(
        gt(itemCreatedAt, range.after),
        lte(itemCreatedAt, range.until),
        eq(mediaItems.id, mediaId),
        isNull(mediaItems.deletedAt),
      ),
    )
    .limit(1);
  return rows.length > 0;
}
