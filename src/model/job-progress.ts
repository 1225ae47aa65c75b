import type { Job } from './job';

export type JobPhase =
  | 'exporting'
  /** An output exceeded its size limit and is encoded a second time. */
  | 'sizeRetry'
  /** The system interrupted the current step, which starts again. */
  | 'restarting'
  | 'cancelling';

/** The live state of the running job. */
export interface JobProgress {
  jobId: string;
  phase: JobPhase;
  /** From 0 to 1. It decreases only when an interrupted step starts again. */
  fraction: number;
  /** 1-based. */
  currentStep: number;
  /** Progress of the current step, from 0 to 1. */
  stepFraction: number;
  totalSteps: number;
  /** Unix time. */
  startedAtMs: number;
}

export function createInitialProgress(job: Job): JobProgress {
  return {
    jobId: job.id,
    phase: 'exporting',
    fraction: 0,
    currentStep: 1,
    stepFraction: 0,
    totalSteps: job.totalSteps,
    startedAtMs: Date.now(),
  };
}
