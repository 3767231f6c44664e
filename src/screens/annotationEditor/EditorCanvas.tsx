import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useDerivedValue } from 'react-native-reanimated';

import { AnnotatedPhoto } from '../../components/annotation/AnnotatedPhoto';
import { Chip } from '../../components/buttons/Chip';
import { Magnifier } from '../../components/media/Magnifier';
import { useZoom } from '../../components/media/useZoom';
import { fitSize, getDisplayedSize, type Point, type Size } from '../../models/geometry';
import { applyDrag } from '../../models/layerDrag';
import { projectLayers } from '../../models/layerSelection';
import type { MediaItem } from '../../models/records';
import { formatCount } from '../../models/text';
import { getDisplayTransform, invertTransform, transformPoint } from '../../models/transform';
import { getContainerPoint } from '../../models/viewport';
import { DraggedLayer } from './DraggedLayer';
import { SelectionMarks } from './SelectionMarks';
import { useCanvasActions } from './useCanvasActions';
import { useDrawingGesture } from './useDrawingGesture';
import type { Editor } from './useEditor';

interface EditorCanvasProps {
  item: MediaItem;
  editor: Editor;
  containerSize: Size;
}

export function EditorCanvas({ item, editor, containerSize }: EditorCanvasProps): ReactElement {
  const photo = { width: item.width, height: item.height, rotationDegrees: item.rotationDegrees };
  const contentSize = fitSize(getDisplayedSize(photo), containerSize);
  const transform = getDisplayTransform(photo, contentSize);
  const zoom = useZoom({ containerSize, contentSize });
  const { viewport, convertToContentPoint } = zoom;
  const { drag, calibrationLine, ...touchHandlers } = useCanvasActions(
    editor,
    photo,
    contentSize,
    viewport,
  );

  function convertToPhotoPoint(containerPoint: Point): Point {
    'worklet';
    return transformPoint(invertTransform(transform), convertToContentPoint(containerPoint));
  }

  const { gesture, trace } = useDrawingGesture(convertToPhotoPoint, touchHandlers);
  const magnifiedPoint = useDerivedValue(() => {
    if (!drag || drag.kind === 'move') return null;
    const { points } = applyDrag(drag, trace.get(), photo);
    const point = points[drag.kind === 'reshape' ? drag.pointIndex : points.length - 1];
    return point
      ? getContainerPoint(
          viewport.get(),
          { containerSize, contentSize },
          transformPoint(transform, point),
        )
      : null;
  });

  const { layers, calibration } = editor.content;
  const restingLayers = layers.filter((_, index) => index !== drag?.layerIndex);
  if (calibrationLine && !drag) restingLayers.push(calibrationLine);
  const markedLayer = drag ? null : (calibrationLine ?? editor.selection?.layer);
  const [projectedLayer] = projectLayers(
    { layers: markedLayer ? [markedLayer] : [], calibration },
    photo,
    contentSize,
  );

  function renderContent(testID?: string): ReactElement {
    return (
      <Animated.View testID={testID} style={[styles.content, contentSize, zoom.zoomStyle]}>
        <AnnotatedPhoto
          item={item}
          annotation={{ layers: restingLayers, calibration }}
          size={contentSize}
          allowDownscaling={false}
        />
        {drag && (
          <DraggedLayer
            drag={drag}
            trace={trace}
            calibration={calibration}
            photo={photo}
            size={contentSize}
          />
        )}
        {projectedLayer && <SelectionMarks projectedLayer={projectedLayer} viewport={viewport} />}
      </Animated.View>
    );
  }

  return (
    <View className="absolute" style={containerSize}>
      <GestureDetector gesture={Gesture.Simultaneous(zoom.createGestures().pinch, gesture)}>
        <View
          accessible
          role="img"
          aria-label={`Photo with ${formatCount(layers.length, 'mark')}`}
          collapsable={false}
          className="flex-1 items-center justify-center overflow-hidden"
        >
          {renderContent('editor-photo')}
        </View>
      </GestureDetector>
      {zoom.isZoomed && (
        <Chip
          variant="glass"
          icon="zoomOut"
          label="Fit"
          onPress={zoom.resetZoom}
          className="absolute right-3 top-1"
        />
      )}
      <Magnifier point={magnifiedPoint} size={containerSize}>
        <View className="flex-1 items-center justify-center">{renderContent()}</View>
      </Magnifier>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { pointerEvents: 'none' },
});
