import { proxy } from 'valtio';

import type { JobDetailStore } from './job-detail-store';
import type { OutputRepository } from '../database/output-repository';
import type { Output } from '../model/output';
import type { Services } from '../services/services';

export type SaveResult =
  /** `savedCount` is 0 when every output was already saved or being saved. */
  | { status: 'saved'; savedCount: number }
  | { status: 'denied' }
  /** The first `savedCount` outputs are in the gallery. */
  | { status: 'failed'; savedCount: number };

interface SaveState {
  /** The outputs that are being saved or wait for their turn. */
  savingOutputIds: readonly string[];
}

/** Copies outputs to the gallery. */
export class SaveStore {
  readonly state = proxy<SaveState>({ savingOutputIds: [] });
  /** A double tap can pass an `Output` from before its first tap was recorded. */
  private readonly savedOutputIds = new Set<string>();

  constructor(
    private readonly services: Services,
    private readonly repository: OutputRepository,
    private readonly jobDetails: JobDetailStore,
  ) {}

  /** Saves, in order, those of `outputs` that are not in the gallery yet. */
  saveOutputs(outputs: readonly Output[]): Promise<SaveResult> {
    return this.saveCopies(
      outputs.filter((output) => !output.savedToGallery && !this.savedOutputIds.has(output.id)),
    );
  }

  /** Saves `outputs` in order even if they were saved before: the user may have deleted those. */
  async saveCopies(outputs: readonly Output[]): Promise<SaveResult> {
    const idleOutputs = outputs.filter((output) => !this.state.savingOutputIds.includes(output.id));
    if (idleOutputs.length === 0) {
      return { status: 'saved', savedCount: 0 };
    }

    const outputIds = idleOutputs.map((output) => output.id);
    this.state.savingOutputIds = [...this.state.savingOutputIds, ...outputIds];
    let savedCount = 0;
    try {
      if (!(await this.services.permissions.requestGalleryPermission())) {
        return { status: 'denied' };
      }
      for (const output of idleOutputs) {
        await this.saveOutput(output);
        savedCount += 1;
      }
      return { status: 'saved', savedCount };
    } catch (error) {
      this.services.logError(`saveCopies failed after savedCount (${savedCount})`, error);
      return { status: 'failed', savedCount };
    } finally {
      this.clearSavingState(outputIds);
    }
  }

  private async saveOutput({ id, jobId, fileUri }: Output): Promise<void> {
    await this.services.gallery.saveFile(fileUri);
    this.savedOutputIds.add(id);
    await this.repository.markOutputSaved(id);
    this.jobDetails.updateDetail(jobId, ({ job, outputs }) => ({
      job,
      outputs: outputs.map((output) =>
        output.id === id ? { ...output, savedToGallery: true } : output,
      ),
    }));
    this.clearSavingState([id]);
  }

  private clearSavingState(outputIds: string[]): void {
    this.state.savingOutputIds = this.state.savingOutputIds.filter((id) => !outputIds.includes(id));
  }
}
