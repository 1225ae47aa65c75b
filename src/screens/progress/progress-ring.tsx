import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Job } from '../../model/job';
import type { JobProgress } from '../../model/job-progress';
import { StatusRing } from '../../ui/components/status-ring';
import { radius } from '../../ui/theme';
import { JobThumbnail } from '../shared/job-thumbnail';

const DIAMETER_PER_WINDOW_HEIGHT = 0.29;
const STROKE_WIDTH = 8;
const PICTURE_INSET = 18;

/** The job's picture inside a ring with one segment per clip. */
export function ProgressRing({ job, progress }: { job: Job; progress: JobProgress | null }) {
  const diameter = Math.round(useWindowDimensions().height * DIAMETER_PER_WINDOW_HEIGHT);

  return (
    <StatusRing
      diameter={diameter}
      strokeWidth={STROKE_WIDTH}
      segmentCount={job.totalSteps}
      fraction={progress === null ? 0 : computeRingFraction(progress)}
    >
      <View style={styles.picture}>
        <JobThumbnail jobId={job.id} size={diameter - 2 * PICTURE_INSET} />
      </View>
    </StatusRing>
  );
}

/** Segments are equal but clips are not, so `fraction` alone can point at another clip's segment. */
function computeRingFraction(progress: JobProgress): number {
  if (progress.phase === 'sizeRetry' || progress.totalSteps === 1) {
    return progress.fraction;
  }
  return (progress.currentStep - 1 + progress.stepFraction) / progress.totalSteps;
}

const styles = StyleSheet.create({
  picture: { borderRadius: radius.pill, overflow: 'hidden' },
});
