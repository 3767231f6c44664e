import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import { clampValue, type Point, type Size } from '../../models/geometry';
import { SHADOWS } from '../../theme/tokens';

const MAGNIFICATION = 2.5;
const RADIUS = 56;
/** From the touch point to the center of the loupe. */
const FINGER_CLEARANCE = 96;

interface MagnifierProps {
  /** The point to enlarge, in the parent's coordinates. Null hides the loupe. */
  point: DerivedValue<Point | null>;
  /** The size of the parent. */
  size: Size;
  /** A second copy of the parent's content, laid out in a view of `size`. */
  children: ReactNode;
}

/** Above the finger, or beside it where the parent has no space above. */
function getLoupeCenter(point: Point, size: Size): Point {
  'worklet';
  const y = Math.max(point.y - FINGER_CLEARANCE, RADIUS);
  const sideClearance = Math.sqrt(
    Math.max(0, FINGER_CLEARANCE ** 2 - Math.max(0, point.y - y) ** 2),
  );
  const x = point.x + (point.x < size.width / 2 ? sideClearance : -sideClearance);
  return { x: clampValue(x, RADIUS, size.width - RADIUS), y };
}

/** A loupe that follows `point` on the UI thread. Render it as the last child of its parent. */
export function Magnifier({ point, size, children }: MagnifierProps): ReactElement {
  const loupeStyle = useAnimatedStyle(() => {
    const target = point.get();
    const center = getLoupeCenter(target ?? { x: 0, y: 0 }, size);
    return {
      opacity: target ? 1 : 0,
      transform: [{ translateX: center.x - RADIUS }, { translateY: center.y - RADIUS }],
    };
  });
  const contentStyle = useAnimatedStyle(() => {
    const { x, y } = point.get() ?? { x: 0, y: 0 };
    return {
      transform: [
        { translateX: RADIUS - size.width / 2 + (size.width / 2 - x) * MAGNIFICATION },
        { translateY: RADIUS - size.height / 2 + (size.height / 2 - y) * MAGNIFICATION },
        { scale: MAGNIFICATION },
      ],
    };
  });

  return (
    <Animated.View aria-hidden testID="magnifier" style={[styles.loupe, loupeStyle]}>
      <View className="flex-1 items-center justify-center overflow-hidden rounded-full bg-black">
        <Animated.View
          style={[styles.content, { width: size.width, height: size.height }, contentStyle]}
        >
          {children}
        </Animated.View>
        <View className="h-3 w-3 rounded-full border border-black">
          <View className="flex-1 rounded-full border border-white" />
        </View>
        <View className="absolute inset-0 rounded-full border-[3px] border-white" />
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  loupe: {
    ...SHADOWS.floating,
    position: 'absolute',
    left: 0,
    top: 0,
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    borderRadius: RADIUS,
    pointerEvents: 'none',
  },
  content: { position: 'absolute', left: 0, top: 0 },
});
