import {
  createCaptureTime,
  MILLISECONDS_PER_DAY,
  type CalendarDate,
  type CaptureTime,
} from './dates';
import type { MediaKind } from './media';
import { resolveWallClockTime } from './recordedTime';
import { formatCount } from './text';

export const MAX_IMPORT_FILE_COUNT = 200;
export const MAX_PHOTO_MEGAPIXELS = 100;
export const MAX_FILE_GIGABYTES = 2;

/** Why a file was not imported, as the user reads it. */
export const SKIP_REASONS = {
  duplicate: 'Already in this patient’s record.',
  repeated: 'Chosen twice. One copy is enough.',
  tooManyFiles: `One import takes up to ${MAX_IMPORT_FILE_COUNT} items. Import the rest next.`,
  tooManyPixels: `Larger than ${MAX_PHOTO_MEGAPIXELS} megapixels.`,
  tooManyBytes: `Larger than ${MAX_FILE_GIGABYTES} GB.`,
  cap: 'No room left on the free plan.',
  cancelled: 'The import was cancelled first.',
} as const;

export interface SkippedFile {
  fileName: string;
  /** One of `SKIP_REASONS`, or an error's `userMessage`. */
  reason: string;
}

/** A temporary copy of a picked file whose headers passed every check. */
export interface ImportCandidate {
  path: string;
  fileName: string;
  kind: MediaKind;
  sourceHash: string;
  /** Null when the file has no plausible capture time. */
  captureTime: CaptureTime | null;
}

export interface ImportSelection {
  candidates: ImportCandidate[];
  skippedFiles: SkippedFile[];
}

export interface ImportResult {
  importedItems: { id: string; visitId: string; kind: MediaKind }[];
  skippedFiles: SkippedFile[];
}

/** A time without an offset can be hours ahead of this device. Days ahead means a wrong clock. */
export function isPlausibleCaptureTime({ capturedAt }: CaptureTime, now: number): boolean {
  return capturedAt <= now + MILLISECONDS_PER_DAY;
}

/** Returns noon on `date`, or `now` if that is earlier. Returns null when `date` is invalid. */
export function estimateCaptureTime(date: CalendarDate, now: number): CaptureTime | null {
  const noon = resolveWallClockTime(date, '12:00', null);
  return noon && createCaptureTime(Math.min(noon.capturedAt, now));
}

/** Returns, for example, "12 photos and 1 video"; empty for no items. */
export function formatKindCounts(items: { kind: MediaKind }[]): string {
  return (['photo', 'video'] as const)
    .map((kind) => ({ kind, count: items.filter((item) => item.kind === kind).length }))
    .filter(({ count }) => count > 0)
    .map(({ kind, count }) => formatCount(count, kind))
    .join(' and ');
}

export function formatImportTitle({ importedItems }: ImportResult): string {
  return `${formatKindCounts(importedItems) || 'Nothing'} imported`;
}

export function groupFileNamesByReason(skippedFiles: SkippedFile[]): [string, string[]][] {
  const groups = new Map<string, string[]>();
  for (const { fileName, reason } of skippedFiles) {
    groups.set(reason, [...(groups.get(reason) ?? []), fileName]);
  }
  return [...groups];
}
