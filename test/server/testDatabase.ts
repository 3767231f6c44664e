import { randomUUID } from 'node:crypto';

import { Client, type QueryResultRow } from 'pg';

const DEFAULT_TEST_DATABASE_URL = 'postgres://sameframe:sameframe@localhost:5432/postgres';
const CONNECTION_TIMEOUT_MS = 30_000;

export interface TestDatabase {
  url: string;
  /** Runs `statement` on a connection of its own. */
  runQuery<Row extends QueryResultRow>(statement: string, values?: unknown[]): Promise<Row[]>;
  drop(): Promise<void>;
}

/** Creates an empty database on the PostgreSQL server at `TEST_DATABASE_URL`. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const serverUrl = process.env.TEST_DATABASE_URL || DEFAULT_TEST_DATABASE_URL;
  const databaseName = `sameframe_test_${randomUUID().replaceAll('-', '')}`;
  const url = new URL(serverUrl);
  url.pathname = databaseName;

  await runQuery(serverUrl, `create database ${databaseName}`).catch(
    (error: NodeJS.ErrnoException) => {
      throw new Error(
        `This test needs PostgreSQL, and cannot create a database at ${url.host} as role ` +
          `"${url.username}" (${error.message || error.code}). Start PostgreSQL and create the ` +
          'role as the README describes, or set TEST_DATABASE_URL to a role with CREATEDB.',
      );
    },
  );

  return {
    url: url.href,
    runQuery: (statement, values) => runQuery(url.href, statement, values),
    async drop() {
      await runQuery(serverUrl, `drop database ${databaseName}`);
    },
  };
}

/** Resolves once a connection to the database is waiting for a lock. */
export async function waitForLockWaiter(databaseUrl: string): Promise<void> {
  const statement = `select pid from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  const waiters = await runQuery(databaseUrl, statement);
  if (waiters.length === 0) await waitForLockWaiter(databaseUrl);
}

async function runQuery<Row extends QueryResultRow>(
  connectionString: string,
  statement: string,
  values?: unknown[],
): Promise<Row[]> {
  const client = new Client({ connectionString, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  await client.connect();
  try {
    return (await client.query<Row>(statement, values)).rows;
  } finally {
    await client.end();
  }
}
