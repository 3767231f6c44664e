import { eq, inArray, lt, sql } from 'drizzle-orm';

import {
  createSession,
  deleteAccount,
  findAccount,
  findSession,
  hasCheckpoint,
  lockAccount,
  saveAccount,
} from './accountQueries';
import type { Database } from './database';
import { deleteParts, listPartNames, queueFileDeletions, savePart } from './partQueries';
import { findRecordStates, listRecords, saveRecords } from './recordQueries';
import { fileDeletions, requestCounts, sessions } from './schema';
import type { Account, AccountTransaction, SyncStore } from './types';

export function createPostgresStore(database: Database): SyncStore {
  return {
    async checkHealth() {
      await database.execute(sql`select 1`);
    },

    createSession: (session, newAccount) => createSession(database, session, newAccount),
    findSession: (tokenHash) => findSession(database, tokenHash),
    async touchSession(tokenHash, lastUsedAt) {
      await database
        .update(sessions)
        .set({ lastUsedAt: new Date(lastUsedAt) })
        .where(eq(sessions.tokenHash, tokenHash));
    },
    async deleteSession(tokenHash) {
      await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
    },
    async deleteSessionsUsedBefore(time) {
      await database.delete(sessions).where(lt(sessions.lastUsedAt, new Date(time)));
    },

    findAccount: (accountId) => findAccount(database, accountId),
    hasCheckpoint: (accountId, checkpoint) => hasCheckpoint(database, accountId, checkpoint),
    async findRecordState(accountId, recordId) {
      const [recordState] = await findRecordStates(database, accountId, [recordId]);
      return recordState ?? null;
    },
    listRecords: (accountId, query) => listRecords(database, accountId, query),
    listPartNames: (accountId, recordId) => listPartNames(database, accountId, recordId),
    withAccountLock: (accountId, operation) =>
      database.transaction(async (transaction) => {
        const account = await lockAccount(transaction, accountId);
        return account && operation(createAccountTransaction(transaction, account));
      }),

    queueFileDeletions: (directories) => queueFileDeletions(database, directories),
    async listFileDeletions(maxCount) {
      const rows = await database.select().from(fileDeletions).limit(maxCount);
      return rows.map((row) => row.directory);
    },
    async completeFileDeletions(directories) {
      await database.delete(fileDeletions).where(inArray(fileDeletions.directory, directories));
    },

    incrementRequestCount: (key, windowStart) => incrementRequestCount(database, key, windowStart),
    async deleteRequestCountsBefore(windowStart) {
      await database.delete(requestCounts).where(lt(requestCounts.windowStart, windowStart));
    },
  };
}

function createAccountTransaction(transaction: Database, account: Account): AccountTransaction {
  return {
    account,
    findRecordStates: (recordIds) => findRecordStates(transaction, account.id, recordIds),
    saveRecords: (records) => saveRecords(transaction, account.id, records),
    savePart: (recordId, name, byteCount) =>
      savePart(transaction, { accountId: account.id, recordId, name, byteCount }),
    deleteParts: (recordIds) => deleteParts(transaction, account.id, recordIds),
    queueFileDeletions: (directories) => queueFileDeletions(transaction, directories),
    saveAccount: (updatedAccount) => saveAccount(transaction, updatedAccount),
    deleteAccount: () => deleteAccount(transaction, account.id),
  };
}

/** The window never moves back, so a copy of the server with a slow clock cannot reset a count. */
async function incrementRequestCount(
  database: Database,
  key: string,
  windowStart: number,
): Promise<number> {
  const [row] = await database
    .insert(requestCounts)
    .values({ key, windowStart, requestCount: 1 })
    .onConflictDoUpdate({
      target: requestCounts.key,
      set: {
        windowStart: sql`greatest(${requestCounts.windowStart}, excluded.window_start)`,
        requestCount: sql`case when ${requestCounts.windowStart} < excluded.window_start
          then 1 else ${requestCounts.requestCount} + 1 end`,
      },
    })
    .returning({ requestCount: requestCounts.requestCount });
  return row?.requestCount ?? 1;
}
