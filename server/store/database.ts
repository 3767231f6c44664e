import path from 'node:path';

import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';

const MIGRATIONS_DIRECTORY = path.join(__dirname, '../migrations');
const CONNECTION_TIMEOUT_MS = 10_000;

/** Any constant that all copies of the server share. */
const MIGRATION_LOCK_KEY = 7_260_001;

/** The pool or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

interface DatabaseConnection {
  database: Database;
  close(): Promise<void>;
}

/** Connects to PostgreSQL and applies the pending migrations. */
export async function openDatabase(url: string, poolSize?: number): Promise<DatabaseConnection> {
  const pool = new Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));

  await applyMigrations(pool);
  return { database: drizzle(pool), close: () => pool.end() };
}

/**
 * An `error` event without a listener would end the process. The pool replaces a lost connection,
 * and a query that was using it rejects, which is where the failure is reported.
 */
function ignoreConnectionError(): void {}

async function applyMigrations(pool: Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_KEY]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}
