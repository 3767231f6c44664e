/**
 * Measures how well blocks confirm a transform. A block counts when its peak is distinct and its
 * neighbors moved the same way: skin deforms smoothly, while chance peaks and the features of two
 * different faces scatter.
 */
import type { Point } from '../models/geometry';
import type { BlockMatch } from './blockMatching';
import type { RefinedCandidate } from './refinement';
import { computeAgreement, computeResidual, MAX_DISTINCTNESS } from './refinement';
import type { Vote } from './votes';
import { findStrongestCluster, sumVotes, sumVotesOutside } from './votes';

export interface Evidence {
  total: number;
  /** Center in A of the strongest cluster of support, which may be a lesion. */
  clusterCenter: Point;
  /** The part of `total` beyond `LESION_RADIUS` from `clusterCenter`. */
  surrounding: number;
}

/** A large lesion with the rim of skin that moves with it, in normalized units. */
export const LESION_RADIUS = 0.34;

/** Difference in residual, in normalized units, at which two neighbors agree by half. */
const NEIGHBOR_TOLERANCE = 0.008;

/** Agreeing neighbors, of eight, that give a block its full weight. */
const FULL_NEIGHBOR_COUNT = 4;

/** Weights each block by `getStrength` and its neighbors. Chance sums do not grow with the block count. */
export function collectVotes(
  { matches, transform }: RefinedCandidate,
  getStrength: (match: BlockMatch) => number,
): Vote[] {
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
        neighborCount += computeAgreement(other.x - own.x, other.y - own.y, NEIGHBOR_TOLERANCE);
      }
    }
    const coherence = Math.min(1, neighborCount / FULL_NEIGHBOR_COUNT);
    return {
      position: match.to,
      weight: (coherence * getStrength(match)) / Math.sqrt(matches.length),
    };
  });
}

/** `lesionCenter` replaces the candidate's own strongest cluster, to compare two candidates alike. */
export function measureEvidence(candidate: RefinedCandidate, lesionCenter?: Point): Evidence {
  const votes = collectVotes(candidate, ({ distinctness }) =>
    Math.min(distinctness, MAX_DISTINCTNESS),
  );
  const clusterCenter = lesionCenter ?? findStrongestCluster(votes).position;
  return {
    total: sumVotes(votes),
    clusterCenter,
    surrounding: sumVotesOutside(votes, clusterCenter, LESION_RADIUS),
  };
}
