import { clampValue, getDistance, type Point } from './geometry';

function getSegmentDistance(point: Point, start: Point, end: Point): number {
  const x = end.x - start.x;
  const y = end.y - start.y;
  const projection = ((point.x - start.x) * x + (point.y - start.y) * y) / (x * x + y * y || 1);
  const fraction = clampValue(projection, 0, 1);
  return getDistance(point, { x: start.x + fraction * x, y: start.y + fraction * y });
}

export function getPolylineDistance(point: Point, polyline: Point[]): number {
  return Math.min(
    ...polyline.map((start, index) =>
      getSegmentDistance(point, start, polyline[index + 1] ?? start),
    ),
  );
}

/** Ramer-Douglas-Peucker: drops the points that lie within `tolerance` of the remaining line. */
export function simplifyPolyline(points: Point[], tolerance: number): Point[] {
  const first = points[0];
  const last = points.at(-1);
  if (!first || !last || points.length <= 2) return points;
  const distances = points.map((point) => getSegmentDistance(point, first, last));
  const maxDistance = Math.max(...distances);
  if (maxDistance <= tolerance) return [first, last];
  const splitIndex = distances.indexOf(maxDistance);
  return [
    ...simplifyPolyline(points.slice(0, splitIndex + 1), tolerance).slice(0, -1),
    ...simplifyPolyline(points.slice(splitIndex), tolerance),
  ];
}
