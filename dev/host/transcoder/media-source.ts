import { existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { probeImageSource, type ImageSource } from './image-source';
import { TranscoderError } from './transcoder-error';
import { probeVideoSource, type VideoSource } from './video-source';

export type MediaSource = ImageSource | VideoSource;

/** The app probes a file and then transcodes it or takes its thumbnails, which probe it again. */
let lastProbe: { fileVersion: string; source: MediaSource } | undefined;

export async function probeSource(uri: string): Promise<MediaSource> {
  const path = fileURLToPath(uri);
  assertSourceExists(path);

  const { ino, size, mtimeMs } = await stat(path);
  const fileVersion = [path, ino, size, mtimeMs].join();
  if (lastProbe?.fileVersion !== fileVersion) {
    lastProbe = { fileVersion, source: await probeByContent(path) };
  }
  return lastProbe.source;
}

/** Images come first, because FFmpeg reads AVIF as a video. */
async function probeByContent(path: string): Promise<MediaSource> {
  const failures: string[] = [];
  for (const probe of [probeImageSource, probeVideoSource]) {
    try {
      return await probe(path);
    } catch (error) {
      failures.push(String(error));
    }
  }
  throw new TranscoderError(
    'unsupported_codec',
    `${path} is neither an image nor a video: ${failures.join('; ')}`,
  );
}

export function assertSourceExists(path: string): void {
  if (!existsSync(path)) {
    throw new TranscoderError('source_missing', `${path} does not exist`);
  }
}
