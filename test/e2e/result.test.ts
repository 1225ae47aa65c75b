import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { runExport, getRadio, pickSmallVideo } from './support/user-actions';
import { probeVideo } from '../media/support/probes';

test.beforeEach(async ({ app }) => {
  await app.launchApp();
  await pickSmallVideo(app, 'clips', 40);
  await getRadio(app, '30 s').click();
  await runExport(app);
});

test('the viewer plays the tapped clip', async ({ app, page }) => {
  await app.getButton('Play clip 2, 0:10').click();

  const video = page.locator('video');
  await expect(video).toHaveAttribute('src', /clip-02\.mp4$/);
  await expect.poll(() => video.evaluate((element) => element.currentTime)).toBeGreaterThan(0.5);
});

test('posting a clip downloads it and offers the next one', async ({ app, page }) => {
  const downloadEvent = page.waitForEvent('download');

  await app.getButton('Post clip 1 of 2').click();

  const download = await downloadEvent;
  expect((await probeVideo(await download.path())).durationS).toBe(30);
  await expect(app.getButton('Post clip 2 of 2')).toBeVisible();
});

test('Share all downloads the clips in order', async ({ app, page }) => {
  const fileNames = [];
  page.on('download', (download) => fileNames.push(download.suggestedFilename()));

  await app.getButton('Share all').click();

  await expect.poll(() => fileNames).toEqual(['clip-01.mp4', 'clip-02.mp4']);
});
