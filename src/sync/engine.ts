import { Mutex } from 'async-mutex';

import { resetReplication } from '../db/queries/replicationState';
import { readSettings } from '../db/queries/settings';
import type { SyncProblem } from '../models/sync';
import { createActivityStore, type ActivityStore } from './activity';
import { deleteCredentials } from './credentials';
import { getSyncProblem, HTTP_STATUS } from './failures';
import { createPipeline, type Pipeline } from './pipeline';
import { openSession, type SyncEnvironment } from './session';

interface DownloadRequest {
  /** Resolves when each original has arrived or cannot be downloaded now. Never rejects. */
  completion: Promise<void>;
  /** Returns the originals to their default priority in the background queue. */
  release(): void;
}

/** Does nothing until it is called, and nothing while sync is off. `startScheduler` calls it. */
export interface SyncEngine {
  activity: ActivityStore;
  /** Resolves when all that can be transferred now has been. A failure shows in `activity`. */
  syncNow(): Promise<void>;
  /** Downloads the originals ahead of the queue and of earlier requests. */
  requestOriginals(mediaIds: string[]): DownloadRequest;
  /** Ends the session, and opens no other until `operation` has settled. */
  runWhileStopped<Result>(operation: () => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

export function createSyncEngine(environment: SyncEnvironment): SyncEngine {
  const { database, platform } = environment;
  const activity = createActivityStore();
  const sessionMutex = new Mutex();
  const requests = new Set<{ mediaIds: string[] }>();
  let pipeline: Pipeline | null = null;
  let isClosed = false;

  const getRequestedIds = () => [...requests].reverse().flatMap(({ mediaIds }) => mediaIds);

  function reportProblem(problem: SyncProblem): void {
    activity.setState(({ failureCount }) => ({ problem, failureCount: failureCount + 1 }));
  }

  /** If the reset fails, the stored checkpoint makes the next session get the 409 again. */
  async function endSession(): Promise<void> {
    await pipeline?.stop();
    const endStatus = pipeline?.getEndStatus();
    pipeline = null;
    if (endStatus === HTTP_STATUS.unauthorized) await deleteCredentials(platform);
    if (endStatus === HTTP_STATUS.conflict) await database.runTransaction(resetReplication);
  }

  async function openPipeline(): Promise<Pipeline | null> {
    if (pipeline?.getEndStatus()) await endSession();
    if (pipeline || isClosed) return pipeline;
    if (!(await readSettings(database.reader)).syncEnabled) return null;
    const session = await openSession(environment, activity);
    if (!session) activity.setState({ problem: 'signed-out' });
    pipeline = session && createPipeline(session, getRequestedIds);
    return pipeline;
  }

  /** Returns true when the server ended the session during `operation`. */
  async function runInSession(
    operation: (openedPipeline: Pipeline) => Promise<void>,
  ): Promise<boolean> {
    try {
      const openedPipeline = await sessionMutex.runExclusive(openPipeline);
      if (openedPipeline) await operation(openedPipeline);
      return openedPipeline?.getEndStatus() !== undefined;
    } catch (error) {
      reportProblem(getSyncProblem(error));
      return false;
    }
  }

  /** After a 409 the second session starts from a reset; after a 401 there is none. */
  async function runWithRecovery(
    operation: (openedPipeline: Pipeline) => Promise<void>,
  ): Promise<void> {
    if ((await runInSession(operation)) && (await runInSession(operation)))
      reportProblem('server-error');
  }

  return {
    activity,
    syncNow: () => runWithRecovery((openedPipeline) => openedPipeline.runPass()),
    requestOriginals(mediaIds) {
      const request = { mediaIds };
      requests.add(request);
      return {
        completion: runWithRecovery((openedPipeline) => openedPipeline.downloadRequested()),
        release: () => void requests.delete(request),
      };
    },
    runWhileStopped: (operation) =>
      sessionMutex.runExclusive(async () => {
        await endSession();
        activity.setState(activity.getInitialState());
        return operation();
      }),
    async close() {
      isClosed = true;
      await sessionMutex.runExclusive(async () => {
        await pipeline?.stop();
        pipeline = null;
      });
    },
  };
}
