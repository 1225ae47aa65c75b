import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { BackgroundNote } from './background-note';
import { ProgressRing } from './progress-ring';
import { TimeStats } from './time-stats';
import { useProgressAnnouncements } from './use-progress-announcements';
import type { Job } from '../../model/job';
import type { JobProgress } from '../../model/job-progress';
import { useStores } from '../../stores/stores-context';
import { Button } from '../../ui/components/button';
import { Screen } from '../../ui/components/screen';
import { Text } from '../../ui/components/text';
import { formatPercent } from '../../ui/formatters';
import { strings } from '../../ui/strings';
import { spacing } from '../../ui/theme';
import { ScreenHeader } from '../shared/screen-header';

interface ProgressScreenProps {
  job: Job;
  /** True from a tap on Cancel until the editor opens. */
  isReopening: boolean;
  onCancel: () => void;
}

export function ProgressScreen({ job, isReopening, onCancel }: ProgressScreenProps) {
  const queueState = useSnapshot(useStores().activeJob.state);
  // A job that is queued for Retry must not show the last report of its failed run.
  const hasProgress = job.status === 'running' && queueState.progress?.jobId === job.id;
  const progress = hasProgress ? queueState.progress : null;
  const isCancelling = isReopening || progress?.phase === 'cancelling';
  const queueIndex = queueState.queuedJobIds.indexOf(job.id);
  const earlierJobCount = queueState.runningJob === null ? queueIndex : queueIndex + 1;
  const { headline, step } = describeProgress(job, progress, earlierJobCount);
  useProgressAnnouncements(job.mode, progress);

  return (
    <Screen>
      <ScreenHeader
        title={strings.common.modeNames[job.mode]}
        backIcon={ChevronDown}
        backLabel={strings.progress.hide}
      />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View
          accessible
          role="progressbar"
          aria-label={strings.progress.ringLabel}
          aria-valuetext={`${headline}, ${step}`}
          style={styles.status}
        >
          <ProgressRing job={job} progress={progress} />
          <Text variant="display" isCentered isTabular style={styles.headline}>
            {headline}
          </Text>
          <Text variant="heading" isCentered isTabular>
            {step}
          </Text>
        </View>
        {/* The key restarts the clock when the job starts. */}
        <TimeStats key={progress?.startedAtMs} progress={progress} />
        <BackgroundNote />
      </ScrollView>
      <Button
        label={isCancelling ? strings.progress.cancelling : strings.common.cancel}
        accessibilityHint={strings.progress.cancelHint}
        variant="secondary"
        isBusy={isCancelling}
        disabled={isCancelling}
        onPress={onCancel}
        style={styles.cancelButton}
      />
    </Screen>
  );
}

function describeProgress(job: Job, progress: JobProgress | null, earlierJobCount: number) {
  if (progress !== null) {
    const step = strings.job.formatStep(job.mode, progress);
    return { headline: formatPercent(progress.fraction), step };
  }
  if (earlierJobCount > 0) {
    const step = strings.progress.formatQueuePosition(earlierJobCount);
    return { headline: strings.progress.waiting, step };
  }
  return { headline: formatPercent(0), step: strings.progress.starting };
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.screen },
  status: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
  },
  headline: { marginTop: spacing.lg },
  cancelButton: { marginTop: spacing.md, marginHorizontal: spacing.screen },
});
