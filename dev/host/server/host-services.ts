import { randomUUID } from 'node:crypto';
import { createReadStream, mkdirSync, rmSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Readable } from 'node:stream';
import { pathToFileURL } from 'node:url';

import type { Transcoder } from '../../../modules/transcoder/contract';
import type { FileStorage, Gallery, Permissions, PickResult } from '../../../src/services/services';
import { APP_STORAGE_DIRECTORY_NAME } from '../../host-paths';
import type { SampleName } from '../../sample-catalog';
import { createDirectoryGallery } from '../directory-gallery';
import { createNodeFileStorage } from '../node-file-storage';
import type { SampleLibrary } from '../samples/sample-library';
import { openSqliteDatabase, type SqliteDatabase } from '../sqlite-database';
import { createFfmpegTranscoder } from '../transcoder/ffmpeg-transcoder';

/**
 * What the browser calls on the host, with `file://` URIs. Each request looks its method up anew,
 * so automation intercepts a call by assigning another method.
 */
export interface HostServices {
  transcoder: Transcoder;
  database: SqliteDatabase;
  fileStorage: FileStorage;
  gallery: Gallery;
  permissions: Omit<Permissions, 'openSystemSettings'>;
  backgroundTask: { beginTask(): Promise<{ canRunInBackground: boolean }> };
  mediaPicker: {
    pickSample(name: SampleName): Promise<PickResult>;
    /** Resolves with the URI of the copy. */
    storePickedFile(content: Readable): Promise<string>;
  };
}

export function getDataPaths(dataDirectory: string) {
  /** The only directory that the browser can name files in. */
  const filesDirectory = path.join(dataDirectory, 'files');
  return {
    filesDirectory,
    appStorageDirectory: path.join(filesDirectory, APP_STORAGE_DIRECTORY_NAME),
    pickedDirectory: path.join(filesDirectory, 'picked'),
    proxyDirectory: path.join(dataDirectory, 'playback-proxies'),
    galleryDirectory: path.join(dataDirectory, 'gallery'),
    databasePath: path.join(dataDirectory, 'clearpost.sqlite'),
  };
}

export type DataPaths = ReturnType<typeof getDataPaths>;

export function createHostServices(
  paths: DataPaths,
  samples: SampleLibrary,
  transcoder = createFfmpegTranscoder(),
): HostServices {
  // A killed host leaves these, the lock directory of node-sqlite3-wasm among them.
  const lockDirectory = `${paths.databasePath}.lock`;
  for (const directory of [paths.pickedDirectory, paths.proxyDirectory, lockDirectory]) {
    rmSync(directory, { recursive: true, force: true });
  }
  mkdirSync(paths.pickedDirectory, { recursive: true });

  async function storePickedFile(content: Readable): Promise<string> {
    const pickedPath = path.join(paths.pickedDirectory, randomUUID());
    await writeFile(pickedPath, content);
    return pathToFileURL(pickedPath).href;
  }

  return {
    transcoder,
    database: openSqliteDatabase(paths.databasePath),
    fileStorage: createNodeFileStorage(paths.appStorageDirectory),
    gallery: createDirectoryGallery(paths.galleryDirectory),
    permissions: {
      requestGalleryPermission: async () => true,
      requestNotificationPermission: async () => true,
    },
    backgroundTask: { beginTask: async () => ({ canRunInBackground: true }) },
    mediaPicker: {
      storePickedFile,
      async pickSample(name) {
        const samplePath = await samples.getSamplePath(name);
        return { status: 'picked', uri: await storePickedFile(createReadStream(samplePath)) };
      },
    },
  };
}
