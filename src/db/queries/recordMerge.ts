import { sql } from 'drizzle-orm';

import { compareRecordVersions, type RecordVersion } from '../../../protocol/records';
import { isInList } from '../conditions';
import type { Transaction } from '../database';
import {
  decodePayload,
  RECORD_SOURCES,
  SOURCE_TABLES,
  type PlainRecord,
  type RecordSource,
} from '../recordCodec';
import { mediaItems } from '../schema/library';
import { deferredRecords, outbox, uploadJobs } from '../schema/sync';
import { markMediaFilesPurged } from './orphanFiles';
import { DEPENDENT_TYPES, hasOrphanedDependents } from './purge';
import { selectRecords } from './recordReads';
import { upsertRecords, type RecordWrite } from './recordWrites';
import { refreshSyncStates } from './syncStates';

interface StoredVersion extends RecordVersion {
  source: RecordSource;
}

type VersionRow = [
  id: string,
  source: RecordSource,
  deletionVersion: number,
  updatedAt: number,
  changeId: string,
];

interface MergeOptions {
  /** True for records that the server may lack, such as those of a backup. */
  queuesInOutbox: boolean;
}

interface MergeResult {
  /** How many records outranked what this device held. */
  mergedCount: number;
  /** When true, run `completeRemotePurges` after the last page. */
  needsCleanup: boolean;
}

/** An id has at most two stored versions: its row or tombstone, and a deferred record. */
async function selectStoredVersions(
  transaction: Transaction,
  ids: string[],
): Promise<Map<string, StoredVersion[]>> {
  const selects = RECORD_SOURCES.map(
    (source) => sql`select id, ${source}, deletion_version, updated_at, change_id
      from merged_ids cross join ${SOURCE_TABLES[source]} on id = value`,
  );
  const rows = await transaction.values<VersionRow>(sql`
    with merged_ids as materialized (select value from json_each(${JSON.stringify(ids)}))
    ${sql.join(selects, sql` union all `)}`);
  const versionsById = new Map<string, StoredVersion[]>();
  for (const [id, source, deletionVersion, updatedAt, changeId] of rows) {
    const version = {
      source,
      deletionVersion,
      isPurged: source === 'tombstone',
      updatedAt,
      changeId,
    };
    versionsById.set(id, [...(versionsById.get(id) ?? []), version]);
  }
  return versionsById;
}

function keepNewestVersions(records: PlainRecord[]): PlainRecord[] {
  const recordsById = new Map<string, PlainRecord>();
  for (const record of records) {
    const otherRecord = recordsById.get(record.id);
    if (!otherRecord || compareRecordVersions(record, otherRecord) > 0)
      recordsById.set(record.id, record);
  }
  return [...recordsById.values()];
}

/** A record that cannot be decoded, or that would change its entity type, is deferred. */
function createWrite(record: PlainRecord, storedVersions: StoredVersion[]): RecordWrite {
  if (record.isPurged) return { record, source: 'tombstone', columnValues: [] };
  const decoded = decodePayload(record.payload);
  const keepsType = storedVersions.every(({ source }) =>
    ['tombstone', 'deferred', decoded?.entityType].includes(source),
  );
  return decoded && keepsType
    ? { record, source: decoded.entityType, columnValues: decoded.columnValues }
    : { record, source: 'deferred', columnValues: [record.payload] };
}

function addToGroup<Value>(
  groups: Map<RecordSource, Value[]>,
  source: RecordSource,
  value: Value,
): void {
  const group = groups.get(source);
  if (group) group.push(value);
  else groups.set(source, [value]);
}

async function deleteReplacedRecords(
  transaction: Transaction,
  source: RecordSource,
  ids: string[],
): Promise<void> {
  if (source === 'mediaItem') {
    await markMediaFilesPurged(transaction, isInList(mediaItems.id, ids));
    await transaction.delete(uploadJobs).where(isInList(uploadJobs.mediaId, ids));
  }
  const table = SOURCE_TABLES[source];
  await transaction.delete(table).where(isInList(table.id, ids));
}

async function queueMergedRecords(
  transaction: Transaction,
  source: RecordSource,
  writes: RecordWrite[],
): Promise<void> {
  const table = SOURCE_TABLES[source];
  const ids = writes.map(({ record }) => record.id);
  await transaction.run(sql`
    insert into ${outbox} (record_id, entity_type, change_id)
    select ${table.id}, ${source === 'tombstone' ? null : source}, ${table.changeId}
    from ${table} where ${isInList(table.id, ids)}`);
}

/**
 * Stores each of `records` that outranks what this device holds, so it is safe to repeat and never
 * overwrites newer work. The records must match `plainRecordSchema`; any payload is safe.
 */
export async function mergeRecords(
  transaction: Transaction,
  records: PlainRecord[],
  { queuesInOutbox }: MergeOptions,
): Promise<MergeResult> {
  const versionsById = await selectStoredVersions(
    transaction,
    records.map(({ id }) => id),
  );
  const writesBySource = new Map<RecordSource, RecordWrite[]>();
  const deletedIdsBySource = new Map<RecordSource, string[]>();
  const outrankedIds: string[] = [];

  for (const record of keepNewestVersions(records)) {
    const storedVersions = versionsById.get(record.id) ?? [];
    if (storedVersions.some((version) => compareRecordVersions(record, version) <= 0)) continue;
    const write = createWrite(record, storedVersions);
    addToGroup(writesBySource, write.source, write);
    if (storedVersions.length > 0) outrankedIds.push(record.id);
    // The last readable version stays on screen while a newer one is deferred.
    if (write.source === 'deferred') continue;
    for (const { source } of storedVersions) {
      if (source !== write.source) addToGroup(deletedIdsBySource, source, record.id);
    }
  }

  if (outrankedIds.length > 0)
    await transaction.delete(outbox).where(isInList(outbox.recordId, outrankedIds));
  for (const [source, ids] of deletedIdsBySource)
    await deleteReplacedRecords(transaction, source, ids);
  let mergedCount = 0;
  for (const [source, writes] of writesBySource) {
    await upsertRecords(transaction, source, writes, queuesInOutbox ? 'local' : 'synced');
    if (queuesInOutbox) await queueMergedRecords(transaction, source, writes);
    mergedCount += writes.length;
  }
  if (writesBySource.has('mediaItem') && !queuesInOutbox)
    await refreshSyncStates(transaction, outrankedIds);
  const dependentIds = DEPENDENT_TYPES.flatMap((type) => writesBySource.get(type) ?? []).map(
    ({ record }) => record.id,
  );
  return {
    mergedCount,
    needsCleanup:
      writesBySource.has('tombstone') || (await hasOrphanedDependents(transaction, dependentIds)),
  };
}

/** Moves the deferred records that this app version can decode into their tables. */
export async function mergeDeferredRecords(transaction: Transaction): Promise<void> {
  const records = await selectRecords(transaction, 'deferred', sql`from ${deferredRecords}`);
  if (records.length === 0) return;
  await transaction.delete(deferredRecords);
  await transaction.run(sql`delete from ${outbox} where ${outbox.entityType} = 'deferred'`);
  await mergeRecords(transaction, records, { queuesInOutbox: true });
}
