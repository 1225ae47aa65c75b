import { rmSync } from 'node:fs';
import { mkdir, readdir, rename, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import { createQuadrantImage } from './support/image-sources';
import { probeVideo } from './support/probes';
import { createTemporaryPath } from './support/temporary-files';
import { generateVideo } from './support/video-sources';
import { createFfmpegTranscoder } from '../../dev/host/transcoder/ffmpeg-transcoder';

/** The source's last frame repeats up to this time, so such a step runs until it is cancelled. */
const ONE_DAY_MS = 86_400_000;

let transcoder;
let directory;
let sourcePath;

beforeEach(async () => {
  transcoder = createFfmpegTranscoder();
  directory = createTemporaryPath(`-it's "100%d" #1, [a]; 🎬`);
  sourcePath = path.join(directory, 'source.mp4');
  await mkdir(directory);
  await rename(await generateVideo(), sourcePath);
});

function createJob(stepDurationsMs) {
  const steps = stepDurationsMs.map((endMs, stepIndex) => ({
    kind: 'video',
    outputUri: pathToFileURL(path.join(directory, `${stepIndex + 1}.mp4`)).href,
    creationTimeMs: Date.parse('2026-03-04T05:06:07Z'),
    startMs: 0,
    endMs,
    layout: {
      canvasWidth: 320,
      canvasHeight: 180,
      contentX: 0,
      contentY: 0,
      contentWidth: 320,
      contentHeight: 180,
      backgroundFill: 'none',
    },
    video: {
      bitrateBps: 500_000,
      bitrateMode: 'vbr',
      frameRate: 30,
      keyframeIntervalS: 5,
      shouldToneMap: false,
    },
    audio: null,
  }));
  return { id: 'job', sourceUri: pathToFileURL(sourcePath).href, steps };
}

function waitForEvent(eventName, isExpected = (_event) => true) {
  return new Promise((resolve) => {
    transcoder.addListener(eventName, (event) => isExpected(event) && resolve(event));
  });
}

function recordEvents(eventName) {
  const events = [];
  transcoder.addListener(eventName, (event) => events.push(event));
  return events;
}

/** Resolves with the job's final event. */
async function runJob(job) {
  const finalEvent = Promise.race([waitForEvent('done'), waitForEvent('error')]);
  await transcoder.startJob(job);
  return finalEvent;
}

it('reports the output of each step when done', async () => {
  const job = createJob([1000, 2000]);

  expect(await runJob(job)).toEqual({
    jobId: 'job',
    outputs: [job.steps[0].outputUri, job.steps[1].outputUri],
  });
});

it('reports the start of each step', async () => {
  const events = recordEvents('progress');

  await runJob(createJob([1000, 2000]));

  expect(events[0]).toEqual({ jobId: 'job', step: 1, totalSteps: 2, fraction: 0 });
  expect(events).toContainEqual({ jobId: 'job', step: 2, totalSteps: 2, fraction: 0 });
});

it('writes the creation time', async () => {
  await runJob(createJob([1000]));

  const { tags } = await probeVideo(path.join(directory, '1.mp4'));
  expect(tags.creation_time).toBe('2026-03-04T05:06:07.000000Z');
});

it('replaces the output when the same job id runs again', async () => {
  await runJob(createJob([2000]));

  await runJob(createJob([1000]));

  expect((await probeVideo(path.join(directory, '1.mp4'))).durationS).toBe(1);
});

describe('cancelling in the middle of the second encode', () => {
  let errorEvents;

  beforeEach(async () => {
    errorEvents = recordEvents('error');
    const encodeProgress = waitForEvent(
      'progress',
      (event) => event.step === 2 && event.fraction > 0,
    );
    await transcoder.startJob(createJob([1000, ONE_DAY_MS, 1000]));
    await encodeProgress;
    await transcoder.cancelJob('job');
  });

  it('ends the job with one cancelled event', () => {
    expect(errorEvents).toMatchObject([{ jobId: 'job', code: 'cancelled', completedStepCount: 1 }]);
  });

  it('deletes the partial file and keeps the finished one', async () => {
    expect(await readdir(directory)).toEqual(['1.mp4', 'source.mp4']);
  });
});

it('writes nothing for a job that is cancelled as it starts', async () => {
  await transcoder.startJob(createJob([1000]));

  await transcoder.cancelJob('job');

  expect(await readdir(directory)).toEqual(['source.mp4']);
});

it('ignores the cancellation of another job id', async () => {
  const finalEvent = runJob(createJob([1000]));

  await transcoder.cancelJob('other-job');

  expect(await finalEvent).toHaveProperty('outputs');
});

it('fails with source_missing when the source is deleted between steps', async () => {
  transcoder.addListener('progress', ({ step }) => step === 2 && rmSync(sourcePath));

  const finalEvent = await runJob(createJob([1000, 1000]));

  expect(finalEvent).toMatchObject({ code: 'source_missing', completedStepCount: 1 });
});

it('fails with unsupported_codec when the source is unreadable', async () => {
  await writeFile(sourcePath, 'Not a video.');

  const finalEvent = await runJob(createJob([1000]));

  expect(finalEvent).toMatchObject({ code: 'unsupported_codec', completedStepCount: 0 });
});

// Only Linux has /dev/full, on which every write fails as on a full disk.
const describeOnLinux = process.platform === 'linux' ? describe : describe.skip;

describeOnLinux('with a full disk', () => {
  beforeEach(() => symlink('/dev/full', path.join(directory, '1.mp4')));

  it('fails an encode with no_space', async () => {
    expect(await runJob(createJob([1000]))).toMatchObject({ code: 'no_space' });
  });

  it('fails a photo with no_space', async () => {
    await createQuadrantImage(320, 180).jpeg().toFile(sourcePath);
    const job = createJob([1000]);
    const steps = [{ ...job.steps[0], kind: 'image', jpegQuality: 0.92 }];

    expect(await runJob({ ...job, steps })).toMatchObject({ code: 'no_space' });
  });
});
