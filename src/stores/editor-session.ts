import { proxy } from 'valtio';

import type { MediaInfo, ThumbnailRequest } from '../../modules/transcoder/contract';
import type { Draft } from '../jobs/draft';
import { createQueuedJob } from '../jobs/draft';
import { getJobDirectoryUri, getJobThumbnailUri, getPreviewDirectoryUri } from '../jobs/job-files';
import type { JobQueue } from '../jobs/job-queue';
import { createFilmstripRequest, createPreviewRequest } from '../jobs/thumbnails';
import type { ExportOptions } from '../model/export-options';
import type { TimeRange } from '../planner/clip-ranges';
import type { Services } from '../services/services';

/** Small batches fill the filmstrip progressively, and free the decoder soon after Export. */
const PREVIEW_BATCH_SIZE = 4;

interface Preview {
  uri: string;
  timeMs: number;
}

interface EditorSessionState {
  status: 'editing' | 'exported' | 'discarded';
  options: ExportOptions;
  /** One large image of a photo, or the filmstrip frames of a video that have loaded so far. */
  previews: readonly Preview[];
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
  /** The limit on the long side of each of `state.previews`. */
  readonly previewSidePx: number;
  readonly state: EditorSessionState;
  private readonly previewDirectoryUri: string;
  private readonly previewRequest: ThumbnailRequest;
  private latestRangeRequest: ThumbnailRequest | null = null;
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
    this.previewDirectoryUri = getPreviewDirectoryUri(services.fileStorage.rootUri, draft.id);
    this.previewRequest = createPreviewRequest(draft, this.previewDirectoryUri);
    this.previewSidePx = this.previewRequest.maxSidePx;

    this.state = proxy({
      status: 'editing',
      options: draft.options,
      previews: [],
      availableBytes: null,
    });
  }

  /** Trim times are whole milliseconds, inside the source and at least one second apart. */
  updateOptions(change: Partial<Omit<ExportOptions, 'mode'>>): void {
    Object.assign(this.state.options, change);
  }

  startLoadingPreviews(): void {
    this.enqueuePreviews(this.previewRequest);
  }

  /** Adds `frameCount` evenly spaced frames of `range`. A later call cancels those still to load. */
  startLoadingRangePreviews(range: TimeRange, frameCount: number): void {
    this.latestRangeRequest = createFilmstripRequest(
      this.sourceUri,
      range,
      frameCount,
      this.previewDirectoryUri,
    );
    this.enqueuePreviews(this.latestRangeRequest);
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
    await fileStorage.deleteDirectory(this.previewDirectoryUri);
    if (this.state.status === 'discarded') {
      await fileStorage.deleteDirectory(getJobDirectoryUri(fileStorage.rootUri, this.id));
    }
  }

  /** A failure is only logged: the editor works with `thumbnailUri` alone. */
  private enqueuePreviews(request: ThumbnailRequest): void {
    this.previewsPromise = this.previewsPromise
      .then(() => this.extractPreviews(request))
      .catch((error: unknown) => {
        if (this.state.status === 'editing') {
          this.services.logError(`extractPreviews failed for draft (${this.id})`, error);
        }
      });
  }

  private async extractPreviews(request: ThumbnailRequest): Promise<void> {
    const { fileStorage, transcoder } = this.services;
    await fileStorage.createDirectory(this.previewDirectoryUri);

    const remainingThumbnails = request.thumbnails.filter(
      (thumbnail) => !this.state.previews.some((preview) => preview.uri === thumbnail.outputUri),
    );
    while (remainingThumbnails.length > 0 && this.isRequestActive(request)) {
      const thumbnails = remainingThumbnails.splice(0, PREVIEW_BATCH_SIZE);
      await transcoder.extractThumbnails({ ...request, thumbnails });
      const previews = thumbnails.map(({ outputUri, timeMs }) => ({ uri: outputUri, timeMs }));
      this.state.previews = [...this.state.previews, ...previews];
    }
  }

  private isRequestActive(request: ThumbnailRequest): boolean {
    const isCurrent = request === this.previewRequest || request === this.latestRangeRequest;
    return isCurrent && this.state.status === 'editing';
  }
}
