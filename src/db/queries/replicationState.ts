import { sql } from 'drizzle-orm';

import type { SyncAccount } from '../../models/sync';
import type { Queryable, Transaction } from '../database';
import { RECORD_SOURCES, SOURCE_TABLES } from '../recordCodec';
import { mediaItems } from '../schema/library';
import { outbox, syncState } from '../schema/sync';
import { queueUploadJobs } from './uploadJobs';

export type ReplicationState = typeof syncState.$inferSelect;

/** Returns undefined until the library is bound to an account. */
export function readReplicationState(queryable: Queryable): Promise<ReplicationState | undefined> {
  return queryable.select().from(syncState).get();
}

export async function updateReplicationState(
  transaction: Transaction,
  changes: Partial<ReplicationState>,
): Promise<void> {
  await transaction.update(syncState).set(changes);
}

/** Resets the replication state and queues every row, tombstone and upload. */
export async function resetReplication(transaction: Transaction): Promise<void> {
  await updateReplicationState(transaction, {
    cursor: null,
    checkpoint: null,
    rejectedRecordCount: 0,
  });
  await transaction.delete(outbox);
  for (const source of RECORD_SOURCES) {
    const table = SOURCE_TABLES[source];
    // Every device seeds the default tags itself, with `updatedAt` 0.
    await transaction.run(sql`
      insert or ignore into ${outbox} (record_id, entity_type, change_id)
      select ${table.id}, ${source === 'tombstone' ? null : source}, ${table.changeId}
      from ${table} where ${table.updatedAt} > 0`);
  }
  await queueUploadJobs(transaction, sql`true`);
  await transaction.update(mediaItems).set({ syncState: 'local' });
}

export async function bindAccount(
  transaction: Transaction,
  { serverUrl, accountId, email }: SyncAccount,
): Promise<void> {
  await transaction.delete(syncState);
  await transaction.insert(syncState).values({ serverUrl, accountId, email });
  await resetReplication(transaction);
}
