/** What a drag does to a layer. Points are pixels of the stored file. */
import { isTraced, type AnnotationLayer } from './annotation';
import {
  clampPoint,
  clampValue,
  getBoundingBox,
  getDistance,
  type Point,
  type Size,
} from './geometry';
import { simplifyPolyline } from './polyline';

/** In screen points. */
const MIN_LAYER_EXTENT = 6;
const SIMPLIFICATION_TOLERANCE = 0.3;
const MAX_TRACE_LENGTH = 1500;

/** `layer` is its state before the drag. `layerIndex` is null for a new layer. */
export type LayerDrag = { layer: AnnotationLayer; layerIndex: number | null } & (
  { kind: 'draw' | 'move' } | { kind: 'reshape'; pointIndex: number }
);

/** Appends `point`, and halves a very long trace so that a frame's work stays bounded. */
export function extendTrace(trace: Point[], point: Point): Point[] {
  'worklet';
  const retainedPoints =
    trace.length < MAX_TRACE_LENGTH ? trace : trace.filter((_, index) => index % 2 === 0);
  return [...retainedPoints, point];
}

/** Returns the dragged layer after the finger has followed `trace`. Its points stay on the photo. */
export function applyDrag(drag: LayerDrag, trace: Point[], photoSize: Size): AnnotationLayer {
  'worklet';
  const { layer } = drag;
  const start = trace[0];
  const end = trace[trace.length - 1];
  if (!start || !end) return layer;
  if (drag.kind === 'draw') {
    const points = isTraced(layer.type) ? trace : [start, end];
    return { ...layer, points: points.map((point) => clampPoint(point, photoSize)) };
  }
  if (drag.kind === 'reshape') {
    const points = layer.points.map((point, index) =>
      index === drag.pointIndex
        ? clampPoint({ x: point.x + end.x - start.x, y: point.y + end.y - start.y }, photoSize)
        : point,
    );
    return { ...layer, points };
  }
  const box = getBoundingBox(layer.points);
  const offsetX = clampValue(end.x - start.x, -box.x, photoSize.width - box.x - box.width);
  const offsetY = clampValue(end.y - start.y, -box.y, photoSize.height - box.y - box.height);
  return { ...layer, points: layer.points.map(({ x, y }) => ({ x: x + offsetX, y: y + offsetY })) };
}

/**
 * Returns the layer to keep when the finger lifts, or null when it is too small to be intended.
 * `pixelsPerPoint` is the number of stored pixels in a screen point at the current zoom.
 */
export function finishDrag(
  drag: LayerDrag,
  trace: Point[],
  photoSize: Size,
  pixelsPerPoint: number,
): AnnotationLayer | null {
  const layer = applyDrag(drag, trace, photoSize);
  if (drag.kind === 'move') return layer;
  const { width, height } = getBoundingBox(layer.points);
  const hasArea = layer.type === 'redaction' || layer.type === 'outline';
  const extent = hasArea ? Math.min(width, height) : Math.max(width, height);
  if (extent < MIN_LAYER_EXTENT * pixelsPerPoint) return null;
  const points = simplifyPolyline(layer.points, SIMPLIFICATION_TOLERANCE * pixelsPerPoint);
  return layer.type === 'outline' && points.length < 3 ? null : { ...layer, points };
}

/** Returns the indexes of the points that can be dragged on their own. */
export function getHandleIndexes({ type }: AnnotationLayer): number[] {
  if (type === 'text' || isTraced(type)) return [];
  return type === 'circle' ? [1] : [0, 1];
}

/** Returns the index of the handle nearest to `point` within `tolerance`, or null. */
export function findHandleIndex(
  layer: AnnotationLayer,
  point: Point,
  tolerance: number,
): number | null {
  const handleIndexes = getHandleIndexes(layer);
  const distances = layer.points.map((handle, index) =>
    handleIndexes.includes(index) ? getDistance(handle, point) : Infinity,
  );
  const minDistance = Math.min(...distances);
  return minDistance <= tolerance ? distances.indexOf(minDistance) : null;
}
