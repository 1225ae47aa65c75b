import { proxy } from 'valtio';

import type { JobDetailStore } from './job-detail-store';
import { findNextOutput } from './job-detail-store';
import type { JobRepository } from '../database/job-repository';
import type { MediaKind } from '../model/export-options';
import type { Output } from '../model/output';
import type { ShareSheet } from '../services/services';

/** Receiving apps refuse or truncate a longer list of files. */
export const MAX_SHARE_ALL_COUNT = 30;

const MIME_TYPES: Record<MediaKind, string> = { video: 'video/mp4', image: 'image/jpeg' };

/** Opens the share sheet, and tracks which clip of a job is posted next. */
export class ShareStore {
  readonly state = proxy({ isSharing: false });

  constructor(
    private readonly shareSheet: ShareSheet,
    private readonly repository: JobRepository,
    private readonly jobDetails: JobDetailStore,
  ) {}

  /** Sharing the job's next output advances `nextOutputIndex`. Sharing any other leaves it. */
  shareOutput(output: Output): Promise<void> {
    return this.runUnlessSharing(async () => {
      const detail = this.jobDetails.state.detailsById[output.jobId];
      // A toast's action can outlive a deleted job.
      if (!detail) {
        return;
      }
      const { job } = detail;
      // Saved first, because the system may kill this app while the receiving one is open.
      if (output.id === findNextOutput(detail)?.id) {
        await this.setNextOutputIndex(job.id, output.index + 1);
      }
      try {
        await this.shareSheet.shareFile(output.fileUri, MIME_TYPES[output.kind]);
      } catch (error) {
        await this.setNextOutputIndex(job.id, job.nextOutputIndex);
        throw error;
      }
    });
  }

  /** Sends the clips in order, in one share sheet. */
  shareClips(clips: readonly Output[]): Promise<void> {
    const fileUris = clips.map((clip) => clip.fileUri);
    return this.runUnlessSharing(() => this.shareSheet.shareFiles(fileUris, MIME_TYPES.video));
  }

  async setNextOutputIndex(jobId: string, nextOutputIndex: number): Promise<void> {
    await this.repository.saveNextOutputIndex(jobId, nextOutputIndex);
    this.jobDetails.updateDetail(jobId, ({ job, outputs }) => ({
      job: { ...job, nextOutputIndex },
      outputs,
    }));
  }

  /** A double tap would otherwise skip a clip. */
  private async runUnlessSharing(share: () => Promise<void>): Promise<void> {
    if (this.state.isSharing) {
      return;
    }
    this.state.isSharing = true;
    try {
      await share();
    } finally {
      this.state.isSharing = false;
    }
  }
}
