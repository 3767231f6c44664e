import type { SimilarityTransform } from '../models/geometry';
import { convertToRadians } from '../models/transform';
import { measureEvidence } from './evidence';
import { preferSurroundingSkin } from './lesionCheck';
import type { PyramidPair } from './pyramid';
import { refineCandidates } from './refinement';
import type { Task } from './scheduler';
import type { SearchRange } from './search';
import { searchTransforms } from './search';
import { verifyTransform } from './verification';

/** Tried in order until one gives a confident match, so that a typical pair costs only the first. */
const SEARCH_RANGES: SearchRange[] = [
  // A retake framed by eye.
  { resolution: 36, maxScale: 1.45, maxRotation: convertToRadians(22), maxShift: 0.22 },
  // Looser framing, and skin whose only texture is fine.
  { resolution: 55, maxScale: 1.75, maxRotation: convertToRadians(36), maxShift: 0.27 },
  // A device held sideways or upside down.
  { resolution: 36, maxScale: 1.45, maxRotation: convertToRadians(180), maxShift: 0.24 },
];

/** About twice what unrelated pairs and fits to a resized lesion reach, so no further check is needed. */
const DECISIVE_SURROUNDING_EVIDENCE = 0.9;

/** A fit to a resized lesion has more evidence than this; a chance fit has less. */
const MIN_LESION_EVIDENCE = 0.8;

/** Returns the transform from B to A in normalized coordinates, or `null` without a confident match. */
export function* findTransform(pyramids: PyramidPair): Task<SimilarityTransform | null> {
  for (const range of SEARCH_RANGES) {
    const best = yield* refineCandidates(pyramids, yield* searchTransforms(pyramids, range));
    if (!best) continue;
    const evidence = measureEvidence(best);
    if (evidence.surrounding >= DECISIVE_SURROUNDING_EVIDENCE) return best.transform;

    const transform =
      evidence.total >= MIN_LESION_EVIDENCE
        ? yield* preferSurroundingSkin(pyramids, best.transform, evidence)
        : best.transform;
    const verified = transform && (yield* verifyTransform(pyramids, transform));
    if (verified) return verified;
  }
  return null;
}
