import { getMaxRecordingByteCount } from './capture';

it.each([
  [64e9, 2e9],
  [null, 2e9],
  [150e6, 100e6],
  [10e6, 0],
])('with %p free bytes, limits a recording to %p bytes', (freeByteCount, expectedByteCount) => {
  expect(getMaxRecordingByteCount(freeByteCount)).toBe(expectedByteCount);
});
