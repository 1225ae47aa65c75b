import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm } from 'node:fs/promises';
import path from 'node:path';

const CACHE_KEY_LENGTH = 12;

export function computeCacheKey(inputs: unknown): string {
  const hash = createHash('sha256').update(JSON.stringify(inputs));
  return hash.digest('hex').slice(0, CACHE_KEY_LENGTH);
}

/**
 * Calls `writeFile` unless `filePath` exists. `temporaryPath` is alone in a new directory, which may
 * also hold intermediate files. The result is renamed, so no process sees a partial file.
 */
export async function ensureCachedFile(
  filePath: string,
  writeFile: (temporaryPath: string) => Promise<unknown>,
): Promise<string> {
  if (existsSync(filePath)) {
    return filePath;
  }
  await mkdir(path.dirname(filePath), { recursive: true });
  const temporaryDirectory = await mkdtemp(`${filePath}.partial-`);
  try {
    const temporaryPath = path.join(temporaryDirectory, path.basename(filePath));
    await writeFile(temporaryPath);
    await rename(temporaryPath, filePath);
    return filePath;
  } finally {
    await rm(temporaryDirectory, { recursive: true, force: true });
  }
}
