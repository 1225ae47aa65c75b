import { useSnapshot } from 'valtio';

import type { Job } from '../../model/job';
import type { JobProgress } from '../../model/job-progress';
import { createInitialProgress } from '../../model/job-progress';
import { useStores } from '../../stores/stores-context';

/** Renders the caller on every progress report, so call it in the smallest component possible. */
export function useJobProgress(job: Job): JobProgress {
  const { progress } = useSnapshot(useStores().activeJob.state);
  return progress?.jobId === job.id ? progress : createInitialProgress(job);
}
