import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SyncActivity } from '../models/sync';

export type ActivityStore = StoreApi<SyncActivity>;

export function createActivityStore(): ActivityStore {
  return createStore<SyncActivity>(() => ({
    problem: null,
    failureCount: 0,
    retryAfterMs: 0,
    isReplicating: false,
    hasMorePages: false,
    isBusy: false,
    completedCount: 0,
    transferProgress: {},
    failedDownloadIds: [],
  }));
}

export function addCompletedCount(activity: ActivityStore, count: number): void {
  activity.setState(({ completedCount }) => ({ completedCount: completedCount + count }));
}

/** A `progress` of null ends the transfer. */
export function setTransferProgress(
  activity: ActivityStore,
  mediaId: string,
  progress: number | null,
): void {
  const { [mediaId]: _previous, ...others } = activity.getState().transferProgress;
  activity.setState({
    transferProgress: progress === null ? others : { ...others, [mediaId]: progress },
  });
}
