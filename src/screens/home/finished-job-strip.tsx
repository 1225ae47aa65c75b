import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';

import { JobStrip } from './job-strip';
import type { Job } from '../../model/job';
import { useServices } from '../../services/services-context';
import { useStores } from '../../stores/stores-context';
import { IconButton } from '../../ui/components/icon-button';
import { Text } from '../../ui/components/text';
import { strings } from '../../ui/strings';

/** Links to a done or failed job until the user opens or dismisses it. */
export function FinishedJobStrip({ job }: { job: Job }) {
  const { haptics } = useServices();
  const { activeJob } = useStores();
  const isFocused = useIsFocused();
  const isDone = job.status === 'done';
  const title = isDone ? strings.job.formatReady(job.mode, job.totalSteps) : strings.job.stopped;

  const announceOutcome = useEffectEvent(() => {
    // Home stays mounted under the Progress screen, which makes its own announcement.
    if (isFocused) {
      haptics.playEffect(isDone ? 'success' : 'error');
      AccessibilityInfo.announceForAccessibility(title);
    }
  });
  useEffect(() => announceOutcome(), [job.id]);

  return (
    <JobStrip
      jobId={job.id}
      background={isDone ? 'accentSurface' : 'dangerSurface'}
      trailingButton={
        <IconButton
          icon={X}
          label={strings.common.dismiss}
          onPress={() => activeJob.markJobSeen(job.id)}
        />
      }
    >
      <Text weight="semibold" color={isDone ? 'accent' : 'danger'}>
        {title}
      </Text>
      <Text variant="caption">
        {isDone ? strings.home.readyHint : strings.job.formatErrorSummary(job.errorCode)}
      </Text>
    </JobStrip>
  );
}
