import type { Page } from '@playwright/test';

import {
  captureScreen,
  chooseTags,
  expect,
  getSamplePhotoPath,
  type Device,
  openCapture,
  pressShutter,
  test,
  VIEWPORTS,
} from './support';

/** Covers saving or aligning five photos on a loaded machine. */
const PROCESSING_TIMEOUT_MS = 180_000;

const FACE_VIEWS = ['Frontal', 'Right oblique', 'Left oblique', 'Right profile', 'Left profile'];

async function startSeries(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: 'Series', exact: true }).click();
  await page.getByRole('radio', { name: new RegExp(`^${name},`) }).click();
}

/** Points the camera at a sample photo, served from disk because the test's browser is offline. */
async function showScene({ page, dev }: Device, cameraScene: string): Promise<void> {
  await page
    .context()
    .route(new RegExp(cameraScene), (route) =>
      route.fulfill({ path: getSamplePhotoPath(cameraScene) }),
    );
  await dev.updateSimulation({ cameraSource: 'simulated', cameraScene });
}

test('a series advances, skips, retakes and names what is missing', async ({ page, dev }) => {
  await dev.loadSampleData(['Case 0417']);
  await openCapture(page, 'Case 0417');
  await chooseTags(page);
  await startSeries(page, 'Wound or lesion');

  await pressShutter(page);
  await expect(page.getByText('Close-up · 2 of 3')).toBeVisible();
  await captureScreen(page, 'capture-series');
  await page.getByRole('button', { name: 'Skip' }).click();
  await pressShutter(page);
  await expect(page.getByText('1 view not taken')).toBeVisible();
  await page.getByRole('button', { name: 'Overview, taken, retake' }).click();
  await pressShutter(page);
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('alertdialog', { name: '1 view is missing' })).toContainText(
    'Close-up',
  );
  await captureScreen(page, 'capture-series-missing');
  expect(
    await dev.executeQuery(
      'select view_name, deleted_at is not null from media_items order by captured_at',
    ),
  ).toEqual([
    ['Overview', 1],
    ['Detail', 0],
    ['Overview', 0],
  ]);
});

test('adds, reorders and deletes a series of one’s own', async ({ page, dev }) => {
  await dev.loadSampleData(['Case 0417']);
  await openCapture(page, 'Case 0417');
  await chooseTags(page);
  await page.getByRole('button', { name: 'Series', exact: true }).click();
  await captureScreen(page, 'capture-series-picker');
  await page.getByRole('button', { name: 'Add or edit series' }).click();

  await page.getByRole('button', { name: 'Add series' }).click();
  await page.getByRole('textbox', { name: 'Name', exact: true }).fill('Hands');
  await page.getByRole('textbox', { name: 'View 1' }).fill('Palms');
  await page.getByRole('button', { name: 'Add view' }).click();
  await page.getByRole('textbox', { name: 'View 2' }).fill('Backs');
  await page.getByRole('button', { name: 'Move view 2 up' }).click();
  await captureScreen(page, 'series-form');
  await page.getByRole('button', { name: 'Save' }).click();
  const row = page.getByRole('button', { name: 'Hands, Backs · Palms' });
  await expect(row).toBeVisible();
  await captureScreen(page, 'series-settings');

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await startSeries(page, 'Hands');
  await expect(page.getByText('Backs · 1 of 2')).toBeVisible();

  await page.getByRole('button', { name: 'Series', exact: true }).click();
  await page.getByRole('button', { name: 'Add or edit series' }).click();
  await row.click();
  await page.getByRole('button', { name: 'Delete series' }).click();
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();
  await expect(row).toBeHidden();
});

test.describe('a follow-up', () => {
  test.use({ viewport: VIEWPORTS.phone });

  test('captures five views and saves five aligned pairs in at most 8 taps, offline', async ({
    page,
    dev,
    device,
  }) => {
    await dev.loadSampleData(['Sofia Marchetti']);
    await page.getByRole('button', { name: /^Sofia Marchetti/ }).click();
    const taps = await page.evaluateHandle(() => {
      const counter = { count: 0 };
      document.addEventListener('pointerdown', () => counter.count++, { capture: true });
      return counter;
    });
    await page.context().setOffline(true);

    await page.getByRole('button', { name: 'Repeat visit' }).click();
    for (const [index, viewName] of FACE_VIEWS.entries()) {
      await showScene(device, `face-0-${viewName.toLowerCase().replace(' ', '-')}`);
      await expect(page.getByText(`${viewName} · ${index + 1} of 5`)).toBeVisible();
      await expect(page.getByTestId('ghost')).toBeVisible();
      if (index === 2) await captureScreen(page, 'capture-repeat-visit');
      await pressShutter(page);
      await expect(page.getByRole('button', { name: `${viewName}, taken, retake` })).toBeVisible();
    }
    await page.getByRole('button', { name: 'Done' }).click();
    await page.getByRole('button', { name: 'Save all' }).click({ timeout: PROCESSING_TIMEOUT_MS });

    await expect(page.getByText('5 comparisons saved', { exact: true })).toBeVisible({
      timeout: PROCESSING_TIMEOUT_MS,
    });
    expect(await taps.evaluate((counter) => counter.count)).toBeLessThanOrEqual(8);
    const pairs = await dev.executeQuery(`
      select a.view_name, b.view_name, a.visit_id <> b.visit_id from comparisons
      join media_items as a on a.id = media_a_id join media_items as b on b.id = media_b_id
      order by b.captured_at`);
    expect(pairs).toEqual(FACE_VIEWS.map((viewName) => [viewName, viewName, 1]));
  });
});
