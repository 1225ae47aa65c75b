import type { Job } from './job';

export interface HistoryEntry {
  /** A done job has `totalSteps` outputs; any other has none. */
  job: Job;
  /** What deleting the job frees: its outputs, or its copy of the source. */
  storedBytes: number;
}
