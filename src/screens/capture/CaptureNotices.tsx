import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Badge } from '../../components/feedback/Badge';
import { Icon } from '../../components/icons/Icon';
import { Text } from '../../components/text/Text';
import { LOW_CAPACITY_COUNT } from '../../models/capture';
import { formatDate, type CalendarDate } from '../../models/dates';
import { getDisplayedSize } from '../../models/geometry';
import type { MediaItem } from '../../models/records';
import { formatCount } from '../../models/text';
import { MAX_FONT_SCALE } from '../../theme/tokens';
import { useLayout } from '../../theme/useLayout';

interface CaptureNoticesProps {
  olderVisitDate: CalendarDate | null;
  remainingCapacity: number;
  reference: MediaItem | null;
}

function isTurnedAgainstFrame(reference: MediaItem, isLandscape: boolean): boolean {
  const { width, height } = getDisplayedSize(reference);
  return isLandscape ? width < height : width > height;
}

export function CaptureNotices({
  olderVisitDate,
  remainingCapacity,
  reference,
}: CaptureNoticesProps): ReactElement {
  const { isLandscape } = useLayout();
  return (
    <>
      {olderVisitDate && (
        <View className="min-h-[34px] max-w-full flex-row items-center gap-1.5 rounded-full bg-active px-3.5">
          <Icon name="calendar" size={17} tone="black" />
          <Text
            variant="subhead"
            weight="semibold"
            tone="black"
            maxFontSizeMultiplier={MAX_FONT_SCALE.control}
            className="shrink"
          >
            Saving to the visit of {formatDate(olderVisitDate)}
          </Text>
        </View>
      )}
      {remainingCapacity <= LOW_CAPACITY_COUNT && (
        <Badge
          variant="glass"
          icon="star"
          label={
            remainingCapacity === 0
              ? 'No free captures left'
              : `${formatCount(remainingCapacity, 'free capture')} left`
          }
        />
      )}
      {reference && isTurnedAgainstFrame(reference, isLandscape) && (
        <Badge variant="glass" icon="rotate" label="Turn the device to match the reference" />
      )}
    </>
  );
}
