import { and, desc, eq, isNull, sql } from 'drizzle-orm';

import type { MediaPreview } from '../../models/records';
import type { Queryable } from '../database';
import { createJsonBoolean, createJsonRow } from '../jsonRow';
import { annotations, mediaItems, visits } from '../schema/library';

const PREVIEW = createJsonRow<MediaPreview>({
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
  isAnnotated: createJsonBoolean(sql`exists (select 1 from ${annotations} as annotation
    where annotation.media_id = media_items.id and annotation.layers <> '[]')`),
});

/** Returns a patient's live items, oldest first. */
export async function selectMediaPreviews(
  queryable: Queryable,
  patientId: string,
): Promise<MediaPreview[]> {
  const rows = await queryable
    .select({ preview: PREVIEW })
    .from(mediaItems)
    .where(and(eq(mediaItems.patientId, patientId), isNull(mediaItems.deletedAt)))
    .orderBy(mediaItems.capturedAt);
  return rows.map((row) => row.preview);
}

/** Returns the first `limit` live items in timeline order. The cross join fixes the loop order. */
export async function selectLeadingPreviews(
  queryable: Queryable,
  patientId: string,
  limit: number,
): Promise<MediaPreview[]> {
  const rows = await queryable
    .select({ preview: PREVIEW })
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
  return rows.map((row) => row.preview);
}
