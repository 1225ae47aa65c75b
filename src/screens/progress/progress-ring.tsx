import { StyleSheet, View } from 'react-native';

import type { Job } from '../../model/job';
import type { JobProgress } from '../../model/job-progress';
import { StatusRing } from '../../ui/components/status-ring';
import { radius } from '../../ui/theme';
import { JobThumbnail } from '../shared/job-thumbnail';
import { MeasuredArea } from '../shared/measured-area';

const MIN_DIAMETER = 120;
const MAX_DIAMETER = 264;
const STROKE_WIDTH = 8;
const PICTURE_INSET = 18;

/** The job's picture inside a ring with one segment per clip. It shrinks on a short screen. */
export function ProgressRing({ job, progress }: { job: Job; progress: JobProgress | null }) {
  return (
    <MeasuredArea minHeight={MIN_DIAMETER} style={styles.area}>
      {({ height: diameter }) => (
        <View style={styles.ring}>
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
        </View>
      )}
    </MeasuredArea>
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
  area: { maxHeight: MAX_DIAMETER, alignSelf: 'stretch' },
  ring: { alignSelf: 'center' },
  picture: { borderRadius: radius.pill, overflow: 'hidden' },
});
