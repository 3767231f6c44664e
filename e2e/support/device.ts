import type { Page } from '@playwright/test';

import type { Simulation } from '../../dev/browser/simulation';
import { SIMULATION_STORAGE_KEY } from '../../dev/browser/simulation';
import type { BrowserControls, DevControls } from '../../dev/controls';

type Controls = DevControls & BrowserControls;

/** The controls of `window.sameframeDev`, called from the test process. */
type RemoteControls = {
  [Name in keyof Controls]: (
    ...parameters: Parameters<Controls[Name]>
  ) => Promise<Awaited<ReturnType<Controls[Name]>>>;
};

/** One installation of the app, with storage of its own. */
export interface Device {
  page: Page;
  dev: RemoteControls;
  /** Uncaught exceptions and console errors so far. */
  errors: string[];
  /** Restarts the app with its stored data and waits for its database to open. */
  relaunch(): Promise<void>;
}

const TEST_SIMULATION: Partial<Simulation> = { isPanelVisible: false, unlockOutcome: 'success' };

/** Chromium logs every refused or offline request, which the app handles. */
const FAILED_REQUEST_MESSAGE = /^Failed to load resource/;

function createRemoteControls(page: Page): RemoteControls {
  return new Proxy({} as RemoteControls, {
    get:
      (_, name: keyof Controls) =>
      (...parameters: unknown[]) =>
        page.evaluate(
          (call) => Reflect.apply(window.sameframeDev[call.name], undefined, call.parameters),
          { name, parameters },
        ),
  });
}

function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.stack || error.message));
  page.on('console', (message) => {
    if (message.type() === 'error' && !FAILED_REQUEST_MESSAGE.test(message.text())) {
      errors.push(message.text());
    }
  });
  return errors;
}

export async function launchDevice(page: Page, simulation: Partial<Simulation>): Promise<Device> {
  const errors = collectErrors(page);
  const dev = createRemoteControls(page);

  async function launchApp(): Promise<void> {
    await page.goto('/');
    await page
      .waitForFunction(() => window.sameframeDev?.isLaunched())
      .catch((cause: unknown) => {
        throw new Error(`The app did not launch. Page errors:\n${errors.join('\n')}`, { cause });
      });
  }

  await page.addInitScript(
    ({ key, state }) => {
      if (location.protocol === 'http:' && !localStorage.getItem(key)) {
        localStorage.setItem(key, JSON.stringify({ state, version: 0 }));
      }
    },
    { key: SIMULATION_STORAGE_KEY, state: { ...TEST_SIMULATION, ...simulation } },
  );
  await launchApp();
  return { page, dev, errors, relaunch: launchApp };
}
