import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { getBoundingBox, type Point } from '../src/models/geometry';
import { captureScreen, expect, readPixels, test, type Pixels } from './support';
import { getButton, openCompare } from './support/comparisons';
import {
  COLOR_OF_A,
  COLOR_OF_B,
  containsColor,
  exportFile,
  isSameColor,
  paintPhotos,
  PATCH_COLOR,
  readPdf,
  redactPatch,
} from './support/exports';
import { drawSignature } from './support/signature';

const PATIENT_NAME = 'Anders Lindqvist';
const IDENTIFIERS = /Anders|Lindqvist|1967|19-0256/i;

async function openExport(page: Page): Promise<void> {
  await openCompare(page, PATIENT_NAME);
  await getButton(page, 'Export').click();
}

async function toggleSwitch(page: Page, name: string): Promise<void> {
  await page.getByRole('dialog').getByRole('switch', { name }).click();
}

async function exportPixels(page: Page): Promise<Pixels> {
  return readPixels((await exportFile(page, 'PNG')).bytes);
}

/** Returns the first and last pixel of each row in which the images differ. */
function findDifferences(left: Pixels, right: Pixels): Point[] {
  const columns = Array.from({ length: left.width }, (_, x) => x);
  return Array.from({ length: left.height }, (_, y) => {
    const xs = columns.filter((x) => !isSameColor(left.getColor(x, y), right.getColor(x, y)));
    return [...xs.slice(0, 1), ...xs.slice(-1)].map((x) => ({ x, y }));
  }).flat();
}

test.beforeEach(({ dev }) => dev.loadSampleData([PATIENT_NAME]));

test('acceptance 8: a free export has the watermark at 8% of its width, and a subscribed one has none', async ({
  page,
  dev,
  device,
}) => {
  await paintPhotos(device);
  await openExport(page);
  const freeExport = await exportPixels(page);

  await dev.setSubscription('active');
  await expect(getButton(page, /^Remove the watermark/)).toBeHidden();
  const subscribedExport = await exportPixels(page);

  const { width, height } = freeExport;
  const watermark = getBoundingBox(findDifferences(freeExport, subscribedExport));
  expect(width).toBe(2400);
  expect(watermark.width + 1).toBe(0.08 * width);
  expect(width - (watermark.x + watermark.width + 1)).toBe(0.02 * width);
  expect(Math.abs(height - (watermark.y + watermark.height + 1) - 0.02 * width)).toBeLessThan(2);
  const colorBehindWatermark = subscribedExport.getColor(watermark.x + 96, watermark.y + 96);
  expect(isSameColor(colorBehindWatermark, COLOR_OF_B)).toBe(true);
});

test('a slider at 30% exports 30% of A', async ({ page, device }) => {
  await paintPhotos(device);
  await openCompare(page, PATIENT_NAME);
  for (let step = 0; step < 4; step++)
    await page.getByRole('slider', { name: 'Divider' }).press('ArrowLeft');
  await getButton(page, 'Export').click();

  const { width, height, getColor } = await exportPixels(page);

  const row = Array.from({ length: width }, (_, x) => getColor(x, 0.7 * height));
  expect(row.filter((color) => isSameColor(color, COLOR_OF_A)).length / width).toBeCloseTo(0.3);
  expect(row.findIndex((color) => isSameColor(color, COLOR_OF_B)) / width).toBeCloseTo(0.3);
});

test('an overlay exports the blend of both photos', async ({ page, device }) => {
  await paintPhotos(device);
  await openExport(page);
  await page.getByRole('radio', { name: 'Overlay' }).click();

  const { width, height, getColor } = await exportPixels(page);

  expect(isSameColor(getColor(width / 2, height / 2), [230, 130, 50])).toBe(true);
});

test('a PNG has no metadata and a neutral name, also with patient details on', async ({ page }) => {
  await openExport(page);
  await toggleSwitch(page, 'Patient details');
  await captureScreen(page, 'export');

  const { fileName, bytes } = await exportFile(page, 'PNG');

  const { exif, xmp, iptc, comments } = await sharp(bytes).metadata();
  expect([exif, xmp, iptc, comments].filter(Boolean)).toEqual([]);
  expect(fileName).toMatch(/^sameframe-comparison-[\d-]+\.png$/);
});

test('a PDF contains both photos, and prints markup in a name as typed', async ({
  page,
  dev,
  device,
}) => {
  await paintPhotos(device);
  await dev.executeQuery(`update locations set name = ? where name = 'Upper back'`, [`<b>&"'`]);
  await device.relaunch();
  await openExport(page);
  await page.getByRole('radio', { name: 'Side by side' }).click();
  await toggleSwitch(page, 'Patient details');

  const { pageCount, text, images } = await readPdf((await exportFile(page, 'PDF')).bytes);

  expect(pageCount).toBe(1);
  expect(text).toContain(`<b>&"'`);
  expect(text).toContain(PATIENT_NAME);
  expect(
    images.map((image) => [COLOR_OF_A, COLOR_OF_B].every((color) => containsColor(image, color))),
  ).toEqual([true]);
});

test('no image of a PDF holds redacted pixels, even with annotations off', async ({
  page,
  dev,
  device,
}) => {
  async function hasPatchInPdf(): Promise<boolean[]> {
    await openExport(page);
    await toggleSwitch(page, 'Annotations');
    const { images } = await readPdf((await exportFile(page, 'PDF')).bytes);
    return images.map((image) => containsColor(image, PATCH_COLOR));
  }
  await paintPhotos(device);
  expect(await hasPatchInPdf()).toEqual([true]);

  await redactPatch(dev);
  await device.relaunch();

  expect(await hasPatchInPdf()).toEqual([false]);
});

test('publication needs consent, recorded on the spot, and prints no identifier', async ({
  page,
}) => {
  await openExport(page);
  await toggleSwitch(page, 'Patient details');
  await page.getByRole('radio', { name: 'Publication' }).click();
  await expect(getButton(page, 'Record consent')).toBeVisible();
  await expect(getButton(page, 'Export PNG')).toBeDisabled();
  await captureScreen(page, 'export-consent-missing');

  await getButton(page, 'Record consent').click();
  await drawSignature(page);
  await getButton(page, 'Save').click();
  const { fileName, bytes } = await exportFile(page, 'PDF');

  const { text, metadata } = await readPdf(bytes);
  expect(text).toContain('Upper back');
  expect([fileName, text, metadata].join()).not.toMatch(IDENTIFIERS);
});

test('a full disk is reported in the sheet', async ({ page, dev }) => {
  await openExport(page);
  await dev.updateSimulation({ freeByteCount: 0 });

  await getButton(page, 'Export PNG').click();

  await expect(page.getByRole('alert')).toContainText('out of space', { timeout: 120_000 });
  await captureScreen(page, 'export-failed');
});

test('the lock covers an open Export sheet when the timeout passes', async ({ page, dev }) => {
  await getButton(page, 'Settings').click();
  await page.getByRole('switch', { name: 'App lock' }).click();
  await expect(getButton(page, 'Lock after, 1 minute')).toBeVisible();
  await getButton(page, 'Back').click();
  await openExport(page);
  await toggleSwitch(page, 'Patient details');
  await expect(page.getByRole('dialog').getByText(PATIENT_NAME)).toBeVisible();
  await dev.updateSimulation({ unlockOutcome: 'failed' });

  await dev.suspendApp(120_000);

  await expect(page.getByRole('heading', { name: 'Sameframe is locked' })).toBeVisible();
  await expect(page.getByRole('dialog', { name: 'Export' })).toHaveCount(0);
  await expect(page.locator('img')).toHaveCount(0);
  expect(await page.content()).not.toContain(PATIENT_NAME);
});
