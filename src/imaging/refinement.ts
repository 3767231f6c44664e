import type { Point, SimilarityTransform } from '../models/geometry';
import { clampValue } from '../models/geometry';
import { transformPoint } from '../models/transform';
import type { BlockMatch, BlockSettings } from './blockMatching';
import { matchBlocks } from './blockMatching';
import type { PyramidPair } from './pyramid';
import type { Task } from './scheduler';
import type { Candidate } from './search';
import { fitSimilarity } from './fitSimilarity';
import { findStrongestCluster, isWithinRadius, sumVotes } from './votes';

interface Stage extends BlockSettings {
  /** Residual in normalized units at which a block counts half. */
  tolerance: number;
}

export interface RefinedCandidate extends Candidate {
  matches: BlockMatch[];
}

type MatchFilter = (match: BlockMatch) => boolean;

export const FINAL_STAGE: Stage = { resolution: 111, blockSize: 16, radius: 4, tolerance: 0.014 };

const COARSE_STAGE: Stage = { resolution: 55, blockSize: 16, radius: 3, tolerance: 0.025 };
const MEDIUM_STAGE: Stage = { resolution: 78, blockSize: 16, radius: 3, tolerance: 0.018 };

/** Each stage refines the best candidates of the one before, half an octave finer. */
export type Schedule = { stage: Stage; candidateCount: number }[];

export const COARSE_SCHEDULE: Schedule = [
  { stage: COARSE_STAGE, candidateCount: 24 },
  { stage: MEDIUM_STAGE, candidateCount: 8 },
  { stage: FINAL_STAGE, candidateCount: 3 },
];

/** For candidates that were found by fine texture, which the coarse stage would lose. */
export const FINE_SCHEDULE: Schedule = [
  { stage: MEDIUM_STAGE, candidateCount: 16 },
  { stage: FINAL_STAGE, candidateCount: 8 },
];

/** The fit starts lenient, so that blocks far from the initial transform can still attract it. */
const TOLERANCE_FACTORS = [2, 1.5, 1];

/** Two blocks always fit a similarity transform, so they prove nothing. */
export const MIN_MATCH_COUNT = 4;

/** The strongest cluster may be a lesion that changed size, so its votes count less in a ranking. */
const CLUSTER_WEIGHT = 0.3;

/** The best of all shifts reaches this z-score by chance. */
const CHANCE_Z_SCORE = 2.5;

/** Caps that keep a few high-contrast blocks from outvoting the skin around them. */
const MAX_EXCESS_Z_SCORE = 4;
export const MAX_DISTINCTNESS = 3;

/** Keeps the fit defined when no block is better than chance. */
const MIN_STRENGTH = 0.02;

/** Two transforms that agree on these points agree on the whole image. */
const REFERENCE_POINTS: Point[] = [
  { x: -0.3, y: -0.3 },
  { x: 0.3, y: 0.3 },
];

/** Returns what `transform` leaves of a block's shift, in units of the narrower field of view. */
export function computeResidual({ from, to }: BlockMatch, transform: SimilarityTransform): Point {
  const predicted = transformPoint(transform, from);
  const unit = Math.min(1, transform.scale);
  return { x: (to.x - predicted.x) / unit, y: (to.y - predicted.y) / unit };
}

/** Falls from 1 for no difference, through 0.5 at a length of `tolerance`, to 0. */
export function computeAgreement(
  differenceX: number,
  differenceY: number,
  tolerance: number,
): number {
  const ratio = (differenceX * differenceX + differenceY * differenceY) / (tolerance * tolerance);
  return 1 / (1 + ratio * ratio);
}

function computeWeight(
  match: BlockMatch,
  transform: SimilarityTransform,
  tolerance: number,
): number {
  const strength =
    MIN_STRENGTH +
    Math.min(match.distinctness, MAX_DISTINCTNESS) +
    clampValue(match.zScore - CHANCE_Z_SCORE, 0, MAX_EXCESS_Z_SCORE);
  const { x, y } = computeResidual(match, transform);
  return strength * computeAgreement(x, y, tolerance);
}

/** Matches blocks around `initial` and refits the transform by iteratively reweighted least squares. */
export function* refineTransform(
  pyramids: PyramidPair,
  initial: SimilarityTransform,
  stage: Stage,
  isUsable: MatchFilter = () => true,
): Task<RefinedCandidate> {
  const matches = (yield* matchBlocks(pyramids, initial, stage)).filter(isUsable);
  if (matches.length < MIN_MATCH_COUNT) return { transform: initial, score: 0, matches: [] };

  let transform = initial;
  for (const factor of TOLERANCE_FACTORS) {
    transform = fitSimilarity(
      matches.map((match) => ({
        from: match.from,
        to: match.to,
        weight: computeWeight(match, transform, stage.tolerance * factor),
      })),
    );
  }
  const votes = matches.map((match) => ({
    position: match.to,
    weight: computeWeight(match, transform, stage.tolerance),
  }));
  const support = sumVotes(votes) - (1 - CLUSTER_WEIGHT) * findStrongestCluster(votes).weight;
  return { transform, score: support / Math.sqrt(matches.length), matches };
}

function areTransformsClose(
  first: SimilarityTransform,
  second: SimilarityTransform,
  distance: number,
): boolean {
  return REFERENCE_POINTS.every((point) =>
    isWithinRadius(transformPoint(first, point), transformPoint(second, point), distance),
  );
}

function sortByScore<Item extends Candidate>(candidates: Item[]): Item[] {
  return [...candidates].sort((first, second) => second.score - first.score);
}

/** Returns the `count` best candidates, skipping any within `distance` of a better one. */
function selectDistinct(candidates: Candidate[], count: number, distance: number): Candidate[] {
  const selected: Candidate[] = [];
  for (const candidate of sortByScore(candidates)) {
    if (selected.length === count) break;
    const isDuplicate = selected.some(({ transform }) =>
      areTransformsClose(transform, candidate.transform, distance),
    );
    if (!isDuplicate) selected.push(candidate);
  }
  return selected;
}

/** Refines `candidates` from coarse to fine. Returns the best, or `undefined` if there is none. */
export function* refineCandidates(
  pyramids: PyramidPair,
  candidates: Candidate[],
  schedule: Schedule,
  isUsable?: MatchFilter,
): Task<RefinedCandidate | undefined> {
  let refined: RefinedCandidate[] = candidates.map((candidate) => ({ ...candidate, matches: [] }));
  for (const { stage, candidateCount } of schedule) {
    const selected = selectDistinct(refined, candidateCount, 2 * stage.tolerance);
    refined = [];
    for (const { transform } of selected) {
      refined.push(yield* refineTransform(pyramids, transform, stage, isUsable));
    }
  }
  return sortByScore(refined)[0];
}
