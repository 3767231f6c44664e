import sharp from 'sharp';

import type { SimilarityTransform } from '../src/models/geometry';
import { captureScreen, expect, getBounds, getPoint, getSamplePhotoPath, test } from './support';
import { dragAlignPoint, getButton, openCompare } from './support/comparisons';
import type { Device } from './support/device';

async function saveAndReadTransform({ page, dev }: Device): Promise<SimilarityTransform> {
  await getButton(page, 'Save comparison').click();
  await expect(page.getByText('Comparison saved')).toBeVisible();
  const [row] = await dev.executeQuery('select transform from comparisons');
  return JSON.parse(String(row?.[0]));
}

/** Gives the library's newest item the pixels of `image`. */
async function replaceNewestPhoto(device: Device, image: ReturnType<typeof sharp>): Promise<void> {
  const path = 'media/replacement.jpg';
  const { data, info } = await image.jpeg().toBuffer({ resolveWithObject: true });
  await device.page.evaluate(
    (file) =>
      window.sameframeDev
        .getContext()
        .platform.files.writeBytes(file.path, Uint8Array.from(file.bytes)),
    { path, bytes: [...data] },
  );
  await device.dev.executeQuery(
    `update media_items set file_uri = ?, thumb_uri = ?, width = ?, height = ?
      where captured_at = (select max(captured_at) from media_items)`,
    [path, path, info.width, info.height],
  );
  await device.relaunch();
}

test.beforeEach(({ dev }) => dev.loadSampleData(['Anders Lindqvist']));

test('acceptance 7: distances in a 1:2 ratio give a scale of 2, within the limits', async ({
  page,
  device,
}) => {
  await openCompare(page, 'Anders Lindqvist');
  await getButton(page, 'Align').click();
  await captureScreen(page, 'align');
  await dragAlignPoint(page, 'a', 1, { x: 0.2, y: 0.5 });
  await dragAlignPoint(page, 'a', 2, { x: 0.8, y: 0.5 });
  await dragAlignPoint(page, 'b', 1, { x: 0.35, y: 0.5 });

  await dragAlignPoint(page, 'b', 2, { x: 0.45, y: 0.5 });
  await expect(page.getByText('B is scaled ×4.00 (scale was clamped)')).toBeVisible();
  await captureScreen(page, 'align-clamped');

  await dragAlignPoint(page, 'b', 2, { x: 0.65, y: 0.5 });
  await getButton(page, 'Done').click();

  await expect(page.getByText('B is scaled ×2.00')).toBeVisible();
  const widthOfA = (await getBounds(page.getByTestId('photo-a'))).width;
  expect((await getBounds(page.getByTestId('photo-b'))).width / widthOfA).toBeCloseTo(2, 1);
  expect((await saveAndReadTransform(device)).scale).toBeCloseTo(2);
});

test('magnifies a dragged point, and refuses to drop it on the other one', async ({ page }) => {
  await openCompare(page, 'Anders Lindqvist');
  await getButton(page, 'Align').click();
  const first = await getPoint(getButton(page, 'Point 1 on photo B'));
  const second = await getPoint(getButton(page, 'Point 2 on photo B'));
  await page.mouse.move(first.x, first.y);
  await page.mouse.down();
  await page.mouse.move(second.x, second.y, { steps: 6 });
  await expect(page.getByTestId('align-pane-b').getByTestId('magnifier')).toHaveCSS('opacity', '1');
  await captureScreen(page, 'align-magnifier');

  await page.mouse.up();

  await expect(page.getByText('Keep the two points apart.')).toBeVisible();
  await expect.poll(() => getPoint(getButton(page, 'Point 1 on photo B'))).toEqual(first);
});

test('auto-aligns the sample photos, and the result can be adjusted and reset', async ({
  page,
}) => {
  await openCompare(page, 'Anders Lindqvist');

  await getButton(page, 'Auto-align').click();

  await expect(page.getByText('Photos aligned')).toBeVisible();
  await captureScreen(page, 'compare-aligned');
  await getButton(page, 'Align').click();
  const toolbar = page.getByRole('toolbar', { name: 'Alignment' });
  await expect(page.getByText('Not aligned yet')).toBeHidden();
  await toolbar.getByRole('button', { name: 'Reset' }).click();
  await expect(page.getByText('Not aligned yet')).toBeVisible();
});

test('offers manual alignment for unrelated photos', async ({ page, device }) => {
  await replaceNewestPhoto(device, sharp(getSamplePhotoPath('face-0-frontal')).resize(600));
  await openCompare(page, 'Anders Lindqvist');

  await getButton(page, 'Auto-align').click();

  await expect(page.getByRole('alertdialog', { name: 'No confident match' })).toBeVisible();
  await captureScreen(page, 'compare-no-match');
  await getButton(page, 'Align by hand').click();
  await expect(getButton(page, 'Point 1 on photo A')).toBeVisible();
});

test('compares and aligns a landscape and a smaller portrait photo without distortion', async ({
  page,
  device,
}) => {
  const source = sharp(getSamplePhotoPath('backMole-0-close-up'));
  const { width, height } = await source.metadata();
  const crop = { left: Math.round(width * 0.25), top: 0, width: height * 0.75, height };
  await replaceNewestPhoto(device, source.extract(crop).resize(450, 600));
  await openCompare(page, 'Anders Lindqvist');
  const unalignedB = await getBounds(page.getByTestId('photo-b'));
  expect(unalignedB.width / unalignedB.height).toBeCloseTo(0.75);
  await captureScreen(page, 'compare-mixed-orientations');

  await getButton(page, 'Auto-align').click();

  await expect(page.getByText('B is scaled ×0.75')).toBeVisible();
  const a = await getBounds(page.getByTestId('photo-a'));
  const b = await getBounds(page.getByTestId('photo-b'));
  expect(a.width / a.height).toBeCloseTo(width / height);
  expect(b.width / b.height).toBeCloseTo(0.75, 1);
  expect(b.height / a.height).toBeCloseTo(1, 1);
  expect((b.x - a.x) / a.width).toBeCloseTo(0.25);
});
