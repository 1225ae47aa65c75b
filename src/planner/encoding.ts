import { computeBitrateBps } from './size-budget';
import type {
  AudioEncoding,
  AudioInfo,
  FrameLayout,
  VideoEncoding,
  VideoInfo,
} from '../../modules/transcoder/contract';

export const MAX_FRAME_RATE = 30;
export const KEYFRAME_INTERVAL_S = 5;
export const STATUS_BITRATE_BPS = 8_000_000;
export const BEST_BITRATE_BPS = 10_000_000;

/** A measured average such as 24.003 fps stands for the whole number below it. */
const FRAME_RATE_TOLERANCE = 0.01;
const MIN_VBR_BITRATE_BPS_PER_PIXEL = 3;
const MIN_STEREO_BITRATE_BPS = 64_000;

/** Rounds up, because at a fractional rate a gapless 60 s cut lasts longer than 60 s. */
export function roundUpFrameRate(frameRate: number): number {
  return Math.max(1, Math.ceil(frameRate - FRAME_RATE_TOLERANCE));
}

export function computeFrameRate(source: VideoInfo): number {
  return Math.min(MAX_FRAME_RATE, roundUpFrameRate(source.frameRate ?? MAX_FRAME_RATE));
}

/** Returns the bitrate of the video track, or of the container where that is unknown. */
export function getSourceBitrateBps(source: VideoInfo): number {
  return source.bitrateBps ?? computeBitrateBps(source.sizeBytes, source.durationMs);
}

/** Returns the bitrate that re-encodes `source` with little loss. More would only add size. */
export function computeSourceQualityBitrateBps(source: VideoInfo, layout: FrameLayout): number {
  return Math.max(2 * getSourceBitrateBps(source), countCanvasPixels(layout));
}

/** Android 12 and later silently raise a low VBR bitrate, but not a CBR one. */
export function selectBitrateMode(
  bitrateBps: number,
  layout: FrameLayout,
  maxSizeBytes: number,
): VideoEncoding['bitrateMode'] {
  const isLowBitrate = bitrateBps < MIN_VBR_BITRATE_BPS_PER_PIXEL * countCanvasPixels(layout);
  return Number.isFinite(maxSizeBytes) || isLowBitrate ? 'cbr' : 'vbr';
}

export function planAudioEncoding(audio: AudioInfo, bitrateBps: number): AudioEncoding {
  return {
    bitrateBps,
    channelCount: bitrateBps < MIN_STEREO_BITRATE_BPS ? 1 : Math.min(audio.channelCount, 2),
    sampleRateHz: audio.sampleRateHz === 44_100 ? 44_100 : 48_000,
  };
}

export function countCanvasPixels(layout: FrameLayout): number {
  return layout.canvasWidth * layout.canvasHeight;
}
