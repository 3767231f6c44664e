import { formatDate, type CalendarDate } from './dates';
import type { PatientProfile } from './patient';
import type { MediaItem, Patient } from './records';
import type { Settings } from './settings';
import { formatCount, normalizeText } from './text';

/** The last section holds every name that does not start with a Latin letter. */
export const SECTION_TITLES = Array.from('ABCDEFGHIJKLMNOPQRSTUVWXYZ#');

export type PatientSort = Settings['patientSort'];

/** `thumbUri` is null when the patient has no photo or hides thumbnails. */
export interface PatientSummary
  extends
    Omit<PatientProfile, 'notes' | 'hidesThumbnails'>,
    Pick<MediaItem, 'thumbUri' | 'rotationDegrees'> {
  visitCount: number;
  lastVisitDate: CalendarDate | null;
}

export interface PatientSection {
  sectionIndex: number;
  patientCount: number;
}

export interface PatientListRequest {
  sort: PatientSort;
  searchText: string;
  /** The position in the whole list of the first patient to load. */
  offset: number;
}

/** The outline of the whole list, and its patients from `offset` on. */
export interface PatientListWindow {
  /** A search counts only to the end of this window, so its list grows as it scrolls. */
  patientCount: number;
  /** Empty unless the whole library is listed by name. */
  sections: PatientSection[];
  offset: number;
  patients: PatientSummary[];
}

export const PATIENT_WINDOW_SIZE = 100;

/** A section's title, or a patient's position in the whole list. */
export type PatientListEntry = string | number;

export interface PatientKeys {
  sectionIndex: number;
  normalizedName: string;
  normalizedRecordNo: string | null;
  searchKey: string;
}

const SEPARATORS = /[-./#:,']/g;

/** Arabic and Persian digits, whose value is the low four bits of the code point. */
const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;

/** Drops separators, so "204471" finds "20-4471" and "oneil" finds "O'Neil". */
export function getSearchTerms(text: string): string[] {
  return normalizeText(text)
    .replace(EASTERN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(SEPARATORS, '')
    .split(' ')
    .filter(Boolean);
}

export function getPatientKeys({
  displayName,
  recordNo,
}: Pick<Patient, 'displayName' | 'recordNo'>): PatientKeys {
  const normalizedName = normalizeText(displayName);
  const normalizedRecordNo = getSearchTerms(recordNo ?? '').join('');
  const letterIndex = SECTION_TITLES.indexOf(normalizedName.charAt(0).toUpperCase());
  return {
    sectionIndex: letterIndex === -1 ? SECTION_TITLES.length - 1 : letterIndex,
    normalizedName,
    normalizedRecordNo: normalizedRecordNo || null,
    searchKey: [...getSearchTerms(displayName), normalizedRecordNo].join(' '),
  };
}

export function buildListEntries(
  patientCount: number,
  sections: PatientSection[],
): PatientListEntry[] {
  const entries: PatientListEntry[] = [];
  let position = 0;
  for (const section of sections) {
    entries.push(SECTION_TITLES[section.sectionIndex] ?? '');
    for (let count = 0; count < section.patientCount; count++) entries.push(position++);
  }
  while (position < patientCount) entries.push(position++);
  return entries;
}

/** Moves in steps of a quarter window, and keeps at least one step loaded before `position`. */
export function getWindowOffset(position: number): number {
  const stepSize = PATIENT_WINDOW_SIZE / 4;
  return Math.max(Math.floor(position / stepSize) - 1, 0) * stepSize;
}

/** Returns, for example, "4 visits · Today" or "2 visits · 4 Jan 2027". */
export function formatVisitSummary(
  { visitCount, lastVisitDate }: PatientSummary,
  today: CalendarDate,
): string {
  if (visitCount === 0) return 'No visits yet';
  const lastVisit =
    lastVisitDate && (lastVisitDate === today ? 'Today' : formatDate(lastVisitDate));
  return [formatCount(visitCount, 'visit'), lastVisit].filter(Boolean).join(' · ');
}
