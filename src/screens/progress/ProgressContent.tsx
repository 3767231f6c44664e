import { useNavigation } from '@react-navigation/native';
import { clsx } from 'clsx';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../../components/buttons/Chip';
import { EmptyState } from '../../components/feedback/EmptyState';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { CardGrid } from '../../components/lists/CardGrid';
import { Menu } from '../../components/overlays/Menu';
import { Text } from '../../components/text/Text';
import { MEASUREMENT_NAMES, type MeasurementKind } from '../../models/measurement';
import { getProgressPoints, type LocationProgress } from '../../models/progress';
import { useLayout } from '../../theme/useLayout';
import { ProgressPhotoCard } from './ProgressPhotoCard';
import { ProgressSummary } from './ProgressSummary';

const KIND_OPTIONS = (['length', 'area'] as const).map((value) => ({
  value,
  label: MEASUREMENT_NAMES[value],
}));

interface ProgressContentProps {
  patientId: string;
  groups: LocationProgress[];
}

export function ProgressContent({ patientId, groups }: ProgressContentProps): ReactElement {
  const navigation = useNavigation();
  const { isTablet } = useLayout();
  const [locationId, setLocationId] = useState(groups[0]?.location.id);
  const [chosenKind, setChosenKind] = useState<MeasurementKind | null>(null);
  const group = groups.find(({ location }) => location.id === locationId) ?? groups[0];

  if (!group) {
    return (
      <EmptyState
        icon="chart"
        title="Nothing to measure yet"
        message="Take a photo with a ruler beside the lesion. Then set its scale in Annotate, and draw a ruler line or an outline."
        action={{
          label: 'Take a photo',
          icon: 'camera',
          onPress: () => navigation.navigate('Capture', { patientId }),
        }}
      />
    );
  }

  const pointsByKind = {
    length: getProgressPoints(group.photos, 'length'),
    area: getProgressPoints(group.photos, 'area'),
  };
  const kind =
    chosenKind ?? (pointsByKind.area.length > pointsByKind.length.length ? 'area' : 'length');
  const locationItems = groups.map(({ location }) => ({
    label: location.name,
    isChecked: location === group.location,
    onPress: () => setLocationId(location.id),
  }));

  const header = (
    <View className={clsx('gap-3 pb-3', isTablet ? 'px-6' : 'px-4')}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <Menu label="Location" items={locationItems}>
          {(openMenu) => (
            <Chip
              icon="location"
              label={group.location.name}
              aria-label={`Location, ${group.location.name}`}
              hasChevron
              onPress={openMenu}
            />
          )}
        </Menu>
        <SegmentedControl
          label="Measurement"
          fitsContent
          options={KIND_OPTIONS}
          value={kind}
          onChange={setChosenKind}
        />
      </View>
      <ProgressSummary kind={kind} points={pointsByKind[kind]} />
      <Text role="heading" variant="title3" className="pt-3">
        Photos
      </Text>
    </View>
  );

  return (
    <CardGrid
      items={group.photos}
      minCardWidth={isTablet ? 200 : 140}
      header={header}
      renderCard={(photo, width) => (
        <ProgressPhotoCard
          photo={photo}
          kind={kind}
          width={width}
          onPress={() => navigation.navigate('AnnotationEditor', { mediaId: photo.id })}
        />
      )}
    />
  );
}
