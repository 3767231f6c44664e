import { isLockDue } from './lock';

const MINUTE = 60_000;
const settings = { lockEnabled: true, lockTimeoutMin: 1, lastBackgroundAt: 100 * MINUTE };

it.each([1, 5, 15])(
  'locks when a timeout of %d minutes has passed, not before',
  (lockTimeoutMin) => {
    const dueTime = (100 + lockTimeoutMin) * MINUTE;

    expect(isLockDue({ ...settings, lockTimeoutMin }, dueTime - 1, false)).toBe(false);
    expect(isLockDue({ ...settings, lockTimeoutMin }, dueTime, false)).toBe(true);
  },
);

it('locks at once with the Immediately timeout', () => {
  expect(isLockDue({ ...settings, lockTimeoutMin: 0 }, 100 * MINUTE, false)).toBe(true);
});

it('locks when the clock was set backwards', () => {
  expect(isLockDue(settings, 100 * MINUTE - 1, true)).toBe(true);
});

it('locks when the timestamp is missing', () => {
  expect(isLockDue({ ...settings, lastBackgroundAt: null }, 0, false)).toBe(true);
});

it('exempts a system prompt for five minutes only', () => {
  expect(isLockDue(settings, 104 * MINUTE, true)).toBe(false);
  expect(isLockDue(settings, 105 * MINUTE, true)).toBe(true);
});

it('never locks when the lock is off', () => {
  expect(isLockDue({ ...settings, lockEnabled: false }, 1000 * MINUTE, false)).toBe(false);
});
