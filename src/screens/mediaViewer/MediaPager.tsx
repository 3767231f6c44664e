import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampValue, type Size } from '../../models/geometry';
import type { MediaPreview } from '../../models/records';
import { MOTION_DURATION_MS } from '../../theme/tokens';
import { MediaPage } from './MediaPage';

const PAGE_GAP = 24;
const ACTIVATION_DISTANCE = 12;
/** A release counts as having moved on at its velocity for this long. */
const PROJECTION_SEC = 0.2;
const TURN_DISTANCE = 80;
const CLOSE_DISTANCE = 140;
/** How far the first and last page can be pulled past the edge, in pages. */
const OVERSCROLL = 0.12;
/** Drags that start here belong to the video player's scrubber. */
const PLAYER_CONTROLS_HEIGHT = 96;
const SETTLE_TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };

interface PageSlotProps {
  index: number;
  position: SharedValue<number>;
  stride: number;
  isActive: boolean;
  children: ReactNode;
}

function PageSlot({ index, position, stride, isActive, children }: PageSlotProps): ReactElement {
  const style = useAnimatedStyle(() => ({
    transform: [{ translateX: (index - position.get()) * stride }],
  }));
  return (
    <Animated.View aria-hidden={!isActive} style={[StyleSheet.absoluteFill, style]}>
      {children}
    </Animated.View>
  );
}

interface MediaPagerProps {
  items: MediaPreview[];
  index: number;
  size: Size;
  onSelectIndex: (index: number) => void;
  onTap: () => void;
  onClose: () => void;
}

/** Mounts only the current page and its neighbours, so its cost does not grow with `items`. */
export function MediaPager({
  items,
  index,
  size,
  onSelectIndex,
  onTap,
  onClose,
}: MediaPagerProps): ReactElement {
  const [isZoomed, setIsZoomed] = useState(false);
  /** In pages; fractional during a swipe. */
  const position = useSharedValue(index);
  const targetIndex = useSharedValue(index);
  const dragOffset = useSharedValue(0);
  const { height } = size;
  const stride = size.width + PAGE_GAP;
  const lastIndex = items.length - 1;
  const firstMountedIndex = Math.max(index - 1, 0);
  const hitSlop = { bottom: items[index]?.kind === 'video' ? -PLAYER_CONTROLS_HEIGHT : 0 };

  useLayoutEffect(() => {
    // After a swipe the pager is already moving to `index`. Any other change is a jump.
    if (targetIndex.get() === index) return;
    targetIndex.set(index);
    position.set(index);
  }, [index, position, targetIndex]);

  const swipe = Gesture.Pan()
    .withTestId('pager-swipe')
    .enabled(!isZoomed)
    .maxPointers(1)
    .hitSlop(hitSlop)
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onChange(({ changeX }) => {
      position.set(
        clampValue(position.get() - changeX / stride, -OVERSCROLL, lastIndex + OVERSCROLL),
      );
    })
    .onEnd(({ translationX, velocityX }, isSuccess) => {
      const distance = translationX + velocityX * PROJECTION_SEC;
      const step = isSuccess && Math.abs(distance) > TURN_DISTANCE ? -Math.sign(distance) : 0;
      const newIndex = clampValue(targetIndex.get() + step, 0, lastIndex);
      targetIndex.set(newIndex);
      position.set(withTiming(newIndex, SETTLE_TIMING));
      scheduleOnRN(onSelectIndex, newIndex);
    });

  const dragToClose = Gesture.Pan()
    .withTestId('pager-drag-to-close')
    .enabled(!isZoomed)
    .maxPointers(1)
    .hitSlop(hitSlop)
    .activeOffsetY(ACTIVATION_DISTANCE)
    .onUpdate(({ translationY }) => dragOffset.set(Math.max(translationY, 0)))
    .onEnd(({ translationY, velocityY }, isSuccess) => {
      if (isSuccess && translationY + velocityY * PROJECTION_SEC > CLOSE_DISTANCE)
        scheduleOnRN(onClose);
      else dragOffset.set(withTiming(0, SETTLE_TIMING));
    });

  const dragStyle = useAnimatedStyle(() => {
    const shrinkage = Math.min(dragOffset.get() / height, 1) / 2;
    return {
      opacity: 1 - shrinkage,
      transform: [{ translateY: dragOffset.get() }, { scale: 1 - shrinkage }],
    };
  });

  return (
    <GestureDetector gesture={Gesture.Race(swipe, dragToClose)}>
      <View testID="media-pager" collapsable={false} className="absolute inset-0 overflow-hidden">
        <Animated.View style={[size, dragStyle]}>
          {items.slice(firstMountedIndex, index + 2).map((item, offset) => {
            const pageIndex = firstMountedIndex + offset;
            const isActive = pageIndex === index;
            return (
              <PageSlot
                key={item.id}
                index={pageIndex}
                position={position}
                stride={stride}
                isActive={isActive}
              >
                <MediaPage
                  mediaId={item.id}
                  positionLabel={`${pageIndex + 1} of ${items.length}`}
                  size={size}
                  isActive={isActive}
                  onTap={onTap}
                  onZoomChange={setIsZoomed}
                />
              </PageSlot>
            );
          })}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
