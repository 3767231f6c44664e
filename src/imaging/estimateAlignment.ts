import type { SimilarityTransform } from '../models/geometry';
import { createTransform } from '../models/transform';
import { findTransform } from './findTransform';
import type { RgbaImage } from './luminance';
import { getImageGrid } from './luminance';
import { buildPyramid } from './pyramid';
import type { Task } from './scheduler';
import { runTask } from './scheduler';

export type { RgbaImage };

/** A smaller or narrower image holds too few blocks to confirm a match. */
const MIN_IMAGE_SIDE = 64;
const MAX_ASPECT_RATIO = 4;

function* findNormalizedTransform(
  imageA: RgbaImage,
  imageB: RgbaImage,
): Task<SimilarityTransform | null> {
  return yield* findTransform({ a: yield* buildPyramid(imageA), b: yield* buildPyramid(imageB) });
}

function validateImage(name: string, { width, height, data }: RgbaImage): void {
  if (!Number.isInteger(width) || !Number.isInteger(height) || width < 0 || height < 0) {
    throw new RangeError(
      `${name} must have a non-negative integer size, received ${width} × ${height}.`,
    );
  }
  if (data.length !== width * height * 4) {
    throw new RangeError(
      `${name}.data must hold ${width * height * 4} RGBA bytes for ${width} × ${height}, received ${data.length}.`,
    );
  }
}

function hasUsableSize({ width, height }: RgbaImage): boolean {
  const shortSide = Math.min(width, height);
  return shortSide >= MIN_IMAGE_SIDE && Math.max(width, height) <= MAX_ASPECT_RATIO * shortSide;
}

function convertToPixels(
  { scale, rotation, tx, ty }: SimilarityTransform,
  imageA: RgbaImage,
  imageB: RgbaImage,
): SimilarityTransform {
  const gridA = getImageGrid(imageA);
  const gridB = getImageGrid(imageB);
  return createTransform(
    (scale * gridA.pixelsPerUnit) / gridB.pixelsPerUnit,
    rotation,
    gridB.center,
    { x: gridA.center.x + tx * gridA.pixelsPerUnit, y: gridA.center.y + ty * gridA.pixelsPerUnit },
  );
}

/**
 * Resolves to the transform that maps pixels of `imageB` onto `imageA`, where (0, 0) is the center
 * of the top-left pixel, or to `null` without a confident match. Rejects with a `RangeError` when
 * the size of an image and the length of its `data` disagree.
 */
export async function estimateAlignment(
  imageA: RgbaImage,
  imageB: RgbaImage,
): Promise<SimilarityTransform | null> {
  validateImage('imageA', imageA);
  validateImage('imageB', imageB);
  if (!hasUsableSize(imageA) || !hasUsableSize(imageB)) return null;
  const transform = await runTask(findNormalizedTransform(imageA, imageB));
  return transform && convertToPixels(transform, imageA, imageB);
}
