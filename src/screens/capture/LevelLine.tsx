import { useEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { usePlatform } from '../../platform/PlatformContext';
import { useThemeColors } from '../../theme/ThemeProvider';

const LEVEL_TOLERANCE_DEGREES = 1;
const SMOOTHING_DURATION_MS = 100;

/** Follows the horizon, turns yellow when the device is level, and hides while it lies flat. */
export function LevelLine(): ReactElement {
  const { motion } = usePlatform();
  const levelColor = useThemeColors().active;
  const rollDegrees = useSharedValue(0);
  const isUpright = useSharedValue(false);

  useEffect(
    () =>
      motion.subscribeToRoll((degrees) => {
        isUpright.set(degrees !== null);
        if (degrees !== null)
          rollDegrees.set(withTiming(degrees, { duration: SMOOTHING_DURATION_MS }));
      }),
    [motion, isUpright, rollDegrees],
  );

  const lineStyle = useAnimatedStyle(() => ({
    opacity: isUpright.get() ? 1 : 0,
    backgroundColor: Math.abs(rollDegrees.get()) <= LEVEL_TOLERANCE_DEGREES ? levelColor : 'white',
    transform: [{ rotate: `${-rollDegrees.get()}deg` }],
  }));

  return <Animated.View testID="level-line" style={[styles.line, lineStyle]} />;
}

const styles = StyleSheet.create({
  line: {
    position: 'absolute',
    top: '50%',
    left: '28%',
    right: '28%',
    height: 2,
    marginTop: -1,
    borderRadius: 1,
    zIndex: 1,
    pointerEvents: 'none',
  },
});
