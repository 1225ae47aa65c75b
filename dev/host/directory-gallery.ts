import { constants, copyFile, mkdir } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import * as v from 'valibot';

import type { Gallery } from '../../src/services/services';

const fileExistsErrorSchema = v.object({ code: v.literal('EEXIST') });

/** Like a phone's gallery, it never overwrites: a second `clip-01.mp4` is `clip-01 (1).mp4`. */
export function createDirectoryGallery(galleryDirectory: string): Gallery {
  async function copyToUnusedName(sourcePath: string, collisionCount: number): Promise<void> {
    const { name, ext } = path.parse(sourcePath);
    const suffix = collisionCount === 0 ? '' : ` (${collisionCount})`;
    const destinationPath = path.join(galleryDirectory, `${name}${suffix}${ext}`);
    try {
      await copyFile(sourcePath, destinationPath, constants.COPYFILE_EXCL);
    } catch (error) {
      if (!v.is(fileExistsErrorSchema, error)) {
        throw error;
      }
      await copyToUnusedName(sourcePath, collisionCount + 1);
    }
  }

  return {
    async saveFile(uri) {
      await mkdir(galleryDirectory, { recursive: true });
      await copyToUnusedName(fileURLToPath(uri), 0);
    },
  };
}
