import { getBoundingBox, type Point } from './geometry';

const SCANLINE_COUNT = 400;

interface Crossing {
  x: number;
  direction: number;
}

function getCoveredLength(crossings: Crossing[]): number {
  let length = 0;
  let windingNumber = 0;
  let previousX = 0;
  for (const { x, direction } of crossings.sort((left, right) => left.x - right.x)) {
    if (windingNumber !== 0) length += x - previousX;
    windingNumber += direction;
    previousX = x;
  }
  return length;
}

/**
 * Returns the area that the nonzero fill rule covers: both lobes of a figure eight count, and a
 * region traced twice counts once. The shoelace formula would cancel the first and double the second.
 */
export function getPolygonArea(points: Point[]): number {
  const box = getBoundingBox(points);
  if (!(box.height > 0)) return 0;
  const spacing = box.height / SCANLINE_COUNT;
  const getScanlineIndex = (y: number) => Math.round((y - box.y) / spacing);
  const scanlines = Array.from({ length: SCANLINE_COUNT }, (): Crossing[] => []);

  points.forEach((start, pointIndex) => {
    const end = points[(pointIndex + 1) % points.length] ?? start;
    const endIndex = getScanlineIndex(Math.max(start.y, end.y));
    for (let index = getScanlineIndex(Math.min(start.y, end.y)); index < endIndex; index += 1) {
      const fraction = (box.y + (index + 0.5) * spacing - start.y) / (end.y - start.y);
      scanlines[index]?.push({
        x: start.x + fraction * (end.x - start.x),
        direction: Math.sign(end.y - start.y),
      });
    }
  });
  return spacing * scanlines.reduce((sum, crossings) => sum + getCoveredLength(crossings), 0);
}
