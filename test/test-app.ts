import { createFakeServices } from './fakes/fake-services';
import { createStores } from '../src/stores/create-stores';

/** Launches the real stores, queue and SQL on fake services, without any screen. */
export async function launchTestApp(services = createFakeServices()) {
  const stores = createStores(services);
  await stores.launch.launchApp();

  function pickFile(mode, media) {
    services.mediaPicker.setNextFile(media);
    return stores.editor.pickSource(mode);
  }

  /** Resolves with the job id once the job is queued. */
  async function startExport(mode, media, options = {}) {
    const session = await pickFile(mode, media);
    session.updateOptions(options);
    await session.exportDraft();
    await stores.editor.closeSession(session.id);
    return session.id;
  }

  /** Resolves with `{ job, outputs }`, or with `null` for a deleted job. */
  async function loadJob(jobId) {
    await stores.jobDetails.loadJob(jobId);
    return stores.jobDetails.state.detailsById[jobId];
  }

  async function waitForJob(jobId) {
    await stores.queue.waitUntilIdle();
    return loadJob(jobId);
  }

  return {
    services,
    stores,
    pickFile,
    startExport,
    loadJob,
    waitForJob,
    /** Resolves with the job id once the transcoder is paused halfway through `step`. */
    async startPausedExport(mode, media, options = {}, step = 1) {
      const pause = services.transcoder.pauseAtStep(step);
      const jobId = await startExport(mode, media, options);
      await pause;
      return jobId;
    },
    /** Resolves with `{ job, outputs }` once the job has ended. */
    runExport: async (mode, media, options) => waitForJob(await startExport(mode, media, options)),
    /** Launches a new process on the same disk and database, as after a kill. */
    relaunchApp: () => launchTestApp(createFakeServices(services)),
  };
}
