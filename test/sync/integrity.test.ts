import { selectPatient } from '../../src/db/queries/patients';
import { updatePatient } from '../../src/services/patients/patients';
import { getSyncOverview, getSyncQueue } from '../../src/services/sync/status';
import { emptyTrash } from '../../src/services/trash/purge';
import { moveToTrash } from '../../src/services/trash/trash';
import { createTestPatient, createTestPhoto } from '../factories';
import { expectLibraryIntact } from '../libraryChecks';
import { signIn } from '../server/apiClient';
import {
  holdResponse,
  interceptOnce,
  interceptRequests,
  respondWithStatus,
  stopIntercepting,
} from './interceptRequests';
import {
  createAccount,
  createDevicePair,
  createTestVideo,
  expectConverged,
  getSyncState,
  setUpServer,
  syncDevices,
  syncWithoutLocalChange,
} from './syncFixture';

const getServer = setUpServer({ store: 'postgres' });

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
