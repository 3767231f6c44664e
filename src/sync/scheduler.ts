import type { Database } from '../db/database';
import { selectQueuedSources } from '../db/queries/outbox';
import { RECORD_SOURCES } from '../db/recordCodec';
import type { ServicePlatform } from '../platform/types';
import type { SyncEngine } from './engine';

/** Lets a burst of shots or edits share one push. */
export const CHANGE_DELAY_MS = 500;
export const POLL_INTERVAL_MS = 30_000;

const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 300_000;

interface SchedulerContext {
  platform: ServicePlatform;
  database: Database;
  sync: Pick<SyncEngine, 'activity' | 'syncNow'>;
}

/** Doubles with each failure. `jitter`, from 0 to 1, selects between half of that and all of it. */
export function getRetryDelayMs(failureCount: number, jitter: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return (delayMs * (1 + jitter)) / 2;
}

/**
 * Syncs now, after a change, on resume, on reconnect, after a failure and periodically. Its timers
 * run in the foreground only. Returns the stop function.
 */
export function startScheduler({ platform, database, sync }: SchedulerContext): () => void {
  let passTimer: ReturnType<typeof setTimeout> | undefined;
  let changeTimer: ReturnType<typeof setTimeout> | undefined;

  function schedulePass(): void {
    clearTimeout(passTimer);
    if (platform.lifecycle.getState() === 'background') return;
    const { problem, failureCount, retryAfterMs } = sync.activity.getState();
    const delayMs = problem
      ? Math.max(getRetryDelayMs(failureCount, Math.random()), retryAfterMs)
      : POLL_INTERVAL_MS;
    passTimer = setTimeout(startPass, delayMs);
  }

  function startPass(): void {
    clearTimeout(passTimer);
    void sync.syncNow();
  }

  /** Sync's own acknowledgements change the outbox too, and must not start another pass. */
  async function startPassIfQueued(): Promise<void> {
    changeTimer = undefined;
    const sources = await selectQueuedSources(database.reader, RECORD_SOURCES).catch(
      () => RECORD_SOURCES,
    );
    if (sources.length > 0) startPass();
  }

  const stopListeners = [
    sync.activity.subscribe((activity, previous) => {
      const hasPassEnded = previous.isReplicating && !activity.isReplicating;
      if (hasPassEnded || activity.failureCount > previous.failureCount) schedulePass();
    }),
    database.subscribeToCommits((changedTables) => {
      if (changedTables.has('outbox'))
        changeTimer ??= setTimeout(startPassIfQueued, CHANGE_DELAY_MS);
    }),
    platform.lifecycle.subscribeToState((state) => {
      if (state === 'active') startPass();
      if (state === 'background') clearTimeout(passTimer);
    }),
    // Going offline starts a pass too, which makes no request and updates the status.
    platform.network.subscribeToConnectivity(startPass),
  ];
  startPass();

  return () => {
    stopListeners.forEach((stopListener) => stopListener());
    clearTimeout(passTimer);
    clearTimeout(changeTimer);
  };
}
