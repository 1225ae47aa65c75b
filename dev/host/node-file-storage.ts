import { existsSync, mkdirSync } from 'node:fs';
import { mkdir, readdir, rename, rm, statfs } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { FileStorage } from '../../src/services/services';

/** Creates `rootDirectory`. `moveFile` renames, so both files must be on one file system. */
export function createNodeFileStorage(rootDirectory: string): FileStorage {
  mkdirSync(rootDirectory, { recursive: true });

  return {
    rootUri: pathToFileURL(path.join(rootDirectory, path.sep)).href,
    async createDirectory(uri) {
      await mkdir(fileURLToPath(uri), { recursive: true });
    },
    listDirectory: async (uri) =>
      existsSync(fileURLToPath(uri)) ? readdir(fileURLToPath(uri)) : [],
    deleteDirectory: (uri) => rm(fileURLToPath(uri), { recursive: true, force: true }),
    moveFile: (sourceUri, destinationUri) =>
      rename(fileURLToPath(sourceUri), fileURLToPath(destinationUri)),
    deleteFile: (uri) => rm(fileURLToPath(uri), { force: true }),
    async getAvailableBytes() {
      const { bavail, bsize } = await statfs(rootDirectory);
      return bavail * bsize;
    },
  };
}
