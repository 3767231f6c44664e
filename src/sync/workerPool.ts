export interface Worker {
  /** Runs the task. Requests made while it runs share one further run. Never rejects. */
  requestRun(): Promise<void>;
}

export interface WorkerPool {
  createWorker(runTask: () => Promise<void>): Worker;
  /** Also waits for the workers that the running ones start. */
  waitUntilIdle(): Promise<void>;
}

interface PoolListeners {
  onError(error: unknown): void;
  onBusyChange(isBusy: boolean): void;
}

/** Workers run independently of each other, and each runs its task once at a time. */
export function createWorkerPool(
  signal: AbortSignal,
  { onError, onBusyChange }: PoolListeners,
): WorkerPool {
  const activeRuns = new Map<Worker, Promise<void>>();

  function createWorker(runTask: () => Promise<void>): Worker {
    let isRequested = false;

    async function runWhileRequested(): Promise<void> {
      while (isRequested && !signal.aborted) {
        isRequested = false;
        await runTask().catch(onError);
      }
      activeRuns.delete(worker);
      if (activeRuns.size === 0) onBusyChange(false);
    }

    const worker: Worker = {
      requestRun() {
        isRequested = true;
        const run = activeRuns.get(worker) ?? Promise.resolve().then(runWhileRequested);
        if (activeRuns.size === 0) onBusyChange(true);
        activeRuns.set(worker, run);
        return run;
      },
    };
    return worker;
  }

  return {
    createWorker,
    async waitUntilIdle() {
      while (activeRuns.size > 0) await Promise.all(activeRuns.values());
    },
  };
}
