import { createImageInfo, createVideoInfo } from '../../fakes/media-fixtures';
import { launchTestApp } from '../../test-app';
import { renderApp } from '../render-app';

/** Exports `media`, by default a 3:10 video or a photo, and opens the finished job. */
export async function openResult(mode, { media, options, app } = {}) {
  app ??= await launchTestApp();
  media ??= mode.startsWith('photo') ? createImageInfo() : createVideoInfo();
  const { job, outputs } = await app.runExport(mode, media, options);
  await renderApp(app, `/jobs/${job.id}`);
  return { ...app, job, outputs };
}

/** Opens a finished job after a relaunch, without the files of the 1-based `missingIndexes`. */
export async function openResultWithoutFiles(mode, missingIndexes) {
  const firstApp = await launchTestApp();
  const { job, outputs } = await firstApp.runExport(mode, createVideoInfo());
  for (const index of missingIndexes) {
    await firstApp.services.fileStorage.deleteFile(outputs[index - 1].fileUri);
  }
  const app = await firstApp.relaunchApp();
  await renderApp(app, `/jobs/${job.id}`);
  return app;
}

/** Opens a job of four clips that is paused halfway through the second. */
export async function openRunningJob(app) {
  app ??= await launchTestApp();
  const jobId = await app.startPausedExport('clips', createVideoInfo(), {}, 2);
  await renderApp(app, `/jobs/${jobId}`);
  return { ...app, jobId };
}

export async function openFailedJob(errorCode) {
  const app = await launchTestApp();
  const jobId = await app.startPausedExport('full', createVideoInfo(), { quality: 16 });
  await app.services.transcoder.failJob(errorCode);
  await app.stores.queue.waitUntilIdle();
  await renderApp(app, `/jobs/${jobId}`);
  return { ...app, jobId };
}
