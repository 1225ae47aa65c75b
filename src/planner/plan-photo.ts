import {
  countCanvasPixels,
  KEYFRAME_INTERVAL_S,
  MAX_FRAME_RATE,
  selectBitrateMode,
  STATUS_BITRATE_BPS,
} from './encoding';
import { computePhotoLayout, computeVideoLayout } from './frame-layout';
import type { PlannedOutput } from './planned-output';
import { getLowerTier } from './resolution-tier';
import { computeSizeBudget, computeSizeBytes } from './size-budget';
import { computeMaxSizeBytes } from './size-limit';
import { TARGET_APP_RULES } from './target-apps';
import type { ImageInfo } from '../../modules/transcoder/contract';
import type { ExportOptions } from '../model/export-options';
import { MS_PER_SECOND } from '../model/units';

const JPEG_QUALITY = 0.92;
const ESTIMATED_JPEG_BYTES_PER_PIXEL = 0.5;

export function planPhoto(source: ImageInfo, options: ExportOptions): PlannedOutput {
  const layout = computePhotoLayout(source, options.frame);
  return {
    step: { kind: 'image', layout, jpegQuality: JPEG_QUALITY },
    width: layout.canvasWidth,
    height: layout.canvasHeight,
    durationMs: null,
    hasAudio: false,
    estimatedSizeBytes: Math.ceil(countCanvasPixels(layout) * ESTIMATED_JPEG_BYTES_PER_PIXEL),
    maxSizeBytes: Infinity,
  };
}

export function planPhotoVideo(source: ImageInfo, options: ExportOptions): PlannedOutput {
  const durationMs = options.photoVideoS * MS_PER_SECOND;
  const maxSizeBytes = computeMaxSizeBytes(options, durationMs);
  const budget = computeSizeBudget(maxSizeBytes, durationMs, false);
  const { maxTier, dimensionMultiple } = TARGET_APP_RULES[options.targetApp];
  const layout = computeVideoLayout(source, {
    frame: options.frame,
    tier: getLowerTier(budget.tier, maxTier),
    dimensionMultiple,
    canUpscale: true,
  });
  const bitrateBps = Math.min(budget.videoBitrateBps, STATUS_BITRATE_BPS);

  return {
    step: {
      kind: 'stillVideo',
      durationMs,
      layout,
      video: {
        bitrateBps,
        bitrateMode: selectBitrateMode(bitrateBps, layout, maxSizeBytes),
        frameRate: MAX_FRAME_RATE,
        keyframeIntervalS: KEYFRAME_INTERVAL_S,
        shouldToneMap: false,
      },
    },
    width: layout.canvasWidth,
    height: layout.canvasHeight,
    durationMs,
    hasAudio: false,
    estimatedSizeBytes: computeSizeBytes(bitrateBps, durationMs),
    maxSizeBytes,
  };
}
