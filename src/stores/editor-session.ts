import { proxy } from 'valtio';

import type { MediaInfo } from '../../modules/transcoder/contract';
import type { Draft } from '../jobs/draft';
import { createQueuedJob } from '../jobs/draft';
import { getJobDirectoryUri, getJobThumbnailUri, getPreviewDirectoryUri } from '../jobs/job-files';
import type { JobQueue } from '../jobs/job-queue';
import { createPreviewRequest } from '../jobs/thumbnails';
import type { ExportOptions } from '../model/export-options';
import type { Services } from '../services/services';

/** Small batches fill the filmstrip progressively, and free the decoder soon after Export. */
const PREVIEW_BATCH_SIZE = 4;

interface EditorSessionState {
  status: 'editing' | 'exported' | 'discarded';
  options: ExportOptions;
  /** One large image of a photo, or the filmstrip frames of a video that have loaded so far. */
  previewUris: readonly string[];
  /** `null` until it is measured. */
  availableBytes: number | null;
}

/** One picked file in the editor, from the pick until Export or Back. */
export class EditorSession {
  /** The id of the job that Export creates. */
  readonly id: string;
  readonly sourceUri: string;
  readonly source: MediaInfo;
  readonly thumbnailUri: string;
  readonly state: EditorSessionState;
  private previewsPromise = Promise.resolve();

  constructor(
    draft: Draft,
    private readonly services: Services,
    private readonly queue: JobQueue,
  ) {
    this.id = draft.id;
    this.sourceUri = draft.sourceUri;
    this.source = draft.source;
    this.thumbnailUri = getJobThumbnailUri(services.fileStorage.rootUri, draft.id);
    this.state = proxy<EditorSessionState>({
      status: 'editing',
      options: draft.options,
      previewUris: [],
      availableBytes: null,
    });
  }

  /** Trim times are whole milliseconds, inside the source and at least one second apart. */
  updateOptions(change: Partial<Omit<ExportOptions, 'mode'>>): void {
    Object.assign(this.state.options, change);
  }

  /** A failure is only logged: the editor works with `thumbnailUri` alone. */
  startLoadingPreviews(): void {
    this.previewsPromise = this.extractPreviews().catch((error: unknown) => {
      if (this.state.status === 'editing') {
        this.services.logError(`extractPreviews failed for draft (${this.id})`, error);
      }
    });
  }

  async measureAvailableBytes(): Promise<void> {
    this.state.availableBytes = await this.services.fileStorage.getAvailableBytes();
  }

  /** Queues the job. Resolves with false for a repeated call, so a double tap exports once. */
  async exportDraft(): Promise<boolean> {
    if (this.state.status !== 'editing') {
      return false;
    }
    this.state.status = 'exported';
    try {
      const { id, sourceUri, source } = this;
      await this.queue.enqueueJob(
        createQueuedJob({ id, sourceUri, source, options: this.state.options }),
      );
      return true;
    } catch (error) {
      this.state.status = 'editing';
      throw error;
    }
  }

  /** Deletes the previews and, unless it was exported, the copy of the picked file. */
  async deleteFiles(): Promise<void> {
    const { fileStorage } = this.services;
    if (this.state.status === 'editing') {
      this.state.status = 'discarded';
    }
    await this.previewsPromise;
    await fileStorage.deleteDirectory(getPreviewDirectoryUri(fileStorage.rootUri, this.id));
    if (this.state.status === 'discarded') {
      await fileStorage.deleteDirectory(getJobDirectoryUri(fileStorage.rootUri, this.id));
    }
  }

  private async extractPreviews(): Promise<void> {
    const { fileStorage, transcoder } = this.services;
    const directoryUri = getPreviewDirectoryUri(fileStorage.rootUri, this.id);
    await fileStorage.createDirectory(directoryUri);

    const request = createPreviewRequest(this, directoryUri);
    const remainingThumbnails = [...request.thumbnails];
    while (remainingThumbnails.length > 0 && this.state.status === 'editing') {
      const thumbnails = remainingThumbnails.splice(0, PREVIEW_BATCH_SIZE);
      await transcoder.extractThumbnails({ ...request, thumbnails });
      const outputUris = thumbnails.map((thumbnail) => thumbnail.outputUri);
      this.state.previewUris = [...this.state.previewUris, ...outputUris];
    }
  }
}
