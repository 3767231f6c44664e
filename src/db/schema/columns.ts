import { integer, text } from 'drizzle-orm/sqlite-core';

/** The columns that order two versions of a record. See `compareRecordVersions`. */
export const versionColumns = {
  id: text().primaryKey(),
  updatedAt: integer().notNull(),
  changeId: text().notNull(),
  deletionVersion: integer().notNull().default(0),
};

export const syncedColumns = {
  ...versionColumns,
  /** Fields that a newer app version wrote. They are sent back unchanged after an edit. */
  unknownFields: text({ mode: 'json' }).$type<Record<string, unknown>>(),
};

export const trashableColumns = {
  ...syncedColumns,
  createdAt: integer().notNull(),
  deletedAt: integer(),
  deletionBatchId: text(),
  /** Device-local: when this device stored the deletion. The retention period counts from it. */
  retentionStartedAt: integer(),
};
