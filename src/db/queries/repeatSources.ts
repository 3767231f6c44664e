import { and, eq, isNull } from 'drizzle-orm';

import type { RepeatSource } from '../../models/shotPlan';
import type { Queryable } from '../database';
import { createJsonRow } from '../jsonRow';
import { mediaItems } from '../schema/library';

const REPEAT_SOURCE = createJsonRow<RepeatSource>({
  id: mediaItems.id,
  visitId: mediaItems.visitId,
  locationId: mediaItems.locationId,
  procedureId: mediaItems.procedureId,
  viewName: mediaItems.viewName,
  referenceMediaId: mediaItems.referenceMediaId,
  guide: mediaItems.guide,
  cameraFacing: mediaItems.cameraFacing,
  flashMode: mediaItems.flashMode,
});

/** Returns a patient's live photos, oldest first. */
export async function selectRepeatSources(
  queryable: Queryable,
  patientId: string,
): Promise<RepeatSource[]> {
  const rows = await queryable
    .select({ source: REPEAT_SOURCE })
    .from(mediaItems)
    .where(
      and(
        eq(mediaItems.patientId, patientId),
        isNull(mediaItems.deletedAt),
        eq(mediaItems.kind, 'photo'),
      ),
    )
    .orderBy(mediaItems.capturedAt);
  return rows.map((row) => row.source);
}
