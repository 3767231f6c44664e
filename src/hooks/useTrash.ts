import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { TrashEntry } from '../models/trash';
import { listTrashEntries } from '../services/trash/trash';
import { useLibraryQuery } from './useLibraryQuery';

const PAGE_SIZE = 50;

export function useTrashEntries(): { entries: UseQueryResult<TrashEntry[]>; loadMore: () => void } {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const entries = useLibraryQuery(['trash', limit], (context) => listTrashEntries(context, limit), {
    keepsPreviousData: true,
  });

  function loadMore(): void {
    if (entries.data?.length === limit) setLimit(limit + PAGE_SIZE);
  }

  return { entries, loadMore };
}
