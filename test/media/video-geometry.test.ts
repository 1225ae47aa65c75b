import { exportClip } from './support/exports';
import { setRotationTag } from './support/file-edits';
import {
  BLACK,
  BLUE,
  getPixel,
  getQuadrantColors,
  GREEN,
  readFirstFrame,
  readFrameIndexes,
  RED,
  WHITE,
} from './support/pixels';
import { probeVideo } from './support/probes';
import { createTemporaryPath } from './support/temporary-files';
import { buildFrameCounter, buildQuadrants, generateVideo } from './support/video-sources';
import { runFfmpeg } from '../../dev/host/transcoder/ffmpeg-process';

it.each([
  [90, [BLUE, RED, WHITE, GREEN], { width: 180, height: 320 }],
  [180, [WHITE, BLUE, GREEN, RED], { width: 320, height: 180 }],
  [270, [GREEN, WHITE, RED, BLUE], { width: 180, height: 320 }],
])('applies rotation tag %i to the pixels', async (degrees, expectedColors, expectedSize) => {
  const source = await setRotationTag(
    await generateVideo({ videoGraph: buildQuadrants() }),
    degrees,
  );

  const clip = await exportClip(source);

  expect((await probeVideo(clip)).video).toMatchObject({ ...expectedSize, side_data_list: [] });
  expect(getQuadrantColors(await readFirstFrame(clip))).toBeNear(expectedColors, 8);
});

it.each([
  [0, { width: 1024, height: 576 }],
  [90, { width: 576, height: 1024 }],
])(
  'gives 720×576 with 64:45 pixels and rotation tag %i square pixels',
  async (degrees, expectedSize) => {
    const source = await generateVideo({ videoGraph: `${buildQuadrants('720x576')},setsar=64/45` });
    await setRotationTag(source, degrees);

    const clip = await exportClip(source);

    expect((await probeVideo(clip)).video).toMatchObject({
      ...expectedSize,
      sample_aspect_ratio: 1,
    });
  },
);

it('rounds 405×721 to 404×720', async () => {
  const source = await generateVideo({
    videoGraph: buildQuadrants('405x721'),
    outputArguments: ['-pix_fmt', 'yuv444p'],
  });

  const clip = await exportClip(source);

  expect((await probeVideo(clip)).video).toMatchObject({
    width: 404,
    height: 720,
    sample_aspect_ratio: 1,
    pix_fmt: 'yuv420p',
  });
});

it('keeps the timeline when the frame size changes within the stream', async () => {
  const partPaths = await Promise.all(
    ['256x64', '512x128'].map((size) =>
      generateVideo({
        videoGraph: `${buildFrameCounter('5')},scale=size=${size}`,
        durationS: 1,
        outputArguments: ['-bf', '0'],
        fileName: 'part.h264',
      }),
    ),
  );
  const source = createTemporaryPath('source.mp4');
  await runFfmpeg(['-r', '5', '-i', `concat:${partPaths.join('|')}`, '-c', 'copy', source]);

  const clip = await exportClip(source);

  expect(await readFrameIndexes(clip)).toEqual([0, 1, 2, 3, 4, 0, 1, 2, 3, 4]);
});

it('centres a landscape video between black bars', async () => {
  const source = await generateVideo({
    videoGraph: 'color=white:size=320x180:rate=5',
    durationS: 1,
  });

  const frame = await readFirstFrame(await exportClip(source, { frame: 'bars' }));

  const edgeColors = [655, 656, 1263, 1264].map((y) => getPixel(frame, 540, y));
  expect(edgeColors).toBeNear([BLACK, WHITE, WHITE, BLACK], 8);
});

it('fills the background with the centre of the video at 75% brightness', async () => {
  const source = await generateVideo({ videoGraph: buildQuadrants(), durationS: 1 });

  const frame = await readFirstFrame(await exportClip(source, { frame: 'blur' }));

  expect(getQuadrantColors(frame)).toBeNear(
    [
      [191, 0, 0],
      [0, 191, 0],
      [0, 0, 191],
      [191, 191, 191],
    ],
    8,
  );
});

it.each(['1920x2', '2x1920'])('fills the canvas behind a %s video', async (size) => {
  const source = await generateVideo({
    videoGraph: `color=white:size=${size}:rate=5`,
    durationS: 1,
  });

  const frame = await readFirstFrame(await exportClip(source, { frame: 'blur' }));

  expect(getPixel(frame, 0, 0)).toBeNear([191, 191, 191], 8);
});
