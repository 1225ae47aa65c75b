import { createImageInfo, createVideoInfo } from '../../test/fakes/media-fixtures';
import { launchTestApp } from '../../test/test-app';

let app;
let editor;
let fileStorage;
beforeEach(async () => {
  app = await launchTestApp();
  editor = app.stores.editor;
  fileStorage = app.services.fileStorage;
});

describe('pickSource', () => {
  it("moves the picker's copy into the job directory", async () => {
    await app.pickFile('clips', createVideoInfo());

    expect(fileStorage.listFilePaths()).toEqual([
      'jobs/id-0001/source.mp4',
      'jobs/id-0001/thumbnail.jpg',
    ]);
  });

  it('starts from the defaults in Settings', async () => {
    await app.stores.settings.updateSettings({ defaultClipLengthS: 90, defaultFrame: 'bars' });

    const session = await app.pickFile('clips', createVideoInfo());

    expect(session.state.options).toMatchObject({ clipLengthS: 90, frame: 'bars' });
  });

  it('opens one picker after a double tap', async () => {
    await Promise.all([editor.pickSource('clips'), editor.pickSource('clips')]);

    expect(app.services.mediaPicker.pickMedia).toHaveBeenCalledTimes(1);
  });

  describe.each([
    ['an unreadable file', null, 'unreadable'],
    ['an image in a video mode', createImageInfo(), 'unreadable'],
    ['a sub-second video', createVideoInfo({ durationMs: 300 }), 'videoTooShort'],
  ])('with %s', (_description, media, expectedFailure) => {
    it('reports the failure', async () => {
      await app.pickFile('clips', media);

      expect(editor.state.pick.failure).toBe(expectedFailure);
    });

    it('leaves nothing behind', async () => {
      await app.pickFile('clips', media);

      expect(fileStorage.listFilePaths()).toEqual([]);
    });
  });
});

describe('reopenJob', () => {
  const SELECTIONS = { trimStartMs: 5000, frame: 'blur', clipLengthS: 30, isMuted: true };

  it('restores the selections of a running job', async () => {
    const jobId = await app.startPausedExport('clips', createVideoInfo(), SELECTIONS);

    const session = await editor.reopenJob(jobId);

    expect(session.state.options).toMatchObject(SELECTIONS);
  });

  it('leaves a running job in History as cancelled', async () => {
    const jobId = await app.startPausedExport('clips', createVideoInfo());

    await editor.reopenJob(jobId);

    expect((await app.loadJob(jobId)).job.status).toBe('cancelled');
  });

  it('moves the source out of a failed job and deletes the rest', async () => {
    fileStorage.availableBytes = 0;
    const { job } = await app.runExport('clips', createVideoInfo());

    await editor.reopenJob(job.id);

    expect(fileStorage.listFilePaths()).toEqual([
      'jobs/id-0002/source.mp4',
      'jobs/id-0002/thumbnail.jpg',
    ]);
  });

  it('deletes the source of a cancelled job that cannot be reopened', async () => {
    const jobId = await app.startPausedExport('clips', createVideoInfo());
    jest.spyOn(app.services.transcoder, 'probeMedia').mockRejectedValueOnce(new Error('I/O error'));

    await Promise.allSettled([editor.reopenJob(jobId)]);

    expect(fileStorage.listFilePaths()).toEqual(['jobs/id-0001/thumbnail.jpg']);
  });

  it('opens no editor for a job that is done', async () => {
    const { job } = await app.runExport('photo', createImageInfo());

    expect(await editor.reopenJob(job.id)).toBeNull();
  });
});
