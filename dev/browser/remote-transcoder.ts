import { isTRPCClientError } from '@trpc/client';

import { host } from './host-client';
import type { Transcoder, TranscoderEvents } from '../../modules/transcoder/contract';
import { ExportError } from '../../src/model/export-error';
import { createEventEmitter } from '../event-emitter';
import type { RpcRouter } from '../host/server/rpc-router';

/** Forwards the contract to the host's FFmpeg transcoder. */
export function createRemoteTranscoder(): Transcoder {
  const { addListener, emit } = createEventEmitter<TranscoderEvents>();
  const pageId = crypto.randomUUID();
  const eventStreamStart = new Promise((resolve, reject) => {
    host.transcoder.events.subscribe(pageId, {
      onStarted: resolve,
      onError: reject,
      onData: ({ eventName, event }) => emit(eventName, event),
    });
  });

  return {
    addListener,
    probeMedia: (uri) => host.transcoder.probeMedia.mutate(uri).catch(rethrowWithCode),
    extractThumbnails: (request) =>
      host.transcoder.extractThumbnails.mutate(request).catch(rethrowWithCode),
    async startJob(job) {
      await eventStreamStart;
      return host.transcoder.startJob.mutate({ pageId, job }).catch(rethrowWithCode);
    },
    cancelJob: (jobId) => host.transcoder.cancelJob.mutate(jobId),
  };
}

function rethrowWithCode(error: unknown): never {
  if (isTRPCClientError<RpcRouter>(error) && error.data) {
    throw new ExportError(error.data.errorCode, error.message, { cause: error });
  }
  throw error;
}
