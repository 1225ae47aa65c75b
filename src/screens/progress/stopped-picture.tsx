import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import type { Job } from '../../model/job';
import { radius, spacing, useColors } from '../../ui/theme';
import { JobThumbnail } from '../shared/job-thumbnail';

const PICTURE_DIAMETER = 140;
const BADGE_DIAMETER = 60;

/** The faded picture of a failed or cancelled job, with an icon for the cause. */
export function StoppedPicture({ job, icon: Icon }: { job: Job; icon: LucideIcon }) {
  const colors = useColors();
  const isFailed = job.status === 'failed';
  const backgroundColor = isFailed ? colors.dangerSurface : colors.surfaceRaised;

  return (
    <View>
      <View style={styles.picture}>
        <JobThumbnail jobId={job.id} size={PICTURE_DIAMETER} />
      </View>
      <View style={[styles.badge, { backgroundColor, borderColor: colors.background }]}>
        <Icon color={isFailed ? colors.danger : colors.textMuted} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: radius.pill, overflow: 'hidden', opacity: 0.55 },
  badge: {
    position: 'absolute',
    right: -spacing.sm,
    bottom: -spacing.sm,
    width: BADGE_DIAMETER,
    height: BADGE_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: spacing.xs,
    borderRadius: radius.pill,
  },
});
