import { pathToFileURL } from 'node:url';

import { generateColorBars, generateHdrBars } from './support/color-bars';
import { setRotationTag } from './support/file-edits';
import { createQuadrantImage, writeImage } from './support/image-sources';
import {
  BLUE,
  getCenterColor,
  getQuadrantColors,
  GREEN,
  readFrameIndexes,
  readImage,
  RED,
  WHITE,
} from './support/pixels';
import { createTemporaryPath } from './support/temporary-files';
import { buildFrameCounter, buildQuadrants, generateVideo } from './support/video-sources';
import { createFfmpegTranscoder } from '../../dev/host/transcoder/ffmpeg-transcoder';

async function extractThumbnails(
  source,
  { timesMs = [0], toleranceMs = 0, maxSidePx = 1000 } = {},
) {
  const outputPaths = timesMs.map(() => createTemporaryPath('thumbnail.jpg'));
  await createFfmpegTranscoder().extractThumbnails({
    sourceUri: pathToFileURL(source).href,
    maxSidePx,
    toleranceMs,
    thumbnails: timesMs.map((timeMs, index) => ({
      timeMs,
      outputUri: pathToFileURL(outputPaths[index]).href,
    })),
  });
  return outputPaths;
}

async function readThumbnail(source, options = {}) {
  const [outputPath] = await extractThumbnails(source, options);
  return readImage(outputPath);
}

describe.each([
  ['H.264', ['-sc_threshold', '0']],
  ['fragmented H.264', ['-sc_threshold', '0', '-movflags', 'frag_keyframe+empty_moov']],
  ['open-GOP HEVC', ['-c:v', 'libx265', '-x265-params', 'scenecut=0']],
])('12 s of %s at 30 fps with a keyframe every 2 s', (_format, formatArguments) => {
  let source;

  beforeAll(async () => {
    const outputArguments = ['-g', '60', ...formatArguments];
    source = await generateVideo({
      videoGraph: buildFrameCounter(),
      durationS: 12,
      outputArguments,
    });
  });

  async function extractFrameIndexes(timesMs, toleranceMs) {
    const outputPaths = await extractThumbnails(source, { timesMs, toleranceMs });
    return (await Promise.all(outputPaths.map(readFrameIndexes))).flat();
  }

  it('gives the exact frames without a tolerance', async () => {
    const frameIndexes = await extractFrameIndexes([9000, 0, 500, 1980, 2000, 4100, 7000], 0);

    expect(frameIndexes).toEqual([270, 0, 15, 59, 60, 123, 210]);
  });

  it('gives a keyframe only where one is within the tolerance', async () => {
    expect(await extractFrameIndexes([1700, 3000, 4400], 500)).toEqual([60, 90, 120]);
  });

  it('gives the last frame for a time past the end', async () => {
    expect(await extractFrameIndexes([60_000], 0)).toEqual([359]);
  });
});

describe.each([
  ['video', async () => setRotationTag(await generateVideo({ videoGraph: buildQuadrants() }), 90)],
  ['photo', () => writeImage(createQuadrantImage(320, 180).withMetadata({ orientation: 6 }))],
])('the thumbnail of a rotated 320×180 %s', (_kind, createSource) => {
  it('is upright', async () => {
    const thumbnail = await readThumbnail(await createSource());

    expect(getQuadrantColors(thumbnail)).toBeNear([BLUE, RED, WHITE, GREEN], 8);
  });

  it.each([
    [[45, 80], 80],
    [[180, 320], 1000],
  ])('measures %j for maxSidePx %i', async (expectedSize, maxSidePx) => {
    const thumbnail = await readThumbnail(await createSource(), { maxSidePx });

    expect([thumbnail.width, thumbnail.height]).toEqual(expectedSize);
  });
});

it('keeps the colour of BT.709 video', async () => {
  const thumbnail = await readThumbnail(await generateColorBars([[0.2, 0.8, 0.2]]));

  expect(getCenterColor(thumbnail)).toBeNear([51, 204, 51], 4);
});

it('tone-maps the reference white of HDR video', async () => {
  const thumbnail = await readThumbnail(await generateHdrBars([[0.58, 0.58, 0.58]], 'smpte2084'));

  expect(getCenterColor(thumbnail)).toBeNear([228, 228, 228], 5);
});
