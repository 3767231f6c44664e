import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

export const accounts = pgTable(
  'accounts',
  {
    id: uuid('id').primaryKey(),
    issuer: text('issuer').notNull(),
    subject: text('subject').notNull(),
    sequence: bigint('sequence', { mode: 'number' }).notNull(),
    checkpointNonce: text('checkpoint_nonce').notNull(),
    recordSequence: bigint('record_sequence', { mode: 'number' }).notNull(),
    usedBytes: bigint('used_bytes', { mode: 'number' }).notNull(),
    keyVerifier: text('key_verifier'),
  },
  (table) => [unique().on(table.issuer, table.subject)],
);

function createAccountReference() {
  return uuid('account_id')
    .notNull()
    .references(() => accounts.id, { onDelete: 'cascade' });
}

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text('token_hash').primaryKey(),
    accountId: createAccountReference(),
    lastUsedAt: timestamp('last_used_at', { withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.accountId), index().on(table.lastUsedAt)],
);

export const checkpoints = pgTable(
  'checkpoints',
  {
    accountId: createAccountReference(),
    sequence: bigint('sequence', { mode: 'number' }).notNull(),
    nonce: text('nonce').notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.sequence] })],
);

export const records = pgTable(
  'records',
  {
    // No foreign key: it would be checked for each row of a push, and the account's lock already
    // excludes a concurrent deletion.
    accountId: uuid('account_id').notNull(),
    id: uuid('id').notNull(),
    sequence: bigint('sequence', { mode: 'number' }).notNull(),
    updatedAt: bigint('updated_at', { mode: 'number' }).notNull(),
    deletionVersion: integer('deletion_version').notNull(),
    fileGeneration: integer('file_generation').notNull(),
    byteCount: integer('byte_count').notNull(),
    isPurged: boolean('is_purged').notNull(),
    changeId: text('change_id').notNull(),
    ciphertext: text('ciphertext').notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id] }),
    // Every sequence is positive. The condition stops a lookup by id from choosing this index.
    index()
      .on(table.accountId, table.sequence)
      .where(sql`${table.sequence} > 0`),
  ],
);

export const parts = pgTable(
  'parts',
  {
    accountId: createAccountReference(),
    recordId: uuid('record_id').notNull(),
    name: text('name').notNull(),
    byteCount: integer('byte_count').notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.recordId, table.name] })],
);

/** Storage directories whose rows are deleted and whose files may still exist. */
export const fileDeletions = pgTable('file_deletions', {
  directory: text('directory').primaryKey(),
});

/** Unlogged by a custom migration, so that counting a request does not wait for the disk. */
export const requestCounts = pgTable('request_counts', {
  key: text('key').primaryKey(),
  windowStart: bigint('window_start', { mode: 'number' }).notNull(),
  requestCount: integer('request_count').notNull(),
});
