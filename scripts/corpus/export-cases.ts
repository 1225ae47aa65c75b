// The export rules are restated here and in the rule files, so that they check the planner.

import { stat } from 'node:fs/promises';
import sharp from 'sharp';

import { requireBetween, requireEqual, requireNear, type Rule } from './rule-list';
import { measureVideoRules, type ExpectedVideo } from './video-rules';
import type { ExportFileOptions } from '../../dev/host/export-file';
import type { ImageInfo, MediaInfo, VideoInfo } from '../../modules/transcoder/contract';

const CLIP_LENGTH_MS = 60_000;
const MIN_CLIP_LENGTH_MS = 1000;
const MAX_FULL_VIDEO_MS = 900_000;
const SIZE_LIMIT_BYTES = 16_777_216;
const MAX_PHOTO_SIDE_PX = 3840;

export interface ExportCase {
  options: ExportFileOptions;
  outputCount: number;
  /** `outputIndex` is 0-based. */
  measureRules: (outputPath: string, outputIndex: number) => Promise<Rule[]>;
}

export function listExportCases(source: MediaInfo): ExportCase[] {
  return source.kind === 'video'
    ? [createClipsCase(source), createFullVideoCase(source)]
    : [createPhotoCase(source), createPhotoVideoCase(source)];
}

function createClipsCase(source: VideoInfo): ExportCase {
  return {
    options: { mode: 'clips', clipLengthS: 60 },
    outputCount: Math.floor((source.durationMs - MIN_CLIP_LENGTH_MS) / CLIP_LENGTH_MS) + 1,
    measureRules: (outputPath, outputIndex) =>
      measureVideoRules(outputPath, {
        ...describeEncode(source, 1080),
        durationMs: Math.min(CLIP_LENGTH_MS, source.durationMs - outputIndex * CLIP_LENGTH_MS),
        maxBitrateBps: 8_000_000,
      }),
  };
}

/** Uses the smallest size limit. A short source fits it at the bitrate of Best. */
function createFullVideoCase(source: VideoInfo): ExportCase {
  const durationMs = Math.min(source.durationMs, MAX_FULL_VIDEO_MS);
  const isRemux = durationMs === source.durationMs && qualifiesForRemux(source);
  const tier = isRemux ? 1080 : selectTier(durationMs, source.audio !== null);
  const expected = {
    ...describeEncode(source, tier),
    durationMs,
    isRemux,
    maxBitrateBps: 10_000_000,
  };
  return {
    options: { mode: 'full', quality: 16, trimEndMs: durationMs },
    outputCount: 1,
    measureRules: async (outputPath) => [
      requireBetween('sizeBytes', (await stat(outputPath)).size, 1, SIZE_LIMIT_BYTES),
      ...(await measureVideoRules(outputPath, expected)),
    ],
  };
}

function createPhotoCase(source: ImageInfo): ExportCase {
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(source.width, source.height));
  return {
    options: { mode: 'photo' },
    outputCount: 1,
    async measureRules(outputPath) {
      const photo = await sharp(outputPath).metadata();
      return [
        requireEqual('format', photo.format, 'jpeg'),
        requireEqual('colour space', photo.space, 'srgb'),
        requireNear('width', photo.width, Math.max(1, source.width * scale), 0.5),
        requireNear('height', photo.height, Math.max(1, source.height * scale), 0.5),
        ['metadata must be absent', !photo.exif && !photo.xmp && !photo.iptc && !photo.icc],
      ];
    },
  };
}

function createPhotoVideoCase(source: ImageInfo): ExportCase {
  const scale = computeTierScale(source, 1080);
  return {
    options: { mode: 'photoVideo', photoVideoS: 5 },
    outputCount: 1,
    measureRules: (outputPath) =>
      measureVideoRules(outputPath, {
        width: source.width * scale,
        height: source.height * scale,
        durationMs: 5000,
        frameRate: 30,
        maxBitrateBps: 8_000_000,
        hasAudio: false,
        isRemux: false,
      }),
  };
}

function describeEncode(
  source: VideoInfo,
  tier: number,
): Omit<ExpectedVideo, 'durationMs' | 'maxBitrateBps'> {
  const scale = Math.min(1, computeTierScale(source, tier));
  return {
    width: source.width * scale,
    height: source.height * scale,
    frameRate: Math.min(30, roundUpFrameRate(source)),
    hasAudio: source.audio !== null,
    isRemux: false,
  };
}

function computeTierScale({ width, height }: MediaInfo, tier: number): number {
  return Math.min(tier / Math.min(width, height), (tier * 16) / 9 / Math.max(width, height));
}

/** A measured average such as 30.004 fps stands for the integer below it. */
function roundUpFrameRate(source: VideoInfo): number {
  return Math.ceil((source.frameRate ?? Infinity) - 0.01);
}

function selectTier(durationMs: number, hasAudio: boolean): number {
  const totalBitrateBps = (SIZE_LIMIT_BYTES * 8 * 0.95) / (durationMs / 1000);
  const videoBitrateBps = totalBitrateBps - (hasAudio ? 128_000 : 0);
  if (videoBitrateBps >= 800_000) {
    return videoBitrateBps >= 1_500_000 ? 1080 : 720;
  }
  return totalBitrateBps - (hasAudio ? 32_000 : 0) >= 250_000 ? 540 : 360;
}

function qualifiesForRemux(source: VideoInfo): boolean {
  const { audio, audioTrackCount, sizeBytes, durationMs } = source;
  const hasStandardAudio = audio?.codec === 'aacLc' && audio.channelCount <= 2;
  return (
    source.codec === 'h264' &&
    !source.isHdr &&
    source.pixelAspectRatio === 1 &&
    computeTierScale(source, 1080) >= 1 &&
    roundUpFrameRate(source) <= 30 &&
    (source.bitrateBps ?? (8 * sizeBytes) / (durationMs / 1000)) <= 10_000_000 &&
    audioTrackCount === (hasStandardAudio ? 1 : 0) &&
    sizeBytes <= SIZE_LIMIT_BYTES
  );
}
