import { computeClipCount, MIN_OUTPUT_DURATION_MS } from './clip-ranges';
import { getEffectiveClipLengthS } from './target-apps';
import type { MediaInfo } from '../../modules/transcoder/contract';
import type { ExportOptions } from '../model/export-options';
import { getKeptDurationMs } from '../model/export-options';
import { MS_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND } from '../model/units';

export const MAX_SOURCE_DURATION_MS = 6 * MS_PER_HOUR;
export const MAX_VIDEO_SIDE_PX = 8192;
export const MAX_PHOTO_PIXEL_COUNT = 250_000_000;
const MAX_FULL_VIDEO_DURATION_MS = 15 * MS_PER_MINUTE;
export const MAX_CLIP_COUNT = 200;

export type SourceViolation = 'videoTooShort' | 'videoTooLong' | 'videoTooLarge' | 'photoTooLarge';

export type TrimViolation =
  { kind: 'tooShort' } | { kind: 'tooLong' | 'tooManyClips'; maxDurationMs: number };

/** Returns the limit that keeps `source` out of the editor, if any. */
export function findSourceViolation(source: MediaInfo): SourceViolation | null {
  if (source.kind === 'image') {
    return source.width * source.height > MAX_PHOTO_PIXEL_COUNT ? 'photoTooLarge' : null;
  }
  if (source.durationMs < MIN_OUTPUT_DURATION_MS) {
    return 'videoTooShort';
  }
  if (source.durationMs > MAX_SOURCE_DURATION_MS) {
    return 'videoTooLong';
  }
  return Math.max(source.width, source.height) > MAX_VIDEO_SIDE_PX ? 'videoTooLarge' : null;
}

/** Returns the limit that disables Export in a video mode, if any. */
export function findTrimViolation(options: ExportOptions): TrimViolation | null {
  const keptDurationMs = getKeptDurationMs(options);
  const clipLengthMs = getEffectiveClipLengthS(options) * MS_PER_SECOND;

  if (keptDurationMs < MIN_OUTPUT_DURATION_MS) {
    return { kind: 'tooShort' };
  }
  if (options.mode === 'full' && keptDurationMs > MAX_FULL_VIDEO_DURATION_MS) {
    return { kind: 'tooLong', maxDurationMs: MAX_FULL_VIDEO_DURATION_MS };
  }
  if (options.mode === 'clips' && computeClipCount(keptDurationMs, clipLengthMs) > MAX_CLIP_COUNT) {
    return { kind: 'tooManyClips', maxDurationMs: MAX_CLIP_COUNT * clipLengthMs };
  }
  return null;
}
