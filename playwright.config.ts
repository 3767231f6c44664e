import { defineConfig } from '@playwright/test';

import { getDevPorts } from './dev/ports';
import { CHROMIUM_ARGUMENTS, findChromiumPath } from './dev/services/chromium';
import { CAMERA_FEED_PATH } from './e2e/support/cameraFeed';
import { APP_PORT, APP_URL, IS_APP_RUNNING } from './e2e/support/environment';
import { VIEWPORTS } from './e2e/support/viewports';

const MINUTE = 60_000;

/** The address bar's pages cost seconds in every new window. The list replaces Playwright's own. */
const DISABLED_CHROMIUM_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'AimEnabled',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

const appServer = {
  command: [
    'npx expo export --platform web --output-dir dist/web dev',
    // Sign-in returns to /oauth, which the static server answers only when that file exists.
    'cp dev/dist/web/index.html dev/dist/web/oauth.html',
    `npx expo serve dev/dist/web --port ${APP_PORT}`,
  ].join(' && '),
  url: APP_URL,
  cwd: __dirname,
  timeout: 15 * MINUTE,
};

const devServices = {
  command: 'node --import tsx e2e/support/startServices.ts',
  url: `http://127.0.0.1:${getDevPorts(APP_PORT).print}/health`,
  cwd: __dirname,
  timeout: 2 * MINUTE,
  reuseExistingServer: IS_APP_RUNNING,
  // SIGTERM lets the services drop their database.
  gracefulShutdown: { signal: 'SIGTERM', timeout: MINUTE } as const,
};

export default defineConfig({
  testDir: `${__dirname}/e2e`,
  testMatch: '**/*.spec.ts',
  outputDir: `${__dirname}/test-results`,
  globalSetup: require.resolve('./e2e/support/globalSetup'),
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  timeout: 5 * MINUTE,
  expect: { timeout: MINUTE / 2 },
  reporter: 'list',
  webServer: IS_APP_RUNNING ? [devServices] : [devServices, appServer],
  use: {
    baseURL: APP_URL,
    viewport: VIEWPORTS.tablet,
    locale: 'en-GB',
    // Closed sheets then leave the page at once, and axe never measures a fade.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: MINUTE,
    navigationTimeout: 3 * MINUTE,
    screenshot: 'only-on-failure',
    permissions: ['camera', 'microphone'],
    launchOptions: {
      executablePath: findChromiumPath(),
      args: [
        ...CHROMIUM_ARGUMENTS,
        // Emulating a GPU costs more CPU time than drawing without one.
        '--disable-gpu',
        `--disable-features=${DISABLED_CHROMIUM_FEATURES.join(',')}`,
        '--use-fake-device-for-media-stream=fps=5',
        `--use-file-for-fake-video-capture=${CAMERA_FEED_PATH}`,
      ],
    },
  },
});
