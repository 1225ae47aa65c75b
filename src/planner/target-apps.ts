import type { ResolutionTier } from './resolution-tier';
import { isWithinTier } from './resolution-tier';
import { computeSizeBytes } from './size-budget';
import type { VideoInfo } from '../../modules/transcoder/contract';
import type { ClipLengthS, ExportOptions, TargetApp } from '../model/export-options';
import { BYTES_PER_MB } from '../model/units';

/** Constraints on video output. A limit of `Infinity` does not constrain. */
interface TargetAppRules {
  maxTier: ResolutionTier;
  dimensionMultiple: number;
  allowsRotationTag: boolean;
  maxClipLengthS: ClipLengthS;
  /** Of the whole file, container included. */
  maxBitrateBps: number;
  /** Applies to a clip and to a photo's video. */
  maxStatusSizeBytes: number;
  maxFullVideoSizeBytes: number;
  /** The app trims a longer chat video, so Result advises sending it as a document. */
  maxChatDurationMs: number;
}

const UNCONSTRAINED: TargetAppRules = {
  maxTier: 1080,
  dimensionMultiple: 2,
  allowsRotationTag: true,
  maxClipLengthS: 90,
  maxBitrateBps: Infinity,
  maxStatusSizeBytes: Infinity,
  maxFullVideoSizeBytes: Infinity,
  maxChatDurationMs: Infinity,
};

/** docs/export-rules.md gives the evidence for each row. */
export const TARGET_APP_RULES: Record<TargetApp, TargetAppRules> = {
  any: UNCONSTRAINED,
  whatsapp: { ...UNCONSTRAINED, maxTier: 720, maxStatusSizeBytes: 16_000_000 },
  signal: {
    ...UNCONSTRAINED,
    maxTier: 720,
    maxClipLengthS: 30,
    maxBitrateBps: 1_650_000,
    maxFullVideoSizeBytes: 100 * BYTES_PER_MB,
    maxChatDurationMs: 553_000,
  },
  telegram: { ...UNCONSTRAINED, maxTier: 720, dimensionMultiple: 4, allowsRotationTag: false },
};

type Destination = Pick<ExportOptions, 'mode' | 'targetApp'>;

/** Returns the selected clip length, shortened to the longest that the target app accepts. */
export function getEffectiveClipLengthS(
  options: Pick<ExportOptions, 'clipLengthS' | 'targetApp'>,
): ClipLengthS {
  const { maxClipLengthS } = TARGET_APP_RULES[options.targetApp];
  return options.clipLengthS > maxClipLengthS ? maxClipLengthS : options.clipLengthS;
}

export function computeTargetAppLimitBytes(destination: Destination, durationMs: number): number {
  const rules = TARGET_APP_RULES[destination.targetApp];
  return Math.min(
    destination.mode === 'full' ? rules.maxFullVideoSizeBytes : rules.maxStatusSizeBytes,
    computeSizeBytes(rules.maxBitrateBps, durationMs),
  );
}

export function meetsTargetApp(video: VideoInfo, destination: Destination): boolean {
  const rules = TARGET_APP_RULES[destination.targetApp];
  return (
    isWithinTier(video, rules.maxTier) &&
    video.width % rules.dimensionMultiple === 0 &&
    video.height % rules.dimensionMultiple === 0 &&
    (rules.allowsRotationTag || video.rotationDegrees === 0) &&
    video.sizeBytes <= computeTargetAppLimitBytes(destination, video.durationMs)
  );
}
