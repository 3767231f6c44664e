import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedProps, useSharedValue } from 'react-native-reanimated';
import { Path } from 'react-native-svg';
import { scheduleOnRN } from 'react-native-worklets';

import { useMeasuredSize } from '../../components/media/useMeasuredSize';
import { getSignaturePath, SIGNATURE_SIZE, type Signature } from '../../models/consent';
import { clampValue, type Point } from '../../models/geometry';
import { SignatureDrawing } from './SignatureDrawing';

const AnimatedPath = Animated.createAnimatedComponent(Path);

interface SignaturePadProps {
  signature: Signature;
  onAddStroke: (stroke: Point[]) => void;
}

/** The stroke in progress is held on the UI thread; React receives it once, when the finger lifts. */
export function SignaturePad({ signature, onAddStroke }: SignaturePadProps): ReactElement {
  const [size, handleLayout] = useMeasuredSize();
  const stroke = useSharedValue<Point[]>([]);
  const scale = size ? SIGNATURE_SIZE.width / size.width : 1;

  function appendPoint({ x, y }: Point): void {
    'worklet';
    const point = {
      x: Math.round(clampValue(x * scale, 0, SIGNATURE_SIZE.width)),
      y: Math.round(clampValue(y * scale, 0, SIGNATURE_SIZE.height)),
    };
    stroke.set([...stroke.get(), point]);
  }

  const drawing = Gesture.Pan()
    .minDistance(0)
    .maxPointers(1)
    .onBegin(appendPoint)
    .onUpdate(appendPoint)
    .onFinalize(() => {
      if (stroke.get().length > 0) scheduleOnRN(onAddStroke, stroke.get());
      stroke.set([]);
    });

  const strokeProps = useAnimatedProps(() => ({
    d: stroke.get().length > 0 ? getSignaturePath([stroke.get()]) : 'M0 0',
  }));

  return (
    <GestureDetector gesture={drawing}>
      <View
        accessible
        role="img"
        aria-label={signature.length > 0 ? 'Signature box, signed' : 'Signature box, empty'}
        collapsable={false}
        onLayout={handleLayout}
      >
        <SignatureDrawing signature={signature}>
          <AnimatedPath animatedProps={strokeProps} />
        </SignatureDrawing>
      </View>
    </GestureDetector>
  );
}
