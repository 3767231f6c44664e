/** A device-local index of the Patients list, derived from the synced tables. */
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Triggers add a patient here when one of the rows behind its summary changes. */
export const stalePatients = sqliteTable('stale_patients', {
  patientId: text().primaryKey(),
});

/** One row per shown patient. */
export const patientSummaries = sqliteTable(
  'patient_summaries',
  {
    patientId: text().primaryKey(),
    normalizedName: text().notNull(),
    normalizedRecordNo: text(),
    visitCount: integer().notNull(),
    lastVisitDate: text(),
  },
  (table) => [index('patient_summaries_name').on(table.normalizedName)],
);
