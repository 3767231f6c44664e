import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { SHADOWS } from '../../theme/tokens';
import { useAdjustableProps, type AdjustableOptions } from './useAdjustableProps';

const THUMB_SIZE = 24;

const VARIANT_CLASSES = {
  action: { track: 'bg-separator', fill: 'bg-action' },
  glass: { track: 'bg-white/30', fill: 'bg-white' },
};

interface SliderProps extends AdjustableOptions {
  variant?: keyof typeof VARIANT_CLASSES;
  className?: string;
}

/** Writes `value` on the UI thread while it is dragged. */
export function Slider({ variant = 'action', className, ...options }: SliderProps): ReactElement {
  const { value, onChangeEnd } = options;
  const adjustableProps = useAdjustableProps(options);
  const travel = useSharedValue(0);

  function moveThumb({ x }: { x: number }): void {
    'worklet';
    if (travel.get() > 0) value.set(clamp((x - THUMB_SIZE / 2) / travel.get(), 0, 1));
  }

  const pan = Gesture.Pan()
    .withTestId('slider')
    .minDistance(0)
    .onBegin(moveThumb)
    .onUpdate(moveThumb)
    .onFinalize(() => {
      if (onChangeEnd) scheduleOnRN(onChangeEnd, value.get());
    });

  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (value.get() - 1) * travel.get() - THUMB_SIZE / 2 }],
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: value.get() * travel.get() }],
  }));

  return (
    <GestureDetector gesture={pan}>
      <View
        {...adjustableProps}
        collapsable={false}
        onLayout={(event) => travel.set(event.nativeEvent.layout.width - THUMB_SIZE)}
        className={clsx('h-11 min-w-20 justify-center', className)}
      >
        <View className={clsx('h-1 overflow-hidden rounded-full', VARIANT_CLASSES[variant].track)}>
          <Animated.View style={[StyleSheet.absoluteFill, fillStyle]}>
            <View className={clsx('flex-1', VARIANT_CLASSES[variant].fill)} />
          </Animated.View>
        </View>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  thumb: {
    ...SHADOWS.thumb,
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: THUMB_SIZE / 2,
    backgroundColor: 'white',
  },
});
