import { useState } from 'react';
import type { ViewStyle } from 'react-native';
import {
  Gesture,
  type PanGesture,
  type PinchGesture,
  type TapGesture,
} from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '../../models/geometry';
import {
  FULL_VIEWPORT,
  getContentPoint,
  getViewportTransform,
  moveViewport,
  type Viewport,
  type ZoomBounds,
} from '../../models/viewport';
import { MOTION_DURATION_MS } from '../../theme/tokens';

const DOUBLE_TAP_SCALE = 2;
const MAX_TAP_DISTANCE = 16;
const ORIGIN = { x: 0, y: 0 };

interface ZoomOptions extends ZoomBounds {
  /** Holds the zoom when the caller must read it or outlive this hook. */
  viewport?: SharedValue<Viewport>;
}

interface ZoomGestures {
  /** Two fingers zoom and move the content. */
  pinch: PinchGesture;
  /** One finger moves the content. It is enabled only while zoomed, which leaves swipes to a pager. */
  pan: PanGesture;
  doubleTap: TapGesture;
}

interface Zoom {
  viewport: SharedValue<Viewport>;
  /** React state: it changes when the zoom leaves or returns to 1×, never per frame. */
  isZoomed: boolean;
  /** For each `Animated.View` of `contentSize` that is centered in a container. */
  zoomStyle: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  /** Returns new gestures for the detector of one container. Linked panes each call it. */
  createGestures: () => ZoomGestures;
  /** A worklet. Maps a point of the container to the unzoomed content. */
  convertToContentPoint: (containerPoint: Point) => Point;
  resetZoom: () => void;
}

/** Pinch, pan and double-tap zoom that run on the UI thread. */
export function useZoom({
  containerSize,
  contentSize,
  viewport: givenViewport,
}: ZoomOptions): Zoom {
  const ownViewport = useSharedValue(FULL_VIEWPORT);
  const viewport = givenViewport ?? ownViewport;
  const previousFocalPoint = useSharedValue(ORIGIN);
  const [isZoomed, setIsZoomed] = useState(false);
  const bounds = { containerSize, contentSize };

  useAnimatedReaction(
    () => viewport.get().scale > 1,
    (current, previous) => {
      if (current !== (previous ?? false)) scheduleOnRN(setIsZoomed, current);
    },
  );

  const zoomStyle = useAnimatedStyle<ViewStyle>(() => ({
    transform: getViewportTransform(viewport.get(), contentSize),
  }));

  function createGestures(): ZoomGestures {
    const pinch = Gesture.Pinch()
      .withTestId('zoom-pinch')
      .onStart((event) => previousFocalPoint.set({ x: event.focalX, y: event.focalY }))
      .onChange((event) => {
        // The focal point jumps to the remaining finger when the other one lifts.
        if (event.numberOfPointers < 2) return;
        const focalPoint = { x: event.focalX, y: event.focalY };
        const scale = viewport.get().scale * event.scaleChange;
        viewport.set(
          moveViewport(viewport.get(), bounds, scale, previousFocalPoint.get(), focalPoint),
        );
        previousFocalPoint.set(focalPoint);
      });
    const pan = Gesture.Pan()
      .withTestId('zoom-pan')
      .enabled(isZoomed)
      .maxPointers(1)
      .onChange((event) => {
        const change = { x: event.changeX, y: event.changeY };
        viewport.set(moveViewport(viewport.get(), bounds, viewport.get().scale, ORIGIN, change));
      });
    const doubleTap = Gesture.Tap()
      .withTestId('zoom-double-tap')
      .numberOfTaps(2)
      .maxDistance(MAX_TAP_DISTANCE)
      .onEnd(({ x, y }) => {
        const scale = viewport.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE;
        const target = moveViewport(viewport.get(), bounds, scale, { x, y }, { x, y });
        viewport.set(withTiming({ ...target }, { duration: MOTION_DURATION_MS }));
      });
    return { pinch, pan, doubleTap };
  }

  function convertToContentPoint(containerPoint: Point): Point {
    'worklet';
    return getContentPoint(viewport.get(), bounds, containerPoint);
  }

  return {
    viewport,
    isZoomed,
    zoomStyle,
    createGestures,
    convertToContentPoint,
    resetZoom: () => viewport.set(FULL_VIEWPORT),
  };
}
