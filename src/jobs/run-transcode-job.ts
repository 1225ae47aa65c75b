import { throwIfAborted, waitForAbort } from './cancellation';
import type {
  Subscription,
  TranscodeJob,
  Transcoder,
  TranscoderEvents,
} from '../../modules/transcoder/contract';

interface TranscodeOptions {
  signal: AbortSignal;
  onProgress: (event: TranscoderEvents['progress']) => void;
}

/**
 * Resolves with the job's `error` event, or with `null` after its `done` event. When `signal`
 * aborts, rejects only after the transcoder's last write, so that the caller can delete the files.
 */
export async function runTranscodeJob(
  transcoder: Transcoder,
  job: TranscodeJob,
  { signal, onProgress }: TranscodeOptions,
): Promise<TranscoderEvents['error'] | null> {
  throwIfAborted(signal);

  const subscriptions: Subscription[] = [];
  function addJobListener<Name extends keyof TranscoderEvents>(
    eventName: Name,
    listener: (event: TranscoderEvents[Name]) => void,
  ): void {
    const subscription = transcoder.addListener(eventName, (event) => {
      if (event.jobId === job.id) {
        listener(event);
      }
    });
    subscriptions.push(subscription);
  }

  addJobListener('progress', onProgress);
  const finalEvent = new Promise<TranscoderEvents['error'] | null>((resolve) => {
    addJobListener('done', () => resolve(null));
    addJobListener('error', resolve);
  });

  try {
    await transcoder.startJob(job);
    await Promise.race([finalEvent, waitForAbort(signal)]);
    if (signal.aborted) {
      await transcoder.cancelJob(job.id);
    }
    const errorEvent = await finalEvent;
    throwIfAborted(signal);
    return errorEvent;
  } finally {
    for (const subscription of subscriptions) {
      subscription.remove();
    }
  }
}
