import { proxy, ref } from 'valtio';

import type { BackgroundCapabilities } from '../jobs/background-session';
import type { Job } from '../model/job';
import type { JobProgress } from '../model/job-progress';

interface ActiveJobState extends BackgroundCapabilities {
  runningJob: Job | null;
  /** The last report of the job that it names, which may have ended since. */
  progress: JobProgress | null;
  /** In the order in which they will run. */
  queuedJobIds: readonly string[];
  /** The latest job that became done or failed, until the user has seen it. */
  unseenJob: Job | null;
}

export class ActiveJobStore {
  readonly state = proxy<ActiveJobState>({
    runningJob: null,
    progress: null,
    queuedJobIds: [],
    unseenJob: null,
    canRunInBackground: null,
    canPostNotifications: true,
  });

  setProgress(progress: JobProgress): void {
    this.state.progress = progress;
  }

  updateCapabilities(change: Partial<BackgroundCapabilities>): void {
    Object.assign(this.state, change);
  }

  /** `job` is `null` when it was deleted. */
  applyJobChange(jobId: string, job: Job | null): void {
    const { state } = this;
    const wasPending = state.runningJob?.id === jobId || state.queuedJobIds.includes(jobId);
    const otherJobIds = state.queuedJobIds.filter((queuedJobId) => queuedJobId !== jobId);
    state.queuedJobIds = job?.status === 'queued' ? [...otherJobIds, jobId] : otherJobIds;

    if (job?.status === 'running') {
      state.runningJob = ref(job);
    } else if (state.runningJob?.id === jobId) {
      state.runningJob = null;
    }

    if (job?.status !== 'done' && job?.status !== 'failed') {
      this.markJobSeen(jobId);
    } else if (wasPending) {
      state.unseenJob = ref(job);
    }
  }

  markJobSeen(jobId: string): void {
    if (this.state.unseenJob?.id === jobId) {
      this.clearUnseenJob();
    }
  }

  clearUnseenJob(): void {
    this.state.unseenJob = null;
  }
}
