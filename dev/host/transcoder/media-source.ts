import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { probeImageSource, type ImageSource } from './image-source';
import { TranscoderError } from './transcoder-error';
import { probeVideoSource, type VideoSource } from './video-source';

export type MediaSource = ImageSource | VideoSource;

/** Detects the kind by content. Images come first, because FFmpeg reads AVIF as a video. */
export async function probeSource(uri: string): Promise<MediaSource> {
  const path = fileURLToPath(uri);
  assertSourceExists(path);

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
