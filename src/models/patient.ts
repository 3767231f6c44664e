import { z } from 'zod';

import { formatDate } from './dates';
import type { Patient } from './records';
import { cleanText, countCharacters } from './text';

export const RECOVERED_PATIENT_NAME = 'Recovered items';

/** A patient as screens show them. */
export interface PatientProfile
  extends Pick<Patient, 'id' | 'displayName' | 'dob' | 'recordNo' | 'notes' | 'hidesThumbnails'> {
  /** True when another device purged the patient while this one added items for them. */
  isRecovered: boolean;
}

/** Returns, for example, "1 Mar 1980 · Record 20-4471"; empty when neither is known. */
export function formatPatientIdentifiers({ dob, recordNo }: Pick<Patient, 'dob' | 'recordNo'>): string {
  return [dob && formatDate(dob), recordNo && `Record ${recordNo}`].filter(Boolean).join(' · ');
}

export const patientSchema = z.object({
  displayName: z
    .string()
    .overwrite(cleanText)
    .min(1, 'Enter a name or code.')
    .refine((name) => countCharacters(name) <= 80, 'Use at most 80 characters.'),
  dob: z.iso.date().nullable().default(null),
  recordNo: z.string().nullable().default(null),
  notes: z.string().nullable().default(null),
});

export type PatientInput = z.input<typeof patientSchema>;
