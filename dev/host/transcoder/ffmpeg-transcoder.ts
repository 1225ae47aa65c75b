import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { renderCanvas, writeJpeg } from './image-canvas';
import { assertSourceExists, probeSource, type MediaSource } from './media-source';
import { extractThumbnails } from './thumbnails';
import { TranscoderError } from './transcoder-error';
import { encodeStillVideo, encodeVideo, remuxVideo, type StepContext } from './video-steps';
import type {
  TranscodeJob,
  Transcoder,
  TranscoderEvents,
  TranscodeStep,
} from '../../../modules/transcoder/contract';
import { createEventEmitter } from '../../event-emitter';

const PROGRESS_INTERVAL_MS = 250;

interface RunningJob {
  abortController: AbortController;
  /** Resolves after the job's final event. */
  completion: Promise<void>;
}

/** The development machine's stand-in for the Media3 and AVFoundation transcoders. */
export function createFfmpegTranscoder(): Transcoder {
  const { addListener, emit } = createEventEmitter<TranscoderEvents>();
  const runningJobs = new Map<string, RunningJob>();

  function createProgressReporter(job: TranscodeJob, step: number): (fraction: number) => void {
    let lastEventTimeMs = -Infinity;
    return (fraction) => {
      if (performance.now() - lastEventTimeMs >= PROGRESS_INTERVAL_MS) {
        lastEventTimeMs = performance.now();
        emit('progress', { jobId: job.id, step, totalSteps: job.steps.length, fraction });
      }
    };
  }

  async function runJob(job: TranscodeJob, signal: AbortSignal): Promise<void> {
    let completedStepCount = 0;
    try {
      const source = await probeSource(job.sourceUri);
      for (const step of job.steps) {
        signal.throwIfAborted();
        const reportProgress = createProgressReporter(job, completedStepCount + 1);
        reportProgress(0);
        await runStep(source, step, { signal, reportProgress });
        completedStepCount += 1;
      }
    } catch (error) {
      const failureCode = error instanceof TranscoderError ? error.code : 'encode_failed';
      const code = signal.aborted ? 'cancelled' : failureCode;
      runningJobs.delete(job.id);
      emit('error', { jobId: job.id, code, message: String(error), completedStepCount });
      return;
    }
    runningJobs.delete(job.id);
    emit('done', { jobId: job.id, outputs: job.steps.map((step) => step.outputUri) });
  }

  return {
    addListener,
    extractThumbnails,
    probeMedia: async (uri) => (await probeSource(uri)).info,
    async startJob(job) {
      const abortController = new AbortController();
      runningJobs.set(job.id, { abortController, completion: runJob(job, abortController.signal) });
      return job.id;
    },
    async cancelJob(jobId) {
      const runningJob = runningJobs.get(jobId);
      runningJob?.abortController.abort();
      await runningJob?.completion;
    },
  };
}

/** Leaves no output file when the step fails or is cancelled. */
async function runStep(
  source: MediaSource,
  step: TranscodeStep,
  context: StepContext,
): Promise<void> {
  try {
    await writeOutput(source, step, context);
    context.signal.throwIfAborted();
  } catch (error) {
    await rm(fileURLToPath(step.outputUri), { force: true });
    assertSourceExists(source.path);
    throw error;
  }
}

async function writeOutput(
  source: MediaSource,
  step: TranscodeStep,
  context: StepContext,
): Promise<void> {
  if (source.kind === 'video' && step.kind === 'video') {
    await encodeVideo(source, step, context);
  } else if (source.kind === 'video' && step.kind === 'remux') {
    await remuxVideo(source, step, context);
  } else if (source.kind === 'image' && step.kind === 'stillVideo') {
    await encodeStillVideo(source, step, context);
  } else if (source.kind === 'image' && step.kind === 'image') {
    await writeJpeg(await renderCanvas(source, step.layout), step.jpegQuality, step.outputUri);
  } else {
    const message = `Step kind ${step.kind} does not apply to source kind ${source.kind}`;
    throw new TranscoderError('unsupported_codec', message);
  }
}
