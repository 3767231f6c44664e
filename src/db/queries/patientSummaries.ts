import { sql } from 'drizzle-orm';

import { RECOVERED_PATIENT_NAME } from '../../models/patient';
import { getPatientKeys, type PatientKeys } from '../../models/patientList';
import { IS_VISIT_SHOWN, isInList, isPurged } from '../conditions';
import type { Queryable, Transaction } from '../database';
import { mediaItems, patients, visits } from '../schema/library';
import { patientSummaries, stalePatients } from '../schema/patientSummaries';
import { selectRecoveredPatientIds, selectShownPatients } from './patients';

/** Bounds how long one refresh holds the database after a large pull or restore. */
const REFRESH_BATCH_SIZE = 100;

export async function selectStalePatientIds(queryable: Queryable): Promise<string[]> {
  const rows = await queryable.select().from(stalePatients).limit(REFRESH_BATCH_SIZE);
  return rows.map((row) => row.patientId);
}

/** The keys come from JavaScript, because SQLite cannot normalize Unicode. */
async function insertSummaries(
  transaction: Transaction,
  keyRows: (PatientKeys & { id: string })[],
): Promise<void> {
  const isShownVisit = sql`${visits.patientId} = entry.id and ${IS_VISIT_SHOWN}`;
  const isLiveItem = sql`item.patient_id = entry.id and item.deleted_at is null`;
  await transaction.run(sql`
    insert into ${patientSummaries} (
      patient_id, display_name, dob, record_no, is_recovered, created_at,
      section_index, normalized_name, normalized_record_no, search_key,
      visit_count, last_visit_date, thumb_uri, rotation_degrees)
    select
      entry.id, coalesce(patient.display_name, ${RECOVERED_PATIENT_NAME}), patient.dob,
      patient.record_no, patient.id is null, coalesce(patient.created_at, 0),
      entry.keys ->> 'sectionIndex', entry.keys ->> 'normalizedName',
      entry.keys ->> 'normalizedRecordNo', entry.keys ->> 'searchKey',
      (select count(*) from ${visits} where ${isShownVisit})
        + (select count(distinct item.visit_id) from ${mediaItems} as item
          where ${isLiveItem} and ${isPurged(sql`item.visit_id`)}),
      (select max(${visits.date}) from ${visits} where ${isShownVisit}),
      cover.thumb_uri, coalesce(cover.rotation_degrees, 0)
    from (select value ->> 'id' as id, value as keys from json_each(${JSON.stringify(keyRows)})) as entry
    left join ${patients} as patient on patient.id = entry.id
    left join ${mediaItems} as cover on not patient.hides_thumbnails and cover.id = (
      select item.id from ${mediaItems} as item
      where ${isLiveItem} and item.kind = 'photo' and item.thumb_uri is not null
      order by item.captured_at desc limit 1)`);
}

/** Recomputes the summaries of one batch of stale patients. */
export async function rebuildStaleSummaries(transaction: Transaction): Promise<void> {
  const ids = await selectStalePatientIds(transaction);
  const shownPatients = await selectShownPatients(transaction, ids);
  const recoveredIds = await selectRecoveredPatientIds(transaction, ids);
  const recoveredKeys = getPatientKeys({ displayName: RECOVERED_PATIENT_NAME, recordNo: null });

  await transaction.delete(stalePatients).where(isInList(stalePatients.patientId, ids));
  await transaction.delete(patientSummaries).where(isInList(patientSummaries.patientId, ids));
  await insertSummaries(transaction, [
    ...shownPatients.map((patient) => ({ id: patient.id, ...getPatientKeys(patient) })),
    ...recoveredIds.map((id) => ({ id, ...recoveredKeys })),
  ]);
}
