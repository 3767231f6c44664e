import type { Page } from '@playwright/test';

import { getAnnotationId } from '../src/models/derivedIds';
import {
  captureScreen,
  countCommits,
  dragPointer,
  expect,
  getBounds,
  getPoint,
  installCommitCounter,
  readPixels,
  test,
  VIEWPORTS,
} from './support';
import { getButton, openCompare } from './support/comparisons';

const DRAG_FRAME_COUNT = 60;

async function dragDivider(page: Page, fraction: number): Promise<void> {
  const grip = await getPoint(page.getByRole('slider', { name: 'Divider' }));
  const { x } = await getPoint(page.getByTestId('comparison'), { x: fraction, y: 0 });
  await dragPointer(page, grip, { x, y: grip.y });
}

/** Returns the colors along a row of the comparison, one for each percent of its width. */
async function readColorRow(page: Page): Promise<string[]> {
  const { width, height, getColor } = await readPixels(
    await page.getByTestId('comparison').screenshot(),
  );
  return Array.from({ length: 100 }, (_, percent) =>
    JSON.stringify(getColor(Math.floor(((percent + 0.5) / 100) * width), Math.floor(height / 2))),
  );
}

test('acceptance 6: the divider at 30% shows 30% of A, and reopens there', async ({
  page,
  dev,
}) => {
  await dev.loadSampleData(['Anders Lindqvist']);
  await openCompare(page, 'Anders Lindqvist');
  const divider = page.getByRole('slider', { name: 'Divider' });
  await divider.press('End');
  const colorsOfA = await readColorRow(page);
  await divider.press('Home');
  const colorsOfB = await readColorRow(page);
  for (let step = 0; step < 10; step += 1) await divider.press('ArrowRight');
  const expectedColors = [...colorsOfA.slice(0, 30), ...colorsOfB.slice(30)];

  await dragDivider(page, 0.3);

  expect(colorsOfA).not.toEqual(colorsOfB);
  await expect.poll(() => readColorRow(page)).toEqual(expectedColors);

  await getButton(page, 'Save comparison').click();
  await expect(page.getByText('Comparison saved')).toBeVisible();
  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'Comparisons' }).click();
  await captureScreen(page, 'comparisons-list');
  await getButton(page, /^Open comparison/).click();

  await expect(divider).toHaveAttribute('aria-valuenow', '30');
  await expect.poll(() => readColorRow(page)).toEqual(expectedColors);
});

test('shows the default pair in every mode, and changes it from the sidebar', async ({
  page,
  dev,
}) => {
  await dev.loadSampleData(['Chiara Bellini']);
  await openCompare(page, 'Chiara Bellini');
  await expect(page.getByText(/84 days later/)).toBeVisible();
  await captureScreen(page, 'compare-slider');
  await getButton(page, 'Overlay').click();
  await expect(page.getByRole('slider', { name: 'Opacity' })).toHaveAttribute(
    'aria-valuenow',
    '50',
  );
  await captureScreen(page, 'compare-overlay');
  await getButton(page, 'Side by side').click();
  await captureScreen(page, 'compare-side-by-side');

  await getButton(page, /Day 14$/).click();
  await expect(page.getByText(/14 days later/)).toBeVisible();

  await getButton(page, /photo A$/).click();
  await expect(page.getByText('Choose two different photos.')).toBeVisible();

  await getButton(page, 'Swap A and B').click();
  await expect(page.getByText(/14 days earlier/)).toBeVisible();
});

test('a redaction stays opaque in overlay mode', async ({ page, dev }) => {
  await dev.loadSampleData(['Anders Lindqvist']);
  const layers = [
    {
      type: 'redaction',
      points: [
        { x: 0, y: 0 },
        { x: 400, y: 900 },
      ],
      color: '#000000',
      width: 2,
    },
  ];
  const [row] = await dev.executeQuery('select id from media_items order by captured_at desc');
  const mediaId = String(row?.[0]);
  await dev.executeQuery(
    `insert or replace into annotations (id, updated_at, change_id, media_id, layers) values (?, 0, 'test', ?, ?)`,
    [getAnnotationId(mediaId), mediaId, JSON.stringify(layers)],
  );
  await openCompare(page, 'Anders Lindqvist');

  await getButton(page, 'Overlay').click();

  await expect.poll(async () => (await readColorRow(page))[10]).toBe('[0,0,0]');
});

test('zooms both panes together', async ({ page, dev }) => {
  await dev.loadSampleData(['Anders Lindqvist']);
  await openCompare(page, 'Anders Lindqvist');
  await getButton(page, 'Side by side').click();
  const { width } = await getBounds(page.getByTestId('photo-b'));
  const { x, y } = await getPoint(page.getByTestId('photo-a'));

  await page.mouse.dblclick(x, y);

  await expect
    .poll(async () => (await getBounds(page.getByTestId('photo-b'))).width / width)
    .toBeCloseTo(2);
});

test('a drag of the divider causes no React commit per frame', async ({ page, dev, device }) => {
  await dev.loadSampleData(['Anders Lindqvist']);
  await installCommitCounter(device);
  await openCompare(page, 'Anders Lindqvist');
  const divider = page.getByRole('slider', { name: 'Divider' });
  const grip = await getPoint(divider);
  const { x } = await getPoint(page.getByTestId('comparison'), { x: 0.45, y: 0 });
  await page.mouse.move(grip.x, grip.y);
  await page.mouse.down();

  const commitCount = await countCommits(page, () =>
    page.mouse.move(x, grip.y, { steps: DRAG_FRAME_COUNT }),
  );

  await expect(divider).toHaveAttribute('aria-valuenow', '45');
  // On a slow machine, each of the five percent steps can update the value for screen readers.
  expect(commitCount).toBeLessThan(DRAG_FRAME_COUNT / 4);
});

test('a deleted comparison comes back with Undo', async ({ page, dev }) => {
  await dev.loadSampleData(['Anders Lindqvist']);
  await openCompare(page, 'Anders Lindqvist');
  await getButton(page, 'Save comparison').click();
  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: 'Comparisons' }).click();
  await getButton(page, /^Options for the comparison/).click();
  await page.getByRole('menuitem', { name: 'Delete comparison' }).click();
  await expect(page.getByText('No saved comparisons')).toBeVisible();

  await getButton(page, 'Undo').click();

  await expect(getButton(page, /^Open comparison/)).toBeVisible();
});

test('explains that one photo cannot be compared', async ({ page, dev }) => {
  await dev.loadSampleData(['Marta Nowak']);
  await getButton(page, /^Marta Nowak/).click();
  await page.getByRole('radio', { name: 'Comparisons' }).click();
  await captureScreen(page, 'comparisons-empty');

  await getButton(page, 'Compare photos').click();

  await expect(page.getByText('Two photos are needed')).toBeVisible();
  await captureScreen(page, 'compare-one-photo');
});

test.describe('on a phone', () => {
  test.use({ viewport: VIEWPORTS.phone });

  test('picks a photo from a sheet', async ({ page, dev }) => {
    await dev.loadSampleData(['Hana Sato']);
    await openCompare(page, 'Hana Sato');
    await getButton(page, /^Photo B/).click();
    const sheet = page.getByRole('dialog', { name: 'Choose photo B' });
    await captureScreen(page, 'compare-picker');
    const middlePhoto = sheet.getByRole('button', { name: /Day \d+$/ });
    const [date] = (await middlePhoto.innerText()).split('\n');

    await middlePhoto.click();

    await expect(sheet).toBeHidden();
    await expect(getButton(page, `Photo B, ${date}`)).toBeVisible();
  });
});
