import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';

import { waitUntilSettled } from './settling';

const WCAG_AA_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

async function findViolations(page: Page): Promise<string[]> {
  // The app has no frames, so the legacy mode gives the same result without opening a second page.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(WCAG_AA_TAGS)
    // Keyboard scrolling belongs to the browser's scroll view, which a device does not use.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 300)}\n${failureSummary}`),
  );
}

/** Fails the test when axe finds a WCAG AA violation. The test continues, to report them all. */
export async function expectAccessible(page: Page, description = 'the screen'): Promise<void> {
  // An element that is still fading in has less contrast than it ends with.
  await waitUntilSettled(page);
  expect.soft(await findViolations(page), `axe violations on ${description}`).toEqual([]);
}
