import type { Browser, CDPSession, Page } from '@playwright/test';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { CaptureOptions } from './capture-options';
import type { Scenario } from './scenario';
import { AppDriver } from '../../dev/automation/app-driver';
import type { ViewportName } from '../../dev/automation/phone-viewports';
import { DEFAULT_VIEWPORT_NAME, PHONE_VIEWPORTS } from '../../dev/automation/phone-viewports';

const STABILITY_INTERVAL_MS = 200;
/** A spinner or a playing video never becomes stable. */
const MAX_CAPTURE_COUNT = 6;

/**
 * Chromium drops the `change` event of a MediaQueryList whose `matches` is read between a theme
 * switch and the next frame, as any render does. This script reads it from a second list instead.
 */
const MATCH_MEDIA_SCRIPT = `{
  const createList = window.matchMedia.bind(window);
  window.matchMedia = (query) =>
    Object.defineProperty(createList(query), 'matches', { get: () => createList(query).matches });
}`;

interface RunOptions extends CaptureOptions {
  browser: Browser;
  metroUrl: string;
}

/** Resolves with the scenario's failure and its console problems, or an empty list. */
export async function runScenario(
  scenarioName: string,
  scenario: Scenario,
  { browser, metroUrl, outputDirectory, themes, viewportNames, scale }: RunOptions,
): Promise<string[]> {
  const page = await browser.newPage({ deviceScaleFactor: scale, locale: 'en-US' });
  await page.addInitScript(MATCH_MEDIA_SCRIPT);
  const session = await page.context().newCDPSession(page);
  const app = await AppDriver.start(page, metroUrl);

  async function captureScreen(name: string): Promise<void> {
    for (const viewportName of viewportNames) {
      await emulateViewport(page, session, viewportName);
      for (const theme of themes) {
        await page.emulateMedia({ colorScheme: theme });
        const outputPath = path.join(outputDirectory, `${name}-${theme}-${viewportName}.png`);
        await writeFile(outputPath, await captureStableScreenshot(page));
        console.log(outputPath);
      }
    }
    await emulateViewport(page, session, DEFAULT_VIEWPORT_NAME);
  }

  try {
    await emulateViewport(page, session, DEFAULT_VIEWPORT_NAME);
    await scenario({ app, page, captureScreen });
    return [...app.consoleProblems];
  } catch (error) {
    await page.screenshot({ path: path.join(outputDirectory, `FAILED-${scenarioName}.png`) });
    return [String(error), ...app.consoleProblems];
  } finally {
    await app.stop();
  }
}

async function emulateViewport(page: Page, session: CDPSession, name: ViewportName): Promise<void> {
  const { size, insets } = PHONE_VIEWPORTS[name];
  await page.setViewportSize(size);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
}

/** Waits for the images, then until two consecutive screenshots are equal. */
async function captureStableScreenshot(page: Page): Promise<Buffer> {
  await page.evaluate(async () => {
    const images = [...document.images].map((image) => Object.assign(image, { loading: 'eager' }));
    await Promise.allSettled(images.map((image) => image.decode()));
  });

  let screenshot: Buffer = Buffer.alloc(0);
  for (let captureCount = 0; captureCount < MAX_CAPTURE_COUNT; captureCount += 1) {
    const previousScreenshot = screenshot;
    await page.waitForTimeout(STABILITY_INTERVAL_MS);
    screenshot = await page.screenshot();
    if (screenshot.equals(previousScreenshot)) {
      break;
    }
  }
  return screenshot;
}
