import type { Locator, Page } from '@playwright/test';

import { chooseTags } from './capture';
import { chooseFiles } from './files';

export async function openImport(page: Page, patientName: string): Promise<Locator> {
  await page.getByRole('button', { name: new RegExp(`^${patientName}`) }).click();
  await page.getByRole('button', { name: 'Import', exact: true }).first().click();
  return page.getByRole('dialog', { name: 'Import' });
}

export function pickImportFiles(page: Page, contentsByName: Record<string, Buffer>): Promise<void> {
  return chooseFiles(
    page,
    () => page.getByRole('button', { name: 'Choose photos and videos' }).click(),
    Object.entries(contentsByName).map(([name, buffer]) => ({
      name,
      buffer,
      mimeType: 'application/octet-stream',
    })),
  );
}

/** Presses Import, which first asks for the tags, and presses it again. */
export async function confirmImport(page: Page): Promise<void> {
  const importButton = page.getByRole('dialog').getByRole('button', { name: /^Import \d/ });
  await importButton.click();
  await chooseTags(page);
  await importButton.click();
}
