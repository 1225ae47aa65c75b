import type { ImportedSource } from './draft';
import type { ThumbnailRequest, Transcoder } from '../../modules/transcoder/contract';

const THUMBNAIL_SIDE_PX = 960;
/** The very first frame of a video is often black. */
const THUMBNAIL_TIME_MS = 500;
const PHOTO_PREVIEW_SIDE_PX = 1600;
const FILMSTRIP_SIDE_PX = 320;

export const FILMSTRIP_FRAME_COUNT = 16;

export function extractThumbnail(
  transcoder: Transcoder,
  sourceUri: string,
  outputUri: string,
): Promise<void> {
  return transcoder.extractThumbnails({
    sourceUri,
    maxSidePx: THUMBNAIL_SIDE_PX,
    toleranceMs: 0,
    thumbnails: [{ timeMs: THUMBNAIL_TIME_MS, outputUri }],
  });
}

/** Requests the editor's images: one large one of a photo, or the filmstrip of a video. */
export function createPreviewRequest(
  { sourceUri, source }: ImportedSource,
  directoryUri: string,
): ThumbnailRequest {
  if (source.kind === 'image') {
    const thumbnails = [{ timeMs: 0, outputUri: `${directoryUri}photo.jpg` }];
    return { sourceUri, maxSidePx: PHOTO_PREVIEW_SIDE_PX, toleranceMs: 0, thumbnails };
  }

  // Each frame stands for one of the equal intervals of the source, and comes from inside it.
  const intervalMs = source.durationMs / FILMSTRIP_FRAME_COUNT;
  return {
    sourceUri,
    maxSidePx: FILMSTRIP_SIDE_PX,
    toleranceMs: Math.floor(intervalMs / 2),
    thumbnails: Array.from({ length: FILMSTRIP_FRAME_COUNT }, (_, frameIndex) => ({
      timeMs: Math.round((frameIndex + 0.5) * intervalMs),
      outputUri: `${directoryUri}frame-${frameIndex}.jpg`,
    })),
  };
}
