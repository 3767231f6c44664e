import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { inspect } from 'node:util';

import { getTableName } from 'drizzle-orm';

import {
  createMemoryBackend,
  openPostgresBackend,
  type SyncBackend,
} from '../../dev/services/syncBackends';
import type { MemoryFiles } from '../../dev/services/syncMemoryStorage';
import { createMemoryTables } from '../../dev/services/syncMemoryStore';
import * as schema from '../../server/store/schema';
import { createTestDatabase, type TestDatabase } from './testDatabase';

/** `accounts` is first, because other tables refer to it. */
const TABLE_NAMES = [...new Set([schema.accounts, ...Object.values(schema)].map(getTableName))];

export interface Backup {
  restore(): Promise<void>;
}

export interface TestBackend extends SyncBackend {
  /** Absent for the memory backend. */
  databaseUrl?: string;
  /** Copies all rows and files. */
  createBackup(): Promise<Backup>;
  /** Returns every row as text and every file as bytes. */
  readContent(): Promise<Uint8Array[]>;
}

export function createMemoryTestBackend(): TestBackend {
  const tables = createMemoryTables();
  const files: MemoryFiles = new Map();

  return {
    ...createMemoryBackend(tables, files),
    async createBackup() {
      const savedTables = structuredClone(tables);
      const savedFiles = new Map(files);
      return {
        async restore() {
          Object.assign(tables, structuredClone(savedTables));
          files.clear();
          savedFiles.forEach((bytes, filePath) => files.set(filePath, bytes));
        },
      };
    },
    async readContent() {
      const text = inspect(tables, { depth: null, maxArrayLength: null, maxStringLength: null });
      return [Buffer.from(text), ...files.values()];
    },
  };
}

/** Uses a database and a temporary directory of its own, and deletes both on `close`. */
export async function openPostgresTestBackend(): Promise<TestBackend> {
  const database = await createTestDatabase();
  const rootDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'sameframe-server-'));
  const mediaDirectory = path.join(rootDirectory, 'media');
  const backend = await openPostgresBackend(database.url, mediaDirectory);

  return {
    ...backend,
    databaseUrl: database.url,
    async createBackup() {
      const dump = await dumpTables(database);
      const backupDirectory = await fs.mkdtemp(path.join(rootDirectory, 'backup-'));
      await fs.cp(mediaDirectory, backupDirectory, { recursive: true });
      return {
        async restore() {
          await restoreTables(database, dump);
          await fs.rm(mediaDirectory, { recursive: true });
          await fs.cp(backupDirectory, mediaDirectory, { recursive: true });
        },
      };
    },
    async readContent() {
      const entries = await fs.readdir(mediaDirectory, { recursive: true, withFileTypes: true });
      const files = entries
        .filter((entry) => entry.isFile())
        .map((entry) => fs.readFile(path.join(entry.parentPath, entry.name)));
      return Promise.all([Buffer.from(JSON.stringify(await dumpTables(database))), ...files]);
    },
    async close() {
      await backend.close();
      await database.drop();
      await fs.rm(rootDirectory, { recursive: true });
    },
  };
}

/** Returns the rows of each table as JSON text, by table name. */
async function dumpTables(database: TestDatabase): Promise<Record<string, string>> {
  const columns = TABLE_NAMES.map(
    (name) => `(select coalesce(json_agg(${name}), '[]')::text from ${name}) as ${name}`,
  );
  const [dump = {}] = await database.runQuery<Record<string, string>>(`select ${columns.join()}`);
  return dump;
}

async function restoreTables(database: TestDatabase, dump: Record<string, string>): Promise<void> {
  await database.runQuery(`truncate ${TABLE_NAMES.join()}`);
  for (const name of TABLE_NAMES) {
    await database.runQuery(
      `insert into ${name} select * from json_populate_recordset(null::${name}, $1)`,
      [dump[name]],
    );
  }
}
