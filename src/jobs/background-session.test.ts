import { createDeferred } from '../../test/fakes/deferred';
import { createImageInfo, createVideoInfo } from '../../test/fakes/media-fixtures';
import { launchTestApp } from '../../test/test-app';

let app;
let appState;
let backgroundTask;
let transcoder;
beforeEach(async () => {
  app = await launchTestApp();
  ({ appState, backgroundTask, transcoder } = app.services);
});

describe('background task', () => {
  it('spans consecutive jobs', async () => {
    await app.startPausedExport('full', createVideoInfo());
    await app.startExport('photo', createImageInfo());

    transcoder.resumeJob();
    await app.stores.queue.waitUntilIdle();

    expect(backgroundTask.beginTask).toHaveBeenCalledTimes(1);
    expect(backgroundTask.endTask).toHaveBeenCalledTimes(1);
  });

  it('fails the running and the queued job with interrupted when it expires', async () => {
    const runningJobId = await app.startPausedExport('full', createVideoInfo());
    const queuedJobId = await app.startExport('photo', createImageInfo());

    backgroundTask.emit('expired');

    expect((await app.waitForJob(runningJobId)).job.errorCode).toBe('interrupted');
    expect((await app.waitForJob(queuedJobId)).job.errorCode).toBe('interrupted');
  });
});

describe('notifications', () => {
  it('show the mode, the step and the percent, and link to the job', async () => {
    await app.startPausedExport('clips', createVideoInfo(), {}, 2);

    expect(backgroundTask.updateNotification.mock.lastCall[0]).toMatchObject({
      title: 'Status Clips',
      progressText: 'Clip 2 of 4 · 46%',
      cancelLabel: 'Cancel',
      linkUrl: 'clearpost://jobs/id-0001',
    });
  });

  it.each([
    ['done', () => transcoder.resumeJob(), ['4 clips are ready']],
    ['failed', () => transcoder.failJob('unsupported_codec'), ["This file can't be read."]],
    ['cancelled', () => backgroundTask.emit('cancelRequested'), []],
  ])('fit a job that ends as %s in the background', async (_status, endJob, expectedTexts) => {
    await app.startPausedExport('clips', createVideoInfo());
    appState.setIsInForeground(false);

    await endJob();
    await app.stores.queue.waitUntilIdle();

    const texts = backgroundTask.postNotification.mock.calls.map(([{ text }]) => text);
    expect(texts).toEqual(expectedTexts);
  });

  it('are not posted for a job that ends in the foreground', async () => {
    await app.runExport('clips', createVideoInfo());

    expect(backgroundTask.postNotification).not.toHaveBeenCalled();
  });

  it.each([
    ['is denied', Promise.resolve(false)],
    ['prompt stays open', createDeferred().promise],
  ])('do not hold up the job when their permission %s', async (_description, permission) => {
    app.services.permissions.requestNotificationPermission.mockReturnValue(permission);

    const { job } = await app.runExport('photo', createImageInfo());

    expect(job.status).toBe('done');
  });
});

describe('an interruption of the third clip after leaving the app', () => {
  let jobId;

  beforeEach(async () => {
    const taskEnd = createDeferred();
    backgroundTask.endTask.mockImplementation(async () => taskEnd.resolve());
    jobId = await app.startPausedExport('clips', createVideoInfo(), {}, 3);
    appState.setIsInForeground(false);
    await transcoder.failJob('interrupted');
    await taskEnd.promise;
  });

  it('asks the user to come back', () => {
    const [notification] = backgroundTask.postNotification.mock.lastCall;

    expect(notification.text).toBe('Open Clearpost to finish this export.');
  });

  it('submits only the remaining clips on return', async () => {
    appState.setIsInForeground(true);
    await app.stores.queue.waitUntilIdle();

    expect(transcoder.startedJobs[1].steps.map((step) => step.startMs)).toEqual([120_000, 180_000]);
  });

  it('reports that the clip starts again', async () => {
    const pause = transcoder.pauseAtStep(1);
    appState.setIsInForeground(true);
    await pause;

    expect(app.stores.activeJob.state.progress).toMatchObject({
      phase: 'restarting',
      currentStep: 3,
    });
  });

  it('delivers all four clips', async () => {
    appState.setIsInForeground(true);

    expect((await app.waitForJob(jobId)).outputs).toHaveLength(4);
  });

  it('can be cancelled before the return', async () => {
    await app.stores.queue.cancelJob(jobId);

    expect((await app.loadJob(jobId)).job.status).toBe('cancelled');
  });
});

it('resumes after an interruption that is reported only on return', async () => {
  const jobId = await app.startPausedExport('full', createVideoInfo());
  appState.setIsInForeground(false);
  appState.setIsInForeground(true);

  await transcoder.failJob('interrupted');

  expect((await app.waitForJob(jobId)).job.status).toBe('done');
});

it('fails after an interruption that leaving the app does not explain', async () => {
  const jobId = await app.startPausedExport('full', createVideoInfo());

  await transcoder.failJob('interrupted');

  expect((await app.waitForJob(jobId)).job.errorCode).toBe('interrupted');
});
