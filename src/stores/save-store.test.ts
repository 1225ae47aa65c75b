import { createVideoInfo } from '../../test/fakes/media-fixtures';
import { launchTestApp } from '../../test/test-app';

const CLIP_NAMES = ['clip-01.mp4', 'clip-02.mp4', 'clip-03.mp4', 'clip-04.mp4'];

let app;
let gallery;
let save;
let job;
let outputs;
beforeEach(async () => {
  app = await launchTestApp();
  gallery = app.services.gallery;
  save = app.stores.save;
  ({ job, outputs } = await app.runExport('clips', createVideoInfo()));
});

it('saves the clips in order', async () => {
  await save.saveOutputs(outputs);

  expect(gallery.fileNames).toEqual(CLIP_NAMES);
});

it('makes one copy when a second tap arrives during the save', async () => {
  await Promise.all([save.saveOutputs(outputs), save.saveOutputs(outputs)]);

  expect(gallery.fileNames).toEqual(CLIP_NAMES);
});

it('makes one copy when a second tap arrives just after the save', async () => {
  await save.saveOutputs(outputs);
  await save.saveOutputs(outputs);

  expect(gallery.fileNames).toEqual(CLIP_NAMES);
});

it('saves nothing without permission', async () => {
  app.services.permissions.requestGalleryPermission.mockResolvedValue(false);

  expect(await save.saveOutputs(outputs)).toEqual({ status: 'denied' });
  expect(gallery.fileNames).toEqual([]);
});

describe('when Save all fails on the third of four clips', () => {
  beforeEach(async () => {
    const saveFile = gallery.saveFile.getMockImplementation();
    gallery.saveFile
      .mockImplementationOnce(saveFile)
      .mockImplementationOnce(saveFile)
      .mockRejectedValueOnce(new Error('disk is full'));
    await save.saveOutputs(outputs);
  });

  it('keeps the first two marked', async () => {
    const detail = await app.loadJob(job.id);

    const savedFlags = detail.outputs.map((output) => output.savedToGallery);
    expect(savedFlags).toEqual([true, true, false, false]);
  });

  it('saves only the rest, in order, on a second try after a relaunch', async () => {
    const relaunchedApp = await app.relaunchApp();
    const detail = await relaunchedApp.loadJob(job.id);

    await relaunchedApp.stores.save.saveOutputs(detail.outputs);

    expect(gallery.fileNames).toEqual(CLIP_NAMES);
  });
});
