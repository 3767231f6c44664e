import type { Locator } from '@playwright/test';

import {
  confirmTags,
  countCommits,
  expect,
  getPoint,
  installCommitCounter,
  openCapture,
  test,
  waitUntilSettled,
} from './support';
import { getButton, openCompare } from './support/comparisons';

const PATIENT_NAME = 'Anders Lindqvist';
const DRAG_FRAME_COUNT = 60;

/** On a slow machine, each percent step of a slider can update its value for screen readers. */
const MAX_COMMIT_COUNT = DRAG_FRAME_COUNT / 4;

/** Presses the middle of `handle`, and counts the commits while it moves left by `distance`. */
async function countDragCommits(handle: Locator, distance: number): Promise<number> {
  const page = handle.page();
  const { x, y } = await getPoint(handle);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await waitUntilSettled(page);
  return countCommits(page, () => page.mouse.move(x - distance, y, { steps: DRAG_FRAME_COUNT }));
}

test.beforeEach(async ({ dev, device }) => {
  await dev.loadSampleData([PATIENT_NAME]);
  await installCommitCounter(device);
});

test('a drag of the ghost opacity causes no React commit per frame', async ({ page }) => {
  await openCapture(page, PATIENT_NAME);
  await confirmTags(page);
  await getButton(page, 'Reference').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Close-up/ })
    .first()
    .click();
  await waitUntilSettled(page);
  const slider = page.getByRole('slider', { name: 'Reference opacity' });

  const commitCount = await countDragCommits(slider, 12);

  await expect(slider).toHaveAttribute('aria-valuenow', /^4[1-7]$/);
  expect(commitCount).toBeLessThan(MAX_COMMIT_COUNT);
});

test('a drag of an align point causes no React commit per frame', async ({ page }) => {
  await openCompare(page, PATIENT_NAME);
  await getButton(page, 'Align').click();
  await waitUntilSettled(page);
  const handle = getButton(page, 'Point 1 on photo B');
  const startPoint = await getPoint(handle);

  const commitCount = await countDragCommits(handle, 60);

  expect((await getPoint(handle)).x).toBeLessThan(startPoint.x - 30);
  expect(commitCount).toBeLessThan(MAX_COMMIT_COUNT);
});

test('a covered grid does not mount the rows outside its viewport', async ({
  page,
  dev,
  device,
}) => {
  await dev.executeQuery(`
    create temp table copies as
    with recursive numbers(value) as (select 1 union all select value + 1 from numbers limit 100)
    select media_items.* from media_items, numbers`);
  await dev.executeQuery("update copies set id = 'copy-' || rowid");
  await dev.executeQuery('insert into media_items select * from copies');
  await device.relaunch();
  await getButton(page, new RegExp(`^${PATIENT_NAME}`)).click();

  await getButton(page, /^Photo, /)
    .first()
    .click();
  await expect(page.getByTestId('media-pager')).toBeVisible();
  await waitUntilSettled(page);

  expect(await page.locator('[aria-label^="Photo, "]').count()).toBeLessThan(100);
});

test('the list and the visit grid load only thumbnails', async ({ page, device }) => {
  const directories = new Set<string | undefined>();
  page.on('request', (request) => {
    const path = decodeURIComponent(request.url()).split('/app-files/')[1];
    if (path) directories.add(path.split('/')[0]);
  });
  await device.relaunch();

  await getButton(page, new RegExp(`^${PATIENT_NAME}`)).click();
  await expect(getButton(page, /^Photo, /).locator('img')).toHaveCount(2);
  await waitUntilSettled(page);

  expect([...directories]).toEqual(['thumbnails']);
});
