/** Stores records with the versions that they already have, in one statement per table. */
import { sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';

import type { SyncState } from '../../models/media';
import type { Transaction } from '../database';
import { SOURCE_TABLES, type PlainRecord, type RecordSource } from '../recordCodec';
import { ENTITY_FORMATS } from '../recordFields';

export interface RecordWrite {
  record: PlainRecord;
  source: RecordSource;
  /** The values of the source's payload columns. */
  columnValues: unknown[];
}

const VERSION_COLUMN_NAMES = ['id', 'deletion_version', 'updated_at', 'change_id'];

function getPayloadColumnNames(source: RecordSource): string[] {
  if (source === 'tombstone') return [];
  if (source === 'deferred') return ['payload'];
  return [
    'unknown_fields',
    ...ENTITY_FORMATS[source].fields.map(({ column }) => toSnakeCase(column.name)),
  ];
}

/**
 * Inserts or updates `writes`, which all belong to `source`. File paths are kept, and the retention
 * of a deletion starts now unless this device already held that deletion.
 */
export async function upsertRecords(
  transaction: Transaction,
  source: RecordSource,
  writes: RecordWrite[],
  syncState: SyncState,
): Promise<void> {
  const columnNames = [...VERSION_COLUMN_NAMES, ...getPayloadColumnNames(source)];
  const getValue = (name: string) => `value ->> ${columnNames.indexOf(name)}`;
  const values: SQL[] = [sql.raw(columnNames.map(getValue).join(', '))];
  const assignments = columnNames.slice(1).map((name) => `"${name}" = excluded."${name}"`);

  if (columnNames.includes('deleted_at')) {
    values.push(sql`iif(${sql.raw(getValue('deleted_at'))} is null, null, ${transaction.now})`);
    columnNames.push('retention_started_at');
    assignments.push(`retention_started_at = iif(
      deletion_version = excluded.deletion_version and deleted_at is not null and excluded.deleted_at is not null,
      retention_started_at, excluded.retention_started_at)`);
  }
  if (source === 'mediaItem') {
    values.push(sql`${syncState}`);
    columnNames.push('sync_state');
    assignments.push('sync_state = excluded.sync_state');
  }

  const rows = writes.map(({ record, columnValues }) => [
    record.id,
    record.deletionVersion,
    record.updatedAt,
    record.changeId,
    ...columnValues,
  ]);
  // Without `where`, SQLite would parse `on conflict` as a join constraint.
  await transaction.run(sql`
    insert into ${SOURCE_TABLES[source]} ("${sql.raw(columnNames.join('", "'))}")
    select ${sql.join(values, sql`, `)} from json_each(${JSON.stringify(rows)}) where true
    on conflict (id) do update set ${sql.raw(assignments.join(', '))}`);
}
