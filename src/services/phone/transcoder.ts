import type { Transcoder } from '../../../modules/transcoder/contract';
import { transcoderModule } from '../../../modules/transcoder/native-modules';

export const transcoder: Transcoder = {
  probeMedia: (uri) => transcoderModule.probeMedia(uri),
  extractThumbnails: (request) => transcoderModule.extractThumbnails(request),
  startJob: (job) => transcoderModule.startJob(job),
  cancelJob: (jobId) => transcoderModule.cancelJob(jobId),
  addListener: (eventName, listener) =>
    transcoderModule.addListener(`clearpost.${eventName}`, listener),
};
