import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Queryable } from '../database';
import { ENTITY_TABLES } from '../entities';
import {
  encodePayload,
  RECORD_SOURCES,
  SOURCE_TABLES,
  type PlainRecord,
  type RecordSource,
} from '../recordCodec';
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

/** Where a walk over all records continues. */
export interface RecordCursor {
  sourceIndex: number;
  afterId: string;
}

interface RecordPage {
  /** May be empty, also before the last page. */
  records: PlainRecord[];
  /** Null after the last page. */
  nextCursor: RecordCursor | null;
}

export const FIRST_RECORD_CURSOR: RecordCursor = { sourceIndex: 0, afterId: '' };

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

/** Pages through every row and tombstone. A row that is purged meanwhile comes as a tombstone. */
export async function readRecordPage(
  queryable: Queryable,
  { sourceIndex, afterId }: RecordCursor,
): Promise<RecordPage> {
  const source = RECORD_SOURCES[sourceIndex];
  if (!source) return { records: [], nextCursor: null };
  const table = SOURCE_TABLES[source];
  const records = await selectRecords(
    queryable,
    source,
    sql`from ${table} where ${table.id} > ${afterId} order by ${table.id} limit ${PAGE_RECORD_COUNT}`,
  );
  const lastRecord = records[PAGE_RECORD_COUNT - 1];
  return {
    records,
    nextCursor: lastRecord
      ? { sourceIndex, afterId: lastRecord.id }
      : { sourceIndex: sourceIndex + 1, afterId: '' },
  };
}
