import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { listAppFileNames, pickSmallVideo } from './support/user-actions';

test.beforeEach(({ app }) => app.launchApp());

test('the picker opens again after Cancel', async ({ app }) => {
  await app.openPicker('clips');
  await app.getButton('Cancel').click();

  await pickSmallVideo(app, 'clips', 2);

  await expect(app.getButton('Export')).toBeEnabled();
});

test('a file that is not media is refused and not kept', async ({ app, page }) => {
  await app.pickFile('clips', { name: 'a.mp4', mimeType: 'video/mp4', buffer: Buffer.from('a') });

  await expect(page.getByText("This file can't be read")).toBeVisible();
  expect(await listAppFileNames(app)).toEqual([]);
});

test('the editor plays an HEVC source through its H.264 proxy', async ({ app, page }) => {
  await app.pickSample('full', 'hdr');
  const video = page.locator('video');
  await expect(video).toHaveJSProperty('videoWidth', 960);

  await app.getButton('Play').click();

  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0.5);
});

test('leaving the editor deletes the picked copy', async ({ app }) => {
  await pickSmallVideo(app, 'clips', 2);

  await app.getButton('Back').click();

  await expect(async () => expect(await listAppFileNames(app)).toEqual([])).toPass();
});
