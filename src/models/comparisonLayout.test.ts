import { computeAlignment } from './alignment';
import { NO_ALIGNMENT, type AlignPoints } from './comparison';
import {
  getComparisonAspectRatio,
  getComparisonLayout,
  getPlacementTransform,
  shouldStackPanes,
} from './comparisonLayout';
import { getDistance } from './geometry';
import {
  createTransform,
  getCenter,
  getDisplayTransform,
  transformPoint,
  type PhotoGeometry,
} from './transform';

const LANDSCAPE: PhotoGeometry = { width: 4000, height: 3000, rotationDegrees: 0 };
const SMALL_PORTRAIT: PhotoGeometry = { width: 900, height: 1600, rotationDegrees: 0 };
const BOUNDS = { width: 800, height: 800 };
const ROTATIONS = [0, 90, 180, 270] as const;

it('shows a landscape and a portrait photo whole, each at its own aspect ratio', () => {
  expect(
    getComparisonLayout({ a: LANDSCAPE, b: SMALL_PORTRAIT }, { mode: 'slider' }, BOUNDS),
  ).toEqual({
    size: BOUNDS,
    paneSize: BOUNDS,
    photoSizes: { a: { width: 800, height: 600 }, b: { width: 450, height: 800 } },
  });
});

it.each([
  [false, 8 / 3],
  [true, 2 / 3],
])('is two panes and a gap when isStacked is %s', (isStacked, expected) => {
  expect(
    getComparisonAspectRatio({ a: LANDSCAPE, b: LANDSCAPE }, { mode: 'side', isStacked }),
  ).toBeCloseTo(expected, 1);
});

it.each([
  [358, 640, true],
  [848, 660, false],
  [1140, 640, false],
])('in %d by %d, shouldStackPanes is %s', (width, height, expected) => {
  expect(shouldStackPanes({ a: LANDSCAPE, b: LANDSCAPE }, { width, height })).toBe(expected);
});

it('does not move an unaligned B, however the photos are rotated', () => {
  const photos = { a: { ...LANDSCAPE, rotationDegrees: 90 }, b: SMALL_PORTRAIT } as const;

  expect(getPlacementTransform(photos, NO_ALIGNMENT, { width: 600, height: 800 })).toEqual([
    { translateX: expect.closeTo(0) },
    { translateY: expect.closeTo(0) },
    { rotate: '0.000000rad' },
    { scale: 1 },
  ]);
});

it.each(ROTATIONS.flatMap((a) => ROTATIONS.map((b) => [a, b] as const)))(
  'draws aligned landmarks together after A is rotated by %d° and B by %d°',
  (degreesOfA, degreesOfB) => {
    const points: AlignPoints = {
      a: [
        { x: 900, y: 700 },
        { x: 3100, y: 2000 },
      ],
      b: [
        { x: 200, y: 300 },
        { x: 600, y: 1300 },
      ],
    };
    const alignment = computeAlignment({ a: LANDSCAPE, b: SMALL_PORTRAIT }, points) ?? NO_ALIGNMENT;
    const photos = {
      a: { ...LANDSCAPE, rotationDegrees: degreesOfA },
      b: { ...SMALL_PORTRAIT, rotationDegrees: degreesOfB },
    };
    const { photoSizes } = getComparisonLayout(photos, { mode: 'overlay' }, BOUNDS);

    const [{ translateX }, { translateY }, { rotate }, { scale }] = getPlacementTransform(
      photos,
      alignment,
      photoSizes.a,
    );

    const centerOfA = getCenter(photoSizes.a);
    const placement = createTransform(scale, parseFloat(rotate), getCenter(photoSizes.b), {
      x: centerOfA.x + translateX,
      y: centerOfA.y + translateY,
    });
    const landmarkOfA = transformPoint(getDisplayTransform(photos.a, photoSizes.a), points.a[1]);
    const landmarkOfB = transformPoint(
      placement,
      transformPoint(getDisplayTransform(photos.b, photoSizes.b), points.b[1]),
    );
    expect(getDistance(landmarkOfA, landmarkOfB)).toBeCloseTo(0);
  },
);
