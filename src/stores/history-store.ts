import { proxy, ref } from 'valtio';

import type { HistoryRepository } from '../database/history-repository';
import type { HistoryEntry } from '../model/history-entry';

const PAGE_SIZE = 20;

interface HistoryState {
  /** Newest first: the first page from launch on, and further pages as the user scrolls. */
  entries: readonly HistoryEntry[];
  /** These two cover all jobs, loaded or not. */
  jobCount: number;
  storedBytes: number;
}

export class HistoryStore {
  readonly state = proxy<HistoryState>({ entries: ref([]), jobCount: 0, storedBytes: 0 });

  constructor(private readonly repository: HistoryRepository) {}

  /** Also drops any further pages. */
  async loadFirstPage(): Promise<void> {
    this.state.entries = ref(await this.repository.listNewestEntries(PAGE_SIZE));
    await this.loadTotals();
  }

  async loadNextPage(): Promise<void> {
    const oldestJob = this.state.entries.at(-1)?.job;
    if (oldestJob === undefined || this.state.entries.length >= this.state.jobCount) {
      return;
    }
    const olderEntries = await this.repository.listEntriesOlderThan(oldestJob, PAGE_SIZE);
    // A concurrent call may have appended this page already.
    if (this.state.entries.at(-1)?.job.id === oldestJob.id) {
      this.state.entries = ref([...this.state.entries, ...olderEntries]);
    }
  }

  /** Updates or removes a loaded entry. A new job reloads the first page, which it now heads. */
  async reloadEntry(jobId: string): Promise<void> {
    if (!this.state.entries.some((entry) => entry.job.id === jobId)) {
      await this.loadFirstPage();
      return;
    }
    const reloadedEntry = await this.repository.findEntry(jobId);
    const entries = this.state.entries.map((entry) =>
      entry.job.id === jobId ? reloadedEntry : entry,
    );
    this.state.entries = ref(entries.filter((entry) => entry !== null));
    await this.loadTotals();
  }

  private async loadTotals(): Promise<void> {
    Object.assign(this.state, await this.repository.computeTotals());
  }
}
