import { captureScreen, expect, test } from './support';

const DAY = 86_400_000;

async function trashPatient(page, name) {
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
  await page.getByRole('button', { name: 'Patient actions' }).click();
  await page.getByRole('menuitem', { name: 'Move to Trash' }).click();
  await expect(page.getByRole('status')).toContainText(`${name} moved to Trash`);
}

async function trashFirstPhoto(page) {
  await page
    .getByRole('button', { name: /^Photo, / })
    .first()
    .click();
  await page.getByRole('button', { name: 'Move to Trash' }).click();
  await expect(page.getByRole('status')).toContainText('moved to Trash');
  await page.getByRole('button', { name: 'Back', exact: true }).click();
}

const openTrash = (page) => page.getByRole('button', { name: 'Trash', exact: true }).click();

test('acceptance 10: an item trashed 31 days ago is gone after a relaunch, with its comparisons', async ({
  page,
  dev,
  device,
}) => {
  await dev.loadSampleData(['Anders Lindqvist']);
  await page.getByRole('button', { name: /^Anders Lindqvist/ }).click();
  await page.getByRole('button', { name: 'Compare', exact: true }).click();
  await page.getByRole('button', { name: 'Save comparison' }).click();
  await expect.poll(() => dev.executeQuery('select count(*) from comparisons')).toEqual([[1]]);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await trashFirstPhoto(page);

  await dev.advanceClock(31 * DAY);
  await device.relaunch();

  await openTrash(page);
  await expect(page.getByText('Trash is empty')).toBeVisible();
  expect(await dev.executeQuery('select count(*) from comparisons')).toEqual([[0]]);
  expect(await dev.listFiles('media')).toHaveLength(1);
  expect(await dev.listFiles('thumbnails')).toHaveLength(1);
  await captureScreen(page, 'trash-empty');
});

test('expired items are purged on resume', async ({ page, dev }) => {
  await dev.loadSampleData(['Marta Nowak']);
  await trashPatient(page, 'Marta Nowak');

  await dev.suspendApp(31 * DAY);

  await expect.poll(() => dev.listFiles()).toEqual([]);
});

test('a patient is restored with their photos', async ({ page, dev }) => {
  await dev.loadSampleData(['Anders Lindqvist', 'Marta Nowak']);
  await trashPatient(page, 'Marta Nowak');
  await dev.advanceClock(28 * DAY);
  await page.getByRole('button', { name: /^Anders Lindqvist/ }).click();
  await trashFirstPhoto(page);
  await openTrash(page);
  await expect(page.getByText('2 days left')).toBeVisible();
  await captureScreen(page, 'trash');

  await page.getByRole('button', { name: /^Restore Marta Nowak/ }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(page.getByRole('button', { name: /^Marta Nowak, 1 visit/ })).toBeVisible();
});

test('deleting everything asks first, then erases the files', async ({ page, dev }) => {
  await dev.loadSampleData(['Marta Nowak']);
  await trashPatient(page, 'Marta Nowak');
  await openTrash(page);

  await page.getByRole('button', { name: 'Delete all' }).click();
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await captureScreen(page, 'trash-confirmation');
  await page.getByRole('alertdialog').getByRole('button', { name: 'Delete' }).click();

  await expect.poll(() => dev.listFiles()).toEqual([]);
});
