import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { Database } from './database';
import { records } from './schema';
import type { RecordPage, RecordPageQuery, RecordState, StoredRecord } from './types';

export function findRecordStates(
  database: Database,
  accountId: string,
  recordIds: string[],
): Promise<RecordState[]> {
  return database
    .select({
      id: records.id,
      deletionVersion: records.deletionVersion,
      isPurged: records.isPurged,
      updatedAt: records.updatedAt,
      changeId: records.changeId,
      byteCount: records.byteCount,
      fileGeneration: records.fileGeneration,
    })
    .from(records)
    .where(
      and(eq(records.accountId, accountId), sql`${records.id} = any(${sql.param(recordIds)})`),
    );
}

/** Binds one array for each column: a row-by-row `values` list is several times slower. */
export async function saveRecords(
  database: Database,
  accountId: string,
  storedRecords: StoredRecord[],
): Promise<void> {
  const bindColumn = (key: keyof StoredRecord) =>
    sql.param(storedRecords.map((record) => record[key]));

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
      ${bindColumn('changeId')}::text[],
      ${bindColumn('ciphertext')}::text[])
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
  const page = database
    .select({
      id: records.id,
      deletionVersion: records.deletionVersion,
      isPurged: records.isPurged,
      updatedAt: records.updatedAt,
      changeId: records.changeId,
      ciphertext: records.ciphertext,
      sequence: records.sequence,
      precedingBytes: sql<number>`
        sum(${records.byteCount}) over (order by ${records.sequence} rows unbounded preceding)
        - ${records.byteCount}`.as('preceding_bytes'),
    })
    .from(records)
    .where(and(eq(records.accountId, accountId), gt(records.sequence, afterSequence)))
    .orderBy(records.sequence)
    .limit(maxCount)
    .as('page');
  const rows = await database
    .select()
    .from(page)
    .where(lt(page.precedingBytes, targetByteCount))
    .orderBy(page.sequence);

  return {
    records: rows.map(({ sequence, precedingBytes, ...record }) => record),
    lastSequence: rows.at(-1)?.sequence ?? afterSequence,
  };
}
