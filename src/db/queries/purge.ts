import { isNotNull, lt, sql, type SQL } from 'drizzle-orm';

import type { TrashableType, TrashTarget } from '../../models/trash';
import { isInList, isPurged } from '../conditions';
import type { Transaction } from '../database';
import { ENTITY_TABLES } from '../entities';
import { purgeRecords } from '../records';
import {
  annotations,
  comparisons,
  consents,
  mediaItems,
  patients,
  visits,
} from '../schema/library';
import { uploadJobs } from '../schema/sync';
import { markMediaFilesPurged } from './orphanFiles';
import { isComparisonOf, selectTargetIds } from './trash';

/** Which trashed rows of each table to purge. */
export type PurgeScope = Record<TrashableType, SQL>;

export const WHOLE_TRASH: PurgeScope = {
  patient: sql`true`,
  visit: sql`true`,
  mediaItem: sql`true`,
};

export function createExpiryScope(retentionCutoff: number): PurgeScope {
  return {
    patient: lt(patients.retentionStartedAt, retentionCutoff),
    visit: lt(visits.retentionStartedAt, retentionCutoff),
    mediaItem: lt(mediaItems.retentionStartedAt, retentionCutoff),
  };
}

/** Covers the targets and everything of theirs that is in the trash, whenever it was deleted. */
export function createTargetScope(targets: TrashTarget[]): PurgeScope {
  const patientIds = selectTargetIds(targets, 'patient');
  const visitIds = selectTargetIds(targets, 'visit');
  return {
    patient: isInList(patients.id, patientIds),
    visit: sql`(${isInList(visits.id, visitIds)} or ${isInList(visits.patientId, patientIds)})`,
    mediaItem: sql`(${isInList(mediaItems.id, selectTargetIds(targets, 'mediaItem'))}
      or ${isInList(mediaItems.visitId, visitIds)} or ${isInList(mediaItems.patientId, patientIds)})`,
  };
}

/**
 * Purges the rows in `scope` that are themselves in the trash, with their dependents. A parent is
 * purged only when it has no child left. Returns the number of purged patients, visits and items.
 */
export async function purgeTrashedRecords(
  transaction: Transaction,
  scope: PurgeScope,
): Promise<number> {
  const mediaCondition = sql`${isNotNull(mediaItems.deletedAt)} and ${scope.mediaItem}`;
  await markMediaFilesPurged(transaction, mediaCondition);
  const mediaIds = await purgeRecords(transaction, 'mediaItem', mediaCondition);
  await purgeRecords(transaction, 'annotation', isInList(annotations.mediaId, mediaIds));
  await purgeRecords(transaction, 'comparison', isComparisonOf(mediaIds));
  await transaction.delete(uploadJobs).where(isInList(uploadJobs.mediaId, mediaIds));

  const visitIds = await purgeRecords(
    transaction,
    'visit',
    sql`${isNotNull(visits.deletedAt)} and ${scope.visit}
      and not exists (select 1 from ${mediaItems} where ${mediaItems.visitId} = ${visits.id})`,
  );
  const patientIds = await purgeRecords(
    transaction,
    'patient',
    sql`${isNotNull(patients.deletedAt)} and ${scope.patient}
      and not exists (select 1 from ${visits} where ${visits.patientId} = ${patients.id})
      and not exists (select 1 from ${mediaItems} where ${mediaItems.patientId} = ${patients.id})`,
  );
  await purgeRecords(transaction, 'consent', isInList(consents.patientId, patientIds));
  return mediaIds.length + visitIds.length + patientIds.length;
}

export const DEPENDENT_TYPES = ['annotation', 'comparison', 'consent'] as const;

const HAS_PURGED_PARENT = {
  annotation: isPurged(annotations.mediaId),
  comparison: sql`(${isPurged(comparisons.mediaAId)} or ${isPurged(comparisons.mediaBId)})`,
  consent: isPurged(consents.patientId),
};

/** Returns true when one of `ids` depends on a purged record. */
export async function hasOrphanedDependents(
  transaction: Transaction,
  ids: string[],
): Promise<boolean> {
  if (ids.length === 0) return false;
  const selects = DEPENDENT_TYPES.map((type) => {
    const table = ENTITY_TABLES[type];
    return sql`select 1 from ${table} where ${isInList(table.id, ids)} and ${HAS_PURGED_PARENT[type]}`;
  });
  const rows = await transaction.values(sql`${sql.join(selects, sql` union all `)} limit 1`);
  return rows.length > 0;
}

/** Purges dependents of records that another device purged without having seen them. */
export async function purgeOrphanedDependents(transaction: Transaction): Promise<void> {
  for (const type of DEPENDENT_TYPES)
    await purgeRecords(transaction, type, HAS_PURGED_PARENT[type]);
}
