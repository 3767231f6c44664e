import { Mutex } from 'async-mutex';
import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { AppError } from '../models/errors';
import type { ServicePlatform, SqlValue } from '../platform/types';

/** Builds and runs queries: `database.reader`, or a transaction. */
export type Queryable = SqliteRemoteDatabase;

export interface Transaction extends Queryable {
  /** The time at which the transaction began. */
  now: number;
  /** The `changeId` of every record that this transaction writes. */
  changeId: string;
}

export type CommitListener = (changedTables: ReadonlySet<string>) => void;

export interface Database {
  /** For reads outside a transaction. Using it inside one deadlocks. */
  reader: Queryable;
  /** Commits when `callback` resolves and rolls back when it rejects. Nesting deadlocks. */
  runTransaction<Result>(callback: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Returns the function that unsubscribes. */
  subscribeToCommits(listener: CommitListener): () => void;
  /** Runs statements outside any transaction. */
  executeScript(sql: string): Promise<void>;
  close(): Promise<void>;
}

type QueryExecutor = (sql: string, parameters: SqlValue[]) => Promise<unknown[][]>;

const WRITTEN_TABLE_PATTERN = /^\s*(?:insert(?: or \w+)? into|update|delete from)\s+"?(\w+)/i;

function createQueryable(executeQuery: QueryExecutor): Queryable {
  return drizzle(
    async (sql, parameters, method) => {
      const rows = await executeQuery(sql, parameters);
      // For `get`, Drizzle expects the row itself, and undefined when there is none.
      return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
    },
    undefined,
    { casing: 'snake_case' },
  );
}

function throwStorageError(cause: unknown): never {
  if (cause instanceof AppError) throw cause;
  const isDiskFull = /database or disk is full/i.test(String(cause));
  throw new AppError(isDiskFull ? 'storage-full' : 'storage-failure', `SQLite: ${cause}`, {
    cause,
  });
}

/** Opens the one connection. A mutex keeps unrelated queries out of an open transaction. */
export async function connectDatabase(platform: ServicePlatform): Promise<Database> {
  const connection = await platform.sqlite.openConnection().catch(throwStorageError);
  const mutex = new Mutex();
  const listeners = new Set<CommitListener>();
  let changedTables = new Set<string>();

  const executeQuery: QueryExecutor = (sql, parameters) =>
    connection.executeQuery(sql, parameters).catch(throwStorageError);
  const executeScript = (sql: string) => connection.executeScript(sql).catch(throwStorageError);

  const reader = createQueryable((sql, parameters) =>
    mutex.runExclusive(() => executeQuery(sql, parameters)),
  );
  const writer = createQueryable((sql, parameters) => {
    const tableName = WRITTEN_TABLE_PATTERN.exec(sql)?.[1];
    if (tableName) changedTables.add(tableName);
    return executeQuery(sql, parameters);
  });

  async function runTransaction<Result>(
    callback: (transaction: Transaction) => Promise<Result>,
  ): Promise<Result> {
    const committedTables = new Set<string>();
    const result = await mutex.runExclusive(async () => {
      changedTables = committedTables;
      const stamp = { now: platform.clock.getTime(), changeId: platform.crypto.createUuid() };
      await executeScript('begin immediate');
      try {
        const callbackResult = await callback(Object.assign(writer, stamp));
        await executeScript('commit');
        return callbackResult;
      } catch (error) {
        // SQLite rolls back by itself on a full disk, and a second rollback then fails.
        await executeScript('rollback').catch(() => undefined);
        throw error instanceof DrizzleQueryError ? error.cause : error;
      }
    });
    if (committedTables.size > 0) listeners.forEach((listener) => listener(committedTables));
    return result;
  }

  return {
    reader,
    runTransaction,
    subscribeToCommits(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    executeScript: (sql) => mutex.runExclusive(() => executeScript(sql)),
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
