import type { Locator, Page } from '@playwright/test';

import { captureScreen, dragWithin, expect, getBounds, test, VIEWPORTS } from './support';

function getPhoto(page: Page, position: string): Locator {
  return page.getByRole('img', { name: `Photo ${position},` });
}

function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByTestId('media-viewer').getByRole('button', { name, exact: true });
}

async function getPhotoWidth(page: Page): Promise<number> {
  return Math.round((await getBounds(page.getByTestId('viewer-photo'))).width);
}

test.beforeEach(async ({ page, dev }) => {
  await dev.loadSampleData(['Chiara Bellini', 'Case 0417']);
  await page.getByRole('button', { name: /^Chiara Bellini/ }).click();
  await page
    .getByRole('button', { name: /^Photo, .*Close-up/ })
    .nth(1)
    .click();
  await expect(getPhoto(page, '5 of 9')).toBeVisible();
});

test('pages, zooms, hides its controls and closes by gestures', async ({ page }) => {
  await captureScreen(page, 'viewer');
  const pager = page.getByTestId('media-pager');
  await dragWithin(pager, { x: 0.8, y: 0.5 }, { x: 0.3, y: 0.5 });
  await expect(getPhoto(page, '6 of 9')).toBeVisible();
  await getButton(page, /^Show photo 2,/).click();
  await expect(getPhoto(page, '2 of 9')).toBeInViewport({ ratio: 0.99 });

  const width = await getPhotoWidth(page);
  await pager.dblclick();
  await expect.poll(() => getPhotoWidth(page)).toBeCloseTo(2 * width, -1);
  await dragWithin(pager, { x: 0.8, y: 0.5 }, { x: 0.3, y: 0.5 });
  await expect(getPhoto(page, '2 of 9')).toBeVisible();
  await pager.dblclick();
  await expect.poll(() => getPhotoWidth(page)).toBe(width);

  await pager.click();
  await expect(getButton(page, 'Back')).toBeHidden();
  await captureScreen(page, 'viewer-controls-hidden');
  await dragWithin(pager, { x: 0.5, y: 0.3 }, { x: 0.5, y: 0.8 });
  await expect(page.getByTestId('media-viewer')).toBeHidden();
});

test('edits all five details of a photo', async ({ page, dev }) => {
  await getButton(page, /^Location,/).click();
  await page.getByRole('radio', { name: 'Right forearm' }).click();
  await getButton(page, /^Procedure,/).click();
  await page.getByRole('radio', { name: 'Mole monitoring' }).click();
  await getButton(page, /^Captured,/).click();
  await page.getByLabel('Date', { exact: true }).fill('2020-03-01');
  await page.getByLabel('Time', { exact: true }).fill('09:15');
  await captureScreen(page, 'viewer-capture-time');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await getButton(page, /^Visit,/).click();
  await page.getByRole('radio', { name: 'First visit' }).click();

  await expect(page.getByRole('region', { name: 'Details' })).toContainText(
    /Right forearm.*Mole monitoring.*1 Mar 2020 at 09:15/,
  );
  await expect(getPhoto(page, '6 of 9')).toBeVisible();

  await getButton(page, /^Patient,/).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /^Case 0417/ })
    .click();
  await expect(getPhoto(page, '6 of 8')).toBeVisible();
  expect(await dev.executeQuery('select count(distinct patient_id) from media_items')).toEqual([
    [2],
  ]);
});

test('rotates a sideways photo', async ({ page }) => {
  await getButton(page, 'Rotate').click();

  await expect
    .poll(async () => {
      const { width, height } = await getBounds(page.getByTestId('viewer-photo'));
      return width / height;
    })
    .toBeCloseTo(3 / 4);
});

test('opens the details as a sheet on a phone', async ({ page }) => {
  await page.setViewportSize(VIEWPORTS.phone);

  await getButton(page, 'Details').click();

  await expect(page.getByRole('dialog', { name: 'Details' })).toContainText('On this device');
  await captureScreen(page, 'viewer-details');
});
