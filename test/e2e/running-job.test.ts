import { expect } from '@playwright/test';

import { test } from './support/fixtures';
import { getRadio, listAppFileNames, pickSmallVideo } from './support/user-actions';

// Three minutes at 1080 × 1920 take long enough that each test acts during the encode.
test.beforeEach(async ({ app }) => {
  await app.launchApp();
  await pickSmallVideo(app, 'clips', 180);
  await getRadio(app, 'Blurred fill').click();
  await app.getButton('Export').click();
  await expect(async () => expect(await listAppFileNames(app)).toContain('clip-01.mp4')).toPass();
});

test('Cancel on the Progress screen reopens the editor with its selections', async ({ app }) => {
  await app.getButton('Cancel').click();

  await expect(getRadio(app, 'Blurred fill')).toBeChecked();
});

test('Cancel on Home leaves a cancelled job and no partial file', async ({ app }) => {
  await app.getButton('Hide progress').click();
  await app.getButton('History').waitFor();

  await app.getButton(/^Cancel/).click();

  await app.getButton('History').click();
  await expect(app.getButton(/Status Clips.*Cancelled/)).toBeVisible();
  await expect.poll(() => listAppFileNames(app)).toEqual(['thumbnail.jpg']);
});

test('a reload stops FFmpeg and fails the job as interrupted', async ({ app, page }) => {
  const errorEvent = new Promise((resolve) => app.transcoder.addListener('error', resolve));

  await page.reload();

  expect(await errorEvent).toMatchObject({ code: 'cancelled' });
  await expect(page.getByText('The export stopped before it finished.')).toBeVisible();
  expect(await listAppFileNames(app)).toEqual(['source.mp4', 'thumbnail.jpg']);
});
