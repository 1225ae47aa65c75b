import Share2 from 'lucide-react-native/icons/share-2';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { MIN_PICTURE_SIDE, OutputPicture } from './output-picture';
import { ResultHeading } from './result-heading';
import { ResultNotes } from './result-notes';
import { SaveButton } from './save-buttons';
import { useOutputSharing } from './use-output-sharing';
import type { Job } from '../../model/job';
import type { Output } from '../../model/output';
import { fitSize } from '../../planner/resolution-tier';
import type { JobDetail } from '../../stores/job-detail-store';
import { Button } from '../../ui/components/button';
import { formatDuration, formatFileSize, formatResolution } from '../../ui/formatters';
import { strings } from '../../ui/strings';
import { spacing } from '../../ui/theme';
import type { Stat } from '../job/stat-row';
import { StatList, StatRow } from '../job/stat-row';
import { MeasuredArea } from '../shared/measured-area';

const MIN_PICTURE_HEIGHT = 240;
const TALL_WINDOW_HEIGHT = 800;

export function SingleResult({ detail, output }: { detail: JobDetail; output: Output }) {
  const shareOutputs = useOutputSharing();
  const windowSize = useWindowDimensions();
  const maxHeight = (windowSize.width - 2 * spacing.screen) * (output.height / output.width);
  const minHeight = Math.max(Math.min(MIN_PICTURE_HEIGHT, maxHeight), MIN_PICTURE_SIDE);
  const label = output.kind === 'video' ? strings.result.playVideo : strings.result.viewPhoto;
  // A landscape picture cannot fill a tall screen, so its figures take the remaining height.
  const hasSpareHeight = output.width > output.height && windowSize.height >= TALL_WINDOW_HEIGHT;

  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <ResultHeading detail={detail} />
        <MeasuredArea minHeight={minHeight} style={hasSpareHeight && styles.fixedArea}>
          {(area) => <OutputPicture output={output} size={fitSize(output, area)} label={label} />}
        </MeasuredArea>
        {hasSpareHeight ? (
          <StatList stats={[...listStats(output), ...listExtraStats(detail.job, output)]} />
        ) : (
          <StatRow stats={listStats(output)} />
        )}
        <ResultNotes detail={detail} />
      </ScrollView>
      <View style={styles.actions}>
        <SaveButton outputs={[output]} labels={strings.result.saveLabels} style={styles.save} />
        <Button
          label={strings.result.share}
          icon={Share2}
          onPress={() => shareOutputs([output])}
          style={styles.share}
        />
      </View>
    </>
  );
}

function listStats(output: Output): Stat[] {
  const size = { label: strings.result.size, value: formatFileSize(output.sizeBytes) };
  const resolution = { label: strings.result.resolution, value: formatResolution(output) };
  if (output.durationMs === null) {
    return [size, resolution];
  }
  const length = { label: strings.result.length, value: formatDuration(output.durationMs) };
  return [size, length, resolution];
}

function listExtraStats(job: Job, output: Output): Stat[] {
  const original = {
    width: job.sourceWidth,
    height: job.sourceHeight,
    sizeBytes: job.sourceSizeBytes,
  };
  return [
    { label: strings.result.fileType, value: strings.result.fileTypeNames[output.kind] },
    { label: strings.result.original, value: strings.result.formatFileDetails(original) },
  ];
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  fixedArea: { flexGrow: 0 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
  },
  // As wide as its longest label, so that saving does not move the buttons.
  save: { flexGrow: 1, minWidth: 188 },
  share: { flexGrow: 1 },
});
