import { expect, type Page } from '@playwright/test';

import { dragPointer, getPoint } from './gestures';

const SIGNATURE_FRACTIONS = [
  { x: 0.22, y: 0.2 },
  { x: 0.28, y: 0.75 },
  { x: 0.36, y: 0.45 },
  { x: 0.44, y: 0.7 },
  { x: 0.55, y: 0.4 },
  { x: 0.8, y: 0.6 },
];

/** Signs the open consent form. */
export async function drawSignature(page: Page): Promise<void> {
  const pad = page.getByRole('img', { name: /^Signature box/ });
  await pad.scrollIntoViewIfNeeded();
  const start = await getPoint(pad, { x: 0.15, y: 0.7 });
  const points = await Promise.all(SIGNATURE_FRACTIONS.map((fraction) => getPoint(pad, fraction)));
  await dragPointer(page, start, ...points);
  await expect(pad).toHaveAccessibleName('Signature box, signed');
}
