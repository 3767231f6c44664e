import { randomUUID } from 'node:crypto';

import { MAX_CIPHERTEXT_LENGTH } from '../../protocol/limits';
import { selectPatient } from '../../src/db/queries/patients';
import { insertRecord } from '../../src/db/records';
import { reassignMedia } from '../../src/services/media/reassignMedia';
import { updatePatient } from '../../src/services/patients/patients';
import { clearSyncFailures } from '../../src/services/sync/controls';
import { getSyncOverview, getSyncQueue } from '../../src/services/sync/status';
import { addTag } from '../../src/services/tags/tags';
import { emptyTrash } from '../../src/services/trash/purge';
import { moveToTrash } from '../../src/services/trash/trash';
import type { TestContext } from '../createTestContext';
import { createTestPatient, createTestPhoto } from '../factories';
import { expectLibraryIntact } from '../libraryChecks';
import { signIn } from '../server/apiClient';
import {
  cutConnection,
  holdResponse,
  interceptOnce,
  interceptRequests,
  respondWithStatus,
  stopIntercepting,
} from './interceptRequests';
import { readAllRecords } from './readAllRecords';
import {
  createAccount,
  createDevicePair,
  createTestVideo,
  expectConverged,
  getSyncState,
  readItem,
  setUpServer,
  syncDevices,
} from './syncFixture';

const getServer = setUpServer({ store: 'postgres' });

/** Syncs, and asserts that the device has exactly the records and files that it had. */
async function syncWithoutLocalChange(device: TestContext): Promise<void> {
  const expectedRecords = await readAllRecords(device);
  await syncDevices(device);
  expect(await readAllRecords(device)).toEqual(expectedRecords);
  await expectLibraryIntact(device);
}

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
  it('keeps the changes and sends them once there is room', async () => {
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

describe('an edit during its own push', () => {
  it('is not cleared by the acknowledgement of the earlier version', async () => {
    const { tablet, phone } = await createDevicePair(getServer());
    const id = await createTestPatient(tablet);
    const push = holdResponse('POST /sync/push');
    const syncing = tablet.sync.syncNow();
    await push.arrival;

    await updatePatient(tablet, id, { displayName: 'Edited meanwhile' });
    push.release();
    await syncing;
    await syncDevices(phone);

    expect((await selectPatient(phone.database.reader, id))?.displayName).toBe('Edited meanwhile');
  });
});

describe('an account switch in mid-upload', () => {
  it('ignores the old account’s response and uploads everything to the new one', async () => {
    const { tablet } = await createDevicePair(getServer());
    const { id } = await createTestVideo(tablet, 2);
    const newAccount = createAccount(getServer());
    const newPhone = await newAccount.addDevice();
    let switching: Promise<unknown> | undefined;
    interceptOnce(`PUT /media/${id} 1`, async ({ config, send }) => {
      const response = await send();
      switching = newAccount.addDevice(tablet);
      await new Promise((resolve) => config.signal?.addEventListener?.('abort', resolve));
      return response;
    });
    await tablet.sync.syncNow();
    await switching;

    await syncDevices(tablet, newPhone);

    await expectConverged(tablet, newPhone);
  });
});

describe('tampering', () => {
  it.each([
    ['a later time', { updatedAt: Date.parse('2030-01-01') }],
    ['a purge flag', { isPurged: true }],
    ['a higher deletion version', { deletionVersion: 5 }],
  ])('ignores a record to which the server added %s', async (_description, changes) => {
    const { account, tablet } = await createDevicePair(getServer());
    const { id } = await createTestPhoto(tablet);
    await syncDevices(tablet);
    const client = await signIn(getServer(), account.subject);
    const record = (await client.pullAllRecords()).find((candidate) => candidate.id === id);
    await client.pushRecords([{ ...record, ...changes }]);

    await syncWithoutLocalChange(tablet);

    expect(await getSyncOverview(tablet)).toMatchObject({
      status: { state: 'refused' },
      backlog: { rejectedCount: 1 },
    });
  });

  it('stores no file whose parts the server swapped', async () => {
    const { account, tablet, phone } = await createDevicePair(getServer());
    const { id } = await createTestVideo(tablet, 3);
    await syncDevices(tablet);
    const client = await signIn(getServer(), account.subject);
    await client.uploadPart(id, 1, await client.downloadPart(id, 0));

    await syncDevices(phone);

    expect((await getSyncQueue(phone)).refused.entries).toMatchObject([
      { id, direction: 'download' },
    ]);
    await expectLibraryIntact(phone);
  });
});

describe('a server restored from an older dump', () => {
  it('gets back the rows, purges and files that it lost', async () => {
    const { account, tablet } = await createDevicePair(getServer());
    const purgedPhoto = await createTestPhoto(tablet);
    await syncDevices(tablet);
    const backup = await getServer().createBackup();
    await createTestVideo(tablet, 2);
    await moveToTrash(tablet, [{ type: 'mediaItem', id: purgedPhoto.id }]);
    await emptyTrash(tablet);
    await syncDevices(tablet);
    await backup.restore();

    await syncWithoutLocalChange(tablet);

    const newDevice = await account.addDevice();
    await syncDevices(newDevice);
    await expectConverged(tablet, newDevice);
  });

  it('is noticed after another device has written past the old sequence', async () => {
    const { tablet, phone } = await createDevicePair(getServer());
    const backup = await getServer().createBackup();
    await createTestPatient(tablet);
    await syncDevices(tablet);
    await backup.restore();
    await createTestPhoto(phone);

    await syncDevices(phone, tablet, phone);

    await expectConverged(tablet, phone);
  });

  it('is not asked again at once when it keeps answering 409', async () => {
    const { tablet } = await createDevicePair(getServer());
    const requests = interceptRequests((request) => respondWithStatus(request, 409));

    await syncWithoutLocalChange(tablet);

    expect([await getSyncState(tablet), requests.length]).toEqual(['server-error', 2]);
    stopIntercepting();
    await syncDevices(tablet);
    expect(await getSyncState(tablet)).toBe('synced');
  });
});
