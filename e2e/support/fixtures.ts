import { test as baseTest, expect } from '@playwright/test';

import type { Simulation } from '../../dev/browser/simulation';
import type { Device } from './device';
import { launchDevice } from './device';

interface Fixtures {
  /** Option: the simulated device's state at its first launch. */
  simulation: Partial<Simulation>;
  /** Option: matches the page errors and console errors that a test provokes on purpose. */
  expectedErrors: RegExp | null;
  /** The app, freshly installed and open in `page`. */
  device: Device;
  dev: Device['dev'];
  /** Installs and opens the app in another browser context. */
  launchSecondDevice: () => Promise<Device>;
}

function expectNoErrors({ errors }: Device, expectedErrors: RegExp | null): void {
  const unexpectedErrors = errors.filter((error) => !expectedErrors?.test(error));
  expect(unexpectedErrors, 'page errors and console errors').toEqual([]);
}

export const test = baseTest.extend<Fixtures>({
  simulation: [{}, { option: true }],
  expectedErrors: [null, { option: true }],

  device: [
    async ({ page, simulation, expectedErrors }, provide) => {
      const device = await launchDevice(page, simulation);
      await provide(device);
      expectNoErrors(device, expectedErrors);
    },
    { auto: true },
  ],

  dev: ({ device }, provide) => provide(device.dev),

  async launchSecondDevice({ browser, simulation, expectedErrors }, provide) {
    const devices: Device[] = [];
    await provide(async () => {
      const context = await browser.newContext();
      const device = await launchDevice(await context.newPage(), simulation);
      devices.push(device);
      return device;
    });
    for (const device of devices) {
      await device.page.context().close();
      expectNoErrors(device, expectedErrors);
    }
  },
});

export { expect };
