import { useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import { COINCIDENT_POINTS_MESSAGE, type AnnotationLayer } from '../../models/annotation';
import type { Point, Size } from '../../models/geometry';
import { findHandleIndex, finishDrag, type LayerDrag } from '../../models/layerDrag';
import { findLayerIndex, projectLayers } from '../../models/layerSelection';
import { getDisplayTransform, transformPoint, type PhotoGeometry } from '../../models/transform';
import type { Viewport } from '../../models/viewport';
import { showToast } from '../../stores/toastStore';
import { playHaptic } from '../../theme/haptics';
import { PALETTES } from '../../theme/tokens';
import type { Editor } from './useEditor';
import type { TouchHandlers } from './useDrawingGesture';

/** In screen points: half of a touch target. */
const TOUCH_TOLERANCE = 22;

const CALIBRATION_LINE = { type: 'ruler', color: PALETTES.light.capture, width: 2 } as const;

interface CanvasActions extends TouchHandlers {
  drag: LayerDrag | null;
  /** The calibration as a layer, while its tool is in use. It is never saved as one. */
  calibrationLine: AnnotationLayer | null;
}

/** Decides what a tap or a drag on the photo does with the current tool. */
export function useCanvasActions(
  editor: Editor,
  photo: PhotoGeometry,
  contentSize: Size,
  viewport: SharedValue<Viewport>,
): CanvasActions {
  const { tool, content, selection, sheet, style } = editor;
  const [drag, setDrag] = useState<LayerDrag | null>(null);
  const transform = getDisplayTransform(photo, contentSize);
  const calibrationPoints = sheet?.kind === 'distance' ? sheet.points : content.calibration?.points;
  const calibrationLine =
    tool === 'calibrate' && calibrationPoints
      ? { ...CALIBRATION_LINE, points: calibrationPoints }
      : null;

  function getPixelsPerPoint(): number {
    return 1 / (transform.scale * viewport.get().scale);
  }

  function findLayer(point: Point): Editor['selection'] {
    const projectedLayers = projectLayers(content, photo, contentSize);
    const layerIndex = findLayerIndex(
      projectedLayers,
      transformPoint(transform, point),
      TOUCH_TOLERANCE / viewport.get().scale,
    );
    if (layerIndex === null) return null;
    const layer = content.layers[layerIndex];
    return layer ? { layer, layerIndex } : null;
  }

  function findDrag(start: Point): LayerDrag | null {
    const target = calibrationLine ? { layer: calibrationLine, layerIndex: null } : selection;
    const pointIndex =
      target && findHandleIndex(target.layer, start, TOUCH_TOLERANCE * getPixelsPerPoint());
    if (target && pointIndex !== null) return { ...target, kind: 'reshape', pointIndex };
    if (tool === 'select' || tool === 'text') {
      const found = findLayer(start);
      return found && (tool === 'select' || found.layer.type === 'text')
        ? { ...found, kind: 'move' }
        : null;
    }
    const layer = tool === 'calibrate' ? CALIBRATION_LINE : { ...style, type: tool };
    return { kind: 'draw', layerIndex: null, layer: { ...layer, points: [] } };
  }

  function finishCalibration(kind: LayerDrag['kind'], line: AnnotationLayer | null): void {
    const [start, end] = line?.points ?? [];
    if (!start || !end) showToast({ kind: 'error', message: COINCIDENT_POINTS_MESSAGE });
    else if (kind === 'reshape' && content.calibration)
      editor.changeContent({ calibration: { ...content.calibration, points: [start, end] } });
    else editor.setSheet({ kind: 'distance', points: [start, end] });
  }

  function handleDragEnd(start: Point, trace: Point[]): void {
    setDrag(null);
    // A flick can end before `drag` has been rendered, so the drag is found again.
    const endedDrag = findDrag(start);
    if (!endedDrag) return;
    const layer = finishDrag(endedDrag, trace, photo, getPixelsPerPoint());
    if (tool === 'calibrate') finishCalibration(endedDrag.kind, layer);
    else if (layer) editor.putLayer(endedDrag.layerIndex, layer);
    if (tool === 'select') editor.selectLayer(endedDrag.layerIndex);
  }

  function handleTap(point: Point): void {
    const found = findLayer(point);
    const isOnPhoto =
      point.x >= 0 && point.y >= 0 && point.x <= photo.width && point.y <= photo.height;
    if (tool === 'select') {
      if (found) playHaptic('selection');
      editor.selectLayer(found?.layerIndex ?? null);
    } else if (tool === 'text' && found?.layer.type === 'text') {
      editor.setSheet({ kind: 'label', ...found });
    } else if (tool === 'text' && isOnPhoto) {
      editor.setSheet({
        kind: 'label',
        layerIndex: null,
        layer: { ...style, type: 'text', points: [point] },
      });
    } else if (tool === 'calibrate' && !calibrationLine) {
      finishCalibration('draw', null);
    }
  }

  return {
    drag,
    calibrationLine,
    onTap: handleTap,
    onDragStart: (start) => setDrag(findDrag(start)),
    onDragEnd: handleDragEnd,
    onDragCancel: () => setDrag(null),
  };
}
