import type { Locator, Page } from '@playwright/test';

import type { Point, Rectangle } from '../../src/models/geometry';
import { waitUntilSettled } from './settling';

const DRAG_STEP_COUNT = 12;

export async function getBounds(locator: Locator): Promise<Rectangle> {
  await locator.waitFor();
  const bounds = await locator.boundingBox();
  if (!bounds) {
    throw new Error(`${locator} has no bounding box`);
  }
  return bounds;
}

/** Converts fractions of the element's width and height to page coordinates. */
export async function getPoint(
  locator: Locator,
  fraction: Point = { x: 0.5, y: 0.5 },
): Promise<Point> {
  const { x, y, width, height } = await getBounds(locator);
  return { x: x + fraction.x * width, y: y + fraction.y * height };
}

/** Presses at `from`, moves through every point of `waypoints` and releases. */
export async function dragPointer(page: Page, from: Point, ...waypoints: Point[]): Promise<void> {
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  for (const { x, y } of waypoints) {
    await page.mouse.move(x, y, { steps: DRAG_STEP_COUNT });
  }
  await page.mouse.up();
}

/** Drags between two positions given as fractions of the element's width and height. */
export async function dragWithin(locator: Locator, from: Point, to: Point): Promise<void> {
  await waitUntilSettled(locator.page());
  await dragPointer(locator.page(), await getPoint(locator, from), await getPoint(locator, to));
}
