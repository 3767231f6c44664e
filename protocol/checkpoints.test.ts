import { formatCheckpoint, parseCheckpoint } from './checkpoints';

describe('parseCheckpoint', () => {
  it.each([0, 123_456_789_012])('reads a formatted checkpoint with sequence %d', (sequence) => {
    const checkpoint = { sequence, nonce: 'a-B_9' };

    expect(parseCheckpoint(formatCheckpoint(checkpoint))).toEqual(checkpoint);
  });

  it.each(['', '12', '.nonce', '-1.nonce', '1.two words'])('returns null for "%s"', (value) => {
    expect(parseCheckpoint(value)).toBeNull();
  });
});
