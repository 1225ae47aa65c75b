import { expect } from '@playwright/test';

import { writeShortOutput } from './short-output';
import type {
  StillVideoStep,
  TranscodeJob,
  Transcoder,
  TranscoderErrorCode,
  TranscoderEvents,
  VideoInfo,
  VideoStep,
} from '../../modules/transcoder/contract';
import { computeSizeBytes } from '../../src/planner/size-budget';
import { createEventEmitter } from '../event-emitter';
import { createFfmpegTranscoder } from '../host/transcoder/ffmpeg-transcoder';

const START_TIMEOUT_MS = 30_000;

type ReportedInfo = Pick<VideoInfo, 'durationMs' | 'sizeBytes'>;

/** The FFmpeg transcoder until `holdJobs`. From then on, the caller emits each job's events. */
export class ScriptedTranscoder implements Transcoder {
  private readonly ffmpeg = createFfmpegTranscoder();
  private readonly events = createEventEmitter<TranscoderEvents>();
  private readonly reportedInfoByUri = new Map<string, ReportedInfo>();
  private shouldHoldJobs = false;
  private heldJob: TranscodeJob | null = null;

  readonly addListener = this.events.addListener;

  constructor() {
    for (const eventName of ['progress', 'done', 'error'] as const) {
      this.ffmpeg.addListener(eventName, (event) => this.events.emit(eventName, event));
    }
  }

  probeMedia: Transcoder['probeMedia'] = async (uri) => ({
    ...(await this.ffmpeg.probeMedia(uri)),
    ...this.reportedInfoByUri.get(uri),
  });

  extractThumbnails: Transcoder['extractThumbnails'] = (request) =>
    this.ffmpeg.extractThumbnails(request);

  async startJob(job: TranscodeJob): Promise<string> {
    if (!this.shouldHoldJobs) {
      return this.ffmpeg.startJob(job);
    }
    this.heldJob = job;
    return job.id;
  }

  cancelJob(jobId: string): Promise<void> {
    return this.heldJob?.id === jobId ? this.failJob('cancelled') : this.ffmpeg.cancelJob(jobId);
  }

  holdJobs(): void {
    this.shouldHoldJobs = true;
  }

  /** `step` is 1-based, and `fraction` is the progress of that step. */
  async emitProgress(step: number, fraction: number): Promise<void> {
    const job = await this.waitForHeldJob();
    this.events.emit('progress', { jobId: job.id, step, totalSteps: job.steps.length, fraction });
  }

  async failJob(code: TranscoderErrorCode): Promise<void> {
    const job = await this.waitForHeldJob();
    this.heldJob = null;
    const message = `scripted failure with code (${code})`;
    this.events.emit('error', { jobId: job.id, code, message, completedStepCount: 0 });
  }

  /** Writes short videos, which `probeMedia` reports at their planned duration and size. */
  async finishJob(overrides: Partial<ReportedInfo> = {}): Promise<void> {
    const job = await this.waitForHeldJob();
    this.heldJob = null;
    for (const step of job.steps) {
      await writeShortOutput(job.sourceUri, step, step.outputUri);
      if (step.kind === 'video' || step.kind === 'stillVideo') {
        this.reportedInfoByUri.set(step.outputUri, { ...computePlannedInfo(step), ...overrides });
      }
    }
    this.events.emit('done', { jobId: job.id, outputs: job.steps.map((step) => step.outputUri) });
  }

  async waitForHeldJob(): Promise<TranscodeJob> {
    while (this.heldJob === null) {
      await expect.poll(() => this.heldJob, { timeout: START_TIMEOUT_MS }).not.toBeNull();
    }
    return this.heldJob;
  }
}

function computePlannedInfo(step: VideoStep | StillVideoStep): ReportedInfo {
  const durationMs = step.kind === 'video' ? step.endMs - step.startMs : step.durationMs;
  return { durationMs, sizeBytes: computeSizeBytes(step.video.bitrateBps, durationMs) };
}
