import { createDeferred } from './deferred';
import type { FakeFileStorage } from './fake-file-storage';
import { createImageInfo } from './media-fixtures';
import { createPlaceholderOutput } from './placeholder-output';
import { createEventEmitter } from '../../dev/event-emitter';
import type { TranscodeJob, Transcoder, TranscoderEvents } from '../../modules/transcoder/contract';

/** Emits timed progress events and writes placeholder files. */
export class FakeTranscoder implements Transcoder {
  readonly events = createEventEmitter<TranscoderEvents>();
  readonly addListener = this.events.addListener;
  readonly startedJobs: TranscodeJob[] = [];
  /** Replace this to imitate an encoder that misses its plan. */
  alterOutput = (output) => output;

  private readonly fileStorage: FakeFileStorage;
  private run = null;
  private pause = null;

  constructor(fileStorage: FakeFileStorage) {
    this.fileStorage = fileStorage;
  }

  async probeMedia(uri) {
    const media = this.fileStorage.files.get(uri);
    if (!media) {
      const code = media === null ? 'unsupported_codec' : 'source_missing';
      throw Object.assign(new Error(`uri (${uri}) is not a media file`), { code });
    }
    return media;
  }

  async extractThumbnails({ sourceUri, thumbnails }) {
    if (!this.fileStorage.files.has(sourceUri)) {
      throw Object.assign(new Error(`sourceUri (${sourceUri}) is absent`), {
        code: 'source_missing',
      });
    }
    for (const { outputUri } of thumbnails) {
      this.fileStorage.writeFile(outputUri, createImageInfo());
    }
  }

  async startJob(job) {
    if (this.run !== null) {
      throw new Error(`job (${this.run.jobId}) is still running`);
    }
    this.startedJobs.push(job);
    this.run = { jobId: job.id, errorCode: null };
    this.run.completion = this.executeJob(job);
    return job.id;
  }

  async cancelJob(jobId) {
    if (this.run?.jobId === jobId) {
      await this.failJob('cancelled');
    }
  }

  /** Pauses the next job that is halfway through its 1-based `step`, and resolves when one is. */
  pauseAtStep(step) {
    this.pause = { step, arrival: createDeferred() };
    return this.pause.arrival.promise;
  }

  resumeJob() {
    this.run.resumption?.resolve();
  }

  /** Ends the running job with an `error` event. */
  async failJob(errorCode) {
    this.run.errorCode = errorCode;
    this.resumeJob();
    await this.run.completion;
  }

  private async executeJob({ id: jobId, sourceUri, steps }) {
    for (const [stepIndex, step] of steps.entries()) {
      await this.encodeFirstHalf(step, { jobId, step: stepIndex + 1, totalSteps: steps.length });

      const code = this.run.errorCode;
      if (code !== null) {
        this.fileStorage.files.delete(step.outputUri);
        this.run = null;
        this.events.emit('error', { jobId, code, message: code, completedStepCount: stepIndex });
        return;
      }
      const output = createPlaceholderOutput(step, this.fileStorage.files.get(sourceUri));
      this.fileStorage.writeFile(step.outputUri, this.alterOutput(output));
    }
    this.run = null;
    this.events.emit('done', { jobId, outputs: steps.map((step) => step.outputUri) });
  }

  private async encodeFirstHalf(step, progress) {
    this.fileStorage.writeFile(step.outputUri, null);
    this.events.emit('progress', { ...progress, fraction: 0 });
    await new Promise((resolve) => setTimeout(resolve));
    this.events.emit('progress', { ...progress, fraction: 0.5 });

    if (this.pause?.step === progress.step && this.run.errorCode === null) {
      this.run.resumption = createDeferred();
      this.pause.arrival.resolve();
      this.pause = null;
      await this.run.resumption.promise;
    }
  }
}
