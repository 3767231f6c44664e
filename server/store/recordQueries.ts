import { sql, type SQL } from 'drizzle-orm';

import type { SyncRecord } from '../../protocol/records';
import type { Database } from './database';
import { records } from './schema';
import type { RecordPage, RecordPageQuery, RecordState, StoredRecord } from './types';

// A first upload grows an account faster than the planner's statistics follow. Each query here is
// written so that its plan does not depend on them; otherwise a batch scans the whole account.

/** pg returns `bigint` as a string and `float8` as a number; safe integers convert exactly. */
const VERSION_COLUMNS = sql`id, deletion_version as "deletionVersion", is_purged as "isPurged",
  updated_at::float8 as "updatedAt", change_id as "changeId"`;

/**
 * Binds `values` as one space-separated string, which PostgreSQL parses faster than an array
 * literal. `syncRecordSchema` admits no space in any field.
 */
function bindArray(values: (string | number | boolean)[]): SQL {
  return sql`string_to_array(${values.join(' ')}, ' ')`;
}

export async function findRecordStates(
  database: Database,
  accountId: string,
  recordIds: string[],
): Promise<RecordState[]> {
  // `limit 1` keeps the subquery one primary key lookup for each id.
  const { rows } = await database.execute<Pick<RecordState, keyof RecordState>>(sql`
    select state.*
    from unnest(${bindArray(recordIds)}::uuid[]) as requested_id, lateral (
      select ${VERSION_COLUMNS}, byte_count as "byteCount", file_generation as "fileGeneration"
      from ${records}
      where account_id = ${accountId} and id = requested_id
      limit 1
    ) as state`);
  return rows;
}

export async function saveRecords(
  database: Database,
  accountId: string,
  storedRecords: StoredRecord[],
): Promise<void> {
  const bindColumn = (key: keyof StoredRecord) =>
    bindArray(storedRecords.map((record) => record[key]));

  await database.execute(sql`
    insert into ${records} (account_id, id, sequence, updated_at, deletion_version,
      file_generation, byte_count, is_purged, change_id, ciphertext)
    select ${accountId}, * from unnest(
      ${bindColumn('id')}::uuid[],
      ${bindColumn('sequence')}::bigint[],
      ${bindColumn('updatedAt')}::bigint[],
      ${bindColumn('deletionVersion')}::integer[],
      ${bindColumn('fileGeneration')}::integer[],
      ${bindColumn('byteCount')}::integer[],
      ${bindColumn('isPurged')}::boolean[],
      ${bindColumn('changeId')},
      ${bindColumn('ciphertext')})
    on conflict (account_id, id) do update set
      sequence = excluded.sequence,
      updated_at = excluded.updated_at,
      deletion_version = excluded.deletion_version,
      file_generation = excluded.file_generation,
      byte_count = excluded.byte_count,
      is_purged = excluded.is_purged,
      change_id = excluded.change_id,
      ciphertext = excluded.ciphertext`);
}

export async function listRecords(
  database: Database,
  accountId: string,
  { afterSequence, maxCount, targetByteCount }: RecordPageQuery,
): Promise<RecordPage> {
  // With a subquery as its limit, the planner always prefers the ordered index scan to a sort.
  const { rows } = await database.execute<SyncRecord & { sequence: string }>(sql`
    select ${VERSION_COLUMNS}, ciphertext, sequence
    from (
      select *, sum(byte_count) over (order by sequence rows unbounded preceding) as total_bytes
      from ${records}
      where account_id = ${accountId} and sequence > ${afterSequence}
      order by sequence
      limit (select ${maxCount}::integer)
    ) as page
    where total_bytes - byte_count < ${targetByteCount}
    order by sequence`);

  return {
    records: rows.map(({ sequence, ...record }) => record),
    lastSequence: Number(rows.at(-1)?.sequence ?? afterSequence),
  };
}
