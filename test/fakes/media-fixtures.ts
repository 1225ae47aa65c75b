import type { ImageInfo, VideoInfo } from '../../modules/transcoder/contract';
import type { ExportOptions } from '../../src/model/export-options';
import { createDefaultOptions, INITIAL_SETTINGS } from '../../src/model/settings';

/** A 3:10 landscape 1080p camera recording with sound. Being HEVC, it is never remuxed. */
export function createVideoInfo(overrides: Partial<VideoInfo> = {}): VideoInfo {
  return {
    kind: 'video',
    width: 1920,
    height: 1080,
    sizeBytes: 380_000_000,
    durationMs: 190_000,
    codec: 'other',
    bitrateBps: 16_000_000,
    frameRate: 30,
    bitDepth: 8,
    isHdr: false,
    rotationDegrees: 0,
    pixelAspectRatio: 1,
    audio: { codec: 'aacLc', channelCount: 2, sampleRateHz: 48_000 },
    audioTrackCount: 1,
    ...overrides,
  };
}

/** A 20 s H.264 video that qualifies for remux. */
export function createRemuxableVideoInfo(overrides: Partial<VideoInfo> = {}): VideoInfo {
  return createVideoInfo({
    codec: 'h264',
    durationMs: 20_000,
    bitrateBps: 4_000_000,
    sizeBytes: 10_400_000,
    ...overrides,
  });
}

export function createImageInfo(overrides: Partial<ImageInfo> = {}): ImageInfo {
  return { kind: 'image', width: 6000, height: 4000, sizeBytes: 9_000_000, ...overrides };
}

/** The options of an untrimmed export with the initial settings. */
export function createOptions(source, overrides: Partial<ExportOptions>): ExportOptions {
  const defaultOptions = createDefaultOptions(INITIAL_SETTINGS, 'full', source.durationMs ?? 0);
  return { ...defaultOptions, ...overrides };
}
