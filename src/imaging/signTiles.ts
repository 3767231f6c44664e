/**
 * Correlation of band-pass signs. A tile of 8 × 4 signs fills one 32-bit word, so an XOR and a bit
 * count compare 32 pixels. Signs also give faint skin texture the same vote as a dark lesion.
 */
import type { Grid, Plane } from './plane';

export const TILE_WIDTH = 8;
export const TILE_HEIGHT = 4;

/** Signs of values below this fraction of their tile's mean magnitude are mostly noise. */
const DEAD_ZONE_FRACTION = 0.5;

/** Magnitudes up to this value, a quarter of a gray level, are rounding error. */
const NOISE_FLOOR = 8;

/** A tile with fewer usable signs costs more time than it adds evidence. */
const MIN_TILE_SIGN_COUNT = 8;

const BIT_COUNTS = new Uint8Array(1 << 16);
for (let length = 1; length < BIT_COUNTS.length; length *= 2) {
  for (let value = 0; value < length; value++) BIT_COUNTS[length + value] = BIT_COUNTS[value]! + 1;
}

/** The image that is searched. Each word holds the tile whose top-left corner is that pixel. */
export interface SignMap extends Grid {
  words: Int32Array;
}

/** A piece of the image that is searched for. Only the bits set in `mask` are compared. */
export interface Tile {
  /** Index of the tile's word in the `SignMap`, relative to the position under test. */
  offset: number;
  signs: number;
  mask: number;
  signCount: number;
}

/** Zeros and the `margin` around `plane` become a checkerboard, which correlates with no band. */
export function createSignMap(plane: Plane, margin: number): SignMap {
  const { width: planeWidth, height: planeHeight, values } = plane;
  const width = planeWidth + 2 * margin;
  const height = planeHeight + 2 * margin;
  const words = new Int32Array(width * (height + 1));
  for (let y = height - 1; y >= 0; y--) {
    const isRowInside = y >= margin && y < margin + planeHeight;
    const firstX = isRowInside ? margin : width;
    const endX = margin + planeWidth;
    const rowStart = (y - margin) * planeWidth - margin;
    let rowBits = 0;
    for (let x = width - 1, index = y * width + x; x >= 0; x--, index--) {
      const value = x >= firstX && x < endX ? values[rowStart + x]! : 0;
      rowBits = ((rowBits << 1) & 255) | (value > 0 ? 1 : value < 0 ? 0 : (x + y) & 1);
      words[index] = (words[index + width]! << 8) | rowBits;
    }
  }
  const center = { x: plane.center.x + margin, y: plane.center.y + margin };
  return { width, height, center, pixelsPerUnit: plane.pixelsPerUnit, words };
}

function createTile({ width, values }: Plane, left: number, top: number, mapWidth: number): Tile {
  const start = top * width + left;
  const end = start + TILE_HEIGHT * width;
  let magnitudeSum = 0;
  for (let rowStart = start; rowStart < end; rowStart += width) {
    for (let index = rowStart, rowEnd = rowStart + TILE_WIDTH; index < rowEnd; index++) {
      const value = values[index]!;
      magnitudeSum += value < 0 ? -value : value;
    }
  }
  const meanMagnitude = magnitudeSum / (TILE_WIDTH * TILE_HEIGHT);
  const threshold = Math.max(NOISE_FLOOR, DEAD_ZONE_FRACTION * meanMagnitude) | 0;
  let positive = 0;
  let negative = 0;
  for (let rowStart = start, bit = 1; magnitudeSum > 0 && rowStart < end; rowStart += width) {
    for (let index = rowStart, rowEnd = rowStart + TILE_WIDTH; index < rowEnd; index++, bit <<= 1) {
      const value = values[index]!;
      if (value > threshold) positive |= bit;
      else if (value + threshold < 0) negative |= bit;
    }
  }
  const mask = positive | negative;
  const signCount = BIT_COUNTS[mask & 0xffff]! + BIT_COUNTS[mask >>> 16]!;
  return { offset: top * mapWidth + left, signs: positive, mask, signCount };
}

/** Cuts `plane` into the tiles that have texture, addressed for a `SignMap` of `mapWidth`. */
export function createTiles(plane: Plane, mapWidth: number): Tile[] {
  const tiles: Tile[] = [];
  for (let top = 0; top + TILE_HEIGHT <= plane.height; top += TILE_HEIGHT) {
    for (let left = 0; left + TILE_WIDTH <= plane.width; left += TILE_WIDTH) {
      const tile = createTile(plane, left, top, mapWidth);
      if (tile.signCount >= MIN_TILE_SIGN_COUNT) tiles.push(tile);
    }
  }
  return tiles;
}

export function countSigns(tiles: Tile[]): number {
  return tiles.reduce((sum, tile) => sum + tile.signCount, 0);
}

/** Returns, for each index of `positions` in `map`, the number of signs of `tiles` that differ. */
export function countMismatches(
  tiles: Tile[],
  { words }: SignMap,
  positions: number[],
): Int32Array {
  const bitCounts = BIT_COUNTS;
  const positionCount = positions.length;
  const mismatches = new Int32Array(positionCount);
  for (const { offset, signs, mask } of tiles) {
    for (let index = 0; index < positionCount; index++) {
      const difference = (words[positions[index]! + offset]! ^ signs) & mask;
      mismatches[index]! += bitCounts[difference & 0xffff]! + bitCounts[difference >>> 16]!;
    }
  }
  return mismatches;
}

/** Returns agreements minus disagreements, in standard deviations of independent random signs. */
export function computeZScore(mismatchCount: number, signCount: number): number {
  return (signCount - 2 * mismatchCount) / Math.sqrt(signCount);
}
