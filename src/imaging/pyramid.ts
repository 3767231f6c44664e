import { IDENTITY_TRANSFORM } from '../models/transform';
import { blurPlane, computeLaplacian } from './filters';
import type { RgbaImage } from './luminance';
import { reduceToLuminance } from './luminance';
import type { Plane } from './plane';
import { rescaleGrid, warpPlane } from './plane';
import type { Task } from './scheduler';

/** Resolution of a 256 × 192 image, which is what the phone decodes. */
const FINEST_RESOLUTION = 222;

/** With half octaves, some level of B is within 19% of any frequency band of A. */
const LEVEL_RATIO = Math.SQRT2;

const COARSEST_RESOLUTION = 25;

/** Blurred luminance planes of one image, from fine to coarse. */
export type Pyramid = Plane[];

export interface PyramidPair {
  a: Pyramid;
  b: Pyramid;
}

export function* buildPyramid(image: RgbaImage): Task<Pyramid> {
  const pyramid: Pyramid = [];
  let luminance = yield* reduceToLuminance(image, FINEST_RESOLUTION);
  for (;;) {
    const blurred = blurPlane(luminance);
    pyramid.push(blurred);
    const resolution = luminance.pixelsPerUnit / LEVEL_RATIO;
    if (resolution < COARSEST_RESOLUTION) return pyramid;
    yield;
    luminance = warpPlane(blurred, rescaleGrid(blurred, resolution), IDENTITY_TRANSFORM);
    yield;
  }
}

/** Filled on demand, because most pairs are decided without the finest levels. */
const bands = new WeakMap<Plane, Plane>();

/** Returns the band-pass plane of the level whose resolution is nearest to `pixelsPerUnit`. */
export function selectBand(pyramid: Pyramid, pixelsPerUnit: number): Plane {
  const measureMismatch = (level: Plane) => Math.abs(Math.log(level.pixelsPerUnit / pixelsPerUnit));
  const nearest = pyramid.reduce((best, level) =>
    measureMismatch(level) < measureMismatch(best) ? level : best,
  );
  const band = bands.get(nearest) ?? computeLaplacian(nearest);
  bands.set(nearest, band);
  return band;
}
