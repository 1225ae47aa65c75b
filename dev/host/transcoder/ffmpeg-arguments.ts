import { fileURLToPath } from 'node:url';

import type {
  AudioEncoding,
  TranscodeStep,
  VideoEncoding,
} from '../../../modules/transcoder/contract';
import { MS_PER_SECOND } from '../../../src/model/units';

/** The part of a short output's bits that its first keyframe may take in advance. */
const MAX_ADVANCE_FRACTION = 0.025;
const MAX_ADVANCE_S = 0.5;
const MIN_RATE_BUFFER_S = 0.5;
/** A smaller buffer cannot hold the stream headers and a keyframe, which then comes out grey. */
const MIN_RATE_BUFFER_BITS = 64_000;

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
    ...(video.bitrateMode === 'cbr'
      ? buildCbrArguments(video.bitrateBps, durationMs)
      : ['-b:v', String(video.bitrateBps)]),
  ];
}

/**
 * x264 ends with its rate buffer about half full, so it spends the initial fullness above one half
 * in advance. The refill rate is lower by that much, which keeps the average within `bitrateBps`.
 */
function buildCbrArguments(bitrateBps: number, durationMs: number): string[] {
  const durationS = durationMs / MS_PER_SECOND;
  const advanceBits = bitrateBps * Math.min(MAX_ADVANCE_S, durationS * MAX_ADVANCE_FRACTION);
  const bufferBits = Math.max(
    4 * advanceBits,
    bitrateBps * MIN_RATE_BUFFER_S,
    MIN_RATE_BUFFER_BITS,
  );
  const refillBps = (bitrateBps - advanceBits / durationS).toFixed();
  return [
    ...['-b:v', refillBps, '-maxrate', refillBps, '-bufsize', bufferBits.toFixed()],
    ...['-rc_init_occupancy', (bufferBits / 2 + advanceBits).toFixed()],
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
