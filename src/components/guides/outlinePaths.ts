import { getDistance, type Point } from '../../models/geometry';

/** The coordinate space of every outline. `x` is 0 on the vertical centre line. */
export const OUTLINE_BOUNDS = { x: -150, y: 0, width: 300, height: 400 };

/** SVG path data by line weight. Commands are absolute and every point is written as `x,y`. */
export interface Outline {
  contour: string;
  features: string;
  /** Fine lines, omitted from glyphs. */
  details: string;
  /** Dashed alignment lines, omitted from glyphs. */
  axes: string;
}

export function mirrorPath(path: string): string {
  return path.replace(/(-?[\d.]+),/g, (_match, x: string) => `${-Number(x)},`);
}

export function mirrorOutline({ contour, features, details, axes }: Outline): Outline {
  return {
    contour: mirrorPath(contour),
    features: mirrorPath(features),
    details: mirrorPath(details),
    axes: mirrorPath(axes),
  };
}

/** Returns `halfPaths` together with their mirror images. */
export function createSymmetricPath(...halfPaths: string[]): string {
  const halfPath = halfPaths.join(' ');
  return `${halfPath} ${mirrorPath(halfPath)}`;
}

/** The control point distance, in radii, at which a cubic Bézier curve approximates a quadrant. */
const QUADRANT_CONTROL_RATIO = 0.5523;

export function createEllipse(x: number, y: number, radiusX: number, radiusY = radiusX): string {
  const [left, right, top, bottom] = [x - radiusX, x + radiusX, y - radiusY, y + radiusY];
  const dx = radiusX * QUADRANT_CONTROL_RATIO;
  const dy = radiusY * QUADRANT_CONTROL_RATIO;
  return `M${x},${top} C${x + dx},${top} ${right},${y - dy} ${right},${y}
    C${right},${y + dy} ${x + dx},${bottom} ${x},${bottom}
    C${x - dx},${bottom} ${left},${y + dy} ${left},${y}
    C${left},${y - dy} ${x - dx},${top} ${x},${top} Z`;
}

function parsePoint(text: string): Point {
  const [x, y] = text.split(',');
  return { x: Number(x), y: Number(y) };
}

/** Returns a smooth path through `pointList`, a whitespace-separated list of `x,y` points. */
export function createSpline(pointList: string): string {
  const points = pointList.trim().split(/\s+/).map(parsePoint);
  const segments = points.map((end, index) => {
    const start = points[index - 1];
    if (!start) return `M${end.x},${end.y}`;
    const startControl = formatControlPoint(points[index - 2] ?? start, start, end);
    const endControl = formatControlPoint(points[index + 1] ?? end, end, start);
    return `C${startControl} ${endControl} ${end.x},${end.y}`;
  });
  return segments.join(' ');
}

/** The control point lies a third of the way to `target`, on a tangent from `origin` to `target`. */
function formatControlPoint(origin: Point, anchor: Point, target: Point): string {
  const ratio = getDistance(anchor, target) / getDistance(origin, target) / 3;
  const x = anchor.x + (target.x - origin.x) * ratio;
  const y = anchor.y + (target.y - origin.y) * ratio;
  return `${x.toFixed(1)},${y.toFixed(1)}`;
}
