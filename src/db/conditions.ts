import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { mediaItems, patients, visits } from './schema/library';
import { tombstones } from './schema/sync';

/** Like `inArray`, with one bound parameter for a list of any length. */
export function isInList(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}

/**
 * Drizzle drops the table name from a column in a single-table select list, which a subquery would
 * then resolve against its own table. Nesting the column in a fragment keeps the name.
 */
function qualifyColumn(column: SQLWrapper): SQL {
  return sql`${column}`;
}

export function isPurged(id: SQLWrapper): SQL {
  return sql`exists (select 1 from ${tombstones} as purged where purged.id = ${qualifyColumn(id)})`;
}

function hasLiveMedia(visitId: SQLWrapper): SQL {
  return sql`exists (select 1 from ${mediaItems} as child
    where child.visit_id = ${qualifyColumn(visitId)} and child.deleted_at is null)`;
}

export function hasLiveChild(patientId: SQLWrapper): SQL {
  return sql`(exists (select 1 from ${mediaItems} as child
      where child.patient_id = ${qualifyColumn(patientId)} and child.deleted_at is null)
    or exists (select 1 from ${visits} as child
      where child.patient_id = ${qualifyColumn(patientId)} and child.deleted_at is null))`;
}

/** A trashed visit is still shown while it has a live item, which another device may have added. */
export const IS_VISIT_SHOWN = sql`(${visits.deletedAt} is null or ${hasLiveMedia(visits.id)})`;

/** A trashed patient is still shown while it has a live visit or item. */
export const IS_PATIENT_SHOWN = sql`(${patients.deletedAt} is null or ${hasLiveChild(patients.id)})`;
