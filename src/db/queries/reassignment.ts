import { and, eq, isNotNull, not, or, sql } from 'drizzle-orm';

import type { MediaItem } from '../../models/records';
import { isInList } from '../conditions';
import type { Queryable, Transaction } from '../database';
import { purgeRecords, updateRecords } from '../records';
import { comparisons, mediaItems, visits } from '../schema/library';
import { isComparisonOf } from './trash';

type Assignment = Pick<MediaItem, 'patientId' | 'visitId' | 'locationId' | 'procedureId'>;
export type MediaReference = Pick<MediaItem, 'id' | 'referenceMediaId'>;
export type ComparisonRow = typeof comparisons.$inferSelect;

/** Writes each item's assignment, with one statement for all items that share it. */
export async function writeAssignments(
  transaction: Transaction,
  items: (Assignment & { id: string })[],
): Promise<void> {
  const groups = new Map<string, { assignment: Assignment; ids: string[] }>();
  for (const { id, patientId, visitId, locationId, procedureId } of items) {
    const assignment = { patientId, visitId, locationId, procedureId };
    const key = Object.values(assignment).join();
    const group = groups.get(key) ?? { assignment, ids: [] };
    group.ids.push(id);
    groups.set(key, group);
  }
  for (const { assignment, ids } of groups.values()) {
    await updateRecords(transaction, 'mediaItem', isInList(mediaItems.id, ids), assignment);
  }
}

/** Returns the comparisons of `mediaIds` that belong to a patient other than `patientId`. */
export function selectAffectedComparisons(
  queryable: Queryable,
  mediaIds: string[],
  patientId: string,
): Promise<ComparisonRow[]> {
  return queryable
    .select()
    .from(comparisons)
    .where(and(isComparisonOf(mediaIds), not(eq(comparisons.patientId, patientId))));
}

export async function moveComparisons(
  transaction: Transaction,
  rows: ComparisonRow[],
  patientId: string,
): Promise<void> {
  const ids = rows.map((row) => row.id);
  await updateRecords(transaction, 'comparison', isInList(comparisons.id, ids), { patientId });
}

export async function purgeComparisons(
  transaction: Transaction,
  rows: ComparisonRow[],
): Promise<void> {
  const ids = rows.map((row) => row.id);
  await purgeRecords(transaction, 'comparison', isInList(comparisons.id, ids));
}

/**
 * Clears each reference from or to `mediaIds` that now crosses patients, and returns what it was.
 * `formerPatientIds` narrows the search to an index.
 */
export async function clearCrossPatientReferences(
  transaction: Transaction,
  mediaIds: string[],
  formerPatientIds: string[],
): Promise<MediaReference[]> {
  const { id, patientId, referenceMediaId } = mediaItems;
  const isAffected = or(
    isInList(id, mediaIds),
    and(isInList(patientId, formerPatientIds), isInList(referenceMediaId, mediaIds)),
  );
  const crossesPatients = sql`not exists (select 1 from ${mediaItems} as reference
    where reference.id = ${referenceMediaId} and reference.patient_id = ${patientId})`;
  const references = await transaction
    .select({ id, referenceMediaId })
    .from(mediaItems)
    .where(and(isAffected, isNotNull(referenceMediaId), crossesPatients));
  const ids = references.map((reference) => reference.id);
  await updateRecords(transaction, 'mediaItem', isInList(id, ids), { referenceMediaId: null });
  return references;
}

export async function restoreReferences(
  transaction: Transaction,
  references: MediaReference[],
): Promise<void> {
  for (const { id, referenceMediaId } of references) {
    await updateRecords(transaction, 'mediaItem', eq(mediaItems.id, id), { referenceMediaId });
  }
}

/** Purges those of `visitIds` that are empty and were last written by the change `changeId`. */
export async function purgeVisitsCreatedBy(
  transaction: Transaction,
  visitIds: string[],
  changeId: string,
): Promise<void> {
  await purgeRecords(
    transaction,
    'visit',
    sql`${isInList(visits.id, visitIds)} and ${eq(visits.changeId, changeId)}
      and not exists (select 1 from ${mediaItems} as child where child.visit_id = ${visits.id})`,
  );
}
