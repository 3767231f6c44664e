import type { Page } from '@playwright/test';

import type { Device } from './device';

declare global {
  interface Window {
    reactCommitCount: number;
  }
}

/** Relaunches the app with a React DevTools hook that counts commits, in any kind of build. */
export async function installCommitCounter(device: Device): Promise<void> {
  await device.page.addInitScript(() => {
    window.reactCommitCount = 0;
    Object.assign(window, {
      __REACT_DEVTOOLS_GLOBAL_HOOK__: {
        renderers: new Map(),
        supportsFiber: true,
        inject: () => 1,
        onCommitFiberRoot: () => (window.reactCommitCount += 1),
        onCommitFiberUnmount: () => undefined,
      },
    });
  });
  await device.relaunch();
}

/** Returns the number of React commits during `action`. Requires `installCommitCounter`. */
export async function countCommits(page: Page, action: () => Promise<void>): Promise<number> {
  const initialCount = await page.evaluate(() => window.reactCommitCount);
  if (!(initialCount > 0)) throw new Error('React has not reported to the commit counter');
  await action();
  return (await page.evaluate(() => window.reactCommitCount)) - initialCount;
}
