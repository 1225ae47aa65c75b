import { Directory, File, Paths } from 'expo-file-system';

import { systemModule } from '../../../modules/transcoder/native-modules';
import type { FileStorage } from '../services';

export function createFileStorage(): FileStorage {
  const rootUri = `${Paths.document.uri}media/`;

  return {
    rootUri,
    async createDirectory(uri) {
      new Directory(uri).create({ intermediates: true, idempotent: true });
      // The flag is an attribute of the root directory, which this call may just have created.
      await systemModule.excludeFromBackup?.(rootUri);
    },
    async listDirectory(uri) {
      const directory = new Directory(uri);
      return directory.exists ? directory.list().map((entry) => entry.name) : [];
    },
    deleteDirectory: async (uri) => deleteIfPresent(new Directory(uri)),
    moveFile: async (sourceUri, destinationUri) =>
      new File(sourceUri).move(new File(destinationUri)),
    deleteFile: async (uri) => deleteIfPresent(new File(uri)),
    getAvailableBytes: () => systemModule.getAvailableBytes(),
  };
}

function deleteIfPresent(entry: Directory | File): void {
  if (entry.exists) {
    entry.delete();
  }
}
