import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { createDirectoryGallery } from './directory-gallery';

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'clearpost-'));

afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

it('numbers a file whose name is taken', async () => {
  const galleryDirectory = path.join(temporaryDirectory, 'gallery');
  const gallery = createDirectoryGallery(galleryDirectory);
  const clipUrl = pathToFileURL(path.join(temporaryDirectory, 'clip-01.mp4'));
  writeFileSync(clipUrl, 'clip');

  await gallery.saveFile(clipUrl.href);
  await gallery.saveFile(clipUrl.href);

  expect(readdirSync(galleryDirectory).sort()).toEqual(['clip-01 (1).mp4', 'clip-01.mp4']);
});
