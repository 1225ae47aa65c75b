import type { ImportedSource } from './draft';
import { getJobDirectoryUri, getJobThumbnailUri, getSourceUri } from './job-files';
import { extractThumbnail } from './thumbnails';
import { ExportError } from '../model/export-error';
import type { MediaKind } from '../model/export-options';
import type { SourceViolation } from '../planner/input-limits';
import { findSourceViolation } from '../planner/input-limits';
import type { Services } from '../services/services';

export class SourceLimitError extends Error {
  readonly violation: SourceViolation;

  constructor(violation: SourceViolation) {
    super(`source violates an input limit (${violation})`);
    this.name = 'SourceLimitError';
    this.violation = violation;
  }
}

/** Moves the picker's copy into a new job directory and probes it. A rejection leaves no file. */
export async function importSource(
  { fileStorage, transcoder, createUuid }: Services,
  pickedUri: string,
  kind: MediaKind,
): Promise<ImportedSource> {
  const id = createUuid();
  const directoryUri = getJobDirectoryUri(fileStorage.rootUri, id);
  const sourceUri = getSourceUri(fileStorage.rootUri, id, kind);

  try {
    await fileStorage.createDirectory(directoryUri);
    await fileStorage.moveFile(pickedUri, sourceUri);

    const source = await transcoder.probeMedia(sourceUri);
    if (source.kind !== kind) {
      throw new ExportError('unsupported_codec', `source.kind (${source.kind}) must be ${kind}`);
    }
    const violation = findSourceViolation(source);
    if (violation !== null) {
      throw new SourceLimitError(violation);
    }

    // This also proves that the file decodes, which its header alone does not.
    await extractThumbnail(transcoder, sourceUri, getJobThumbnailUri(fileStorage.rootUri, id));
    return { id, sourceUri, source };
  } catch (error) {
    await fileStorage.deleteFile(pickedUri);
    await fileStorage.deleteDirectory(directoryUri);
    throw error;
  }
}
