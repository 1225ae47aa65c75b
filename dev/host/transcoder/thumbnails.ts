import { writeJpeg } from './image-canvas';
import { decodeImage, openRgbPixels } from './image-decoder';
import { probeSource } from './media-source';
import { extractVideoThumbnails } from './video-thumbnails';
import type { ThumbnailRequest } from '../../../modules/transcoder/contract';
import type { Size } from '../../../src/planner/resolution-tier';

const JPEG_QUALITY = 0.85;

export async function extractThumbnails(request: ThumbnailRequest): Promise<void> {
  const source = await probeSource(request.sourceUri);
  const size = limitLongSide(source.info, request.maxSidePx);
  if (source.kind === 'video') {
    await extractVideoThumbnails(source, size, request);
    return;
  }

  const pixels = await decodeImage(source, size);
  for (const { outputUri } of request.thumbnails) {
    await writeJpeg(openRgbPixels(pixels, size), JPEG_QUALITY, outputUri);
  }
}

function limitLongSide({ width, height }: Size, maxSidePx: number): Size {
  const scale = Math.min(1, maxSidePx / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
