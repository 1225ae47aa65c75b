import { canRemux } from './plan-remux';
import { getKeptAudio } from './plan-video';
import type { ResolutionTier } from './resolution-tier';
import { computeFitScale, getPortraitBox, isWithinTier } from './resolution-tier';
import { computeMax720pDurationMs, computeSizeBudget } from './size-budget';
import { computeMaxSizeBytes } from './size-limit';
import type { VideoInfo } from '../../modules/transcoder/contract';
import { getKeptDurationMs, QUALITIES } from '../model/export-options';
import type { ExportOptions, Quality } from '../model/export-options';

export interface ResolutionWarning {
  /** The longest kept length that restores 720p. */
  maxDurationMs: number;
  /** The smallest limit that restores 720p, or `null` when the target app's limit prevents it. */
  suggestedQuality: Quality | null;
}

/** Returns a warning when the size limit of a full video downscales `source` to less than 720p. */
export function findResolutionWarning(
  source: VideoInfo,
  options: ExportOptions,
): ResolutionWarning | null {
  if (options.mode !== 'full' || canRemux(source, options)) {
    return null;
  }

  const durationMs = getKeptDurationMs(options);
  const hasAudio = getKeptAudio(source, options) !== null;
  const computeLimitBytes = (quality: Quality): number =>
    computeMaxSizeBytes({ ...options, quality }, durationMs);
  const computeTier = (quality: Quality): ResolutionTier =>
    computeSizeBudget(computeLimitBytes(quality), durationMs, hasAudio).tier;

  const tier = computeTier(options.quality);
  if (tier >= 720 || !isDownscaled(source, options, tier)) {
    return null;
  }
  return {
    maxDurationMs: computeMax720pDurationMs(computeLimitBytes(options.quality), hasAudio),
    suggestedQuality: QUALITIES.findLast((quality) => computeTier(quality) >= 720) ?? null,
  };
}

function isDownscaled(source: VideoInfo, options: ExportOptions, tier: ResolutionTier): boolean {
  if (options.frame === 'original') {
    return !isWithinTier(source, tier);
  }
  return computeFitScale(source, getPortraitBox(tier)) < 1;
}
