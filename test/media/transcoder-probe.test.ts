import { copyFile, stat } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';

import { generateColorBars, generateHdrBars } from './support/color-bars';
import { setRotationTag } from './support/file-edits';
import { createQuadrantImage, writeImage } from './support/image-sources';
import { createTemporaryPath } from './support/temporary-files';
import { generateVideo, STEREO_TONE } from './support/video-sources';
import { createFfmpegTranscoder } from '../../dev/host/transcoder/ffmpeg-transcoder';

const GREY_SIGNALS = [[0.5, 0.5, 0.5]];

function probeMedia(filePath) {
  return createFfmpegTranscoder().probeMedia(pathToFileURL(filePath).href);
}

it('describes a video', async () => {
  const source = await generateVideo({ audioGraph: STEREO_TONE });

  expect(await probeMedia(source)).toEqual({
    kind: 'video',
    width: 320,
    height: 180,
    sizeBytes: (await stat(source)).size,
    durationMs: 2000,
    codec: 'h264',
    bitrateBps: expect.any(Number),
    frameRate: 30,
    bitDepth: 8,
    isHdr: false,
    rotationDegrees: 0,
    pixelAspectRatio: 1,
    audio: { codec: 'aacLc', channelCount: 2, sampleRateHz: 48_000 },
    audioTrackCount: 1,
  });
});

it('describes an image by its display size', async () => {
  const source = await writeImage(createQuadrantImage(120, 80).withMetadata({ orientation: 6 }));

  expect(await probeMedia(source)).toEqual({
    kind: 'image',
    width: 80,
    height: 120,
    sizeBytes: (await stat(source)).size,
  });
});

it.each([90, 180, 270])('reports a clockwise rotation of %i degrees', async (rotationDegrees) => {
  const source = await setRotationTag(await generateVideo(), rotationDegrees);

  expect(await probeMedia(source)).toMatchObject({ rotationDegrees });
});

it.each(['arib-std-b67', 'smpte2084'])('reports transfer %s as HDR', async (transfer) => {
  const source = await generateHdrBars(GREY_SIGNALS, transfer);

  expect(await probeMedia(source)).toMatchObject({ bitDepth: 10, isHdr: true });
});

it('does not report 10-bit SDR as HDR', async () => {
  const source = await generateColorBars(GREY_SIGNALS, { bitDepth: 10 });

  expect(await probeMedia(source)).toMatchObject({ bitDepth: 10, isHdr: false });
});

it('reports 4:4:4 H.264 as another codec', async () => {
  const source = await generateVideo({ outputArguments: ['-pix_fmt', 'yuv444p'] });

  expect(await probeMedia(source)).toMatchObject({ codec: 'other' });
});

it('reports no bitrate for Matroska, which states none', async () => {
  const source = await generateVideo({ fileName: 'source.mkv' });

  expect(await probeMedia(source)).toMatchObject({ durationMs: 2000, bitrateBps: null });
});

it('describes the new content of an overwritten file', async () => {
  const source = await generateVideo({ durationS: 2 });
  await probeMedia(source);

  await copyFile(await generateVideo({ durationS: 1 }), source);

  expect(await probeMedia(source)).toMatchObject({ durationMs: 1000 });
});

it('rejects a missing file with source_missing', async () => {
  const result = probeMedia(createTemporaryPath('missing.mp4'));

  await expect(result).rejects.toMatchObject({ code: 'source_missing' });
});
