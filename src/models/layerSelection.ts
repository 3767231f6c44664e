/** Finds layers in a view of the photo. Points and distances are in that view. */
import type { AnnotationContent, AnnotationLayer } from './annotation';
import { getBoundingBox, getDistance, type Point, type Rectangle, type Size } from './geometry';
import { getLayerLabel, type LayerLabel } from './layerLabels';
import { transformLayer } from './layerShapes';
import { getPolylineDistance } from './polyline';
import { getDisplayTransform, type PhotoGeometry } from './transform';

export interface ProjectedLayer {
  layer: AnnotationLayer;
  label: LayerLabel | null;
}

export function projectLayers(
  { layers, calibration }: AnnotationContent,
  photo: PhotoGeometry,
  viewSize: Size,
): ProjectedLayer[] {
  const transform = getDisplayTransform(photo, viewSize);
  return layers.map((layer) => ({
    layer: transformLayer(transform, layer),
    label: getLayerLabel(layer, calibration, photo, viewSize),
  }));
}

function getCenteredBox(center: Point, size: Size): Rectangle {
  return { x: center.x - size.width / 2, y: center.y - size.height / 2, ...size };
}

export function getLayerBox({ layer, label }: ProjectedLayer): Rectangle {
  const [start, end] = layer.points;
  if (layer.type === 'text' && label) return getCenteredBox(label.center, label.size);
  if (layer.type !== 'circle' || !start || !end) return getBoundingBox(layer.points);
  const diameter = 2 * getDistance(start, end);
  return getCenteredBox(start, { width: diameter, height: diameter });
}

function getBoxDistance(point: Point, { x, y, width, height }: Rectangle): number {
  return Math.hypot(
    Math.max(x - point.x, 0, point.x - x - width),
    Math.max(y - point.y, 0, point.y - y - height),
  );
}

function getStrokeDistance(point: Point, { type, points }: AnnotationLayer): number {
  const [start, end] = points;
  if (!start || !end) return Infinity;
  if (type === 'redaction') return getBoxDistance(point, getBoundingBox(points));
  if (type === 'circle') return Math.abs(getDistance(start, point) - getDistance(start, end));
  return getPolylineDistance(point, type === 'outline' ? [...points, start] : points);
}

/**
 * Returns the index of the nearest stroke or label within `tolerance`; failing that, of the front
 * circle or outline around `point`; or null.
 */
export function findLayerIndex(
  projectedLayers: ProjectedLayer[],
  point: Point,
  tolerance: number,
): number | null {
  const distances = projectedLayers.map(({ layer, label }) =>
    Math.min(
      getStrokeDistance(point, layer),
      label ? getBoxDistance(point, getCenteredBox(label.center, label.size)) : Infinity,
    ),
  );
  const minDistance = Math.min(...distances);
  if (minDistance <= tolerance) return distances.lastIndexOf(minDistance);
  const enclosingIndex = projectedLayers.findLastIndex(
    (projected) =>
      ['circle', 'outline'].includes(projected.layer.type) &&
      getBoxDistance(point, getLayerBox(projected)) === 0,
  );
  return enclosingIndex === -1 ? null : enclosingIndex;
}
