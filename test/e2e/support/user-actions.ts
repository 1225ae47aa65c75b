import { test } from '@playwright/test';
import { readdir } from 'node:fs/promises';
import path from 'node:path';

import type { AppDriver } from '../../../dev/automation/app-driver';
import { runFfmpeg } from '../../../dev/host/transcoder/ffmpeg-process';

export const getHeading = (app: AppDriver, name) => app.page.getByRole('heading', { name });

export const getRadio = (app: AppDriver, name) => app.page.getByRole('radio', { name });

/** Picks a 320 × 180 video with sound from disk, which exports much faster than a sample. */
export async function pickSmallVideo(app: AppDriver, mode, durationS) {
  const sourcePath = test.info().outputPath("holiday #1's 100%.mov");
  await runFfmpeg([
    ...['-f', 'lavfi', '-i', 'testsrc2=size=320x180:rate=30', '-f', 'lavfi', '-i', 'sine'],
    ...['-t', String(durationS), '-preset', 'ultrafast', sourcePath],
  ]);
  await app.pickFile(mode, sourcePath);
}

export async function setTrimTime(app: AppDriver, edgeName, timecode) {
  const [minutes, seconds] = timecode.split(':');
  await app.getButton(new RegExp(`^${edgeName} \\d`)).click();
  await app.page.getByRole('textbox', { name: 'Minutes' }).fill(minutes);
  await app.page.getByRole('textbox', { name: 'Seconds' }).fill(seconds);
  await app.getButton(`Set ${edgeName.toLowerCase()}`).click();
}

export async function runExport(app: AppDriver) {
  await app.getButton('Export').click();
  await test.expect(getHeading(app, /ready$/)).toBeVisible();
}

/** Saves every output of the Result screen, and resolves with the paths in the gallery. */
export async function saveToGallery(app: AppDriver) {
  await app.getButton(/^Save (all|to gallery)$/).click();
  await app.page.getByText(/saved to your gallery$/i).waitFor();
  return listFilePaths(app.host.paths.galleryDirectory);
}

/** Resolves with the names of all files in app storage, sorted. */
export async function listAppFileNames(app: AppDriver) {
  const filePaths = await listFilePaths(app.host.paths.filesDirectory);
  return filePaths.map((filePath) => path.basename(filePath)).sort();
}

async function listFilePaths(directory) {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true });
  const files = entries.filter((entry) => entry.isFile());
  return files.map((entry) => path.join(entry.parentPath, entry.name)).sort();
}
