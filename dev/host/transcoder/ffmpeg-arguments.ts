import { fileURLToPath } from 'node:url';

import type {
  AudioEncoding,
  TranscodeStep,
  VideoEncoding,
} from '../../../modules/transcoder/contract';
import { MS_PER_SECOND } from '../../../src/model/units';

const MAX_RATE_BUFFER_MS = 2000;
/** Of the output's duration. */
const MAX_RATE_BUFFER_FRACTION = 0.1;
const INITIAL_BUFFER_FULLNESS = 0.75;

/**
 * Opens `path` at the last keyframe up to `seekMs`, which becomes timestamp 0. The frames before
 * it reach the filters with negative timestamps, because one of them may still be on screen.
 */
export function buildInputArguments(path: string, seekMs: number): string[] {
  const seekArguments = seekMs > 0 ? ['-noaccurate_seek', '-ss', `${seekMs}ms`] : [];
  // Rebuilding the filters when the frame size changes would restart their frame count.
  return [...seekArguments, '-reinit_filter:v', '0', '-i', path];
}

/** Uses only what a phone's encoder also has: one pass, no B-frames, a fixed keyframe interval. */
export function buildVideoEncoderArguments(video: VideoEncoding, durationMs: number): string[] {
  return [
    ...['-c:v', 'libx264', '-preset', 'veryfast', '-bf', '0', '-r', String(video.frameRate)],
    ...['-g', String(video.frameRate * video.keyframeIntervalS), '-sc_threshold', '0'],
    ...['-b:v', String(video.bitrateBps)],
    ...(video.bitrateMode === 'cbr' ? buildRateLimitArguments(video.bitrateBps, durationMs) : []),
  ];
}

/**
 * The output exceeds `bitrateBps` by the bits that the rate buffer loses from start to end. x264
 * ends with it about half full, so that is a quarter of the buffer, or 2.5% of a short output.
 */
function buildRateLimitArguments(bitrateBps: number, durationMs: number): string[] {
  const bufferMs = Math.min(MAX_RATE_BUFFER_MS, durationMs * MAX_RATE_BUFFER_FRACTION);
  const bufferBits = Math.round((bitrateBps * bufferMs) / MS_PER_SECOND);
  return [
    ...['-maxrate', String(bitrateBps), '-bufsize', String(bufferBits)],
    ...['-rc_init_occupancy', String(Math.round(bufferBits * INITIAL_BUFFER_FULLNESS))],
  ];
}

export function buildAudioEncoderArguments(audio: AudioEncoding): string[] {
  return ['-c:a', 'aac', '-b:a', String(audio.bitrateBps)];
}

export function buildMp4OutputArguments(step: TranscodeStep): string[] {
  return [
    ...['-map_metadata', '-1', '-map_chapters', '-1'],
    ...['-metadata', `creation_time=${new Date(step.creationTimeMs).toISOString()}`],
    ...['-movflags', '+faststart', '-f', 'mp4', fileURLToPath(step.outputUri)],
  ];
}
