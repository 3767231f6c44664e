import type { Point, SimilarityTransform, Size } from '../models/geometry';
import { transformPoint } from '../models/transform';

/**
 * A pixel grid over normalized coordinates, in which the image center is the origin and the image
 * area is 1. Transforms in these coordinates are the same at every resolution.
 */
export interface Grid extends Size {
  pixelsPerUnit: number;
  /** Pixel position of the origin. */
  center: Point;
}

/** One channel. Integers, because an interpreter allocates for every fractional result. */
export interface Plane extends Grid {
  values: Int16Array;
}

/** Sampling positions are 16.16 fixed-point numbers. */
const FIXED_POINT_ONE = 1 << 16;

export function createGrid(width: number, height: number, pixelsPerUnit: number): Grid {
  return { width, height, pixelsPerUnit, center: { x: (width - 1) / 2, y: (height - 1) / 2 } };
}

/** Returns the largest grid at `pixelsPerUnit` that lies inside `grid`. */
export function rescaleGrid(grid: Grid, pixelsPerUnit: number): Grid {
  const ratio = pixelsPerUnit / grid.pixelsPerUnit;
  return createGrid(
    Math.ceil((grid.width - 2) * ratio),
    Math.ceil((grid.height - 2) * ratio),
    pixelsPerUnit,
  );
}

export function normalizePoint(grid: Grid, x: number, y: number): Point {
  return {
    x: (x - grid.center.x) / grid.pixelsPerUnit,
    y: (y - grid.center.y) / grid.pixelsPerUnit,
  };
}

/** Samples `source` bilinearly on `grid`. Pixels that fall outside `source` are 0. */
export function warpPlane(source: Plane, grid: Grid, gridToSource: SimilarityTransform): Plane {
  const { width, height } = grid;
  const { width: stride, values: input } = source;
  const values = new Int16Array(width * height);
  const step = (gridToSource.scale * source.pixelsPerUnit * FIXED_POINT_ONE) / grid.pixelsPerUnit;
  const stepX = Math.round(step * Math.cos(gridToSource.rotation)) | 0;
  const stepY = Math.round(step * Math.sin(gridToSource.rotation)) | 0;
  const corner = transformPoint(gridToSource, normalizePoint(grid, 0, 0));
  const startX = ((corner.x * source.pixelsPerUnit + source.center.x) * FIXED_POINT_ONE) | 0;
  const startY = ((corner.y * source.pixelsPerUnit + source.center.y) * FIXED_POINT_ONE) | 0;
  const limitX = (source.width - 1) << 16;
  const limitY = (source.height - 1) << 16;

  for (let row = 0; row < height; row++) {
    let x = startX - row * stepY;
    let y = startY + row * stepX;
    for (let index = row * width, end = index + width; index < end; index++) {
      if (x >= 0 && y >= 0 && x < limitX && y < limitY) {
        const offset = (y >> 16) * stride + (x >> 16);
        const fractionX = (x >> 8) & 255;
        const topLeft = input[offset]!;
        const bottomLeft = input[offset + stride]!;
        const top = topLeft + (((input[offset + 1]! - topLeft) * fractionX) >> 8);
        const bottom = bottomLeft + (((input[offset + stride + 1]! - bottomLeft) * fractionX) >> 8);
        values[index] = top + (((bottom - top) * ((y >> 8) & 255)) >> 8);
      }
      x += stepX;
      y += stepY;
    }
  }
  return { ...grid, values };
}
