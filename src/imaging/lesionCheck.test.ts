import { addLesion, createSkin, renderScene } from '../../test/syntheticSkin';
import type { Scene } from '../../test/syntheticSkin';
import type { SimilarityTransform } from '../models/geometry';
import { IDENTITY_TRANSFORM } from '../models/transform';
import { measureEvidence } from './evidence';
import { preferSurroundingSkin } from './lesionCheck';
import { buildPyramid } from './pyramid';
import { FINAL_STAGE, refineTransform } from './refinement';
import { runTask } from './scheduler';

jest.setTimeout(60_000);

const skin = createSkin('patient');

async function checkTransform(sceneA: Scene, sceneB: Scene, transform: SimilarityTransform) {
  const pyramids = {
    a: await runTask(buildPyramid(renderScene(sceneA))),
    b: await runTask(buildPyramid(renderScene(sceneB))),
  };
  const evidence = measureEvidence(
    await runTask(refineTransform(pyramids, transform, FINAL_STAGE)),
  );
  return runTask(preferSurroundingSkin(pyramids, transform, evidence));
}

it('replaces a transform that enlarges B until a shrunken lesion fits', async () => {
  const lesionFit = { ...IDENTITY_TRANSFORM, scale: 60 / 40 };

  const transform = await checkTransform(addLesion(skin, 60), addLesion(skin, 40), lesionFit);

  expect(transform?.scale).toBeCloseTo(1, 1);
});

it('keeps a transform when no other scale matches the surroundings', async () => {
  const otherSurroundings = addLesion(createSkin('other'), 60);

  const transform = await checkTransform(
    addLesion(skin, 60),
    otherSurroundings,
    IDENTITY_TRANSFORM,
  );

  expect(transform).toEqual(IDENTITY_TRANSFORM);
});

it('refuses a large enlargement that only the lesion supports', async () => {
  const lesionFit = { ...IDENTITY_TRANSFORM, scale: 50 / 30 };

  const transform = await checkTransform(
    addLesion(skin, 50),
    addLesion(createSkin('other'), 30),
    lesionFit,
  );

  expect(transform).toBeNull();
});

it('keeps a large change of scale when B is a close-up without surroundings', async () => {
  const closeUp = { ...IDENTITY_TRANSFORM, scale: 54 / 90 };

  const transform = await checkTransform(
    addLesion(skin, 54),
    addLesion(createSkin('other'), 90),
    closeUp,
  );

  expect(transform).toEqual(closeUp);
});
