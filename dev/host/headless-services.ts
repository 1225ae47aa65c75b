import { randomUUID } from 'node:crypto';

import { createNodeFileStorage } from './node-file-storage';
import type { Services } from '../../src/services/services';

interface HeadlessOptions extends Pick<Services, 'transcoder' | 'database' | 'logError'> {
  storageDirectory: string;
}

const ignoreCall = () => undefined;
const addSilentListener = () => ({ remove: ignoreCall });
const rejectCall = () => Promise.reject(new Error('Headless services have no user interface'));

/** Services for running the queue without screens, always in the foreground. */
export function createHeadlessServices({
  storageDirectory,
  ...services
}: HeadlessOptions): Services {
  return {
    ...services,
    createUuid: randomUUID,
    fileStorage: createNodeFileStorage(storageDirectory),
    mediaPicker: { pickMedia: rejectCall },
    backgroundTask: {
      addListener: addSilentListener,
      beginTask: async () => ({ canRunInBackground: true }),
      updateNotification: ignoreCall,
      postNotification: async () => undefined,
      endTask: async () => undefined,
    },
    permissions: {
      requestNotificationPermission: async () => false,
      requestGalleryPermission: async () => false,
      openSystemSettings: rejectCall,
    },
    gallery: { saveFile: rejectCall },
    shareSheet: { shareFile: rejectCall, shareFiles: rejectCall },
    haptics: { playEffect: ignoreCall },
    appState: { isInForeground: () => true, addChangeListener: addSilentListener },
  };
}
