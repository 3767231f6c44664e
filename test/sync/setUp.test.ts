import fs from 'node:fs';

import { formatRecoveryKey } from '../../src/models/recoveryKey';
import { closeLibrary } from '../../src/services/openLibrary';
import { getSettings } from '../../src/services/settings';
import { deleteCloudCopy, signOut } from '../../src/services/sync/controls';
import { getRecoveryKey, revealRecoveryKey } from '../../src/services/sync/recoveryKey';
import {
  checkDeviceKey,
  eraseAccount,
  getAccountSwitch,
  joinAccount,
  signIn,
} from '../../src/services/sync/setUp';
import { getSyncConnection } from '../../src/services/sync/status';
import { loadCredentials } from '../../src/sync/credentials';
import { storeRecoveryKey } from '../../src/sync/keyStore';
import { createTestContext, relaunchApp } from '../createTestContext';
import { createTestPatient, createTestPhoto } from '../factories';
import { expectLibraryIntact } from '../libraryChecks';
import { signIn as signInApiClient } from '../server/apiClient';
import { connectDevice, signInAs } from './connectDevice';
import { cutConnection, interceptRequests } from './interceptRequests';
import {
  createAccount,
  createDevicePair,
  expectConverged,
  getSyncState,
  readItem,
  setUpServer,
  syncDevices,
} from './syncFixture';

const OTHER_RECOVERY_KEY = formatRecoveryKey(new Uint8Array(32).fill(9));

const getServer = setUpServer();

describe('the server address', () => {
  it('must use HTTPS outside the dev entry', async () => {
    const device = await createTestContext();
    device.platform.server.allowsHttp = false;

    await expect(signIn(device, getServer().url)).rejects.toMatchObject({
      userMessage: 'The address must start with https://.',
    });
  });

  it('is reported when no sync server answers there', async () => {
    const device = await createTestContext();

    await expect(signIn(device, `${getServer().url}/other`)).rejects.toMatchObject({
      userMessage: 'No Sameframe server answers at this address.',
    });
  });
});

describe('the recovery key', () => {
  it('is created once, also by two first uses at the same time', async () => {
    const device = await createTestContext();

    const keys = await Promise.all([getRecoveryKey(device), getRecoveryKey(device)]);

    expect(keys).toEqual(Array(2).fill(await getRecoveryKey(await relaunchApp(device))));
  });

  it('is not revealed when authentication fails', async () => {
    const device = await createTestContext();
    device.platform.authentication.setResult('failed');

    expect(await revealRecoveryKey(device)).toBeNull();
  });

  it('must be saved on the first device and entered on the second', async () => {
    const { subject } = createAccount(getServer());
    const keyStates = [];

    for (const device of [await createTestContext(), await createTestContext()]) {
      keyStates.push(await checkDeviceKey(device, await signInAs(device, getServer(), subject)));
    }

    expect(keyStates).toEqual(['unsaved', 'mismatch']);
  });

  it('is refused when it is wrong, and nothing changes', async () => {
    const { account } = await createDevicePair(getServer());
    const device = await createTestContext();
    const deviceKey = await getRecoveryKey(device);
    const credentials = await signInAs(device, getServer(), account.subject);

    await expect(joinAccount(device, credentials, OTHER_RECOVERY_KEY)).rejects.toMatchObject({
      code: 'wrong-recovery-key',
    });

    expect([await getRecoveryKey(device), await getSyncState(device)]).toEqual([deviceKey, 'off']);
  });

  it('stops a sync before any push when it is not the account’s', async () => {
    const { tablet } = await createDevicePair(getServer());
    await createTestPhoto(tablet);
    await storeRecoveryKey(tablet.platform, OTHER_RECOVERY_KEY);
    const requests = interceptRequests();

    await syncDevices(tablet);

    expect([await getSyncState(tablet), requests]).toEqual([
      'key-mismatch',
      ['PUT /account/key-verifier'],
    ]);
    await expectLibraryIntact(tablet);
  });

  it('is recorded as replaced on the device that joins', async () => {
    const { tablet, phone } = await createDevicePair(getServer());

    expect((await getSettings(tablet)).recoveryKeyReplacedAt).toBeNull();
    expect((await getSettings(phone)).recoveryKeyReplacedAt).toBe(phone.platform.clock.getTime());
  });

  it('is not needed to erase the cloud copy and upload again', async () => {
    const { account } = await createDevicePair(getServer());
    const device = await createTestContext();
    const { id } = await createTestPhoto(device);

    await eraseAccount(await signInAs(device, getServer(), account.subject));
    await connectDevice(device, getServer(), account.subject);
    await syncDevices(device);

    expect((await readItem(device, id))?.syncState).toBe('synced');
  });
});

describe('the account binding', () => {
  it('names what another account would receive', async () => {
    const { tablet } = await createDevicePair(getServer());
    await createTestPhoto(tablet);

    const credentials = await signInAs(tablet, getServer(), createAccount(getServer()).subject);

    expect(await getAccountSwitch(tablet, credentials)).toMatchObject({
      patientCount: 1,
      itemCount: 1,
      missingOriginalCount: 0,
    });
  });

  it('neither prompts nor resends after signing back in', async () => {
    const { account, tablet } = await createDevicePair(getServer());
    await createTestPatient(tablet);
    await syncDevices(tablet);
    await signOut(tablet);
    const credentials = await signInAs(tablet, getServer(), account.subject);
    expect(await getAccountSwitch(tablet, credentials)).toBeNull();
    await joinAccount(tablet, credentials);
    const requests = interceptRequests();

    await syncDevices(tablet);

    expect(requests).not.toContain('POST /sync/push');
  });

  it('treats an account that was deleted and created again as another', async () => {
    const { account, tablet, phone } = await createDevicePair(getServer());
    await deleteCloudCopy(tablet);

    const credentials = await signInAs(phone, getServer(), account.subject);

    expect(await getAccountSwitch(phone, credentials)).not.toBeNull();
  });
});

describe('leaving', () => {
  it('signs out without a connection', async () => {
    const { tablet } = await createDevicePair(getServer());
    interceptRequests(cutConnection);

    await signOut(tablet);

    expect([await getSyncState(tablet), await loadCredentials(tablet.platform)]).toEqual([
      'off',
      null,
    ]);
  });

  it('deletes the cloud copy and keeps the device’s records', async () => {
    const { account, tablet } = await createDevicePair(getServer());
    const photo = await createTestPhoto(tablet);
    await syncDevices(tablet);

    await deleteCloudCopy(tablet);

    expect(await (await signInApiClient(getServer(), account.subject)).pullAllRecords()).toEqual(
      [],
    );
    expect(await readItem(tablet, photo.id)).toEqual(photo);
    await expectLibraryIntact(tablet);
  });

  it('keeps syncing when the cloud copy could not be deleted', async () => {
    const { tablet, phone } = await createDevicePair(getServer());
    await createTestPatient(tablet);
    getServer().setFault('fail');
    await expect(deleteCloudCopy(tablet)).rejects.toMatchObject({ code: 'server-unreachable' });
    getServer().setFault('none');

    await syncDevices(tablet, phone);

    await expectConverged(tablet, phone);
  });

  it('drops a token that outlived an uninstall', async () => {
    const { tablet } = await createDevicePair(getServer());
    await closeLibrary(tablet);
    fs.rmSync(tablet.platform.sqlite.databasePath);

    const reinstalled = await relaunchApp(tablet);

    expect(await loadCredentials(reinstalled.platform)).toBeNull();
    expect(await getSyncConnection(reinstalled)).toEqual({ account: null, isSignedIn: false });
  });
});
