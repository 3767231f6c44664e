import { eq } from 'drizzle-orm';

import type { Queryable, Transaction } from '../../db/database';
import {
  selectComparedPhotos,
  selectComparison,
  selectComparisonSummaries,
} from '../../db/queries/comparisons';
import { insertRecord, purgeRecords, updateRecords } from '../../db/records';
import { comparisons } from '../../db/schema/library';
import {
  assertComparable,
  type ComparedPhoto,
  type ComparisonSummary,
  type ComparisonView,
  type Pair,
  type PairIds,
} from '../../models/comparison';
import { AppError } from '../../models/errors';
import type { Comparison } from '../../models/records';
import type { ServiceContext } from '../context';

async function readPair(
  queryable: Queryable,
  { mediaAId, mediaBId }: PairIds,
): Promise<Pair<ComparedPhoto>> {
  const photosById = await selectComparedPhotos(queryable, [mediaAId, mediaBId]);
  const a = photosById.get(mediaAId);
  const b = photosById.get(mediaBId);
  if (!a || !b) {
    throw new AppError('not-found', `Media item ${a ? mediaBId : mediaAId} is trashed or purged`, {
      userMessage: 'One of these photos has been deleted.',
    });
  }
  assertComparable({ a, b });
  return { a, b };
}

/** Rejects with `not-found` for a deleted photo, and `invalid-input` for a pair that is refused. */
export function getComparedPhotos(
  context: ServiceContext,
  ids: PairIds,
): Promise<Pair<ComparedPhoto>> {
  return readPair(context.database.reader, ids);
}

export async function getComparison(
  context: ServiceContext,
  id: string,
): Promise<Comparison | null> {
  return (await selectComparison(context.database.reader, id)) ?? null;
}

/** Leaves out a comparison while either of its photos is in the trash. */
export function listComparisons(
  context: ServiceContext,
  patientId: string,
): Promise<ComparisonSummary[]> {
  return selectComparisonSummaries(context.database.reader, patientId);
}

async function writeComparison(
  transaction: Transaction,
  id: string,
  view: ComparisonView,
  createdAt = transaction.now,
): Promise<void> {
  const { a, b } = await readPair(transaction, view);
  const { mode, opacity, sliderPos, viewport, showsAnnotations, transform, alignPoints } = view;
  const fields = {
    patientId: a.patientId,
    mediaAId: a.id,
    mediaBId: b.id,
    mode,
    opacity,
    sliderPos,
    viewport,
    showsAnnotations,
    transform,
    alignPoints,
  };
  const updatedIds = await updateRecords(transaction, 'comparison', eq(comparisons.id, id), fields);
  if (updatedIds.length === 0)
    await insertRecord(transaction, 'comparison', { ...fields, id, createdAt });
}

/** Updates the comparison `id`, or saves a new one. Returns its id. */
export async function saveComparison(
  context: ServiceContext,
  view: ComparisonView,
  id = context.platform.crypto.createUuid(),
): Promise<string> {
  await context.database.runTransaction((transaction) => writeComparison(transaction, id, view));
  return id;
}

/** Saves all of `views` or none. */
export function saveComparisons(context: ServiceContext, views: ComparisonView[]): Promise<void> {
  return context.database.runTransaction(async (transaction) => {
    for (const view of views)
      await writeComparison(transaction, context.platform.crypto.createUuid(), view);
  });
}

/** The photos are not affected. */
export async function deleteComparison(context: ServiceContext, id: string): Promise<void> {
  await context.database.runTransaction((transaction) =>
    purgeRecords(transaction, 'comparison', eq(comparisons.id, id)),
  );
}

/** Undoes `deleteComparison`. */
export function restoreComparison(context: ServiceContext, comparison: Comparison): Promise<void> {
  return context.database.runTransaction((transaction) =>
    writeComparison(transaction, comparison.id, comparison, comparison.createdAt),
  );
}

/** Pairs each photo of `mediaIds`, as B, with its reference. One without a live reference is skipped. */
export async function getFollowUpPairs(
  context: ServiceContext,
  mediaIds: string[],
): Promise<Pair<ComparedPhoto>[]> {
  const { reader } = context.database;
  const newPhotos = await selectComparedPhotos(reader, mediaIds);
  const referenceIds = [...newPhotos.values()].flatMap((photo) => photo.referenceMediaId ?? []);
  const references = await selectComparedPhotos(reader, referenceIds);
  return mediaIds.flatMap((id) => {
    const b = newPhotos.get(id);
    const a = b?.referenceMediaId ? references.get(b.referenceMediaId) : undefined;
    return a?.kind === 'photo' && b?.kind === 'photo' && a.patientId === b.patientId
      ? [{ a, b }]
      : [];
  });
}
