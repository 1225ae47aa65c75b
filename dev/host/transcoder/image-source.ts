import { stat } from 'node:fs/promises';
import sharp, { type Metadata, type Sharp } from 'sharp';

import type { ImageInfo } from '../../../modules/transcoder/contract';

// The cache is keyed by path, and would keep deleted sources open.
sharp.cache(false);

export interface ImageSource {
  kind: 'image';
  path: string;
  info: ImageInfo;
  metadata: Metadata;
}

/** The app applies its own size limit. Phones display a JPEG that has only decoder warnings. */
export function openImageFile(path: string): Sharp {
  return sharp(path, {
    autoOrient: true,
    limitInputPixels: false,
    unlimited: true,
    failOn: 'error',
  });
}

/** Reads only the header, whatever the size of the image. */
export async function probeImageSource(path: string): Promise<ImageSource> {
  const metadata = await openImageFile(path).metadata();
  const { size: sizeBytes } = await stat(path);
  return {
    kind: 'image',
    path,
    metadata,
    info: { kind: 'image', ...metadata.autoOrient, sizeBytes },
  };
}
