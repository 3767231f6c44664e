import type { PushResult } from '../../protocol/sync';
import type { ServerContext } from '../context';
import type { Account, AccountTransaction } from '../store/types';
import { advanceAccount, writeToAccount } from './accounts';
import { deleteFilesPromptly, getRecordDirectory } from './files';
import {
  parsePushEntry,
  planPush,
  sumAddedBytes,
  type PushEntry,
  type RecordChange,
} from './pushPlan';

interface PushOutcome {
  account: Account;
  results: PushResult[];
  /** The account's `recordSequence` before the push. */
  previousRecordSequence: number;
  /** When true, only the purges were stored and `results` does not apply. */
  isQuotaExceeded: boolean;
  purgedDirectories: string[];
}

export async function pushRecords(
  context: ServerContext,
  accountId: string,
  inputs: unknown[],
): Promise<PushOutcome> {
  const entries = inputs.map(parsePushEntry);
  const outcome = await writeToAccount(context, accountId, (transaction) =>
    applyPush(transaction, entries, context.limits.quotaBytes),
  );
  await deleteFilesPromptly(context, outcome.purgedDirectories);
  return outcome;
}

async function applyPush(
  transaction: AccountTransaction,
  entries: PushEntry[],
  quotaBytes: number,
): Promise<PushOutcome> {
  const { account } = transaction;
  const recordIds = entries.filter((entry) => typeof entry !== 'string').map(({ id }) => id);
  const { results, changes } = planPush(entries, await transaction.findRecordStates(recordIds));

  const purges = changes.filter(({ record }) => record.isPurged);
  const { purgedDirectories, freedBytes } = await deletePurgedParts(transaction, purges);
  const usedBytes = account.usedBytes - freedBytes;
  const isQuotaExceeded =
    changes.length > purges.length && usedBytes + sumAddedBytes(changes) > quotaBytes;

  return {
    account: await saveChanges(transaction, isQuotaExceeded ? purges : changes, usedBytes),
    results,
    previousRecordSequence: account.recordSequence,
    isQuotaExceeded,
    purgedDirectories,
  };
}

/**
 * Also queues the directory of a record that is not in the store: after a database restore,
 * storage can hold the parts of records that are newer than the dump.
 */
async function deletePurgedParts(
  transaction: AccountTransaction,
  purges: RecordChange[],
): Promise<{ purgedDirectories: string[]; freedBytes: number }> {
  if (purges.length === 0) return { purgedDirectories: [], freedBytes: 0 };

  const purgedDirectories = purges.map(({ record, previous }) =>
    getRecordDirectory(transaction.account.id, previous ?? { id: record.id, fileGeneration: 0 }),
  );
  await transaction.queueFileDeletions(purgedDirectories);
  const freedBytes = await transaction.deleteParts(purges.map(({ record }) => record.id));
  return { purgedDirectories, freedBytes };
}

/** Sequences are allocated under the account's lock, so they become visible in ascending order. */
async function saveChanges(
  transaction: AccountTransaction,
  changes: RecordChange[],
  usedBytes: number,
): Promise<Account> {
  if (changes.length === 0) return transaction.account;

  const baseSequence = transaction.account.checkpoint.sequence;
  await transaction.saveRecords(
    changes.map(({ record, previous }, index) => ({
      sequence: baseSequence + index + 1,
      byteCount: record.ciphertext.length,
      fileGeneration: (previous?.fileGeneration ?? 0) + (record.isPurged ? 1 : 0),
      ...record,
    })),
  );
  return advanceAccount(transaction, {
    recordSequence: baseSequence + changes.length,
    usedBytes: usedBytes + sumAddedBytes(changes),
  });
}
