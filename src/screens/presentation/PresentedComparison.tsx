import type { ReactElement } from 'react';

import { LiveComparison } from '../../components/comparison/LiveComparison';
import { useComparisonControls } from '../../components/comparison/useComparisonControls';
import { ErrorState } from '../../components/feedback/ErrorState';
import { Skeleton } from '../../components/feedback/Skeleton';
import { useComparedPhotos } from '../../hooks/useComparisons';
import type { ComparisonView } from '../../models/comparison';
import type { Size } from '../../models/geometry';
import { DownloadStatus } from '../shared/DownloadStatus';

interface PresentedComparisonProps {
  view: ComparisonView;
  bounds: Size;
}

/** What the patient moves here is not saved. */
export function PresentedComparison({ view, bounds }: PresentedComparisonProps): ReactElement {
  const controls = useComparisonControls(view);
  const photos = useComparedPhotos(view);
  if (photos.isError)
    return (
      <ErrorState
        title="Could not show these photos"
        error={photos.error}
        onRetry={photos.refetch}
      />
    );
  if (photos.isPending) return <Skeleton className="flex-1 rounded-card" />;
  return (
    <>
      <LiveComparison view={view} photos={photos.data} controls={controls} bounds={bounds} />
      <DownloadStatus item={photos.data.a} />
      <DownloadStatus item={photos.data.b} />
    </>
  );
}
