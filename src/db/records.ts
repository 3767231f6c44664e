/** Every write to a synced table goes through here, so it is stamped and queued in one transaction. */
import { eq, sql, type SQL } from 'drizzle-orm';
import type { SQLiteUpdateSetSource } from 'drizzle-orm/sqlite-core';

import type { Transaction } from './database';
import { ENTITY_TABLES, type EntityTable, type EntityType } from './entities';
import { deferredRecords, outbox, tombstones } from './schema/sync';

type StampColumn = 'updatedAt' | 'changeId';

type NewRecord<Type extends EntityType> = Omit<EntityTable<Type>['$inferInsert'], StampColumn>;

export type RecordChanges<Type extends EntityType> = Omit<
  SQLiteUpdateSetSource<EntityTable<Type>>,
  StampColumn | 'id'
>;

/** A slow clock cannot stamp a version older than the one that it replaces. */
function getNextUpdatedAt(transaction: Transaction, table: EntityTable): SQL {
  return sql`max(${transaction.now}, ${table.updatedAt} + 1)`;
}

async function queueRecords(
  transaction: Transaction,
  table: EntityTable,
  entityType: EntityType | null,
  condition: SQL,
): Promise<void> {
  await transaction.run(sql`
    insert or replace into ${outbox} (record_id, entity_type, change_id)
    select ${table.id}, ${entityType}, ${transaction.changeId} from ${table} where ${condition}`);
}

export async function insertRecord<Type extends EntityType>(
  transaction: Transaction,
  entityType: Type,
  record: NewRecord<Type>,
): Promise<void> {
  const table: EntityTable = ENTITY_TABLES[entityType];
  const { id } = record as NewRecord<EntityType>;
  // A derived id can return after a purge, and must then outrank its own tombstone.
  const [tombstone] = await transaction.delete(tombstones).where(eq(tombstones.id, id)).returning();
  await transaction.insert(table).values({
    ...record,
    id,
    updatedAt: transaction.now,
    changeId: transaction.changeId,
    deletionVersion: tombstone ? tombstone.deletionVersion + 1 : 0,
  });
  await queueRecords(transaction, table, entityType, eq(table.id, id));
}

/** Applies `changes` to every row that matches `condition`. Returns the ids of those rows. */
export async function updateRecords<Type extends EntityType>(
  transaction: Transaction,
  entityType: Type,
  condition: SQL,
  changes: RecordChanges<Type>,
): Promise<string[]> {
  const table: EntityTable = ENTITY_TABLES[entityType];
  await queueRecords(transaction, table, entityType, condition);
  const rows = await transaction
    .update(table)
    .set({
      ...(changes as RecordChanges<EntityType>),
      ...(entityType === 'mediaItem' && { syncState: 'local' }),
      updatedAt: getNextUpdatedAt(transaction, table),
      changeId: transaction.changeId,
    })
    .where(condition)
    .returning({ id: table.id });
  return rows.map((row) => row.id);
}

/** Replaces every row that matches `condition` with a tombstone. Returns the ids of those rows. */
export async function purgeRecords(
  transaction: Transaction,
  entityType: EntityType,
  condition: SQL,
): Promise<string[]> {
  const table: EntityTable = ENTITY_TABLES[entityType];
  await queueRecords(transaction, table, null, condition);
  await transaction.run(sql`
    insert or replace into ${tombstones} (id, updated_at, change_id, deletion_version)
    select ${table.id}, ${getNextUpdatedAt(transaction, table)}, ${transaction.changeId},
      ${table.deletionVersion}
    from ${table} where ${condition}`);
  // A deferred version holds the same data. Only a restore that it carries outranks the purge.
  await transaction.run(sql`
    delete from ${deferredRecords} where exists (select 1 from ${table}
      where ${table.id} = ${deferredRecords.id}
        and ${table.deletionVersion} >= ${deferredRecords.deletionVersion} and ${condition})`);
  const rows = await transaction.delete(table).where(condition).returning({ id: table.id });
  return rows.map((row) => row.id);
}
