import { sql, type SQL } from 'drizzle-orm';

import type { Transaction } from '../database';
import { mediaItems } from '../schema/library';
import { uploadJobs } from '../schema/sync';

/** Queues an upload for each media item that matches `condition` and has its original here. */
export async function queueUploadJobs(transaction: Transaction, condition: SQL): Promise<void> {
  await transaction.run(sql`
    insert or replace into ${uploadJobs} (media_id)
    select ${mediaItems.id} from ${mediaItems}
    where ${mediaItems.fileUri} is not null and ${condition}`);
}
