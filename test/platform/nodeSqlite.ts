import Database from 'better-sqlite3';

import type { SqliteDriver } from '../../src/platform/types';

const MAX_CACHED_STATEMENT_COUNT = 500;

const openDatabases = new Set<Database.Database>();

export interface NodeSqliteDriver extends SqliteDriver {
  databasePath: string;
}

/** Closes every connection to `databasePath` and rolls back its open transaction. */
export function closeConnections(databasePath: string): void {
  for (const database of openDatabases) {
    if (database.name === databasePath) {
      database.close();
      openDatabases.delete(database);
    }
  }
}

/** The addon's errors belong to the first Jest sandbox that loaded it, and fail `instanceof`. */
async function runOperation<Result>(operation: () => Result): Promise<Result> {
  try {
    return operation();
  } catch (error) {
    throw new Error(String(error), { cause: error });
  }
}

export function createNodeSqliteDriver(databasePath: string): NodeSqliteDriver {
  return {
    databasePath,
    async openConnection() {
      const database = new Database(databasePath);
      openDatabases.add(database);
      // better-sqlite3 enables foreign keys by default and expo-sqlite does not.
      database.pragma('foreign_keys = OFF');
      const statementsBySql = new Map<string, Database.Statement<unknown[], unknown[]>>();

      function getStatement(sql: string): Database.Statement<unknown[], unknown[]> {
        const cachedStatement = statementsBySql.get(sql);
        if (cachedStatement) return cachedStatement;
        if (statementsBySql.size >= MAX_CACHED_STATEMENT_COUNT) statementsBySql.clear();
        const statement = database.prepare<unknown[], unknown[]>(sql);
        if (statement.reader) statement.raw();
        statementsBySql.set(sql, statement);
        return statement;
      }

      return {
        executeScript: (sql) => runOperation(() => void database.exec(sql)),
        executeQuery: (sql, parameters) =>
          runOperation(() => {
            const statement = getStatement(sql);
            if (statement.reader) return statement.all(parameters);
            statement.run(parameters);
            return [];
          }),
        async close() {
          database.close();
          openDatabases.delete(database);
        },
      };
    },
  };
}
