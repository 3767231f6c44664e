import type { Size } from '../models/geometry';
import type { Grid, Plane } from './plane';
import { createGrid } from './plane';
import type { Task } from './scheduler';

/** Four bytes a pixel, row by row from the top left. Alpha is ignored. */
export interface RgbaImage extends Size {
  data: Uint8Array | Uint8ClampedArray;
}

/** Luminance spans 0 to 8160, which keeps faint texture and lets a Laplacian fit in 16 bits. */
const LUMINANCE_GAIN = 8;

export function getImageGrid({ width, height }: Size): Grid {
  return createGrid(width, height, Math.sqrt(width * height));
}

/** Adds R + 2G + B of each run of `factor` pixels from `offset` to one element of `sums`. */
function accumulateRow(
  data: RgbaImage['data'],
  offset: number,
  factor: number,
  sums: Int32Array,
): void {
  let index = offset;
  for (let column = 0, width = sums.length; column < width; column++) {
    let sum = sums[column]!;
    for (const end = index + 4 * factor; index < end; index += 4) {
      sum += data[index]! + 2 * data[index + 1]! + data[index + 2]!;
    }
    sums[column] = sum;
  }
}

/** Averages squares of whole pixels, to the resolution nearest to `pixelsPerUnit`. */
export function* reduceToLuminance(image: RgbaImage, pixelsPerUnit: number): Task<Plane> {
  const grid = getImageGrid(image);
  const factor = Math.max(1, Math.round(grid.pixelsPerUnit / pixelsPerUnit));
  const width = Math.floor(image.width / factor);
  const height = Math.floor(image.height / factor);
  const values = new Int16Array(width * height);
  const sums = new Int32Array(width);
  const gain = LUMINANCE_GAIN / (factor * factor);
  for (let row = 0; row < height; row++) {
    sums.fill(0);
    for (let line = row * factor; line < (row + 1) * factor; line++) {
      accumulateRow(image.data, line * image.width * 4, factor, sums);
    }
    for (let column = 0, start = row * width; column < width; column++) {
      values[start + column] = sums[column]! * gain;
    }
    yield;
  }
  return {
    width,
    height,
    values,
    pixelsPerUnit: grid.pixelsPerUnit / factor,
    center: { x: image.width / factor / 2 - 0.5, y: image.height / factor / 2 - 0.5 },
  };
}
