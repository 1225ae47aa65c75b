import {
  createImageInfo,
  createRemuxableVideoInfo,
  createVideoInfo,
} from '../../test/fakes/media-fixtures';
import { launchTestApp } from '../../test/test-app';

const LIMIT_16_MB = 16_777_216;
const ONE_MINUTE_VIDEO = createVideoInfo({ durationMs: 60_000 });

let app;
let transcoder;
beforeEach(async () => {
  app = await launchTestApp();
  transcoder = app.services.transcoder;
});

/** Makes the encoder exceed its bitrate, so that a first attempt is `factor` times the limit. */
function overshootLimitBy(factor) {
  transcoder.alterOutput = (output) => ({
    ...output,
    sizeBytes: Math.round((output.sizeBytes * factor) / 0.95),
  });
}

describe('space check', () => {
  it.each([
    [9_830_399, 'no_space'],
    [9_830_400, null],
  ])('with %i bytes free gives a 4.9 MB estimate the error %p', async (freeBytes, expectedCode) => {
    app.services.fileStorage.availableBytes = freeBytes;

    const { job } = await app.runExport('photo', createImageInfo());

    expect(job.errorCode).toBe(expectedCode);
  });

  it('runs before the transcoder starts', async () => {
    app.services.fileStorage.availableBytes = 0;

    await app.runExport('photo', createImageInfo());

    expect(transcoder.startedJobs).toEqual([]);
  });
});

describe('size retry', () => {
  it('does not run for an output that fits', async () => {
    await app.runExport('full', ONE_MINUTE_VIDEO, { quality: 16 });

    expect(transcoder.startedJobs).toHaveLength(1);
  });

  it.each([1.03, 1.6])(
    'fits after the encoder overshoots to %f times the limit',
    async (factor) => {
      overshootLimitBy(factor);

      const { outputs } = await app.runExport('full', ONE_MINUTE_VIDEO, { quality: 16 });

      expect(outputs[0].sizeBytes).toBeLessThanOrEqual(LIMIT_16_MB);
    },
  );

  it('uses 90% of the bitrate after a small overshoot', async () => {
    overshootLimitBy(1.03);

    await app.runExport('full', ONE_MINUTE_VIDEO, { quality: 16 });

    const bitrates = transcoder.startedJobs.map((job) => job.steps[0].video.bitrateBps);
    expect(bitrates).toEqual([1_997_114, 1_797_402]);
  });

  it('encodes a source whose remux exceeds the limit', async () => {
    transcoder.alterOutput = (output) => ({ ...output, sizeBytes: output.sizeBytes + 1 });

    await app.runExport('full', createRemuxableVideoInfo({ sizeBytes: LIMIT_16_MB }), {
      quality: 16,
    });

    expect(transcoder.startedJobs.map((job) => job.steps[0].kind)).toEqual(['remux', 'video']);
  });

  it('encodes only the oversized clips again', async () => {
    overshootLimitBy(1.03);

    await app.runExport('clips', createVideoInfo({ durationMs: 65_000 }), {
      targetApp: 'whatsapp',
    });

    expect(transcoder.startedJobs[1].steps).toMatchObject([{ startMs: 0, endMs: 60_000 }]);
  });
});

describe('an encoder that ignores the requested bitrate', () => {
  beforeEach(() => {
    transcoder.alterOutput = (output) => ({ ...output, sizeBytes: 40_000_000 });
  });

  it('fails with size_unreachable after exactly two attempts', async () => {
    const { job } = await app.runExport('full', ONE_MINUTE_VIDEO, { quality: 16 });

    expect(job.errorCode).toBe('size_unreachable');
    expect(transcoder.startedJobs).toHaveLength(2);
  });

  it('leaves no oversized file', async () => {
    await app.runExport('full', ONE_MINUTE_VIDEO, { quality: 16 });

    expect(app.services.fileStorage.listFilePaths()).toEqual([
      'jobs/id-0001/source.mp4',
      'jobs/id-0001/thumbnail.jpg',
    ]);
  });

  it("delivers and marks an output that misses only its target app's limit", async () => {
    const { outputs } = await app.runExport('full', ONE_MINUTE_VIDEO, { targetApp: 'signal' });

    expect(outputs).toMatchObject([{ meetsTargetApp: false }]);
  });
});

describe('output verification', () => {
  it.each([
    ['no video track', () => null],
    ['an image', () => createImageInfo()],
    ['no audio track', (output) => ({ ...output, audio: null })],
    ['a duration off by 1001 ms', (output) => ({ ...output, durationMs: 58_999 })],
  ])('fails with encode_failed when the done file has %s', async (_description, alterOutput) => {
    transcoder.alterOutput = alterOutput;

    const { job } = await app.runExport('full', ONE_MINUTE_VIDEO);

    expect(job.errorCode).toBe('encode_failed');
  });

  it('accepts a duration off by 1000 ms', async () => {
    transcoder.alterOutput = (output) => ({ ...output, durationMs: 59_000 });

    const { job } = await app.runExport('full', ONE_MINUTE_VIDEO);

    expect(job.status).toBe('done');
  });

  it('marks a Telegram output that kept a rotation tag', async () => {
    transcoder.alterOutput = (output) => ({ ...output, rotationDegrees: 90 });

    const { outputs } = await app.runExport('full', ONE_MINUTE_VIDEO, { targetApp: 'telegram' });

    expect(outputs[0].meetsTargetApp).toBe(false);
  });
});
