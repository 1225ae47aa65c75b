import { getJobDirectoryUri, getOutputDirectoryUri } from './job-files';
import type { JobRepository } from '../database/job-repository';
import type { ErrorCode } from '../model/export-error';
import type { Job } from '../model/job';
import type { FileStorage } from '../services/services';

export type StopReason = ErrorCode | 'cancelled';

/**
 * The changes that touch both a job's files and its row. The row changes last, so a process that is
 * killed halfway leaves no file that the database has forgotten. On a full disk, deleting the files
 * also makes room for SQLite's journal.
 */
export class JobCleanup {
  constructor(
    private readonly jobs: JobRepository,
    private readonly fileStorage: FileStorage,
  ) {}

  /** Ends a queued or running job. It loses its partial outputs and keeps its source. */
  async recordStop(job: Job, reason: StopReason): Promise<void> {
    await this.fileStorage.deleteDirectory(getOutputDirectoryUri(this.fileStorage.rootUri, job.id));
    if (reason === 'cancelled') {
      await this.jobs.markJobCancelled(job.id);
    } else {
      await this.jobs.markJobFailed(job.id, reason);
    }
  }

  async deleteSource(job: Job): Promise<void> {
    await this.fileStorage.deleteFile(job.sourceUri);
    await this.jobs.markSourceDeleted(job.id);
  }

  async deleteJobs(jobIds: string[]): Promise<void> {
    for (const jobId of jobIds) {
      await this.fileStorage.deleteDirectory(getJobDirectoryUri(this.fileStorage.rootUri, jobId));
    }
    await this.jobs.deleteJobs(jobIds);
  }
}
