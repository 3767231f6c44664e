import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { MediaKind } from '../../models/media';
import type { EntityType } from '../entities';
import { versionColumns } from './columns';

/** What remains of a purged record. An id is in its entity's table or here, never in both. */
export const tombstones = sqliteTable('tombstones', versionColumns);

/**
 * Authentic records that this app version cannot decode. They are synced and backed up unchanged,
 * and decoded again at each launch.
 */
export const deferredRecords = sqliteTable('deferred_records', {
  ...versionColumns,
  payload: text().notNull(),
});

/** Records whose current version the server has not acknowledged. */
export const outbox = sqliteTable(
  'outbox',
  {
    recordId: text().primaryKey(),
    /** Null for a tombstone. */
    entityType: text().$type<EntityType | 'deferred'>(),
    changeId: text().notNull(),
    /** Set when the server refused this version. */
    refusalReason: text(),
  },
  (table) => [index('outbox_queue').on(table.refusalReason, table.entityType)],
);

/** Media items whose parts may be missing on the server. */
export const uploadJobs = sqliteTable(
  'upload_jobs',
  {
    mediaId: text().primaryKey(),
    /** A copy of the item's `createdAt`, so the backup reminder needs one index lookup. */
    itemCreatedAt: integer().notNull(),
    /** After its thumbnail is sent, a job moves to the queue of its item's kind. */
    queue: text().$type<'thumbnail' | MediaKind>().notNull().default('thumbnail'),
    refusalReason: text(),
  },
  (table) => [
    index('upload_jobs_queue').on(table.refusalReason, table.queue),
    index('upload_jobs_age').on(table.itemCreatedAt),
  ],
);

/** One row, once the library is bound to an account. */
export const syncState = sqliteTable('sync_state', {
  serverUrl: text().notNull(),
  accountId: text().notNull(),
  email: text(),
  cursor: text(),
  /** The newest checkpoint seen. It covers the cursor and every acknowledgement. */
  checkpoint: text(),
  /** True from a pulled tombstone or dependent until `onPullApplied` has succeeded. */
  isCleanupPending: integer({ mode: 'boolean' }).notNull().default(false),
  /** Pulled records that failed authentication and were ignored. */
  rejectedRecordCount: integer().notNull().default(0),
});
