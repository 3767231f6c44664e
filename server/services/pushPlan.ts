import { MAX_CIPHERTEXT_LENGTH } from '../../protocol/limits';
import { compareRecordVersions, syncRecordSchema, type SyncRecord } from '../../protocol/records';
import type { PushResult, RefusalReason } from '../../protocol/sync';
import type { RecordState } from '../store/types';

/** A valid record, or the reason for refusing an invalid one. */
export type PushEntry = SyncRecord | RefusalReason;

export interface RecordChange {
  record: SyncRecord;
  /** The stored version that `record` replaces. */
  previous: RecordState | undefined;
}

interface PushPlan {
  results: PushResult[];
  /** At most one for each record id. */
  changes: RecordChange[];
}

export function parsePushEntry(input: unknown): PushEntry {
  const result = syncRecordSchema.safeParse(input);
  if (result.success) return result.data;
  const isTooLarge = result.error.issues.some(
    (issue) => issue.code === 'too_big' && issue.maximum === MAX_CIPHERTEXT_LENGTH,
  );
  return isTooLarge ? 'record_too_large' : 'invalid_record';
}

/** Decides, in the order of `entries`, which of them replace a stored version. */
export function planPush(entries: PushEntry[], storedStates: RecordState[]): PushPlan {
  const storedStatesById = new Map(storedStates.map((state) => [state.id, state]));
  const changesById = new Map<string, RecordChange>();

  const results = entries.map((entry): PushResult => {
    if (typeof entry === 'string') return { status: 'refused', reason: entry };

    const previous = storedStatesById.get(entry.id);
    const currentVersion = changesById.get(entry.id)?.record ?? previous;
    const order = currentVersion ? compareRecordVersions(entry, currentVersion) : 1;
    if (order > 0) changesById.set(entry.id, { record: entry, previous });
    return { status: order < 0 ? 'superseded' : 'accepted' };
  });

  return { results, changes: [...changesById.values()] };
}

export function sumAddedBytes(changes: RecordChange[]): number {
  return changes.reduce(
    (total, { record, previous }) => total + record.ciphertext.length - (previous?.byteCount ?? 0),
    0,
  );
}
