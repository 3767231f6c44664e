import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner } from '../../components/feedback/Banner';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { Text } from '../../components/text/Text';
import { MODE_OPTIONS, type ComparisonMode } from '../../models/comparison';
import { useLayout } from '../../theme/useLayout';
import type { PairStatus, ReviewedPair } from './useFollowUpReview';

interface ReviewSummaryProps {
  pairs: ReviewedPair[];
  mode: ComparisonMode;
  isDisabled: boolean;
  onChangeMode: (mode: ComparisonMode) => void;
}

export function ReviewSummary({
  pairs,
  mode,
  isDisabled,
  onChangeMode,
}: ReviewSummaryProps): ReactElement {
  const { isTablet } = useLayout();
  const countPairs = (status: PairStatus) => pairs.filter((pair) => pair.status === status).length;
  const finishedCount = pairs.length - countPairs('aligning');
  const isAligning = finishedCount < pairs.length;

  return (
    <View className={clsx('gap-3 pb-3 pt-1', isTablet ? 'px-6' : 'px-4')}>
      <View className={clsx('gap-x-6 gap-y-2', isTablet && 'flex-row items-center')}>
        <View className={clsx('gap-2', isTablet && 'flex-1')}>
          <Text aria-live="polite" variant="title2">
            {isAligning
              ? `Aligning ${finishedCount + 1} of ${pairs.length}…`
              : `${countPairs('aligned')} of ${pairs.length} aligned`}
          </Text>
          {isAligning && (
            <ProgressBar label="Aligning the pairs" progress={finishedCount / pairs.length} />
          )}
        </View>
        <SegmentedControl
          label="Layout"
          fitsContent={isTablet}
          options={MODE_OPTIONS}
          value={mode}
          isDisabled={isDisabled}
          onChange={onChangeMode}
        />
      </View>
      {countPairs('unmatched') > 0 && (
        <Banner
          variant="warning"
          message="A pair without a confident match is left out. Align it by hand, or tick it to save it as it is."
        />
      )}
    </View>
  );
}
