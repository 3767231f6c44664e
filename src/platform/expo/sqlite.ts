import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';

import type { SqliteConnection, SqliteDriver } from '../types';

const DATABASE_NAME = 'sameframe.db';
const MAX_CACHED_STATEMENT_COUNT = 200;

/** Prepared statements are cached, which saves two native calls on each query. */
function createConnection(database: SQLiteDatabase): SqliteConnection {
  /** Ordered from least to most recently used. */
  const statementsBySql = new Map<string, SQLiteStatement>();

  async function trimCache(maxStatementCount: number): Promise<void> {
    for (const [sql, statement] of statementsBySql) {
      if (statementsBySql.size <= maxStatementCount) return;
      statementsBySql.delete(sql);
      await statement.finalizeAsync();
    }
  }

  return {
    executeScript: (sql) => database.execAsync(sql),
    async executeQuery(sql, parameters) {
      await trimCache(MAX_CACHED_STATEMENT_COUNT);
      const statement = statementsBySql.get(sql) ?? (await database.prepareAsync(sql));
      statementsBySql.delete(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        const rows = await result.getAllAsync();
        statementsBySql.set(sql, statement);
        return rows;
      } catch (error) {
        // Finalizing a failed statement frees it and reports `error` a second time.
        await statement.finalizeAsync().catch(() => undefined);
        throw error;
      }
    },
    async close() {
      await trimCache(0);
      await database.closeAsync();
    },
  };
}

/**
 * The database is in the documents directory, which has data protection and is excluded from
 * device backups.
 */
export function createSqliteDriver(): SqliteDriver {
  return { openConnection: async () => createConnection(await openDatabaseAsync(DATABASE_NAME)) };
}
