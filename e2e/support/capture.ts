import type { Page } from '@playwright/test';

import { expect } from './fixtures';

/** Opens Capture from the Patients list. */
export async function openCapture(page: Page, patientName: string): Promise<void> {
  await page.getByRole('button', { name: new RegExp(`^${patientName}`) }).click();
  await page.getByRole('button', { name: 'Capture', exact: true }).first().click();
}

/** Answers Capture's question for a patient without photos. */
export async function chooseTags(
  page: Page,
  location = 'Left forearm',
  procedure = 'Excision',
): Promise<void> {
  await page
    .getByRole('dialog', { name: 'Location' })
    .getByRole('radio', { name: location, exact: true })
    .click();
  await page
    .getByRole('dialog', { name: 'Procedure' })
    .getByRole('radio', { name: procedure, exact: true })
    .click();
}

/** Answers Capture's question for a patient with photos. */
export async function confirmTags(page: Page): Promise<void> {
  await page
    .getByRole('dialog', { name: 'Before you start' })
    .getByRole('button', { name: 'Start' })
    .click();
}

export async function pressShutter(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Take photo' }).click();
}

/** Takes the session's first photo and waits until it is saved. */
export async function takeFirstPhoto(page: Page): Promise<void> {
  await pressShutter(page);
  await expect(page.getByRole('button', { name: 'Open last photo' })).toBeVisible();
}
