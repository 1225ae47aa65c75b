import type { FinalNotification, ProgressNotification } from '../../modules/transcoder/contract';
import type { Job } from '../model/job';
import type { JobProgress } from '../model/job-progress';
import { strings } from '../ui/strings';

export function createProgressNotification(job: Job, progress: JobProgress): ProgressNotification {
  return {
    title: strings.common.modeNames[job.mode],
    progressText: strings.job.formatProgress(job.mode, progress),
    fraction: progress.fraction,
    cancelLabel: strings.common.cancel,
    linkUrl: getJobLinkUrl(job),
    channelName: strings.job.progressChannelName,
  };
}

/** Describes a done or failed job. */
export function createFinishedNotification(job: Job): FinalNotification {
  const text =
    job.errorCode === null
      ? strings.job.formatReady(job.mode, job.totalSteps)
      : strings.common.errorMessages[job.errorCode];
  return createFinalNotification(job, text);
}

export function createPausedNotification(job: Job): FinalNotification {
  return createFinalNotification(job, strings.job.paused);
}

function createFinalNotification(job: Job, text: string): FinalNotification {
  return {
    jobId: job.id,
    title: strings.common.modeNames[job.mode],
    text,
    linkUrl: getJobLinkUrl(job),
    channelName: strings.job.finishedChannelName,
  };
}

function getJobLinkUrl(job: Job): string {
  return `clearpost://jobs/${job.id}`;
}
