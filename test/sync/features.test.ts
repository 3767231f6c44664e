/** Where sync meets backup, the trash, exports and the records that depend on a photo. */
import { createComparisonView } from '../../src/models/comparison';
import { getDefaultOptions } from '../../src/models/export';
import { createBackup } from '../../src/services/backup/createBackup';
import { openBackup, restoreBackup } from '../../src/services/backup/restoreBackup';
import { listComparisons, saveComparison } from '../../src/services/comparisons/comparisons';
import { getConsentScope, listConsents, withdrawConsent } from '../../src/services/consent/consent';
import { createExport } from '../../src/services/export/createExport';
import { getMediaItem } from '../../src/services/media/getMediaItem';
import { listCustomSeries, saveSeries } from '../../src/services/series/series';
import { setSyncEnabled } from '../../src/services/sync/controls';
import { getRecoveryKey } from '../../src/services/sync/recoveryKey';
import { listTrashEntries, moveToTrash, restoreFromTrash } from '../../src/services/trash/trash';
import { createExportTask } from '../createExportTask';
import { createTestContext, type TestContext } from '../createTestContext';
import {
  createTestPatient,
  createTestPhoto,
  createTestPhotos,
  recordTestConsent,
} from '../factories';
import {
  cutConnection,
  holdResponse,
  interceptRequests,
  stopIntercepting,
} from './interceptRequests';
import {
  createDevicePair,
  expectConverged,
  readItem,
  setUpServer,
  syncDevices,
} from './syncFixture';

const getServer = setUpServer();

/** Gives the phone the row of the tablet's photo, and none of its files. */
async function createUndownloadedPhoto() {
  const { tablet, phone } = await createDevicePair(getServer());
  const photo = await createTestPhoto(tablet);
  await syncDevices(tablet);
  interceptRequests(({ description, send }) =>
    description.startsWith('GET /media') ? cutConnection() : send(),
  );
  await syncDevices(phone);
  stopIntercepting();
  return { phone, photo };
}

async function restoreLatestBackup(source: TestContext, target: TestContext): Promise<void> {
  target.platform.documents.setDocumentPath(source.platform.documents.getDocumentPath());
  await restoreBackup(target, await openBackup(target), await getRecoveryKey(source));
}

describe('with an original that is not downloaded', () => {
  it('a backup downloads it', async () => {
    const { phone } = await createUndownloadedPhoto();

    expect(await createBackup(phone)).toEqual({ itemCount: 1, missingOriginalCount: 0 });
  });

  it('a backup with sync off reports it', async () => {
    const { phone } = await createUndownloadedPhoto();
    await setSyncEnabled(phone, false);

    expect(await createBackup(phone)).toEqual({ itemCount: 1, missingOriginalCount: 1 });
  });

  it('a backup can be cancelled while the download is stalled', async () => {
    const { phone, photo } = await createUndownloadedPhoto();
    const download = holdResponse(`GET /media/${photo.id} 0`);
    const controller = new AbortController();
    const backup = createBackup(phone, { signal: controller.signal });
    await download.arrival;

    controller.abort();

    await expect(backup).rejects.toMatchObject({ code: 'cancelled' });
    download.release();
  });

  it('restoring its patient offline leaves only that item in the trash', async () => {
    const { phone, photo } = await createUndownloadedPhoto();
    await setSyncEnabled(phone, false);
    const localPhoto = await createTestPhoto(phone, { patientId: photo.patientId });
    const targets = [{ type: 'patient' as const, id: photo.patientId }];
    await moveToTrash(phone, targets);

    await expect(restoreFromTrash(phone, targets)).rejects.toMatchObject({
      code: 'not-downloaded',
    });

    expect(await getMediaItem(phone, localPhoto.id)).not.toBeNull();
    expect(await listTrashEntries(phone, 10)).toMatchObject([{ id: photo.id }]);
  });
});

it('sends a restored backup to the other devices', async () => {
  const source = await createTestContext();
  const photo = await createTestPhoto(source);
  await createBackup(source);
  const { tablet, phone } = await createDevicePair(getServer());

  await restoreLatestBackup(source, tablet);
  await syncDevices(tablet, phone);

  expect(await readItem(phone, photo.id)).toMatchObject({ fileUri: photo.fileUri });
  await expectConverged(tablet, phone);
});

it('brings a custom series to another device', async () => {
  const { tablet, phone } = await createDevicePair(getServer());
  await saveSeries(tablet, { name: 'Hands', views: [{ name: 'Palms' }, { name: 'Backs' }] });

  await syncDevices(tablet, phone);

  expect(await listCustomSeries(phone)).toMatchObject([
    { name: 'Hands', viewNames: ['Palms', 'Backs'] },
  ]);
});

it('keeps a withdrawal although another device restored the patient with the consent', async () => {
  const { tablet, phone } = await createDevicePair(getServer());
  const patientId = await createTestPatient(tablet);
  await recordTestConsent(tablet, patientId, 'publication');
  await syncDevices(tablet, phone);

  await withdrawConsent(tablet, (await listConsents(tablet, patientId))[0]!);
  await moveToTrash(phone, [{ type: 'patient', id: patientId }]);
  await restoreFromTrash(phone, [{ type: 'patient', id: patientId }]);
  await syncDevices(tablet, phone, tablet);

  expect(await getConsentScope(phone, patientId)).toBeNull();
  await expectConverged(tablet, phone);
});

it('keeps a file that is being shared when a comparison arrives', async () => {
  const { tablet, phone } = await createDevicePair(getServer());
  const [a, b] = await createTestPhotos(tablet, 2);
  const { patientId } = a!;
  await syncDevices(tablet, phone);
  const subject = { kind: 'media', mediaId: a!.id } as const;
  const request = { patientId, subject, options: getDefaultOptions(subject) };
  const { path } = await createExport(phone, request, createExportTask(phone));

  await saveComparison(tablet, createComparisonView(a!.id, b!.id));
  await syncDevices(tablet, phone);

  expect(await listComparisons(phone, patientId)).toHaveLength(1);
  expect(await phone.platform.files.getByteCount(path)).not.toBeNull();
});
