/** Longest run between two yields. A timer costs up to a frame, so a shorter one adds mostly idle time. */
const TIME_SLICE_MS = 30;

/** A computation that yields wherever it may be suspended. */
export type Task<Result> = Generator<void, Result, void>;

/** Runs `task` in time slices, so that touches and rendering are handled in between. */
export async function runTask<Result>(task: Task<Result>): Promise<Result> {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    const sliceStart = performance.now();
    do {
      const step = task.next();
      if (step.done) return step.value;
    } while (performance.now() - sliceStart < TIME_SLICE_MS);
  }
}
