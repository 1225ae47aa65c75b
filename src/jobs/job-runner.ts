import type { BackgroundSession } from './background-session';
import { AbortError, throwIfAborted } from './cancellation';
import { exportOutputs } from './export-outputs';
import type { JobCleanup, StopReason } from './job-cleanup';
import type { JobRepository } from '../database/job-repository';
import { getErrorCode } from '../model/export-error';
import type { Job } from '../model/job';
import type { JobProgress } from '../model/job-progress';
import { createInitialProgress } from '../model/job-progress';
import type { Services } from '../services/services';

export interface JobRunnerDependencies {
  services: Services;
  jobs: JobRepository;
  cleanup: JobCleanup;
  backgroundSession: BackgroundSession;
  onProgress: (progress: JobProgress) => void;
  onStatusChange: () => Promise<unknown>;
}

/** Takes one queued job to exactly one final status. */
export class JobRunner {
  private readonly abortController = new AbortController();
  private stopReason: StopReason | null = null;
  private progress: JobProgress;

  constructor(
    private readonly job: Job,
    private readonly dependencies: JobRunnerDependencies,
  ) {
    this.progress = createInitialProgress(job);
  }

  async runJob(): Promise<void> {
    const { job } = this;
    const { services, jobs, cleanup, backgroundSession, onStatusChange } = this.dependencies;
    const { signal } = this.abortController;

    try {
      this.updateProgress({});
      await backgroundSession.beginTask(job);
      await jobs.markJobRunning(job.id);
      await onStatusChange();
      throwIfAborted(signal);
      const outputs = await exportOutputs({
        job,
        services,
        signal,
        reportProgress: (change) => this.updateProgress(change),
        retryAfterInterruption: (operation) =>
          backgroundSession.retryAfterInterruption(job, signal, operation),
      });
      await jobs.markJobDone(job.id, outputs);
    } catch (error) {
      if (!(error instanceof AbortError)) {
        services.logError(`job (${job.id}) failed`, error);
      }
      await cleanup.recordStop(job, this.stopReason ?? getErrorCode(error));
      return;
    }
    await cleanup.deleteSource(job);
  }

  /** The first request decides the status. It has no effect once the outputs are being recorded. */
  requestStop(reason: StopReason): void {
    this.updateProgress({ phase: 'cancelling' });
    this.stopReason ??= reason;
    this.abortController.abort();
  }

  private updateProgress(change: Partial<JobProgress>): void {
    if (this.stopReason !== null) {
      return;
    }
    const { services, jobs, backgroundSession, onProgress } = this.dependencies;
    const previousStep = this.progress.currentStep;
    this.progress = { ...this.progress, ...change };
    onProgress(this.progress);
    backgroundSession.showProgress(this.job, this.progress);

    if (this.progress.currentStep !== previousStep) {
      jobs
        .saveProgress(this.job.id, this.progress.currentStep, this.progress.fraction)
        .catch((error: unknown) => services.logError('saveProgress failed', error));
    }
  }
}
