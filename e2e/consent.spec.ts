import { captureScreen, expect, test } from './support';
import { drawSignature } from './support/signature';

async function openConsent(page, dev) {
  await dev.loadSampleData(['Case 0417']);
  await page.getByRole('button', { name: /^Case 0417/ }).click();
  await page.getByRole('button', { name: 'No consent on file' }).click();
}

test('a signed consent shows in Patient detail', async ({ page, dev }) => {
  await openConsent(page, dev);
  await captureScreen(page, 'consent-empty');
  await page.getByRole('button', { name: 'Record consent' }).click();
  await page.getByRole('radio', { name: 'Teaching' }).click();
  await drawSignature(page);
  await captureScreen(page, 'consent-form');

  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Consent: Teaching' })).toBeVisible();
});

test('changing the scope needs a new signature', async ({ page, dev }) => {
  await openConsent(page, dev);
  await page.getByRole('button', { name: 'Record consent' }).click();
  await drawSignature(page);

  await page.getByRole('radio', { name: 'Publication' }).click();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByText('Sign in the box.')).toBeVisible();
});

test('a withdrawn consent stays in the history', async ({ page, dev }) => {
  await openConsent(page, dev);
  await page.getByRole('button', { name: 'Record consent' }).click();
  await drawSignature(page);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Current', { exact: true })).toBeVisible();
  await captureScreen(page, 'consent-history');

  await page.getByRole('button', { name: 'Withdraw consent' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Withdraw' }).click();
  await expect(page.getByText('Consent was withdrawn')).toBeVisible();
  await page.getByRole('button', { name: /^Care only/ }).click();

  await expect(page.getByRole('dialog').getByText('Withdrawn')).toBeVisible();
  await captureScreen(page, 'consent-detail');
});

test('the clinic edits its consent wording', async ({ page }) => {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Clinic and consent' }).click();
  await captureScreen(page, 'clinic');
  await page.getByRole('button', { name: /^Teaching/ }).click();
  await captureScreen(page, 'clinic-wording');

  await page.getByRole('textbox', { name: 'Wording' }).fill('I agree to teaching use.');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(
    page.getByRole('button', { name: 'Teaching, I agree to teaching use.' }),
  ).toBeVisible();
});
