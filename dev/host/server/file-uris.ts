import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { HOST_PATHS } from '../../host-paths';

/*
 * A page cannot load a `file://` URI, so the browser names each file by the URL path that serves it:
 * `/host/files/app/a.mp4` is `<filesDirectory>/app/a.mp4`.
 */
const BROWSER_URI_PREFIX = `${HOST_PATHS.files}/`;

/** Returns `null` unless `browserUri` names an entry inside `filesDirectory`. */
export function resolveBrowserUri(filesDirectory: string, browserUri: string): string | null {
  if (!browserUri.startsWith(BROWSER_URI_PREFIX)) {
    return null;
  }
  const relativePath = decodeURIComponent(browserUri.slice(BROWSER_URI_PREFIX.length));
  const filePath = path.resolve(filesDirectory, relativePath);
  return filePath.startsWith(filesDirectory + path.sep) ? filePath : null;
}

export function getBrowserUri(filesDirectory: string, fileUri: string): string {
  const segments = path.relative(filesDirectory, fileURLToPath(fileUri)).split(path.sep);
  return BROWSER_URI_PREFIX + segments.map(encodeURIComponent).join('/');
}
