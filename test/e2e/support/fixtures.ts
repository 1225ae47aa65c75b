import { test as baseTest, expect } from '@playwright/test';

import { AppDriver } from '../../../dev/automation/app-driver';

/** Gives each test a fresh install, and fails it on a console error or warning. */
export const test = baseTest.extend<{ app: AppDriver }>({
  app: async ({ page }, runTest, testInfo) => {
    const app = await AppDriver.start(page, process.env.METRO_URL);
    await runTest(app);
    if (testInfo.errors.length > 0) {
      await page.screenshot({ path: testInfo.outputPath('failure.png') });
    }
    await app.stop();
    expect(app.consoleProblems).toEqual([]);
  },
});
