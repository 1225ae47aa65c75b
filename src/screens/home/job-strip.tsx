import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../../ui/components/touchable';
import type { ColorName } from '../../ui/theme';
import { radius, spacing, useColors } from '../../ui/theme';
import { JobThumbnail } from '../shared/job-thumbnail';
import { getJobHref } from '../shared/navigation';

interface JobStripProps {
  jobId: string;
  background: ColorName;
  /** A sibling of the link, because a screen reader cannot reach a button inside another. */
  trailingButton: ReactNode;
  children: ReactNode;
}

/** A link from Home to a job. */
export function JobStrip({ jobId, background, trailingButton, children }: JobStripProps) {
  const colors = useColors();

  return (
    <View style={[styles.strip, { backgroundColor: colors[background] }]}>
      <Touchable onPress={() => router.navigate(getJobHref(jobId))} style={styles.link}>
        <JobThumbnail jobId={jobId} size={52} />
        <View style={styles.details}>{children}</View>
      </Touchable>
      {trailingButton}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.md,
    borderRadius: radius.card,
  },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  details: { flex: 1, gap: spacing.xs },
});
