import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Shot } from '../models/capture';
import type { CaptureQueue } from '../services/capture/captureQueue';

/** Provided above the lock, so that neither leaving Capture nor locking interrupts a save. */
export const CaptureQueueContext = createContext<CaptureQueue | null>(null);

export function useCaptureQueue(): CaptureQueue {
  const queue = use(CaptureQueueContext);
  if (!queue) throw new Error('useCaptureQueue requires a CaptureQueueContext provider');
  return queue;
}

export function useShots(): Shot[] {
  return useStore(useCaptureQueue().store, (state) => state.shots);
}
