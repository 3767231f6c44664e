import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { Touchable } from '../../../components/buttons/Touchable';
import { Text } from '../../../components/text/Text';
import type { SimilarityTransform } from '../../../models/geometry';
import { invertTransform, transformPoint } from '../../../models/transform';
import { SHADOWS } from '../../../theme/tokens';
import type { AlignSession, PointId } from './useAlignSession';

const HANDLE_SIZE = 48;
const DRAG_THRESHOLD = 2;

/** A point has the same color in both photos. */
const POINT_CLASSES = [
  { ring: 'border-active', fill: 'bg-active' },
  { ring: 'border-capture', fill: 'bg-capture' },
] as const;

export function formatPointName({ side, index }: PointId): string {
  return `Point ${index + 1} on photo ${side.toUpperCase()}`;
}

interface PointHandleProps {
  id: PointId;
  session: AlignSession;
  /** Maps pixels of the stored file to the pane. */
  displayTransform: SimilarityTransform;
  /** Holds this point's index while it is dragged. */
  draggedIndex: SharedValue<PointId['index'] | null>;
  isSelected: boolean;
  onSelect: (id: PointId) => void;
}

export function PointHandle({
  id,
  session,
  displayTransform,
  draggedIndex,
  isSelected,
  onSelect,
}: PointHandleProps): ReactElement {
  const { livePoints, dragPoint, commitPoints } = session;
  /** From the finger, in the window, to the point, in the pane. */
  const grabOffset = useSharedValue({ x: 0, y: 0 });
  const classes = POINT_CLASSES[id.index];

  const position = useDerivedValue(() =>
    transformPoint(displayTransform, livePoints.get()[id.side][id.index]),
  );

  const pan = Gesture.Pan()
    .withTestId(`point-${id.side}-${id.index}`)
    .minDistance(DRAG_THRESHOLD)
    .onBegin((event) => {
      const { x, y } = position.get();
      grabOffset.set({ x: x - event.absoluteX, y: y - event.absoluteY });
      scheduleOnRN(onSelect, id);
    })
    .onStart(() => draggedIndex.set(id.index))
    .onUpdate((event) => {
      const target = {
        x: event.absoluteX + grabOffset.get().x,
        y: event.absoluteY + grabOffset.get().y,
      };
      dragPoint(id, transformPoint(invertTransform(displayTransform), target));
    })
    .onEnd(() => {
      draggedIndex.set(null);
      scheduleOnRN(commitPoints, livePoints.get());
    });

  const positionStyle = useAnimatedStyle(() => {
    const { x, y } = position.get();
    return {
      transform: [{ translateX: x - HANDLE_SIZE / 2 }, { translateY: y - HANDLE_SIZE / 2 }],
    };
  });

  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={[styles.handle, positionStyle]}>
        <Touchable
          aria-label={formatPointName(id)}
          isSelected={isSelected}
          onPress={() => onSelect(id)}
          className="flex-1 items-center justify-center"
        >
          <View
            className={clsx(
              'absolute inset-0 rounded-full',
              isSelected && 'border border-white bg-white/20',
            )}
          />
          <View
            className={clsx(
              'h-8 w-8 items-center justify-center rounded-full border-[3px]',
              classes.ring,
            )}
            style={SHADOWS.thumb}
          >
            <View className={clsx('h-1 w-1 rounded-full', classes.fill)} />
          </View>
          <View
            className={clsx(
              'absolute right-0 top-0 h-[18px] w-[18px] items-center justify-center rounded-full',
              classes.fill,
            )}
          >
            <Text variant="caption" weight="bold" tone="black" allowFontScaling={false}>
              {id.index + 1}
            </Text>
          </View>
        </Touchable>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', left: 0, top: 0, width: HANDLE_SIZE, height: HANDLE_SIZE },
});
