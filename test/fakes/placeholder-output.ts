import { createImageInfo, createVideoInfo } from './media-fixtures';
import type { MediaInfo, TranscodeStep } from '../../modules/transcoder/contract';

/** Describes the file that an encoder writes for `step` when it meets every planned number. */
export function createPlaceholderOutput(step: TranscodeStep, source: MediaInfo): MediaInfo {
  if (step.kind === 'remux') {
    return source;
  }

  const size = { width: step.layout.canvasWidth, height: step.layout.canvasHeight };
  if (step.kind === 'image') {
    return createImageInfo({ ...size, sizeBytes: Math.ceil((size.width * size.height) / 3) });
  }

  const durationMs = step.kind === 'video' ? step.endMs - step.startMs : step.durationMs;
  const audio = step.kind === 'video' ? step.audio : null;
  const totalBitrateBps = step.video.bitrateBps + (audio?.bitrateBps ?? 0);
  return createVideoInfo({
    ...size,
    durationMs,
    sizeBytes: Math.round((totalBitrateBps * durationMs) / 8000),
    codec: 'h264',
    bitrateBps: step.video.bitrateBps,
    frameRate: step.video.frameRate,
    audio: audio && { ...audio, codec: 'aacLc' },
    audioTrackCount: audio ? 1 : 0,
  });
}
