/** Capture times as cameras write them into files and as users enter them. */
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';
import { z } from 'zod';

import { createCaptureTime, type CalendarDate, type CaptureTime } from './dates';

dayjs.extend(utc);

/** A camera whose clock was never set reports 1904 or 1970. */
export const EARLIEST_RECORDED_TIME = Date.UTC(1971, 0, 1);

const MAX_OFFSET_MINUTES = 14 * 60;
const OFFSET_PATTERN = /^([+-])(\d\d):?([0-5]\d)$/;

/** Matches EXIF's `2024:03:09 15:30:00` and ISO 8601's `2024-03-09T15:30:00.000+0100`. */
const TIMESTAMP_PATTERN = /^(\d{4})[:-](\d\d)[:-](\d\d)[ T](\d\d:\d\d:\d\d)(?:\.\d+)?(.*)$/;

function parseOffsetMinutes(text: string): number | null {
  if (text === 'Z') return 0;
  const [, sign, hours, minutes] = OFFSET_PATTERN.exec(text) ?? [];
  const magnitude = Number(hours) * 60 + Number(minutes);
  if (!sign || magnitude > MAX_OFFSET_MINUTES) return null;
  return sign === '-' ? 0 - magnitude : magnitude;
}

/**
 * Returns the instant at which a clock showed `date` and `time` (`HH:mm` or `HH:mm:ss`), or null
 * when they name no real day or time. A null `utcOffsetMinutes` means the device's time zone.
 */
export function resolveWallClockTime(
  date: CalendarDate,
  time: string,
  utcOffsetMinutes: number | null,
): CaptureTime | null {
  const timestamp = `${date}T${time}`;
  const wallClock = dayjs.utc(timestamp);
  // dayjs rolls 30 February over into March, which this comparison detects.
  if (!time || !wallClock.format('YYYY-MM-DD[T]HH:mm:ss').startsWith(timestamp)) return null;
  if (utcOffsetMinutes === null) return createCaptureTime(dayjs(timestamp).valueOf());
  return { capturedAt: wallClock.subtract(utcOffsetMinutes, 'minute').valueOf(), utcOffsetMinutes };
}

/** Parses a timestamp with an optional trailing offset. Returns null for a zeroed or invalid one. */
export function parseRecordedTime(text: string): CaptureTime | null {
  const [, year, month, day, time, offset = ''] = TIMESTAMP_PATTERN.exec(text.trim()) ?? [];
  if (!time) return null;
  const date = `${year}-${month}-${day}`;
  const captureTime = resolveWallClockTime(date, time, parseOffsetMinutes(offset.trim()));
  return captureTime && captureTime.capturedAt >= EARLIEST_RECORDED_TIME ? captureTime : null;
}

export interface CaptureTimeInput {
  date: CalendarDate;
  /** `HH:mm`. */
  time: string;
}

/** `getTime` is called at each validation, because a form stays open while time passes. */
export function createCaptureTimeSchema(
  utcOffsetMinutes: number,
  getTime: () => number,
): z.ZodType<CaptureTimeInput, CaptureTimeInput> {
  return z.object({ date: z.string(), time: z.string() }).superRefine(({ date, time }, context) => {
    const addError = (message: string) =>
      context.addIssue({ code: 'custom', path: ['date'], message });
    const captureTime = resolveWallClockTime(date, time, utcOffsetMinutes);
    if (!captureTime) addError('Enter a valid date and time.');
    else if (captureTime.capturedAt > getTime()) addError('The time cannot be in the future.');
  });
}
