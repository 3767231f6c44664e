/** The styles that vary in a comparison. They are worklets, so the live screen animates the same ones. */
import type { ComponentProps } from 'react';
import type { ViewStyle } from 'react-native';
import type Animated from 'react-native-reanimated';

type PaneStyle = ComponentProps<typeof Animated.View>['style'];

export interface PaneStyles {
  zoom?: PaneStyle;
  /** Aligns B. */
  placement: PaneStyle;
  /** Of B, in overlay mode. */
  opacity: PaneStyle;
  /** In slider mode: moves the view that clips A. */
  clip?: PaneStyle;
  /** Moves A back by the same distance, so that only the clipped edge moves. */
  clipContent?: PaneStyle;
}

export function getClipStyle(sliderPos: number, paneWidth: number): ViewStyle {
  'worklet';
  return { transform: [{ translateX: (sliderPos - 1) * paneWidth }] };
}

export function getClipContentStyle(sliderPos: number, paneWidth: number): ViewStyle {
  'worklet';
  return { transform: [{ translateX: (1 - sliderPos) * paneWidth }] };
}
