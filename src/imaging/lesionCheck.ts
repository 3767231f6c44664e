import type { SimilarityTransform } from '../models/geometry';
import { createTransform, invertTransform, transformPoint } from '../models/transform';
import type { Evidence } from './evidence';
import { LESION_RADIUS, measureEvidence } from './evidence';
import type { PyramidPair } from './pyramid';
import { FINAL_STAGE, refineCandidates, refineTransform } from './refinement';
import type { Task } from './scheduler';
import { isWithinRadius } from './votes';

/** From half to twice the size, in steps that the first refinement stage can bridge. */
const SCALE_FACTORS = [1, 2, 3, 4, 5, 6].flatMap((step) => [1.127 ** step, 1.127 ** -step]);

/** Surrounding evidence that a rescaled transform seldom reaches by chance. */
const MIN_SURROUNDING_EVIDENCE = 0.25;

/** A retake seldom differs more in scale, so a greater difference needs support from the skin. */
const MAX_UNSUPPORTED_SCALE = 1.5;

/**
 * A lesion that shrank matches its earlier photo well when B is enlarged, which would hide the
 * healing. This tries other scales about the strongest cluster with that cluster ignored, and
 * returns the transform that the surrounding skin supports better. Returns `null` for a large
 * change of scale that only the cluster supports.
 */
export function* preferSurroundingSkin(
  pyramids: PyramidPair,
  transform: SimilarityTransform,
  { clusterCenter, surrounding }: Evidence,
): Task<SimilarityTransform | null> {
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
    ({ to }) => !isWithinRadius(to, clusterCenter, LESION_RADIUS),
  );
  if (best) {
    const alternative = yield* refineTransform(pyramids, best.transform, FINAL_STAGE);
    const evidence = measureEvidence(alternative, clusterCenter);
    if (evidence.surrounding > Math.max(surrounding, MIN_SURROUNDING_EVIDENCE))
      return alternative.transform;
  }
  const isLargeChange = Math.max(transform.scale, 1 / transform.scale) > MAX_UNSUPPORTED_SCALE;
  return isLargeChange && surrounding < MIN_SURROUNDING_EVIDENCE ? null : transform;
}
