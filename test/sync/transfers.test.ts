import { eq } from 'drizzle-orm';

import { insertRecord, updateRecords } from '../../src/db/records';
import { mediaItems } from '../../src/db/schema/library';
import { ensureOriginals } from '../../src/services/media/ensureOriginals';
import { setSyncEnabled } from '../../src/services/sync/controls';
import { emptyTrash } from '../../src/services/trash/purge';
import { moveToTrash, restoreFromTrash } from '../../src/services/trash/trash';
import type { TestContext } from '../createTestContext';
import { createTestPatient, createTestPhoto, createTestPhotos } from '../factories';
import {
  cutConnection,
  holdResponse,
  interceptOnce,
  interceptRequests,
  stopIntercepting,
} from './interceptRequests';
import {
  createDevicePair,
  createTestVideo,
  expectConverged,
  getSyncState,
  readItem,
  setUpServer,
  syncDevices,
} from './syncFixture';

const getServer = setUpServer();

/** Resolves at the first commit after which the item is synced. */
function waitUntilSynced(device: TestContext, id: string): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = device.database.subscribeToCommits(async () => {
      if ((await readItem(device, id))?.syncState !== 'synced') return;
      unsubscribe();
      resolve();
    });
  });
}

/** Pulls the rows and thumbnails, and no original. */
async function syncWithoutOriginals(device: TestContext): Promise<void> {
  interceptRequests(({ description, send }) =>
    /^GET \/media\/.* \d+$/.test(description) ? cutConnection() : send(),
  );
  await syncDevices(device);
  stopIntercepting();
}

it('brings a photo and a video to another device byte for byte', async () => {
  const { tablet, phone } = await createDevicePair(getServer());
  const items = [await createTestPhoto(tablet), await createTestVideo(tablet, 3)];

  await syncDevices(tablet, phone);

  await expectConverged(tablet, phone);
  for (const path of items.flatMap((item) => [item.fileUri!, item.thumbUri!])) {
    const expectedBytes = await tablet.platform.files.readBytes(path);
    expect(Buffer.compare(await phone.platform.files.readBytes(path), expectedBytes)).toBe(0);
  }
});

it('sends the verifier, then rows, then thumbnails, then originals', async () => {
  const { tablet } = await createDevicePair(getServer());
  const { id } = await createTestPhoto(tablet);
  const requests = interceptRequests();

  await syncDevices(tablet);

  expect(requests.filter((request) => !request.startsWith('GET'))).toEqual([
    'PUT /account/key-verifier',
    'POST /sync/push',
    `PUT /media/${id} thumbnail`,
    `PUT /media/${id} 0`,
  ]);
});

it('exchanges more rows than fit in one batch', async () => {
  const { tablet, phone } = await createDevicePair(getServer());
  await tablet.database.runTransaction(async (transaction) => {
    for (let index = 0; index < 1600; index++) {
      const id = tablet.platform.crypto.createUuid();
      await insertRecord(transaction, 'patient', {
        id,
        displayName: `Case ${index}`,
        createdAt: 1,
      });
    }
  });
  const requests = interceptRequests();

  await syncDevices(tablet, phone);

  expect(requests.filter((request) => request === 'POST /sync/push')).toHaveLength(4);
  await expectConverged(tablet, phone);
});

it('marks an item synced only after its last part', async () => {
  const { tablet } = await createDevicePair(getServer());
  const { id } = await createTestVideo(tablet, 2);
  const lastPart = holdResponse(`PUT /media/${id} 1`);
  const syncing = tablet.sync.syncNow();
  await lastPart.arrival;
  const stateBefore = (await readItem(tablet, id))?.syncState;

  lastPart.release();
  await syncing;

  expect([stateBefore, (await readItem(tablet, id))?.syncState]).toEqual(['uploading', 'synced']);
});

it('uploads a photo that is taken while a video is stalled', async () => {
  const { tablet } = await createDevicePair(getServer());
  const video = await createTestVideo(tablet, 2);
  const stalledPart = holdResponse(`PUT /media/${video.id} 0`);
  const syncing = tablet.sync.syncNow();
  await stalledPart.arrival;

  const photo = await createTestPhoto(tablet);
  void tablet.sync.syncNow();
  await waitUntilSynced(tablet, photo.id);

  expect((await readItem(tablet, video.id))?.syncState).toBe('uploading');
  stalledPart.release();
  await syncing;
});

it('resumes a cut upload at its first missing part', async () => {
  const { tablet, phone } = await createDevicePair(getServer());
  const { id } = await createTestVideo(tablet, 4);
  interceptOnce(`PUT /media/${id} 2`, cutConnection);
  await syncDevices(tablet);
  const requests = interceptRequests();

  await syncDevices(tablet, phone);

  expect(requests.filter((request) => request.startsWith('PUT /media'))).toEqual([
    `PUT /media/${id} 2`,
    `PUT /media/${id} 3`,
  ]);
  await expectConverged(tablet, phone);
});

it('resumes a cut download at its first missing part', async () => {
  const { tablet, phone } = await createDevicePair(getServer());
  const { id } = await createTestVideo(tablet, 4);
  interceptOnce(`GET /media/${id} 2`, cutConnection);
  await syncDevices(tablet, phone);
  const requests = interceptRequests();

  await syncDevices(phone);

  expect(requests.filter((request) => request.startsWith('GET /media'))).toEqual([
    `GET /media/${id} 2`,
    `GET /media/${id} 3`,
  ]);
  await expectConverged(tablet, phone);
});

it('downloads a requested original while the queue is stalled on another', async () => {
  const { tablet, phone } = await createDevicePair(getServer());
  const photos = await createTestPhotos(tablet, 3);
  await syncDevices(tablet);
  const stalledPart = holdResponse(`GET /media/${photos[2]!.id} 0`);
  const syncing = phone.sync.syncNow();
  await stalledPart.arrival;

  await ensureOriginals(phone, [photos[0]!.id]);

  const items = await Promise.all(photos.map(({ id }) => readItem(phone, id)));
  expect(items.map((item) => item?.fileUri)).toEqual([photos[0]!.fileUri, null, null]);
  stalledPart.release();
  await syncing;
});

it('downloads the original before it restores an item', async () => {
  const { tablet, phone } = await createDevicePair(getServer());
  const photo = await createTestPhoto(tablet);
  await moveToTrash(tablet, [{ type: 'mediaItem', id: photo.id }]);
  await syncDevices(tablet);
  await syncWithoutOriginals(phone);

  await restoreFromTrash(phone, [{ type: 'mediaItem', id: photo.id }]);

  expect(await readItem(phone, photo.id)).toMatchObject({
    deletedAt: null,
    fileUri: photo.fileUri,
  });
});

it('refuses to use an original that it cannot download', async () => {
  const { tablet, phone } = await createDevicePair(getServer());
  const { id } = await createTestPhoto(tablet);
  await syncDevices(tablet);
  await syncWithoutOriginals(phone);
  phone.platform.network.setOnline(false);

  await expect(ensureOriginals(phone, [id])).rejects.toMatchObject({ code: 'not-downloaded' });
});

it('requests a part that is not uploaded yet only after the server has changed', async () => {
  const { tablet, phone } = await createDevicePair(getServer());
  const { id } = await createTestPhoto(tablet);
  interceptOnce(`PUT /media/${id} 0`, cutConnection);
  await syncDevices(tablet, phone);
  const requests = interceptRequests();

  await syncDevices(phone);

  expect(requests).toEqual(['PUT /account/key-verifier', 'GET /sync/pull']);
  expect(await getSyncState(phone)).toBe('waiting');
  await syncDevices(tablet, phone);
  await expectConverged(tablet, phone);
});

it('stores no download whose content hash differs from its row', async () => {
  const { tablet, phone } = await createDevicePair(getServer());
  const { id } = await createTestPhoto(tablet);
  await tablet.database.runTransaction((transaction) =>
    updateRecords(transaction, 'mediaItem', eq(mediaItems.id, id), { contentHash: '0'.repeat(64) }),
  );

  await syncDevices(tablet, phone);

  expect((await readItem(phone, id))?.fileUri).toBeNull();
  expect(await getSyncState(phone)).toBe('refused');
});

it('leaves space for captures instead of downloading', async () => {
  const { tablet, phone } = await createDevicePair(getServer());
  const { id } = await createTestPhoto(tablet);
  phone.platform.files.setFreeByteCount(300_000_000);

  await syncDevices(tablet, phone);

  expect((await readItem(phone, id))?.fileUri).toBeNull();
  expect(await getSyncState(phone)).toBe('device-full');
});

it('leaves no byte of a video that is purged in mid-download', async () => {
  const { tablet, phone } = await createDevicePair(getServer());
  const { id } = await createTestVideo(tablet, 3);
  await syncDevices(tablet);
  const part = holdResponse(`GET /media/${id} 1`);
  const syncing = phone.sync.syncNow();
  await part.arrival;

  await moveToTrash(phone, [{ type: 'mediaItem', id }]);
  await emptyTrash(phone);
  part.release();
  await syncing;

  expect(phone.platform.files.listPaths()).toEqual([]);
});

it('makes no request while sync is off', async () => {
  const { tablet } = await createDevicePair(getServer());
  await setSyncEnabled(tablet, false);
  const requests = interceptRequests();

  await createTestPatient(tablet);
  await syncDevices(tablet);

  expect(requests).toEqual([]);
});
