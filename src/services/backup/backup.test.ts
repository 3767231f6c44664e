import { randomBytes } from 'node:crypto';
import fs from 'node:fs';

import { createTestContext } from '../../../test/createTestContext';
import { createTestPhoto, createTestPhotos, setSubscribed } from '../../../test/factories';
import { expectLibraryIntact } from '../../../test/libraryChecks';
import { sweepFaults } from '../../../test/sweepFaults';
import { readAllRecords } from '../../../test/sync/readAllRecords';
import { loadRecoveryKey } from '../../sync/keyStore';
import { saveAnnotation } from '../annotations/annotations';
import { getClinicProfile, saveClinicProfile } from '../clinic';
import { recordConsent } from '../consent/consent';
import { getSettings } from '../settings';
import { getPlan } from '../subscription/plan';
import { purgeFromTrash } from '../trash/purge';
import { moveToTrash } from '../trash/trash';
import { createBackup } from './createBackup';
import { openBackup, restoreBackup } from './restoreBackup';

const POINTS = [
  { x: 1, y: 2 },
  { x: 30, y: 40 },
];
const createItemTarget = (item) => ({ type: 'mediaItem', id: item.id });

/** Holds a video of several chunks, a trashed photo, a tombstone, an annotation and a consent. */
async function createSourceLibrary() {
  const context = await createTestContext();
  const [photo, trashedPhoto, purgedPhoto] = await createTestPhotos(context, 3);
  const { patientId } = photo;
  await context.platform.files.writeBytes('tmp/video.mp4', randomBytes(2_500_000));
  await createTestPhoto(context, {
    patientId,
    temporaryPath: 'tmp/video.mp4',
    kind: 'video',
    fileExtension: 'mp4',
    durationSec: 2,
  });
  await saveAnnotation(context, photo.id, {
    layers: [{ type: 'arrow', points: POINTS, color: '#FFCC00', width: 4 }],
    calibration: null,
  });
  await recordConsent(context, patientId, {
    scope: 'teaching',
    date: '2027-01-04',
    signerName: 'Chiara',
    relationship: 'Patient',
    signature: [POINTS],
  });
  await saveClinicProfile(context, { clinicName: 'Harbour Clinic' });
  await moveToTrash(context, [createItemTarget(trashedPhoto)]);
  await moveToTrash(context, [createItemTarget(purgedPhoto)]);
  await purgeFromTrash(context, [createItemTarget(purgedPhoto)]);
  return { context, photo };
}

async function writeBackup(context) {
  await createBackup(context);
  return {
    path: context.platform.documents.getDocumentPath(),
    recoveryKey: await loadRecoveryKey(context.platform),
  };
}

async function restoreFile(context, { path, recoveryKey }, options) {
  context.platform.documents.setDocumentPath(path);
  return restoreBackup(context, await openBackup(context), recoveryKey, options);
}

async function readSnapshot(context) {
  await context.thumbnailMutex.waitForUnlock();
  const { files } = context.platform;
  const readFile = async (path) => [
    path,
    Buffer.from(await files.readBytes(path)).toString('base64'),
  ];
  return {
    records: await readAllRecords(context),
    files: Object.fromEntries(await Promise.all(files.listPaths().map(readFile))),
  };
}

it('restores every row and byte to a fresh install', async () => {
  const { context: source } = await createSourceLibrary();
  const target = await createTestContext();

  await restoreFile(target, await writeBackup(source));

  expect(await readSnapshot(target)).toEqual(await readSnapshot(source));
  await expectLibraryIntact(target);
});

it('holds no readable name or image byte', async () => {
  const { context, photo } = await createSourceLibrary();

  const bytes = fs.readFileSync((await writeBackup(context)).path);

  expect(bytes.includes('Chiara')).toBe(false);
  expect(
    bytes.includes(
      await context.platform.files.readBytes(photo.fileUri, { offset: 700, length: 32 }),
    ),
  ).toBe(false);
});

it('accepts the key in lower case and without separators', async () => {
  const backup = await writeBackup((await createSourceLibrary()).context);
  const recoveryKey = backup.recoveryKey.toLowerCase().replace(/\W/g, '');

  const result = await restoreFile(await createTestContext(), { ...backup, recoveryKey });

  expect(result.restoredOriginalCount).toBe(3);
});

it('changes nothing when it is repeated', async () => {
  const backup = await writeBackup((await createSourceLibrary()).context);
  const target = await createTestContext();
  await restoreFile(target, backup);

  expect(await restoreFile(target, backup)).toEqual({
    mergedRecordCount: 0,
    restoredOriginalCount: 0,
  });
});

it('does not overwrite an edit made after the backup', async () => {
  const { context } = await createSourceLibrary();
  const backup = await writeBackup(context);
  await saveClinicProfile(context, { clinicName: 'Hillside Clinic' });

  await restoreFile(context, backup);

  expect((await getClinicProfile(context)).clinicName).toBe('Hillside Clinic');
});

it('does not bring back a photo that was purged after the backup', async () => {
  const { context, photo } = await createSourceLibrary();
  const backup = await writeBackup(context);
  await moveToTrash(context, [createItemTarget(photo)]);
  await purgeFromTrash(context, [createItemTarget(photo)]);
  const expectedSnapshot = await readSnapshot(context);

  await restoreFile(context, backup);

  expect(await readSnapshot(context)).toEqual(expectedSnapshot);
});

it('keeps every item above the free cap', async () => {
  const source = await createTestContext();
  await setSubscribed(source, true);
  await createTestPhotos(source, 52);
  const target = await createTestContext();

  await restoreFile(target, await writeBackup(source));

  expect((await getPlan(target)).activeItemCount).toBe(52);
});

it('deletes the file of a cancelled backup and records no backup time', async () => {
  const { context } = await createSourceLibrary();
  const controller = new AbortController();

  const backup = createBackup(context, {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(backup).rejects.toMatchObject({ code: 'cancelled' });
  expect(fs.existsSync(context.platform.documents.getDocumentPath())).toBe(false);
  expect((await getSettings(context)).lastBackupAt).toBeNull();
});

describe('a refused restore changes nothing', () => {
  function flipByte(bytes, index) {
    return bytes.map((byte, byteIndex) => (byteIndex === index ? byte ^ 2 : byte));
  }

  async function expectRefusal(target, backup, expectedMessage) {
    const expectedSnapshot = await readSnapshot(target);
    await expect(restoreFile(target, backup)).rejects.toMatchObject({
      userMessage: expect.stringContaining(expectedMessage),
    });
    expect(await readSnapshot(target)).toEqual(expectedSnapshot);
  }

  it.each([
    ['an empty file', () => Buffer.alloc(0), 'not a Sameframe backup'],
    ['another kind of file', () => randomBytes(500), 'not a Sameframe backup'],
    ['a newer format', (bytes) => flipByte(bytes, 19), 'newer version'],
    ['an altered header', (bytes) => flipByte(bytes, 40), 'damaged'],
    ['an altered last frame', (bytes) => flipByte(bytes, bytes.length - 1), 'damaged'],
    ['appended bytes', (bytes) => Buffer.concat([bytes, Buffer.of(0)]), 'damaged'],
    ['a file cut in its header', (bytes) => bytes.subarray(0, 30), 'incomplete'],
    ['a file cut before its last byte', (bytes) => bytes.subarray(0, -1), 'incomplete'],
  ])('%s', async (_description, alterBytes, expectedMessage) => {
    const backup = await writeBackup((await createSourceLibrary()).context);
    fs.writeFileSync(backup.path, alterBytes(fs.readFileSync(backup.path)));

    await expectRefusal(await createTestContext(), backup, expectedMessage);
  });

  it('a wrong key', async () => {
    const backup = await writeBackup((await createSourceLibrary()).context);
    const target = await createTestContext();

    await expectRefusal(
      target,
      { ...backup, recoveryKey: await loadRecoveryKey(target.platform) },
      'does not open this backup',
    );
  });

  it('too little space', async () => {
    const backup = await writeBackup((await createSourceLibrary()).context);
    const target = await createTestContext();
    target.platform.files.setFreeByteCount(1_000_000);

    await expectRefusal(target, backup, 'this device has 1.0 MB free');
  });
});

it.each(['fail', 'crash'])(
  'resumes after a %s at any step, with every row beside its file',
  async (kind) => {
    const source = await createTestContext();
    await createTestPhoto(source);
    const backup = await writeBackup(source);
    const expectedSnapshot = await readSnapshot(source);

    await sweepFaults(kind, {
      prepareLibrary: async () => undefined,
      runOperation: (context) => restoreFile(context, backup),
      async verifyLibrary(context) {
        await expectLibraryIntact(context);
        expect(context.platform.files.listPaths()).toHaveLength(
          (await getPlan(context)).activeItemCount * 2,
        );
        await restoreFile(context, backup);
        expect(await readSnapshot(context)).toEqual(expectedSnapshot);
      },
    });
  },
);
