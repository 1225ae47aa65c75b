import { createDeferred } from '../../test/fakes/deferred';
import { createImageInfo, createVideoInfo } from '../../test/fakes/media-fixtures';
import { launchTestApp } from '../../test/test-app';

let app;
beforeEach(async () => {
  app = await launchTestApp();
});

function listJobFiles(jobId) {
  return app.services.fileStorage.listFilePaths().filter((path) => path.includes(jobId));
}

// Each of these starts with a paused job, followed in the queue by the job to cancel.
async function cancelWhileQueued(jobId) {
  await app.stores.queue.cancelJob(jobId);
  app.services.transcoder.resumeJob();
}

async function cancelWhileProbing(jobId) {
  const { transcoder } = app.services;
  const cancellation = createDeferred();
  const probeMedia = transcoder.probeMedia.bind(transcoder);
  transcoder.probeMedia = (uri) => {
    if (uri.includes(jobId)) {
      cancellation.resolve(app.stores.queue.cancelJob(jobId));
    }
    return probeMedia(uri);
  };
  transcoder.resumeJob();
  await cancellation.promise;
}

async function resumeUntilNextEncode() {
  const pause = app.services.transcoder.pauseAtStep(1);
  app.services.transcoder.resumeJob();
  await pause;
}

async function cancelWhileEncoding(jobId) {
  await resumeUntilNextEncode();
  await app.stores.queue.cancelJob(jobId);
}

async function cancelDuringSizeRetry(jobId) {
  await resumeUntilNextEncode();
  app.services.transcoder.alterOutput = (output) => ({ ...output, sizeBytes: 20_000_000 });
  await cancelWhileEncoding(jobId);
}

async function cancelAsDoneArrives(jobId) {
  await resumeUntilNextEncode();
  const cancellation = createDeferred();
  app.services.transcoder.addListener('done', () =>
    cancellation.resolve(app.stores.queue.cancelJob(jobId)),
  );
  app.services.transcoder.resumeJob();
  await cancellation.promise;
}

describe.each([
  ['while queued', cancelWhileQueued],
  ['while probing', cancelWhileProbing],
  ['while encoding', cancelWhileEncoding],
  ['during the size retry', cancelDuringSizeRetry],
  ['just as done arrives', cancelAsDoneArrives],
])('cancelling %s', (_description, cancelJob) => {
  let jobId;
  let nextJobId;

  beforeEach(async () => {
    await app.startPausedExport('photo', createImageInfo());
    jobId = await app.startExport('full', createVideoInfo(), { quality: 16 });
    nextJobId = await app.startExport('photo', createImageInfo());
    await cancelJob(jobId);
    await app.stores.queue.waitUntilIdle();
  });

  it('ends the job as cancelled, without outputs', async () => {
    expect(await app.loadJob(jobId)).toMatchObject({ job: { status: 'cancelled' }, outputs: [] });
  });

  it('leaves only the thumbnail', () => {
    expect(listJobFiles(jobId)).toEqual(['jobs/id-0002/thumbnail.jpg']);
  });

  it('lets the next job run', async () => {
    expect((await app.loadJob(nextJobId)).job.status).toBe('done');
  });
});

it('keeps the outputs when Cancel arrives while they are being recorded', async () => {
  const { database, transcoder } = app.services;
  const jobId = await app.startPausedExport('photo', createImageInfo());
  const cancellation = createDeferred();
  const { executeBatch } = database;
  database.executeBatch = (statements) => {
    cancellation.resolve(app.stores.queue.cancelJob(jobId));
    return executeBatch(statements);
  };

  transcoder.resumeJob();
  await cancellation.promise;

  expect(await app.loadJob(jobId)).toMatchObject({
    job: { status: 'done' },
    outputs: [{ isFileMissing: false }],
  });
});

describe('acceptance check 9: Cancel in the notification, after leaving the app', () => {
  beforeEach(async () => {
    await app.startPausedExport('clips', createVideoInfo(), {}, 3);
    const sourceDeletion = createDeferred();
    const { fileStorage } = app.services;
    const deleteFile = fileStorage.deleteFile.bind(fileStorage);
    fileStorage.deleteFile = (uri) => deleteFile(uri).then(sourceDeletion.resolve);

    app.services.appState.setIsInForeground(false);
    app.services.backgroundTask.emit('cancelRequested');
    await Promise.all([app.stores.queue.waitUntilIdle(), sourceDeletion.promise]);
  });

  it('shows the job as cancelled in History', () => {
    expect(app.stores.history.state.entries).toMatchObject([{ job: { status: 'cancelled' } }]);
  });

  it('leaves no partial files', () => {
    expect(app.services.fileStorage.listFilePaths()).toEqual(['jobs/id-0001/thumbnail.jpg']);
  });
});

describe.each([
  ['Delete', (jobId) => app.stores.queue.deleteJob(jobId)],
  ['Clear all history', () => app.stores.queue.deleteAllJobs()],
])('%s while a job runs', (_description, deleteJob) => {
  it('cancels the job', async () => {
    const jobId = await app.startPausedExport('clips', createVideoInfo(), {}, 2);
    const cancelJob = jest.spyOn(app.services.transcoder, 'cancelJob');

    await deleteJob(jobId);

    expect(cancelJob).toHaveBeenCalledWith(jobId);
  });

  it('leaves no entry and no file', async () => {
    const jobId = await app.startPausedExport('clips', createVideoInfo(), {}, 2);

    await deleteJob(jobId);
    await app.stores.queue.waitUntilIdle();

    expect(app.stores.history.state.entries).toEqual([]);
    expect(app.services.fileStorage.listFilePaths()).toEqual([]);
  });
});

it('starts no queued job during Clear all history', async () => {
  await app.startPausedExport('full', createVideoInfo());
  await app.startExport('full', createVideoInfo());

  await app.stores.queue.deleteAllJobs();
  await app.stores.queue.waitUntilIdle();

  expect(app.services.transcoder.startedJobs).toHaveLength(1);
});

it('cancels a job whose failure could not be written to the database', async () => {
  const { database, transcoder } = app.services;
  const jobId = await app.startPausedExport('full', createVideoInfo());
  jest.spyOn(database, 'executeSql').mockRejectedValueOnce(new Error('disk is full'));
  await transcoder.failJob('no_space');
  await app.stores.queue.waitUntilIdle();

  await app.stores.queue.cancelJob(jobId);

  expect((await app.loadJob(jobId)).job.status).toBe('cancelled');
});

it('cancels a job that Retry is still queuing', async () => {
  const { queue } = app.stores;
  const jobId = await app.startPausedExport('full', createVideoInfo());
  await app.services.transcoder.failJob('encode_failed');
  await queue.waitUntilIdle();

  await Promise.all([queue.retryJob(jobId), queue.cancelJob(jobId)]);

  expect((await app.waitForJob(jobId)).job.status).toBe('cancelled');
});
