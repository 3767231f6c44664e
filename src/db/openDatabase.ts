import { sql } from 'drizzle-orm';

import { AppError } from '../models/errors';
import type { ServicePlatform } from '../platform/types';
import { connectDatabase, type Database } from './database';
import migrations from './migrations/statements.json';
import { seedDefaultTags } from './queries/tags';

/** `secure_delete` zeroes deleted content, so a purge leaves no copy in free pages. */
const CONNECTION_PRAGMAS = `
  pragma journal_mode = wal;
  pragma synchronous = full;
  pragma secure_delete = on;
  pragma temp_store = memory;
  pragma cache_size = -32000;
`;

interface OpenedDatabase {
  database: Database;
  /** True when this launch created the database. */
  isNew: boolean;
}

/** Applies pending migrations in one transaction. Returns the schema version that it found. */
async function migrateDatabase(database: Database): Promise<number> {
  const [schemaVersion] = await database.reader.get<[number]>(sql`pragma user_version`);
  if (schemaVersion > migrations.length) {
    throw new AppError(
      'newer-database',
      `user_version ${schemaVersion} exceeds the ${migrations.length} known migrations`,
    );
  }
  if (schemaVersion < migrations.length) {
    await database.runTransaction(async (transaction) => {
      for (const statement of migrations.slice(schemaVersion).flat()) {
        await transaction.run(sql.raw(statement));
      }
      if (schemaVersion === 0) await seedDefaultTags(transaction);
      await transaction.run(sql.raw(`pragma user_version = ${migrations.length}`));
    });
  }
  return schemaVersion;
}

export async function openDatabase(platform: ServicePlatform): Promise<OpenedDatabase> {
  const database = await connectDatabase(platform);
  try {
    await database.executeScript(CONNECTION_PRAGMAS);
    return { database, isNew: (await migrateDatabase(database)) === 0 };
  } catch (error) {
    await database.close();
    throw error;
  }
}
