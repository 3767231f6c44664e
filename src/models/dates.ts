import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

/** `YYYY-MM-DD`. It names a day and never shifts with the time zone. */
export type CalendarDate = string;

/** An instant, with the UTC offset of the clock on the wall where it happened. */
export interface CaptureTime {
  capturedAt: number;
  utcOffsetMinutes: number;
}

export const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_DAY = 86_400_000;

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';

/** Returns the date of `time` in the device's time zone. */
export function getLocalDate(time: number): CalendarDate {
  return dayjs(time).format(CALENDAR_DATE_FORMAT);
}

/** Pairs `time` with the UTC offset that the device's time zone has at that instant. */
export function createCaptureTime(time: number): CaptureTime {
  return { capturedAt: time, utcOffsetMinutes: 0 - new Date(time).getTimezoneOffset() };
}

/** Formats the wall-clock time of a capture with a dayjs `format`, in any device time zone. */
export function formatCaptureTime(time: CaptureTime, format = 'D MMM YYYY [at] HH:mm'): string {
  return dayjs.utc(time.capturedAt).add(time.utcOffsetMinutes, 'minute').format(format);
}

export function getCaptureDate(time: CaptureTime): CalendarDate {
  return formatCaptureTime(time, CALENDAR_DATE_FORMAT);
}

export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'day');
}

export function countYearsBetween(from: CalendarDate, to: CalendarDate): number {
  return dayjs.utc(to).diff(dayjs.utc(from), 'year');
}

/** Returns, for example, "2 Nov 2026". */
export function formatDate(date: CalendarDate): string {
  return dayjs.utc(date).format('D MMM YYYY');
}

/** Returns, for example, "2 November 2026". */
export function formatLongDate(date: CalendarDate): string {
  return dayjs.utc(date).format('D MMMM YYYY');
}

/** Returns "First visit" or, for example, "Day 14". */
export function formatVisitDay(firstVisitDate: CalendarDate, date: CalendarDate): string {
  const dayCount = countDaysBetween(firstVisitDate, date);
  return dayCount === 0 ? 'First visit' : `Day ${dayCount}`;
}

/** Returns, for example, "today at 10:42" or "2 Nov 2026 at 10:42", in the device's time zone. */
export function formatRecentTime(time: number, now: number): string {
  const isToday = getLocalDate(time) === getLocalDate(now);
  return dayjs(time).format(isToday ? '[today at] HH:mm' : 'D MMM YYYY [at] HH:mm');
}

/** Returns, for example, "0:12" or "1:02:05". */
export function formatDuration(seconds: number): string {
  return dayjs.utc(Math.round(seconds) * 1000).format(seconds >= 3600 ? 'H:mm:ss' : 'm:ss');
}
