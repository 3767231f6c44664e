import type { SimilarityTransform } from '../models/geometry';
import { clampValue } from '../models/geometry';
import type { BlockMatch } from './blockMatching';
import { collectVotes } from './evidence';
import type { PyramidPair } from './pyramid';
import type { Stage } from './refinement';
import { refineTransform } from './refinement';
import type { Task } from './scheduler';
import { sumVotes, sumVotesOutside } from './votes';

/** Large, coarse blocks recognize smooth skin whose fine texture is blurred or has changed. */
const PERIPHERY_STAGE: Stage = { resolution: 111, blockSize: 24, radius: 4, tolerance: 0.014 };

/** Small, fine blocks tell one person's face from another's in the same pose. */
const DETAIL_STAGE: Stage = { resolution: 222, blockSize: 24, radius: 6, tolerance: 0.014 };

/** A second grid of fine blocks. The mean of two grids varies less by chance than either. */
const SECOND_DETAIL_STAGE: Stage = { resolution: 157, blockSize: 16, radius: 4, tolerance: 0.014 };

/** Any two faces, and any two round lesions, resemble each other within this radius of the center. */
const CENTER_RADIUS = 0.3;

/** Brings the periphery's chance level to that of the detail. */
const PERIPHERY_WEIGHT = 4;

/** The faces of different people reach 0.85. */
const MIN_CONFIDENCE = 1;

/** Distinctness relative to the peak's height, so that faint skin counts as much as a sharp outline. */
function computePeripheryStrength({ distinctness, zScore }: BlockMatch): number {
  const chancePeakHeight = 3;
  return Math.min(distinctness / Math.max(zScore, chancePeakHeight), 0.5);
}

/** Distinctness beyond the 1 that chance gives, capped so that no single block decides. */
function computeDetailStrength({ distinctness }: BlockMatch): number {
  return clampValue(distinctness - 1, 0, 5);
}

/** Returns `transform` refined once more if independent blocks confirm it, otherwise `null`. */
export function* verifyTransform(
  pyramids: PyramidPair,
  transform: SimilarityTransform,
): Task<SimilarityTransform | null> {
  const periphery = yield* refineTransform(pyramids, transform, PERIPHERY_STAGE);
  const peripheryVotes = collectVotes(periphery, computePeripheryStrength);
  const peripheryConfidence =
    PERIPHERY_WEIGHT * sumVotesOutside(peripheryVotes, { x: 0, y: 0 }, CENTER_RADIUS);
  if (peripheryConfidence >= MIN_CONFIDENCE) return periphery.transform;

  const detail = yield* refineTransform(pyramids, transform, DETAIL_STAGE);
  const secondDetail = yield* refineTransform(pyramids, detail.transform, SECOND_DETAIL_STAGE);
  const detailVotes = [detail, secondDetail].flatMap((result) =>
    collectVotes(result, computeDetailStrength),
  );
  const detailConfidence = sumVotes(detailVotes) / 2;
  if (peripheryConfidence + detailConfidence < MIN_CONFIDENCE) return null;
  return detailConfidence > peripheryConfidence ? detail.transform : periphery.transform;
}
