import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Visit } from '../models/records';
import type { TimelineHead } from '../models/timeline';
import type { VisitFields } from '../models/visit';
import {
  createVisit,
  getTimeline,
  getTimelineHead,
  listVisits,
  updateVisit,
} from '../services/visits/visits';
import { useAction, type Action } from './useAction';
import { useLibraryQuery } from './useLibraryQuery';

export interface ProgressiveTimeline {
  data: TimelineHead | undefined;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

export function useVisits(patientId: string): UseQueryResult<Visit[]> {
  return useLibraryQuery(['visits', patientId], (context) => listVisits(context, patientId));
}

/** Returns the first screenful, and the whole timeline once that has been drawn. */
export function useProgressiveTimeline(patientId: string): ProgressiveTimeline {
  const head = useLibraryQuery(['timelineHead', patientId], (context) =>
    getTimelineHead(context, patientId),
  );
  const whole = useLibraryQuery(
    ['timeline', patientId],
    (context) => getTimeline(context, patientId),
    { isEnabled: head.isFetched },
  );

  const data = useMemo(() => {
    if (whole.data) return { visits: whole.data, firstVisitDate: whole.data.at(-1)?.date };
    // An empty head does not mean an empty timeline, which may hold recovered visits.
    return head.data?.visits.length ? head.data : undefined;
  }, [head.data, whole.data]);
  return { data, error: whole.error, refetch: whole.refetch };
}

/** Updates `visitId`, or adds a visit for `patientId` without one. */
export function useSaveVisit(
  patientId: string,
  visitId: string | undefined,
): Action<[fields: VisitFields], void> {
  return useAction('Could not save the visit', async (context, fields) => {
    await (visitId
      ? updateVisit(context, visitId, fields)
      : createVisit(context, patientId, fields));
  });
}
