/**
 * Measures how well blocks confirm a transform. A block counts when its peak is distinct and its
 * neighbors moved the same way: skin deforms smoothly, while chance peaks and the features of two
 * different faces scatter.
 */
import type { Point, SimilarityTransform } from '../models/geometry';
import type { BlockMatch } from './blockMatching';
import type { RefinedCandidate } from './refinement';
import { computeAgreement, computeResidual, MAX_DISTINCTNESS } from './refinement';
import type { Vote } from './votes';
import { findStrongestCluster, isWithinRadius, sumVotes } from './votes';

export interface Evidence {
  total: number;
  /** Center in A of the strongest cluster of support, which may be a lesion. */
  clusterCenter: Point;
  /** The part of `total` beyond `LESION_RADIUS` from `clusterCenter`. */
  surrounding: number;
  /** The share of all blocks that lie there, whether they match or not. */
  surroundingShare: number;
}

/** A large lesion with the rim of skin that moves with it, in normalized units. */
export const LESION_RADIUS = 0.34;

/** Difference in residual, in normalized units, at which two neighbors agree by half. */
const NEIGHBOR_TOLERANCE = 0.008;

/** Agreeing neighbors, of eight, that give a block its full weight. */
const FULL_NEIGHBOR_COUNT = 4;

/** Returns, for each of `matches`, how many of its eight neighbors moved the same way within `tolerance`. */
export function countAgreeingNeighbors(
  matches: BlockMatch[],
  transform: SimilarityTransform,
  tolerance: number,
): number[] {
  const residuals: Point[][] = [];
  for (const match of matches) {
    (residuals[match.row] ??= [])[match.column] = computeResidual(match, transform);
  }
  return matches.map((match) => {
    const own = residuals[match.row]![match.column]!;
    let neighborCount = 0;
    for (let row = match.row - 1; row <= match.row + 1; row++) {
      for (let column = match.column - 1; column <= match.column + 1; column++) {
        const other = residuals[row]?.[column];
        if (!other || other === own) continue;
        neighborCount += computeAgreement(other.x - own.x, other.y - own.y, tolerance);
      }
    }
    return neighborCount;
  });
}

/** The weights are scaled so that a chance sum does not grow with the block count. */
function collectVotes({ matches, transform }: RefinedCandidate): Vote[] {
  const neighborCounts = countAgreeingNeighbors(matches, transform, NEIGHBOR_TOLERANCE);
  return matches.map(({ to, distinctness }, index) => {
    const coherence = Math.min(1, neighborCounts[index]! / FULL_NEIGHBOR_COUNT);
    const strength = Math.min(distinctness, MAX_DISTINCTNESS);
    return { position: to, weight: (coherence * strength) / Math.sqrt(matches.length) };
  });
}

/** `lesionCenter` replaces the candidate's own strongest cluster, to compare two candidates alike. */
export function measureEvidence(candidate: RefinedCandidate, lesionCenter?: Point): Evidence {
  const votes = collectVotes(candidate);
  const clusterCenter = lesionCenter ?? findStrongestCluster(votes).position;
  const surroundingVotes = votes.filter(
    ({ position }) => !isWithinRadius(position, clusterCenter, LESION_RADIUS),
  );
  return {
    total: sumVotes(votes),
    clusterCenter,
    surrounding: sumVotes(surroundingVotes),
    surroundingShare: surroundingVotes.length / votes.length,
  };
}
