import { JobCleanup } from './job-cleanup';
import { getJobDirectoryUri, getJobsDirectoryUri, getPreviewsDirectoryUri } from './job-files';
import type { JobRepository } from '../database/job-repository';
import type { FileStorage } from '../services/services';

/**
 * Repairs what a killed process left. It must finish before the first pick, whose directory would
 * otherwise count as an orphan.
 */
export async function recoverJobs(jobs: JobRepository, fileStorage: FileStorage): Promise<void> {
  const cleanup = new JobCleanup(jobs, fileStorage);
  for (const job of await jobs.listPendingJobs()) {
    await cleanup.recordStop(job, 'interrupted');
  }
  for (const job of await jobs.listJobsWithUnusedSource()) {
    await cleanup.deleteSource(job);
  }
  await deleteOrphanDirectories(new Set(await jobs.listJobIds()), fileStorage);
}

async function deleteOrphanDirectories(
  jobIds: Set<string>,
  fileStorage: FileStorage,
): Promise<void> {
  const { rootUri } = fileStorage;
  await fileStorage.deleteDirectory(getPreviewsDirectoryUri(rootUri));
  for (const directoryName of await fileStorage.listDirectory(getJobsDirectoryUri(rootUri))) {
    if (!jobIds.has(directoryName)) {
      await fileStorage.deleteDirectory(getJobDirectoryUri(rootUri, directoryName));
    }
  }
}
