import type { ProgressRange } from './progress';
import { computeJobFraction } from './progress';
import { runTranscodeJob } from './run-transcode-job';
import type { TranscodeJob } from '../../modules/transcoder/contract';
import { ExportError, getErrorCode } from '../model/export-error';
import type { Job } from '../model/job';
import type { JobPhase, JobProgress } from '../model/job-progress';
import { computeCreationTimeMs } from '../planner/output-files';
import type { PlannedOutput } from '../planner/planned-output';
import type { Services } from '../services/services';

/** What the queue gives to one run of a job. */
export interface JobContext {
  job: Job;
  services: Services;
  signal: AbortSignal;
  reportProgress: (change: Partial<JobProgress>) => void;
  retryAfterInterruption: <Result>(operation: () => Promise<Result>) => Promise<Result>;
}

export interface OutputTarget {
  planned: PlannedOutput;
  /** 1-based, within the job. */
  index: number;
  fileUri: string;
}

/** Writes the file of each target. After an interruption, submits only the unfinished ones. */
export async function transcodeOutputs(
  context: JobContext,
  targets: OutputTarget[],
  phase: JobPhase,
  range: ProgressRange,
): Promise<void> {
  const plannedOutputs = targets.map((target) => target.planned);
  let completedCount = 0;
  let interruptedStep: number | null = null;

  await context.retryAfterInterruption(async () => {
    if (completedCount === targets.length) {
      return;
    }
    const transcodeJob = createTranscodeJob(context.job, targets.slice(completedCount));
    let reportedFraction = 0;
    const errorEvent = await runTranscodeJob(context.services.transcoder, transcodeJob, {
      signal: context.signal,
      onProgress: (event) => {
        const step = completedCount + event.step;
        const fraction = computeJobFraction(plannedOutputs, range, { ...event, step });
        // A transcoder that falls back to another encoder reports its step from 0 again.
        if (fraction < reportedFraction) {
          return;
        }
        reportedFraction = fraction;
        context.reportProgress({
          phase: step === interruptedStep ? 'restarting' : phase,
          fraction,
          currentStep: targets[step - 1]?.index ?? step,
          stepFraction: event.fraction,
        });
      },
    });

    if (errorEvent !== null) {
      completedCount += errorEvent.completedStepCount;
      interruptedStep = completedCount + 1;
      throw new ExportError(getErrorCode(errorEvent), errorEvent.message);
    }
  });
}

function createTranscodeJob(job: Job, targets: OutputTarget[]): TranscodeJob {
  return {
    id: job.id,
    sourceUri: job.sourceUri,
    steps: targets.map(({ planned, index, fileUri }) => ({
      ...planned.step,
      outputUri: fileUri,
      creationTimeMs: computeCreationTimeMs(job, index),
    })),
  };
}
