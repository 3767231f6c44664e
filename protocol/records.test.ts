import fc from 'fast-check';

import { compareRecordVersions, type RecordVersion } from './records';

const BASE: RecordVersion = { deletionVersion: 0, isPurged: false, updatedAt: 100, changeId: 'm' };

describe('compareRecordVersions', () => {
  it.each<[string, Partial<RecordVersion>, Partial<RecordVersion>]>([
    ['a later edit above an earlier one', { updatedAt: 101, changeId: 'a' }, {}],
    ['a deletion above a later edit', { deletionVersion: 1 }, { updatedAt: 999 }],
    [
      'a restore above the deletion that it saw',
      { deletionVersion: 2 },
      { deletionVersion: 1, updatedAt: 999 },
    ],
    [
      'a purge above a later edit in the trash',
      { deletionVersion: 1, isPurged: true },
      { deletionVersion: 1, updatedAt: 999 },
    ],
    [
      'a restore above a purge that had not seen it',
      { deletionVersion: 2 },
      { deletionVersion: 1, isPurged: true, updatedAt: 999 },
    ],
    ['simultaneous edits by the code units of changeId', { changeId: 'a' }, { changeId: 'B' }],
  ])('ranks %s', (_description, winner, loser) => {
    expect(compareRecordVersions({ ...BASE, ...winner }, { ...BASE, ...loser })).toBeGreaterThan(0);
  });

  it('returns 0 for the same write', () => {
    expect(compareRecordVersions(BASE, { ...BASE })).toBe(0);
  });

  it('sorts versions into one order, whatever order they arrive in', () => {
    const versionArbitrary = fc.record({
      deletionVersion: fc.nat(2),
      isPurged: fc.boolean(),
      updatedAt: fc.nat(2),
      changeId: fc.constantFrom('a', 'B', '0'),
    });

    fc.assert(
      fc.property(fc.array(versionArbitrary), (versions) => {
        expect([...versions].reverse().sort(compareRecordVersions)).toEqual(
          [...versions].sort(compareRecordVersions),
        );
      }),
      { seed: 1 },
    );
  });
});
