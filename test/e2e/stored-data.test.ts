import { expect } from '@playwright/test';
import { existsSync } from 'node:fs';

import { test } from './support/fixtures';
import {
  runExport,
  getHeading,
  getRadio,
  listAppFileNames,
  pickSmallVideo,
  saveToGallery,
} from './support/user-actions';

test.beforeEach(({ app }) => app.launchApp());

test('History opens an export after a relaunch', async ({ app }) => {
  await pickSmallVideo(app, 'full', 2);
  await runExport(app);

  await app.launchApp();
  await app.getButton('History').click();
  await app.getButton(/One Full Video.*Done/).click();

  await expect(getHeading(app, 'Your video is ready')).toBeVisible();
});

test('acceptance check 10: deleting from History keeps the gallery copy', async ({ app, page }) => {
  await pickSmallVideo(app, 'full', 2);
  await runExport(app);
  const [galleryPath] = await saveToGallery(app);
  await app.launchApp('/history');

  await app.getButton('Edit').click();
  await app.getButton(/^Delete One Full Video/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText('Nothing here yet.')).toBeVisible();
  await expect(async () => expect(await listAppFileNames(app)).toEqual([])).toPass();
  expect(existsSync(galleryPath)).toBe(true);
});

test('a default from Settings reaches the editor after a relaunch', async ({ app, page }) => {
  await app.getButton('Settings').click();
  const saveResponse = page.waitForResponse((response) =>
    /INSERT INTO Settings/.test(response.request().postData()),
  );
  await getRadio(app, 'Black bars').click();
  await saveResponse;

  await app.launchApp();
  await pickSmallVideo(app, 'clips', 2);

  await expect(getRadio(app, 'Black bars')).toBeChecked();
});
