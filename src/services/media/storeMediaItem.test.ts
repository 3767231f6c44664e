import fs from 'node:fs';

import { createTestContext, relaunchApp } from '../../../test/createTestContext';
import {
  createTestPatient,
  createTestPhoto,
  createTestPhotos,
  writeTestPhoto,
} from '../../../test/factories';
import { expectLibraryIntact } from '../../../test/libraryChecks';
import { createNodePlatform } from '../../../test/platform/createNodePlatform';
import { sweepFaults } from '../../../test/sweepFaults';
import { closeLibrary } from '../openLibrary';
import { getPlan } from '../subscription/plan';
import { getTimeline } from '../visits/visits';
import { getMediaItem } from './getMediaItem';

it('saves concurrent photos into one visit', async () => {
  const context = await createTestContext();
  const patientId = await createTestPatient(context);

  await Promise.all(Array.from({ length: 20 }, () => createTestPhoto(context, { patientId })));

  const timeline = await getTimeline(context, patientId);
  expect(timeline.map((visit) => visit.items.length)).toEqual([20]);
});

it('saves one of two concurrent photos at 49 items', async () => {
  const context = await createTestContext();
  const [{ patientId }] = await createTestPhotos(context, 49);

  const outcomes = await Promise.allSettled([
    createTestPhoto(context, { patientId }),
    createTestPhoto(context, { patientId }),
  ]);

  expect(outcomes.map((outcome) => outcome.status).sort()).toEqual(['fulfilled', 'rejected']);
  expect((await getPlan(context)).activeItemCount).toBe(50);
});

it.each([
  ['patient', { patientId: 'unknown' }],
  ['visit', { visit: { id: 'unknown' } }],
  ['location', { locationId: 'unknown' }],
  ['procedure', { procedureId: 'unknown' }],
])('refuses an unknown %s and keeps the temporary file', async (_field, overrides) => {
  const context = await createTestContext();
  const temporaryPath = await writeTestPhoto(context);

  await expect(createTestPhoto(context, { temporaryPath, ...overrides })).rejects.toThrow(
    'unknown',
  );

  expect(context.platform.files.listPaths()).toEqual([temporaryPath]);
});

it('clears temporary files at launch', async () => {
  const context = await createTestContext();
  await writeTestPhoto(context);

  const relaunchedContext = await relaunchApp(context);

  expect(relaunchedContext.platform.files.listPaths()).toEqual([]);
});

it('opens every photo after the storage root has moved', async () => {
  const context = await createTestContext();
  await createTestPhotos(context, 3);
  await closeLibrary(context);
  const directory = `${context.platform.directory}-moved`;
  fs.renameSync(context.platform.directory, directory);

  const movedContext = await createTestContext(createNodePlatform({ directory }));

  expect(movedContext.platform.files.listPaths()).toHaveLength(6);
  await expectLibraryIntact(movedContext);
});

it.each(['fail', 'crash'])('keeps rows and files consistent after a %s at any step', (kind) =>
  sweepFaults(kind, {
    prepareLibrary: (context) => createTestPhoto(context),
    runOperation: (context, { patientId }) => createTestPhoto(context, { patientId }),
    async verifyLibrary(context, earlierPhoto, hasSucceeded) {
      await expectLibraryIntact(context);
      expect(await getMediaItem(context, earlierPhoto.id)).toEqual(earlierPhoto);
      if (hasSucceeded) expect((await getPlan(context)).activeItemCount).toBe(2);
    },
  }),
);
