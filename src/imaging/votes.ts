import type { Point } from '../models/geometry';

/** The support of one block for a transform, at its position in A. */
export interface Vote {
  position: Point;
  weight: number;
}

export function sumVotes(votes: Vote[]): number {
  return votes.reduce((sum, { weight }) => sum + weight, 0);
}

export function isWithinRadius(point: Point, center: Point, radius: number): boolean {
  const x = point.x - center.x;
  const y = point.y - center.y;
  return x * x + y * y < radius * radius;
}

/** Diameter of half the image: the size of a lesion in a close-up. */
const CLUSTER_RADIUS = 0.26;

/** Returns the centroid and the weight of the disc of `CLUSTER_RADIUS` with the most support. */
export function findStrongestCluster(votes: Vote[]): Vote {
  const meanWeight = sumVotes(votes) / votes.length;
  let strongest: Vote = { position: { x: 0, y: 0 }, weight: 0 };
  for (const seed of votes.filter(({ weight }) => weight >= meanWeight)) {
    let x = 0;
    let y = 0;
    let weight = 0;
    for (const vote of votes) {
      if (!isWithinRadius(vote.position, seed.position, CLUSTER_RADIUS)) continue;
      x += vote.position.x * vote.weight;
      y += vote.position.y * vote.weight;
      weight += vote.weight;
    }
    if (weight > strongest.weight)
      strongest = { position: { x: x / weight, y: y / weight }, weight };
  }
  return strongest;
}
