import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Queryable } from '../database';
import { ENTITY_TABLES } from '../entities';
import { encodePayload, SOURCE_TABLES, type PlainRecord, type RecordSource } from '../recordCodec';
import { ENTITY_FORMATS } from '../recordFields';
import { deferredRecords } from '../schema/sync';

const PAGE_RECORD_COUNT = 500;

type RecordRow = [
  id: string,
  deletionVersion: number,
  updatedAt: number,
  changeId: string,
  ...payloadValues: unknown[],
];

function getPayloadColumns(source: RecordSource): SQLWrapper[] {
  if (source === 'tombstone') return [];
  if (source === 'deferred') return [deferredRecords.payload];
  return [
    ENTITY_TABLES[source].unknownFields,
    ...ENTITY_FORMATS[source].fields.map(({ column }) => column),
  ];
}

function createPayload(source: RecordSource, columnValues: unknown[]): string {
  if (source === 'tombstone') return '';
  if (source === 'deferred') return String(columnValues[0]);
  return encodePayload({ entityType: source, columnValues });
}

/** Reads the records of `source` that `clauses`, the text from `from` onward, selects. */
export async function selectRecords(
  queryable: Queryable,
  source: RecordSource,
  clauses: SQL,
): Promise<PlainRecord[]> {
  const table = SOURCE_TABLES[source];
  const columns = [
    table.id,
    table.deletionVersion,
    table.updatedAt,
    table.changeId,
    ...getPayloadColumns(source),
  ];
  const rows = await queryable.values<RecordRow>(
    sql`select ${sql.join(columns, sql`, `)} ${clauses}`,
  );
  return rows.map(([id, deletionVersion, updatedAt, changeId, ...payloadValues]) => ({
    id,
    deletionVersion,
    isPurged: source === 'tombstone',
    updatedAt,
    changeId,
    payload: createPayload(source, payloadValues),
  }));
}

/** Returns the records of `source` that follow `afterId`. An empty page is the last. */
export function readRecordPage(
  queryable: Queryable,
  source: RecordSource,
  afterId = '',
): Promise<PlainRecord[]> {
  const table = SOURCE_TABLES[source];
  return selectRecords(
    queryable,
    source,
    sql`from ${table} where ${table.id} > ${afterId} order by ${table.id} limit ${PAGE_RECORD_COUNT}`,
  );
}
