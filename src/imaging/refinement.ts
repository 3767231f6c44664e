import type { SimilarityTransform } from '../models/geometry';
import { getDistance } from '../models/geometry';
import type { BlockMatch, BlockSettings } from './blockMatching';
import { matchBlocks } from './blockMatching';
import type { Pyramid } from './pyramid';
import type { Task } from './scheduler';
import type { Candidate } from './search';
import { fitSimilarity, transformPoint } from './similarity';

export interface Stage extends BlockSettings {
  /** Residual in normalized units at which a block counts half. */
  tolerance: number;
}

export interface RefinedCandidate extends Candidate {
  matches: BlockMatch[];
}

const FIT_ITERATION_COUNT = 4;
const MIN_MATCH_COUNT = 4;

export function computeAgreement(
  match: BlockMatch,
  transform: SimilarityTransform,
  tolerance: number,
): number {
  const residual =
    getDistance(transformPoint(transform, match.from), match.to) / Math.min(1, transform.scale);
  return 1 / (1 + (residual / tolerance) ** 4);
}

function computeStrength({ zScore, distinctness }: BlockMatch): number {
  return 0.01 + Math.min(3, distinctness) * 0.5 + Math.min(4, Math.max(0, zScore - 2.5)) * 0.5;
}

export function* refineCandidate(
  a: Pyramid,
  b: Pyramid,
  initial: SimilarityTransform,
  stage: Stage,
): Task<RefinedCandidate> {
  const matches = yield* matchBlocks(a, b, initial, stage);
  if (matches.length < MIN_MATCH_COUNT) return { transform: initial, score: 0, matches: [] };
  let transform = initial;
  for (let iteration = FIT_ITERATION_COUNT - 1; iteration >= 0; iteration--) {
    const tolerance = stage.tolerance * (1 + iteration / 3);
    transform = fitSimilarity(
      matches.map((match) => ({
        from: match.from,
        to: match.to,
        weight: computeStrength(match) * computeAgreement(match, transform, tolerance),
      })),
    );
  }
  const score = matches.reduce(
    (sum, match) =>
      sum + computeStrength(match) * computeAgreement(match, transform, stage.tolerance),
    0,
  );
  return { transform, score: score / Math.sqrt(matches.length), matches };
}

const PROBE_POINTS = [
  { x: -0.3, y: -0.3 },
  { x: 0.3, y: 0.3 },
];

export function measureSeparation(first: SimilarityTransform, second: SimilarityTransform): number {
  return Math.max(
    ...PROBE_POINTS.map((point) =>
      getDistance(transformPoint(first, point), transformPoint(second, point)),
    ),
  );
}

export function selectBest<Item extends Candidate>(
  candidates: Item[],
  count: number,
  separation: number,
): Item[] {
  const selected: Item[] = [];
  for (const candidate of [...candidates].sort((first, second) => second.score - first.score)) {
    if (selected.length === count) break;
    if (
      selected.every(
        ({ transform }) => measureSeparation(transform, candidate.transform) > separation,
      )
    )
      selected.push(candidate);
  }
  return selected;
}
