import type { Locator, Page } from '@playwright/test';

import {
  CAMERA_FEED_SCENE,
  captureScreen,
  chooseTags,
  confirmTags,
  expect,
  getBounds,
  getSamplePhotoPath,
  openCapture,
  pressShutter,
  readPixels,
  takeFirstPhoto,
  test,
  type Device,
  type Pixels,
} from './support';

/** Covers a queue of 20 shots on a loaded machine. */
const SAVE_TIMEOUT_MS = 240_000;

const ITEM_COUNT_QUERY = 'select count(*) from media_items where deleted_at is null';

async function expectItemCount(dev: Device['dev'], count: number): Promise<void> {
  await expect
    .poll(() => dev.executeQuery(ITEM_COUNT_QUERY), { timeout: SAVE_TIMEOUT_MS })
    .toEqual([[count]]);
}

async function chooseFirstReference(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Reference', exact: true }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Left forearm/ })
    .first()
    .click();
}

/**
 * Returns the mean colour difference on a grid of points that avoids the floating controls. The
 * fake camera brightens its feed, so a difference that all points share is left out.
 */
function measureDifference(left: Pixels, right: Pixels, { isMirrored = false } = {}): number {
  const getGreen = (pixels: Pixels, x: number, y: number) =>
    pixels.getColor(Math.floor(x * pixels.width), Math.floor(y * pixels.height))[1];
  const fractions = Array.from({ length: 40 }, (_, index) => 0.2 + index * 0.015);
  const differences = fractions.flatMap((x) =>
    fractions.map((y) => getGreen(left, x, y) - getGreen(right, isMirrored ? 1 - x : x, y)),
  );
  const getMean = (values: number[]) => values.reduce((sum, value) => sum + value) / values.length;
  const sharedDifference = getMean(differences);
  return getMean(differences.map((difference) => Math.abs(difference - sharedDifference)));
}

function expectSameHandedness(actual: Pixels, expected: Pixels): void {
  expect(measureDifference(actual, expected)).toBeLessThan(
    measureDifference(actual, expected, { isMirrored: true }) / 2,
  );
}

async function readScreenPixels(locator: Locator): Promise<Pixels> {
  return readPixels(await locator.screenshot());
}

test.describe('a patient without visits', () => {
  test.beforeEach(({ dev }) => dev.loadSampleData(['Case 0417']));

  test('acceptance 2: a photo creates a visit dated today and stays in app storage', async ({
    page,
    dev,
  }) => {
    const downloads: unknown[] = [];
    page.on('download', (download) => downloads.push(download));
    await openCapture(page, 'Case 0417');
    await expect(page.getByRole('dialog', { name: 'Location' })).toBeVisible();
    await captureScreen(page, 'capture-location-picker');
    await chooseTags(page);

    await takeFirstPhoto(page);

    const today = await page.evaluate(() => new Date().toLocaleDateString('sv'));
    const rows = await dev.executeQuery(`
      select date, locations.name, procedures.name, 3 * width = 4 * height, file_uri from media_items
      join visits on visits.id = visit_id
      join locations on locations.id = location_id
      join procedures on procedures.id = procedure_id`);
    expect(rows).toEqual([
      [today, 'Left forearm', 'Excision', 1, ...(await dev.listFiles('media'))],
    ]);
    expect(downloads).toEqual([]);
    await captureScreen(page, 'capture-photo');
    await page.getByRole('button', { name: 'Done' }).click();
    await expect(page.getByRole('button', { name: /^Case 0417.*1 visit/ })).toBeVisible();
  });

  test('saves 20 rapid shots into one visit', async ({ page, dev }) => {
    await openCapture(page, 'Case 0417');
    await chooseTags(page);

    await page.getByRole('button', { name: 'Take photo' }).click({ clickCount: 20 });
    await page.getByRole('button', { name: 'Close' }).click();

    await expectItemCount(dev, 20);
    expect(await dev.executeQuery('select count(*) from visits')).toEqual([[1]]);
    expect(await dev.listFiles('media')).toHaveLength(20);
  });

  test('stores a front-camera photo unmirrored, and mirrors its ghost like the preview', async ({
    page,
    dev,
  }) => {
    await openCapture(page, 'Case 0417');
    await chooseTags(page);
    await page.getByRole('button', { name: 'Use front camera' }).click();
    await expect(page.getByRole('button', { name: 'Use back camera' })).toBeVisible();
    await takeFirstPhoto(page);
    const frame = page.getByTestId('camera-frame');
    const preview = await readScreenPixels(frame);

    await chooseFirstReference(page);
    await page.getByRole('slider', { name: 'Reference opacity' }).press('End');
    await expect(page.getByTestId('ghost')).toHaveCSS('opacity', '1');
    await expect(page.getByTestId('ghost').locator('img')).toHaveJSProperty('complete', true);

    const [path = ''] = await dev.listFiles('media');
    const stored = await readPixels(Buffer.from(await dev.readFileAsBase64(path), 'base64'));
    expectSameHandedness(stored, await readPixels(getSamplePhotoPath(CAMERA_FEED_SCENE)));
    expectSameHandedness(await readScreenPixels(frame), preview);
  });

  test('keeps a photo that the database refuses, and saves it from another screen', async ({
    page,
    dev,
  }) => {
    await openCapture(page, 'Case 0417');
    await chooseTags(page);
    await dev.updateSimulation({ databaseFault: 'write' });

    await pressShutter(page);

    const notice = page.getByRole('dialog', { name: '1 photo not saved' });
    await expect(notice).toContainText('could not use its storage');
    await captureScreen(page, 'capture-save-failed');
    expect(await dev.listFiles('media')).toEqual([]);
    await notice.getByRole('button', { name: 'Later' }).click();
    await page.getByRole('button', { name: 'Done' }).click();
    await captureScreen(page, 'capture-unsaved-reminder');
    await dev.updateSimulation({ databaseFault: 'none' });
    await page.getByRole('button', { name: '1 photo not saved' }).click();
    await notice.getByRole('button', { name: 'Try again' }).click();
    await expectItemCount(dev, 1);
  });

  test('reports a full disk and keeps the earlier photo', async ({ page, dev }) => {
    await openCapture(page, 'Case 0417');
    await chooseTags(page);
    await takeFirstPhoto(page);
    await dev.updateSimulation({ freeByteCount: 0 });

    await pressShutter(page);

    await expect(page.getByRole('alertdialog')).toContainText('out of space');
    await expectItemCount(dev, 1);
    expect(await dev.listFiles('media')).toHaveLength(1);
  });

  test('explains a denied camera, and starts it on return from the settings', async ({
    page,
    dev,
  }) => {
    await dev.updateSimulation({ cameraPermission: 'undetermined', permissionAnswer: 'blocked' });
    await openCapture(page, 'Case 0417');
    await expect(page.getByText('Camera access is off')).toBeVisible();
    await captureScreen(page, 'capture-permission-denied');

    await page.getByRole('button', { name: 'Open Settings' }).click();
    expect(await dev.getSystemState()).toMatchObject({ settingsOpenCount: 1 });
    await dev.updateSimulation({ cameraPermission: 'granted' });
    await dev.suspendApp(1000);

    await expect(page.getByTestId('camera-frame')).toBeVisible();
  });

  test('records video without the microphone, and keeps a clip that the background interrupts', async ({
    page,
    dev,
  }) => {
    const videoQuery = "select count(*) from media_items where kind = 'video' and duration_sec > 0";
    await dev.updateSimulation({ microphonePermission: 'blocked' });
    await openCapture(page, 'Case 0417');
    await chooseTags(page);
    await page.getByRole('radio', { name: 'Video' }).click();

    await page.getByRole('button', { name: 'Start recording' }).click();
    await expect(page.getByRole('timer')).not.toHaveText('0:00');
    await expect(page.getByRole('button', { name: 'Use front camera' })).toBeDisabled();
    await captureScreen(page, 'capture-recording');
    await page.getByRole('button', { name: 'Stop recording' }).click();
    await expect.poll(() => dev.executeQuery(videoQuery)).toEqual([[1]]);

    await dev.updateSimulation({ freeByteCount: 150e6 });
    await page.getByRole('button', { name: 'Start recording' }).click();
    await expect(page.getByRole('alertdialog', { name: 'Storage is almost full' })).toBeVisible();
    await captureScreen(page, 'capture-low-space');
    await page.getByRole('button', { name: 'Record anyway' }).click();
    await expect(page.getByRole('timer')).toBeVisible();
    await dev.setLifecycleState('background');
    await expect.poll(() => dev.executeQuery(videoQuery)).toEqual([[2]]);
  });
});

test('acceptance 3: a reference appears as a ghost at 40%, and the slider changes it live', async ({
  page,
  dev,
}) => {
  await dev.loadSampleData(['Chiara Bellini']);
  await openCapture(page, 'Chiara Bellini');
  await expect(page.getByRole('button', { name: 'Location, Left forearm' })).toBeVisible();
  await captureScreen(page, 'capture-confirm-tags');
  await confirmTags(page);
  await page.getByRole('button', { name: 'Guide: None' }).click();
  await page.getByRole('menuitem', { name: 'Grid' }).click();
  await page.getByRole('button', { name: 'Reference', exact: true }).click();
  await captureScreen(page, 'capture-reference-picker');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Close-up/ })
    .first()
    .click();

  const ghost = page.getByTestId('ghost');
  await expect(ghost).toHaveCSS('opacity', '0.4');
  expect(await getBounds(ghost.locator('img'))).toEqual(
    await getBounds(page.getByTestId('camera-frame')),
  );
  await captureScreen(page, 'capture-ghost');

  const slider = await getBounds(page.getByRole('slider', { name: 'Reference opacity' }));
  await page.mouse.move(slider.x + slider.width * 0.4, slider.y + slider.height / 2);
  await page.mouse.down();
  await page.mouse.move(slider.x + slider.width, slider.y + slider.height / 2, { steps: 4 });
  await expect(ghost).toHaveCSS('opacity', '1');
});

test.describe('at the free cap', () => {
  test.beforeEach(({ dev }) => dev.fillLibrary(50));

  test('acceptance 4: the shutter opens the Paywall and saves nothing', async ({ page, dev }) => {
    await openCapture(page, 'Zoe Whitfield');
    await confirmTags(page);
    await expect(page.getByText('No free captures left')).toBeVisible();

    await pressShutter(page);

    await expect(page.getByRole('dialog', { name: 'Sameframe Pro' })).toBeVisible();
    await expectItemCount(dev, 50);
  });

  test('acceptance 5: moving one item to the trash makes room for one capture', async ({
    page,
    dev,
  }) => {
    await page.getByRole('button', { name: /^Zoe Whitfield/ }).click();
    await page
      .getByRole('button', { name: /^Photo/ })
      .first()
      .click();
    await page.getByRole('button', { name: /Move to trash/i }).click();
    await expectItemCount(dev, 49);
    await page.getByRole('button', { name: /^(Back|Close)$/ }).click();
    await page.getByRole('button', { name: 'Capture', exact: true }).click();
    await confirmTags(page);
    await expect(page.getByText('1 free capture left')).toBeVisible();
    await captureScreen(page, 'capture-near-cap');

    await takeFirstPhoto(page);

    await expectItemCount(dev, 50);
  });
});
