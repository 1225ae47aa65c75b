import type { Page } from '@playwright/test';
import { expect } from '@playwright/test';

import type { Scenarios } from './scenario';
import type { AppDriver } from '../../dev/automation/app-driver';
import type { SampleName } from '../../dev/sample-catalog';
import type { Mode } from '../../src/model/export-options';

const PREVIEW_TIMEOUT_MS = 120_000;

/** Resolves once no image of the editor is the placeholder thumbnail. */
async function openEditor(app: AppDriver, mode: Mode, sampleName: SampleName): Promise<void> {
  await app.launchApp();
  await app.pickSample(mode, sampleName);
  await app.getButton('Export').waitFor();
  const placeholders = app.page.locator('img[src$="thumbnail.jpg"]');
  await expect(placeholders).toHaveCount(0, { timeout: PREVIEW_TIMEOUT_MS });
}

async function selectOption(page: Page, name: string): Promise<void> {
  await page.getByRole('radio', { name }).click();
}

async function submitExactTime(
  app: AppDriver,
  edgeName: 'Start' | 'End',
  minutes: number,
  seconds: number,
): Promise<void> {
  await app.getButton(new RegExp(`^${edgeName} `)).click();
  await app.page.getByLabel('Minutes').fill(String(minutes));
  await app.page.getByLabel('Seconds').fill(String(seconds));
  await app.getButton(/^Set (start|end)$/).click();
}

export const editorScenarios: Scenarios = {
  'editor-clips': async ({ app, page, captureScreen }) => {
    await openEditor(app, 'clips', 'landscape');
    await captureScreen('editor-clips-original');

    await selectOption(page, 'Blurred fill');
    await submitExactTime(app, 'Start', 0, 6);
    await page.getByTestId('track').click({ position: { x: 70, y: 20 } });
    await captureScreen('editor-clips');

    await app.getButton(/^End /).click();
    await captureScreen('editor-exact-time');
    await page.getByLabel('Minutes').fill('9');
    await app.getButton('Set end').click();
    await captureScreen('editor-exact-time-error');
    await page.keyboard.press('Escape');

    await submitExactTime(app, 'End', 2, 6.5);
    await captureScreen('editor-dropped-remainder');

    await app.getButton('For Any app').click();
    await captureScreen('editor-target-app');
    await selectOption(page, 'Signal');
    await submitExactTime(app, 'End', 2, 30);
    await captureScreen('editor-signal');
  },

  'editor-full': async ({ app, page, captureScreen }) => {
    await openEditor(app, 'full', 'long');
    await selectOption(page, 'Blurred fill');
    await captureScreen('editor-too-long');

    await submitExactTime(app, 'End', 5, 0);
    await selectOption(page, 'Black bars');
    await selectOption(page, '16 MB');
    await captureScreen('editor-resolution-warning');

    await app.getButton('Use 64 MB').click();
    await app.getButton('For Any app').click();
    await selectOption(page, 'Telegram');
    await captureScreen('editor-full');
  },

  'editor-long': async ({ app, page, captureScreen }) => {
    await openEditor(app, 'clips', 'long');
    await selectOption(page, 'Blurred fill');
    await selectOption(page, '30 s');
    await app.getButton(/^Clip 3,/).click();
    await captureScreen('editor-40-clips');

    await submitExactTime(app, 'Start', 12, 0);
    await submitExactTime(app, 'End', 12, 20.5);
    await captureScreen('editor-zoomed');
  },

  'editor-too-many-clips': async ({ app, page, captureScreen }) => {
    const { probeMedia } = app.transcoder;
    app.transcoder.probeMedia = async (uri) => ({
      ...(await probeMedia(uri)),
      durationMs: 7_200_000,
      audio: null,
    });
    await openEditor(app, 'clips', 'long');
    await selectOption(page, 'Blurred fill');
    await captureScreen('editor-no-sound');
    await selectOption(page, '30 s');
    await captureScreen('editor-too-many-clips');
  },

  'editor-portrait': async ({ app, captureScreen }) => {
    await openEditor(app, 'clips', 'portrait');
    await captureScreen('editor-portrait');

    app.host.services.fileStorage.getAvailableBytes = async () => 1_000_000;
    await app.setForeground(false);
    await app.setForeground(true);
    await app.page.getByText(/^Not enough storage/).waitFor();
    await captureScreen('editor-low-storage');
  },

  'editor-square': async ({ app, page, captureScreen }) => {
    await openEditor(app, 'full', 'square');
    await captureScreen('editor-remux');
    await selectOption(page, 'Blurred fill');
    await page.getByRole('switch', { name: 'Keep sound' }).click();
    await captureScreen('editor-square');
  },

  'editor-hdr': async ({ app, page, captureScreen }) => {
    await openEditor(app, 'clips', 'hdr');
    await captureScreen('editor-hdr-original');
    await selectOption(page, 'Blurred fill');
    await captureScreen('editor-hdr');

    await page.locator('video').dispatchEvent('error', { bubbles: false });
    await captureScreen('editor-cannot-play');
  },

  'editor-filmstrip-loading': async ({ app, captureScreen }) => {
    const { extractThumbnails } = app.transcoder;
    app.transcoder.extractThumbnails = (request) =>
      request.thumbnails.length > 1 ? new Promise(() => undefined) : extractThumbnails(request);
    await app.launchApp();
    await app.pickSample('clips', 'landscape');
    await app.getButton('Export').waitFor();
    await captureScreen('editor-filmstrip-loading');
  },

  'editor-photo': async ({ app, page, captureScreen }) => {
    await openEditor(app, 'photo', 'photo');
    await captureScreen('editor-photo');
    await selectOption(page, 'Blurred fill');
    await captureScreen('editor-photo-blur');
  },

  'editor-photo-video': async ({ app, page, captureScreen }) => {
    await openEditor(app, 'photoVideo', 'photo');
    await captureScreen('editor-photo-video-original');
    await selectOption(page, 'Blurred fill');
    await captureScreen('editor-photo-video');
  },
};
