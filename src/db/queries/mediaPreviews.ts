import { and, desc, eq, isNull, sql } from 'drizzle-orm';

import type { MediaPreview } from '../../models/records';
import type { Queryable } from '../database';
import { annotations, mediaItems, visits } from '../schema/library';

export const MEDIA_PREVIEW_COLUMNS = {
  id: mediaItems.id,
  visitId: mediaItems.visitId,
  locationId: mediaItems.locationId,
  procedureId: mediaItems.procedureId,
  kind: mediaItems.kind,
  thumbUri: mediaItems.thumbUri,
  rotationDegrees: mediaItems.rotationDegrees,
  durationSec: mediaItems.durationSec,
  capturedAt: mediaItems.capturedAt,
  utcOffsetMinutes: mediaItems.utcOffsetMinutes,
  viewName: mediaItems.viewName,
  isAnnotated: sql`exists (select 1 from ${annotations} as annotation
    where annotation.media_id = media_items.id and annotation.layers <> '[]')`.mapWith(Boolean),
};

/** Returns a patient's live items, oldest first. */
export function selectMediaPreviews(
  queryable: Queryable,
  patientId: string,
): Promise<MediaPreview[]> {
  return queryable
    .select(MEDIA_PREVIEW_COLUMNS)
    .from(mediaItems)
    .where(and(eq(mediaItems.patientId, patientId), isNull(mediaItems.deletedAt)))
    .orderBy(mediaItems.capturedAt);
}

/** Returns the first `limit` live items in timeline order. The cross join fixes the loop order. */
export function selectLeadingPreviews(
  queryable: Queryable,
  patientId: string,
  limit: number,
): Promise<MediaPreview[]> {
  return queryable
    .select(MEDIA_PREVIEW_COLUMNS)
    .from(visits)
    .crossJoin(mediaItems)
    .where(
      and(
        eq(visits.patientId, patientId),
        eq(mediaItems.visitId, visits.id),
        isNull(mediaItems.deletedAt),
      ),
    )
    .orderBy(desc(visits.date), desc(visits.createdAt), visits.id, mediaItems.capturedAt)
    .limit(limit);
}
