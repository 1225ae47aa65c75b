import { planExport } from './plan-export';
import { createImageInfo, createOptions, createVideoInfo } from '../../test/fakes/media-fixtures';

function planFirstOutput(source, options) {
  return planExport(source, createOptions(source, options)).outputs[0];
}

function planVideoStep(sourceOverrides, options = {}) {
  return planFirstOutput(createVideoInfo(sourceOverrides), options).step;
}

describe('video bitrate', () => {
  it.each([
    ['a clip', {}, { mode: 'clips' }, 8_000_000],
    ['Best', {}, { quality: 'best' }, 10_000_000],
    ['3 s at 100 MB', { durationMs: 3000 }, { quality: 100 }, 10_000_000],
    ['5:00 at 16 MB', { durationMs: 300_000 }, { quality: 16 }, 297_022],
    ['a 1.5 Mbps source', { bitrateBps: 1_500_000 }, { mode: 'clips' }, 3_000_000],
    ['a source under 0.5 bit/s per pixel', { bitrateBps: 20_000 }, {}, 2_073_600],
    ['an unknown track bitrate', { bitrateBps: null, sizeBytes: 47_500_000 }, {}, 4_000_000],
  ])('follows the rule for %s', (_description, source, options, expectedBitrateBps) => {
    expect(planVideoStep(source, options).video.bitrateBps).toBe(expectedBitrateBps);
  });

  it.each([
    ['vbr', 'without a size limit', {}, {}],
    ['cbr', 'with a size limit', { durationMs: 3000 }, { quality: 100 }],
    ['cbr', 'under 3 bit/s per pixel', { bitrateBps: 3_000_000 }, {}],
  ])('is %s %s', (expectedMode, _description, source, options) => {
    expect(planVideoStep(source, options).video.bitrateMode).toBe(expectedMode);
  });
});

describe('video encoding', () => {
  it.each([
    [29.97, 30],
    [24.003, 24],
    [8.66, 9],
    [240, 30],
    [0.005, 1],
    [null, 30],
  ])('turns %p fps into %i fps', (frameRate, expectedFrameRate) => {
    expect(planVideoStep({ frameRate }).video.frameRate).toBe(expectedFrameRate);
  });

  it('tone-maps HDR', () => {
    expect(planVideoStep({ isHdr: true, bitDepth: 10 }).video.shouldToneMap).toBe(true);
  });

  it('does not tone-map 10-bit SDR', () => {
    expect(planVideoStep({ bitDepth: 10 }).video.shouldToneMap).toBe(false);
  });
});

describe('audio encoding', () => {
  it.each([
    [1, 1],
    [6, 2],
  ])('turns %i channels into %i', (channelCount, expectedChannelCount) => {
    const audio = { codec: 'other', channelCount, sampleRateHz: 48_000 };

    expect(planVideoStep({ audio }).audio.channelCount).toBe(expectedChannelCount);
  });

  it.each([
    [44_100, 44_100],
    [8000, 48_000],
  ])('turns %i Hz into %i Hz', (sampleRateHz, expectedSampleRateHz) => {
    const audio = { codec: 'other', channelCount: 1, sampleRateHz };

    expect(planVideoStep({ audio }).audio.sampleRateHz).toBe(expectedSampleRateHz);
  });

  it('is mono below 64 kbps', () => {
    expect(planVideoStep({ durationMs: 900_000 }, { quality: 16 }).audio.channelCount).toBe(1);
  });

  it('is absent from a muted job', () => {
    expect(planVideoStep({}, { isMuted: true }).audio).toBeNull();
  });
});

describe('photo modes', () => {
  it('plans a JPEG of quality 0.92', () => {
    const { step } = planFirstOutput(createImageInfo(), { mode: 'photo' });

    expect(step).toMatchObject({ kind: 'image', jpegQuality: 0.92 });
  });

  it('plans a photo video at 30 fps and 8 Mbps', () => {
    const { step } = planFirstOutput(createImageInfo(), { mode: 'photoVideo', photoVideoS: 15 });

    expect(step).toMatchObject({
      durationMs: 15_000,
      video: { frameRate: 30, bitrateBps: 8_000_000 },
    });
  });

  it('upscales a small photo to the 1080p tier for a video', () => {
    const source = createImageInfo({ width: 600, height: 400 });

    expect(planFirstOutput(source, { mode: 'photoVideo' })).toMatchObject({
      width: 1620,
      height: 1080,
    });
  });
});

describe('space check', () => {
  it('requires twice the estimated size of all clips', () => {
    const source = createVideoInfo();

    expect(planExport(source, createOptions(source, { mode: 'clips' }))).toMatchObject({
      estimatedSizeBytes: 193_040_000,
      requiredBytes: 386_080_000,
    });
  });

  it('estimates a photo at 0.5 bytes per output pixel', () => {
    const output = planFirstOutput(createImageInfo(), { mode: 'photo' });

    expect(output.estimatedSizeBytes).toBe(4_915_200);
  });
});

describe('invalid options', () => {
  it.each([
    [-1, 5000],
    [0, 190_001],
    [5000, 5999],
  ])('rejects a trim from %i ms to %i ms', (trimStartMs, trimEndMs) => {
    expect(() => planVideoStep({}, { trimStartMs, trimEndMs })).toThrow(RangeError);
  });

  it('rejects an image in a video mode', () => {
    expect(() => planFirstOutput(createImageInfo(), { mode: 'clips' })).toThrow(TypeError);
  });
});
