import { and, eq, isNull, or } from 'drizzle-orm';

import type { Queryable } from '../database';
import { mediaItems } from '../schema/library';

/** Returns true when a live item of the patient has these bytes, or was imported from them. */
export async function hasItemWithHash(
  queryable: Queryable,
  patientId: string,
  hash: string,
): Promise<boolean> {
  const rows = await queryable
    .select({ id: mediaItems.id })
    .from(mediaItems)
    .where(
      and(
        eq(mediaItems.patientId, patientId),
        isNull(mediaItems.deletedAt),
        or(eq(mediaItems.sourceHash, hash), eq(mediaItems.contentHash, hash)),
      ),
    )
    .limit(1);
  return rows.length > 0;
}
