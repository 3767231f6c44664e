import type { Locator, Page } from '@playwright/test';

import { captureScreen, expect, getPoint, test, VIEWPORTS } from './support';

function getPatientRow(page: Page, name: string): Locator {
  return page.getByRole('button', { name: `${name}, ` });
}

async function choosePatientAction(page: Page, label: string): Promise<void> {
  await page.getByRole('button', { name: 'Patient actions' }).click();
  await page.getByRole('menuitem', { name: label }).click();
}

test('acceptance 1: a fresh install is empty, and an added patient appears in the list', async ({
  page,
}) => {
  await expect(page.getByRole('heading', { name: 'No patients yet' })).toBeVisible();
  await captureScreen(page, 'patients-empty');

  await page.getByRole('button', { name: 'Add patient' }).last().click();
  await page.getByLabel('Name or code').fill('Chiara Bellini');
  await page.getByLabel('Record number').fill('20-4471');
  await page.getByRole('button', { name: 'Add date of birth' }).click();
  await page.getByLabel('Date of birth', { exact: true }).fill('1980-03-01');
  await page.getByLabel('Notes').fill('Keloid tendency. Allergic to adhesive dressings.');
  await captureScreen(page, 'patient-form');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(getPatientRow(page, 'Chiara Bellini')).toContainText('No visits yet');
  await expect(page.getByText('Born 1 Mar 1980 · Record 20-4471')).toBeVisible();
  await captureScreen(page, 'patient-detail-empty');
});

test('searches by name without accents and by record number without its hyphen', async ({
  page,
  dev,
}) => {
  await dev.loadSampleData();
  await expect(getPatientRow(page, 'Amara Okafor')).toBeVisible();
  await captureScreen(page, 'patients-list');
  const searchField = page.getByRole('searchbox', { name: 'Search patients' });

  await searchField.fill('jose');
  await expect(page.getByText('1 patient', { exact: true })).toBeVisible();
  await expect(getPatientRow(page, 'José Álvarez')).toBeVisible();

  await searchField.fill('204471');
  await expect(getPatientRow(page, 'Chiara Bellini')).toContainText('Record 20-4471');

  await searchField.fill('%');
  await expect(page.getByRole('heading', { name: 'No matching patients' })).toBeVisible();
  await captureScreen(page, 'patients-no-results');

  await searchField.fill('');
  await getPatientRow(page, 'Chiara Bellini').click();
  await expect(page.getByRole('button', { name: 'Repeat visit' })).toBeVisible();
  await captureScreen(page, 'patient-detail');
});

test('jumps through a long list with the index and reorders it from the menu', async ({
  page,
  dev,
}) => {
  await dev.executeQuery(`
    with recursive numbers(value) as (select 0 union all select value + 1 from numbers where value < 1299)
    insert into patients (id, updated_at, change_id, created_at, display_name)
    select 'patient-' || value, 0, 'seed', value, char(65 + value / 50) || printf('-%04d', value) from numbers`);
  await page.reload();
  await expect(getPatientRow(page, 'A-0000')).toBeVisible();

  const letter = await getPoint(page.getByLabel('Section index').getByText('T'));
  await page.mouse.click(letter.x, letter.y);
  await expect(getPatientRow(page, 'T-0950')).toBeInViewport();

  await page.getByRole('button', { name: 'Sort patients' }).click();
  await page.getByRole('menuitem', { name: 'Recently added' }).click();
  await expect(getPatientRow(page, 'Z-1299')).toBeInViewport();
});

test('asks before saving a second patient with the same record number', async ({ page, dev }) => {
  await dev.loadSampleData(['Case 0417']);
  await getPatientRow(page, 'Case 0417').click();
  await choosePatientAction(page, 'Edit patient');
  await page.getByLabel('Record number').fill('ab-12');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Record ab-12')).toBeVisible();

  await page.getByRole('button', { name: 'Add patient' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Enter a name or code.')).toBeVisible();
  await captureScreen(page, 'patient-form-error');
  await page.getByLabel('Name or code').fill('Marta Nowak');
  await page.getByLabel('Record number').fill('AB 12');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('alertdialog')).toContainText('Case 0417');
  await captureScreen(page, 'patient-form-duplicate');
  await page.getByRole('button', { name: 'Save anyway' }).click();
  await expect(getPatientRow(page, 'Marta Nowak')).toBeVisible();
});

test('adds a visit, but not one in the future', async ({ page, dev }) => {
  await dev.loadSampleData(['Case 0417']);
  await getPatientRow(page, 'Case 0417').click();
  await page.getByRole('button', { name: 'New visit' }).click();
  await page.getByLabel('Note', { exact: true }).fill('Referred by the family doctor.');
  await captureScreen(page, 'visit-form');

  await page.getByLabel('Date', { exact: true }).fill('2999-01-01');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Choose today or an earlier date.')).toBeVisible();

  await page.getByLabel('Date', { exact: true }).fill('2020-02-29');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('heading', { name: '29 February 2020' })).toBeVisible();
  await expect(getPatientRow(page, 'Case 0417')).toContainText('1 visit · 29 Feb 2020');
  await captureScreen(page, 'patient-detail-empty-visit');
});

test('keeps the open patient and a half-typed form through a rotation', async ({ page, dev }) => {
  await dev.loadSampleData(['Case 0417']);
  await getPatientRow(page, 'Case 0417').click();
  await choosePatientAction(page, 'Edit patient');
  const longName = 'عبد الرحمن بن محمد 山田太郎 👩🏽‍⚕️ '.padEnd(80, 'Wolfeschlegelsteinhausen');
  await page.getByLabel('Name or code').fill(longName);

  await page.setViewportSize(VIEWPORTS.portrait);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: longName })).toBeVisible();
  await captureScreen(page, 'patient-detail-long-name');
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getPatientRow(page, longName)).toBeVisible();
});

test.describe('on a phone', () => {
  test.use({ viewport: VIEWPORTS.phone });

  test('moves a patient to the trash and undoes it', async ({ page, dev }) => {
    await dev.loadSampleData(['Anders Lindqvist']);
    await getPatientRow(page, 'Anders Lindqvist').click();

    await choosePatientAction(page, 'Move to Trash');
    await expect(page.getByRole('heading', { name: 'No patients yet' })).toBeVisible();
    await page.getByRole('button', { name: 'Undo' }).click();

    await expect(getPatientRow(page, 'Anders Lindqvist')).toContainText('2 visits');
  });
});
