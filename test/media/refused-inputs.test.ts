import { readdir, writeFile } from 'node:fs/promises';

import { exportOutputs } from './support/exports';
import {
  eraseSamples,
  setJpegHeaderSize,
  setUnknownCodec,
  truncateToHalf,
} from './support/file-edits';
import { createQuadrantImage, writeImage } from './support/image-sources';
import { createTemporaryDirectory, createTemporaryPath } from './support/temporary-files';
import { generateVideo, STEREO_TONE } from './support/video-sources';
import { exportFile } from '../../dev/host/export-file';

const COVER_ART_ARGUMENTS = ['-c:v', 'png', '-pix_fmt', 'rgb24', '-disposition:v', 'attached_pic'];

async function writeTextFile(text) {
  const filePath = createTemporaryPath('source.mp4');
  await writeFile(filePath, text);
  return filePath;
}

async function generateTruncatedVideo(options = {}) {
  return truncateToHalf(await generateVideo({ durationS: 10, ...options }));
}

function generateAudio(outputArguments) {
  return generateVideo({ videoGraph: 'color=rate=1/2', audioGraph: STEREO_TONE, outputArguments });
}

const generatePhoto = () => writeImage(createQuadrantImage(1200, 800));

it.each([
  ['an empty file', 'full', () => writeTextFile('')],
  ['a text file', 'full', () => writeTextFile('Not a video.\n'.repeat(1000))],
  ['an audio-only file', 'full', () => generateAudio(['-vn'])],
  ['audio with cover art', 'full', () => generateAudio(COVER_ART_ARGUMENTS)],
  ['a truncated MP4 without moov', 'full', () => generateTruncatedVideo()],
  [
    'a truncated MP4 with moov first',
    'clips',
    () => generateTruncatedVideo({ outputArguments: ['-movflags', 'faststart'] }),
  ],
  ['a truncated Matroska file', 'clips', () => generateTruncatedVideo({ fileName: 'source.mkv' })],
  [
    'an unknown video codec',
    'full',
    async () => setUnknownCodec(await generateVideo(), ['avc1', 'avcC']),
  ],
  [
    'HEVC with intact headers and erased samples',
    'full',
    async () => eraseSamples(await generateVideo({ outputArguments: ['-c:v', 'libx265'] })),
  ],
  ['a photo', 'full', generatePhoto],
  ['an empty file', 'photo', () => writeTextFile('')],
  ['a truncated JPEG', 'photo', async () => truncateToHalf(await generatePhoto())],
  ['a video', 'photo', generateVideo],
])(
  'refuses %s in mode %s as unreadable, and leaves no output',
  async (_name, mode, createInput) => {
    const outputDirectory = createTemporaryDirectory();

    const result = exportFile({
      inputPath: await createInput(),
      outputDirectory,
      options: { mode },
    });

    await expect(result).rejects.toMatchObject({ code: 'unsupported_codec' });
    expect(await readdir(outputDirectory)).toEqual([]);
  },
);

it.each([
  ['videoTooShort', { durationS: 0.9 }],
  ['videoTooLong', { videoGraph: 'color=size=16x16:rate=1/60', durationS: 21_660 }],
  ['videoTooLarge', { videoGraph: 'color=size=8194x16:rate=1' }],
])('refuses a video with %s', async (violation, sourceOptions) => {
  const source = await generateVideo(sourceOptions);

  await expect(exportOutputs(source, { mode: 'clips' })).rejects.toMatchObject({ violation });
});

it('refuses a 900-megapixel photo by its header alone', async () => {
  const source = await setJpegHeaderSize(await generatePhoto(), 30_000, 30_000);

  await expect(exportOutputs(source, { mode: 'photo' })).rejects.toMatchObject({
    violation: 'photoTooLarge',
  });
});
