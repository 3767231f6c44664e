import { useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { computeAlignment, resolveTransform, suggestAlignPoints } from '../../../models/alignment';
import type { Alignment, AlignPoints, Pair, Side } from '../../../models/comparison';
import { clampPoint, type Point } from '../../../models/geometry';
import { convertToRadians, transformPoint, type PhotoGeometry } from '../../../models/transform';
import { showToast } from '../../../stores/toastStore';

/** One step of the arrow buttons, as a fraction of the photo's longer edge. */
const NUDGE_STEP = 0.004;

export interface PointId {
  side: Side;
  index: 0 | 1;
}

export interface AlignSession {
  /** As of the last finished drag or nudge. */
  alignment: Alignment;
  hasChanges: boolean;
  /** These two follow a drag on the UI thread. */
  livePoints: SharedValue<AlignPoints>;
  liveAlignment: SharedValue<Alignment>;
  /** A worklet. `point` is in pixels of the stored file. */
  dragPoint: (id: PointId, point: Point) => void;
  /** Ends a drag. Coincident points are refused and go back to where they were. */
  commitPoints: (points: AlignPoints) => void;
  /** `direction` is a unit vector on screen. */
  nudgePoint: (id: PointId, direction: Point) => void;
  replaceAlignment: (alignment: Alignment) => void;
}

function replacePoint(points: AlignPoints, { side, index }: PointId, point: Point): AlignPoints {
  'worklet';
  const [first, second] = points[side];
  return { ...points, [side]: index === 0 ? [point, second] : [first, point] };
}

function getPoints(photos: Pair<PhotoGeometry>, alignment: Alignment): AlignPoints {
  return alignment.alignPoints ?? suggestAlignPoints(photos, resolveTransform(photos, alignment));
}

export function useAlignSession(
  photos: Pair<PhotoGeometry>,
  { transform, alignPoints }: Alignment,
): AlignSession {
  const [alignment, setAlignment] = useState<Alignment>({ transform, alignPoints });
  const livePoints = useSharedValue(getPoints(photos, alignment));
  const liveAlignment = useSharedValue(alignment);

  function replaceAlignment(nextAlignment: Alignment): void {
    setAlignment(nextAlignment);
    liveAlignment.set(nextAlignment);
    livePoints.set(getPoints(photos, nextAlignment));
  }

  function dragPoint(id: PointId, point: Point): void {
    'worklet';
    const points = replacePoint(livePoints.get(), id, clampPoint(point, photos[id.side]));
    livePoints.set(points);
    liveAlignment.set(computeAlignment(photos, points) ?? liveAlignment.get());
  }

  function commitPoints(points: AlignPoints): void {
    const nextAlignment = computeAlignment(photos, points);
    if (!nextAlignment) showToast({ message: 'Keep the two points apart.', kind: 'error' });
    replaceAlignment(nextAlignment ?? alignment);
  }

  function nudgePoint(id: PointId, direction: Point): void {
    const photo = photos[id.side];
    const points = getPoints(photos, alignment);
    const { x: tx, y: ty } = points[id.side][id.index];
    const scale = NUDGE_STEP * Math.max(photo.width, photo.height);
    const point = transformPoint(
      { scale, rotation: -convertToRadians(photo.rotationDegrees), tx, ty },
      direction,
    );
    commitPoints(replacePoint(points, id, clampPoint(point, photo)));
  }

  return {
    alignment,
    hasChanges: alignment.transform !== transform,
    livePoints,
    liveAlignment,
    dragPoint,
    commitPoints,
    nudgePoint,
    replaceAlignment,
  };
}
