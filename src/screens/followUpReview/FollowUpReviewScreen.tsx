import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useFollowUpPairs } from '../../hooks/useComparisons';
import { usePatient } from '../../hooks/useRecords';
import { useRouteParams } from '../../hooks/useRouteParams';
import { PairReview } from './PairReview';

export function FollowUpReviewScreen(): ReactElement {
  const { patientId, mediaIds } = useRouteParams('FollowUpReview');
  const navigation = useNavigation();
  const patientName = usePatient(patientId).data?.displayName;
  const pairs = useFollowUpPairs(mediaIds);

  if (pairs.data?.length)
    return <PairReview patientId={patientId} patientName={patientName} photoPairs={pairs.data} />;

  return (
    <Screen>
      <ScreenHeader
        title="Follow-up"
        subtitle={patientName}
        backIcon="close"
        onBack={navigation.goBack}
      />
      {pairs.isError ? (
        <ErrorState title="Could not load the pairs" error={pairs.error} onRetry={pairs.refetch} />
      ) : pairs.isPending ? (
        <ListSkeleton label="Loading the pairs" leading="thumbnail" />
      ) : (
        <EmptyState
          icon="compare"
          title="Nothing to pair"
          message="Your photos are saved. None of them has an earlier photo to compare with."
          action={{ label: 'Back to patient', onPress: navigation.goBack }}
        />
      )}
    </Screen>
  );
}
