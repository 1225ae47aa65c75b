import { readFile } from 'node:fs/promises';

import { exportClip, exportSingleOutput } from './support/exports';
import { setRotationTag } from './support/file-edits';
import { hashStreams, probeVideo } from './support/probes';
import { buildNoise, generateVideo, STEREO_TONE } from './support/video-sources';
import { readPackets } from '../../dev/host/transcoder/ffprobe-report';
import { readMp4Boxes } from '../../dev/host/transcoder/mp4-boxes';

describe('a 2 MB source that qualifies for remux, under a 16 MB limit', () => {
  let source;
  let output;

  beforeAll(async () => {
    source = await generateVideo({
      videoGraph: buildNoise('640x360'),
      audioGraph: STEREO_TONE,
      durationS: 8,
      outputArguments: ['-b:v', '2M'],
    });
    output = await exportSingleOutput(source, { mode: 'full', quality: 16 });
  });

  it('grows by at most 10%', async () => {
    const sizeRatio = (await probeVideo(output)).sizeBytes / (await probeVideo(source)).sizeBytes;

    expect(sizeRatio).toBeLessThanOrEqual(1.1);
  });

  it('keeps its video and audio packets', async () => {
    expect(await hashStreams(output)).toBe(await hashStreams(source));
  });
});

it('keeps the rotation tag in a remux', async () => {
  const source = await setRotationTag(await generateVideo(), 90);

  const output = await exportSingleOutput(source, { mode: 'full' });

  expect((await probeVideo(output)).video.side_data_list).toEqual([{ rotation: -90 }]);
});

describe.each([
  ['an encode', 'clips'],
  ['a remux', 'full'],
])('%s', (_name, mode) => {
  it('writes moov before mdat', async () => {
    const output = await exportSingleOutput(await generateVideo(), { mode });

    const boxTypes = (await readMp4Boxes(output)).map((box) => box.type);
    expect(boxTypes.filter((type) => type !== 'free')).toEqual(['ftyp', 'moov', 'mdat']);
  });

  it.each([
    ['location', []],
    ['com.apple.quicktime.location.ISO6709', ['-movflags', 'use_metadata_tags']],
  ])('drops the GPS metadata in the tag %s', async (tagName, muxerArguments) => {
    const location = '+48.8584+002.2945/';
    const source = await generateVideo({
      outputArguments: ['-metadata', `${tagName}=${location}`, ...muxerArguments],
      fileName: 'source.mov',
    });

    const output = await exportSingleOutput(source, { mode });

    expect((await probeVideo(source)).tags[tagName]).toBe(location);
    expect(JSON.stringify(await probeVideo(output))).not.toContain('location');
    expect((await readFile(output)).includes(location)).toBe(false);
  });
});

describe('the encoder', () => {
  let packets;

  beforeAll(async () => {
    const videoGraph = `testsrc2=size=320x180:rate=30,negate=enable='gt(t,7)'`;
    packets = await readPackets(
      await exportClip(await generateVideo({ videoGraph, durationS: 12 })),
      0,
    );
  });

  it('writes a keyframe every 5 s, and none at a scene change', () => {
    const keyframes = packets.filter((packet) => packet.isKeyframe);

    expect(keyframes.map((packet) => packet.timeS)).toEqual([0, 5, 10]);
  });

  it('reorders no frames', () => {
    const timesS = packets.map((packet) => packet.timeS);

    expect(timesS).toEqual(timesS.toSorted((first, second) => first - second));
  });
});
