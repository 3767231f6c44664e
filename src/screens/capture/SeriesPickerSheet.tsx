import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '../../components/feedback/Banner';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { Sheet } from '../../components/overlays/Sheet';
import { useCustomSeries } from '../../hooks/useSeries';
import { STANDARD_SERIES, type Series } from '../../models/series';
import type { ShotPlan } from '../../models/shotPlan';
import { SeriesRow } from '../shared/SeriesRow';

interface SeriesPickerSheetProps {
  plan: ShotPlan | undefined;
  onSelect: (series: Series | null) => void;
  onClose: () => void;
}

export function SeriesPickerSheet({
  plan,
  onSelect,
  onClose,
}: SeriesPickerSheetProps): ReactElement {
  const navigation = useNavigation();
  const customSeries = useCustomSeries();

  function renderRow(series: Series): ReactElement {
    return (
      <SeriesRow
        key={series.id}
        series={series}
        accessory="check"
        isChecked={series.id === plan?.seriesId}
        onPress={() => onSelect(series)}
      />
    );
  }

  function openSettings(): void {
    onClose();
    navigation.navigate('SeriesSettings');
  }

  return (
    <Sheet title="Series" onClose={onClose}>
      <ListGroup
        footer={
          plan?.seriesId === null
            ? 'Any choice here ends the repeat of the earlier visit.'
            : undefined
        }
      >
        <ListRow
          title="No series"
          accessory="check"
          isChecked={!plan}
          onPress={() => onSelect(null)}
        />
      </ListGroup>
      <ListGroup header="Built in">{STANDARD_SERIES.map(renderRow)}</ListGroup>
      {customSeries.isError && (
        <Banner
          variant="warning"
          message="Your own series could not be loaded."
          action={{ label: 'Try again', onPress: customSeries.refetch }}
        />
      )}
      <ListGroup header="Your series">
        {customSeries.data?.map(renderRow)}
        <ListRow title="Add or edit series" tone="action" onPress={openSettings} />
      </ListGroup>
    </Sheet>
  );
}
