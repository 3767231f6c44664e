/** Tables that never sync. */
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const settings = sqliteTable('settings', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }),
});

/**
 * Files that no row references. A `purged` file is deleted right after the purge commits. An
 * `unindexed` file is being saved; it is deleted only if that save fails or the app is terminated first.
 */
export const orphanFiles = sqliteTable('orphan_files', {
  path: text().primaryKey(),
  reason: text().$type<'purged' | 'unindexed'>().notNull(),
});

/** One row, maintained by triggers, so that totals cost the same in a library of any size. */
export const libraryTotals = sqliteTable('library_totals', {
  activeItemCount: integer().notNull(),
  /** The size of the originals on this device, those in the trash included. */
  storedByteCount: integer().notNull(),
});
