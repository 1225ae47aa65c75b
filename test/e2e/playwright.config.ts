import { defineConfig } from '@playwright/test';

import { getChromiumLaunchOptions } from '../../dev/automation/chromium';
import { DEFAULT_VIEWPORT_NAME, PHONE_VIEWPORTS } from '../../dev/automation/phone-viewports';

export default defineConfig({
  globalSetup: './support/global-setup.ts',
  outputDir: '../../test-results',
  reporter: 'list',
  // FFmpeg already uses every core.
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 120_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: PHONE_VIEWPORTS[DEFAULT_VIEWPORT_NAME].size,
    actionTimeout: 60_000,
  },
});
