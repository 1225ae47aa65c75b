import type { ImportedSource } from './draft';
import type { ThumbnailRequest, Transcoder } from '../../modules/transcoder/contract';
import type { TimeRange } from '../planner/clip-ranges';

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

  const sourceRange = { startMs: 0, endMs: source.durationMs };
  return createFilmstripRequest(sourceUri, sourceRange, FILMSTRIP_FRAME_COUNT, directoryUri);
}

/** Divides `range` into `frameCount` equal intervals, and requests a frame from inside each. */
export function createFilmstripRequest(
  sourceUri: string,
  range: TimeRange,
  frameCount: number,
  directoryUri: string,
): ThumbnailRequest {
  const intervalMs = (range.endMs - range.startMs) / frameCount;
  return {
    sourceUri,
    maxSidePx: FILMSTRIP_SIDE_PX,
    toleranceMs: Math.floor(intervalMs / 2),
    thumbnails: Array.from({ length: frameCount }, (_, frameIndex) => {
      const timeMs = Math.round(range.startMs + (frameIndex + 0.5) * intervalMs);
      return { timeMs, outputUri: `${directoryUri}frame-${timeMs}.jpg` };
    }),
  };
}
