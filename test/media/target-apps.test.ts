import { exportOutputs, exportClip, exportSingleOutput } from './support/exports';
import { setRotationTag } from './support/file-edits';
import { createQuadrantImage, writeImage } from './support/image-sources';
import { probeVideo } from './support/probes';
import { buildNoise, buildQuadrants, generateVideo, repeatVideo } from './support/video-sources';

let noisySource;

beforeAll(async () => {
  const segment = await generateVideo({
    videoGraph: buildNoise('1920x1080', 5),
    outputArguments: ['-preset', 'ultrafast', '-crf', '30'],
  });
  noisySource = await repeatVideo(segment, 60);
});

it('keeps a WhatsApp clip at 720p and within 16,000,000 bytes', async () => {
  const clip = await probeVideo(await exportClip(noisySource, { targetApp: 'whatsapp' }));

  expect(clip).toMatchObject({ durationS: 60, video: { width: 1280, height: 720 } });
  expect(clip.sizeBytes).toBeLessThanOrEqual(16_000_000);
});

describe('Signal', () => {
  let clips;

  beforeAll(async () => {
    const options = { mode: 'clips', clipLengthS: 60, targetApp: 'signal', trimEndMs: 31_000 };
    clips = await Promise.all((await exportOutputs(noisySource, options)).map(probeVideo));
  });

  it('gets clips of at most 30 s', () => {
    expect(clips.map((clip) => clip.durationS)).toEqual([30, 1]);
  });

  it.each([0, 1])('gets at most 1,650,000 bit/s in the clip at index %i', (clipIndex) => {
    const { sizeBytes, durationS } = clips[clipIndex];

    expect((8 * sizeBytes) / durationS).toBeLessThanOrEqual(1_650_000);
  });

  it("gets a photo's video at 720p", async () => {
    const photo = await writeImage(createQuadrantImage(1800, 3200));

    const output = await exportSingleOutput(photo, {
      mode: 'photoVideo',
      photoVideoS: 5,
      targetApp: 'signal',
    });

    expect((await probeVideo(output)).video).toMatchObject({ width: 720, height: 1280 });
  });
});

describe('Telegram', () => {
  it('gets sides divisible by 4', async () => {
    const source = await generateVideo({ videoGraph: buildQuadrants('854x482') });

    const output = await exportSingleOutput(source, { mode: 'full', targetApp: 'telegram' });

    expect((await probeVideo(output)).video).toMatchObject({ width: 852, height: 480 });
  });

  it('gets rotated pixels where any other app gets a remux with a rotation tag', async () => {
    const source = await setRotationTag(await generateVideo(), 90);

    const output = await exportSingleOutput(source, { mode: 'full', targetApp: 'telegram' });

    expect((await probeVideo(output)).video).toMatchObject({
      width: 180,
      height: 320,
      side_data_list: [],
    });
  });
});
