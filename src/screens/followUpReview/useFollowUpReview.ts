import { queryOptions, useQueries, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '../../hooks/useServices';
import { isAligned } from '../../models/alignment';
import {
  createComparisonView,
  getPairIds,
  NO_ALIGNMENT,
  type Alignment,
  type ComparedPhoto,
  type ComparisonMode,
  type ComparisonView,
  type Pair,
} from '../../models/comparison';
import { autoAlignPhotos } from '../../services/comparisons/autoAlign';
import type { ServiceContext } from '../../services/context';

export type PairStatus = 'aligning' | 'aligned' | 'unmatched' | 'unaligned';

export interface ReviewedPair {
  photos: Pair<ComparedPhoto>;
  view: ComparisonView;
  status: PairStatus;
  isIncluded: boolean;
}

/** What the user decided about one pair. */
interface PairDecision {
  alignment?: Alignment;
  isIncluded?: boolean;
}

interface FollowUpReview {
  pairs: ReviewedPair[];
  hasManualAlignment: boolean;
  decidePair: (pair: ReviewedPair, decision: PairDecision) => void;
  /** Resolves to the pairs as they will be once no included pair is still being aligned. */
  waitForPairs: () => Promise<ReviewedPair[]>;
}

/** A photo that cannot be read counts as no match: the user can still align it by hand. */
function createAlignmentQuery(context: ServiceContext, photos: Pair<ComparedPhoto>) {
  const ids = getPairIds(photos);
  return queryOptions({
    queryKey: ['autoAlignment', ids],
    queryFn: ({ signal }) => autoAlignPhotos(context, ids, signal).catch(() => null),
    gcTime: 0,
  });
}

/** `estimate` is undefined while it is being computed, and null without a confident match. */
function getStatus(estimate: Alignment | null | undefined, decision: PairDecision): PairStatus {
  if (decision.alignment) return isAligned(decision.alignment) ? 'aligned' : 'unaligned';
  if (estimate === undefined) return 'aligning';
  return estimate ? 'aligned' : 'unmatched';
}

/** Aligns `photoPairs` one after another, and holds the user's changes to the result. */
export function useFollowUpReview(
  photoPairs: Pair<ComparedPhoto>[],
  mode: ComparisonMode,
): FollowUpReview {
  const context = useServices();
  const queryClient = useQueryClient();
  const [decisions, setDecisions] = useState<Record<string, PairDecision>>({});
  const estimates = useQueries({
    queries: photoPairs.map((photos) => createAlignmentQuery(context, photos)),
  });

  function reviewPair(
    photos: Pair<ComparedPhoto>,
    estimate: Alignment | null | undefined,
  ): ReviewedPair {
    const decision = decisions[photos.b.id] ?? {};
    const status = getStatus(estimate, decision);
    const alignment = decision.alignment ?? estimate ?? NO_ALIGNMENT;
    const view = { ...createComparisonView(photos.a.id, photos.b.id), mode, ...alignment };
    return { photos, view, status, isIncluded: decision.isIncluded ?? status !== 'unmatched' };
  }

  const pairs = photoPairs.map((photos, index) => reviewPair(photos, estimates[index]?.data));

  async function waitForPair(pair: ReviewedPair): Promise<ReviewedPair> {
    if (pair.status !== 'aligning' || !pair.isIncluded) return pair;
    // Leaving the screen cancels the query, which then rejects.
    const estimate = await queryClient
      .fetchQuery(createAlignmentQuery(context, pair.photos))
      .catch(() => null);
    return reviewPair(pair.photos, estimate);
  }

  return {
    pairs,
    hasManualAlignment: Object.values(decisions).some((decision) => decision.alignment),
    decidePair: ({ photos: { b } }, decision) =>
      setDecisions((current) => ({ ...current, [b.id]: { ...current[b.id], ...decision } })),
    waitForPairs: () => Promise.all(pairs.map(waitForPair)),
  };
}
