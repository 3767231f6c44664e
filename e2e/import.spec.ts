import { readFileSync } from 'node:fs';

import {
  createJpeg,
  createJpegClaimingSize,
  EXIF_ORIENTATIONS,
  readQuadrants,
  UPRIGHT_QUADRANTS,
} from '../test/media/imageFixtures';
import { CLIP_PATH } from '../test/media/movieFixtures';
import {
  captureScreen,
  confirmImport,
  confirmTags,
  expect,
  openImport,
  pickImportFiles,
  readDownload,
  test,
} from './support';

const ITEM_DATES_QUERY = `
  select kind, date from media_items join visits on visits.id = visit_id order by date`;

test('files items by date, asks for a missing date and names each skipped file', async ({
  page,
  dev,
}) => {
  await dev.loadSampleData(['Case 0417']);
  const sheet = await openImport(page, 'Case 0417');
  await expect(sheet).toContainText('room for 50 more items');
  await captureScreen(page, 'import-start');
  const datedPhoto = await createJpeg({ exif: { DateTimeOriginal: '2021:04:11 15:47:53' } });

  await pickImportFiles(page, {
    'IMG_0001.jpg': datedPhoto,
    'IMG_0001 copy.jpg': datedPhoto,
    'Scan.jpg': await createJpeg(),
    'Gait.mp4': readFileSync(CLIP_PATH),
    'Panorama.jpg': await createJpegClaimingSize({ width: 20_000, height: 6000 }),
    'Letter.jpg': Buffer.from('Not a photo'),
  });
  await sheet.getByLabel('Taken on').fill('2020-05-04');
  await captureScreen(page, 'import-review');
  await confirmImport(page);

  await expect(sheet).toContainText('2 photos and 1 video imported');
  await expect(sheet).toContainText(
    /IMG_0001 copy.jpg.*Chosen twice.*Panorama.jpg.*100 megapixels.*Letter.jpg.*damaged/,
  );
  await expect(sheet).toContainText('The originals are still in your photo library');
  await captureScreen(page, 'import-result');
  expect(await dev.executeQuery(ITEM_DATES_QUERY)).toEqual([
    ['photo', '2020-05-04'],
    ['photo', '2021-04-11'],
    ['video', '2024-03-09'],
  ]);
  await expect.poll(() => dev.listFiles('tmp')).toEqual([]);
});

test('says what does not fit the free plan, and offers the subscription', async ({ page, dev }) => {
  await dev.fillLibrary(49);
  const sheet = await openImport(page, 'Zoe Whitfield');
  await pickImportFiles(page, {
    'First.jpg': await createJpeg(),
    'Second.jpg': await createJpeg({ orientation: 3 }),
  });
  await expect(sheet).toContainText('room for 1 of these 2');
  await sheet.getByRole('switch', { name: 'Same date for all' }).click();
  await captureScreen(page, 'import-over-cap');

  await confirmImport(page);

  await expect(sheet).toContainText(/Second.jpg.*No room left on the free plan/);
  await sheet.getByRole('button', { name: 'See Sameframe Pro' }).click();
  await expect(page.getByRole('dialog', { name: 'Sameframe Pro' })).toBeVisible();
});

test('plays an imported video, which has lost its location', async ({ page, dev }) => {
  await dev.loadSampleData(['Case 0417']);
  const sheet = await openImport(page, 'Case 0417');
  await pickImportFiles(page, { 'Gait.mp4': readFileSync(CLIP_PATH) });
  await confirmImport(page);
  await sheet.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: /^Video, / }).click();
  const video = page.getByRole('group', { name: 'Video 1 of 1' }).locator('video');
  await expect(video).toHaveJSProperty('duration', 2);
  await video.press('Space');

  await expect(video).toHaveJSProperty('ended', true);
  await captureScreen(page, 'viewer-video');
  const [path = ''] = await dev.listFiles('media');
  expect(Buffer.from(await dev.readFileAsBase64(path), 'base64').includes('loci')).toBe(false);
});

test('shows all 8 EXIF orientations upright in thumbnail, viewer, export and ghost', async ({
  page,
  dev,
}) => {
  test.slow();
  await dev.loadSampleData(['Case 0417']);
  const sheet = await openImport(page, 'Case 0417');
  const entries = EXIF_ORIENTATIONS.map(async (orientation) => {
    const exif = { DateTimeOriginal: `2021:04:11 10:0${orientation}:00` };
    return [`${orientation}.jpg`, await createJpeg({ orientation, exif })];
  });
  await pickImportFiles(page, Object.fromEntries(await Promise.all(entries)));
  await confirmImport(page);
  await sheet.getByRole('button', { name: 'Done' }).click();
  const expectUpright = (description: string, readImage: () => Promise<Buffer>) =>
    expect
      .poll(async () => readQuadrants(await readImage()), description)
      .toEqual(UPRIGHT_QUADRANTS);

  for (const orientation of EXIF_ORIENTATIONS) {
    const tile = page.getByRole('button', { name: new RegExp(`^Photo, .* at 10:0${orientation}`) });
    await expectUpright(`thumbnail ${orientation}`, () => tile.locator('img').screenshot());
    await tile.click();
    await expectUpright(`viewer ${orientation}`, () =>
      page.getByTestId('viewer-photo').screenshot(),
    );
    await page.getByRole('button', { name: 'Share', exact: true }).click();
    const { bytes } = await readDownload(page, () =>
      page.getByRole('button', { name: 'Export PNG' }).click(),
    );
    expect(await readQuadrants(bytes), `export ${orientation}`).toEqual(UPRIGHT_QUADRANTS);
    await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }

  await dev.updateSimulation({ cameraSource: 'simulated' });
  await page.getByRole('button', { name: 'Capture', exact: true }).first().click();
  await confirmTags(page);
  for (const [index, orientation] of EXIF_ORIENTATIONS.entries()) {
    await page.getByRole('button', { name: 'Reference', exact: true }).click();
    await page
      .getByRole('dialog')
      .getByRole('button', { name: /Left forearm/ })
      .nth(index)
      .click();
    await page.getByRole('slider', { name: 'Reference opacity' }).press('End');
    await expectUpright(`ghost ${orientation}`, () => page.getByTestId('ghost').screenshot());
  }
});
