import type { Page } from '@playwright/test';
import { strFromU8, unzipSync, type Unzipped } from 'fflate';

import { captureScreen, expect, readDownload, test } from './support';
import { getButton } from './support/comparisons';
import {
  COLOR_OF_A,
  containsColor,
  paintPhotos,
  PATCH_COLOR,
  readPdf,
  redactPatch,
} from './support/exports';

async function openRecordSheet(page: Page, patientName: string): Promise<void> {
  await getButton(page, new RegExp(`^${patientName}`)).click();
  await getButton(page, 'Patient actions').click();
  await page.getByRole('menuitem', { name: 'Export record' }).click();
  await expect(page.getByText('The originals are not redacted')).toBeVisible();
}

async function exportRecord(page: Page): Promise<Unzipped> {
  return unzipSync((await readDownload(page, () => getButton(page, 'Export ZIP').click())).bytes);
}

function getEntry(entries: Unzipped, name: string): Uint8Array {
  const bytes = entries[name];
  if (!bytes) throw new Error(`The archive has no entry ${name}`);
  return bytes;
}

test('the ZIP holds every original byte for byte, the PDF and the manifest', async ({
  page,
  dev,
}) => {
  await dev.loadSampleData(['Chiara Bellini']);
  await openRecordSheet(page, 'Chiara Bellini');
  await captureScreen(page, 'patient-record');

  const entries = await exportRecord(page);

  const { items }: { items: { id: string; path: string }[] } = JSON.parse(
    strFromU8(getEntry(entries, 'manifest.json')),
  );
  expect(items).toHaveLength(9);
  expect(Object.keys(entries)).toEqual([
    'manifest.json',
    'visits.pdf',
    ...items.map((item) => item.path),
  ]);
  for (const { id, path } of items) {
    const [row] = await dev.executeQuery('select file_uri from media_items where id = ?', [id]);
    const original = Buffer.from(await dev.readFileAsBase64(String(row?.[0])), 'base64');
    expect(original.equals(getEntry(entries, path)), path).toBe(true);
  }
  const { text, images } = await readPdf(getEntry(entries, 'visits.pdf'));
  expect(text).toMatch(/Chiara Bellini.*First visit.*Left forearm.*Day 84.*Consent/s);
  expect(images).toHaveLength(9);
});

test('the pictures in the PDF hold no redacted pixels', async ({ page, dev, device }) => {
  await dev.loadSampleData(['Anders Lindqvist']);
  await paintPhotos(device);
  await redactPatch(dev);
  await openRecordSheet(page, 'Anders Lindqvist');

  const { images } = await readPdf(getEntry(await exportRecord(page), 'visits.pdf'));

  expect(images.map((image) => containsColor(image, COLOR_OF_A))).toEqual([true, false]);
  expect(images.map((image) => containsColor(image, PATCH_COLOR))).toEqual([false, false]);
});

test('too little space is refused with the size that is needed', async ({ page, dev }) => {
  await dev.loadSampleData(['Anders Lindqvist']);
  await openRecordSheet(page, 'Anders Lindqvist');
  await dev.updateSimulation({ freeByteCount: 50_000 });

  await getButton(page, 'Export ZIP').click();

  await expect(page.getByRole('alert')).toContainText(/needs .*B, and this device has 50 KB free/);
  await captureScreen(page, 'patient-record-no-space');
});
