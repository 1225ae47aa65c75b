import type { BackgroundTask, Subscription, Transcoder } from '../../modules/transcoder/contract';
import type { MediaKind } from '../model/export-options';

/** Everything that the app needs from its platform. Each entry point builds one and passes it in. */
export interface Services {
  transcoder: Transcoder;
  backgroundTask: BackgroundTask;
  database: Database;
  fileStorage: FileStorage;
  mediaPicker: MediaPicker;
  gallery: Gallery;
  shareSheet: ShareSheet;
  permissions: Permissions;
  haptics: Haptics;
  appState: AppState;
  createUuid: () => string;
  /** Records a handled failure for developers. `message` names the operation that failed. */
  logError: (message: string, error: unknown) => void;
}

export type SqlValue = string | number | null;
export type SqlRow = Record<string, unknown>;

export interface SqlStatement {
  sql: string;
  parameters?: SqlValue[];
}

/** One SQLite connection. It has no open-ended transaction, which other statements could join. */
export interface Database {
  /** Executes one statement and resolves with its rows. */
  executeSql(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
  /** Executes all statements in one transaction. */
  executeBatch(statements: SqlStatement[]): Promise<void>;
}

export interface FileStorage {
  /** App storage, with a trailing slash. It can change between launches. */
  rootUri: string;
  /** Creates missing parents too. Does nothing when the directory exists. */
  createDirectory(uri: string): Promise<void>;
  /** Resolves with the names of the directory's entries, or with none when it is absent. */
  listDirectory(uri: string): Promise<string[]>;
  /** Recursive. Does nothing when the directory is absent. */
  deleteDirectory(uri: string): Promise<void>;
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Does nothing when the file is absent. */
  deleteFile(uri: string): Promise<void>;
  getAvailableBytes(): Promise<number>;
}

export type PickResult =
  /** `uri` is a temporary copy that the app now owns. */
  | { status: 'picked'; uri: string }
  | { status: 'cancelled' }
  | { status: 'denied' }
  /** The copy did not fit on the disk. */
  | { status: 'noSpace' }
  /** The system could not supply the file, for example an offline cloud item. */
  | { status: 'loadFailed' };

export interface MediaPicker {
  pickMedia(kind: MediaKind): Promise<PickResult>;
}

export interface Gallery {
  saveFile(uri: string): Promise<void>;
}

/** Neither method reports whether the user went through with the share. */
export interface ShareSheet {
  shareFile(uri: string, mimeType: string): Promise<void>;
  shareFiles(uris: string[], mimeType: string): Promise<void>;
}

/** Each request resolves with true when the permission is granted. */
export interface Permissions {
  requestGalleryPermission(): Promise<boolean>;
  requestNotificationPermission(): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}

export type HapticEffect = 'selection' | 'limit' | 'success' | 'error';

export interface Haptics {
  playEffect(effect: HapticEffect): void;
}

export interface AppState {
  isInForeground(): boolean;
  /** Calls `listener` only when the result of `isInForeground` changes. */
  addChangeListener(listener: () => void): Subscription;
}
