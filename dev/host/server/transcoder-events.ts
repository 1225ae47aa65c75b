import { ReadableStream } from 'node:stream/web';

import { getBrowserUri } from './file-uris';
import type { Transcoder, TranscoderEvents } from '../../../modules/transcoder/contract';

type TranscoderMessage =
  | { eventName: 'progress'; event: TranscoderEvents['progress'] }
  | { eventName: 'done'; event: TranscoderEvents['done'] }
  | { eventName: 'error'; event: TranscoderEvents['error'] };

/** Yields the transcoder's events, with browser URIs, until `signal` aborts. */
export function streamTranscoderEvents(
  transcoder: Transcoder,
  filesDirectory: string,
  signal: AbortSignal | undefined,
): AsyncIterable<TranscoderMessage> {
  return new ReadableStream<TranscoderMessage>({
    start(stream) {
      const subscriptions = [
        transcoder.addListener('progress', (event) => {
          stream.enqueue({ eventName: 'progress', event });
        }),
        transcoder.addListener('error', (event) => {
          stream.enqueue({ eventName: 'error', event });
        }),
        transcoder.addListener('done', (event) => {
          const outputs = event.outputs.map((uri) => getBrowserUri(filesDirectory, uri));
          stream.enqueue({ eventName: 'done', event: { ...event, outputs } });
        }),
      ];
      signal?.addEventListener('abort', () => {
        for (const subscription of subscriptions) {
          subscription.remove();
        }
      });
    },
  });
}
