import type { SimilarityTransform } from '../models/geometry';
import { createTransform, invertTransform, transformPoint } from '../models/transform';
import type { Evidence } from './evidence';
import { LESION_RADIUS, measureEvidence } from './evidence';
import type { PyramidPair } from './pyramid';
import { COARSE_SCHEDULE, FINAL_STAGE, refineCandidates, refineTransform } from './refinement';
import type { RefinedCandidate } from './refinement';
import type { Task } from './scheduler';
import { CHANCE_CONFIDENCE, verifyTransform } from './verification';
import { isWithinRadius } from './votes';

/** From half to twice the size, in steps that the first refinement stage can bridge. */
const SCALE_FACTORS = [1, 2, 3, 4, 5, 6].flatMap((step) => [1.127 ** step, 1.127 ** -step]);

/** Surrounding evidence that a rescaled transform seldom reaches by chance. */
const MIN_SURROUNDING_EVIDENCE = 0.25;

/** A retake seldom differs more in scale, so a greater difference needs support from the skin. */
const MAX_UNSUPPORTED_SCALE = 1.5;

/** With a smaller share of blocks around the cluster, as in a close-up, their lack of support means nothing. */
const MIN_SURROUNDING_SHARE = 0.5;

function getDistanceFromCenter({ clusterCenter }: Evidence): number {
  return Math.hypot(clusterCenter.x, clusterCenter.y);
}

/** Whether the skin supports `alternative` better than the transform that has `evidence`. */
function hasBetterSupport(alternative: RefinedCandidate, evidence: Evidence): boolean {
  const { surrounding } = measureEvidence(alternative, evidence.clusterCenter);
  if (surrounding <= Math.max(evidence.surrounding, MIN_SURROUNDING_EVIDENCE)) return false;
  // The ignored cluster may have been skin, and `alternative` the fit to the lesion. When each
  // transform rests on one cluster, the lesion is taken to be the one nearer to the center.
  const ownEvidence = measureEvidence(alternative);
  return (
    ownEvidence.surrounding > evidence.surrounding ||
    getDistanceFromCenter(ownEvidence) > getDistanceFromCenter(evidence)
  );
}

function isUnsupportedScale({ scale }: SimilarityTransform, evidence: Evidence): boolean {
  return (
    Math.max(scale, 1 / scale) > MAX_UNSUPPORTED_SCALE &&
    evidence.surroundingShare > MIN_SURROUNDING_SHARE &&
    evidence.surrounding < MIN_SURROUNDING_EVIDENCE
  );
}

/**
 * A lesion that shrank matches its earlier photo well when B is enlarged, which would hide the
 * healing. This tries other scales about the strongest cluster with that cluster ignored, and
 * returns the transform that the surrounding skin supports better. Returns `null` for a large
 * change of scale that only the cluster supports.
 */
export function* preferSurroundingSkin(
  pyramids: PyramidPair,
  transform: SimilarityTransform,
  evidence: Evidence,
): Task<SimilarityTransform | null> {
  const { clusterCenter } = evidence;
  const centerInB = transformPoint(invertTransform(transform), clusterCenter);
  const rescaled = SCALE_FACTORS.map((factor) => ({
    score: 0,
    transform: createTransform(
      transform.scale * factor,
      transform.rotation,
      centerInB,
      clusterCenter,
    ),
  }));
  const best = yield* refineCandidates(
    pyramids,
    rescaled,
    COARSE_SCHEDULE,
    ({ to }) => !isWithinRadius(to, clusterCenter, LESION_RADIUS),
  );
  if (best) {
    const alternative = yield* refineTransform(pyramids, best.transform, FINAL_STAGE);
    if (hasBetterSupport(alternative, evidence)) {
      const { confidence } = yield* verifyTransform(pyramids, alternative.transform);
      if (confidence > CHANCE_CONFIDENCE) return alternative.transform;
    }
  }
  return isUnsupportedScale(transform, evidence) ? null : transform;
}
