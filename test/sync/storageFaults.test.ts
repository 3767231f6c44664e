import { emptyTrash } from '../../src/services/trash/purge';
import { moveToTrash } from '../../src/services/trash/trash';
import { createTestPhoto } from '../factories';
import { expectLibraryIntact, findFilesContaining } from '../libraryChecks';
import { signIn } from '../server/apiClient';
import { sweepFaults } from '../sweepFaults';
import {
  createAccount,
  createTestVideo,
  expectConverged,
  readItem,
  setUpServer,
  syncDevices,
} from './syncFixture';

jest.setTimeout(600_000);

const getServer = setUpServer();

describe.each(['fail', 'crash'] as const)('a %s at each file and database step', (faultKind) => {
  it('of an upload loses nothing, and the next sync completes it', async () => {
    await sweepFaults(faultKind, {
      async prepareLibrary(device) {
        const account = createAccount(getServer());
        await account.addDevice(device);
        return { account, photo: await createTestPhoto(device) };
      },
      runOperation: (device) => device.sync.syncNow(),
      async verifyLibrary(device, { account, photo }) {
        await expectLibraryIntact(device);
        await syncDevices(device);
        const client = await signIn(getServer(), account.subject);
        expect(await readItem(device, photo.id)).toEqual({ ...photo, syncState: 'synced' });
        expect(await client.pullAllRecords()).toHaveLength(3);
        expect(new Set(await client.listParts(photo.id))).toEqual(new Set(['thumbnail', 0]));
      },
    });
  });

  it('of a download leaves no row without its file, and the next sync completes it', async () => {
    const account = createAccount(getServer());
    const otherDevice = await account.addDevice();
    await createTestVideo(otherDevice, 2);
    await syncDevices(otherDevice);

    await sweepFaults(faultKind, {
      prepareLibrary: (device) => account.addDevice(device),
      runOperation: (device) => device.sync.syncNow(),
      async verifyLibrary(device) {
        await expectLibraryIntact(device);
        await syncDevices(device);
        await expectConverged(otherDevice, device);
      },
    });
  });

  it('of a pulled purge leaves no byte after the next sync', async () => {
    const account = createAccount(getServer());
    const otherDevice = await account.addDevice();

    await sweepFaults(faultKind, {
      async prepareLibrary(device) {
        const { patientId } = await createTestPhoto(otherDevice);
        await syncDevices(otherDevice, await account.addDevice(device));
        await moveToTrash(otherDevice, [{ type: 'patient', id: patientId }]);
        await emptyTrash(otherDevice);
        await syncDevices(otherDevice);
      },
      runOperation: (device) => device.sync.syncNow(),
      async verifyLibrary(device) {
        await expectLibraryIntact(device);
        await syncDevices(device);
        expect(device.platform.files.listPaths()).toEqual([]);
        expect(findFilesContaining(device, 'Bellini')).toEqual([]);
      },
    });
  });
});
