import {
  addLesion,
  createSkin,
  PHOTO_CENTER,
  PHOTO_SIZE,
  renderScene,
} from '../../test/syntheticSkin';
import type { SimilarityTransform, Size } from '../models/geometry';
import { getDistance } from '../models/geometry';
import {
  convertToRadians,
  createTransform,
  IDENTITY_TRANSFORM,
  transformPoint,
} from '../models/transform';
import { estimateAlignment } from './estimateAlignment';

jest.setTimeout(60_000);

const skin = createSkin('patient');
const photo = renderScene(skin);

/** A retake of `size` whose center lies a little off the center of the first photo. */
function createPose(
  scale: number,
  degrees: number,
  { width, height } = PHOTO_SIZE,
): SimilarityTransform {
  const target = { x: PHOTO_CENTER.x + 14, y: PHOTO_CENTER.y - 9 };
  return createTransform(scale, convertToRadians(degrees), { x: width / 2, y: height / 2 }, target);
}

/** Returns the larger error, in pixels of A, at two opposite corners of B. */
function measureError(
  actual: SimilarityTransform | null,
  expected: SimilarityTransform,
  { width, height }: Size = PHOTO_SIZE,
): number {
  if (!actual) return Infinity;
  const corners = [
    { x: 0, y: 0 },
    { x: width, y: height },
  ];
  return Math.max(
    ...corners.map((corner) =>
      getDistance(transformPoint(actual, corner), transformPoint(expected, corner)),
    ),
  );
}

describe('related photos', () => {
  it.each([
    [1, 0],
    [0.75, 15],
    [1.35, -18],
    [1.65, 32],
    [1, 90],
    [0.9, 180],
  ])('recovers scale %f with a rotation of %i degrees', async (scale, degrees) => {
    const pose = createPose(scale, degrees);

    const transform = await estimateAlignment(photo, renderScene(skin, pose));

    expect(measureError(transform, pose)).toBeLessThan(1.5);
  });

  it.each([
    [{ width: 192, height: 256 }, 1],
    [{ width: 401, height: 301 }, 0.6],
    [{ width: 128, height: 96 }, 2],
  ])('returns input pixels when B is %j', async (size, scale) => {
    const pose = createPose(scale, 8, size);

    const transform = await estimateAlignment(photo, renderScene(skin, pose, size));

    expect(measureError(transform, pose, size)).toBeLessThan(1.5);
  });

  it('puts the origin at the center of the top-left pixel', async () => {
    const halfSize = { scale: 0.5, rotation: 0, tx: -0.25, ty: -0.25 };
    const large = renderScene(skin, halfSize, { width: 512, height: 384 });

    const transform = await estimateAlignment(photo, large);

    expect(measureError(transform, halfSize, large)).toBeLessThan(0.2);
  });

  it('ignores exposure and a lighting gradient', async () => {
    const pose = createPose(1.1, 6);
    const relit = renderScene((point) => skin(point) * (0.4 + point.x / 400), pose);

    expect(measureError(await estimateAlignment(photo, relit), pose)).toBeLessThan(1.5);
  });

  it('ignores an object that covers a third of B', async () => {
    const pose = createPose(1, -5);
    const dressing = createSkin('dressing');
    const covered = renderScene((point) => (point.x > 180 ? dressing(point) : skin(point)), pose);

    expect(measureError(await estimateAlignment(photo, covered), pose)).toBeLessThan(1.5);
  });
});

describe('a lesion that changed', () => {
  it.each([
    ['shrank by 40%', 60, 36],
    ['shrank by 25%', 60, 45],
    ['shrank by 10%', 60, 54],
    ['grew by 40%', 45, 63],
  ])('keeps the scale of the skin when it %s', async (_, radiusA, radiusB) => {
    const pose = createPose(0.95, 7);

    const transform = await estimateAlignment(
      renderScene(addLesion(skin, radiusA)),
      renderScene(addLesion(skin, radiusB), pose),
    );

    expect(transform?.scale).toBeCloseTo(pose.scale, 1);
    expect(measureError(transform, pose)).toBeLessThan(2);
  });

  it('keeps the scale of the skin when the lesion is off center', async () => {
    const center = { x: 80, y: 80 };
    const pose = createPose(1, -4);

    const transform = await estimateAlignment(
      renderScene(addLesion(skin, 55, center)),
      renderScene(addLesion(skin, 40, center), pose),
    );

    expect(measureError(transform, pose)).toBeLessThan(2);
  });

  it('aligns on the skin when the lesion is gone', async () => {
    const pose = createPose(1.15, 10);

    const transform = await estimateAlignment(
      renderScene(addLesion(skin, 60)),
      renderScene(skin, pose),
    );

    expect(measureError(transform, pose)).toBeLessThan(2);
  });
});

describe('no confident match', () => {
  it('returns null for the skin of another person', async () => {
    expect(await estimateAlignment(photo, renderScene(createSkin('other')))).toBeNull();
  });

  it('returns null when only a round outline is shared', async () => {
    const renderMole = (seed: string) => {
      const ownSkin = createSkin(seed);
      return renderScene(
        (point) => ownSkin(point) - (getDistance(point, PHOTO_CENTER) < 45 ? 90 : 0),
      );
    };

    expect(await estimateAlignment(renderMole('first'), renderMole('second'))).toBeNull();
  });

  it('returns null for flat images', async () => {
    const flat = renderScene(() => 128);

    expect(await estimateAlignment(flat, flat)).toBeNull();
  });

  it.each([
    { width: 0, height: 0 },
    { width: 1, height: 1 },
    { width: 63, height: 63 },
    { width: 260, height: 64 },
  ])('returns null for an image of %j', async (size) => {
    const image = renderScene(skin, IDENTITY_TRANSFORM, size);

    expect(await estimateAlignment(image, image)).toBeNull();
  });
});

describe('invalid input', () => {
  it('rejects data of the wrong length', async () => {
    const truncated = { ...photo, data: photo.data.subarray(4) };

    await expect(estimateAlignment(photo, truncated)).rejects.toThrow(
      'imageB.data must hold 196608 RGBA bytes',
    );
  });

  it('rejects a fractional size', async () => {
    await expect(estimateAlignment({ ...photo, width: 0.5 }, photo)).rejects.toThrow(
      'imageA must have a non-negative integer size',
    );
  });
});
