import type { ImportedSource } from './draft';
import { getJobDirectoryUri, getJobThumbnailUri, getSourceUri } from './job-files';
import { extractThumbnail } from './thumbnails';
import type { Job } from '../model/job';
import type { Services } from '../services/services';

/** Moves the source of a stopped job into a new job directory. After a rejection, it has not moved. */
export async function reclaimSource(
  { fileStorage, transcoder, createUuid }: Services,
  job: Job,
): Promise<ImportedSource> {
  const { rootUri } = fileStorage;
  const source = await transcoder.probeMedia(job.sourceUri);
  const id = createUuid();
  const sourceUri = getSourceUri(rootUri, id, source.kind);

  await fileStorage.createDirectory(getJobDirectoryUri(rootUri, id));
  await extractThumbnail(transcoder, job.sourceUri, getJobThumbnailUri(rootUri, id));
  await fileStorage.moveFile(job.sourceUri, sourceUri);
  return { id, sourceUri, source };
}
