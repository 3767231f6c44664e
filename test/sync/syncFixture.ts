import { randomBytes, randomUUID } from 'node:crypto';

import { CHUNK_BYTES } from '../../protocol/limits';
import { selectMediaItem } from '../../src/db/queries/mediaItems';
import { getTemporaryPath } from '../../src/models/filePaths';
import type { MediaItem } from '../../src/models/records';
import type { SyncStatus } from '../../src/models/sync';
import { getRecoveryKey } from '../../src/services/sync/recoveryKey';
import { getSyncOverview } from '../../src/services/sync/status';
import { createTestContext, type TestContext } from '../createTestContext';
import { createTestPhoto, writeTestPhoto } from '../factories';
import { expectLibraryIntact } from '../libraryChecks';
import { startTestServer, type TestServer, type TestServerOptions } from '../server/testServer';
import { connectDevice } from './connectDevice';
import { readAllRecords } from './readAllRecords';

interface TestAccount {
  subject: string;
  /** Sets up sync on `device`, by default a new one, with the key of the account's first. */
  addDevice(device?: TestContext): Promise<TestContext>;
}

/** Runs one server for the tests of a file, and clears its fault after each. */
export function setUpServer(options?: TestServerOptions): () => TestServer {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer(options);
  });
  afterEach(() => server.setFault('none'));
  afterAll(() => server.close());
  return () => server;
}

export function createAccount(server: TestServer): TestAccount {
  const subject = randomUUID();
  let recoveryKey: string | undefined;
  return {
    subject,
    async addDevice(existingDevice) {
      const device = existingDevice ?? (await createTestContext());
      await connectDevice(device, server, subject, recoveryKey);
      recoveryKey ??= await getRecoveryKey(device);
      return device;
    },
  };
}

export async function createDevicePair(
  server: TestServer,
): Promise<{ account: TestAccount; tablet: TestContext; phone: TestContext }> {
  const account = createAccount(server);
  return { account, tablet: await account.addDevice(), phone: await account.addDevice() };
}

/** Syncs the devices one after the other. */
export async function syncDevices(...devices: TestContext[]): Promise<void> {
  for (const device of devices) {
    await device.sync.syncNow();
    await device.thumbnailMutex.waitForUnlock();
  }
}

export async function getSyncState(device: TestContext): Promise<SyncStatus['state']> {
  return (await getSyncOverview(device)).status.state;
}

export function readItem(device: TestContext, id: string): Promise<MediaItem | undefined> {
  return selectMediaItem(device.database.reader, id);
}

/** Saves a video of random bytes, whose last chunk is half full. */
export async function createTestVideo(device: TestContext, chunkCount: number): Promise<MediaItem> {
  const temporaryPath = getTemporaryPath(`${randomUUID()}.mp4`);
  await device.platform.files.writeBytes(
    temporaryPath,
    randomBytes((chunkCount - 0.5) * CHUNK_BYTES),
  );
  device.platform.videos.extractFrame = async () => ({
    path: await writeTestPhoto(device),
    width: 64,
    height: 48,
  });
  return createTestPhoto(device, {
    temporaryPath,
    kind: 'video',
    fileExtension: 'mp4',
    durationSec: 3,
  });
}

/** Asserts that the devices have the same records, all their files, and nothing left to sync. */
export async function expectConverged(
  firstDevice: TestContext,
  ...otherDevices: TestContext[]
): Promise<void> {
  const expectedRecords = await readAllRecords(firstDevice);
  for (const device of [firstDevice, ...otherDevices]) {
    expect(await getSyncState(device)).toBe('synced');
    expect(await readAllRecords(device)).toEqual(expectedRecords);
    await expectLibraryIntact(device);
  }
}

/** Syncs, and asserts that the device has exactly the records and files that it had. */
export async function syncWithoutLocalChange(device: TestContext): Promise<void> {
  const expectedRecords = await readAllRecords(device);
  await syncDevices(device);
  expect(await readAllRecords(device)).toEqual(expectedRecords);
  await expectLibraryIntact(device);
}
