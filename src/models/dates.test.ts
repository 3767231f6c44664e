import {
  countDaysBetween,
  countYearsBetween,
  formatCaptureTime,
  formatDuration,
  formatVisitDay,
  getCaptureDate,
} from './dates';

it('shows a capture at the wall-clock time of where it was taken', () => {
  const time = { capturedAt: Date.parse('2026-11-02T23:30:00Z'), utcOffsetMinutes: 540 };

  expect(formatCaptureTime(time)).toBe('3 Nov 2026 at 08:30');
});

it('dates a capture by its own UTC offset', () => {
  const time = { capturedAt: Date.parse('2026-11-02T01:00:00Z'), utcOffsetMinutes: -300 };

  expect(getCaptureDate(time)).toBe('2026-11-01');
});

it('counts whole days across a daylight-saving change', () => {
  expect(countDaysBetween('2026-03-07', '2026-03-30')).toBe(23);
});

it('counts a year of age on the birthday, not before', () => {
  expect(countYearsBetween('1980-03-01', '2027-02-28')).toBe(46);
  expect(countYearsBetween('1980-03-01', '2027-03-01')).toBe(47);
});

it.each([
  ['2026-10-19', 'First visit'],
  ['2027-01-11', 'Day 84'],
])('labels a visit on %s as %s', (date, expected) => {
  expect(formatVisitDay('2026-10-19', date)).toBe(expected);
});

it.each([
  [12.2, '0:12'],
  [3725, '1:02:05'],
])('formats %d seconds as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
