import type { UseQueryResult } from '@tanstack/react-query';

import type { LocationProgress } from '../models/progress';
import { getProgress } from '../services/annotations/progress';
import { useLibraryQuery } from './useLibraryQuery';

export function useProgress(patientId: string): UseQueryResult<LocationProgress[]> {
  return useLibraryQuery(['progress', patientId], (context) => getProgress(context, patientId));
}
