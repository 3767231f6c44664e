import type { Locator, Page } from '@playwright/test';

import { formatRecoveryKey } from '../src/models/recoveryKey';
import { captureScreen, confirmTags, expect, openCapture, test, type Device } from './support';

const OTHER_RECOVERY_KEY = formatRecoveryKey(new Uint8Array(32).fill(9));

function getChip(page: Page): Locator {
  return page.getByTestId('sync-chip');
}

function clickButton(scope: Page | Locator, name: string | RegExp): Promise<void> {
  return scope.getByRole('button', { name, exact: true }).click();
}

function getSetUpSheet(page: Page): Locator {
  return page.getByRole('dialog', { name: 'Set up sync' });
}

async function signIn(page: Page, userName: string): Promise<void> {
  const [popup] = await Promise.all([
    page.waitForEvent('popup'),
    clickButton(getSetUpSheet(page), 'Sign in'),
  ]);
  await popup.getByRole('link', { name: userName }).click();
}

async function startSetUp(page: Page, userName: string): Promise<void> {
  await clickButton(page, 'Sync off');
  await clickButton(page, 'Set up sync');
  await signIn(page, userName);
}

/** Finishes the set-up of an account's first device, and returns its recovery key. */
async function saveRecoveryKey(page: Page): Promise<string> {
  const recoveryKey = await page.getByTestId('recovery-key').innerText();
  await page.getByRole('checkbox', { name: 'I have saved this key' }).click();
  await clickButton(page, 'Turn on sync');
  await expect(getSetUpSheet(page)).toBeHidden();
  return recoveryKey;
}

async function submitRecoveryKey(page: Page, recoveryKey: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Recovery key' }).fill(recoveryKey);
  await clickButton(page, 'Turn on sync');
}

async function recordVideo({ page, dev }: Device, patientName: string): Promise<void> {
  await openCapture(page, patientName);
  await confirmTags(page);
  await page.getByRole('radio', { name: 'Video' }).click();
  await clickButton(page, 'Start recording');
  await expect(page.getByRole('timer')).not.toHaveText('0:00');
  await clickButton(page, 'Stop recording');
  await expect.poll(() => dev.listFiles('thumbnails')).toHaveLength(2);
  await clickButton(page, 'Done');
}

async function readOriginals({ dev }: Device): Promise<Record<string, string>> {
  const paths = await dev.listFiles('media');
  return Object.fromEntries(
    await Promise.all(paths.map(async (path) => [path, await dev.readFileAsBase64(path)])),
  );
}

async function renameLocation(page: Page, name: string, newName: string): Promise<void> {
  await clickButton(page, 'Settings');
  await clickButton(page, /^Locations/);
  await page.getByRole('searchbox').fill(name);
  await clickButton(page, `Rename ${name}`);
  await page.getByRole('textbox', { name: 'Name' }).fill(newName);
  await clickButton(page, 'Done');
  await clickButton(page, 'Back');
  await clickButton(page, 'Back');
}

test.afterEach(({ dev }) => dev.setServerFault('none'));

test('acceptance 12: a location edited offline appears on a second device after reconnecting', async ({
  device,
  page,
  launchSecondDevice,
}) => {
  await device.dev.loadSampleData(['Marta Nowak']);
  await recordVideo(device, 'Marta Nowak');
  await startSetUp(page, 'Dr. Amara Okafor');
  await expect(page.getByTestId('recovery-key')).toBeVisible();
  await captureScreen(page, 'sync-save-key');
  const recoveryKey = await saveRecoveryKey(page);
  await clickButton(page, 'Back');
  await expect(getChip(page)).toHaveText(/Synced/);
  const second = await launchSecondDevice();

  await test.step('the second device needs the right recovery key', async () => {
    await startSetUp(second.page, 'Dr. Amara Okafor');
    await submitRecoveryKey(second.page, OTHER_RECOVERY_KEY);
    await expect(second.page.getByText('not the one for this account')).toBeVisible();
    await captureScreen(second.page, 'sync-enter-key');
    // The originals do not fit yet, so only the rows and thumbnails arrive.
    await second.dev.updateSimulation({ freeByteCount: 100e6 });
    await submitRecoveryKey(second.page, recoveryKey.toLowerCase());
    await expect(getSetUpSheet(second.page)).toBeHidden();
    await clickButton(second.page, 'Back');
    await expect(getChip(second.page)).toHaveText(/Device storage low/);
  });

  await test.step('an item shows that its original is not downloaded', async () => {
    await clickButton(second.page, /^Marta Nowak/);
    await clickButton(second.page, /^Photo, /);
    await expect(second.page.getByText('The full photo is not here yet')).toBeVisible();
    await captureScreen(second.page, 'viewer-not-downloaded');
    await second.dev.updateSimulation({ freeByteCount: 10e9 });
    await second.dev.suspendApp(0);
    await expect(second.page.getByTestId('download-status')).toBeHidden();
  });

  await test.step('the photo and the video arrive byte for byte', async () => {
    await expect.poll(() => second.dev.listFiles('media')).toHaveLength(2);
    expect(await readOriginals(second)).toEqual(await readOriginals(device));
  });

  await page.context().setOffline(true);
  await renameLocation(page, 'Right lower leg', 'Right calf');
  await expect(getChip(page)).toHaveText(/Offline – will sync/);
  await getChip(page).click();
  await expect(page.getByRole('dialog', { name: 'Sync' }).getByText('Right calf')).toBeVisible();
  await captureScreen(page, 'sync-offline');

  await page.context().setOffline(false);

  await expect(getChip(page)).toHaveText(/Synced/);
  await second.dev.suspendApp(0);
  await expect(second.page.getByText('Right calf').filter({ visible: true }).first()).toBeVisible();
});

test('the chip names each server fault, and leaving the account keeps the records', async ({
  page,
  dev,
}) => {
  const statusSheet = page.getByRole('dialog', { name: 'Sync', exact: true });
  await clickButton(page, 'Sync off');
  await captureScreen(page, 'sync-introduction');
  await clickButton(page, 'Set up sync');
  await captureScreen(page, 'sync-server');
  await signIn(page, 'Dr. Jonas Lindqvist');
  const recoveryKey = await saveRecoveryKey(page);
  await clickButton(page, 'Back');
  await expect(getChip(page)).toHaveText(/Synced/);
  await getChip(page).click();

  await test.step('a slow server keeps the changes waiting', async () => {
    await dev.setServerFault('timeout');
    await dev.loadSampleData(['Marta Nowak']);
    await expect(statusSheet.getByRole('progressbar')).toBeVisible();
    await captureScreen(page, 'sync-syncing');
  });

  await test.step('a full account', async () => {
    await dev.setServerFault('full');
    await dev.suspendApp(0);
    await expect(getChip(page)).toHaveText(/Cloud storage full/);
    await captureScreen(page, 'sync-storage-full');
  });

  await test.step('refused items sync after Retry', async () => {
    await dev.setServerFault('refuse');
    await dev.suspendApp(0);
    await expect(statusSheet.getByText('Refused by the server')).toHaveCount(3);
    await expect(getChip(page)).toHaveText(/Sync error/);
    await captureScreen(page, 'sync-refused');
    await dev.setServerFault('none');
    await clickButton(statusSheet, 'Retry');
    await expect(getChip(page)).toHaveText(/Synced/);
  });

  await test.step('an expired session asks to sign in', async () => {
    await dev.expireSessions();
    await dev.suspendApp(0);
    await expect(getChip(page)).toHaveText(/Sign in to sync/);
    await captureScreen(page, 'sync-signed-out');
    await clickButton(statusSheet, 'Sign in');
    await signIn(page, 'Dr. Jonas Lindqvist');
    await expect(getChip(page)).toHaveText(/Synced/);
  });

  await test.step('the recovery key is shown after authentication', async () => {
    await clickButton(statusSheet, 'Sync settings');
    await captureScreen(page, 'sync-settings');
    await clickButton(page, 'Recovery key');
    await dev.updateSimulation({ unlockOutcome: 'failed' });
    await clickButton(page, 'Show recovery key');
    await expect(page.getByText('The key stays hidden')).toBeVisible();
    await captureScreen(page, 'recovery-key-hidden');
    await dev.updateSimulation({ unlockOutcome: 'success' });
    await clickButton(page, 'Show recovery key');
    await expect(page.getByTestId('recovery-key')).toHaveText(recoveryKey);
    await captureScreen(page, 'recovery-key');
    await clickButton(page, 'Back');
  });

  await test.step('after deleting the cloud copy, signing in asks before uploading', async () => {
    await clickButton(page, 'Delete cloud copy');
    await captureScreen(page, 'sync-delete-cloud-copy');
    await clickButton(page.getByRole('alertdialog'), 'Delete');
    await clickButton(page, 'Set up sync');
    await signIn(page, 'Dr. Jonas Lindqvist');
    await expect(page.getByText('1 patient and 1 photo or video would be uploaded.')).toBeVisible();
    await captureScreen(page, 'sync-switch-account');
    await clickButton(page, 'Upload to this account');
    await expect
      .poll(() => dev.executeQuery('select sync_state from media_items'))
      .toEqual([['synced']]);
  });
});
