import { blurPlane, computeLaplacian } from './filters';
import type { RgbaImage } from './luminance';
import { reduceToLuminance } from './luminance';
import type { Plane } from './plane';
import { IDENTITY, rescaleGrid, warpPlane } from './plane';
import type { Task } from './scheduler';

/** Resolution of a 256 × 192 image, which is what the phone decodes. */
export const FINEST_RESOLUTION = 222;

/** With half octaves, some level of B is within 19% of any frequency band of A. */
const LEVEL_RATIO = Math.SQRT2;

const COARSEST_RESOLUTION = 25;

/** Band-pass planes of one image, from fine to coarse. */
export type Pyramid = Plane[];

export function* buildPyramid(image: RgbaImage): Task<Pyramid> {
  const pyramid: Pyramid = [];
  let luminance = yield* reduceToLuminance(image, FINEST_RESOLUTION);
  for (;;) {
    const blurred = blurPlane(luminance);
    yield;
    pyramid.push(computeLaplacian(blurred));
    yield;
    const resolution = luminance.pixelsPerUnit / LEVEL_RATIO;
    if (resolution < COARSEST_RESOLUTION) return pyramid;
    luminance = warpPlane(blurred, rescaleGrid(blurred, resolution), IDENTITY);
    yield;
  }
}

/** Returns the level whose resolution is nearest to `pixelsPerUnit`. */
export function selectLevel(pyramid: Pyramid, pixelsPerUnit: number): Plane {
  const measureMismatch = (level: Plane) => Math.abs(Math.log(level.pixelsPerUnit / pixelsPerUnit));
  return pyramid.reduce((best, level) =>
    measureMismatch(level) < measureMismatch(best) ? level : best,
  );
}
