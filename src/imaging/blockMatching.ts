import type { Point, SimilarityTransform } from '../models/geometry';
import type { Plane } from './plane';
import { normalizePoint, warpPlane } from './plane';
import type { Pyramid } from './pyramid';
import { selectLevel } from './pyramid';
import type { Task } from './scheduler';
import type { SignMap, Tile } from './signTiles';
import {
  computeZScore,
  countMismatches,
  countSigns,
  createSignMap,
  createTiles,
} from './signTiles';
import { invertTransform, transformPoint } from './similarity';

export interface BlockMatch {
  /** Center of the block in B, in normalized coordinates. */
  from: Point;
  /** Where the block matches A best. */
  to: Point;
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
}

const MAP_MARGIN = 6;

/** Half the width in pixels of a correlation peak. */
const PEAK_RADIUS = 1;

/** A block needs usable signs on this fraction of its pixels. */
const MIN_SIGN_FRACTION = 0.2;

/** Every candidate is compared with the same levels of A. */
const signMaps = new WeakMap<Plane, SignMap>();

function getSignMap(level: Plane): SignMap {
  const map = signMaps.get(level) ?? createSignMap(level, MAP_MARGIN);
  signMaps.set(level, map);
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
  const best = Math.min(...mismatches);
  const peakIndex = mismatches.indexOf(best);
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
  const others = Array.from(mismatches);
  for (let y = Math.max(0, row - PEAK_RADIUS); y <= Math.min(side - 1, row + PEAK_RADIUS); y++) {
    others.fill(
      Infinity,
      y * side + Math.max(0, column - PEAK_RADIUS),
      y * side + Math.min(side, column + PEAK_RADIUS + 1),
    );
  }
  return { shift, best, runnerUp: Math.min(...others) };
}

/** Returns the start and the length of whole blocks centered on `length` pixels plus the spare margin. */
function layOutBlocks(
  length: number,
  { blockSize, radius }: BlockSettings,
): { start: number; length: number } {
  const covered = Math.floor((length + 2 * (MAP_MARGIN - radius)) / blockSize) * blockSize;
  return { start: Math.floor((length - covered) / 2) + MAP_MARGIN, length: covered };
}

/** Warps B onto A with `transform` and finds the remaining shift of each block that has texture. */
export function* matchBlocks(
  a: Pyramid,
  b: Pyramid,
  transform: SimilarityTransform,
  settings: BlockSettings,
): Task<BlockMatch[]> {
  const { blockSize, radius } = settings;
  const map = getSignMap(selectLevel(a, settings.resolution / Math.min(1, transform.scale)));
  const levelB = selectLevel(b, map.pixelsPerUnit * transform.scale);
  const inverse = invertTransform(transform);
  const columns = layOutBlocks(map.width - 2 * MAP_MARGIN, settings);
  const rows = layOutBlocks(map.height - 2 * MAP_MARGIN, settings);
  const shifts: number[] = [];
  for (let y = -radius; y <= radius; y++) {
    for (let x = -radius; x <= radius; x++) shifts.push(y * map.width + x);
  }

  const matches: BlockMatch[] = [];
  for (let top = rows.start; top < rows.start + rows.length; top += blockSize) {
    yield;
    for (let left = columns.start; left < columns.start + columns.length; left += blockSize) {
      const center = normalizePoint(map, left + (blockSize - 1) / 2, top + (blockSize - 1) / 2);
      const from = transformPoint(inverse, center);
      if (
        2 * Math.abs(from.x) * levelB.pixelsPerUnit > levelB.width ||
        2 * Math.abs(from.y) * levelB.pixelsPerUnit > levelB.height
      )
        continue;
      const grid = {
        width: blockSize,
        height: blockSize,
        pixelsPerUnit: map.pixelsPerUnit,
        center: { x: map.center.x - left, y: map.center.y - top },
      };
      const tiles: Tile[] = createTiles(warpPlane(levelB, grid, inverse), map.width);
      const signCount = countSigns(tiles);
      if (signCount < MIN_SIGN_FRACTION * blockSize * blockSize) continue;
      for (const tile of tiles) tile.offset += top * map.width + left;
      const { shift, best, runnerUp } = findPeak(countMismatches(tiles, map, shifts), radius);
      const zScore = computeZScore(best, signCount);
      matches.push({
        from,
        to: {
          x: center.x + shift.x / map.pixelsPerUnit,
          y: center.y + shift.y / map.pixelsPerUnit,
        },
        zScore,
        distinctness: zScore - computeZScore(runnerUp, signCount),
      });
    }
  }
  return matches;
}
