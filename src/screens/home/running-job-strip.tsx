import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import { JobStrip } from './job-strip';
import type { Job } from '../../model/job';
import { useStores } from '../../stores/stores-context';
import { Button } from '../../ui/components/button';
import { ProgressBar } from '../../ui/components/progress-bar';
import { Text } from '../../ui/components/text';
import { formatPercent } from '../../ui/formatters';
import { strings } from '../../ui/strings';
import { spacing } from '../../ui/theme';
import { useActionRunner } from '../shared/use-action-runner';
import { useJobProgress } from '../shared/use-job-progress';

export function RunningJobStrip({ job }: { job: Job }) {
  const { activeJob, queue } = useStores();
  const { queuedJobIds } = useSnapshot(activeJob.state);
  const progress = useJobProgress(job);
  const runAction = useActionRunner();
  const step = strings.job.formatStep(job.mode, progress);

  return (
    <JobStrip
      jobId={job.id}
      background="surface"
      trailingButton={
        <Button
          label={strings.common.cancel}
          variant="secondary"
          isCompact
          disabled={progress.phase === 'cancelling'}
          onPress={() => runAction(queue.cancelJob(job.id))}
        />
      }
    >
      <View style={styles.titleRow}>
        <Text weight="semibold" style={styles.title}>
          {strings.common.modeNames[job.mode]}
        </Text>
        <Text weight="semibold" color="accent" isTabular>
          {formatPercent(progress.fraction)}
        </Text>
      </View>
      <ProgressBar fraction={progress.fraction} />
      <Text variant="label" color="textMuted" isTabular>
        {strings.home.formatStepWithQueue(step, queuedJobIds.length)}
      </Text>
    </JobStrip>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  title: { flexGrow: 1 },
});
