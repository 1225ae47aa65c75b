import { exportOutputs, exportClip } from './support/exports';
import { readFrameIndexes } from './support/pixels';
import { findSoundRangesMs, probeVideo, readDurationsS } from './support/probes';
import { buildFrameCounter, generateVideo, STEREO_TONE } from './support/video-sources';

function listIntegers(first, last) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

describe('clips of a 30 fps frame counter with a beep every 10 s, trimmed from 5.1 s', () => {
  let clips;

  beforeAll(async () => {
    const source = await generateVideo({
      videoGraph: buildFrameCounter(),
      audioGraph: `aevalsrc='0.5*sin(2*PI*1000*t)*lt(mod(t,10),0.1)':sample_rate=44100`,
      durationS: 75,
    });
    clips = await exportOutputs(source, { mode: 'clips', clipLengthS: 30, trimStartMs: 5100 });
  });

  it('neither lose nor repeat a frame', async () => {
    const frameIndexes = await Promise.all(clips.map(readFrameIndexes));

    expect(frameIndexes.flat()).toEqual(listIntegers(153, 2249));
  });

  it('keep the audio in sync within 10 ms', async () => {
    const beepRanges = await Promise.all(clips.map(findSoundRangesMs));

    const beepTimesMs = beepRanges.map((ranges) => ranges.map(([startMs]) => startMs));
    expect(beepTimesMs).toBeNear([[4900, 14_900, 24_900], [4900, 14_900, 24_900], [4900]], 10);
  });

  it('have creation times that ascend by one second', async () => {
    const probes = await Promise.all(clips.map(probeVideo));

    const timesMs = probes.map((probe) => Date.parse(probe.tags.creation_time));
    expect(timesMs.map((timeMs) => timeMs - timesMs[0])).toEqual([0, 1000, 2000]);
  });
});

it.each([44_100, 48_000])('cuts 29.97 fps with %i Hz AAC at exactly 60 s', async (sampleRateHz) => {
  const source = await generateVideo({
    videoGraph: buildFrameCounter('30000/1001'),
    audioGraph: `sine=sample_rate=${sampleRateHz}`,
    durationS: 120.5,
  });

  const clips = await exportOutputs(source, { mode: 'clips', clipLengthS: 60 });

  expect(await readDurationsS(clips)).toEqual([60, 60]);
});

it.each([
  [60.999, [60]],
  [61, [60, 1]],
])('splits a source of %d s into clips of %j s', async (audioDurationS, expectedDurationsS) => {
  const source = await generateVideo({
    videoGraph: buildFrameCounter('10'),
    audioGraph: STEREO_TONE,
    durationS: 60.9,
    audioDurationS,
  });

  const clips = await exportOutputs(source, { mode: 'clips', clipLengthS: 60 });

  expect(await readDurationsS(clips)).toEqual(expectedDurationsS);
});

it.each([
  ['H.264 in MP4', 'source.mp4', []],
  ['H.264 in fragmented MP4', 'source.mp4', ['-movflags', 'frag_keyframe+empty_moov']],
  ['H.264 in Matroska', 'source.mkv', []],
  ['open-GOP HEVC in QuickTime', 'source.mov', ['-c:v', 'libx265', '-x265-params', 'scenecut=0']],
])(
  'starts at the chosen frame of %s with a keyframe every 20 s',
  async (_format, fileName, formatArguments) => {
    const source = await generateVideo({
      videoGraph: buildFrameCounter(),
      durationS: 45,
      outputArguments: ['-g', '600', '-sc_threshold', '0', ...formatArguments],
      fileName,
    });

    const clip = await exportClip(source, { trimStartMs: 39_900, trimEndMs: 41_900 });

    expect(await readFrameIndexes(clip)).toEqual(listIntegers(1197, 1256));
  },
);

it('starts with the frame on screen when the trim falls between two frames', async () => {
  const source = await generateVideo({ videoGraph: buildFrameCounter(), durationS: 3 });

  const clip = await exportClip(source, { trimStartMs: 1025, trimEndMs: 2025 });

  expect(await readFrameIndexes(clip)).toEqual(listIntegers(30, 59));
});

it('keeps every second frame of a 60 fps source', async () => {
  const source = await generateVideo({ videoGraph: buildFrameCounter('60'), durationS: 1 });

  const clip = await exportClip(source);

  expect(await readFrameIndexes(clip)).toEqual(listIntegers(0, 29).map((index) => 2 * index));
});

describe('a 1080×2400 screen recording without frames from 1 s to 11 s and from 12 s to 22 s', () => {
  let source;

  beforeAll(async () => {
    source = await generateVideo({
      videoGraph: `${buildFrameCounter()},select='lt(mod(n,330),30)',scale=1080:2400,setsar=1`,
      durationS: 23,
      outputArguments: ['-fps_mode', 'passthrough', '-preset', 'ultrafast'],
    });
  });

  it('becomes 864×1920 at its full duration', async () => {
    const clip = await exportClip(source);

    expect((await probeVideo(clip)).video).toMatchObject({
      width: 864,
      height: 1920,
      duration: 23,
    });
  });

  it('shows the last frame before the gap throughout a trim inside the gap', async () => {
    const clip = await exportClip(source, { trimStartMs: 5000, trimEndMs: 7000 });

    expect(new Set(await readFrameIndexes(clip))).toEqual(new Set([29]));
  });
});
