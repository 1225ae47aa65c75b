import type { MediaInfo } from '../../modules/transcoder/contract';
import type { FileStorage } from '../../src/services/services';

/** An in-memory disk. A placeholder file is its `MediaInfo`, or `null` when it is unreadable. */
export class FakeFileStorage implements FileStorage {
  rootUri = 'file:///app/';
  availableBytes = 64_000_000_000;
  files = new Map<string, MediaInfo | null>();
  private directoryUris = new Set<string>();

  async createDirectory(uri) {
    this.directoryUris.add(uri);
  }

  async listDirectory(uri) {
    const names = [...this.directoryUris, ...this.files.keys()]
      .filter((entryUri) => entryUri.startsWith(uri) && entryUri !== uri)
      .map((entryUri) => entryUri.slice(uri.length).split('/')[0]);
    return [...new Set(names)];
  }

  async deleteDirectory(uri) {
    const isOutside = (entryUri) => !entryUri.startsWith(uri);
    this.directoryUris = new Set([...this.directoryUris].filter(isOutside));
    this.files = new Map([...this.files].filter(([fileUri]) => isOutside(fileUri)));
  }

  async moveFile(sourceUri, destinationUri) {
    if (!this.files.has(sourceUri)) {
      throw new Error(`sourceUri (${sourceUri}) does not exist`);
    }
    this.writeFile(destinationUri, this.files.get(sourceUri));
    this.files.delete(sourceUri);
  }

  async deleteFile(uri) {
    this.files.delete(uri);
  }

  async getAvailableBytes() {
    return this.availableBytes;
  }

  writeFile(uri, media) {
    if (!this.directoryUris.has(uri.slice(0, uri.lastIndexOf('/') + 1))) {
      throw new Error(`parent directory of uri (${uri}) does not exist`);
    }
    this.files.set(uri, media);
  }

  /** Returns every file, sorted, relative to `rootUri` where it is inside. */
  listFilePaths() {
    return [...this.files.keys()].map((uri) => uri.replace(this.rootUri, '')).sort();
  }

  /** Moves app storage, as an iOS update does. */
  moveRoot(rootUri) {
    const replaceRoot = (uri) => uri.replace(this.rootUri, rootUri);
    this.directoryUris = new Set([...this.directoryUris].map(replaceRoot));
    this.files = new Map([...this.files].map(([uri, media]) => [replaceRoot(uri), media]));
    this.rootUri = rootUri;
  }
}
