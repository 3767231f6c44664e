import { isNotNull, isNull, sql, type SQL } from 'drizzle-orm';

import { isInList } from '../conditions';
import type { Queryable, Transaction } from '../database';
import { SOURCE_TABLES, type PlainRecord, type RecordSource } from '../recordCodec';
import { outbox, uploadJobs } from '../schema/sync';
import { selectRecords } from './recordReads';
import { refreshSyncStates } from './syncStates';

/** One write of one record. */
type RecordChange = Pick<PlainRecord, 'id' | 'changeId'>;

const CHANGE_KEY = sql`${outbox.recordId} || ${outbox.changeId}`;

function isOneOf(changes: RecordChange[]): SQL {
  return isInList(
    CHANGE_KEY,
    changes.map(({ id, changeId }) => id + changeId),
  );
}

/** Matches an entry only while the record has not been edited since `changes` were read. */
function isUnchangedSince(changes: RecordChange[]): SQL {
  return sql`${isInList(
    outbox.recordId,
    changes.map(({ id }) => id),
  )} and ${isOneOf(changes)}`;
}

/** Returns the sources that have an entry which the server has not refused. */
export async function selectQueuedSources(
  queryable: Queryable,
  sources: RecordSource[],
): Promise<RecordSource[]> {
  const rows = await queryable.values<[RecordSource]>(sql`
    select value from json_each(${JSON.stringify(sources)}) where exists (select 1 from ${outbox}
      where refusal_reason is null and entity_type is nullif(value, 'tombstone'))`);
  return rows.map(([source]) => source);
}

export function selectQueuedRecords(
  queryable: Queryable,
  source: RecordSource,
  { excludedChanges, limit }: { excludedChanges: RecordChange[]; limit: number },
): Promise<PlainRecord[]> {
  const table = SOURCE_TABLES[source];
  return selectRecords(
    queryable,
    source,
    sql`from ${outbox} cross join ${table} on ${table.id} = ${outbox.recordId}
      where ${isNull(outbox.refusalReason)} and ${outbox.entityType} is nullif(${source}, 'tombstone')
        and not ${isOneOf(excludedChanges)}
      limit ${limit}`,
  );
}

export async function acknowledgeChanges(
  transaction: Transaction,
  changes: RecordChange[],
): Promise<void> {
  await transaction.delete(outbox).where(isUnchangedSince(changes));
}

export async function refuseChanges(
  transaction: Transaction,
  changes: RecordChange[],
  refusalReason: string,
): Promise<void> {
  await transaction.update(outbox).set({ refusalReason }).where(isUnchangedSince(changes));
}

/** Queues every refused record and upload again. */
export async function clearRefusals(transaction: Transaction): Promise<void> {
  const records = await transaction
    .update(outbox)
    .set({ refusalReason: null })
    .where(isNotNull(outbox.refusalReason))
    .returning({ id: outbox.recordId });
  const uploads = await transaction
    .update(uploadJobs)
    .set({ refusalReason: null })
    .where(isNotNull(uploadJobs.refusalReason))
    .returning({ id: uploadJobs.mediaId });
  await refreshSyncStates(
    transaction,
    [...records, ...uploads].map(({ id }) => id),
  );
}
