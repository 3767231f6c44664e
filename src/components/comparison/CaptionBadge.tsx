import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  interpolate,
  useAnimatedStyle,
  type DerivedValue,
} from 'react-native-reanimated';

import type { PhotoCaption, Side } from '../../models/comparison';
import { MAX_FONT_SCALE } from '../../theme/tokens';
import { Badge } from '../feedback/Badge';
import { Text } from '../text/Text';

/** The badge fades out while its photo's share of the pane falls through this range. */
const FADE_RANGE = [0.12, 0.26];

interface CaptionBadgeProps {
  side: Side;
  caption: PhotoCaption;
  /** From 0 to 1: how much of the pane shows A. */
  shareOfA: DerivedValue<number>;
  /** Puts the badge at the right edge. */
  isTrailing: boolean;
  isCompact: boolean;
  /** Shown below the caption. It does not fade. */
  note: string | null;
}

export function CaptionBadge({
  side,
  caption,
  shareOfA,
  isTrailing,
  isCompact,
  note,
}: CaptionBadgeProps): ReactElement {
  const fadeStyle = useAnimatedStyle(() => {
    const share = side === 'a' ? shareOfA.get() : 1 - shareOfA.get();
    return { opacity: interpolate(share, FADE_RANGE, [0, 1], 'clamp') };
  });
  return (
    <View style={[styles.column, isTrailing && styles.trailing]}>
      <Animated.View style={fadeStyle}>
        <View
          accessible
          className={clsx('rounded-thumbnail bg-card px-2.5 py-1.5', isTrailing && 'items-end')}
        >
          <Text
            variant="footnote"
            weight="semibold"
            tone={caption.title === 'After' ? 'action' : 'label'}
            maxFontSizeMultiplier={MAX_FONT_SCALE.control}
          >
            {caption.title}
          </Text>
          <Text
            variant="caption"
            tone="secondary"
            maxFontSizeMultiplier={MAX_FONT_SCALE.control}
            className={clsx(isTrailing && 'text-right')}
          >
            {isCompact ? caption.date : caption.detail}
          </Text>
        </View>
      </Animated.View>
      {note && <Badge variant="glass" icon="info" label={note} className="max-w-full" />}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    top: 10,
    left: 10,
    right: 10,
    gap: 6,
    alignItems: 'flex-start',
    pointerEvents: 'none',
  },
  trailing: { alignItems: 'flex-end' },
});
