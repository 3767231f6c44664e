/** The shapes of annotation layers in a view. All are worklets, so a drag redraws on the UI thread. */
import { isTraced, type AnnotationLayer } from './annotation';
import {
  getBoundingBox,
  getDistance,
  type Point,
  type SimilarityTransform,
  type Size,
} from './geometry';
import { transformPoint } from './transform';

const UNITS_PER_LONG_EDGE = 800;
const ARROWHEAD_ANGLE = Math.PI / 6.5;

/** Strokes and text are sized in this fraction of the photo, so they look the same at every size. */
export function getDrawingUnit(photoSize: Size): number {
  'worklet';
  return Math.max(photoSize.width, photoSize.height) / UNITS_PER_LONG_EDGE;
}

export function transformLayer(
  transform: SimilarityTransform,
  layer: AnnotationLayer,
): AnnotationLayer {
  'worklet';
  return { ...layer, points: layer.points.map((point) => transformPoint(transform, point)) };
}

function offsetPoint(point: Point, angle: number, distance: number): Point {
  'worklet';
  return { x: point.x + Math.cos(angle) * distance, y: point.y + Math.sin(angle) * distance };
}

export function createPolylinePath(points: Point[]): string {
  'worklet';
  return points
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(2)} ${y.toFixed(2)}`)
    .join('');
}

function createCirclePath(center: Point, radius: number): string {
  'worklet';
  const arc = `a${radius.toFixed(2)} ${radius.toFixed(2)} 0 1 0`;
  const diameter = (2 * radius).toFixed(2);
  return `${createPolylinePath([offsetPoint(center, Math.PI, radius)])}${arc} ${diameter} 0${arc} -${diameter} 0Z`;
}

function createBoxPath(corners: Point[]): string {
  'worklet';
  const { x, y, width, height } = getBoundingBox(corners);
  return `${createPolylinePath([{ x, y }])}h${width.toFixed(2)}v${height.toFixed(2)}h-${width.toFixed(2)}Z`;
}

/** Returns the SVG path of a layer whose points are in the view. A text layer has an empty path. */
export function createLayerPath({ type, points, width }: AnnotationLayer, unit: number): string {
  'worklet';
  const [start, end] = points;
  if (!start || !end) return '';
  if (isTraced(type)) return createPolylinePath(points) + (type === 'outline' ? 'Z' : '');
  if (type === 'circle') return createCirclePath(start, getDistance(start, end));
  if (type === 'redaction') return createBoxPath(points);

  const line = createPolylinePath([start, end]);
  const angle = Math.atan2(start.y - end.y, start.x - end.x);
  if (type === 'arrow') {
    const headLength = Math.min((12 + 3 * width) * unit, getDistance(start, end) / 2);
    return (
      line +
      createPolylinePath([
        offsetPoint(end, angle - ARROWHEAD_ANGLE, headLength),
        end,
        offsetPoint(end, angle + ARROWHEAD_ANGLE, headLength),
      ])
    );
  }
  const tickLength = (8 + width) * unit;
  const ticks = [start, end].map((point) =>
    createPolylinePath([
      offsetPoint(point, angle + Math.PI / 2, tickLength),
      offsetPoint(point, angle - Math.PI / 2, tickLength),
    ]),
  );
  return line + ticks.join('');
}
