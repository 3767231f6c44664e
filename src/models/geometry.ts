export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rectangle extends Point, Size {}

export type RotationDegrees = 0 | 90 | 180 | 270;

/** Maps a point of B onto A: `a = scale * R(rotation) * b + (tx, ty)`, `rotation` in radians. */
export interface SimilarityTransform {
  scale: number;
  rotation: number;
  tx: number;
  ty: number;
}

export function getDistance(from: Point, to: Point): number {
  'worklet';
  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  'worklet';
  return Math.min(Math.max(value, minimum), maximum);
}

export function clampPoint({ x, y }: Point, bounds: Size): Point {
  'worklet';
  return { x: clampValue(x, 0, bounds.width), y: clampValue(y, 0, bounds.height) };
}

/** Returns the largest size with the aspect ratio of `content` that fits inside `bounds`. */
export function fitSize(content: Size, bounds: Size): Size {
  'worklet';
  const scale = Math.min(bounds.width / content.width, bounds.height / content.height);
  return { width: content.width * scale, height: content.height * scale };
}

/** Returns the size of an image as displayed, after its clockwise `rotationDegrees`. */
export function getDisplayedSize(image: Size & { rotationDegrees: RotationDegrees }): Size {
  'worklet';
  return image.rotationDegrees % 180 === 0
    ? { width: image.width, height: image.height }
    : { width: image.height, height: image.width };
}

/** Returns the smallest upright rectangle that contains `points`, which must not be empty. */
export function getBoundingBox(points: Point[]): Rectangle {
  'worklet';
  const xs = points.map((point) => point.x);
  const ys = points.map((point) => point.y);
  const x = Math.min(...xs);
  const y = Math.min(...ys);
  return { x, y, width: Math.max(...xs) - x, height: Math.max(...ys) - y };
}
