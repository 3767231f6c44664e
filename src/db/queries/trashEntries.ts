import { and, desc, eq, gte, isNotNull, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { getCaptureDate } from '../../models/dates';
import type { TrashEntry } from '../../models/trash';
import { IS_PATIENT_SHOWN, IS_VISIT_SHOWN } from '../conditions';
import type { Queryable } from '../database';
import { mediaItems, patients, visits } from '../schema/library';

type TrashableTable = typeof patients | typeof visits | typeof mediaItems;

function getCommonColumns(table: TrashableTable) {
  return {
    id: sql<string>`${table.id}`,
    retentionStartedAt: sql<number>`${table.retentionStartedAt}`,
    patientName: patients.displayName,
  };
}

function countItemsInBatch(
  container: typeof patients | typeof visits,
  containerId: SQLWrapper,
): SQL<number> {
  const isInBatch = and(
    eq(containerId, container.id),
    eq(mediaItems.deletionBatchId, container.deletionBatchId),
  );
  return sql<number>`(select count(*) from ${mediaItems} where ${isInBatch})`;
}

/** A row has its own entry unless its container is listed and was deleted together with it. */
function isListedSeparately(
  table: TrashableTable,
  container: TrashableTable,
  isContainerShown: SQL,
): SQL {
  return sql`(${table.deletionBatchId} is not ${container.deletionBatchId} or ${isContainerShown})`;
}

async function selectPatientEntries(
  queryable: Queryable,
  limit: number,
  startTime: number,
): Promise<TrashEntry[]> {
  const rows = await queryable
    .select({
      ...getCommonColumns(patients),
      itemCount: countItemsInBatch(patients, mediaItems.patientId),
    })
    .from(patients)
    .where(
      and(
        isNotNull(patients.deletedAt),
        gte(patients.retentionStartedAt, startTime),
        not(IS_PATIENT_SHOWN),
      ),
    )
    .orderBy(desc(patients.retentionStartedAt))
    .limit(limit);
  return rows.map((row) => ({ ...row, type: 'patient', date: null, item: null }));
}

async function selectVisitEntries(
  queryable: Queryable,
  limit: number,
  startTime: number,
): Promise<TrashEntry[]> {
  const rows = await queryable
    .select({
      ...getCommonColumns(visits),
      date: visits.date,
      itemCount: countItemsInBatch(visits, mediaItems.visitId),
    })
    .from(visits)
    .leftJoin(patients, eq(patients.id, visits.patientId))
    .where(
      and(
        isNotNull(visits.deletedAt),
        gte(visits.retentionStartedAt, startTime),
        not(IS_VISIT_SHOWN),
        isListedSeparately(visits, patients, IS_PATIENT_SHOWN),
      ),
    )
    .orderBy(desc(visits.retentionStartedAt))
    .limit(limit);
  return rows.map((row) => ({ ...row, type: 'visit', item: null }));
}

async function selectItemEntries(queryable: Queryable, limit: number): Promise<TrashEntry[]> {
  const { kind, locationId, rotationDegrees, capturedAt, utcOffsetMinutes } = mediaItems;
  // A purged patient may have hidden thumbnails, so a missing row hides them too.
  const thumbUri = sql<
    string | null
  >`iif(not ${patients.hidesThumbnails}, ${mediaItems.thumbUri}, null)`;
  const rows = await queryable
    .select({
      ...getCommonColumns(mediaItems),
      item: { kind, locationId, thumbUri, rotationDegrees, capturedAt, utcOffsetMinutes },
    })
    .from(mediaItems)
    .leftJoin(visits, eq(visits.id, mediaItems.visitId))
    .leftJoin(patients, eq(patients.id, mediaItems.patientId))
    .where(
      and(
        isNotNull(mediaItems.deletedAt),
        isListedSeparately(mediaItems, visits, IS_VISIT_SHOWN),
        isListedSeparately(mediaItems, patients, IS_PATIENT_SHOWN),
      ),
    )
    .orderBy(desc(mediaItems.retentionStartedAt))
    .limit(limit);
  return rows.map((row) => ({
    ...row,
    type: 'mediaItem',
    date: getCaptureDate(row.item),
    itemCount: 1,
  }));
}

/** Returns the `limit` most recently deleted entries. */
export async function selectTrashEntries(
  queryable: Queryable,
  limit: number,
): Promise<TrashEntry[]> {
  const itemEntries = await selectItemEntries(queryable, limit);
  // When items fill the page, nothing that was deleted before the last of them can be on it.
  const startTime = itemEntries[limit - 1]?.retentionStartedAt ?? 0;
  const patientEntries = await selectPatientEntries(queryable, limit, startTime);
  const visitEntries = await selectVisitEntries(queryable, limit, startTime);
  return [...patientEntries, ...visitEntries, ...itemEntries]
    .sort((left, right) => right.retentionStartedAt - left.retentionStartedAt)
    .slice(0, limit);
}
