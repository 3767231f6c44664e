import { captureScreen, expect, test } from './support';

async function openSetting(page, name) {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name }).click();
}

async function chooseTagAction(page, tagName, action) {
  await page.getByRole('button', { name: `Actions for ${tagName}` }).click();
  await page.getByRole('menuitem', { name: action }).click();
}

test('a location is added and renamed', async ({ page }) => {
  await openSetting(page, /^Locations/);
  await captureScreen(page, 'locations');
  await page.getByRole('button', { name: 'Add location' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Left temple');
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Rename Left temple' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Right temple');
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('button', { name: 'Rename Right temple' })).toBeVisible();
});

test('a duplicate name is refused beside the field', async ({ page }) => {
  await openSetting(page, /^Procedures/);
  await page.getByRole('button', { name: 'Rename Biopsy' }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill(' EXCISION');

  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText('“Excision” is already in the list.')).toBeVisible();
  await captureScreen(page, 'procedure-duplicate');
});

test('a procedure moves to the top', async ({ page }) => {
  await openSetting(page, /^Procedures/);

  await chooseTagAction(page, 'Biopsy', 'Move to top');

  await expect(page.getByRole('button', { name: /^Rename/ }).first()).toHaveText('Biopsy');
});

test('a procedure is archived and unarchived', async ({ page }) => {
  await openSetting(page, /^Procedures/);
  await page.getByRole('searchbox', { name: 'Search procedures' }).fill('wound');
  await chooseTagAction(page, 'Wound assessment', 'Archive');
  await expect(page.getByRole('heading', { name: 'Archived' })).toBeVisible();
  await captureScreen(page, 'procedures-archived');

  await page.getByRole('button', { name: 'Unarchive Wound assessment' }).click();

  await expect(page.getByRole('button', { name: 'Rename Wound assessment' })).toBeVisible();
});

test('the privacy page opens from Settings', async ({ page }) => {
  await openSetting(page, 'Your privacy');

  await expect(page.getByText('Sameframe collects nothing')).toBeVisible();
  await captureScreen(page, 'privacy');
});

test.describe('launch', () => {
  test('reports a storage failure', async ({ page, dev }) => {
    await dev.updateSimulation({ databaseFault: 'open' });

    await page.reload();

    await expect(page.getByText('Could not open your records')).toBeVisible();
    await captureScreen(page, 'launch-failure');
  });
});
