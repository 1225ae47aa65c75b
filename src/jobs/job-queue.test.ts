import { createImageInfo, createVideoInfo } from '../../test/fakes/media-fixtures';
import { launchTestApp } from '../../test/test-app';

let app;
beforeEach(async () => {
  app = await launchTestApp();
});

describe('a done job', () => {
  it('records its outputs in order', async () => {
    const { outputs } = await app.runExport('clips', createVideoInfo());

    expect(outputs).toMatchObject([
      { index: 1, durationMs: 60_000, fileUri: 'file:///app/jobs/id-0001/outputs/clip-01.mp4' },
      { index: 2, durationMs: 60_000, fileUri: 'file:///app/jobs/id-0001/outputs/clip-02.mp4' },
      { index: 3, durationMs: 60_000, fileUri: 'file:///app/jobs/id-0001/outputs/clip-03.mp4' },
      { index: 4, durationMs: 10_000, fileUri: 'file:///app/jobs/id-0001/outputs/clip-04.mp4' },
    ]);
  });

  it('records measured properties, not planned ones', async () => {
    app.services.transcoder.alterOutput = (output) => ({ ...output, height: 1072, sizeBytes: 123 });

    const { outputs } = await app.runExport('full', createVideoInfo());

    expect(outputs).toMatchObject([{ height: 1072, sizeBytes: 123 }]);
  });

  it('keeps its outputs and thumbnails, and no source', async () => {
    await app.runExport('clips', createVideoInfo({ durationMs: 5000 }));

    expect(app.services.fileStorage.listFilePaths()).toEqual([
      'jobs/id-0001/outputs/clip-01.mp4',
      'jobs/id-0001/outputs/clip-01.mp4.thumbnail.jpg',
      'jobs/id-0001/thumbnail.jpg',
    ]);
  });

  it('stores null for the options of other modes', async () => {
    const { job } = await app.runExport('photoVideo', createImageInfo(), { photoVideoS: 5 });

    expect(job).toMatchObject({ clipLengthS: null, quality: null, photoVideoS: 5 });
  });
});

describe('several jobs', () => {
  it('queues a job while another runs', async () => {
    await app.startPausedExport('full', createVideoInfo());

    const secondJobId = await app.startExport('photo', createImageInfo());

    expect((await app.loadJob(secondJobId)).job.status).toBe('queued');
  });

  it('runs them in the order of their export', async () => {
    await app.startPausedExport('full', createVideoInfo());
    await app.startExport('photo', createImageInfo());
    await app.startExport('photo', createImageInfo());

    app.services.transcoder.resumeJob();
    await app.stores.queue.waitUntilIdle();

    const startedJobIds = app.services.transcoder.startedJobs.map((job) => job.id);
    expect(startedJobIds).toEqual(['id-0001', 'id-0002', 'id-0003']);
  });

  it('exports the own source of each of two queued files with the same name', async () => {
    await app.startPausedExport('photo', createImageInfo());
    const firstJobId = await app.startExport('photo', createImageInfo({ width: 100, height: 50 }));
    const secondJobId = await app.startExport('photo', createImageInfo({ width: 200, height: 50 }));

    app.services.transcoder.resumeJob();

    expect((await app.waitForJob(firstJobId)).outputs[0].width).toBe(100);
    expect((await app.waitForJob(secondJobId)).outputs[0].width).toBe(200);
  });

  it('continues after a job fails', async () => {
    await app.startPausedExport('full', createVideoInfo());
    const secondJobId = await app.startExport('photo', createImageInfo());

    await app.services.transcoder.failJob('no_space');

    expect((await app.waitForJob(secondJobId)).job.status).toBe('done');
  });
});

describe('a failed job', () => {
  async function failSecondClip(errorCode) {
    const jobId = await app.startPausedExport('clips', createVideoInfo(), {}, 2);
    await app.services.transcoder.failJob(errorCode);
    return (await app.waitForJob(jobId)).job;
  }

  it('has no_space when the disk fills during the encode', async () => {
    const job = await failSecondClip('no_space');

    expect(job).toMatchObject({ status: 'failed', errorCode: 'no_space' });
  });

  it('has source_missing when its source was deleted while it was queued', async () => {
    await app.startPausedExport('full', createVideoInfo());
    const jobId = await app.startExport('full', createVideoInfo());

    await app.services.fileStorage.deleteFile(`file:///app/jobs/${jobId}/source.mp4`);
    app.services.transcoder.resumeJob();

    expect((await app.waitForJob(jobId)).job.errorCode).toBe('source_missing');
  });

  it('has encode_failed when startJob rejects without a code', async () => {
    jest.spyOn(app.services.transcoder, 'startJob').mockRejectedValue(new Error('invalid record'));

    const { job } = await app.runExport('full', createVideoInfo());

    expect(job.errorCode).toBe('encode_failed');
  });

  it('keeps its source and loses its partial outputs', async () => {
    await failSecondClip('encode_failed');

    expect(app.services.fileStorage.listFilePaths()).toEqual([
      'jobs/id-0001/source.mp4',
      'jobs/id-0001/thumbnail.jpg',
    ]);
  });

  it('succeeds on Retry', async () => {
    const { id } = await failSecondClip('encode_failed');

    await app.stores.queue.retryJob(id);

    expect((await app.waitForJob(id)).job).toMatchObject({ status: 'done', errorCode: null });
  });

  it('runs once after a double tap on Retry', async () => {
    const { id } = await failSecondClip('encode_failed');
    const startJob = jest.spyOn(app.services.transcoder, 'startJob');

    await Promise.all([app.stores.queue.retryJob(id), app.stores.queue.retryJob(id)]);

    expect((await app.waitForJob(id)).outputs[0].isFileMissing).toBe(false);
    expect(startJob).toHaveBeenCalledTimes(1);
  });
});

it('exports a job although History fails to reload as it is queued', async () => {
  jest.spyOn(app.stores.history, 'reloadEntry').mockRejectedValueOnce(new Error('disk I/O error'));

  const { job } = await app.runExport('photo', createImageInfo());

  expect(job.status).toBe('done');
});
