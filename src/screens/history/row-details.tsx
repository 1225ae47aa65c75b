import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { StatusPill } from './status-pill';
import type { HistoryEntry } from '../../model/history-entry';
import type { Job } from '../../model/job';
import { ProgressBar } from '../../ui/components/progress-bar';
import { Text } from '../../ui/components/text';
import { formatPercent } from '../../ui/formatters';
import { strings } from '../../ui/strings';
import { spacing } from '../../ui/theme';
import { useJobProgress } from '../shared/use-job-progress';

/** The text of a row, then its status: a percentage while the job runs, otherwise a pill. */
export function RowDetails({ entry, hasStatus }: { entry: HistoryEntry; hasStatus: boolean }) {
  const { job } = entry;

  if (job.status === 'running') {
    return <RunningRowDetails job={job} hasStatus={hasStatus} />;
  }

  return (
    <>
      <RowText job={job} detail={strings.history.formatOutcome(entry)} />
      {hasStatus && <StatusPill status={job.status} />}
    </>
  );
}

function RunningRowDetails({ job, hasStatus }: { job: Job; hasStatus: boolean }) {
  const progress = useJobProgress(job);

  return (
    <>
      <RowText job={job} detail={strings.job.formatStep(job.mode, progress)}>
        <View style={styles.progressBar}>
          <ProgressBar fraction={progress.fraction} />
        </View>
      </RowText>
      {hasStatus && (
        <Text weight="semibold" color="accent" isTabular style={styles.percent}>
          {formatPercent(progress.fraction)}
        </Text>
      )}
    </>
  );
}

function RowText({ job, detail, children }: { job: Job; detail: string; children?: ReactNode }) {
  return (
    <View style={styles.text}>
      <Text weight="semibold">{strings.common.modeNames[job.mode]}</Text>
      <Text variant="caption" color="textMuted">
        {strings.history.formatCaption(job, detail)}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, gap: 2 },
  progressBar: { marginTop: spacing.xs },
  // Holds two digits, so that the bar keeps its width at 10%.
  percent: { minWidth: 36, textAlign: 'right' },
});
