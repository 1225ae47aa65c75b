import type { ResolutionTier } from './resolution-tier';
import { BITS_PER_BYTE, MS_PER_SECOND } from '../model/units';

/** The rest of a size limit is container headroom. */
export const PAYLOAD_FRACTION = 0.95;

const AUDIO_BITRATE_BPS = 128_000;
const MIN_AUDIO_BITRATE_BPS = 32_000;
const MIN_VIDEO_BITRATE_BPS_BY_TIER = { 1080: 1_500_000, 720: 800_000, 540: 250_000 };
/** At the lowest bitrates the sample tables, whose size follows the duration, exceed the headroom. */
const CONTAINER_RESERVE_BPS = 8000;

export interface SizeBudget {
  tier: ResolutionTier;
  videoBitrateBps: number;
  /** 0 without audio. */
  audioBitrateBps: number;
}

/** Divides `limitBytes`, which may be `Infinity`, between video and audio, and selects the tier. */
export function computeSizeBudget(
  limitBytes: number,
  durationMs: number,
  hasAudio: boolean,
): SizeBudget {
  const totalBitrateBps = computeBitrateBps(limitBytes * PAYLOAD_FRACTION, durationMs);
  const audioBitrateBps = hasAudio ? computeAudioBitrateBps(totalBitrateBps) : 0;
  const videoBitrateBps = totalBitrateBps - audioBitrateBps;

  const tier = ([1080, 720, 540] as const).find(
    (candidateTier) => videoBitrateBps >= MIN_VIDEO_BITRATE_BPS_BY_TIER[candidateTier],
  );
  if (tier === undefined) {
    return { tier: 360, videoBitrateBps: videoBitrateBps - CONTAINER_RESERVE_BPS, audioBitrateBps };
  }
  return { tier, videoBitrateBps, audioBitrateBps };
}

/** Returns the longest whole number of seconds that `limitBytes` holds at 720p. */
export function computeMax720pDurationMs(limitBytes: number, hasAudio: boolean): number {
  const totalBitrateBps = MIN_VIDEO_BITRATE_BPS_BY_TIER[720] + (hasAudio ? AUDIO_BITRATE_BPS : 0);
  const payloadBits = limitBytes * PAYLOAD_FRACTION * BITS_PER_BYTE;
  return Math.floor(payloadBits / totalBitrateBps) * MS_PER_SECOND;
}

export function computeBitrateBps(sizeBytes: number, durationMs: number): number {
  return Math.floor((sizeBytes * BITS_PER_BYTE * MS_PER_SECOND) / durationMs);
}

export function computeSizeBytes(bitrateBps: number, durationMs: number): number {
  return Math.floor((bitrateBps * durationMs) / MS_PER_SECOND / BITS_PER_BYTE);
}

/** Audio gives up bitrate to keep video at the minimum for 540p. */
function computeAudioBitrateBps(totalBitrateBps: number): number {
  const remainingBitrateBps = totalBitrateBps - MIN_VIDEO_BITRATE_BPS_BY_TIER[540];
  return Math.max(MIN_AUDIO_BITRATE_BPS, Math.min(AUDIO_BITRATE_BPS, remainingBitrateBps));
}
