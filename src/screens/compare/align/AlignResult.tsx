import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnimatedStyle } from 'react-native-reanimated';

import { ComparisonPane } from '../../../components/comparison/ComparisonPane';
import { Text } from '../../../components/text/Text';
import { getScaleNote, isAligned } from '../../../models/alignment';
import type { ComparedPhoto, Pair } from '../../../models/comparison';
import { getComparisonLayout, getPlacementTransform } from '../../../models/comparisonLayout';
import { MAX_FONT_SCALE } from '../../../theme/tokens';
import { useLayout } from '../../../theme/useLayout';
import type { AlignSession } from './useAlignSession';

const PREVIEW_BOUNDS = { tablet: { width: 240, height: 180 }, phone: { width: 120, height: 112 } };

interface AlignResultProps {
  photos: Pair<ComparedPhoto>;
  session: AlignSession;
}

/** B over A as the points move, beside the advice on where to put them. */
export function AlignResult({
  photos,
  session: { alignment, liveAlignment },
}: AlignResultProps): ReactElement {
  const { isTablet } = useLayout();
  const layout = getComparisonLayout(
    photos,
    { mode: 'overlay' },
    PREVIEW_BOUNDS[isTablet ? 'tablet' : 'phone'],
  );
  const placement = useAnimatedStyle(() => ({
    transform: getPlacementTransform(photos, liveAlignment.get(), layout.photoSizes.a),
  }));
  const status =
    getScaleNote(photos, alignment) ??
    (isAligned(alignment) ? 'B keeps its size' : 'Not aligned yet');

  return (
    <View className="w-full max-w-content flex-row items-center gap-4 self-center rounded-card bg-card p-2 pr-4">
      <View
        role="img"
        aria-label="Result of the alignment"
        className="overflow-hidden rounded-thumbnail"
      >
        <ComparisonPane
          content="overlay"
          photos={photos}
          layout={layout}
          paneStyles={{ placement, opacity: { opacity: 0.5 } }}
          showsAnnotations={false}
          isMagnified={false}
        />
      </View>
      <View className="flex-1 gap-1">
        <Text
          aria-live="polite"
          variant={isTablet ? 'headline' : 'subhead'}
          weight="semibold"
          maxFontSizeMultiplier={MAX_FONT_SCALE.control}
        >
          {status}
        </Text>
        <Text
          variant={isTablet ? 'subhead' : 'footnote'}
          tone="secondary"
          maxFontSizeMultiplier={MAX_FONT_SCALE.control}
        >
          Choose landmarks outside the treated area, such as freckles. Points inside it can hide a
          change in size.
        </Text>
      </View>
    </View>
  );
}
