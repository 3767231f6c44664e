/** Reads that describe to the user what sync has yet to do. */
import { sql, type SQL } from 'drizzle-orm';

import type { RotationDegrees } from '../../models/geometry';
import type { SyncBacklog } from '../../models/sync';
import { isInList } from '../conditions';
import type { Queryable } from '../database';
import type { RecordSource } from '../recordCodec';
import { mediaItems } from '../schema/library';
import { outbox, uploadJobs } from '../schema/sync';

export interface LibraryContents {
  patientCount: number;
  /** Items whose original is on this device. */
  itemCount: number;
  /** Items whose original is only in the cloud copy. */
  missingOriginalCount: number;
}

export interface QueueEntry {
  id: string;
  source: RecordSource;
  direction: 'upload' | 'download';
  /** The name of the patient, location or procedure, when there is one. */
  name: string | null;
  kind: 'photo' | 'video' | null;
  byteCount: number | null;
  thumbUri: string | null;
  rotationDegrees: RotationDegrees | null;
  refusalReason: string | null;
}

async function selectCounts<Name extends string>(
  queryable: Queryable,
  queries: Record<Name, SQL>,
): Promise<Record<Name, number>> {
  const subqueries = Object.values<SQL>(queries).map((query) => sql`coalesce((${query}), 0)`);
  const counts = await queryable.get<number[]>(sql`select ${sql.join(subqueries, sql`, `)}`);
  return Object.fromEntries(
    Object.keys(queries).map((name, index) => [name, counts[index]]),
  ) as Record<Name, number>;
}

/** Means `is not null`, for which SQLite would scan the table instead of searching the index. */
const IS_SET = sql`>= ''`;

const COUNT_MISSING_ORIGINALS = sql`select count(*) from media_items where file_uri is null`;

/** Without a condition, SQLite counts by the page instead of by the row. */
function countUnrefusedRows(queue: typeof outbox | typeof uploadJobs): SQL {
  return sql`(select count(*) from ${queue})
    - (select count(*) from ${queue} where refusal_reason ${IS_SET})`;
}

export function countLibraryContents(queryable: Queryable): Promise<LibraryContents> {
  return selectCounts(queryable, {
    patientCount: sql`select count(*) from patients`,
    itemCount: sql`select count(file_uri) from media_items`,
    missingOriginalCount: COUNT_MISSING_ORIGINALS,
  });
}

/** An upload whose row was refused waits with that row, and is counted with it. */
export function countSyncBacklog(queryable: Queryable): Promise<SyncBacklog> {
  return selectCounts(queryable, {
    recordCount: sql`select ${countUnrefusedRows(outbox)}`,
    uploadCount: sql`select ${countUnrefusedRows(uploadJobs)}
      - (select count(*) from outbox cross join upload_jobs on media_id = record_id
        where outbox.refusal_reason ${IS_SET} and upload_jobs.refusal_reason is null)`,
    downloadCount: COUNT_MISSING_ORIGINALS,
    refusedCount: sql`select count(distinct record_id) from (select record_id from outbox where refusal_reason ${IS_SET}
      union all select media_id from upload_jobs where refusal_reason ${IS_SET})`,
    rejectedCount: sql`select rejected_record_count from sync_state`,
    deferredCount: sql`select count(*) from deferred_records`,
  });
}

export interface QueueEntryPage {
  entries: QueueEntry[];
  hasMore: boolean;
}

/** `entries` selects an id, a source, a direction and a refusal reason. */
async function describeEntries(
  queryable: Queryable,
  entries: SQL,
  limit: number,
): Promise<QueueEntryPage> {
  const rows = await queryable.values<[string]>(sql`
    with entry (id, source, direction, refusal_reason) as (${entries} limit ${limit + 1})
    select json_object(
      'id', entry.id, 'source', source, 'direction', direction, 'refusalReason', refusal_reason,
      'name', coalesce(patient.display_name, location.name, procedure.name, series.name),
      'kind', item.kind, 'byteCount', item.byte_count, 'rotationDegrees', item.rotation_degrees,
      'thumbUri', iif(not patient.hides_thumbnails, item.thumb_uri, null))
    from entry
    left join media_items as item on item.id = entry.id
    left join visits as visit on visit.id = entry.id
    left join comparisons as comparison on comparison.id = entry.id
    left join consents as consent on consent.id = entry.id
    left join annotations as annotation on annotation.id = entry.id
    left join media_items as annotated on annotated.id = annotation.media_id
    left join patients as patient on patient.id = coalesce(item.patient_id, visit.patient_id,
      comparison.patient_id, consent.patient_id, annotated.patient_id, entry.id)
    left join locations as location on location.id = entry.id
    left join procedures as procedure on procedure.id = entry.id
    left join custom_series as series on series.id = entry.id`);
  return {
    entries: rows.slice(0, limit).map(([json]) => JSON.parse(json)),
    hasMore: rows.length > limit,
  };
}

function selectOutgoingEntries(refusalTest: SQL): SQL {
  return sql`
    select record_id, coalesce(entity_type, 'tombstone'), 'upload', refusal_reason
    from outbox where refusal_reason ${refusalTest}
    union all select media_id, 'mediaItem', 'upload', refusal_reason
    from upload_jobs where refusal_reason ${refusalTest} and media_id not in (select record_id from outbox)`;
}

/** Returns up to `limit` entries that wait for Retry, and as many that are queued. */
export async function selectQueueEntries(
  queryable: Queryable,
  failedDownloadIds: readonly string[],
  limit: number,
): Promise<{ refused: QueueEntryPage; waiting: QueueEntryPage }> {
  const hasFailed = isInList(mediaItems.id, failedDownloadIds);
  const refusedEntries = sql`${selectOutgoingEntries(IS_SET)}
    union all select id, 'mediaItem', 'download', 'download_damaged'
    from media_items where file_uri is null and ${hasFailed}`;
  const waitingEntries = sql`${selectOutgoingEntries(sql`is null`)}
    union all select id, 'mediaItem', 'download', null
    from media_items where file_uri is null and not ${hasFailed}`;
  return {
    refused: await describeEntries(queryable, refusedEntries, limit),
    waiting: await describeEntries(queryable, waitingEntries, limit),
  };
}
