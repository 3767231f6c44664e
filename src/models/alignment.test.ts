import fc from 'fast-check';

import {
  computeAlignment,
  getScaleNote,
  resolveTransform,
  suggestAlignPoints,
  swapAlignment,
} from './alignment';
import { NO_ALIGNMENT, type Alignment, type AlignPoints, type Pair } from './comparison';
import { getDistance, type Point } from './geometry';
import { createTransform, getCenter, transformPoint, type PhotoGeometry } from './transform';

const PHOTO: PhotoGeometry = { width: 4000, height: 3000, rotationDegrees: 0 };
const SAME_SIZE = { a: PHOTO, b: PHOTO };
const SMALLER_B = { a: PHOTO, b: { ...PHOTO, width: 640, height: 480 } };

/** Horizontal segments of the given lengths. */
function createPoints(distanceInA: number, distanceInB: number): AlignPoints {
  return {
    a: [
      { x: 500, y: 500 },
      { x: 500 + distanceInA, y: 500 },
    ],
    b: [
      { x: 100, y: 200 },
      { x: 100 + distanceInB, y: 200 },
    ],
  };
}

function alignPhotos(photos: Pair<PhotoGeometry>, points: AlignPoints): Alignment {
  const alignment = computeAlignment(photos, points);
  if (!alignment) throw new Error('The points were refused');
  return alignment;
}

function expectSamePoint(actual: Point, expected: Point): void {
  expect(getDistance(actual, expected)).toBeCloseTo(0);
}

describe('computeAlignment', () => {
  it.each([
    [2000, 1000, 2],
    [1000, 2000, 0.5],
  ])(
    'scales B by the distance in A, %d, over the distance in B, %d',
    (distanceInA, distanceInB, expected) => {
      expect(alignPhotos(SAME_SIZE, createPoints(distanceInA, distanceInB)).transform.scale).toBe(
        expected,
      );
    },
  );

  it('maps both points of B onto those of A', () => {
    const point = fc.record({
      x: fc.integer({ min: 0, max: 4000 }),
      y: fc.integer({ min: 0, max: 3000 }),
    });
    const segment = fc.tuple(point, point).filter(([from, to]) => getDistance(from, to) > 1300);
    const property = fc.property(segment, segment, (a, b) => {
      const { transform } = alignPhotos(SAME_SIZE, { a, b });

      expectSamePoint(transformPoint(transform, b[0]), a[0]);
      expectSamePoint(transformPoint(transform, b[1]), a[1]);
    });
    fc.assert(property, { seed: 1 });
  });

  it.each([
    [3000, 100, 4],
    [100, 3000, 0.25],
  ])('clamps distances of %d and %d to a scale of %d', (distanceInA, distanceInB, expected) => {
    expect(alignPhotos(SAME_SIZE, createPoints(distanceInA, distanceInB)).transform.scale).toBe(
      expected,
    );
  });

  it('keeps the first points together when the scale is clamped', () => {
    const points = createPoints(3000, 100);

    expectSamePoint(
      transformPoint(alignPhotos(SAME_SIZE, points).transform, points.b[0]),
      points.a[0],
    );
  });

  it('does not clamp a difference in resolution', () => {
    expect(alignPhotos(SMALLER_B, createPoints(2500, 400)).transform.scale).toBe(6.25);
  });

  it.each([
    [0, 1000],
    [1000, 0],
    [1000, 3],
  ])('refuses coincident points, at distances of %d and %d', (distanceInA, distanceInB) => {
    expect(computeAlignment(SAME_SIZE, createPoints(distanceInA, distanceInB))).toBeNull();
  });
});

describe('resolveTransform', () => {
  it('is the identity for unaligned photos of one size', () => {
    expect(resolveTransform(SAME_SIZE, NO_ALIGNMENT)).toEqual({
      scale: 1,
      rotation: 0,
      tx: 0,
      ty: 0,
    });
  });

  it('fits an unaligned B of lower resolution onto A', () => {
    expectSamePoint(transformPoint(resolveTransform(SMALLER_B, NO_ALIGNMENT), { x: 640, y: 480 }), {
      x: 4000,
      y: 3000,
    });
  });

  it('keeps the scale of a portrait photo from the same camera', () => {
    const photos = { a: PHOTO, b: { ...PHOTO, width: 3000, height: 4000 } };

    expect(resolveTransform(photos, NO_ALIGNMENT).scale).toBe(1);
  });
});

describe('getScaleNote', () => {
  it.each([
    [1000, 1000, null],
    [1200, 1000, 'B is scaled ×1.20'],
    [2000, 500, 'B is scaled ×4.00'],
    [3000, 500, 'B is scaled ×4.00 (scale was clamped)'],
    [500, 3000, 'B is scaled ×0.25 (scale was clamped)'],
  ])('for distances of %d and %d is %s', (distanceInA, distanceInB, expected) => {
    expect(
      getScaleNote(SAME_SIZE, alignPhotos(SAME_SIZE, createPoints(distanceInA, distanceInB))),
    ).toBe(expected);
  });

  it('does not report a difference in resolution', () => {
    expect(getScaleNote(SMALLER_B, alignPhotos(SMALLER_B, createPoints(2500, 400)))).toBeNull();
  });
});

describe('suggestAlignPoints', () => {
  it('returns points that reproduce the transform', () => {
    const transform = createTransform(1.3, 0.2, getCenter(PHOTO), { x: 2200, y: 1400 });

    const result = alignPhotos(SAME_SIZE, suggestAlignPoints(SAME_SIZE, transform)).transform;

    expectSamePoint(
      transformPoint(result, { x: 10, y: 20 }),
      transformPoint(transform, { x: 10, y: 20 }),
    );
  });
});

describe('swapAlignment', () => {
  it('maps the former A onto the former B', () => {
    const points = createPoints(2000, 1000);

    const { transform } = swapAlignment(alignPhotos(SAME_SIZE, points));

    expectSamePoint(transformPoint(transform, points.a[1]), points.b[1]);
  });

  it('leaves an unaligned pair unaligned', () => {
    expect(swapAlignment(NO_ALIGNMENT)).toEqual(NO_ALIGNMENT);
  });
});
