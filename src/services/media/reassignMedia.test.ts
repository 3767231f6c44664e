import { createTestContext, type TestContext } from '../../../test/createTestContext';
import { createTestPatient, createTestPhoto, setSubscribed } from '../../../test/factories';
import { sweepFaults } from '../../../test/sweepFaults';
import { selectMediaItem } from '../../db/queries/mediaItems';
import { comparisons, mediaItems, visits } from '../../db/schema/library';
import { createComparisonView } from '../../models/comparison';
import { getDefaultTagId } from '../../models/derivedIds';
import { listComparisons, saveComparison } from '../comparisons/comparisons';
import { createVisit, getTimeline } from '../visits/visits';
import { countRemovedComparisons, reassignMedia, undoReassignment } from './reassignMedia';

const SCALP_ID = getDefaultTagId('location', 'Scalp');

/** One patient with a compared pair, whose later photo references the earlier, and one without. */
async function createPair(context: TestContext) {
  await setSubscribed(context, true);
  const before = await createTestPhoto(context, { visit: { date: '2020-01-01' } });
  const { patientId } = before;
  const after = await createTestPhoto(context, {
    patientId,
    visit: { date: '2020-02-01' },
    referenceMediaId: before.id,
  });
  await saveComparison(context, createComparisonView(before.id, after.id));
  return { before, after, patientId, otherPatientId: await createTestPatient(context, 'Other') };
}

/** Returns the rows that a reassignment can change, without their versions. */
async function readContent({ database }: TestContext): Promise<object[]> {
  const rows = [];
  for (const table of [visits, mediaItems, comparisons])
    rows.push(...(await database.reader.select().from(table).orderBy(table.id)));
  return rows.map(({ updatedAt, changeId, deletionVersion, ...content }) => content);
}

it('changes one item on the free tier', async () => {
  const context = await createTestContext();
  const { id } = await createTestPhoto(context);

  await reassignMedia(context, [id], { locationId: SCALP_ID });

  expect(await selectMediaItem(context.database.reader, id)).toMatchObject({
    locationId: SCALP_ID,
  });
});

it('refuses two items on the free tier', async () => {
  const context = await createTestContext();
  const { before, after } = await createPair(context);
  await setSubscribed(context, false);

  await expect(
    reassignMedia(context, [before.id, after.id], { locationId: SCALP_ID }),
  ).rejects.toMatchObject({ code: 'subscription-required' });
});

it('refuses a visit of another patient', async () => {
  const context = await createTestContext();
  const { before, otherPatientId } = await createPair(context);
  const id = await createVisit(context, otherPatientId, { date: '2020-01-01' });

  await expect(reassignMedia(context, [before.id], { visit: { id } })).rejects.toMatchObject({
    code: 'not-found',
  });
});

it('refuses a location that does not exist', async () => {
  const context = await createTestContext();
  const { id } = await createTestPhoto(context);

  await expect(reassignMedia(context, [id], { locationId: 'unknown' })).rejects.toMatchObject({
    code: 'invalid-input',
  });
});

it('keeps the visit date of each item that moves to another patient', async () => {
  const context = await createTestContext();
  const { before, after, otherPatientId } = await createPair(context);
  const existingVisitId = await createVisit(context, otherPatientId, { date: '2020-01-01' });

  await reassignMedia(context, [before.id, after.id], { patientId: otherPatientId });

  expect(await getTimeline(context, otherPatientId)).toMatchObject([
    { date: '2020-02-01', items: [{ id: after.id }] },
    { id: existingVisitId, items: [{ id: before.id }] },
  ]);
});

it('moves the comparison and keeps the reference when both photos move', async () => {
  const context = await createTestContext();
  const { before, after, otherPatientId } = await createPair(context);
  expect(await countRemovedComparisons(context, [before.id, after.id], otherPatientId)).toBe(0);

  await reassignMedia(context, [before.id, after.id], { patientId: otherPatientId });

  expect(await listComparisons(context, otherPatientId)).toHaveLength(1);
  expect(await selectMediaItem(context.database.reader, after.id)).toMatchObject({
    referenceMediaId: before.id,
  });
});

it.each(['before', 'after'] as const)(
  'removes the comparison and the reference when only the %s photo moves',
  async (name) => {
    const context = await createTestContext();
    const pair = await createPair(context);
    expect(await countRemovedComparisons(context, [pair[name].id], pair.otherPatientId)).toBe(1);

    await reassignMedia(context, [pair[name].id], { patientId: pair.otherPatientId });

    expect(await context.database.reader.select().from(comparisons)).toEqual([]);
    expect(await selectMediaItem(context.database.reader, pair.after.id)).toMatchObject({
      referenceMediaId: null,
    });
  },
);

it.each([[['before']], [['after']], [['before', 'after']]] as const)(
  'restores every row when the move of %j is undone',
  async (names) => {
    const context = await createTestContext();
    const pair = await createPair(context);
    await createVisit(context, pair.otherPatientId, { date: '2020-01-01' });
    const expectedContent = await readContent(context);
    const mediaIds = names.map((name) => pair[name].id);
    const reassignment = await reassignMedia(context, mediaIds, {
      patientId: pair.otherPatientId,
      locationId: SCALP_ID,
    });

    await undoReassignment(context, reassignment);

    expect(await readContent(context)).toEqual(expectedContent);
  },
);

it('keeps a new visit on undo when a photo was added to it meanwhile', async () => {
  const context = await createTestContext();
  const { before, otherPatientId } = await createPair(context);
  const reassignment = await reassignMedia(context, [before.id], { patientId: otherPatientId });
  const { id } = await createTestPhoto(context, {
    patientId: otherPatientId,
    visit: { date: '2020-01-01' },
  });

  await undoReassignment(context, reassignment);

  expect(await getTimeline(context, otherPatientId)).toMatchObject([
    { isRecovered: false, items: [{ id }] },
  ]);
});

it('changes nothing when any step of a move fails', async () => {
  await sweepFaults('fail', {
    prepareLibrary: async (context) => ({
      ...(await createPair(context)),
      content: await readContent(context),
    }),
    runOperation: (context, { before, otherPatientId }) =>
      reassignMedia(context, [before.id], { patientId: otherPatientId }),
    verifyLibrary: async (context, { content }, hasSucceeded) => {
      if (!hasSucceeded) expect(await readContent(context)).toEqual(content);
    },
  });
});
