import type { UseQueryResult } from '@tanstack/react-query';

import type { Series } from '../models/series';
import type { ShotPlan } from '../models/shotPlan';
import { getRepeatPlan } from '../services/capture/repeatVisit';
import { listCustomSeries } from '../services/series/series';
import { useLibraryQuery } from './useLibraryQuery';

export function useCustomSeries(): UseQueryResult<Series[]> {
  return useLibraryQuery(['customSeries'], listCustomSeries);
}

export function useRepeatPlan(
  patientId: string,
  visitId: string | undefined,
): UseQueryResult<ShotPlan | null> {
  return useLibraryQuery(['repeatPlan', patientId, visitId], async (context) =>
    visitId ? getRepeatPlan(context, patientId, visitId) : null,
  );
}
