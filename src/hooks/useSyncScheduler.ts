import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { ServiceContext } from '../services/context';
import { startScheduler } from '../sync/scheduler';
import { LIBRARY_QUERY_KEY } from './queryClient';
import { useServices } from './useServices';
import { useSettings } from './useSettings';
import { SYNC_QUERY_KEY } from './useSync';

const STATUS_REFRESH_INTERVAL_MS = 300;

/** The sync queries also depend on the engine and on the internal tables. */
function keepSyncQueriesFresh(
  { database, sync }: ServiceContext,
  queryClient: QueryClient,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  function scheduleRefresh(): void {
    timer ??= setTimeout(() => {
      timer = undefined;
      void queryClient.invalidateQueries({ queryKey: [LIBRARY_QUERY_KEY, SYNC_QUERY_KEY] });
    }, STATUS_REFRESH_INTERVAL_MS);
  }
  const stopListeners = [
    database.subscribeToCommits(scheduleRefresh),
    sync.activity.subscribe(scheduleRefresh),
  ];
  return () => {
    stopListeners.forEach((stopListener) => stopListener());
    clearTimeout(timer);
  };
}

/** Runs sync while it is on. While it is off, there is no listener, timer or request. */
export function useSyncScheduler(): void {
  const context = useServices();
  const queryClient = useQueryClient();
  const isEnabled = useSettings().data?.syncEnabled ?? false;
  useEffect(() => {
    if (!isEnabled) return;
    const stopRefreshing = keepSyncQueriesFresh(context, queryClient);
    const stopScheduler = startScheduler(context);
    return () => {
      stopScheduler();
      stopRefreshing();
    };
  }, [context, queryClient, isEnabled]);
}
