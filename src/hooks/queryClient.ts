import { QueryClient } from '@tanstack/react-query';

import type { ServiceContext } from '../services/context';

/** The first element of the key of every query that reads the database. */
export const LIBRARY_QUERY_KEY = 'library';

/** A commit that changes only these tables refreshes no library query. */
const INTERNAL_TABLES = new Set([
  'orphan_files',
  'outbox',
  'patient_summaries',
  'stale_patients',
  'sync_state',
  'upload_jobs',
]);

/** Local queries must not pause offline, and go stale only through `keepQueriesFresh`. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/**
 * Refetches the library queries after each commit and on resume, whoever wrote: a screen, sync or a
 * background task. Commits during a refetch share one further refetch. Returns the stop function.
 */
export function keepQueriesFresh(context: ServiceContext, queryClient: QueryClient): () => void {
  const filters = { queryKey: [LIBRARY_QUERY_KEY] };
  let isRefreshing = false;
  let isStale = false;

  async function refreshQueries(): Promise<void> {
    isStale = true;
    // A screen that opens later must not start from an outdated or purged record.
    queryClient.removeQueries({
      ...filters,
      predicate: (query) => query.getObserversCount() === 0,
    });
    if (isRefreshing) return;
    isRefreshing = true;
    while (isStale) {
      isStale = false;
      await queryClient.cancelQueries(filters);
      await queryClient.invalidateQueries(filters);
    }
    isRefreshing = false;
  }

  const stopCommitListener = context.database.subscribeToCommits((changedTables) => {
    if ([...changedTables].some((table) => !INTERNAL_TABLES.has(table))) void refreshQueries();
  });
  const stopLifecycleListener = context.platform.lifecycle.subscribeToState((state) => {
    if (state === 'active') void refreshQueries();
  });
  return () => {
    stopCommitListener();
    stopLifecycleListener();
  };
}
