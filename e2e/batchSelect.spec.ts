import type { Page } from '@playwright/test';

import { captureScreen, expect, test } from './support';

const VISIT_SIZES_QUERY = `
  select count(media_items.id) from visits left join media_items on visit_id = visits.id
  group by visits.id order by date desc`;

async function chooseMenuItem(page: Page, buttonName: string, itemName: string): Promise<void> {
  await page.getByRole('button', { name: buttonName, exact: true }).click();
  await page.getByRole('menuitem', { name: itemName }).click();
}

test.beforeEach(async ({ page, dev }) => {
  await dev.loadSampleData(['Chiara Bellini', 'Case 0417']);
  await page.getByRole('button', { name: /^Chiara Bellini/ }).click();
});

test('acceptance 9: Select opens the Paywall when free, and moves three items in one step with the subscription', async ({
  page,
  dev,
}) => {
  await page.getByRole('button', { name: 'Select', exact: true }).click();
  const paywall = page.getByRole('dialog', { name: 'Sameframe Pro' });
  await expect(paywall).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(paywall).toBeHidden();

  await dev.setSubscription('active');
  await page.getByRole('button', { name: 'Select', exact: true }).click();
  for (const viewName of ['Overview', 'Close-up', 'Detail']) {
    await page.getByRole('checkbox', { name: viewName }).first().click();
  }
  await expect(page.getByText('3 selected')).toBeVisible();
  await captureScreen(page, 'batch-select');
  await chooseMenuItem(page, 'Move', 'To another visit');
  await captureScreen(page, 'visit-picker');
  await page.getByRole('radio', { name: 'First visit' }).click();

  await expect(page.getByText('3 items moved to another visit')).toBeVisible();
  expect(await dev.executeQuery(VISIT_SIZES_QUERY)).toEqual([[0], [3], [6]]);
});

test('moves a whole visit to another patient and undoes it', async ({ page, dev }) => {
  await dev.setSubscription('active');
  await page.getByRole('button', { name: 'Select', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Whole visit, Today' }).click();
  await chooseMenuItem(page, 'Move', 'To another patient');
  const pickerRow = page.getByRole('dialog').getByRole('button', { name: /^Case 0417/ });
  await expect(pickerRow).toBeVisible();
  await captureScreen(page, 'patient-picker');
  await pickerRow.click();
  await expect(page.getByRole('button', { name: 'Case 0417, 1 visit · Today' })).toBeVisible();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByRole('button', { name: 'Case 0417, No visits yet' })).toBeVisible();
  expect(await dev.executeQuery(VISIT_SIZES_QUERY)).toEqual([[3], [3], [3]]);
});

test('retags items and then filters by their new location', async ({ page, dev }) => {
  await dev.setSubscription('active');
  await page.getByRole('button', { name: 'Select', exact: true }).click();
  await page.getByRole('checkbox', { name: 'Whole visit, Today' }).click();
  await chooseMenuItem(page, 'Retag', 'Change location');
  await page.getByRole('radio', { name: 'Scalp' }).click();
  await expect(page.getByText('Location changed for 3 items')).toBeVisible();

  await chooseMenuItem(page, 'All locations', 'Scalp');

  await expect(page.getByRole('button', { name: /^Photo, Scalp/ })).toHaveCount(3);
  await expect(page.getByRole('button', { name: /^Photo, Left forearm/ })).toHaveCount(0);
  await captureScreen(page, 'patient-detail-filtered');
});
