import type { SimilarityTransform } from '../models/geometry';
import type { RgbaImage } from './luminance';
import { getImageGrid } from './luminance';
import type { Pyramid } from './pyramid';
import { buildPyramid } from './pyramid';
import type { RefinedCandidate } from './refinement';
import { refineCandidate, selectBest } from './refinement';
import type { Task } from './scheduler';
import { runTask } from './scheduler';
import type { Candidate, SearchRange } from './search';
import { searchTransforms } from './search';
import { createTransform } from './similarity';

export type { RgbaImage };

const MIN_IMAGE_SIDE = 48;
const MAX_ASPECT_RATIO = 4;
const DEGREE = Math.PI / 180;

export const SEARCH_RANGES: SearchRange[] = [
  { resolution: 36, maxScale: 1.45, maxRotation: 22 * DEGREE, maxShift: 0.22 },
  { resolution: 55, maxScale: 1.75, maxRotation: 36 * DEGREE, maxShift: 0.27 },
  { resolution: 36, maxScale: 2, maxRotation: 180 * DEGREE, maxShift: 0.27 },
];

export const STAGES = [
  { candidateCount: 10, resolution: 55, blockSize: 16, radius: 3, tolerance: 0.025 },
  { candidateCount: 4, resolution: 78, blockSize: 16, radius: 3, tolerance: 0.018 },
  { candidateCount: 2, resolution: 111, blockSize: 16, radius: 4, tolerance: 0.014 },
];

export function* refineCandidates(
  a: Pyramid,
  b: Pyramid,
  initial: Candidate[],
): Task<RefinedCandidate[]> {
  let candidates = initial;
  let refined: RefinedCandidate[] = [];
  for (const stage of STAGES) {
    refined = [];
    for (const { transform } of selectBest(candidates, stage.candidateCount, 2 * stage.tolerance)) {
      refined.push(yield* refineCandidate(a, b, transform, stage));
    }
    candidates = refined;
  }
  return refined;
}

function* findTransform(imageA: RgbaImage, imageB: RgbaImage): Task<SimilarityTransform | null> {
  const a = yield* buildPyramid(imageA);
  const b = yield* buildPyramid(imageB);
  for (const range of SEARCH_RANGES) {
    const [best] = selectBest(
      yield* refineCandidates(a, b, yield* searchTransforms(a, b, range)),
      1,
      0,
    );
    if (best && best.score > 4.2) return best.transform;
  }
  return null;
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

export function convertToPixels(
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
  const transform = await runTask(findTransform(imageA, imageB));
  return transform && convertToPixels(transform, imageA, imageB);
}
