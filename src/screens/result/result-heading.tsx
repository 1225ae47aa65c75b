import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { formatSummary } from './result-summary';
import type { JobDetail } from '../../stores/job-detail-store';
import { Text } from '../../ui/components/text';
import { strings } from '../../ui/strings';
import { spacing } from '../../ui/theme';

const SHORT_WINDOW_HEIGHT = 700;

/** On a short screen the heading moves into the header bar, to leave the pictures their height. */
export function useResultHeading(detail: JobDetail) {
  return {
    title: strings.job.formatReady(detail.job.mode, detail.outputs.length),
    subtitle: formatSummary(detail),
    isInHeaderBar: useWindowDimensions().height < SHORT_WINDOW_HEIGHT,
  };
}

export function ResultHeading({ detail }: { detail: JobDetail }) {
  const { title, subtitle, isInHeaderBar } = useResultHeading(detail);
  if (isInHeaderBar) {
    return null;
  }

  return (
    <View style={styles.heading}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      <Text color="textMuted">{subtitle}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs, paddingBottom: spacing.xs },
});
