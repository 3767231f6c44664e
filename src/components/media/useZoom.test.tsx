import { render, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { makeMutable, type SharedValue } from 'react-native-reanimated';

import { FULL_VIEWPORT, type Viewport } from '../../models/viewport';
import { useZoom } from './useZoom';

const SIZE = { width: 400, height: 300 };

function ZoomableView({ viewport }: { viewport: SharedValue<Viewport> }): ReactElement {
  const { pinch, pan } = useZoom({
    containerSize: SIZE,
    contentSize: SIZE,
    viewport,
  }).createGestures();
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <View collapsable={false} />
    </GestureDetector>
  );
}

it('zooms about the fingers', () => {
  const viewport = makeMutable(FULL_VIEWPORT);
  render(<ZoomableView viewport={viewport} />);
  const fingers = { focalX: 0, focalY: 0, numberOfPointers: 2 };

  fireGestureHandler(
    getByGestureTestId('zoom-pinch'),
    [1, 1, 3].map((scale) => ({ ...fingers, scale })),
  );

  expect(viewport.get()).toEqual({ scale: 3, offsetX: 1, offsetY: 1 });
});

it('leaves one-finger drags to other gestures until it is zoomed', async () => {
  const viewport = makeMutable(FULL_VIEWPORT);
  render(<ZoomableView viewport={viewport} />);
  expect(getByGestureTestId('zoom-pan').config.enabled).toBe(false);

  viewport.set({ ...FULL_VIEWPORT, scale: 2 });

  await waitFor(() => expect(getByGestureTestId('zoom-pan').config.enabled).toBe(true));
});
