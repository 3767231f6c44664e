/** A device-local index of the Patients list, derived from the synced tables. */
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { RotationDegrees } from '../../models/geometry';

/** Triggers add a patient here when one of the rows behind its summary changes. */
export const stalePatients = sqliteTable('stale_patients', {
  patientId: text().primaryKey(),
});

/** One row per shown patient, with all that a list row draws, so the list needs no join. */
export const patientSummaries = sqliteTable(
  'patient_summaries',
  {
    patientId: text().primaryKey(),
    displayName: text().notNull(),
    dob: text(),
    recordNo: text(),
    isRecovered: integer({ mode: 'boolean' }).notNull(),
    createdAt: integer().notNull(),
    sectionIndex: integer().notNull(),
    normalizedName: text().notNull(),
    normalizedRecordNo: text(),
    searchKey: text().notNull(),
    visitCount: integer().notNull(),
    lastVisitDate: text(),
    thumbUri: text(),
    rotationDegrees: integer().$type<RotationDegrees>().notNull(),
  },
  // Each sort order ends in `searchKey`, so a search reads only that index.
  (table) => [
    index('patient_summaries_name').on(table.sectionIndex, table.normalizedName, table.searchKey),
    index('patient_summaries_last_visit').on(table.lastVisitDate, table.createdAt, table.searchKey),
    index('patient_summaries_added').on(table.createdAt, table.searchKey),
    index('patient_summaries_record_no').on(table.normalizedRecordNo),
  ],
);

/** The number of summaries in each letter section. Triggers maintain it. */
export const patientSections = sqliteTable('patient_sections', {
  sectionIndex: integer().primaryKey(),
  patientCount: integer().notNull(),
});
