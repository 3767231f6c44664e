import type { Point, SimilarityTransform } from '../models/geometry';
import { createTransform } from '../models/transform';

export interface Correspondence {
  from: Point;
  to: Point;
  weight: number;
}

/** Weighted least squares. Requires two distinct points with a positive weight. */
export function fitSimilarity(correspondences: Correspondence[]): SimilarityTransform {
  const totalWeight = correspondences.reduce((sum, { weight }) => sum + weight, 0);
  const fromMean = { x: 0, y: 0 };
  const toMean = { x: 0, y: 0 };
  for (const { from, to, weight } of correspondences) {
    const share = weight / totalWeight;
    fromMean.x += share * from.x;
    fromMean.y += share * from.y;
    toMean.x += share * to.x;
    toMean.y += share * to.y;
  }
  let dot = 0;
  let cross = 0;
  let variance = 0;
  for (const { from, to, weight } of correspondences) {
    const x = from.x - fromMean.x;
    const y = from.y - fromMean.y;
    dot += weight * (x * (to.x - toMean.x) + y * (to.y - toMean.y));
    cross += weight * (x * (to.y - toMean.y) - y * (to.x - toMean.x));
    variance += weight * (x * x + y * y);
  }
  return createTransform(
    Math.hypot(dot, cross) / variance,
    Math.atan2(cross, dot),
    fromMean,
    toMean,
  );
}
