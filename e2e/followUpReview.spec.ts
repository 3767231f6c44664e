import { captureScreen, expect, pressShutter, readDownload, test, VIEWPORTS } from './support';
import { getButton } from './support/comparisons';

/** The last scene is not the view that is asked for, so its pair has no match. */
const SHOTS = [
  ['Frontal', 'face-0-frontal'],
  ['Right oblique', 'face-0-right-oblique'],
  ['Left oblique', 'face-0-left-oblique'],
  ['Right profile', 'face-0-right-profile'],
  ['Left profile', 'backMole-0-close-up'],
] as const;

test.use({ viewport: VIEWPORTS.portrait });

test('flags a pair without a match, and exports the others as one PDF', async ({ page, dev }) => {
  await dev.loadSampleData(['Sofia Marchetti']);
  await getButton(page, /^Sofia Marchetti/).click();
  await getButton(page, /^Repeat visit/).click();
  for (const [index, [viewName, cameraScene]] of SHOTS.entries()) {
    await dev.updateSimulation({ cameraSource: 'simulated', cameraScene });
    await expect(page.getByText(`${viewName} · ${index + 1} of 5`)).toBeVisible();
    await pressShutter(page);
    await expect(getButton(page, `${viewName}, taken, retake`)).toBeVisible();
  }

  await getButton(page, 'Done').click();

  await expect(page.getByText('4 of 5 aligned')).toBeVisible({ timeout: 90_000 });
  await expect(page.getByRole('checkbox', { name: /Left profile/ })).not.toBeChecked();
  await captureScreen(page, 'follow-up-review');

  await getButton(page, 'Export PDF').click();
  const sheet = page.getByRole('dialog');
  const file = await readDownload(page, () =>
    sheet.getByRole('button', { name: 'Export PDF' }).click(),
  );
  expect(file.fileName).toMatch(/\.pdf$/);
});
