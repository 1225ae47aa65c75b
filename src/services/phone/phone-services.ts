import { randomUUID } from 'expo-crypto';

import type { Services } from '../services';
import { appState } from './app-state';
import { backgroundTask } from './background-task';
import { createDatabase } from './database';
import { createFileStorage } from './file-storage';
import { gallery } from './gallery';
import { haptics } from './haptics';
import { mediaPicker } from './media-picker';
import { permissions } from './permissions';
import { shareSheet } from './share-sheet';
import { transcoder } from './transcoder';

export function createPhoneServices(): Services {
  return {
    transcoder,
    backgroundTask,
    database: createDatabase(),
    fileStorage: createFileStorage(),
    mediaPicker,
    gallery,
    shareSheet,
    permissions,
    haptics,
    appState,
    createUuid: randomUUID,
    logError: (message, error) => console.warn(message, error),
  };
}
