import { and, eq, isNull } from 'drizzle-orm';

import type { RepeatSource } from '../../models/shotPlan';
import type { Queryable } from '../database';
import { mediaItems } from '../schema/library';

/** Returns a patient's live photos, oldest first. */
export function selectRepeatSources(
  queryable: Queryable,
  patientId: string,
): Promise<RepeatSource[]> {
  return queryable
    .select({
      id: mediaItems.id,
      visitId: mediaItems.visitId,
      locationId: mediaItems.locationId,
      procedureId: mediaItems.procedureId,
      viewName: mediaItems.viewName,
      referenceMediaId: mediaItems.referenceMediaId,
      guide: mediaItems.guide,
      cameraFacing: mediaItems.cameraFacing,
      flashMode: mediaItems.flashMode,
    })
    .from(mediaItems)
    .where(
      and(
        eq(mediaItems.patientId, patientId),
        isNull(mediaItems.deletedAt),
        eq(mediaItems.kind, 'photo'),
      ),
    )
    .orderBy(mediaItems.capturedAt);
}
