import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ErrorState } from '../../components/feedback/ErrorState';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { Page } from '../../components/layout/Page';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useCustomSeries } from '../../hooks/useSeries';
import { STANDARD_SERIES, type Series } from '../../models/series';
import { SeriesRow } from '../shared/SeriesRow';
import { SeriesFormSheet } from './SeriesFormSheet';

export function SeriesSettingsScreen(): ReactElement {
  const navigation = useNavigation();
  const customSeries = useCustomSeries();
  const [openForm, setOpenForm] = useState<{ series?: Series } | null>(null);

  return (
    <Page
      title="Series"
      subtitle="Sets of views that Capture takes in order."
      onBack={navigation.goBack}
    >
      {customSeries.isError ? (
        <ErrorState
          title="Could not load your series"
          error={customSeries.error}
          onRetry={customSeries.refetch}
        />
      ) : customSeries.isPending ? (
        <ListSkeleton label="Loading your series" leading="thumbnail" rowCount={2} />
      ) : (
        <ListGroup
          header="Your series"
          footer={
            customSeries.data.length === 0
              ? 'Add the views that you take for a procedure, and none is forgotten.'
              : undefined
          }
        >
          {customSeries.data.map((series) => (
            <SeriesRow key={series.id} series={series} onPress={() => setOpenForm({ series })} />
          ))}
          <ListRow title="Add series" tone="action" onPress={() => setOpenForm({})} />
        </ListGroup>
      )}
      <ListGroup header="Built in">
        {STANDARD_SERIES.map((series) => (
          <SeriesRow key={series.id} series={series} />
        ))}
      </ListGroup>
      {openForm && (
        <SeriesFormSheet
          series={openForm.series}
          customSeries={customSeries.data ?? []}
          onClose={() => setOpenForm(null)}
        />
      )}
    </Page>
  );
}
