import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Mode } from '../../model/export-options';
import type { JobProgress } from '../../model/job-progress';
import { useServices } from '../../services/services-context';
import { strings } from '../../ui/strings';

const QUARTER_COUNT = 4;

/** Tells a screen reader about each quarter of the job and each unusual phase, and nothing else. */
export function useProgressAnnouncements(mode: Mode, progress: JobProgress | null): void {
  const { appState } = useServices();
  const isFocused = useIsFocused();
  const quarterIndex = Math.floor((progress?.fraction ?? 0) * QUARTER_COUNT);
  const phase = progress?.phase ?? 'exporting';

  const announceProgress = useEffectEvent(() => {
    if (progress !== null && isFocused && appState.isInForeground()) {
      AccessibilityInfo.announceForAccessibility(strings.job.formatProgress(mode, progress));
    }
  });

  useEffect(() => {
    if (quarterIndex > 0 || phase !== 'exporting') {
      announceProgress();
    }
  }, [phase, quarterIndex]);
}
