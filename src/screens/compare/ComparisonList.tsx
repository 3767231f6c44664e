import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';

import { EmptyState } from '../../components/feedback/EmptyState';
import { ErrorState } from '../../components/feedback/ErrorState';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { CardGrid } from '../../components/lists/CardGrid';
import { useComparisons, useDeleteComparison } from '../../hooks/useComparisons';
import { useTagNames } from '../../hooks/useTags';
import type { ComparisonSummary } from '../../models/comparison';
import { formatViewTitle } from '../../models/comparisonPairs';
import { ComparisonCard } from './ComparisonCard';

const MIN_CARD_WIDTH = 320;

interface ComparisonListProps {
  patientId: string;
  /** Scrolls with the list. */
  header: ReactElement;
  onScroll: ScrollViewProps['onScroll'];
}

/** A patient's saved comparisons, newest first. */
export function ComparisonList({ patientId, header, onScroll }: ComparisonListProps): ReactElement {
  const navigation = useNavigation();
  const comparisons = useComparisons(patientId);
  const deleteComparison = useDeleteComparison();
  const locationNames = useTagNames('location');

  function renderCard(summary: ComparisonSummary, width: number): ReactElement {
    const { comparison } = summary;
    return (
      <ComparisonCard
        summary={summary}
        title={formatViewTitle(summary.b, locationNames)}
        width={width}
        onOpen={() => navigation.navigate('Compare', { patientId, comparisonId: comparison.id })}
        onPresent={() =>
          navigation.navigate('Presentation', {
            content: { kind: 'comparisons', views: [comparison] },
          })
        }
        onDelete={() => deleteComparison.run(comparison)}
      />
    );
  }

  function renderPlaceholder(): ReactElement {
    if (comparisons.isError)
      return (
        <ErrorState
          title="Could not load the comparisons"
          error={comparisons.error}
          onRetry={comparisons.refetch}
        />
      );
    if (comparisons.isPending)
      return <ListSkeleton label="Loading comparisons" leading="thumbnail" rowCount={3} />;
    return (
      <EmptyState
        icon="compare"
        title="No saved comparisons"
        message="Compare two photos and save the result to keep it here."
        action={{
          label: 'Compare photos',
          icon: 'compare',
          onPress: () => navigation.navigate('Compare', { patientId }),
        }}
      />
    );
  }

  return (
    <CardGrid
      items={comparisons.data ?? []}
      minCardWidth={MIN_CARD_WIDTH}
      renderCard={renderCard}
      header={header}
      onScroll={onScroll}
      placeholder={renderPlaceholder()}
    />
  );
}
