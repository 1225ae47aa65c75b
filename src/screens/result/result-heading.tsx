import { StyleSheet, View } from 'react-native';

import { formatSummary } from './result-summary';
import type { JobDetail } from '../../stores/job-detail-store';
import { Text } from '../../ui/components/text';
import { strings } from '../../ui/strings';
import { spacing } from '../../ui/theme';

export function ResultHeading({ detail }: { detail: JobDetail }) {
  return (
    <View style={styles.heading}>
      <Text variant="title" role="heading">
        {strings.job.formatReady(detail.job.mode, detail.outputs.length)}
      </Text>
      <Text color="textMuted">{formatSummary(detail)}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
