import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import type { Point } from '../../models/geometry';
import { getHandleIndexes } from '../../models/layerDrag';
import { getLayerBox, type ProjectedLayer } from '../../models/layerSelection';
import type { Viewport } from '../../models/viewport';

const HANDLE_SIZE = 26;
const FRAME_MARGIN = 8;

/** A ring that leaves its point visible, and keeps its size on screen at any zoom. */
function Handle({
  point,
  viewport,
}: {
  point: Point;
  viewport: SharedValue<Viewport>;
}): ReactElement {
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 / viewport.get().scale }] }));
  return (
    <Animated.View
      style={[
        styles.handle,
        { left: point.x - HANDLE_SIZE / 2, top: point.y - HANDLE_SIZE / 2 },
        scaleStyle,
      ]}
    >
      <View className="flex-1 rounded-full border-2 border-white">
        <View className="flex-1 rounded-full border-[3px] border-action" />
      </View>
    </Animated.View>
  );
}

interface SelectionMarksProps {
  projectedLayer: ProjectedLayer;
  viewport: SharedValue<Viewport>;
}

/** The handles of the selected layer, or a frame around one that has none. */
export function SelectionMarks({ projectedLayer, viewport }: SelectionMarksProps): ReactElement {
  const { layer } = projectedLayer;
  const handles = getHandleIndexes(layer).flatMap((index) => layer.points[index] ?? []);
  if (handles.length > 0) {
    return (
      <>
        {handles.map((point, index) => (
          <Handle key={index} point={point} viewport={viewport} />
        ))}
      </>
    );
  }
  const { x, y, width, height } = getLayerBox(projectedLayer);
  const frame = {
    left: x - FRAME_MARGIN,
    top: y - FRAME_MARGIN,
    width: width + 2 * FRAME_MARGIN,
    height: height + 2 * FRAME_MARGIN,
  };
  return (
    <View className="absolute rounded-lg border border-white" style={frame}>
      <View className="flex-1 rounded-[7px] border-2 border-action" />
    </View>
  );
}

const styles = StyleSheet.create({
  handle: { position: 'absolute', width: HANDLE_SIZE, height: HANDLE_SIZE },
});
