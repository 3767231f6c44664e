import { and, eq, isNotNull, isNull } from 'drizzle-orm';

import type { AnnotationContent } from '../../models/annotation';
import type { Queryable } from '../database';
import { annotations, mediaItems } from '../schema/library';

const CONTENT_COLUMNS = { layers: annotations.layers, calibration: annotations.calibration };

export function selectAnnotation(
  queryable: Queryable,
  mediaId: string,
): Promise<AnnotationContent | undefined> {
  return queryable
    .select(CONTENT_COLUMNS)
    .from(annotations)
    .where(eq(annotations.mediaId, mediaId))
    .get();
}

/** Returns the annotations of a patient's live photos that have a calibration. */
export function selectCalibratedAnnotations(
  queryable: Queryable,
  patientId: string,
): Promise<(AnnotationContent & { mediaId: string })[]> {
  return queryable
    .select({ mediaId: annotations.mediaId, ...CONTENT_COLUMNS })
    .from(mediaItems)
    .crossJoin(annotations)
    .where(
      and(
        eq(mediaItems.patientId, patientId),
        isNull(mediaItems.deletedAt),
        eq(annotations.mediaId, mediaItems.id),
        isNotNull(annotations.calibration),
      ),
    );
}
