import type { UseQueryResult } from '@tanstack/react-query';

import type {
  Alignment,
  ComparedPhoto,
  ComparisonSummary,
  ComparisonView,
  Pair,
  PairIds,
} from '../models/comparison';
import type { Comparison } from '../models/records';
import { autoAlignPhotos } from '../services/comparisons/autoAlign';
import {
  deleteComparison,
  getComparedPhotos,
  getComparison,
  getFollowUpPairs,
  listComparisons,
  restoreComparison,
  saveComparison,
} from '../services/comparisons/comparisons';
import { showToast } from '../stores/toastStore';
import { reportError } from './reportError';
import { useAction, type Action } from './useAction';
import { useLibraryQuery } from './useLibraryQuery';

/** Keeps the previous pair while the next one loads, so one component must stay with one patient. */
export function useComparedPhotos({
  mediaAId,
  mediaBId,
}: PairIds): UseQueryResult<Pair<ComparedPhoto>> {
  return useLibraryQuery(
    ['comparedPhotos', mediaAId, mediaBId],
    (context) => getComparedPhotos(context, { mediaAId, mediaBId }),
    {
      keepsPreviousData: true,
    },
  );
}

export function useComparison(id: string | undefined): UseQueryResult<Comparison | null> {
  return useLibraryQuery(['comparison', id], async (context) =>
    id ? getComparison(context, id) : null,
  );
}

export function useComparisons(patientId: string): UseQueryResult<ComparisonSummary[]> {
  return useLibraryQuery(['comparisons', patientId], (context) =>
    listComparisons(context, patientId),
  );
}

export function useFollowUpPairs(mediaIds: string[]): UseQueryResult<Pair<ComparedPhoto>[]> {
  return useLibraryQuery(['followUpPairs', mediaIds], (context) =>
    getFollowUpPairs(context, mediaIds),
  );
}

export function useSaveComparison(): Action<[view: ComparisonView, id?: string], string> {
  return useAction('Could not save the comparison', saveComparison);
}

export function useAutoAlign(): Action<[ids: PairIds], Alignment | null> {
  return useAction('Could not align the photos', autoAlignPhotos);
}

/** Deletes a saved comparison and offers Undo. */
export function useDeleteComparison(): Action<[comparison: Comparison], void> {
  return useAction('Could not delete the comparison', async (context, comparison) => {
    await deleteComparison(context, comparison.id);
    const undoDeletion = () =>
      restoreComparison(context, comparison).catch((error) => reportError('Could not undo', error));
    showToast({ message: 'Comparison deleted', action: { label: 'Undo', onPress: undoDeletion } });
  });
}
