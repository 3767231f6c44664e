import { createTestContext } from '../../test/createTestContext';
import { createTestPatient } from '../../test/factories';
import { outbox } from '../db/schema/sync';
import { createActivityStore } from './activity';
import { CHANGE_DELAY_MS, getRetryDelayMs, POLL_INTERVAL_MS, startScheduler } from './scheduler';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Starts the scheduler over an engine whose passes end at once, and clears the record of the first pass. */
async function startTestScheduler() {
  const context = await createTestContext();
  const activity = createActivityStore();
  const syncNow = jest.fn(async () => {
    activity.setState({ isReplicating: true });
    activity.setState({ isReplicating: false });
  });
  const stopScheduler = startScheduler({ ...context, sync: { activity, syncNow } });
  syncNow.mockClear();
  return { context, activity, syncNow, stopScheduler };
}

it('syncs once after a burst of changes', async () => {
  const { context, syncNow } = await startTestScheduler();

  await createTestPatient(context);
  await createTestPatient(context);
  await jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS);

  expect(syncNow).toHaveBeenCalledTimes(1);
});

it('does not sync after a commit that empties the outbox', async () => {
  const { context, syncNow } = await startTestScheduler();

  await context.database.runTransaction((transaction) => transaction.delete(outbox));
  await jest.advanceTimersByTimeAsync(CHANGE_DELAY_MS);

  expect(syncNow).not.toHaveBeenCalled();
});

it('syncs periodically in the foreground', async () => {
  const { syncNow } = await startTestScheduler();

  await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);

  expect(syncNow).toHaveBeenCalledTimes(3);
});

it('pauses in the background and syncs on resume', async () => {
  const { context, syncNow } = await startTestScheduler();

  context.platform.lifecycle.setState('background');
  await jest.advanceTimersByTimeAsync(3 * POLL_INTERVAL_MS);
  context.platform.lifecycle.setState('active');

  expect(syncNow).toHaveBeenCalledTimes(1);
});

it('syncs on reconnect', async () => {
  const { context, syncNow } = await startTestScheduler();

  context.platform.network.setOnline(true);

  expect(syncNow).toHaveBeenCalledTimes(1);
});

it('retries a first failure sooner than it polls', async () => {
  const { activity, syncNow } = await startTestScheduler();

  activity.setState({ problem: 'server-error', failureCount: 1 });
  await jest.advanceTimersByTimeAsync(getRetryDelayMs(1, 1));

  expect(syncNow).toHaveBeenCalled();
});

it('waits for the delay that the server specifies', async () => {
  const { activity, syncNow } = await startTestScheduler();

  activity.setState({ problem: 'server-error', failureCount: 1, retryAfterMs: 60_000 });
  await jest.advanceTimersByTimeAsync(59_999);

  expect(syncNow).not.toHaveBeenCalled();
});

it('doubles the retry delay up to five minutes', () => {
  expect([1, 2, 3, 9, 5000].map((failureCount) => getRetryDelayMs(failureCount, 1))).toEqual([
    2000, 4000, 8000, 300_000, 300_000,
  ]);
});

it('shortens the retry delay by at most half', () => {
  expect(getRetryDelayMs(3, 0)).toBe(4000);
});

it('does nothing after it is stopped', async () => {
  const { context, syncNow, stopScheduler } = await startTestScheduler();

  stopScheduler();
  await createTestPatient(context);
  context.platform.network.setOnline(true);
  await jest.advanceTimersByTimeAsync(POLL_INTERVAL_MS);

  expect(syncNow).not.toHaveBeenCalled();
});
