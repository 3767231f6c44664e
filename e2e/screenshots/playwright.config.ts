import path from 'node:path';

import { defineConfig } from '@playwright/test';

import testConfig from '../../playwright.config';

// The workers inherit this environment, and `captureScreen` saves files when the variable is set.
process.env.SCREENSHOT_DIRECTORY ||= path.resolve(__dirname, '../../screenshots');

export default defineConfig({
  ...testConfig,
  timeout: 15 * 60_000,
  globalTeardown: require.resolve('./writeIndexPage'),
});
