import { createImageInfo } from '../../test/fakes/media-fixtures';
import { launchTestApp } from '../../test/test-app';

const SMALL_PHOTO = createImageInfo({ width: 30, height: 10, sizeBytes: 5000 });

let app;
let history;
beforeEach(async () => {
  app = await launchTestApp();
  history = app.stores.history;
});

async function exportPhotos(jobCount) {
  for (let jobIndex = 0; jobIndex < jobCount; jobIndex += 1) {
    await app.runExport('photo', SMALL_PHOTO);
  }
}

it('lists the newest job first', async () => {
  await app.runExport('photo', SMALL_PHOTO);
  await app.runExport('photoVideo', SMALL_PHOTO);

  expect(history.state.entries.map((entry) => entry.job.mode)).toEqual(['photoVideo', 'photo']);
});

it('loads one page of 20 jobs at launch', async () => {
  await exportPhotos(25);

  const relaunchedApp = await app.relaunchApp();

  expect(relaunchedApp.stores.history.state.entries).toHaveLength(20);
});

it('appends a page once when it is requested twice', async () => {
  await exportPhotos(25);

  await Promise.all([history.loadNextPage(), history.loadNextPage()]);

  expect(history.state.entries).toHaveLength(25);
});

it('totals the outputs of every job, loaded or not', async () => {
  await exportPhotos(25);

  expect(history.state).toMatchObject({ jobCount: 25, storedBytes: 2500 });
});

it('counts the source that a failed job keeps', async () => {
  app.services.fileStorage.availableBytes = 0;

  await app.runExport('photo', SMALL_PHOTO);

  expect(history.state.storedBytes).toBe(5000);
});
