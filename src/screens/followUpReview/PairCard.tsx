import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { Touchable } from '../../components/buttons/Touchable';
import { ComparisonPicture } from '../../components/comparison/ComparisonPicture';
import { Badge } from '../../components/feedback/Badge';
import { CheckboxMark } from '../../components/inputs/CheckboxMark';
import { Text } from '../../components/text/Text';
import { getScaleNote } from '../../models/alignment';
import { getCaptions, type ComparedPhoto } from '../../models/comparison';
import { getComparisonAspectRatio } from '../../models/comparisonLayout';
import type { PairStatus, ReviewedPair } from './useFollowUpReview';

const PADDING = 12;
const MAX_PICTURE_HEIGHT = 260;

const STATUS_BADGES: Record<PairStatus, ComponentProps<typeof Badge>> = {
  aligning: { label: 'Aligning…', variant: 'neutral' },
  aligned: { label: 'Aligned', variant: 'success', icon: 'check' },
  unmatched: { label: 'No confident match', variant: 'warning', icon: 'warning' },
  unaligned: { label: 'Not aligned', variant: 'neutral' },
};

/** A photo without a `fileUri` is drawn from its thumbnail. */
function omitOriginal(photo: ComparedPhoto): ComparedPhoto {
  return { ...photo, fileUri: null };
}

interface PairCardProps {
  pair: ReviewedPair;
  title: string;
  width: number;
  isDisabled: boolean;
  onToggle: () => void;
  onAdjust: () => void;
}

export function PairCard({
  pair,
  title,
  width,
  isDisabled,
  onToggle,
  onAdjust,
}: PairCardProps): ReactElement {
  const { photos, view, status, isIncluded } = pair;
  const captions = getCaptions(photos);
  const pictureWidth = width - 2 * PADDING;
  const height = Math.min(
    MAX_PICTURE_HEIGHT,
    pictureWidth / getComparisonAspectRatio(photos, view),
  );
  const adjustLabel = status === 'unmatched' ? 'Align by hand' : 'Adjust';

  return (
    <View className="gap-2 rounded-card bg-card pb-2" style={{ width, paddingHorizontal: PADDING }}>
      <Touchable
        role="checkbox"
        aria-checked={isIncluded}
        aria-label={`Include ${title}`}
        isDisabled={isDisabled}
        onPress={onToggle}
        className="flex-row items-center gap-3 pt-3"
      >
        <CheckboxMark isChecked={isIncluded} />
        <View className="flex-1">
          <Text variant="subhead" weight="semibold" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="footnote" tone="secondary" numberOfLines={2}>
            {captions.a.detail} and {captions.b.detail}
          </Text>
        </View>
      </Touchable>
      <View className="self-center overflow-hidden rounded-thumbnail">
        <ComparisonPicture
          view={view}
          photos={{ a: omitOriginal(photos.a), b: omitOriginal(photos.b) }}
          size={{ width: pictureWidth, height }}
        />
      </View>
      <View className="flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Badge {...STATUS_BADGES[status]} />
          <Text variant="footnote" tone="secondary">
            {getScaleNote(photos, view)}
          </Text>
        </View>
        <Button
          variant="plain"
          size="small"
          icon="align"
          label={adjustLabel}
          aria-label={`${adjustLabel}: ${title}`}
          isDisabled={isDisabled}
          onPress={onAdjust}
        />
      </View>
    </View>
  );
}
