import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ServiceContext } from '../services/context';
import { LIBRARY_QUERY_KEY } from './queryClient';
import { useServices } from './useServices';

interface LibraryQueryOptions {
  isEnabled?: boolean;
  /** Shows the previous key's result while the next loads. Never use it across patients. */
  keepsPreviousData?: boolean;
}

/** Runs a service's read, and again after every commit. `key` names the read and its arguments. */
export function useLibraryQuery<Data>(
  key: readonly unknown[],
  readData: (context: ServiceContext) => Promise<Data>,
  { isEnabled = true, keepsPreviousData = false }: LibraryQueryOptions = {},
): UseQueryResult<Data> {
  const context = useServices();
  return useQuery<Data>({
    queryKey: [LIBRARY_QUERY_KEY, ...key],
    queryFn: () => readData(context),
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}
