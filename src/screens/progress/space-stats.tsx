import { useCallback, useEffect, useState } from 'react';

import type { Job } from '../../model/job';
import { useServices } from '../../services/services-context';
import type { SpaceRequirement } from '../../stores/job-detail-store';
import { useStores } from '../../stores/stores-context';
import { formatFileSize } from '../../ui/formatters';
import { strings } from '../../ui/strings';
import { StatRow } from '../job/stat-row';
import { useAppStateListener } from '../shared/use-app-state-listener';

/** The storage that a job needs and has. It is measured again when the user returns to the app. */
export function SpaceStats({ job }: { job: Job }) {
  const { logError } = useServices();
  const { jobDetails } = useStores();
  const [space, setSpace] = useState<SpaceRequirement | null>(null);

  const measureSpace = useCallback(() => {
    jobDetails
      .measureSpaceRequirement(job)
      .then(setSpace, (error: unknown) => logError('measureSpaceRequirement failed', error));
  }, [job, jobDetails, logError]);

  useEffect(measureSpace, [measureSpace]);
  useAppStateListener('foreground', measureSpace);

  return (
    <StatRow
      stats={[
        { label: strings.progress.needed, value: space && formatFileSize(space.requiredBytes) },
        { label: strings.progress.freeNow, value: space && formatFileSize(space.availableBytes) },
      ]}
    />
  );
}
