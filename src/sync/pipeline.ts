import { readSettings, writeSettings } from '../db/queries/settings';
import type { TransferQueue } from '../db/queries/transfers';
import { MILLISECONDS_PER_MINUTE } from '../models/dates';
import { SYNC_PROBLEMS, type SyncProblem } from '../models/sync';
import { createDownloader } from './downloads';
import { verifyAccountKey } from './encryption';
import { getHttpStatus, getRetryAfterMs, getSyncProblem, HTTP_STATUS } from './failures';
import { pullChanges } from './pull';
import { pushChanges } from './push';
import type { SyncSession } from './session';
import { drainUploadQueue } from './uploads';
import { createWorkerPool, type Worker, type WorkerPool } from './workerPool';

/** The workers of one session. */
export interface Pipeline {
  /** Exchanges rows, then thumbnails, then originals. Resolves when every worker is idle. */
  runPass(): Promise<void>;
  /** Resolves when each requested original has arrived or cannot be downloaded now. */
  downloadRequested(): Promise<void>;
  /** Aborts the requests in flight and resolves when every worker is idle. */
  stop(): Promise<void>;
  /** Returns the status, 401 or 409, with which the server ended the session. */
  getEndStatus(): number | undefined;
}

/** The time is shown to the minute, and each write of a setting refreshes the screens. */
async function saveSyncTime(session: SyncSession): Promise<void> {
  const getMinute = (time: number) => Math.floor(time / MILLISECONDS_PER_MINUTE);
  const { lastSyncAt } = await readSettings(session.database.reader);
  const now = session.platform.clock.getTime();
  if (lastSyncAt !== null && getMinute(lastSyncAt) === getMinute(now)) return;
  await session.commitProgress((transaction) => writeSettings(transaction, { lastSyncAt: now }));
}

/** Thumbnails go first. Photos and videos then have a worker each, so neither blocks the other. */
function createTransferWorker(
  pool: WorkerPool,
  drainQueue: (queue: TransferQueue) => Promise<void>,
): Worker {
  const photoWorker = pool.createWorker(() => drainQueue('photo'));
  const videoWorker = pool.createWorker(() => drainQueue('video'));
  return pool.createWorker(async () => {
    await drainQueue('thumbnail');
    void photoWorker.requestRun();
    void videoWorker.requestRun();
  });
}

export function createPipeline(session: SyncSession, getRequestedIds: () => string[]): Pipeline {
  const { abortController, activity } = session;
  const passProblems = new Set<SyncProblem>();
  let isKeyVerified = false;
  let endStatus: number | undefined;

  function reportProblem(problem: SyncProblem, retryAfterMs = 0): void {
    const isFirstOfPass = passProblems.size === 0;
    passProblems.add(problem);
    activity.setState(({ failureCount }) => ({
      problem: SYNC_PROBLEMS.find((candidate) => passProblems.has(candidate)),
      failureCount: failureCount + Number(isFirstOfPass),
      retryAfterMs,
    }));
  }

  const pool = createWorkerPool(abortController.signal, {
    onError(error) {
      if (abortController.signal.aborted) return;
      const status = getHttpStatus(error);
      if (status === HTTP_STATUS.unauthorized || status === HTTP_STATUS.conflict) {
        endStatus = status;
        abortController.abort();
      } else {
        reportProblem(getSyncProblem(error), getRetryAfterMs(error));
      }
    },
    onBusyChange(isBusy) {
      const failureCount = isBusy || passProblems.size > 0 ? activity.getState().failureCount : 0;
      activity.setState({ isBusy, failureCount, completedCount: 0, transferProgress: {} });
    },
  });

  const downloader = createDownloader(session);
  const uploadWorker = createTransferWorker(pool, (queue) => drainUploadQueue(session, queue));
  const downloadWorker = createTransferWorker(pool, downloader.drainQueue);
  const requestWorker = pool.createWorker(() => downloader.drainRequests(getRequestedIds));

  async function replicateRecords(): Promise<void> {
    passProblems.clear();
    if (!(await session.platform.network.isOnline())) return reportProblem('offline');
    await verifyAccountKey(session.api, session.cipher);
    isKeyVerified = true;
    if (passProblems.size === 0) activity.setState({ problem: null });
    void requestWorker.requestRun();
    do {
      await pullChanges(session);
      // Before the push, which fails when the account is full.
      void downloadWorker.requestRun();
    } while (await pushChanges(session));
    void uploadWorker.requestRun();
    await saveSyncTime(session);
  }

  const recordWorker = pool.createWorker(async () => {
    activity.setState({ isReplicating: true });
    await replicateRecords().finally(() => activity.setState({ isReplicating: false }));
  });

  return {
    async runPass() {
      await recordWorker.requestRun();
      await pool.waitUntilIdle();
    },
    async downloadRequested() {
      if (!isKeyVerified || passProblems.has('offline')) await recordWorker.requestRun();
      if (isKeyVerified && !passProblems.has('offline')) await requestWorker.requestRun();
    },
    stop() {
      abortController.abort();
      return pool.waitUntilIdle();
    },
    getEndStatus: () => endStatus,
  };
}
