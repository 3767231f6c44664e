import { and, eq, gt, isNotNull, isNull, min, or, sql, type SQL } from 'drizzle-orm';

import type { TrashableType, TrashTarget } from '../../models/trash';
import { isInList } from '../conditions';
import type { Queryable, Transaction } from '../database';
import { ENTITY_TABLES, type EntityTable } from '../entities';
import { updateRecords } from '../records';
import { annotations, comparisons, consents, mediaItems, visits } from '../schema/library';
import { queueUploadJobs } from './uploadJobs';

/** The ids of the trashed rows that one restore brings back. */
type RestorePlan = Record<TrashableType, string[]>;

const TRASHABLE_TYPES = ['patient', 'visit', 'mediaItem'] as const;

/** The rows inside a patient or a visit, by the column that names their container. */
const CONTENT_COLUMNS = {
  patient: [
    { type: 'visit', containerId: visits.patientId },
    { type: 'mediaItem', containerId: mediaItems.patientId },
  ],
  visit: [{ type: 'mediaItem', containerId: mediaItems.visitId }],
  mediaItem: [],
} as const;

export function selectTargetIds(targets: TrashTarget[], type: TrashableType): string[] {
  return targets.filter((target) => target.type === type).map((target) => target.id);
}

function incrementDeletionVersion(table: EntityTable): { deletionVersion: SQL } {
  return { deletionVersion: sql`${table.deletionVersion} + 1` };
}

/** A purged container, shown as "Recovered items", has no row. Its batch has version 0. */
function getBatchIdOfContainer({ type, id }: TrashTarget): SQL {
  return sql`coalesce(
    (select container.deletion_batch_id from ${ENTITY_TABLES[type]} as container
      where container.id = ${id}),
    ${`${id}:0`})`;
}

function markTrashed(
  transaction: Transaction,
  type: TrashableType,
  condition: SQL,
  deletionBatchId: SQL,
): Promise<string[]> {
  return updateRecords(transaction, type, condition, {
    ...incrementDeletionVersion(ENTITY_TABLES[type]),
    deletedAt: transaction.now,
    retentionStartedAt: transaction.now,
    deletionBatchId,
  });
}

/** Trashes each target as the root of its own batch, which its live contents join. */
export async function trashRecords(
  transaction: Transaction,
  targets: TrashTarget[],
): Promise<void> {
  for (const type of TRASHABLE_TYPES) {
    const table = ENTITY_TABLES[type];
    const ids = selectTargetIds(targets, type);
    if (ids.length === 0) continue;
    const ownBatchId = sql`${table.id} || ':' || (${table.deletionVersion} + 1)`;
    await markTrashed(transaction, type, isInList(table.id, ids), ownBatchId);
  }
  for (const target of targets) {
    for (const { type, containerId } of CONTENT_COLUMNS[target.type]) {
      const isLiveContent = sql`${eq(containerId, target.id)} and ${isNull(ENTITY_TABLES[type].deletedAt)}`;
      await markTrashed(transaction, type, isLiveContent, getBatchIdOfContainer(target));
    }
  }
}

/** Plans to restore the targets, what was deleted together with them, and their parents. */
export async function planRestore(
  queryable: Queryable,
  targets: TrashTarget[],
): Promise<RestorePlan> {
  const plan: RestorePlan = {
    patient: selectTargetIds(targets, 'patient'),
    visit: selectTargetIds(targets, 'visit'),
    mediaItem: selectTargetIds(targets, 'mediaItem'),
  };
  for (const target of targets) {
    for (const { type, containerId } of CONTENT_COLUMNS[target.type]) {
      const table = ENTITY_TABLES[type];
      const isInBatch = eq(table.deletionBatchId, getBatchIdOfContainer(target));
      const rows = await queryable
        .select({ id: table.id })
        .from(table)
        .where(and(eq(containerId, target.id), isInBatch));
      plan[type] = plan[type].concat(rows.map((row) => row.id));
    }
  }
  const items = await queryable
    .select({ id: mediaItems.id, visitId: mediaItems.visitId, patientId: mediaItems.patientId })
    .from(mediaItems)
    .where(and(isInList(mediaItems.id, plan.mediaItem), isNotNull(mediaItems.deletedAt)));
  const visitRows = await queryable
    .select({ patientId: visits.patientId })
    .from(visits)
    .where(isInList(visits.id, plan.visit));
  return {
    patient: [...plan.patient, ...[...items, ...visitRows].map((row) => row.patientId)],
    visit: [...plan.visit, ...items.map((item) => item.visitId)],
    mediaItem: items.map((item) => item.id),
  };
}

/** Returns true when a live item was captured or imported after one of `mediaIds` was trashed. */
export async function hasItemsAddedSinceDeletion(
  queryable: Queryable,
  mediaIds: string[],
): Promise<boolean> {
  const firstDeletion = queryable
    .select({ time: min(mediaItems.retentionStartedAt) })
    .from(mediaItems)
    .where(isInList(mediaItems.id, mediaIds));
  const addedItem = await queryable
    .select({ id: mediaItems.id })
    .from(mediaItems)
    .where(and(isNull(mediaItems.deletedAt), gt(mediaItems.createdAt, firstDeletion)))
    .limit(1)
    .get();
  return addedItem !== undefined;
}

export function isComparisonOf(mediaIds: string[]): SQL {
  return sql`${or(isInList(comparisons.mediaAId, mediaIds), isInList(comparisons.mediaBId, mediaIds))}`;
}

/** Dependents get a new `deletionVersion` too, so they outrank a purge on another device. */
export async function restoreRecords(transaction: Transaction, plan: RestorePlan): Promise<void> {
  const restoredIds: RestorePlan = { patient: [], visit: [], mediaItem: [] };
  for (const type of TRASHABLE_TYPES) {
    const table = ENTITY_TABLES[type];
    const condition = sql`${isInList(table.id, plan[type])} and ${isNotNull(table.deletedAt)}`;
    restoredIds[type] = await updateRecords(transaction, type, condition, {
      ...incrementDeletionVersion(table),
      deletedAt: null,
      retentionStartedAt: null,
      deletionBatchId: null,
    });
  }
  const dependents = [
    ['annotation', isInList(annotations.mediaId, restoredIds.mediaItem)],
    ['comparison', isComparisonOf(restoredIds.mediaItem)],
    ['consent', isInList(consents.patientId, restoredIds.patient)],
  ] as const;
  for (const [type, condition] of dependents) {
    await updateRecords(
      transaction,
      type,
      condition,
      incrementDeletionVersion(ENTITY_TABLES[type]),
    );
  }
  await queueUploadJobs(transaction, isInList(mediaItems.id, restoredIds.mediaItem));
}
