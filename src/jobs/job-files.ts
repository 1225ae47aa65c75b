import type { MediaKind } from '../model/export-options';
import type { Output } from '../model/output';

/*
 * App storage holds:
 *
 *   jobs/<id>/source.mp4       the picked file, until the job is done or cancelled
 *   jobs/<id>/thumbnail.jpg
 *   jobs/<id>/outputs/         each output and its thumbnail
 *   previews/<id>/             images for the editor, while it is open
 */

export function getJobsDirectoryUri(rootUri: string): string {
  return `${rootUri}jobs/`;
}

export function getJobDirectoryUri(rootUri: string, jobId: string): string {
  return `${getJobsDirectoryUri(rootUri)}${jobId}/`;
}

/** The name is fixed, so that no user text enters a path. AVFoundation needs the extension. */
export function getSourceUri(rootUri: string, jobId: string, kind: MediaKind): string {
  return `${getJobDirectoryUri(rootUri, jobId)}source.${kind === 'video' ? 'mp4' : 'jpg'}`;
}

export function getJobThumbnailUri(rootUri: string, jobId: string): string {
  return `${getJobDirectoryUri(rootUri, jobId)}thumbnail.jpg`;
}

export function getOutputDirectoryUri(rootUri: string, jobId: string): string {
  return `${getJobDirectoryUri(rootUri, jobId)}outputs/`;
}

export function getOutputThumbnailUri(output: Pick<Output, 'fileUri'>): string {
  return `${output.fileUri}.thumbnail.jpg`;
}

export function getPreviewsDirectoryUri(rootUri: string): string {
  return `${rootUri}previews/`;
}

export function getPreviewDirectoryUri(rootUri: string, draftId: string): string {
  return `${getPreviewsDirectoryUri(rootUri)}${draftId}/`;
}
