import { captureScreen, expect, test } from './support';

const MINUTE = 60_000;
const PATIENT_NAME = 'Anders Lindqvist';

const getLockTitle = (page) => page.getByRole('heading', { name: 'Sameframe is locked' });

test.beforeEach(async ({ page, dev }) => {
  await dev.loadSampleData([PATIENT_NAME]);
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(page.getByRole('button', { name: 'Lock after, 1 minute' })).toBeVisible();
});

test('acceptance 11: the app locks after its timeout, and a failed unlock keeps the data hidden', async ({
  page,
  dev,
}) => {
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await dev.updateSimulation({ unlockOutcome: 'failed' });

  await dev.suspendApp(2 * MINUTE);

  await expect(getLockTitle(page)).toBeVisible();
  await page.getByRole('button', { name: 'Unlock' }).click();
  await expect(page.getByRole('alert')).toContainText('could not confirm');
  expect(await page.content()).not.toContain(PATIENT_NAME);
  await captureScreen(page, 'lock-failed');
});

test('a longer timeout keeps the app unlocked', async ({ page, dev }) => {
  await page.getByRole('button', { name: /^Lock after/ }).click();
  await page.getByText('5 minutes', { exact: true }).click();
  await expect(page.getByRole('button', { name: 'Lock after, 5 minutes' })).toBeVisible();

  await dev.suspendApp(2 * MINUTE);

  await expect(page.getByTestId('privacy-cover')).toBeHidden();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await captureScreen(page, 'settings');
});

test('Lock now locks, and unlocking goes to Patients', async ({ page, dev }) => {
  await dev.updateSimulation({ securityLevel: 'passcode' });

  await page.getByRole('button', { name: 'Lock now' }).click();
  await expect(getLockTitle(page)).toBeVisible();
  await captureScreen(page, 'lock');
  await page.getByRole('button', { name: 'Unlock with passcode' }).click();

  await expect(page.getByRole('heading', { name: 'Patients', exact: true })).toBeVisible();
});

test('the app switcher shows a cover', async ({ page, dev }) => {
  await dev.setLifecycleState('inactive');

  await expect(page.getByTestId('privacy-cover')).toBeVisible();
  expect(await dev.getSystemState()).toMatchObject({ isScreenProtected: true });
});

test('the lock explains a removed device passcode', async ({ page, dev, device }) => {
  await dev.updateSimulation({ securityLevel: 'none' });

  await device.relaunch();

  await expect(page.getByText('This device has no passcode')).toBeVisible();
  await captureScreen(page, 'lock-passcode-removed');
});

test('an unfinished form is there again after the lock', async ({ page, dev }) => {
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Add patient' }).first().click();
  await page.getByRole('dialog').getByRole('textbox').first().fill('Noor Haddad');

  await dev.suspendApp(2 * MINUTE);
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.getByRole('button', { name: 'Add patient' }).first().click();

  await expect(page.getByRole('dialog').getByRole('textbox').first()).toHaveValue('Noor Haddad');
});
