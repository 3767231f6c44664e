import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';

import { clampValue, type Size } from '../../models/geometry';
import { SHADOWS } from '../../theme/tokens';
import { Icon } from '../icons/Icon';
import { useAdjustableProps } from '../inputs/useAdjustableProps';

const GRIP_SIZE = 44;
/** The grip's center, as a fraction of the pane's height. It stays clear of a centered lesion. */
const GRIP_POSITION = 0.84;

interface DividerGripProps {
  sliderPos: SharedValue<number>;
  paneSize: Size;
}

export function DividerGrip({
  sliderPos,
  paneSize: { width, height },
}: DividerGripProps): ReactElement {
  const adjustableProps = useAdjustableProps({ value: sliderPos, label: 'Divider' });
  /** Where the finger would be, in the window, with the divider at the left edge. */
  const originX = useSharedValue(0);

  const pan = Gesture.Pan()
    .withTestId('divider')
    .minDistance(0)
    .onBegin((event) => originX.set(event.absoluteX - sliderPos.get() * width))
    .onUpdate((event) =>
      sliderPos.set(clampValue((event.absoluteX - originX.get()) / width, 0, 1)),
    );

  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampValue(sliderPos.get() * width - GRIP_SIZE / 2, 0, width - GRIP_SIZE) },
    ],
  }));

  return (
    <GestureDetector gesture={pan}>
      <Animated.View
        style={[styles.grip, { top: height * GRIP_POSITION - GRIP_SIZE / 2 }, positionStyle]}
      >
        <View
          {...adjustableProps}
          className="flex-1 items-center justify-center rounded-full bg-white"
          style={SHADOWS.thumb}
        >
          <Icon name="grip" size={20} tone="black" />
        </View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  grip: { position: 'absolute', left: 0, width: GRIP_SIZE, height: GRIP_SIZE },
});
