import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS, SHADOWS } from '../../theme/tokens';

const THUMB_TRAVEL = 20;

/** Draws a switch. The row that contains it is the control. */
export function SwitchMark({ isOn }: { isOn: boolean }): ReactElement {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: MOTION_DURATION_MS }) },
    ],
  }));

  return (
    <View
      className={clsx(
        'h-[31px] w-[51px] items-start rounded-full p-0.5',
        isOn ? 'bg-success' : 'bg-separator',
      )}
    >
      <Animated.View style={thumbStyle}>
        <View className="h-[27px] w-[27px] rounded-full bg-white" style={SHADOWS.control} />
      </Animated.View>
    </View>
  );
}
