import {
  captureScreen,
  chooseFiles,
  expect,
  getSamplePhotoPath,
  readDownload,
  test,
} from './support';

const DAY = 86_400_000;

async function openBackupScreen(page) {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Backup/ }).click();
}

function chooseBackup(page, path) {
  return chooseFiles(
    page,
    () => page.getByRole('button', { name: 'Restore from a backup' }).click(),
    [path],
  );
}

/** Makes the first backup from the Backup screen. */
async function createFirstBackup(page) {
  await page.getByRole('button', { name: 'Back up now' }).click();
  const recoveryKey = await page.getByTestId('recovery-key').innerText();
  await page.getByRole('checkbox', { name: 'I have saved this key' }).click();
  await captureScreen(page, 'backup-save-key');
  const confirmButton = page.getByRole('dialog').getByRole('button', { name: 'Back up' });
  return { ...(await readDownload(page, () => confirmButton.click())), recoveryKey };
}

test('a backup restores on a fresh install, byte for byte', async ({
  page,
  dev,
  launchSecondDevice,
}) => {
  await dev.loadSampleData(['Marta Nowak']);
  await openBackupScreen(page);
  const backup = await createFirstBackup(page);
  const second = await launchSecondDevice();
  await openBackupScreen(second.page);
  await chooseBackup(second.page, backup.path);

  await second.page.getByRole('textbox', { name: 'Recovery key' }).fill(backup.recoveryKey);
  await captureScreen(second.page, 'backup-restore');
  await second.page.getByRole('button', { name: 'Restore', exact: true }).click();

  await expect(second.page.getByRole('status')).toContainText('Backup restored with 1 new item');
  const [path] = await dev.listFiles('media');
  expect(await second.dev.readFileAsBase64(path)).toBe(await dev.readFileAsBase64(path));
});

test('the reminder appears after a week and goes with a backup', async ({ page, dev }) => {
  await dev.loadSampleData(['Marta Nowak']);
  await dev.suspendApp(8 * DAY);
  const reminder = page.getByText('only on this device for over a week');
  await expect(reminder).toBeVisible();
  await captureScreen(page, 'backup-reminder');
  await page.getByRole('button', { name: 'Back up' }).click();

  await createFirstBackup(page);

  await expect(page.getByText(/^today at/)).toBeVisible();
  await captureScreen(page, 'backup');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Patients', exact: true })).toBeVisible();
  await expect(reminder).toBeHidden();
});

test('a file that is no backup is refused before the key is asked for', async ({ page }) => {
  await openBackupScreen(page);

  await chooseBackup(page, getSamplePhotoPath('backMole-0-close-up'));

  await expect(page.getByRole('alertdialog')).toContainText('not a Sameframe backup');
});
