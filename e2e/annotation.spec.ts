import type { Locator, Page } from '@playwright/test';

import type { Point } from '../src/models/geometry';
import {
  captureScreen,
  dragPointer,
  expect,
  getBounds,
  getPoint,
  readDownload,
  readPixels,
  test,
  VIEWPORTS,
  waitUntilSettled,
} from './support';

/** The ruler's 0 and 50 mm marks, and the wound's left and right ends, in fractions of each photo. */
const WOUND_PHOTOS = [
  {
    zero: { x: 0.25, y: 0.75 },
    fifty: { x: 0.75, y: 0.75 },
    left: { x: 0.31, y: 0.41 },
    right: { x: 0.67, y: 0.41 },
  },
  {
    zero: { x: 0.255, y: 0.72 },
    fifty: { x: 0.774, y: 0.756 },
    left: { x: 0.39, y: 0.385 },
    right: { x: 0.655, y: 0.385 },
  },
  {
    zero: { x: 0.242, y: 0.79 },
    fifty: { x: 0.723, y: 0.745 },
    left: { x: 0.402, y: 0.435 },
    right: { x: 0.524, y: 0.435 },
  },
] as const;

function getPhoto(page: Page): Locator {
  return page.getByTestId('editor-photo');
}

function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

async function openProgress(page: Page, patientName = 'José Álvarez'): Promise<void> {
  await page.getByRole('button', { name: `${patientName}, ` }).click();
  await pressButton(page, 'Patient actions');
  await page.getByRole('menuitem', { name: 'Progress' }).click();
}

function openEditor(page: Page, photoIndex = 0): Promise<void> {
  return page.getByRole('button', { name: 'Measure photo' }).nth(photoIndex).click();
}

async function drawLayer(
  page: Page,
  tool: string,
  from: Point,
  ...waypoints: Point[]
): Promise<void> {
  await pressButton(page, tool);
  await waitUntilSettled(page);
  const points = await Promise.all(waypoints.map((point) => getPoint(getPhoto(page), point)));
  await dragPointer(page, await getPoint(getPhoto(page), from), ...points);
}

async function tapPhoto(page: Page, fraction: Point): Promise<void> {
  const { x, y } = await getPoint(getPhoto(page), fraction);
  await page.mouse.click(x, y);
}

async function enterText(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label }).fill(text);
  await pressButton(page, 'Apply');
}

function expectMarks(page: Page, text: string): Promise<void> {
  return expect(page.getByRole('img', { name: `Photo with ${text}`, exact: true })).toBeVisible();
}

/** Returns the number in the editor's first label that ends with `unit`. */
async function readMeasurement(page: Page, unit: 'mm' | 'mm²'): Promise<number> {
  return parseFloat(
    await getPhoto(page)
      .getByText(new RegExp(` ${unit}$`))
      .first()
      .innerText(),
  );
}

test.beforeEach(({ dev }) => dev.loadSampleData(['José Álvarez']));

test('draws with every tool, and shows the saved layers in the editor, the viewer and Compare', async ({
  page,
}) => {
  await openProgress(page);
  await openEditor(page);
  await captureScreen(page, 'annotation-empty');

  await drawLayer(page, 'Pen', { x: 0.06, y: 0.5 }, { x: 0.12, y: 0.6 }, { x: 0.2, y: 0.5 });
  await drawLayer(page, 'Ruler', { x: 0.31, y: 0.64 }, { x: 0.67, y: 0.64 });
  await pressButton(page, 'Blue');
  await drawLayer(page, 'Circle', { x: 0.79, y: 0.145 }, { x: 0.84, y: 0.145 });
  await drawLayer(page, 'Arrow', { x: 0.88, y: 0.5 }, { x: 0.7, y: 0.43 });
  await drawLayer(
    page,
    'Outline',
    { x: 0.37, y: 0.37 },
    { x: 0.52, y: 0.37 },
    { x: 0.46, y: 0.51 },
  );
  await drawLayer(page, 'Redact', { x: 0.05, y: 0.06 }, { x: 0.3, y: 0.16 });
  await pressButton(page, 'Text');
  await tapPhoto(page, { x: 0.97, y: 0.56 });
  await captureScreen(page, 'annotation-label');
  await enterText(page, 'Label text', 'Slough <b>&"\' 縫合');
  await expectMarks(page, '7 marks');
  await expect(getPhoto(page).getByText('mm')).toHaveCount(0);
  await captureScreen(page, 'annotation-editor');
  await pressButton(page, 'Done');

  await openEditor(page);
  await expectMarks(page, '7 marks');
  await pressButton(page, 'Layers');
  await captureScreen(page, 'annotation-layers');
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  const label = page.getByText('Slough <b>&"\' 縫合').filter({ visible: true }).first();
  await page.getByRole('button', { name: /^Photo, .*annotated$/ }).click();
  await expect(label).toBeVisible();
  await page.getByRole('button', { name: 'Compare with' }).click();
  await expect(page.getByTestId('photo-a').getByTestId('redaction').first()).toBeVisible();
  await expect(page.getByTestId('photo-a').getByText('Slough').first()).toBeVisible();
});

test('moves, restyles and deletes a layer, with undo and redo', async ({ page }) => {
  await openProgress(page);
  await openEditor(page);
  const circle = getPhoto(page).getByTestId('circle-stroke');
  await drawLayer(page, 'Circle', { x: 0.3, y: 0.3 }, { x: 0.4, y: 0.3 });

  await drawLayer(page, 'Select', { x: 0.2, y: 0.3 }, { x: 0.5, y: 0.5 });
  const target = await getPoint(getPhoto(page), { x: 0.6, y: 0.5 });
  await expect.poll(async () => Math.abs((await getPoint(circle)).x - target.x)).toBeLessThan(3);

  await pressButton(page, 'Green');
  await expect(circle).toHaveAttribute('stroke', '#34C759');
  await captureScreen(page, 'annotation-selected');
  await pressButton(page, 'Delete');
  await expectMarks(page, '0 marks');
  await pressButton(page, 'Undo');
  await pressButton(page, 'Undo');
  await expect(circle).toHaveAttribute('stroke', '#FFCC00');
  await pressButton(page, 'Redo');
  await expect(circle).toHaveAttribute('stroke', '#34C759');

  await pressButton(page, 'Close');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Discard' }).click();
  await openEditor(page);
  await expectMarks(page, '0 marks');
});

test('calibrates three visits and plots the wound in Progress', async ({ page }) => {
  await openProgress(page);
  await expect(page.getByRole('heading', { name: 'No length measured here yet' })).toBeVisible();
  await captureScreen(page, 'progress-unmeasured');

  for (const [index, { zero, fifty, left, right }] of WOUND_PHOTOS.entries()) {
    await openEditor(page, index);
    await drawLayer(page, 'Set scale', zero, fifty);
    await enterText(page, 'Distance in millimetres', ['50', '5,0 cm', '٥٠'][index] ?? '');
    await drawLayer(page, 'Ruler', left, right);
    await pressButton(page, 'Done');
  }

  await expect(
    page.getByRole('table', { name: 'Length at each visit' }).getByRole('row'),
  ).toHaveText([/Visit/, /(35\.\d|36(\.\d)?) mm/, /25(\.\d)? mm−(28|29|30)%/, /12\.\d mm−6[456]%/]);
  await captureScreen(page, 'progress-chart');
});

test('measures an area, refuses an ambiguous distance and drops the numbers with the scale', async ({
  page,
}) => {
  await openProgress(page);
  await openEditor(page);
  await drawLayer(page, 'Set scale', WOUND_PHOTOS[0].zero, WOUND_PHOTOS[0].fifty);
  await enterText(page, 'Distance in millimetres', '1,250');
  await expect(page.getByText('This could be a decimal or 1250.')).toBeVisible();
  await captureScreen(page, 'calibration-error');
  await enterText(page, 'Distance in millimetres', '50');
  await captureScreen(page, 'calibration-set');

  // The photo is 100 × 75 mm, so this rectangle is 40 × 22.5 mm.
  await drawLayer(
    page,
    'Outline',
    { x: 0.3, y: 0.25 },
    { x: 0.7, y: 0.25 },
    { x: 0.7, y: 0.55 },
    { x: 0.3, y: 0.55 },
  );
  expect(Math.abs((await readMeasurement(page, 'mm²')) - 900)).toBeLessThan(10);
  await captureScreen(page, 'annotation-measured');

  await pressButton(page, 'Scale');
  await pressButton(page, 'Remove scale');
  await expect(getPhoto(page).getByText('mm')).toHaveCount(0);
});

test('exports the layers of a rotated photo where they were drawn', async ({ page }) => {
  await page.getByRole('button', { name: 'José Álvarez, ' }).click();
  await page
    .getByRole('button', { name: /^Photo, / })
    .first()
    .click();
  await pressButton(page, 'Rotate');
  await pressButton(page, 'Annotate');
  await drawLayer(page, 'Redact', { x: 0.1, y: 0.1 }, { x: 0.4, y: 0.2 });
  await drawLayer(page, 'Arrow', { x: 0.5, y: 0.15 }, { x: 0.9, y: 0.15 });
  await pressButton(page, 'Text');
  await tapPhoto(page, { x: 0.6, y: 0.8 });
  await enterText(page, 'Label text', 'Granulating edge, measured again after debridement 縫合');
  await pressButton(page, 'Done');

  await pressButton(page, 'Share');
  const { bytes } = await readDownload(page, () => pressButton(page, 'Export PNG'));

  // The photo fills the picture below its header.
  const { width, height, getColor } = await readPixels(bytes);
  const y = height - 0.85 * ((4 / 3) * width);
  expect(getColor(0.25 * width, y)).toEqual([0, 0, 0]);
  expect(getColor(0.7 * width, y)).toEqual([255, 204, 0]);
});

test('shows the stroke and the magnifier while the finger is down', async ({ page }) => {
  await openProgress(page);
  await openEditor(page);
  await pressButton(page, 'Redact');
  const start = await getPoint(getPhoto(page), { x: 0.3, y: 0.4 });

  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.mouse.move(start.x + 200, start.y + 100, { steps: 10 });

  const box = getPhoto(page).getByTestId('dragged-layer').locator('path');
  await expect.poll(async () => (await getBounds(box)).width).toBeCloseTo(200, -1);
  await expect(page.getByTestId('magnifier')).toHaveCSS('opacity', '1');
  expect((await getPoint(page.getByTestId('magnifier'))).y).toBeLessThan(start.y + 50);
});

test.describe('on a phone', () => {
  test.use({ viewport: VIEWPORTS.phone });

  test('zooms with two fingers without drawing, then draws on the zoomed photo', async ({
    page,
  }) => {
    await openProgress(page);
    await openEditor(page);
    await pressButton(page, 'Redact');
    const center = await getPoint(getPhoto(page));
    const session = await page.context().newCDPSession(page);
    const dispatchTouch = (type: 'touchStart' | 'touchMove' | 'touchEnd', ...offsets: number[]) =>
      session.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: offsets.map((offset, id) => ({ id, x: center.x + offset, y: center.y })),
      });

    await dispatchTouch('touchStart', -20);
    await dispatchTouch('touchMove', -30);
    await dispatchTouch('touchStart', -30, 30);
    for (let offset = 40; offset <= 150; offset += 10)
      await dispatchTouch('touchMove', -offset, offset);
    await dispatchTouch('touchEnd');

    await expect(page.getByRole('button', { name: 'Fit' })).toBeVisible();
    await expectMarks(page, '0 marks');

    await dragPointer(page, center, { x: center.x + 100, y: center.y + 60 });
    await expectMarks(page, '1 mark');
    const pixels = await readPixels(await page.screenshot({ scale: 'css' }));
    const getRed = (offsetX: number) =>
      pixels.getColor(Math.round(center.x + offsetX), Math.round(center.y + 30))[0];
    expect([getRed(5), getRed(95)]).toEqual([0, 0]);
    expect(Math.min(getRed(-10), getRed(110))).toBeGreaterThan(100);
  });
});
