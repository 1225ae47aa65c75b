import { ActiveJobStore } from './active-job-store';
import { EditorStore } from './editor-store';
import { HistoryStore } from './history-store';
import { JobDetailStore } from './job-detail-store';
import { LaunchStore } from './launch-store';
import { SaveStore } from './save-store';
import { SettingsStore } from './settings-store';
import { ShareStore } from './share-store';
import { migrateDatabase } from '../database/migrations';
import { createRepositories } from '../database/repositories';
import { JobQueue } from '../jobs/job-queue';
import { recoverJobs } from '../jobs/launch-recovery';
import type { Services } from '../services/services';

export interface Stores {
  launch: LaunchStore;
  settings: SettingsStore;
  editor: EditorStore;
  queue: JobQueue;
  activeJob: ActiveJobStore;
  history: HistoryStore;
  jobDetails: JobDetailStore;
  save: SaveStore;
  share: ShareStore;
}

/**
 * Builds the app's state. An entry point calls this outside the React tree, because Android can
 * destroy the activity while the JavaScript runtime and a running job live on.
 */
export function createStores(services: Services): Stores {
  const repositories = createRepositories(services.database, services.fileStorage.rootUri);
  const settings = new SettingsStore(repositories.settings);
  const activeJob = new ActiveJobStore();
  const history = new HistoryStore(repositories.history);
  const jobDetails = new JobDetailStore(services, repositories);

  const queue = new JobQueue(services, repositories.jobs, {
    onJobChange: async (jobId, job) => {
      activeJob.applyJobChange(jobId, job);
      await Promise.all([jobDetails.reloadJob(jobId), history.reloadEntry(jobId)]);
    },
    onAllJobsDeleted: async () => {
      activeJob.clearUnseenJob();
      await Promise.all([jobDetails.reloadAllJobs(), history.loadFirstPage()]);
    },
    onProgress: (progress) => activeJob.setProgress(progress),
    onCapabilitiesChange: (change) => activeJob.updateCapabilities(change),
  });

  const launch = new LaunchStore(async () => {
    await migrateDatabase(services.database);
    await recoverJobs(repositories.jobs, services.fileStorage);
    await Promise.all([settings.loadSettings(), history.loadFirstPage()]);
  });

  return {
    launch,
    settings,
    editor: new EditorStore(services, queue, settings),
    queue,
    activeJob,
    history,
    jobDetails,
    save: new SaveStore(services, repositories.outputs, jobDetails),
    share: new ShareStore(services.shareSheet, repositories.jobs, jobDetails),
  };
}
