import { strFromU8, unzipSync, type Unzipped } from 'fflate';

import { createExportTask, RENDERED_BYTES } from '../../../test/createExportTask';
import { createTestContext, type TestContext } from '../../../test/createTestContext';
import {
  createTestPatient,
  createTestPhoto,
  createTestPhotos,
  recordTestConsent,
  setSubscribed,
} from '../../../test/factories';
import { listTemporaryPaths } from '../../../test/libraryChecks';
import { mediaItems } from '../../db/schema/library';
import type { AnnotationContent } from '../../models/annotation';
import { createComparisonView } from '../../models/comparison';
import { getTemporaryPath } from '../../models/filePaths';
import type { MediaItem } from '../../models/records';
import { saveAnnotation } from '../annotations/annotations';
import { saveComparison } from '../comparisons/comparisons';
import { addTag } from '../tags/tags';
import { createVisit } from '../visits/visits';
import { exportPatientRecord } from './exportPatientRecord';
import { MAX_VOLUME_ITEM_COUNT } from './recordDocument';

const MEBIBYTE = 1024 * 1024;

const REDACTION: AnnotationContent = {
  layers: [
    {
      type: 'redaction',
      points: [
        { x: 1, y: 1 },
        { x: 20, y: 20 },
      ],
      color: '#000000',
      width: 2,
    },
  ],
  calibration: null,
};

let context: TestContext;
let task: ReturnType<typeof createExportTask>;
let patientId: string;

beforeEach(async () => {
  context = await createTestContext();
  task = createExportTask(context);
  patientId = await createTestPatient(context);
});

async function exportEntries(): Promise<Unzipped> {
  const { path } = await exportPatientRecord(context, patientId, task);
  return unzipSync(await context.platform.files.readBytes(path));
}

async function exportText(name: string): Promise<string> {
  return strFromU8((await exportEntries())[name] ?? new Uint8Array());
}

function listOriginalNames(entries: Unzipped): string[] {
  return Object.keys(entries).filter((name) => name.startsWith('originals/'));
}

async function createVideo(bytes: Uint8Array): Promise<MediaItem> {
  const temporaryPath = getTemporaryPath('video.mp4');
  await context.platform.files.writeBytes(temporaryPath, bytes);
  return createTestPhoto(context, {
    patientId,
    temporaryPath,
    kind: 'video',
    fileExtension: 'mp4',
    durationSec: 2,
  });
}

it.each([1, 2 * MEBIBYTE, 2 * MEBIBYTE + 1])(
  'stores an original of %i bytes unchanged',
  async (byteCount) => {
    const bytes = Buffer.alloc(byteCount, 'pattern');
    await createVideo(bytes);

    const entries = await exportEntries();

    expect(
      listOriginalNames(entries).map((name) => bytes.equals(entries[name] ?? Buffer.of())),
    ).toEqual([true]);
  },
);

it('writes a large original in chunks of at most 1 MiB', async () => {
  await createVideo(new Uint8Array(3 * MEBIBYTE));
  const appendBytes = jest.spyOn(context.platform.files, 'appendBytes');

  await exportPatientRecord(context, patientId, task);

  expect(Math.max(...appendBytes.mock.calls.map(([, bytes]) => bytes.length))).toBe(MEBIBYTE);
});

it.each([
  ['../../Épaule: "gauche"', '0001-epaule-gauche.jpg'],
  ['左前腕', '0001.jpg'],
])('names a photo at location %s %s', async (location, expectedName) => {
  await createTestPhoto(context, {
    patientId,
    locationId: await addTag(context, 'location', location),
    visit: { date: '2020-05-04' },
  });

  expect(listOriginalNames(await exportEntries())).toEqual([
    `originals/2020-05-04/${expectedName}`,
  ]);
});

it("leaves out trashed items and other patients' items", async () => {
  await createTestPhoto(context, { patientId });
  await context.database.runTransaction((transaction) =>
    transaction.update(mediaItems).set({ deletedAt: transaction.now }),
  );
  await createTestPhoto(context, { patientId: await createTestPatient(context, 'Hana Sato') });

  expect(Object.keys(await exportEntries())).toEqual(['manifest.json', 'visits.pdf']);
});

it('describes the whole record in the manifest', async () => {
  const a = await createTestPhoto(context, { patientId });
  const b = await createTestPhoto(context, { patientId, capturedAt: a.capturedAt + 1 });
  await saveAnnotation(context, a.id, REDACTION);
  await saveComparison(context, createComparisonView(a.id, b.id));
  await recordTestConsent(context, patientId, 'teaching');

  expect(JSON.parse(await exportText('manifest.json'))).toMatchObject({
    version: 1,
    patient: { name: 'Chiara Bellini' },
    visits: [{ id: a.visitId }],
    items: [
      { id: a.id, contentHash: a.contentHash, location: 'Left forearm', annotation: REDACTION },
      { id: b.id, contentHash: b.contentHash, procedure: 'Excision', annotation: null },
    ],
    comparisons: [{ itemAId: a.id, itemBId: b.id }],
    consents: [{ scope: 'teaching' }],
  });
});

it('prints a visit note as typed, and the consent history', async () => {
  await createVisit(context, patientId, { date: '2020-05-04', note: '<b>Healing</b>' });
  await recordTestConsent(context, patientId, 'teaching');

  expect(await exportText('visits.pdf')).toMatch(
    /4 May 2020.*&lt;b&gt;Healing.*Teaching.*Current/s,
  );
});

it('prints a redacted photo from a rendering without a watermark, not from its thumbnail', async () => {
  const photo = await createTestPhoto(context, { patientId });
  await saveAnnotation(context, photo.id, REDACTION);

  const markup = await exportText('visits.pdf');

  expect(markup.match(/base64,[^"]*/g)).toEqual([
    `base64,${Buffer.from(RENDERED_BYTES).toString('base64')}`,
  ]);
  expect(task.requests).toMatchObject([
    { drawing: { hasWatermark: false, content: { photo: { annotation: REDACTION } } } },
  ]);
});

it('splits a long record into several PDFs without losing a picture', async () => {
  await setSubscribed(context, true);
  await createTestPhotos(context, MAX_VOLUME_ITEM_COUNT + 1, { patientId });

  await exportPatientRecord(context, patientId, task);

  const pictureCounts = context.platform.printer.renderedDocuments.map(
    ({ html }) => html.match(/<img/g)?.length,
  );
  expect(pictureCounts).toEqual([MAX_VOLUME_ITEM_COUNT, 1]);
}, 120_000);

it('reports progress that rises to 1', async () => {
  await createTestPhotos(context, 3, { patientId });

  await exportPatientRecord(context, patientId, task);

  expect(task.progressValues).toEqual([...task.progressValues].sort((left, right) => left - right));
  expect(task.progressValues.at(-1)).toBe(1);
});

it('refuses before writing when space is short', async () => {
  await createTestPhoto(context, { patientId });
  context.platform.files.setFreeByteCount(100_000);

  await expect(exportEntries()).rejects.toMatchObject({ code: 'storage-full' });

  expect(task.progressValues).toEqual([]);
});

it('leaves no file after Cancel', async () => {
  await createTestPhoto(context, { patientId });
  task.onProgress = task.cancel;

  await expect(exportEntries()).rejects.toMatchObject({ code: 'cancelled' });

  expect(listTemporaryPaths(context)).toEqual([]);
});

it('fails rather than leave out an original that cannot be read', async () => {
  const photo = await createTestPhoto(context, { patientId });
  await context.platform.files.deleteFile(photo.fileUri ?? '');

  await expect(exportEntries()).rejects.toMatchObject({ code: 'ENOENT' });

  expect(listTemporaryPaths(context)).toEqual([]);
});
