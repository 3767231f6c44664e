import { formatCaptureTime } from './dates';
import { parseRecordedTime } from './recordedTime';

it.each([
  ['2021:04:11 15:47:53-05:00', '2021-04-11T20:47:53Z', -300],
  ['2024-03-09T15:30:00+0530', '2024-03-09T10:00:00Z', 330],
  ['2024-03-09T15:30:00.250Z', '2024-03-09T15:30:00Z', 0],
])('parses %s with its offset', (text, instant, utcOffsetMinutes) => {
  expect(parseRecordedTime(text)).toEqual({ capturedAt: Date.parse(instant), utcOffsetMinutes });
});

it.each(['', '   :  ', '+99:00'])(
  'reads a time with the offset "%s" in the device time zone',
  (offset) => {
    const captureTime = parseRecordedTime(`2024:03:09 23:45:10${offset}`);

    expect(captureTime?.capturedAt).toBe(new Date(2024, 2, 9, 23, 45, 10).getTime());
    expect(captureTime && formatCaptureTime(captureTime)).toBe('9 Mar 2024 at 23:45');
  },
);

it.each([
  '',
  '0000:00:00 00:00:00',
  '    :  :     :  :  ',
  '2023:02:30 10:00:00',
  '2023:01:01 25:00:00',
  '1970:01:01 00:00:00',
  'yesterday',
])('returns null for "%s"', (text) => {
  expect(parseRecordedTime(text)).toBeNull();
});
