import { create } from 'zustand';

import { AppError } from '../models/errors';
import type { RenderRequest } from '../models/export';

/** Long enough for a slow device to decode two 100-megapixel photos and encode the result. */
const RENDER_TIMEOUT_MILLISECONDS = 90_000;

export interface RenderJob extends RenderRequest {
  id: number;
  resolve: (path: string) => void;
  reject: (error: unknown) => void;
}

/** Holds the job that `ExportRenderer` is drawing. */
export const useRenderJobStore = create<{ job: RenderJob | null }>(() => ({ job: null }));

let lastJobId = 0;

export function isJobPending(job: RenderJob): boolean {
  return useRenderJobStore.getState().job === job;
}

export function cancelRenderJob(): void {
  useRenderJobStore.getState().job?.reject(new AppError('cancelled', 'The render was cancelled'));
}

/** Has `ExportRenderer` draw `request`, and resolves to the path of the temporary image. */
export function submitRenderJob(request: RenderRequest): Promise<string> {
  cancelRenderJob();
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      const message = `No image after ${RENDER_TIMEOUT_MILLISECONDS} ms`;
      job.reject(new AppError('render-failed', message));
    }, RENDER_TIMEOUT_MILLISECONDS);

    function removeJob(): void {
      clearTimeout(timer);
      if (isJobPending(job)) useRenderJobStore.setState({ job: null });
    }

    const job: RenderJob = {
      ...request,
      id: ++lastJobId,
      resolve(path) {
        removeJob();
        resolve(path);
      },
      reject(error) {
        removeJob();
        reject(error);
      },
    };
    useRenderJobStore.setState({ job });
  });
}
