import type { SimilarityTransform } from '../models/geometry';
import { IDENTITY_TRANSFORM, invertTransform } from '../models/transform';
import type { Grid, Plane } from './plane';
import { createGrid, normalizePoint, rescaleGrid, warpPlane } from './plane';
import type { Pyramid, PyramidPair } from './pyramid';
import { selectBand } from './pyramid';
import type { Task } from './scheduler';
import type { SignMap, Tile } from './signTiles';
import {
  computeZScore,
  countMismatches,
  countSigns,
  createSignMap,
  createTiles,
  TILE_HEIGHT,
  TILE_WIDTH,
} from './signTiles';

/** A transform in normalized coordinates. Scores are comparable only within one stage. */
export interface Candidate {
  transform: SimilarityTransform;
  score: number;
}

export interface SearchRange {
  /** Pixels per unit of the image with the narrower field of view. */
  resolution: number;
  /** The scale lies between the inverse of this value and this value. */
  maxScale: number;
  maxRotation: number;
  /** Distance between the image centers, in normalized units. */
  maxShift: number;
}

/** A step in scale or rotation moves a point half a unit from the center by this many pixels. */
const STEP_PIXELS = 2.2;

/** Every position is tested with one tile in this many; only promising ones get the other tiles. */
const SCREENING_STRIDE = 3;
const MIN_SCREENING_Z_SCORE = 1.5;

interface Template {
  rotation: number;
  screeningTiles: Tile[];
  remainingTiles: Tile[];
  screeningSignCount: number;
  signCount: number;
}

/** Returns the multiples of `step` from 0 that cover `limit` to within half a step. */
function listSteps(step: number, limit: number): number[] {
  return Array.from({ length: Math.round(limit / step) + 1 }, (_, index) => index * step);
}

function createTemplate(band: Plane, grid: Grid, rotation: number, mapWidth: number): Template {
  const tiles = createTiles(
    warpPlane(band, grid, { ...IDENTITY_TRANSFORM, rotation: -rotation }),
    mapWidth,
  );
  const screeningTiles = tiles.filter((_, index) => index % SCREENING_STRIDE === 0);
  return {
    rotation,
    screeningTiles,
    remainingTiles: tiles.filter((_, index) => index % SCREENING_STRIDE !== 0),
    screeningSignCount: countSigns(screeningTiles),
    signCount: countSigns(tiles),
  };
}

/** Returns the indices of the pixels within `radius` of (`margin`, `margin`). */
function listPositions(radius: number, margin: number, mapWidth: number): number[] {
  const positions: number[] = [];
  for (let y = -radius; y <= radius; y++) {
    const halfWidth = Math.floor(Math.sqrt(radius * radius - y * y));
    for (let x = -halfWidth; x <= halfWidth; x++)
      positions.push((margin + y) * mapWidth + margin + x);
  }
  return positions;
}

function findBestPosition(
  template: Template,
  map: SignMap,
  positions: number[],
): { position: number; score: number } {
  const { screeningSignCount } = template;
  const mismatchLimit =
    (screeningSignCount - MIN_SCREENING_Z_SCORE * Math.sqrt(screeningSignCount)) >> 1;
  const screening = countMismatches(template.screeningTiles, map, positions);
  const survivors: number[] = [];
  const survivorMismatches: number[] = [];
  for (let index = 0; index < positions.length; index++) {
    if (screening[index]! >= mismatchLimit) continue;
    survivors.push(positions[index]!);
    survivorMismatches.push(screening[index]!);
  }
  const remaining = countMismatches(template.remainingTiles, map, survivors);
  let position = 0;
  let fewestMismatches = Infinity;
  for (let index = 0; index < survivors.length; index++) {
    const mismatchCount = survivorMismatches[index]! + remaining[index]!;
    if (mismatchCount >= fewestMismatches) continue;
    fewestMismatches = mismatchCount;
    position = survivors[index]!;
  }
  return { position, score: computeZScore(fewestMismatches, template.signCount) };
}

/**
 * Finds the best shift of `narrow` in `wide` for each rotation and each of `zooms` (1 or more).
 * Only `narrow` is rotated and only `wide` is zoomed, so a combination needs no warp of its own.
 */
function* searchNarrowInWide(
  narrow: Pyramid,
  wide: Pyramid,
  zooms: number[],
  rotations: number[],
  range: SearchRange,
): Task<Candidate[]> {
  const { resolution } = range;
  const band = selectBand(narrow, resolution);
  const { width, height } = rescaleGrid(band, resolution);
  const longSide = Math.max(width, height);
  const isUpright = range.maxRotation < Math.PI / 4;
  const templateGrid = createGrid(
    Math.round((isUpright ? width : longSide) / TILE_WIDTH) * TILE_WIDTH,
    Math.round((isUpright ? height : longSide) / TILE_HEIGHT) * TILE_HEIGHT,
    resolution,
  );
  const margin = Math.ceil(range.maxShift * resolution * Math.max(1, ...zooms));
  const mapGrid = createGrid(
    templateGrid.width + 2 * margin,
    templateGrid.height + 2 * margin,
    resolution,
  );

  const templates: Template[] = [];
  for (const rotation of rotations) {
    templates.push(createTemplate(band, templateGrid, rotation, mapGrid.width));
    yield;
  }

  const candidates: Candidate[] = [];
  for (const zoom of zooms) {
    const grid = { ...mapGrid, pixelsPerUnit: resolution * zoom };
    const map = createSignMap(
      warpPlane(selectBand(wide, grid.pixelsPerUnit), grid, IDENTITY_TRANSFORM),
      0,
    );
    const positions = listPositions(
      Math.ceil(range.maxShift * resolution * Math.sqrt(zoom)),
      margin,
      map.width,
    );
    for (const template of templates) {
      yield;
      const { position, score } = findBestPosition(template, map, positions);
      if (score <= 0) continue;
      const shift = normalizePoint(
        map,
        (position % map.width) + templateGrid.center.x,
        Math.floor(position / map.width) + templateGrid.center.y,
      );
      candidates.push({
        score,
        transform: { scale: 1 / zoom, rotation: template.rotation, tx: shift.x, ty: shift.y },
      });
    }
  }
  return candidates;
}

/** Tests every scale, rotation and shift of `range`. Returns one candidate per scale and rotation. */
export function* searchTransforms({ a, b }: PyramidPair, range: SearchRange): Task<Candidate[]> {
  const step = (2 * STEP_PIXELS) / range.resolution;
  const zooms = listSteps(step, Math.log(range.maxScale)).map(Math.exp);
  const rotations = listSteps(step, range.maxRotation).flatMap((angle) =>
    angle === 0 ? [0] : [angle, -angle],
  );
  const forward = yield* searchNarrowInWide(b, a, zooms, rotations, range);
  const backward = yield* searchNarrowInWide(a, b, zooms.slice(1), rotations, range);
  return [
    ...forward,
    ...backward.map(({ transform, score }) => ({ transform: invertTransform(transform), score })),
  ];
}
