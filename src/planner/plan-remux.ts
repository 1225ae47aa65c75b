import {
  BEST_BITRATE_BPS,
  getSourceBitrateBps,
  MAX_FRAME_RATE,
  roundUpFrameRate,
} from './encoding';
import { needsConversion } from './plan-video';
import type { PlannedOutput } from './planned-output';
import { computeMaxSizeBytes, getUserLimitBytes } from './size-limit';
import { meetsTargetApp } from './target-apps';
import type { VideoInfo } from '../../modules/transcoder/contract';
import { getKeptDurationMs } from '../model/export-options';
import type { ExportOptions } from '../model/export-options';

/** True when `source` already is the full video that `options` describe, except for its metadata. */
export function canRemux(source: VideoInfo, options: ExportOptions): boolean {
  return (
    hasStandardVideo(source) &&
    hasStandardAudio(source) &&
    getKeptDurationMs(options) === source.durationMs &&
    !options.isMuted &&
    options.frame === 'original' &&
    source.sizeBytes <= getUserLimitBytes(options) &&
    meetsTargetApp(source, options)
  );
}

export function planRemux(source: VideoInfo, options: ExportOptions): PlannedOutput {
  return {
    step: { kind: 'remux' },
    width: source.width,
    height: source.height,
    durationMs: source.durationMs,
    hasAudio: source.audio !== null,
    estimatedSizeBytes: source.sizeBytes,
    maxSizeBytes: computeMaxSizeBytes(options, source.durationMs),
  };
}

function hasStandardVideo(source: VideoInfo): boolean {
  return (
    source.codec === 'h264' &&
    !needsConversion(source) &&
    source.pixelAspectRatio === 1 &&
    source.frameRate !== null &&
    roundUpFrameRate(source.frameRate) <= MAX_FRAME_RATE &&
    getSourceBitrateBps(source) <= BEST_BITRATE_BPS
  );
}

function hasStandardAudio({ audio, audioTrackCount }: VideoInfo): boolean {
  if (audio === null) {
    return audioTrackCount === 0;
  }
  return audioTrackCount === 1 && audio.codec === 'aacLc' && audio.channelCount <= 2;
}
