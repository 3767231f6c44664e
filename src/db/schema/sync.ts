import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { EntityType } from '../entities';
import { versionColumns } from './columns';

/** What remains of a purged record. An id is in its entity's table or here, never in both. */
export const tombstones = sqliteTable('tombstones', versionColumns);

/** Records whose current version the server has not acknowledged. */
export const outbox = sqliteTable('outbox', {
  recordId: text().primaryKey(),
  /** Null for a tombstone. */
  entityType: text().$type<EntityType>(),
  changeId: text().notNull(),
  /** Set when the server refused this version. */
  refusalReason: text(),
});

/** Media items whose parts may be missing on the server. */
export const uploadJobs = sqliteTable('upload_jobs', {
  mediaId: text().primaryKey(),
  refusalReason: text(),
});
