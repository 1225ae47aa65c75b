import type { BackgroundCapabilities } from './background-session';
import { BackgroundSession } from './background-session';
import type { StopReason } from './job-cleanup';
import { JobCleanup } from './job-cleanup';
import { JobRunner } from './job-runner';
import type { JobRepository } from '../database/job-repository';
import type { Job } from '../model/job';
import { isJobPending } from '../model/job';
import type { JobProgress } from '../model/job-progress';
import type { Services } from '../services/services';

export interface QueueObserver {
  /** Called after a job's row changed. `job` is `null` when it was deleted. */
  onJobChange: (jobId: string, job: Job | null) => Promise<void>;
  onAllJobsDeleted: () => Promise<void>;
  onProgress: (progress: JobProgress) => void;
  onCapabilitiesChange: (change: Partial<BackgroundCapabilities>) => void;
}

/** Runs jobs one at a time, in order. It uses no timer, because timers stop in the background. */
export class JobQueue {
  private readonly cleanup: JobCleanup;
  private readonly backgroundSession: BackgroundSession;
  private queuedJobs: Job[] = [];
  private activeRun: { jobId: string; runner: JobRunner; completion: Promise<void> } | null = null;
  private idlePromise = Promise.resolve();

  constructor(
    private readonly services: Services,
    private readonly jobs: JobRepository,
    private readonly observer: QueueObserver,
  ) {
    this.cleanup = new JobCleanup(jobs, services.fileStorage);
    this.backgroundSession = new BackgroundSession(services, observer.onCapabilitiesChange);

    services.backgroundTask.addListener('cancelRequested', () => {
      if (this.activeRun !== null) {
        this.cancelJob(this.activeRun.jobId).catch(this.logQueueError);
      }
    });
    services.backgroundTask.addListener('expired', () => {
      this.stopAllJobs('interrupted').catch(this.logQueueError);
    });
  }

  async enqueueJob(job: Job): Promise<void> {
    await this.jobs.insertJob(job);
    await this.scheduleJob(job);
  }

  /** Does nothing unless the job is failed, so a double tap queues it once. */
  async retryJob(jobId: string): Promise<void> {
    const job = await this.jobs.requeueFailedJob(jobId);
    if (job !== null) {
      await this.scheduleJob(job);
    }
  }

  /** Cancels the job if it is pending, and keeps its source. Resolves with its final state. */
  async stopJob(jobId: string, reason: StopReason = 'cancelled'): Promise<Job | null> {
    this.queuedJobs = this.queuedJobs.filter((job) => job.id !== jobId);
    if (this.activeRun?.jobId === jobId) {
      this.activeRun.runner.requestStop(reason);
      await this.activeRun.completion;
    }
    const job = await this.jobs.findJob(jobId);
    if (job === null || !isJobPending(job)) {
      return job;
    }
    // A Retry scheduled the job during the query.
    if (this.listScheduledJobIds().includes(jobId)) {
      return this.stopJob(jobId, reason);
    }
    // No runner will end the job: it was queued, or its runner could not write the final status.
    await this.cleanup.recordStop(job, reason);
    return this.publishJob(jobId);
  }

  async cancelJob(jobId: string): Promise<void> {
    const job = await this.stopJob(jobId);
    if (job?.status === 'cancelled') {
      await this.cleanup.deleteSource(job);
      await this.publishJob(jobId);
    }
  }

  async deleteJob(jobId: string): Promise<void> {
    await this.stopJob(jobId);
    await this.cleanup.deleteJobs([jobId]);
    await this.publishJob(jobId);
  }

  async deleteAllJobs(): Promise<void> {
    await this.stopAllJobs('cancelled');
    await this.cleanup.deleteJobs(await this.jobs.listJobIds());
    await this.observer.onAllJobsDeleted();
  }

  waitUntilIdle(): Promise<void> {
    return this.idlePromise;
  }

  private async scheduleJob(job: Job): Promise<void> {
    this.queuedJobs.push(job);
    // Chained, so that a new background task begins only after the previous one has ended.
    this.idlePromise = this.idlePromise.then(() => this.runQueuedJobs()).catch(this.logQueueError);
    // The job runs regardless. After a rejection, the editor would keep its source and delete it.
    await this.observer.onJobChange(job.id, job).catch(this.logQueueError);
  }

  private async runQueuedJobs(): Promise<void> {
    for (let job = this.queuedJobs.shift(); job !== undefined; job = this.queuedJobs.shift()) {
      const runner = this.createRunner(job);
      const completion = this.runToCompletion(job.id, runner).catch(this.logQueueError);
      this.activeRun = { jobId: job.id, runner, completion };
      await completion;
      this.activeRun = null;
    }
    await this.backgroundSession.endTask();
  }

  private createRunner(job: Job): JobRunner {
    return new JobRunner(job, {
      services: this.services,
      jobs: this.jobs,
      cleanup: this.cleanup,
      backgroundSession: this.backgroundSession,
      onProgress: this.observer.onProgress,
      onStatusChange: () => this.publishJob(job.id),
    });
  }

  private async runToCompletion(jobId: string, runner: JobRunner): Promise<void> {
    await runner.runJob().catch(this.logQueueError);
    const finishedJob = await this.publishJob(jobId);
    if (finishedJob !== null) {
      await this.backgroundSession.notifyJobFinished(finishedJob);
    }
  }

  private async stopAllJobs(reason: StopReason): Promise<void> {
    await Promise.all(this.listScheduledJobIds().map((jobId) => this.stopJob(jobId, reason)));
  }

  private listScheduledJobIds(): string[] {
    const queuedJobIds = this.queuedJobs.map((job) => job.id);
    return this.activeRun === null ? queuedJobIds : [...queuedJobIds, this.activeRun.jobId];
  }

  private async publishJob(jobId: string): Promise<Job | null> {
    const job = await this.jobs.findJob(jobId);
    await this.observer.onJobChange(jobId, job);
    return job;
  }

  private readonly logQueueError = (error: unknown): void => {
    this.services.logError('job queue operation failed', error);
  };
}
