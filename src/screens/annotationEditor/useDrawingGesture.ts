import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '../../models/geometry';
import { extendTrace } from '../../models/layerDrag';

const DRAG_THRESHOLD = 4;

/** Called on the JavaScript thread, once each per gesture. Points are pixels of the stored file. */
export interface TouchHandlers {
  onTap: (point: Point) => void;
  onDragStart: (start: Point) => void;
  onDragEnd: (start: Point, trace: Point[]) => void;
  onDragCancel: () => void;
}

interface DrawingGesture {
  gesture: ComposedGesture;
  /** The finger's path, which grows on the UI thread. */
  trace: SharedValue<Point[]>;
}

/** One finger taps or drags. A second finger cancels the drag and leaves the touch to the zoom. */
export function useDrawingGesture(
  convertToPhotoPoint: (containerPoint: Point) => Point,
  { onTap, onDragStart, onDragEnd, onDragCancel }: TouchHandlers,
): DrawingGesture {
  const trace = useSharedValue<Point[]>([]);
  const isMultiTouch = useSharedValue(false);

  // `maxPointers(1)` would not do: iOS then ignores the second finger and goes on drawing.
  const pan = Gesture.Pan()
    .withTestId('draw-pan')
    .minDistance(DRAG_THRESHOLD)
    .onTouchesDown(({ numberOfTouches }) => {
      isMultiTouch.set(numberOfTouches > 1);
      if (numberOfTouches > 1) scheduleOnRN(onDragCancel);
    })
    .onBegin((event) => trace.set([convertToPhotoPoint(event)]))
    .onStart((event) => {
      const start = trace.get()[0];
      if (!start || isMultiTouch.get()) return;
      trace.set([start, convertToPhotoPoint(event)]);
      scheduleOnRN(onDragStart, start);
    })
    .onUpdate((event) => {
      if (!isMultiTouch.get()) trace.set(extendTrace(trace.get(), convertToPhotoPoint(event)));
    })
    .onEnd((_, isSuccess) => {
      const start = trace.get()[0];
      if (start && isSuccess && !isMultiTouch.get()) scheduleOnRN(onDragEnd, start, trace.get());
      else scheduleOnRN(onDragCancel);
    });

  const tap = Gesture.Tap()
    .withTestId('draw-tap')
    .onEnd((event, isSuccess) => {
      if (isSuccess && !isMultiTouch.get()) scheduleOnRN(onTap, convertToPhotoPoint(event));
    });

  return { gesture: Gesture.Race(pan, tap), trace };
}
