import path from 'node:path';

import type { Page } from '@playwright/test';

import { expectAccessible } from './accessibility';
import { waitUntilSettled } from './settling';
import { VIEWPORTS } from './viewports';

const COLOR_SCHEMES = ['light', 'dark'] as const;

/** `filter` is a comma-separated list of names; undefined selects every name. */
function isSelected(name: string, filter: string | undefined): boolean {
  return !filter || filter.split(',').includes(name);
}

async function saveScreenshots(page: Page, name: string, outputDirectory: string): Promise<void> {
  const originalViewport = page.viewportSize() ?? VIEWPORTS.tablet;
  const wasDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const sizes = Object.entries(VIEWPORTS).filter(([size]) =>
    isSelected(size, process.env.SCREENSHOT_SIZES),
  );
  const colorSchemes = COLOR_SCHEMES.filter((scheme) =>
    isSelected(scheme, process.env.SCREENSHOT_SCHEMES),
  );

  for (const [size, viewport] of sizes) {
    await page.setViewportSize(viewport);
    for (const colorScheme of colorSchemes) {
      await page.emulateMedia({ colorScheme });
      await waitUntilSettled(page);
      await page.screenshot({
        path: path.join(outputDirectory, `${name}.${size}.${colorScheme}.png`),
      });
    }
  }

  await page.setViewportSize(originalViewport);
  await page.emulateMedia({ colorScheme: wasDark ? 'dark' : 'light' });
  await waitUntilSettled(page);
}

/**
 * Marks a state worth looking at, and checks it with axe. When SCREENSHOT_DIRECTORY is set, it also
 * saves the state at every size in light and dark, as `<name>.<size>.<scheme>.png`.
 */
export async function captureScreen(page: Page, name: string): Promise<void> {
  await expectAccessible(page, name);
  if (process.env.SCREENSHOT_DIRECTORY) {
    await saveScreenshots(page, name, process.env.SCREENSHOT_DIRECTORY);
  }
}
