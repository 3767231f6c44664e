import { Mutex } from 'async-mutex';

import type {
  Account,
  AccountTransaction,
  RecordPage,
  RecordPageQuery,
  StoredRecord,
  SyncStore,
} from '../../server/store/types';

interface AccountData {
  account: Account;
  subject: string;
  checkpointNonces: Map<number, string>;
  /** In ascending order of sequence. */
  records: Map<string, StoredRecord>;
  /** Byte counts by record id and part name. */
  parts: Map<string, Map<string, number>>;
}

export interface MemoryTables {
  accounts: Map<string, AccountData>;
  sessions: Map<string, { accountId: string; lastUsedAt: number }>;
  fileDeletions: Set<string>;
  requestCounts: Map<string, { windowStart: number; requestCount: number }>;
}

export function createMemoryTables(): MemoryTables {
  return {
    accounts: new Map(),
    sessions: new Map(),
    fileDeletions: new Set(),
    requestCounts: new Map(),
  };
}

/** A transaction needs no rollback here, because none of its steps can fail. */
export function createMemoryStore(tables: MemoryTables = createMemoryTables()): SyncStore {
  const writeMutex = new Mutex();

  return {
    async checkHealth() {},

    async createSession({ tokenHash, subject, lastUsedAt }, newAccount) {
      const data =
        [...tables.accounts.values()].find((candidate) => candidate.subject === subject) ??
        createAccountData(newAccount, subject);
      tables.accounts.set(data.account.id, data);
      tables.sessions.set(tokenHash, { accountId: data.account.id, lastUsedAt });
      return data.account;
    },
    async findSession(tokenHash) {
      const session = tables.sessions.get(tokenHash);
      const data = session && tables.accounts.get(session.accountId);
      return data ? { account: data.account, lastUsedAt: session.lastUsedAt } : null;
    },
    async touchSession(tokenHash, lastUsedAt) {
      const session = tables.sessions.get(tokenHash);
      if (session) session.lastUsedAt = lastUsedAt;
    },
    async deleteSession(tokenHash) {
      tables.sessions.delete(tokenHash);
    },
    async deleteSessionsUsedBefore(time) {
      deleteEntries(tables.sessions, (session) => session.lastUsedAt < time);
    },

    async findAccount(accountId) {
      return tables.accounts.get(accountId)?.account ?? null;
    },
    async hasCheckpoint(accountId, { sequence, nonce }) {
      return tables.accounts.get(accountId)?.checkpointNonces.get(sequence) === nonce;
    },
    async findRecordState(accountId, recordId) {
      return tables.accounts.get(accountId)?.records.get(recordId) ?? null;
    },
    async listRecords(accountId, query) {
      return selectPage(tables.accounts.get(accountId)?.records.values() ?? [], query);
    },
    async listPartNames(accountId, recordId) {
      return [...(tables.accounts.get(accountId)?.parts.get(recordId)?.keys() ?? [])];
    },
    withAccountLock(accountId, operation) {
      return writeMutex.runExclusive(async () => {
        const data = tables.accounts.get(accountId);
        return data ? operation(createAccountTransaction(tables, data)) : null;
      });
    },

    queueFileDeletions: (directories) => queueFileDeletions(tables, directories),
    async listFileDeletions(maxCount) {
      return [...tables.fileDeletions].slice(0, maxCount);
    },
    async completeFileDeletions(directories) {
      directories.forEach((directory) => tables.fileDeletions.delete(directory));
    },

    async incrementRequestCount(key, windowStart) {
      const counter = tables.requestCounts.get(key);
      const requestCount = counter?.windowStart === windowStart ? counter.requestCount + 1 : 1;
      tables.requestCounts.set(key, { windowStart, requestCount });
      return requestCount;
    },
    async deleteRequestCountsBefore(windowStart) {
      deleteEntries(tables.requestCounts, (counter) => counter.windowStart < windowStart);
    },
  };
}

function createAccountData(account: Account, subject: string): AccountData {
  const checkpointNonces = new Map([[account.checkpoint.sequence, account.checkpoint.nonce]]);
  return { account, subject, checkpointNonces, records: new Map(), parts: new Map() };
}

function createAccountTransaction(tables: MemoryTables, data: AccountData): AccountTransaction {
  return {
    account: data.account,
    async findRecordStates(recordIds) {
      return recordIds.flatMap((recordId) => data.records.get(recordId) ?? []);
    },
    async saveRecords(records) {
      for (const record of records) {
        // Deleting first moves the record to the end of the map's order.
        data.records.delete(record.id);
        data.records.set(record.id, record);
      }
    },
    async savePart(recordId, partName, byteCount) {
      const byteCounts = data.parts.get(recordId) ?? new Map<string, number>();
      const replacedBytes = byteCounts.get(partName) ?? 0;
      data.parts.set(recordId, byteCounts.set(partName, byteCount));
      return replacedBytes;
    },
    async deleteParts(recordIds) {
      const byteCounts = recordIds.flatMap((id) => [...(data.parts.get(id)?.values() ?? [])]);
      recordIds.forEach((recordId) => data.parts.delete(recordId));
      return byteCounts.reduce((total, byteCount) => total + byteCount, 0);
    },
    queueFileDeletions: (directories) => queueFileDeletions(tables, directories),
    async saveAccount(account) {
      data.account = account;
      data.checkpointNonces.set(account.checkpoint.sequence, account.checkpoint.nonce);
    },
    async deleteAccount() {
      tables.accounts.delete(data.account.id);
      deleteEntries(tables.sessions, (session) => session.accountId === data.account.id);
    },
  };
}

async function queueFileDeletions(tables: MemoryTables, directories: string[]): Promise<void> {
  directories.forEach((directory) => tables.fileDeletions.add(directory));
}

function selectPage(storedRecords: Iterable<StoredRecord>, query: RecordPageQuery): RecordPage {
  const page: RecordPage = { records: [], lastSequence: query.afterSequence };
  let pageBytes = 0;
  for (const { sequence, byteCount, fileGeneration, ...record } of storedRecords) {
    if (sequence <= query.afterSequence) continue;
    page.records.push(record);
    page.lastSequence = sequence;
    pageBytes += byteCount;
    if (page.records.length === query.maxCount || pageBytes >= query.targetByteCount) break;
  }
  return page;
}

function deleteEntries<Value>(map: Map<string, Value>, isMatch: (value: Value) => boolean): void {
  for (const [key, value] of map) {
    if (isMatch(value)) map.delete(key);
  }
}
