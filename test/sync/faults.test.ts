import { randomUUID } from 'node:crypto';

import { MAX_CIPHERTEXT_LENGTH } from '../../protocol/limits';
import { insertRecord } from '../../src/db/records';
import { reassignMedia } from '../../src/services/media/reassignMedia';
import { clearSyncFailures } from '../../src/services/sync/controls';
import { getSyncQueue } from '../../src/services/sync/status';
import { addTag } from '../../src/services/tags/tags';
import { emptyTrash } from '../../src/services/trash/purge';
import { moveToTrash } from '../../src/services/trash/trash';
import { createTestPatient, createTestPhoto } from '../factories';
import {
  cutConnection,
  interceptOnce,
  interceptRequests,
  respondWithStatus,
} from './interceptRequests';
import { readAllRecords } from './readAllRecords';
import {
  createDevicePair,
  expectConverged,
  getSyncState,
  readItem,
  setUpServer,
  syncDevices,
  syncWithoutLocalChange,
} from './syncFixture';

const getServer = setUpServer({ store: 'postgres' });

describe('offline', () => {
  it('queues changes without a request, and sends them after reconnecting', async () => {
    const { tablet, phone } = await createDevicePair(getServer());
    tablet.platform.network.setOnline(false);
    await createTestPhoto(tablet);
    const requests = interceptRequests();

    await syncWithoutLocalChange(tablet);

    expect([await getSyncState(tablet), requests]).toEqual(['offline', []]);
    tablet.platform.network.setOnline(true);
    await syncDevices(tablet, phone);
    await expectConverged(tablet, phone);
  });
});

describe('401', () => {
  it('stops syncing until the user signs in again', async () => {
    const { account, tablet } = await createDevicePair(getServer());
    const { id } = await createTestPhoto(tablet);
    await getServer().expireSessions();
    const requests = interceptRequests();

    await syncWithoutLocalChange(tablet);
    await syncWithoutLocalChange(tablet);

    expect([await getSyncState(tablet), requests.length]).toEqual(['signed-out', 1]);
    await syncDevices(await account.addDevice(tablet));
    expect((await readItem(tablet, id))?.syncState).toBe('synced');
  });
});

describe('507', () => {
  it('keeps the changes and sends them once the quota allows', async () => {
    const { tablet, phone } = await createDevicePair(getServer());
    await createTestPhoto(tablet);
    getServer().setFault('full');

    await syncWithoutLocalChange(tablet);

    expect(await getSyncState(tablet)).toBe('cloud-full');
    getServer().setFault('none');
    await syncDevices(tablet, phone);
    await expectConverged(tablet, phone);
  });

  it('still sends purges and downloads files', async () => {
    const { tablet, phone } = await createDevicePair(getServer());
    const [purgedPhoto, keptPhoto] = [await createTestPhoto(tablet), await createTestPhoto(tablet)];
    await syncDevices(tablet);
    getServer().setFault('full');
    await Promise.all([createTestPatient(tablet), createTestPatient(phone)]);
    await moveToTrash(tablet, [{ type: 'mediaItem', id: purgedPhoto.id }]);
    await emptyTrash(tablet);

    await syncDevices(tablet, phone);

    expect(await readItem(phone, purgedPhoto.id)).toBeUndefined();
    expect((await readItem(phone, keptPhoto.id))?.fileUri).toBe(keptPhoto.fileUri);
  });
});

describe('timeout', () => {
  it('leaves the item uploading after 30 s, and retries it', async () => {
    const { tablet, phone } = await createDevicePair(getServer());
    const { id } = await createTestPhoto(tablet);
    let timeoutMs: number | undefined;
    interceptOnce(`PUT /media/${id} 0`, ({ config, send }) => {
      timeoutMs = config.timeout;
      config.timeout = 50;
      getServer().setFault('timeout');
      return send();
    });

    await syncWithoutLocalChange(tablet);

    expect(timeoutMs).toBe(30_000);
    expect((await readItem(tablet, id))?.syncState).toBe('uploading');
    expect(await getSyncState(tablet)).toBe('server-error');
    getServer().setFault('none');
    await syncDevices(tablet, phone);
    await expectConverged(tablet, phone);
  });

  it.each([408, 429, 503])('retries after status %i', async (status) => {
    const { tablet, phone } = await createDevicePair(getServer());
    await createTestPhoto(tablet);
    interceptOnce('POST /sync/push', (request) =>
      respondWithStatus(request, status, { 'retry-after': '7' }),
    );

    await syncWithoutLocalChange(tablet);

    expect(tablet.sync.activity.getState()).toMatchObject({ failureCount: 1, retryAfterMs: 7000 });
    await syncDevices(tablet, phone);
    await expectConverged(tablet, phone);
  });

  it('repeats a push whose response was lost', async () => {
    const { tablet, phone } = await createDevicePair(getServer());
    await createTestPhoto(tablet);
    interceptOnce('POST /sync/push', ({ send }) => send().then(cutConnection));

    await syncWithoutLocalChange(tablet);
    await syncDevices(tablet, phone);

    await expectConverged(tablet, phone);
  });
});

describe('refusal', () => {
  async function createRefusedPhoto() {
    const devices = await createDevicePair(getServer());
    const photo = await createTestPhoto(devices.tablet);
    getServer().setFault('refuse');
    await syncWithoutLocalChange(devices.tablet);
    getServer().setFault('none');
    return { ...devices, photo };
  }

  it('marks the item and does not send it again', async () => {
    const { tablet, photo } = await createRefusedPhoto();
    const requests = interceptRequests();

    await syncDevices(tablet);

    expect(requests).toEqual(['PUT /account/key-verifier', 'GET /sync/pull']);
    expect((await readItem(tablet, photo.id))?.syncState).toBe('error');
    expect(await getSyncState(tablet)).toBe('refused');
  });

  it('lists the item under its patient', async () => {
    const { tablet, photo } = await createRefusedPhoto();

    expect((await getSyncQueue(tablet)).refused.entries).toContainEqual(
      expect.objectContaining({ id: photo.id, name: 'Chiara Bellini', kind: 'photo' }),
    );
  });

  it('sends the item again after Retry', async () => {
    const { tablet, phone } = await createRefusedPhoto();

    await clearSyncFailures(tablet);
    await syncDevices(tablet, phone);

    await expectConverged(tablet, phone);
  });

  it('sends a refused file again after the item is edited', async () => {
    const { tablet, phone } = await createDevicePair(getServer());
    const { id } = await createTestPhoto(tablet);
    interceptOnce(`PUT /media/${id} 0`, (request) => respondWithStatus(request, 400));
    await syncDevices(tablet, tablet);
    expect((await readItem(tablet, id))?.syncState).toBe('error');

    await reassignMedia(tablet, [id], { locationId: await addTag(tablet, 'location', 'Scalp') });
    await syncDevices(tablet, phone);

    await expectConverged(tablet, phone);
  });

  it('sends the other records past one that is too large', async () => {
    const { tablet, phone } = await createDevicePair(getServer());
    await createTestPatient(tablet);
    const oversizedPatient = {
      id: randomUUID(),
      displayName: 'x'.repeat(MAX_CIPHERTEXT_LENGTH),
      createdAt: 1,
    };
    await tablet.database.runTransaction((transaction) =>
      insertRecord(transaction, 'patient', oversizedPatient),
    );
    await createTestPhoto(tablet);

    await syncDevices(tablet, phone);

    expect((await getSyncQueue(tablet)).refused.entries).toMatchObject([
      { refusalReason: 'record_too_large' },
    ]);
    expect(await readAllRecords(phone)).toHaveLength((await readAllRecords(tablet)).length - 1);
  });
});
