import { exportOutputs, exportClip, exportSingleOutput } from './support/exports';
import { setUnknownCodec } from './support/file-edits';
import { readFrameIndexes } from './support/pixels';
import { findSoundRangesMs, measureLevel, probeVideo, readDurationsS } from './support/probes';
import { buildFrameCounter, generateVideo, STEREO_TONE } from './support/video-sources';

/** Writes the tone twice: as a mono track, then as a stereo track. */
const TWO_TRACK_ARGUMENTS = ['-map', '0', '-map', '1', '-map', '1', '-ac:a:0', '1'];

it('uses the first audio track when the second cannot be decoded', async () => {
  const source = await generateVideo({
    audioGraph: STEREO_TONE,
    outputArguments: TWO_TRACK_ARGUMENTS,
  });
  await setUnknownCodec(source, ['mp4a', 'esds']);

  const output = await exportSingleOutput(source, { mode: 'full' });

  expect((await probeVideo(output)).audioStreams).toMatchObject([{ channels: 1 }]);
  expect(await findSoundRangesMs(output)).toBeNear([[0, 2000]], 50);
});

it('skips a disabled audio track', async () => {
  const source = await generateVideo({
    audioGraph: STEREO_TONE,
    outputArguments: [
      ...TWO_TRACK_ARGUMENTS,
      ...['-disposition:a:0', '0', '-disposition:a:1', 'default'],
    ],
  });

  const clip = await exportClip(source);

  expect((await probeVideo(clip)).audioStreams).toMatchObject([{ channels: 2 }]);
});

it('plays the centre channel of 5.1 at an equal level left and right', async () => {
  const source = await generateVideo({
    audioGraph: `aevalsrc='0.9*sin(2*PI*440*t)',pan=5.1|FC=c0`,
  });

  const clip = await exportClip(source);

  const leftLevel = await measureLevel(clip, 0);
  expect(leftLevel).toBeGreaterThan(0.15);
  expect(await measureLevel(clip, 1)).toBeNear(leftLevel, 0.002);
});

it('does not clip when every channel of 5.1 is loud', async () => {
  const source = await generateVideo({
    audioGraph: `aevalsrc='0.9*sin(2*PI*440*t)':channel_layout=5.1`,
  });

  const clip = await exportClip(source);

  expect(await measureLevel(clip, 0)).toBeNear(0.9 * Math.SQRT1_2, 0.02);
});

it('converts 8 kHz PCM to 48 kHz AAC-LC', async () => {
  const source = await generateVideo({
    audioGraph: 'sine=sample_rate=8000',
    outputArguments: ['-c:a', 'pcm_s16le'],
    fileName: 'source.mov',
  });

  const output = await exportSingleOutput(source, { mode: 'full' });

  expect((await probeVideo(output)).audioStreams).toMatchObject([
    { codec_name: 'aac', profile: 'LC', channels: 1, sample_rate: 48_000 },
  ]);
});

it('exports a source without audio at its full duration, without an audio track', async () => {
  const clip = await exportClip(await generateVideo({ durationS: 3 }));

  expect(await probeVideo(clip)).toMatchObject({ durationS: 3, audioStreams: [] });
});

it.each(['clips', 'full'])('writes no audio track for a muted job in mode %s', async (mode) => {
  const source = await generateVideo({ audioGraph: STEREO_TONE });

  const output = await exportSingleOutput(source, { mode, isMuted: true });

  expect((await probeVideo(output)).audioStreams).toEqual([]);
});

describe('35 s of video with 5 s of audio', () => {
  let clips;

  beforeAll(async () => {
    const source = await generateVideo({
      videoGraph: buildFrameCounter(),
      durationS: 35,
      audioGraph: STEREO_TONE,
      audioDurationS: 5,
    });
    clips = await exportOutputs(source, { mode: 'clips', clipLengthS: 30 });
  });

  it('keeps the full duration', async () => {
    expect(await readDurationsS(clips)).toEqual([30, 5]);
  });

  it('is silent after the audio ends', async () => {
    expect(await findSoundRangesMs(clips[0])).toBeNear([[0, 5000]], 50);
    expect(await findSoundRangesMs(clips[1])).toEqual([]);
  });
});

describe('5 s of video with 35 s of audio', () => {
  let clips;

  beforeAll(async () => {
    const source = await generateVideo({
      videoGraph: buildFrameCounter(),
      durationS: 5,
      audioGraph: STEREO_TONE,
      audioDurationS: 35,
    });
    clips = await exportOutputs(source, { mode: 'clips', clipLengthS: 30 });
  });

  it('keeps the full duration', async () => {
    expect(await readDurationsS(clips)).toEqual([30, 5]);
  });

  it('holds the last frame after the video ends', async () => {
    expect(await readFrameIndexes(clips[1])).toEqual(Array(150).fill(149));
  });

  it('keeps the audio after the video ends', async () => {
    expect(await findSoundRangesMs(clips[1])).toBeNear([[0, 5000]], 25);
  });
});
