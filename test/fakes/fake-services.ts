import { FakeFileStorage } from './fake-file-storage';
import { FakeTranscoder } from './fake-transcoder';
import { createEventEmitter } from '../../dev/event-emitter';
import { openSqliteDatabase } from '../../dev/host/sqlite-database';

/**
 * A phone for tests, with real SQL. To imitate a relaunch, pass the previous services: the disk,
 * the database and the gallery carry over, and nothing else does.
 */
export function createFakeServices({
  fileStorage = new FakeFileStorage(),
  database = openSqliteDatabase(':memory:'),
  gallery = createFakeGallery(),
  createUuid = createIdSequence(),
} = {}) {
  return {
    fileStorage,
    database,
    gallery,
    createUuid,
    transcoder: new FakeTranscoder(fileStorage),
    mediaPicker: createFakeMediaPicker(fileStorage),
    appState: createFakeAppState(),
    backgroundTask: {
      ...createEventEmitter(),
      beginTask: jest.fn(async () => ({ canRunInBackground: true })),
      updateNotification: jest.fn(),
      postNotification: jest.fn(async () => {}),
      endTask: jest.fn(async () => {}),
    },
    shareSheet: { shareFile: jest.fn(async () => {}), shareFiles: jest.fn(async () => {}) },
    permissions: {
      requestGalleryPermission: jest.fn(async () => true),
      requestNotificationPermission: jest.fn(async () => true),
      openSystemSettings: jest.fn(async () => {}),
    },
    haptics: { playEffect: jest.fn() },
    logError: jest.fn(),
  };
}

/** Returns `id-0001`, `id-0002` and so on. */
function createIdSequence() {
  let idCount = 0;
  return () => {
    idCount += 1;
    return `id-${String(idCount).padStart(4, '0')}`;
  };
}

function createFakeGallery() {
  const fileNames = [];
  return {
    fileNames,
    saveFile: jest.fn(async (uri) => {
      fileNames.push(uri.split('/').at(-1));
    }),
  };
}

function createFakeMediaPicker(fileStorage) {
  const pickMedia = jest.fn(async () => ({ status: 'cancelled' }));
  return {
    pickMedia,
    /** Makes the next pick return `media`. Every copy has the same name, as on iOS. */
    setNextFile(media) {
      pickMedia.mockImplementationOnce(async () => {
        const uri = 'file:///cache/IMG_0001.MOV';
        fileStorage.files.set(uri, media);
        return { status: 'picked', uri };
      });
    },
  };
}

function createFakeAppState() {
  const events = createEventEmitter();
  let isInForeground = true;
  return {
    isInForeground: () => isInForeground,
    addChangeListener: (listener) => events.addListener('change', listener),
    setIsInForeground(value) {
      isInForeground = value;
      events.emit('change');
    },
  };
}
