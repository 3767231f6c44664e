import { and, eq } from 'drizzle-orm';

import type { Checkpoint } from '../../protocol/checkpoints';
import type { Database } from './database';
import { accounts, checkpoints, records, sessions } from './schema';
import type { Account, NewSession, Session } from './types';

function toAccount(row: typeof accounts.$inferSelect): Account {
  const { issuer, subject, sequence, checkpointNonce, ...account } = row;
  return { ...account, checkpoint: { sequence, nonce: checkpointNonce } };
}

function toAccountRow({ checkpoint, ...account }: Account) {
  return { ...account, sequence: checkpoint.sequence, checkpointNonce: checkpoint.nonce };
}

function selectAccount(database: Database, accountId: string) {
  return database.select().from(accounts).where(eq(accounts.id, accountId));
}

export async function findAccount(database: Database, accountId: string): Promise<Account | null> {
  const [row] = await selectAccount(database, accountId);
  return row ? toAccount(row) : null;
}

export async function lockAccount(database: Database, accountId: string): Promise<Account | null> {
  const [row] = await selectAccount(database, accountId).for('update');
  return row ? toAccount(row) : null;
}

export async function saveAccount(database: Database, account: Account): Promise<void> {
  await database.update(accounts).set(toAccountRow(account)).where(eq(accounts.id, account.id));
  await database.insert(checkpoints).values({ accountId: account.id, ...account.checkpoint });
}

export async function deleteAccount(database: Database, accountId: string): Promise<void> {
  await database.delete(records).where(eq(records.accountId, accountId));
  await database.delete(accounts).where(eq(accounts.id, accountId));
}

export async function hasCheckpoint(
  database: Database,
  accountId: string,
  { sequence, nonce }: Checkpoint,
): Promise<boolean> {
  const [checkpoint] = await database
    .select({ nonce: checkpoints.nonce })
    .from(checkpoints)
    .where(and(eq(checkpoints.accountId, accountId), eq(checkpoints.sequence, sequence)));
  return checkpoint?.nonce === nonce;
}

export function createSession(
  database: Database,
  { tokenHash, issuer, subject, lastUsedAt }: NewSession,
  newAccount: Account,
): Promise<Account> {
  return database.transaction(async (transaction) => {
    // The update changes nothing; it locks an existing row and makes `returning` yield it.
    const [row] = await transaction
      .insert(accounts)
      .values({ ...toAccountRow(newAccount), issuer, subject })
      .onConflictDoUpdate({ target: [accounts.issuer, accounts.subject], set: { subject } })
      .returning();
    const account = row ? toAccount(row) : newAccount;
    await transaction
      .insert(checkpoints)
      .values({ accountId: account.id, ...account.checkpoint })
      .onConflictDoNothing();
    await transaction
      .insert(sessions)
      .values({ tokenHash, accountId: account.id, lastUsedAt: new Date(lastUsedAt) });
    return account;
  });
}

export async function findSession(database: Database, tokenHash: string): Promise<Session | null> {
  const [row] = await database
    .select({ account: accounts, lastUsedAt: sessions.lastUsedAt })
    .from(sessions)
    .innerJoin(accounts, eq(accounts.id, sessions.accountId))
    .where(eq(sessions.tokenHash, tokenHash));
  return row ? { account: toAccount(row.account), lastUsedAt: row.lastUsedAt.getTime() } : null;
}
