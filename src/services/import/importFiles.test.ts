import sharp from 'sharp';

import { createTestContext } from '../../../test/createTestContext';
import {
  createTestPatient,
  createTestPhoto,
  createTestPhotos,
  EXCISION_ID,
  LEFT_FOREARM_ID,
} from '../../../test/factories';
import { expectLibraryIntact } from '../../../test/libraryChecks';
import {
  createHeic,
  createJpeg,
  EXIF_ORIENTATIONS,
  readQuadrants,
  UPRIGHT_QUADRANTS,
  UPRIGHT_SIZE,
} from '../../../test/media/imageFixtures';
import {
  CHOSEN_DATE,
  readStoredFile,
  runImport,
  writePickedFiles,
} from '../../../test/media/importHelpers';
import { createMovie } from '../../../test/media/movieFixtures';
import { sweepFaults } from '../../../test/sweepFaults';
import { getCaptureDate } from '../../models/dates';
import { AppError } from '../../models/errors';
import { SKIP_REASONS } from '../../models/import';
import { getMediaItem } from '../media/getMediaItem';
import { getTimeline } from '../visits/visits';
import { importFiles } from './importFiles';
import { inspectFiles } from './inspectFiles';

function createDatedJpeg(DateTimeOriginal: string, OffsetTimeOriginal = '+00:00'): Promise<Buffer> {
  return createJpeg({ exif: { DateTimeOriginal, OffsetTimeOriginal } });
}

async function createThreeJpegs(): Promise<Record<string, Buffer>> {
  return {
    'a.jpg': await createDatedJpeg('2021:04:11 00:10:00', '+09:00'),
    'b.jpg': await createDatedJpeg('2021:04:11 23:50:00', '-08:00'),
    'c.jpg': await createDatedJpeg('2021:06:01 10:00:00'),
  };
}

it.each(EXIF_ORIENTATIONS)(
  'stores orientation %i and its thumbnail upright',
  async (orientation) => {
    const context = await createTestContext();

    const {
      items: [item],
    } = await runImport(context, { 'photo.jpg': await createJpeg({ orientation }) });

    expect(item).toMatchObject(UPRIGHT_SIZE);
    expect(await readQuadrants(await readStoredFile(context, item?.fileUri))).toEqual(
      UPRIGHT_QUADRANTS,
    );
    expect(await readQuadrants(await readStoredFile(context, item?.thumbUri))).toEqual(
      UPRIGHT_QUADRANTS,
    );
  },
);

it('stores HEIC bytes named .jpg as a JPEG without EXIF', async () => {
  const context = await createTestContext();

  const { items } = await runImport(context, { 'photo.jpg': await createHeic() });

  const { format, exif } = await sharp(await readStoredFile(context, items[0]?.fileUri)).metadata();
  expect({ format, exif }).toEqual({ format: 'jpeg', exif: undefined });
});

it('stores a video under the extension of its content', async () => {
  const context = await createTestContext();

  const { items } = await runImport(context, {
    'video.mp4': createMovie({ brand: 'qt  ', rotationDegrees: 90 }),
  });

  expect(items).toMatchObject([
    { kind: 'video', fileExtension: 'mov', width: 480, height: 640, durationSec: 1 },
  ]);
});

it('files items under visits by the date where they were taken', async () => {
  const context = await createTestContext();
  const patientId = await createTestPatient(context);

  await runImport(context, await createThreeJpegs(), { patientId });

  const timeline = await getTimeline(context, patientId);
  expect(timeline.map(({ date, items }) => [date, items.length])).toEqual([
    ['2021-06-01', 1],
    ['2021-04-11', 2],
  ]);
});

it('files items under one visit and keeps their capture dates', async () => {
  const context = await createTestContext();
  const { patientId, visitId } = await createTestPhoto(context);

  const { items } = await runImport(context, await createThreeJpegs(), {
    patientId,
    visit: { id: visitId },
  });

  expect(items.map((item) => [item.visitId, getCaptureDate(item)])).toEqual([
    [visitId, '2021-04-11'],
    [visitId, '2021-04-11'],
    [visitId, '2021-06-01'],
  ]);
});

it('gives an undated file the chosen date', async () => {
  const context = await createTestContext();

  const { items } = await runImport(context, { 'photo.jpg': await createJpeg() });

  expect(items.map(getCaptureDate)).toEqual([CHOSEN_DATE]);
});

it('skips an undated file for which no date was chosen', async () => {
  const context = await createTestContext();

  const { skippedFiles } = await runImport(
    context,
    { 'photo.jpg': await createJpeg() },
    { datesByPath: {} },
  );

  expect(skippedFiles).toEqual([{ fileName: 'photo.jpg', reason: 'No valid date was chosen.' }]);
});

it('imports up to the free cap and names the rest', async () => {
  const context = await createTestContext();
  await createTestPhotos(context, 48);

  const { items, skippedFiles } = await runImport(context, await createThreeJpegs());

  expect(items).toHaveLength(2);
  expect(skippedFiles).toEqual([{ fileName: 'c.jpg', reason: SKIP_REASONS.cap }]);
  await expectLibraryIntact(context);
});

it('keeps what was imported before Cancel and names the rest', async () => {
  const context = await createTestContext();
  const controller = new AbortController();
  const onProgress = (completedCount: number) => completedCount === 2 && controller.abort();

  const { items, skippedFiles } = await runImport(
    context,
    await createThreeJpegs(),
    {},
    { signal: controller.signal, onProgress },
  );

  expect(items).toHaveLength(2);
  expect(skippedFiles).toEqual([{ fileName: 'c.jpg', reason: SKIP_REASONS.cancelled }]);
  await expectLibraryIntact(context);
});

it('skips a video that the device cannot decode and imports the next file', async () => {
  const context = await createTestContext();
  jest
    .spyOn(context.platform.videos, 'extractFrame')
    .mockRejectedValue(new AppError('unreadable-file', 'Unknown codec'));

  const { items, skippedFiles } = await runImport(context, {
    'video.mp4': createMovie(),
    'photo.jpg': await createJpeg(),
  });

  expect(items).toMatchObject([{ kind: 'photo' }]);
  expect(skippedFiles).toMatchObject([{ fileName: 'video.mp4' }]);
  await expectLibraryIntact(context);
});

it.each(['fail', 'crash'] as const)('accounts for every file after a %s at any step', (kind) =>
  sweepFaults(kind, {
    async prepareLibrary(context) {
      const earlierPhoto = await createTestPhoto(context);
      const pickedFiles = await writePickedFiles(context, {
        'photo.jpg': await createDatedJpeg('2021:04:11 10:00:00'),
        'video.mp4': createMovie({
          creationTime: Date.UTC(2021, 3, 11),
          metadataSample: 'location',
        }),
      });
      return { earlierPhoto, pickedFiles, importedIds: [] as string[], skippedCount: 0 };
    },
    async runOperation(context, state) {
      const { patientId } = state.earlierPhoto;
      const options = {
        patientId,
        locationId: LEFT_FOREARM_ID,
        procedureId: EXCISION_ID,
        visit: null,
        datesByPath: {},
      };
      const selection = await inspectFiles(context, patientId, state.pickedFiles);
      const { importedItems, skippedFiles } = await importFiles(context, selection, options);
      state.importedIds = importedItems.map(({ id }) => id);
      state.skippedCount = skippedFiles.length;
    },
    async verifyLibrary(context, { earlierPhoto, importedIds, skippedCount }) {
      await expectLibraryIntact(context);
      expect(await getMediaItem(context, earlierPhoto.id)).toEqual(earlierPhoto);
      const items = (await getTimeline(context, earlierPhoto.patientId)).flatMap(
        (visit) => visit.items,
      );
      expect(items.map(({ id }) => id).sort()).toEqual([earlierPhoto.id, ...importedIds].sort());
      expect(importedIds.length + skippedCount).toBe(2);
    },
  }),
);
