import type { Alignment, AlignPoints, Pair } from './comparison';
import {
  clampValue,
  getDistance,
  type Point,
  type SimilarityTransform,
  type Size,
} from './geometry';
import {
  convertToRadians,
  createTransform,
  getCenter,
  invertTransform,
  transformPoint,
  type PhotoGeometry,
} from './transform';

/** Both are relative to the default placement. */
const MIN_SCALE = 0.25;
const MAX_SCALE = 4;

/** Two points closer than this fraction of the photo's longer edge count as coincident. */
const MIN_POINT_DISTANCE = 0.01;

/** From the center of the overlap to each suggested point, as a fraction of the shorter edge. */
const SUGGESTED_POINT_OFFSET = 0.25;

function getLongerEdge(size: Size): number {
  'worklet';
  return Math.max(size.width, size.height);
}

function getAngle([from, to]: [Point, Point]): number {
  'worklet';
  return Math.atan2(to.y - from.y, to.x - from.x);
}

/**
 * Places B upright and centered on A, with their longer edges equal. A portrait and a landscape
 * photo from one camera thus keep one scale, and a difference in resolution is not a change in size.
 */
export function getDefaultTransform({ a, b }: Pair<PhotoGeometry>): SimilarityTransform {
  'worklet';
  const rotation = convertToRadians(b.rotationDegrees - a.rotationDegrees);
  return createTransform(getLongerEdge(a) / getLongerEdge(b), rotation, getCenter(b), getCenter(a));
}

export function isAligned({ transform, alignPoints }: Alignment): boolean {
  'worklet';
  const { scale, rotation, tx, ty } = transform;
  return alignPoints !== null || scale !== 1 || rotation !== 0 || tx !== 0 || ty !== 0;
}

/** Returns the transform with which B is drawn. */
export function resolveTransform(
  photos: Pair<PhotoGeometry>,
  alignment: Alignment,
): SimilarityTransform {
  'worklet';
  return isAligned(alignment) ? alignment.transform : getDefaultTransform(photos);
}

function getPointScale({ a, b }: AlignPoints): number {
  'worklet';
  return getDistance(a[0], a[1]) / getDistance(b[0], b[1]);
}

function areCoincident(photo: Size, [first, second]: [Point, Point]): boolean {
  'worklet';
  return getDistance(first, second) < MIN_POINT_DISTANCE * getLongerEdge(photo);
}

/** Maps B's points onto A's, the first points exactly. Returns null for coincident points. */
export function computeAlignment(
  photos: Pair<PhotoGeometry>,
  alignPoints: AlignPoints,
): Alignment | null {
  'worklet';
  const { a, b } = alignPoints;
  if (areCoincident(photos.a, a) || areCoincident(photos.b, b)) return null;
  const defaultScale = getDefaultTransform(photos).scale;
  const scale = clampValue(
    getPointScale(alignPoints),
    MIN_SCALE * defaultScale,
    MAX_SCALE * defaultScale,
  );
  return { transform: createTransform(scale, getAngle(a) - getAngle(b), b[0], a[0]), alignPoints };
}

/** Returns two pairs of points that `transform` maps onto each other, where the photos overlap. */
export function suggestAlignPoints(
  photos: Pair<PhotoGeometry>,
  transform: SimilarityTransform,
): AlignPoints {
  const { a, b } = photos;
  const centerOfA = getCenter(a);
  const centerOfB = transformPoint(transform, getCenter(b));
  const radiusOfA = Math.min(a.width, a.height);
  const radiusOfB = Math.min(b.width, b.height) * transform.scale;
  // The center of the smaller photo lies deeper inside the overlap.
  const weightOfB = radiusOfA / (radiusOfA + radiusOfB);
  const center = {
    x: centerOfA.x + (centerOfB.x - centerOfA.x) * weightOfB,
    y: centerOfA.y + (centerOfB.y - centerOfA.y) * weightOfB,
  };
  const offset = SUGGESTED_POINT_OFFSET * Math.min(radiusOfA, radiusOfB);
  const toPhotoA = createTransform(
    offset,
    -convertToRadians(a.rotationDegrees),
    { x: 0, y: 0 },
    center,
  );
  const first = transformPoint(toPhotoA, { x: -1, y: 0 });
  const second = transformPoint(toPhotoA, { x: 1, y: 0 });
  const inverse = invertTransform(transform);
  return {
    a: [first, second],
    b: [transformPoint(inverse, first), transformPoint(inverse, second)],
  };
}

/** Returns the alignment of the same photos with A and B exchanged. */
export function swapAlignment(alignment: Alignment): Alignment {
  const { transform, alignPoints } = alignment;
  return {
    transform: isAligned(alignment) ? invertTransform(transform) : transform,
    alignPoints: alignPoints && { a: alignPoints.b, b: alignPoints.a },
  };
}

/** Returns the factor by which the alignment enlarges B, compared with the default placement. */
export function getRelativeScale(photos: Pair<PhotoGeometry>, alignment: Alignment): number {
  'worklet';
  return resolveTransform(photos, alignment).scale / getDefaultTransform(photos).scale;
}

/** Returns the notice for screen and export, or null when B keeps its size. */
export function getScaleNote(photos: Pair<PhotoGeometry>, alignment: Alignment): string | null {
  const scaleText = getRelativeScale(photos, alignment).toFixed(2);
  if (scaleText === '1.00') return null;
  const { transform, alignPoints } = alignment;
  const isClamped =
    alignPoints !== null && Math.abs(getPointScale(alignPoints) / transform.scale - 1) > 0.001;
  return `B is scaled ×${scaleText}${isClamped ? ' (scale was clamped)' : ''}`;
}
