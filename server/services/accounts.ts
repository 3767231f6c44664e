import { randomBytes, randomUUID } from 'node:crypto';

import type { Checkpoint } from '../../protocol/checkpoints';
import type { ServerContext } from '../context';
import { ApiError, createInvalidSessionError } from '../errors';
import type { Account, AccountTransaction } from '../store/types';
import { deleteFilesPromptly, getAccountDirectory } from './files';

type AccountChanges = Partial<Pick<Account, 'recordSequence' | 'usedBytes' | 'keyVerifier'>>;

function createCheckpoint(sequence: number): Checkpoint {
  return { sequence, nonce: randomBytes(12).toString('base64url') };
}

export function createEmptyAccount(): Account {
  return {
    id: randomUUID(),
    checkpoint: createCheckpoint(0),
    recordSequence: 0,
    usedBytes: 0,
    keyVerifier: null,
  };
}

/** Throws `invalid_session` when the account was deleted after the request was authenticated. */
export async function getAccount(context: ServerContext, accountId: string): Promise<Account> {
  const account = await context.store.findAccount(accountId);
  if (!account) throw createInvalidSessionError();
  return account;
}

/** Runs `operation` under the account's lock. Throws `invalid_session` as `getAccount` does. */
export async function writeToAccount<Result extends object>(
  context: ServerContext,
  accountId: string,
  operation: (transaction: AccountTransaction) => Promise<Result>,
): Promise<Result> {
  const result = await context.store.withAccountLock(accountId, operation);
  if (!result) throw createInvalidSessionError();
  return result;
}

/** Ends a write: saves `changes` with a new checkpoint, past every sequence used so far. */
export async function advanceAccount(
  transaction: AccountTransaction,
  changes: AccountChanges,
): Promise<Account> {
  const account = { ...transaction.account, ...changes };
  const sequence = Math.max(account.checkpoint.sequence + 1, account.recordSequence);
  const advancedAccount = { ...account, checkpoint: createCheckpoint(sequence) };
  await transaction.saveAccount(advancedAccount);
  return advancedAccount;
}

export async function assertKnownCheckpoint(
  context: ServerContext,
  account: Account,
  checkpoint: Checkpoint,
): Promise<void> {
  const isNewest =
    checkpoint.sequence === account.checkpoint.sequence &&
    checkpoint.nonce === account.checkpoint.nonce;
  if (isNewest || (await context.store.hasCheckpoint(account.id, checkpoint))) return;
  throw new ApiError(
    'unknown_checkpoint',
    `Checkpoint ${checkpoint.sequence} is unknown: the server was restored from a backup.`,
  );
}

/** Stores `keyVerifier` unless the account has one, and returns the account as it then is. */
export async function registerKeyVerifier(
  context: ServerContext,
  account: Account,
  keyVerifier: string,
): Promise<Account> {
  if (account.keyVerifier !== null) return account;
  return writeToAccount(context, account.id, async (transaction) =>
    transaction.account.keyVerifier === null
      ? advanceAccount(transaction, { keyVerifier })
      : transaction.account,
  );
}

export async function deleteAccount(context: ServerContext, accountId: string): Promise<void> {
  const directories = [getAccountDirectory(accountId)];
  await context.store.withAccountLock(accountId, async (transaction) => {
    await transaction.deleteAccount();
    await transaction.queueFileDeletions(directories);
  });
  await deleteFilesPromptly(context, directories);
}
