import {
  getDisplayedSize,
  type Point,
  type RotationDegrees,
  type SimilarityTransform,
  type Size,
} from './geometry';

export const IDENTITY_TRANSFORM: SimilarityTransform = { scale: 1, rotation: 0, tx: 0, ty: 0 };

/** The pixel size of a stored file, and the clockwise rotation with which it is displayed. */
export interface PhotoGeometry extends Size {
  rotationDegrees: RotationDegrees;
}

export function transformPoint(transform: SimilarityTransform, point: Point): Point {
  'worklet';
  const cosine = transform.scale * Math.cos(transform.rotation);
  const sine = transform.scale * Math.sin(transform.rotation);
  return {
    x: cosine * point.x - sine * point.y + transform.tx,
    y: sine * point.x + cosine * point.y + transform.ty,
  };
}

/** Returns the transform with the given `scale` and `rotation` that maps `from` onto `to`. */
export function createTransform(
  scale: number,
  rotation: number,
  from: Point,
  to: Point,
): SimilarityTransform {
  'worklet';
  const mapped = transformPoint({ scale, rotation, tx: 0, ty: 0 }, from);
  return { scale, rotation, tx: to.x - mapped.x, ty: to.y - mapped.y };
}

export function invertTransform({
  scale,
  rotation,
  tx,
  ty,
}: SimilarityTransform): SimilarityTransform {
  'worklet';
  return createTransform(1 / scale, -rotation, { x: tx, y: ty }, { x: 0, y: 0 });
}

export function getCenter(size: Size): Point {
  'worklet';
  return { x: size.width / 2, y: size.height / 2 };
}

export function convertToRadians(degrees: number): number {
  'worklet';
  return (degrees * Math.PI) / 180;
}

/** Maps pixels of the stored file to a view of `viewSize` that shows the whole rotated photo. */
export function getDisplayTransform(photo: PhotoGeometry, viewSize: Size): SimilarityTransform {
  'worklet';
  const scale = viewSize.width / getDisplayedSize(photo).width;
  return createTransform(
    scale,
    convertToRadians(photo.rotationDegrees),
    getCenter(photo),
    getCenter(viewSize),
  );
}
