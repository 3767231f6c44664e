import {
  MAX_CIPHERTEXT_LENGTH,
  MAX_PUSH_RECORD_COUNT,
  TARGET_BATCH_LENGTH,
} from '../../protocol/limits';
import type { SyncRecord } from '../../protocol/records';
import type { PushResponse, PushResult, RefusalReason } from '../../protocol/sync';
import type { Transaction } from '../db/database';
import {
  acknowledgeChanges,
  refuseChanges,
  selectQueuedRecords,
  selectQueuedSources,
} from '../db/queries/outbox';
import { markItemsUploading, refreshSyncStates } from '../db/queries/syncStates';
import { clearUploadRefusals } from '../db/queries/transfers';
import { RECORD_SOURCES, type PlainRecord, type RecordSource } from '../db/recordCodec';
import { addCompletedCount } from './activity';
import { encryptRecord } from './encryption';
import { getRefusalReason, isRefusal } from './failures';
import { settleAll, yieldToEventLoop } from './promises';
import type { SyncSession } from './session';

/** Purges go first and alone, because a full account accepts only them. */
const SOURCE_GROUPS: RecordSource[][] = [
  ['tombstone'],
  RECORD_SOURCES.filter((source) => source !== 'tombstone'),
];

const TOO_LARGE_REASON: RefusalReason = 'record_too_large';

interface Batch {
  records: SyncRecord[];
  /** The media items among `records`. */
  mediaIds: string[];
}

interface SentBatch extends Batch, PushResponse {}

/**
 * Reads parents before children in one transaction. No device then pulls a restored annotation
 * before its restored photo, which would make it purge the annotation.
 */
async function readQueuedRecords(
  transaction: Transaction,
  sources: RecordSource[],
  excludedChanges: SyncRecord[],
): Promise<{ records: PlainRecord[]; mediaIds: string[] }> {
  const records: PlainRecord[] = [];
  let mediaIds: string[] = [];
  for (const source of await selectQueuedSources(transaction, sources)) {
    const limit = MAX_PUSH_RECORD_COUNT - records.length;
    const sourceRecords = await selectQueuedRecords(transaction, source, {
      excludedChanges,
      limit,
    });
    if (source === 'mediaItem') mediaIds = sourceRecords.map(({ id }) => id);
    records.push(...sourceRecords);
  }
  return { records, mediaIds };
}

/** Returns the records that fit in one request. An oversized record forms a batch of its own. */
function limitBatchLength(records: SyncRecord[]): SyncRecord[] {
  let totalLength = 0;
  for (const [index, { ciphertext }] of records.entries()) {
    if (ciphertext.length > MAX_CIPHERTEXT_LENGTH) return records.slice(0, Math.max(index, 1));
    totalLength += ciphertext.length;
    if (totalLength >= TARGET_BATCH_LENGTH) return records.slice(0, index + 1);
  }
  return records;
}

async function acknowledgeBatch(transaction: Transaction, batch: SentBatch): Promise<void> {
  const recordsByReason = new Map<string | null, SyncRecord[]>();
  batch.records.forEach((record, index) => {
    const result = batch.results[index];
    const reason = result?.status === 'refused' ? result.reason : null;
    const records = recordsByReason.get(reason) ?? [];
    records.push(record);
    recordsByReason.set(reason, records);
  });
  for (const [reason, records] of recordsByReason) {
    if (reason === null) await acknowledgeChanges(transaction, records);
    else await refuseChanges(transaction, records, reason);
  }
  await clearUploadRefusals(transaction, batch.mediaIds);
  await refreshSyncStates(transaction, batch.mediaIds);
}

/** In one transaction, acknowledges `sentBatch` and reads the batch that follows `pendingBatch`. */
async function advanceOutbox(
  session: SyncSession,
  sources: RecordSource[],
  { sentBatch, pendingBatch }: { sentBatch?: SentBatch; pendingBatch?: Batch },
): Promise<Batch> {
  let queued: { records: PlainRecord[]; mediaIds: string[] } = { records: [], mediaIds: [] };
  await session.commitProgress(async (transaction, state) => {
    if (sentBatch) await acknowledgeBatch(transaction, sentBatch);
    queued = await readQueuedRecords(transaction, sources, pendingBatch?.records ?? []);
    await markItemsUploading(transaction, queued.mediaIds);
    return { cursor: sentBatch?.cursor ?? state.cursor };
  });
  addCompletedCount(session.activity, sentBatch?.records.length ?? 0);
  const records = await Promise.all(
    queued.records.map((record) => encryptRecord(session.cipher, record)),
  );
  return { records: limitBatchLength(records), mediaIds: queued.mediaIds };
}

async function sendBatch(
  session: SyncSession,
  batch: Batch,
  since: string | null,
): Promise<SentBatch> {
  const { records } = batch;
  const refuseAll = (reason: string): SentBatch => ({
    ...batch,
    results: records.map((): PushResult => ({ status: 'refused', reason })),
    cursor: null,
  });
  if (records.some(({ ciphertext }) => ciphertext.length > MAX_CIPHERTEXT_LENGTH))
    return refuseAll(TOO_LARGE_REASON);
  try {
    return { ...batch, ...(await session.api.pushRecords({ records, since: since ?? undefined })) };
  } catch (error) {
    if (isRefusal(error)) return refuseAll(getRefusalReason(error));
    throw error;
  }
}

/** While one batch is in flight, the previous one is acknowledged and the next one encrypted. */
async function pushSources(session: SyncSession, sources: RecordSource[]): Promise<boolean> {
  let isPullNeeded = false;
  let sentBatch: SentBatch | undefined;
  let batch = await advanceOutbox(session, sources, {});
  while (batch.records.length > 0) {
    const batches = { sentBatch, pendingBatch: batch };
    [sentBatch, batch] = await settleAll([
      sendBatch(session, batch, sentBatch?.cursor ?? session.state.cursor),
      yieldToEventLoop().then(() => advanceOutbox(session, sources, batches)),
    ]);
    isPullNeeded ||= sentBatch.cursor === null;
    if (batch.records.length === 0) {
      batch = await advanceOutbox(session, sources, { sentBatch });
      sentBatch = undefined;
    }
  }
  return isPullNeeded;
}

/** Empties the outbox. Returns true when another device may have written since the last pull. */
export async function pushChanges(session: SyncSession): Promise<boolean> {
  let isPullNeeded = false;
  for (const sources of SOURCE_GROUPS) {
    if ((await selectQueuedSources(session.database.reader, sources)).length === 0) continue;
    if (await pushSources(session, sources)) isPullNeeded = true;
  }
  return isPullNeeded;
}
