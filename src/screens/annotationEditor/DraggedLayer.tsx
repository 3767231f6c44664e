import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedStyle,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, { Path, type PathProps } from 'react-native-svg';

import { LabelPill } from '../../components/annotation/LabelPill';
import { getPathStyles } from '../../components/annotation/layerStyles';
import type { Calibration } from '../../models/annotation';
import type { Point, Size } from '../../models/geometry';
import { applyDrag, type LayerDrag } from '../../models/layerDrag';
import { getLayerLabel } from '../../models/layerLabels';
import { createLayerPath, getDrawingUnit, transformLayer } from '../../models/layerShapes';
import { getDisplayTransform, transformPoint, type PhotoGeometry } from '../../models/transform';

const AnimatedPath = Animated.createAnimatedComponent(Path);

function LivePath({
  path,
  pathStyle,
}: {
  path: DerivedValue<string>;
  pathStyle: PathProps;
}): ReactElement {
  const animatedProps = useAnimatedProps(() => ({ d: path.get() }));
  return <AnimatedPath {...pathStyle} animatedProps={animatedProps} />;
}

interface DraggedLayerProps {
  drag: LayerDrag;
  trace: SharedValue<Point[]>;
  calibration: Calibration | null;
  photo: PhotoGeometry;
  size: Size;
}

/** The layer under the finger. It renders once per drag, and follows `trace` on the UI thread. */
export function DraggedLayer({
  drag,
  trace,
  calibration,
  photo,
  size,
}: DraggedLayerProps): ReactElement {
  const transform = getDisplayTransform(photo, size);
  const unit = getDrawingUnit(size);
  // Only a move leaves the measured value as it is.
  const label = drag.kind === 'move' ? getLayerLabel(drag.layer, calibration, photo, size) : null;
  const origin = transformPoint(transform, drag.layer.points[0] ?? { x: 0, y: 0 });
  const viewLayer = useDerivedValue(() =>
    transformLayer(transform, applyDrag(drag, trace.get(), photo)),
  );
  const path = useDerivedValue(() => createLayerPath(viewLayer.get(), unit));
  const labelStyle = useAnimatedStyle(() => {
    const { x, y } = viewLayer.get().points[0] ?? origin;
    return { transform: [{ translateX: x - origin.x }, { translateY: y - origin.y }] };
  });

  return (
    <>
      <Svg
        testID="dragged-layer"
        width={size.width}
        height={size.height}
        style={StyleSheet.absoluteFill}
      >
        {getPathStyles(drag.layer, unit).map((pathStyle, index) => (
          <LivePath key={index} path={path} pathStyle={pathStyle} />
        ))}
      </Svg>
      {label && (
        <Animated.View style={[StyleSheet.absoluteFill, labelStyle]}>
          <LabelPill layer={drag.layer} label={label} />
        </Animated.View>
      )}
    </>
  );
}
