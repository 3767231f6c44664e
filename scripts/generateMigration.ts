/**
 * Generates a migration for the app's schema, then bundles every migration into one JSON file,
 * because the app cannot read SQL files at run time.
 */
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = 'src/db/migrations';

execFileSync('npx', ['drizzle-kit', 'generate', ...process.argv.slice(2)], { stdio: 'inherit' });

const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map((migration) =>
  migration.sql.map((statement) => statement.trim()),
);
writeFileSync(`${MIGRATIONS_DIRECTORY}/statements.json`, JSON.stringify(migrations, null, 2));
console.log(`Bundled ${migrations.length} migrations.`);
