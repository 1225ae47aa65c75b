import { createFfmpegTranscoder } from './transcoder/ffmpeg-transcoder';
import { TranscoderError } from './transcoder/transcoder-error';
import type { TranscodeStep } from '../../modules/transcoder/contract';
import { runTranscodeJob } from '../../src/jobs/run-transcode-job';

/** Runs `step` on a transcoder of its own, so the app receives none of its events. */
export async function transcodeStep(
  sourceUri: string,
  step: TranscodeStep,
  signal = new AbortController().signal,
): Promise<void> {
  const errorEvent = await runTranscodeJob(
    createFfmpegTranscoder(),
    { id: step.outputUri, sourceUri, steps: [step] },
    { signal, onProgress: () => undefined },
  );
  if (errorEvent !== null) {
    throw new TranscoderError(errorEvent.code, errorEvent.message);
  }
}
