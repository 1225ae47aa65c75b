import { fileURLToPath } from 'node:url';

import type {
  AudioEncoding,
  TranscodeStep,
  VideoEncoding,
} from '../../../modules/transcoder/contract';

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

function buildRateLimitArguments(bitrateBps: number, durationMs: number): string[] {
  const bufferS = Math.min(2, durationMs / 10000);
  return ['-maxrate', String(bitrateBps), '-bufsize', String(Math.round(bitrateBps * bufferS))];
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
