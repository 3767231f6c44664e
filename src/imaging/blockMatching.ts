import type { Point, SimilarityTransform } from '../models/geometry';
import { invertTransform, transformPoint } from '../models/transform';
import type { Grid, Plane } from './plane';
import { normalizePoint, warpPlane } from './plane';
import type { PyramidPair } from './pyramid';
import { selectBand } from './pyramid';
import type { Task } from './scheduler';
import type { SignMap } from './signTiles';
import {
  computeZScore,
  countMismatches,
  countSigns,
  createSignMap,
  createTiles,
} from './signTiles';

export interface BlockMatch {
  /** Center of the block in B, in normalized coordinates. */
  from: Point;
  /** Where the block matches A best. */
  to: Point;
  /** Position of the block in the block grid. */
  column: number;
  row: number;
  zScore: number;
  /** Lead of `zScore` over the best shift outside its peak. Near 0 on a straight edge and on noise. */
  distinctness: number;
}

export interface BlockSettings {
  /** Pixels per unit of the image with the narrower field of view. */
  resolution: number;
  /** A multiple of the tile width. */
  blockSize: number;
  /** Largest shift in pixels, at most `MAP_MARGIN`. */
  radius: number;
  /** Moves the block grid by half a block along these axes. */
  stagger?: Stagger;
}

export interface Stagger {
  x: boolean;
  y: boolean;
}

/** Padding around A, so that blocks at its edges can be shifted too. */
const MAP_MARGIN = 6;

/** Half the width in pixels of a correlation peak. */
const PEAK_RADIUS = 1;

/** A block needs usable signs on this fraction of its pixels. */
const MIN_SIGN_FRACTION = 0.2;

/** Every candidate is compared with the same bands of A. */
const signMaps = new WeakMap<Plane, SignMap>();

function getSignMap(band: Plane): SignMap {
  const map = signMaps.get(band) ?? createSignMap(band, MAP_MARGIN);
  signMaps.set(band, map);
  return map;
}

/** Returns the offset of the vertex of the parabola through three values around a minimum. */
function interpolateMinimum(before: number, minimum: number, after: number): number {
  const curvature = before - 2 * minimum + after;
  return curvature > 0 ? (before - after) / (2 * curvature) : 0;
}

/** Locates the minimum in a square of mismatch counts, and the lowest count outside its peak. */
function findPeak(
  mismatches: Int32Array,
  radius: number,
): { shift: Point; best: number; runnerUp: number } {
  const side = 2 * radius + 1;
  let peakIndex = 0;
  let best = Infinity;
  for (let index = 0; index < side * side; index++) {
    if (mismatches[index]! >= best) continue;
    best = mismatches[index]!;
    peakIndex = index;
  }
  const column = peakIndex % side;
  const row = (peakIndex - column) / side;
  const shift = { x: column - radius, y: row - radius };
  if (Math.abs(shift.x) < radius) {
    shift.x += interpolateMinimum(mismatches[peakIndex - 1]!, best, mismatches[peakIndex + 1]!);
  }
  if (Math.abs(shift.y) < radius) {
    shift.y += interpolateMinimum(
      mismatches[peakIndex - side]!,
      best,
      mismatches[peakIndex + side]!,
    );
  }
  let runnerUp = Infinity;
  for (let y = 0, index = 0; y < side; y++) {
    const isPeakRow = Math.abs(y - row) <= PEAK_RADIUS;
    for (let x = 0; x < side; x++, index++) {
      const isInPeak = isPeakRow && Math.abs(x - column) <= PEAK_RADIUS;
      if (!isInPeak && mismatches[index]! < runnerUp) runnerUp = mismatches[index]!;
    }
  }
  return { shift, best, runnerUp };
}

/** Returns the starts of as many blocks as fit on `mapLength` pixels with room for their shifts. */
function listBlockStarts(
  mapLength: number,
  { blockSize, radius }: BlockSettings,
  isStaggered = false,
): number[] {
  const blockCount = Math.floor((mapLength - 2 * radius) / blockSize) - (isStaggered ? 1 : 0);
  const firstStart = Math.floor((mapLength - blockCount * blockSize) / 2);
  return Array.from({ length: blockCount }, (_, index) => firstStart + index * blockSize);
}

/** Returns the index offsets of a square of shifts, row by row. */
function listShifts(radius: number, mapWidth: number): number[] {
  const shifts: number[] = [];
  for (let y = -radius; y <= radius; y++) {
    for (let x = -radius; x <= radius; x++) shifts.push(y * mapWidth + x);
  }
  return shifts;
}

function isInsideGrid({ x, y }: Point, { width, height, pixelsPerUnit }: Grid): boolean {
  return Math.abs(x) * pixelsPerUnit <= width / 2 && Math.abs(y) * pixelsPerUnit <= height / 2;
}

function createBlockGrid(
  { center, pixelsPerUnit }: Grid,
  left: number,
  top: number,
  size: number,
): Grid {
  return {
    width: size,
    height: size,
    pixelsPerUnit,
    center: { x: center.x - left, y: center.y - top },
  };
}

/** Warps B onto A with `transform` and finds the remaining shift of each block that has texture. */
export function* matchBlocks(
  { a, b }: PyramidPair,
  transform: SimilarityTransform,
  settings: BlockSettings,
): Task<BlockMatch[]> {
  const { resolution, blockSize, radius, stagger } = settings;
  const bandA = selectBand(a, resolution / Math.min(1, transform.scale));
  yield;
  const map = getSignMap(bandA);
  yield;
  const bandB = selectBand(b, map.pixelsPerUnit * transform.scale);
  const inverse = invertTransform(transform);
  const shifts = listShifts(radius, map.width);
  const lefts = listBlockStarts(map.width, settings, stagger?.x);
  const halfBlock = (blockSize - 1) / 2;

  const matches: BlockMatch[] = [];
  for (const [row, top] of listBlockStarts(map.height, settings, stagger?.y).entries()) {
    yield;
    for (const [column, left] of lefts.entries()) {
      const from = transformPoint(inverse, normalizePoint(map, left + halfBlock, top + halfBlock));
      if (!isInsideGrid(from, bandB)) continue;
      const block = warpPlane(bandB, createBlockGrid(map, left, top, blockSize), inverse);
      const tiles = createTiles(block, map.width);
      const signCount = countSigns(tiles);
      if (signCount < MIN_SIGN_FRACTION * blockSize * blockSize) continue;

      for (const tile of tiles) tile.offset += top * map.width + left;
      const { shift, best, runnerUp } = findPeak(countMismatches(tiles, map, shifts), radius);
      const zScore = computeZScore(best, signCount);
      const distinctness = zScore - computeZScore(runnerUp, signCount);
      const to = normalizePoint(map, left + halfBlock + shift.x, top + halfBlock + shift.y);
      matches.push({ from, to, column, row, zScore, distinctness });
    }
  }
  return matches;
}
