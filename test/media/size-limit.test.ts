import { exportSingleOutput } from './support/exports';
import { probeVideo } from './support/probes';
import { buildNoise, generateVideo, repeatVideo } from './support/video-sources';
import { createFfmpegTranscoder } from '../../dev/host/transcoder/ffmpeg-transcoder';

it('encodes 3 s at no more than 10 Mbps under a 100 MB limit', async () => {
  const source = await generateVideo({ videoGraph: buildNoise('1920x1080'), durationS: 3 });

  const { video } = await probeVideo(
    await exportSingleOutput(source, { mode: 'full', quality: 100 }),
  );

  expect(video.bit_rate).toBeLessThanOrEqual(10_000_000);
  expect(video.bit_rate).toBeGreaterThan(9_000_000);
});

describe('15:00 of moving picture under a 16 MB limit', () => {
  const transcoder = createFfmpegTranscoder();
  const startJob = jest.spyOn(transcoder, 'startJob');
  let output;

  beforeAll(async () => {
    const segment = await generateVideo({
      videoGraph: 'testsrc2=size=640x360:rate=30',
      durationS: 10,
    });
    const source = await repeatVideo(segment, 900);
    output = await probeVideo(
      await exportSingleOutput(source, { mode: 'full', quality: 16 }, transcoder),
    );
  });

  it('fits', () => {
    expect(output.sizeBytes).toBeLessThanOrEqual(16_777_216);
  });

  it('uses over 90% of the limit', () => {
    expect(output.sizeBytes).toBeGreaterThan(15_099_494);
  });

  it('needs no retry', () => {
    expect(startJob).toHaveBeenCalledTimes(1);
  });

  it('keeps its full length', () => {
    expect(output.video.duration).toBe(900);
  });

  it('keeps its audio, in mono', () => {
    expect(output.audioStreams).toMatchObject([{ channels: 1, duration: expect.closeTo(900, 1) }]);
  });
});
