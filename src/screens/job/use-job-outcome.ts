import { useIsFocused } from 'expo-router';
import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

import { createFinishedNotification } from '../../jobs/job-notifications';
import type { Job } from '../../model/job';
import { isJobPending } from '../../model/job';
import { useServices } from '../../services/services-context';
import { useStores } from '../../stores/stores-context';

/** Marks a done or failed job as seen. One that ends in view also gets a haptic and is announced. */
export function useJobOutcome(job: Job | undefined): void {
  const { appState, haptics } = useServices();
  const { activeJob } = useStores();
  const isFocused = useIsFocused();
  const wasPendingRef = useRef(false);

  useEffect(() => {
    if (job === undefined) {
      return;
    }
    const wasPending = wasPendingRef.current;
    wasPendingRef.current = isJobPending(job);
    if (!isFocused || (job.status !== 'done' && job.status !== 'failed')) {
      return;
    }

    activeJob.markJobSeen(job.id);
    if (wasPending && appState.isInForeground()) {
      haptics.playEffect(job.status === 'done' ? 'success' : 'error');
      AccessibilityInfo.announceForAccessibility(createFinishedNotification(job).text);
    }
  }, [activeJob, appState, haptics, isFocused, job]);
}
