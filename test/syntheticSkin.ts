import {
  createNoiseField,
  createRandom,
  computeSmoothStep,
} from '../bench/alignment/generator/random';
import type { RgbaImage } from '../src/imaging/estimateAlignment';
import type { Point, SimilarityTransform, Size } from '../src/models/geometry';
import { IDENTITY_TRANSFORM, transformPoint } from '../src/models/transform';

/** Returns the gray level at a point, in pixels of an untransformed 256 × 192 photo. */
export type Scene = (point: Point) => number;

export const PHOTO_SIZE: Size = { width: 256, height: 192 };
export const PHOTO_CENTER: Point = { x: 127.5, y: 95.5 };

/** Faint mottled skin. Each `seed` is a different person. */
export function createSkin(seed: string): Scene {
  const random = createRandom(seed);
  const fields = [3, 7, 16].map((cellSize) => createNoiseField(random, cellSize));
  return (point) => fields.reduce((sum, getNoise) => sum + 5 * getNoise(point), 170);
}

/** Adds a dark, strongly patterned lesion whose pattern scales with `radius`. */
export function addLesion(skin: Scene, radius: number, center = PHOTO_CENTER): Scene {
  const getPattern = createNoiseField(createRandom('lesion'), 0.15);
  return (point) => {
    const local = { x: (point.x - center.x) / radius, y: (point.y - center.y) / radius };
    const coverage = computeSmoothStep((1 - Math.hypot(local.x, local.y)) * 10);
    return (1 - coverage) * skin(point) + coverage * (80 + 60 * getPattern(local));
  };
}

/** Renders the photo of `scene` whose pixels `toScene` maps onto it. */
export function renderScene(
  scene: Scene,
  toScene: SimilarityTransform = IDENTITY_TRANSFORM,
  { width, height } = PHOTO_SIZE,
): RgbaImage {
  const data = new Uint8ClampedArray(width * height * 4).fill(255);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      const index = (y * width + x) * 4;
      data.fill(scene(transformPoint(toScene, { x, y })), index, index + 3);
    }
  }
  return { width, height, data };
}
