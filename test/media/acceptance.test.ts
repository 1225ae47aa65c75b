import path from 'node:path';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';

import { generateHdrBars } from './support/color-bars';
import { exportOutputs, exportSingleOutput } from './support/exports';
import { createQuadrantImage, writeImage } from './support/image-sources';
import {
  countBlackPixels,
  getBarColors,
  getMaxGradient,
  getRow,
  readFirstFrame,
  readFrameIndexes,
} from './support/pixels';
import { probeVideo, readDurationsS } from './support/probes';
import {
  buildFrameCounter,
  buildNoise,
  buildQuadrants,
  generateVideo,
  repeatVideo,
  STEREO_TONE,
} from './support/video-sources';
import { createFfmpegTranscoder } from '../../dev/host/transcoder/ffmpeg-transcoder';
import { needsConversion } from '../../src/planner/plan-video';

it('acceptance check 1: splits 3:10 into clip-01 to clip-04 of 60, 60, 60 and 10 s', async () => {
  const source = await generateVideo({
    videoGraph: buildFrameCounter(),
    audioGraph: STEREO_TONE,
    durationS: 190,
  });

  const clips = await exportOutputs(source, { mode: 'clips', clipLengthS: 60 });

  expect(clips.map((clip) => path.parse(clip).name)).toEqual([
    'clip-01',
    'clip-02',
    'clip-03',
    'clip-04',
  ]);
  expect(await readDurationsS(clips)).toEqual([60, 60, 60, 10]);
});

it('acceptance check 2: fits 5:00 of 4K in 16,777,216 bytes', async () => {
  const segment = await generateVideo({
    videoGraph: buildNoise('3840x2160', 2),
    durationS: 4,
    outputArguments: ['-preset', 'ultrafast', '-crf', '35'],
  });
  const source = await repeatVideo(segment, 300);

  const output = await probeVideo(await exportSingleOutput(source, { mode: 'full', quality: 16 }));

  expect(output.sizeBytes).toBeLessThanOrEqual(16_777_216);
  expect(output.durationS).toBe(300);
});

describe('acceptance check 4: HDR conversion at Best', () => {
  // Mid grey, reference white and the SDR red (180, 50, 50), as HLG signals.
  const signals = [
    [0.38, 0.38, 0.38],
    [0.75, 0.75, 0.75],
    [0.56, 0.237, 0.176],
  ];
  let source;
  let output;

  beforeAll(async () => {
    source = await generateHdrBars(signals, 'arib-std-b67', '3840x2160');
    output = await exportSingleOutput(source, { mode: 'full', quality: 'best' });
  });

  it('meets the condition of the badge', async () => {
    const info = await createFfmpegTranscoder().probeMedia(pathToFileURL(source).href);

    expect(info.isHdr).toBe(true);
    expect(needsConversion(info)).toBe(true);
  });

  it('writes 1080p SDR H.264', async () => {
    expect((await probeVideo(output)).video).toMatchObject({
      codec_name: 'h264',
      pix_fmt: 'yuv420p',
      color_transfer: 'bt709',
      width: 1920,
      height: 1080,
    });
  });

  it('converts the pixels', async () => {
    const colors = getBarColors(await readFirstFrame(output), 3);

    expect(colors).toBeNear(
      [
        [108, 108, 108],
        [228, 228, 228],
        [180, 50, 50],
      ],
      6,
    );
  });
});

it('acceptance check 5: trims 2:00 to the 45 s that start at 0:30', async () => {
  const source = await generateVideo({
    videoGraph: buildFrameCounter(),
    audioGraph: STEREO_TONE,
    durationS: 120,
  });

  const output = await exportSingleOutput(source, {
    mode: 'full',
    trimStartMs: 30_000,
    trimEndMs: 75_000,
  });

  const frameIndexes = await readFrameIndexes(output);
  expect((await probeVideo(output)).durationS).toBe(45);
  expect([frameIndexes[0], frameIndexes.at(-1)]).toEqual([900, 2249]);
});

describe('acceptance check 6: blurred fill of a landscape video', () => {
  let frame;

  beforeAll(async () => {
    const source = await generateVideo({ videoGraph: buildQuadrants('960x540'), durationS: 1 });
    frame = await readFirstFrame(await exportSingleOutput(source, { mode: 'full', frame: 'blur' }));
  });

  it('is 1080×1920', () => {
    expect([frame.width, frame.height]).toEqual([1080, 1920]);
  });

  it.each([
    ['above', 200],
    ['below', 1720],
  ])('is blurred %s the video', (_position, y) => {
    expect(getMaxGradient(getRow(frame, y))).toBeLessThan(12);
  });

  it('keeps the video sharp', () => {
    expect(getMaxGradient(getRow(frame, 800))).toBeGreaterThan(80);
  });

  it('has no black area', () => {
    expect(countBlackPixels(frame)).toBe(0);
  });
});

it('acceptance check 7: exports a 6000×4000 photo as a 3840×2560 JPEG', async () => {
  const source = await writeImage(createQuadrantImage(6000, 4000));

  const output = await exportSingleOutput(source, { mode: 'photo' });

  expect(await sharp(output).metadata()).toMatchObject({
    format: 'jpeg',
    width: 3840,
    height: 2560,
  });
});

it('acceptance check 8: turns a photo into a 10 s 1080p MP4 without audio', async () => {
  const source = await writeImage(createQuadrantImage(3200, 1800));

  const output = await exportSingleOutput(source, { mode: 'photoVideo', photoVideoS: 10 });

  expect(await probeVideo(output)).toMatchObject({
    durationS: 10,
    tags: { major_brand: 'isom' },
    video: { codec_name: 'h264', width: 1920, height: 1080, avg_frame_rate: 30 },
    audioStreams: [],
  });
});
