import { createDeferred } from '../../test/fakes/deferred';
import { createImageInfo, createVideoInfo } from '../../test/fakes/media-fixtures';
import { launchTestApp } from '../../test/test-app';

let app;
let fileStorage;
beforeEach(async () => {
  app = await launchTestApp();
  fileStorage = app.services.fileStorage;
});

/** Makes the next call of a method hang, as in a killed process. Resolves when it is called. */
function killAtNextCall(service, methodName) {
  const call = createDeferred();
  jest.spyOn(service, methodName).mockImplementationOnce(() => {
    call.resolve();
    return createDeferred().promise;
  });
  return call.promise;
}

describe.each([
  ['queued', () => killAtNextCall(app.services.backgroundTask, 'beginTask')],
  ['running', () => app.services.transcoder.pauseAtStep(2)],
  ['encoded but not yet recorded', () => killAtNextCall(app.services.database, 'executeBatch')],
])('after the process is killed with a job %s', (_description, scheduleKill) => {
  let relaunchedApp;

  beforeEach(async () => {
    const kill = scheduleKill();
    await app.startExport('clips', createVideoInfo());
    await kill;
    relaunchedApp = await app.relaunchApp();
  });

  it('History shows the job as interrupted', () => {
    expect(relaunchedApp.stores.history.state.entries).toMatchObject([
      { job: { status: 'failed', errorCode: 'interrupted' } },
    ]);
  });

  it('only the source and the thumbnail remain', () => {
    expect(fileStorage.listFilePaths()).toEqual([
      'jobs/id-0001/source.mp4',
      'jobs/id-0001/thumbnail.jpg',
    ]);
  });
});

it('leaves no file after the process is killed with the editor open', async () => {
  const session = await app.pickFile('clips', createVideoInfo());
  await fileStorage.createDirectory(`file:///app/previews/${session.id}/`);
  fileStorage.writeFile(`file:///app/previews/${session.id}/frame-0.jpg`, createImageInfo());

  await app.relaunchApp();

  expect(fileStorage.listFilePaths()).toEqual([]);
});

it('deletes the source of a job that was done just before the kill', async () => {
  const kill = killAtNextCall(fileStorage, 'deleteFile');
  await app.startExport('clips', createVideoInfo());
  await kill;

  await app.relaunchApp();

  expect(fileStorage.listFilePaths()).not.toContain('jobs/id-0001/source.mp4');
});

it('deletes nothing when the database fails to open', async () => {
  await app.runExport('clips', createVideoInfo());
  jest.spyOn(app.services.database, 'executeSql').mockRejectedValue(new Error('disk I/O error'));

  await expect(app.relaunchApp()).rejects.toThrow('disk I/O error');

  expect(fileStorage.listFilePaths()).toHaveLength(9);
});

it('opens every output after the app storage path changes', async () => {
  const { job } = await app.runExport('clips', createVideoInfo({ durationMs: 70_000 }));
  fileStorage.moveRoot('file:///updated-app/');

  const relaunchedApp = await app.relaunchApp();

  expect((await relaunchedApp.loadJob(job.id)).outputs).toMatchObject([
    { fileUri: 'file:///updated-app/jobs/id-0001/outputs/clip-01.mp4', isFileMissing: false },
    { fileUri: 'file:///updated-app/jobs/id-0001/outputs/clip-02.mp4', isFileMissing: false },
  ]);
});
