import { createDeferred } from '../../test/fakes/deferred';
import { createVideoInfo } from '../../test/fakes/media-fixtures';
import { launchTestApp } from '../../test/test-app';

let app;
let share;
let shareSheet;
let job;
let outputs;
beforeEach(async () => {
  app = await launchTestApp();
  share = app.stores.share;
  shareSheet = app.services.shareSheet;
  ({ job, outputs } = await app.runExport('clips', createVideoInfo()));
});

it('keeps the next clip when the app is killed under the share sheet', async () => {
  const sheetOpening = createDeferred();
  shareSheet.shareFile.mockImplementation(() => {
    sheetOpening.resolve();
    return createDeferred().promise;
  });
  void share.shareOutput(outputs[0]);
  await sheetOpening.promise;

  const relaunchedApp = await app.relaunchApp();

  expect((await relaunchedApp.loadJob(job.id)).job.nextOutputIndex).toBe(2);
});

it('does not advance when another clip is shared', async () => {
  await share.shareOutput(outputs[2]);

  expect((await app.loadJob(job.id)).job.nextOutputIndex).toBe(1);
});

it('does not advance when the share sheet fails to open', async () => {
  shareSheet.shareFile.mockRejectedValue(new Error('no activity'));

  await expect(share.shareOutput(outputs[0])).rejects.toThrow('no activity');

  expect((await app.loadJob(job.id)).job.nextOutputIndex).toBe(1);
});

it('opens one share sheet after a double tap', async () => {
  await Promise.all([share.shareOutput(outputs[0]), share.shareOutput(outputs[0])]);

  expect(shareSheet.shareFile).toHaveBeenCalledTimes(1);
});
