import { createVideoInfo } from '../../test/fakes/media-fixtures';
import { launchTestApp } from '../../test/test-app';

let app;
beforeEach(async () => {
  app = await launchTestApp();
});

it('weights each step by its duration', async () => {
  await app.startPausedExport('clips', createVideoInfo({ durationMs: 80_000 }), {}, 2);

  expect(app.stores.activeJob.state.progress.fraction).toBeCloseTo(0.866, 3);
});

it('does not decrease when the transcoder reports a step from 0 again', async () => {
  const jobId = await app.startPausedExport('full', createVideoInfo());

  app.services.transcoder.events.emit('progress', { jobId, step: 1, totalSteps: 1, fraction: 0 });

  expect(app.stores.activeJob.state.progress.fraction).toBe(0.495);
});

it('continues upward during the size retry', async () => {
  const { transcoder } = app.services;
  transcoder.alterOutput = (output) => ({ ...output, sizeBytes: 20_000_000 });
  await app.startPausedExport('full', createVideoInfo(), { quality: 16 });

  const retryPause = transcoder.pauseAtStep(1);
  transcoder.resumeJob();
  await retryPause;

  expect(app.stores.activeJob.state.progress).toMatchObject({ phase: 'sizeRetry', fraction: 0.97 });
});

it('ignores an event of a job that is not running', async () => {
  await app.startPausedExport('full', createVideoInfo());

  const event = { jobId: 'finished-job', step: 1, totalSteps: 1, fraction: 0.9 };
  app.services.transcoder.events.emit('progress', event);

  expect(app.stores.activeJob.state.progress.fraction).toBe(0.495);
});

it('is written to the database when the step changes', async () => {
  const jobId = await app.startPausedExport('clips', createVideoInfo(), {}, 3);

  expect((await app.loadJob(jobId)).job.currentStep).toBe(3);
});

it('is not written to the database within a step', async () => {
  const jobId = await app.startPausedExport('full', createVideoInfo());
  const executeSql = jest.spyOn(app.services.database, 'executeSql');

  app.services.transcoder.events.emit('progress', { jobId, step: 1, totalSteps: 1, fraction: 0.6 });

  expect(executeSql).not.toHaveBeenCalled();
});
