import type { SimilarityTransform } from '../models/geometry';
import { clampValue } from '../models/geometry';
import type { BlockMatch, BlockSettings, Stagger } from './blockMatching';
import { matchBlocks } from './blockMatching';
import { countAgreeingNeighbors } from './evidence';
import type { Correspondence } from './fitSimilarity';
import { fitSimilarity } from './fitSimilarity';
import type { PyramidPair } from './pyramid';
import { selectBand } from './pyramid';
import {
  computeAgreement,
  computeResidual,
  FINAL_STAGE,
  MIN_MATCH_COUNT,
  refineTransform,
} from './refinement';
import type { Task } from './scheduler';
import { isWithinRadius } from './votes';

export interface Verification {
  transform: SimilarityTransform;
  confidence: number;
}

interface Level extends BlockSettings {
  computeStrength: (match: BlockMatch) => number;
}

/** What the best transform of an unrelated pair often reaches. */
export const CHANCE_CONFIDENCE = 0.35;

/** Unrelated pairs, including different faces in one pose, reach about 0.7. */
export const MIN_CONFIDENCE = 0.9;

/** Needs neither a further block grid nor a further search. */
export const DECISIVE_CONFIDENCE = 1.6;

/** Coarse blocks recognize smooth skin. Fine blocks also tell one face from another in the same pose. */
const LEVELS: Level[] = [
  { resolution: 111, blockSize: 16, radius: 4, computeStrength: computePeripheryStrength },
  {
    resolution: 157,
    blockSize: 16,
    radius: 5,
    computeStrength: (match) => computePeripheryStrength(match) + computeDetailStrength(match),
  },
];

/** These give the two strengths about the same chance level. */
const PERIPHERY_WEIGHT = 3.5;
const DETAIL_WEIGHT = 1.4;

/** The mean of four block grids varies less by chance than one grid does. */
const STAGGERS: Stagger[] = [
  { x: false, y: false },
  { x: true, y: true },
  { x: false, y: true },
  { x: true, y: false },
];

/** Any two faces, and any two round lesions, resemble each other within this radius of the center. */
const CENTER_RADIUS = 0.3;

/** Difference in residual at which two neighbors agree by half. In pixels, so that chance does not vary with the level. */
const NEIGHBOR_TOLERANCE_PIXELS = 1.5;

/** A block's weight rises from 0 to 1 between these counts of agreeing neighbors. */
const CHANCE_NEIGHBOR_COUNT = 0.7;
const FULL_NEIGHBOR_COUNT = 3.7;

/** Residual, in normalized units, at which a block counts half. Soft tissue and perspective explain less. */
const RESIDUAL_TOLERANCE = 0.02;

/** Distinctness relative to the peak's height, so that faint skin counts as much as a sharp outline. */
function computePeripheryStrength({ to, distinctness, zScore }: BlockMatch): number {
  if (isWithinRadius(to, { x: 0, y: 0 }, CENTER_RADIUS)) return 0;
  const chancePeakHeight = 3;
  return PERIPHERY_WEIGHT * Math.min(distinctness / Math.max(zScore, chancePeakHeight), 0.5);
}

/** Distinctness beyond what two similar outlines give, capped so that no single block decides. */
function computeDetailStrength({ distinctness, zScore }: BlockMatch): number {
  const outlineShare = 0.15;
  return DETAIL_WEIGHT * clampValue(distinctness - outlineShare * zScore, 0, 2);
}

/** The weights are scaled so that a chance sum does not grow with the block count. */
function weighMatches(
  matches: BlockMatch[],
  transform: SimilarityTransform,
  level: Level,
  pixelsPerUnit: number,
): Correspondence[] {
  const neighborCounts = countAgreeingNeighbors(
    matches,
    transform,
    NEIGHBOR_TOLERANCE_PIXELS / pixelsPerUnit,
  );
  return matches.map((match, index) => {
    const coherence = clampValue(
      (neighborCounts[index]! - CHANCE_NEIGHBOR_COUNT) /
        (FULL_NEIGHBOR_COUNT - CHANCE_NEIGHBOR_COUNT),
      0,
      1,
    );
    const { x, y } = computeResidual(match, transform);
    const weight =
      coherence * computeAgreement(x, y, RESIDUAL_TOLERANCE) * level.computeStrength(match);
    return { from: match.from, to: match.to, weight: weight / Math.sqrt(matches.length) };
  });
}

/** Measures how well the blocks confirm `initial`, and refits a confirmed transform to them. */
export function* verifyTransform(
  pyramids: PyramidPair,
  initial: SimilarityTransform,
): Task<Verification> {
  const { transform } = yield* refineTransform(pyramids, initial, FINAL_STAGE);
  const support: Correspondence[] = [];
  let confidence = 0;
  for (const [index, stagger] of STAGGERS.entries()) {
    for (const level of LEVELS) {
      const matches = yield* matchBlocks(pyramids, transform, { ...level, stagger });
      if (matches.length < MIN_MATCH_COUNT) continue;
      const unit = Math.min(1, transform.scale);
      const { pixelsPerUnit } = selectBand(pyramids.a, level.resolution / unit);
      support.push(...weighMatches(matches, transform, level, pixelsPerUnit * unit));
    }
    confidence = support.reduce((sum, { weight }) => sum + weight, 0) / (index + 1);
    if (confidence >= DECISIVE_CONFIDENCE) break;
  }
  return {
    transform: confidence >= MIN_CONFIDENCE ? fitSimilarity(support) : transform,
    confidence,
  };
}
