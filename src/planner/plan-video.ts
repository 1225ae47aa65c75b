import type { TimeRange } from './clip-ranges';
import {
  BEST_BITRATE_BPS,
  computeFrameRate,
  computeSourceQualityBitrateBps,
  KEYFRAME_INTERVAL_S,
  planAudioEncoding,
  selectBitrateMode,
  STATUS_BITRATE_BPS,
} from './encoding';
import { computeVideoLayout } from './frame-layout';
import type { PlannedOutput } from './planned-output';
import { getLowerTier, isWithinTier } from './resolution-tier';
import { computeSizeBudget, computeSizeBytes } from './size-budget';
import { computeMaxSizeBytes } from './size-limit';
import { TARGET_APP_RULES } from './target-apps';
import type { AudioInfo, VideoInfo } from '../../modules/transcoder/contract';
import type { ExportOptions } from '../model/export-options';

/** Plans the encode of `range`, as a clip or as the full video. */
export function planVideo(
  source: VideoInfo,
  options: ExportOptions,
  range: TimeRange,
): PlannedOutput {
  const durationMs = range.endMs - range.startMs;
  const keptAudio = getKeptAudio(source, options);
  const maxSizeBytes = computeMaxSizeBytes(options, durationMs);
  const budget = computeSizeBudget(maxSizeBytes, durationMs, keptAudio !== null);
  const { maxTier, dimensionMultiple } = TARGET_APP_RULES[options.targetApp];
  const layout = computeVideoLayout(source, {
    frame: options.frame,
    tier: getLowerTier(budget.tier, maxTier),
    dimensionMultiple,
    canUpscale: false,
  });
  const bitrateBps = Math.min(
    budget.videoBitrateBps,
    options.mode === 'full' ? BEST_BITRATE_BPS : STATUS_BITRATE_BPS,
    computeSourceQualityBitrateBps(source, layout),
  );

  return {
    step: {
      kind: 'video',
      ...range,
      layout,
      video: {
        bitrateBps,
        bitrateMode: selectBitrateMode(bitrateBps, layout, maxSizeBytes),
        frameRate: computeFrameRate(source),
        keyframeIntervalS: KEYFRAME_INTERVAL_S,
        shouldToneMap: source.isHdr,
      },
      audio: keptAudio && planAudioEncoding(keptAudio, budget.audioBitrateBps),
    },
    width: layout.canvasWidth,
    height: layout.canvasHeight,
    durationMs,
    hasAudio: keptAudio !== null,
    estimatedSizeBytes: computeSizeBytes(bitrateBps + budget.audioBitrateBps, durationMs),
    maxSizeBytes,
  };
}

export function getKeptAudio(source: VideoInfo, options: ExportOptions): AudioInfo | null {
  return options.isMuted ? null : source.audio;
}

/** True when the editor shows its conversion badge. */
export function needsConversion(source: VideoInfo): boolean {
  return source.isHdr || source.bitDepth > 8 || !isWithinTier(source, 1080);
}
