import { createSpline } from '../../../src/components/guides/outlinePaths';

/** Returns a Park–Miller generator of numbers in (0, 1), so every render is identical. */
export function createRandom(seed: number): () => number {
  const modulus = 2_147_483_647;
  let state = (seed * 987_654_323) % modulus;
  return () => {
    state = (state * 48_271) % modulus;
    return state / modulus;
  };
}

export function repeatMarkup(count: number, drawItem: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawItem(index)).join('');
}

/** Returns an irregular ellipse around the origin. `roughness` is a fraction of the radius. */
export function createIrregularEllipse(
  seed: number,
  radiusX: number,
  radiusY: number,
  roughness: number,
): string {
  const getRandom = createRandom(seed);
  const harmonics = [2, 3, 4, 5, 7, 11].map((order) => ({
    order,
    phase: getRandom() * 2 * Math.PI,
  }));
  const segmentCount = 72;
  const pointList = repeatMarkup(segmentCount + 1, (index) => {
    const angle = (index / segmentCount) * 2 * Math.PI;
    const deviation = harmonics.reduce(
      (sum, { order, phase }) => sum + Math.sin(order * angle + phase) / order,
      0,
    );
    const scale = 1 + roughness * deviation;
    return `${Math.cos(angle) * radiusX * scale},${Math.sin(angle) * radiusY * scale} `;
  });
  return `${createSpline(pointList)} Z`;
}

/** `blurRadius` is in the units of `markup`. */
export function blurMarkup(blurRadius: number, markup: string): string {
  return `<g style="filter: blur(${blurRadius}px)">${markup}</g>`;
}

export function fillPath(path: string, color: string, opacity = 1): string {
  return `<path d="${path}" fill="${color}" opacity="${opacity}"/>`;
}

export function strokePath(path: string, color: string, width: number, opacity = 1): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}
