import { and, desc, eq, getTableColumns, isNull } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import type { ComparedPhoto, ComparisonSummary } from '../../models/comparison';
import type { Comparison } from '../../models/records';
import { isInList } from '../conditions';
import type { Queryable } from '../database';
import { annotations, comparisons, mediaItems } from '../schema/library';

const photoA = alias(mediaItems, 'photo_a');
const photoB = alias(mediaItems, 'photo_b');

function getSummaryColumns(photo: typeof photoA | typeof photoB) {
  const { thumbUri, rotationDegrees, capturedAt, utcOffsetMinutes, locationId, viewName } = photo;
  return { capturedAt, utcOffsetMinutes, thumbUri, rotationDegrees, locationId, viewName };
}

export function selectComparison(
  queryable: Queryable,
  id: string,
): Promise<Comparison | undefined> {
  return queryable.select().from(comparisons).where(eq(comparisons.id, id)).get();
}

/** Returns, newest first, the comparisons whose photos are both live and the patient's own. */
export function selectComparisonSummaries(
  queryable: Queryable,
  patientId: string,
): Promise<ComparisonSummary[]> {
  const isLiveWithPatient = (photo: typeof photoA | typeof photoB) =>
    and(isNull(photo.deletedAt), eq(photo.patientId, comparisons.patientId));
  return queryable
    .select({
      comparison: getTableColumns(comparisons),
      a: getSummaryColumns(photoA),
      b: getSummaryColumns(photoB),
    })
    .from(comparisons)
    .innerJoin(photoA, and(eq(photoA.id, comparisons.mediaAId), isLiveWithPatient(photoA)))
    .innerJoin(photoB, and(eq(photoB.id, comparisons.mediaBId), isLiveWithPatient(photoB)))
    .where(eq(comparisons.patientId, patientId))
    .orderBy(desc(comparisons.createdAt), photoB.capturedAt);
}

/** Returns the live items among `ids`, each with its annotation, by id. */
export async function selectComparedPhotos(
  queryable: Queryable,
  ids: string[],
): Promise<Map<string, ComparedPhoto>> {
  const rows = await queryable
    .select({
      item: getTableColumns(mediaItems),
      layers: annotations.layers,
      calibration: annotations.calibration,
    })
    .from(mediaItems)
    .leftJoin(annotations, eq(annotations.mediaId, mediaItems.id))
    .where(and(isInList(mediaItems.id, ids), isNull(mediaItems.deletedAt)));
  return new Map(
    rows.map(({ item, layers, calibration }) => [
      item.id,
      { ...item, annotation: layers && { layers, calibration } },
    ]),
  );
}
