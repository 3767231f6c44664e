import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { SyncActivity } from '../models/sync';
import { clearSyncFailures } from '../services/sync/controls';
import {
  getSyncConnection,
  getSyncOverview,
  getSyncQueue,
  type SyncConnection,
  type SyncOverview,
  type SyncQueue,
} from '../services/sync/status';
import { useAction, type Action } from './useAction';
import { useLibraryQuery } from './useLibraryQuery';
import { useServices } from './useServices';

/** The first element of the key of every library query that describes sync. */
export const SYNC_QUERY_KEY = 'sync';

export function useSyncOverview(): UseQueryResult<SyncOverview> {
  return useLibraryQuery([SYNC_QUERY_KEY, 'overview'], getSyncOverview);
}

export function useSyncConnection(): UseQueryResult<SyncConnection> {
  return useLibraryQuery([SYNC_QUERY_KEY, 'connection'], getSyncConnection);
}

export function useSyncQueue(): UseQueryResult<SyncQueue> {
  return useLibraryQuery([SYNC_QUERY_KEY, 'queue'], getSyncQueue);
}

export function useSyncActivity<Value>(selectValue: (activity: SyncActivity) => Value): Value {
  return useStore(useServices().sync.activity, selectValue);
}

/** Does not wait for the transfers, which the status shows. */
export function useRetrySync(): Action<[], void> {
  return useAction('Could not retry', async (context) => {
    await clearSyncFailures(context);
    void context.sync.syncNow();
  });
}

/** Keeps the item's original at the head of the download queue while the component is mounted. */
export function useOriginalRequest(mediaId: string): void {
  const { sync } = useServices();
  useEffect(() => sync.requestOriginals([mediaId]).release, [sync, mediaId]);
}
