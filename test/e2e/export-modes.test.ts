import { expect } from '@playwright/test';
import path from 'node:path';
import sharp from 'sharp';

import { test } from './support/fixtures';
import {
  runExport,
  getHeading,
  getRadio,
  pickSmallVideo,
  saveToGallery,
  setTrimTime,
} from './support/user-actions';
import { probeVideo, readDurationsS } from '../media/support/probes';

test.beforeEach(({ app }) => app.launchApp());

test('Status Clips splits a trimmed file from disk into ordered clips', async ({ app }) => {
  await pickSmallVideo(app, 'clips', 80);
  await getRadio(app, '30 s').click();
  await setTrimTime(app, 'Start', '0:05');
  await setTrimTime(app, 'End', '1:15');

  await runExport(app);

  await expect(getHeading(app, '3 clips are ready')).toBeVisible();
  const clipPaths = await saveToGallery(app);
  expect(clipPaths.map((clipPath) => path.parse(clipPath).name)).toEqual([
    'clip-01',
    'clip-02',
    'clip-03',
  ]);
  expect(await readDurationsS(clipPaths)).toEqual([30, 30, 10]);
});

test('One Full Video ends where the end handle was dragged to', async ({ app, page }) => {
  await pickSmallVideo(app, 'full', 20);
  const endHandle = page.getByRole('slider', { name: 'Trim end' });
  await endHandle.hover();
  const startBox = await page.getByRole('slider', { name: 'Trim start' }).boundingBox();
  const endBox = await endHandle.boundingBox();
  const middleX = (startBox.x + startBox.width + endBox.x + endBox.width) / 2;
  await page.mouse.down();
  await page.mouse.move(middleX, endBox.y + endBox.height / 2, { steps: 40 });
  await page.mouse.up();

  await runExport(app);

  const [durationS] = await readDurationsS(await saveToGallery(app));
  expect(durationS).toBeGreaterThan(9);
  expect(durationS).toBeLessThan(11);
});

test('One Full Video converts the HDR sample to standard video', async ({ app, page }) => {
  await app.pickSample('full', 'hdr');
  await expect(page.getByText('Will convert to standard video')).toBeVisible();
  await setTrimTime(app, 'End', '0:01');

  await runExport(app);

  const [videoPath] = await saveToGallery(app);
  expect((await probeVideo(videoPath)).video).toMatchObject({
    codec_name: 'h264',
    color_transfer: 'bt709',
  });
});

test('Sharp Photo scales the 6000 × 4000 sample to 3840 × 2560', async ({ app }) => {
  await app.pickSample('photo', 'photo');

  await runExport(app);

  const [photoPath] = await saveToGallery(app);
  expect(await sharp(photoPath).metadata()).toMatchObject({
    format: 'jpeg',
    width: 3840,
    height: 2560,
  });
});

test('Photo to Video applies the chosen length and frame', async ({ app }) => {
  await app.pickSample('photoVideo', 'photo');
  await getRadio(app, /^5 s/).click();
  await getRadio(app, 'Blurred fill').click();

  await runExport(app);

  const [videoPath] = await saveToGallery(app);
  expect(await probeVideo(videoPath)).toMatchObject({
    durationS: 5,
    video: { width: 1080, height: 1920 },
    audioStreams: [],
  });
});
