import { useEffect, type ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '../../theme/tokens';

const TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };

interface AppearProps extends Pick<ViewProps, 'style' | 'children'> {
  /** The vertical distance from which the view moves into place. */
  startOffset?: number;
  startOpacity?: number;
  /** Added to the vertical position. */
  dragOffset?: SharedValue<number>;
}

/** Fades and slides in on mount, unless Reduce Motion is on. */
export function Appear({
  startOffset = 0,
  startOpacity = 0,
  dragOffset,
  style,
  children,
}: AppearProps): ReactElement {
  const remaining = useSharedValue(useReducedMotion() ? 0 : 1);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - remaining.get() * (1 - startOpacity),
    transform: [{ translateY: remaining.get() * startOffset + (dragOffset?.get() ?? 0) }],
  }));

  useEffect(() => {
    if (remaining.get() > 0) remaining.set(withTiming(0, TIMING));
  }, [remaining]);

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
