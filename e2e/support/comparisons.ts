import { expect, type Locator, type Page } from '@playwright/test';

import type { Point } from '../../src/models/geometry';
import { dragPointer, getPoint } from './gestures';
import { waitUntilSettled } from './settling';

export function getButton(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

/** From the patient list, opens Compare on the patient's default pair. */
export async function openCompare(page: Page, patientName: string): Promise<void> {
  await getButton(page, new RegExp(`^${patientName}`)).click();
  await getButton(page, 'Compare').click();
  await expect(page.getByTestId('comparison')).toBeVisible();
  await waitUntilSettled(page);
}

/** In Align mode, drags a point to a position given as fractions of its photo. */
export async function dragAlignPoint(
  page: Page,
  side: 'a' | 'b',
  pointNumber: 1 | 2,
  target: Point,
): Promise<void> {
  const handle = getButton(page, `Point ${pointNumber} on photo ${side.toUpperCase()}`);
  await dragPointer(
    page,
    await getPoint(handle),
    await getPoint(page.getByTestId(`align-pane-${side}`), target),
  );
}
