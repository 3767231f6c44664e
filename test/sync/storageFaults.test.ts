import { emptyTrash } from '../../src/services/trash/purge';
import { moveToTrash } from '../../src/services/trash/trash';
import { closeLibrary } from '../../src/services/openLibrary';
import type { TestContext } from '../createTestContext';
import { createTestPhoto } from '../factories';
import { expectLibraryIntact, findFilesContaining } from '../libraryChecks';
import { sweepFaults } from '../sweepFaults';
import {
  createAccount,
  createTestVideo,
  expectConverged,
  readItem,
  setUpServer,
  syncDevices,
} from './syncFixture';

const SWEEP_TIMEOUT_MS = 600_000;

const getServer = setUpServer();

describe.each(['fail', 'crash'] as const)('a %s at each file and database step', (faultKind) => {
  it(
    'of an upload loses nothing, and the next sync completes it',
    () =>
      sweepFaults(faultKind, {
        async prepareLibrary(device) {
          const account = createAccount(getServer());
          await account.addDevice(device);
          return { account, photo: await createTestPhoto(device) };
        },
        runOperation: (device) => device.sync.syncNow(),
        async verifyLibrary(device, { account, photo }) {
          await expectLibraryIntact(device);
          const otherDevice = await account.addDevice();
          await syncDevices(device, otherDevice);
          expect((await readItem(otherDevice, photo.id))?.fileUri).toBe(photo.fileUri);
          await expectConverged(device, otherDevice);
          await closeLibrary(otherDevice);
        },
      }),
    SWEEP_TIMEOUT_MS,
  );

  it(
    'of a download leaves no row without its file, and the next sync completes it',
    async () => {
      const account = createAccount(getServer());
      const otherDevice = await account.addDevice();
      await createTestVideo(otherDevice, 2);
      await syncDevices(otherDevice);

      await sweepFaults(faultKind, {
        prepareLibrary: (device) => account.addDevice(device),
        runOperation: (device) => device.sync.syncNow(),
        async verifyLibrary(device: TestContext) {
          await expectLibraryIntact(device);
          await syncDevices(device);
          await expectConverged(device, otherDevice);
        },
      });
    },
    SWEEP_TIMEOUT_MS,
  );

  it(
    'of a pulled purge leaves no byte after the next sync',
    () =>
      sweepFaults(faultKind, {
        async prepareLibrary(device) {
          const account = createAccount(getServer());
          const otherDevice = await account.addDevice();
          const { patientId } = await createTestPhoto(otherDevice);
          await syncDevices(otherDevice, await account.addDevice(device));
          await moveToTrash(otherDevice, [{ type: 'patient', id: patientId }]);
          await emptyTrash(otherDevice);
          await syncDevices(otherDevice);
          await closeLibrary(otherDevice);
        },
        runOperation: (device) => device.sync.syncNow(),
        async verifyLibrary(device) {
          await expectLibraryIntact(device);
          await syncDevices(device);
          expect(device.platform.files.listPaths()).toEqual([]);
          expect(findFilesContaining(device, 'Bellini')).toEqual([]);
        },
      }),
    SWEEP_TIMEOUT_MS,
  );
});
