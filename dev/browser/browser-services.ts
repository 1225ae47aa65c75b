import { dialogMediaPicker } from './dialog-media-picker';
import { downloadShareSheet } from './download-share-sheet';
import { host } from './host-client';
import { createRemoteTranscoder } from './remote-transcoder';
import type { BackgroundTaskEvents } from '../../modules/transcoder/contract';
import type { Services } from '../../src/services/services';
import { createEventEmitter } from '../event-emitter';
import { APP_STORAGE_DIRECTORY_NAME, HOST_PATHS } from '../host-paths';

export function createBrowserServices(): Services {
  return {
    transcoder: createRemoteTranscoder(),
    backgroundTask: {
      addListener: createEventEmitter<BackgroundTaskEvents>().addListener,
      beginTask: () => host.backgroundTask.beginTask.mutate(),
      updateNotification: () => undefined,
      postNotification: async () => undefined,
      endTask: async () => undefined,
    },
    database: {
      executeSql: (sql, parameters) => host.database.executeSql.mutate({ sql, parameters }),
      executeBatch: (statements) => host.database.executeBatch.mutate(statements),
    },
    fileStorage: {
      rootUri: `${HOST_PATHS.files}/${APP_STORAGE_DIRECTORY_NAME}/`,
      createDirectory: (uri) => host.fileStorage.createDirectory.mutate(uri),
      listDirectory: (uri) => host.fileStorage.listDirectory.mutate(uri),
      deleteDirectory: (uri) => host.fileStorage.deleteDirectory.mutate(uri),
      moveFile: (sourceUri, destinationUri) =>
        host.fileStorage.moveFile.mutate({ sourceUri, destinationUri }),
      deleteFile: (uri) => host.fileStorage.deleteFile.mutate(uri),
      getAvailableBytes: () => host.fileStorage.getAvailableBytes.mutate(),
    },
    mediaPicker: dialogMediaPicker,
    gallery: { saveFile: (uri) => host.gallery.saveFile.mutate(uri) },
    shareSheet: downloadShareSheet,
    permissions: {
      requestGalleryPermission: () => host.permissions.requestGalleryPermission.mutate(),
      requestNotificationPermission: () => host.permissions.requestNotificationPermission.mutate(),
      openSystemSettings: async () => undefined,
    },
    haptics: { playEffect: () => undefined },
    appState: {
      isInForeground: () => !document.hidden,
      addChangeListener(listener) {
        document.addEventListener('visibilitychange', listener);
        return { remove: () => document.removeEventListener('visibilitychange', listener) };
      },
    },
    createUuid: () => crypto.randomUUID(),
    // The app has handled these failures, and `console.error` would cover it with Expo's overlay.
    logError: (message, error) => console.info(message, error),
  };
}
