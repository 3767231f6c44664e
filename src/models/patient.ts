import { z } from 'zod';

import { countYearsBetween, formatDate, type CalendarDate } from './dates';
import { createEntryDateSchema, createOptionalTextSchema, noteSchema } from './fieldSchemas';
import type { Patient } from './records';
import { cleanText, countCharacters, formatCount } from './text';

export const RECOVERED_PATIENT_NAME = 'Recovered items';

/** A patient as screens show them. */
export interface PatientProfile extends Pick<
  Patient,
  'id' | 'displayName' | 'dob' | 'recordNo' | 'notes' | 'hidesThumbnails'
> {
  /** True when another device purged the patient while this one added items for them. */
  isRecovered: boolean;
}

/** Returns, for example, "1 Mar 1980 · Record 20-4471"; empty when neither is known. */
export function formatPatientIdentifiers({
  dob,
  recordNo,
}: Pick<Patient, 'dob' | 'recordNo'>): string {
  return [dob && formatDate(dob), recordNo && `Record ${recordNo}`].filter(Boolean).join(' · ');
}

/** Returns, for example, "46 years · Born 1 Mar 1980 · Record 20-4471". */
export function formatPatientDetails(
  { dob, recordNo }: Pick<Patient, 'dob' | 'recordNo'>,
  today: CalendarDate,
): string {
  const age = dob ? countYearsBetween(dob, today) : 0;
  return [
    age > 0 && formatCount(age, 'year'),
    dob && `Born ${formatDate(dob)}`,
    recordNo && `Record ${recordNo}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export type PatientFields = Omit<PatientProfile, 'id' | 'isRecovered'>;
export type PatientInput = Pick<PatientFields, 'displayName'> & Partial<PatientFields>;

export function createPatientSchema(
  today: CalendarDate,
  savedDob?: CalendarDate | null,
): z.ZodType<PatientFields, PatientInput> {
  return z.object({
    displayName: z
      .string()
      .overwrite(cleanText)
      .min(1, 'Enter a name or code.')
      .refine((name) => countCharacters(name) <= 80, 'Use at most 80 characters.'),
    dob: createEntryDateSchema(today, savedDob).nullable().default(null),
    recordNo: createOptionalTextSchema(40, cleanText),
    notes: noteSchema,
    hidesThumbnails: z.boolean().default(false),
  });
}
