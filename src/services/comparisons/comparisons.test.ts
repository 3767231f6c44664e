import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { createTestPhoto } from '../../../test/factories';
import { sweepFaults } from '../../../test/sweepFaults';
import { createComparisonView, type ComparisonView } from '../../models/comparison';
import type { MediaItem } from '../../models/records';
import { moveToTrash, restoreFromTrash } from '../trash/trash';
import {
  deleteComparison,
  getComparison,
  getFollowUpPairs,
  listComparisons,
  restoreComparison,
  saveComparison,
  saveComparisons,
} from './comparisons';

async function createPair(
  context: TestContext,
): Promise<{ a: MediaItem; b: MediaItem; patientId: string; view: ComparisonView }> {
  const a = await createTestPhoto(context);
  const b = await createTestPhoto(context, { patientId: a.patientId, referenceMediaId: a.id });
  return { a, b, patientId: a.patientId, view: createComparisonView(a.id, b.id) };
}

describe('saveComparison', () => {
  it('stores everything that was on screen', async () => {
    const context = await createTestContext();
    const view: ComparisonView = {
      ...(await createPair(context)).view,
      mode: 'overlay',
      opacity: 0.7,
      sliderPos: 0.3,
      viewport: { scale: 2, offsetX: 0.1, offsetY: -0.2 },
      showsAnnotations: false,
      transform: { scale: 2, rotation: 0.1, tx: 3, ty: -4 },
      alignPoints: {
        a: [
          { x: 1, y: 2 },
          { x: 30, y: 4 },
        ],
        b: [
          { x: 5, y: 6 },
          { x: 20, y: 8 },
        ],
      },
    };

    const id = await saveComparison(context, view);

    expect(await getComparison(context, id)).toMatchObject(view);
  });

  it('updates a reopened comparison instead of adding one', async () => {
    const context = await createTestContext();
    const { view, patientId } = await createPair(context);
    const id = await saveComparison(context, view);

    await saveComparison(context, { ...view, sliderPos: 0.3 }, id);

    expect(await listComparisons(context, patientId)).toMatchObject([
      { comparison: { id, sliderPos: 0.3 } },
    ]);
  });

  it('refuses the same photo twice', async () => {
    const context = await createTestContext();
    const { id } = await createTestPhoto(context);

    await expect(saveComparison(context, createComparisonView(id, id))).rejects.toMatchObject({
      userMessage: 'Choose two different photos.',
    });
  });

  it('refuses a video', async () => {
    const context = await createTestContext();
    const { id, patientId } = await createTestPhoto(context);
    const video = await createTestPhoto(context, {
      patientId,
      kind: 'video',
      fileExtension: 'mp4',
      durationSec: 3,
    });

    await expect(saveComparison(context, createComparisonView(id, video.id))).rejects.toMatchObject(
      { userMessage: expect.stringContaining('Videos') },
    );
  });

  it('refuses photos of two patients', async () => {
    const context = await createTestContext();
    const view = createComparisonView(
      (await createTestPhoto(context)).id,
      (await createTestPhoto(context)).id,
    );

    await expect(saveComparison(context, view)).rejects.toMatchObject({
      userMessage: expect.stringContaining('same patient'),
    });
  });

  it('refuses a photo that is in the trash', async () => {
    const context = await createTestContext();
    const { b, view } = await createPair(context);
    await moveToTrash(context, [{ type: 'mediaItem', id: b.id }]);

    await expect(saveComparison(context, view)).rejects.toMatchObject({ code: 'not-found' });
  });
});

it('saveComparisons saves all or none, whichever step fails', () =>
  sweepFaults('crash', {
    prepareLibrary: createPair,
    runOperation: (context, { view }) =>
      saveComparisons(context, [view, { ...view, mode: 'side' }]),
    async verifyLibrary(context, { patientId }, hasSucceeded) {
      expect(await listComparisons(context, patientId)).toHaveLength(hasSucceeded ? 2 : 0);
    },
  }));

it.each(['a', 'b'] as const)(
  'hides a comparison only while photo %s is in the trash',
  async (side) => {
    const context = await createTestContext();
    const pair = await createPair(context);
    await saveComparison(context, pair.view);
    const targets = [{ type: 'mediaItem' as const, id: pair[side].id }];

    await moveToTrash(context, targets);
    expect(await listComparisons(context, pair.patientId)).toEqual([]);

    await restoreFromTrash(context, targets);
    expect(await listComparisons(context, pair.patientId)).toHaveLength(1);
  },
);

it('restores a deleted comparison with a version that outranks its deletion', async () => {
  const context = await createTestContext();
  const { view, patientId } = await createPair(context);
  const id = await saveComparison(context, view);
  const comparison = await getComparison(context, id);
  if (!comparison) throw new Error(`Comparison ${id} was not saved`);
  await deleteComparison(context, id);

  await restoreComparison(context, comparison);

  expect(await listComparisons(context, patientId)).toMatchObject([
    { comparison: { ...view, id, deletionVersion: 1 } },
  ]);
});

describe('getFollowUpPairs', () => {
  it('pairs each photo that has a reference with it', async () => {
    const context = await createTestContext();
    const { a, b } = await createPair(context);

    expect(await getFollowUpPairs(context, [a.id, b.id])).toMatchObject([
      { a: { id: a.id, annotation: null }, b: { id: b.id } },
    ]);
  });

  it('skips a photo whose reference is in the trash', async () => {
    const context = await createTestContext();
    const { a, b } = await createPair(context);
    await moveToTrash(context, [{ type: 'mediaItem', id: a.id }]);

    expect(await getFollowUpPairs(context, [b.id])).toEqual([]);
  });
});
