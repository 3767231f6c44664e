import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';

import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useComparison } from '../../hooks/useComparisons';
import { usePatient, useTimeline } from '../../hooks/useRecords';
import { useRouteParams } from '../../hooks/useRouteParams';
import { useTagNames, useTags } from '../../hooks/useTags';
import { createComparisonView, type ComparisonView } from '../../models/comparison';
import { chooseDefaultPair, listComparablePhotos } from '../../models/comparisonPairs';
import { CompareWorkspace } from './CompareWorkspace';

/** Finds the comparison to open, and shows every state before there is one. */
export function CompareScreen(): ReactElement {
  const { patientId, comparisonId, mediaAId, mediaBId } = useRouteParams('Compare');
  const navigation = useNavigation();
  const patient = usePatient(patientId);
  const timeline = useTimeline(patientId);
  const locations = useTags('location');
  const savedComparison = useComparison(comparisonId);
  const locationNames = useTagNames('location');
  const photos = useMemo(() => listComparablePhotos(timeline.data ?? []), [timeline.data]);
  const [initialView, setInitialView] = useState<ComparisonView | null>(null);

  const queries = [patient, timeline, locations, savedComparison];
  const failedQuery = queries.find((query) => query.isError);
  const isLoaded = queries.every((query) => query.isSuccess);
  const patientName = patient.data?.displayName;

  function findInitialView(): ComparisonView | null {
    if (savedComparison.data) return savedComparison.data;
    const ids =
      mediaAId && mediaBId
        ? { mediaAId, mediaBId }
        : chooseDefaultPair(photos, locationNames, mediaAId ?? mediaBId);
    return ids && createComparisonView(ids.mediaAId, ids.mediaBId);
  }

  // Chosen once, so that a photo which arrives later does not replace the pair on screen.
  const foundView = isLoaded && !initialView ? findInitialView() : null;
  if (foundView) setInitialView(foundView);

  if (initialView && photos.length > 1) {
    return (
      <CompareWorkspace
        patientId={patientId}
        patientName={patientName}
        initialView={initialView}
        comparisonId={savedComparison.data?.id}
        availablePhotos={photos}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={patientName} onBack={navigation.goBack} />
      {failedQuery ? (
        <ErrorState
          title="Could not load the photos"
          error={failedQuery.error}
          onRetry={failedQuery.refetch}
        />
      ) : isLoaded ? (
        <EmptyState
          icon="compare"
          title="Two photos are needed"
          message={`This patient has ${photos.length === 0 ? 'no photos yet' : 'one photo so far'}. Videos cannot be compared.`}
          action={{
            label: 'Capture a photo',
            icon: 'camera',
            onPress: () => navigation.navigate('Capture', { patientId }),
          }}
        />
      ) : (
        <Skeleton className="mx-4 mb-24 flex-1 rounded-card" />
      )}
    </Screen>
  );
}
