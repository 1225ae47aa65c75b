import Share2 from 'lucide-react-native/icons/share-2';
import { ScrollView, StyleSheet, View } from 'react-native';

import { OutputPicture } from './output-picture';
import { ResultHeading } from './result-heading';
import { ResultNotes } from './result-notes';
import { SaveButton } from './save-buttons';
import { useOutputSharing } from './use-output-sharing';
import type { Output } from '../../model/output';
import type { JobDetail } from '../../stores/job-detail-store';
import { Button } from '../../ui/components/button';
import { formatDuration, formatFileSize, formatResolution } from '../../ui/formatters';
import { strings } from '../../ui/strings';
import { spacing } from '../../ui/theme';
import { fitSize } from '../job/fit-size';
import { MeasuredArea } from '../job/measured-area';
import type { Stat } from '../job/stat-row';
import { StatRow } from '../job/stat-row';

const MIN_PORTRAIT_HEIGHT = 240;
const MIN_LANDSCAPE_HEIGHT = 180;

export function SingleResult({ detail, output }: { detail: JobDetail; output: Output }) {
  const shareOutputs = useOutputSharing();
  const minHeight = output.width > output.height ? MIN_LANDSCAPE_HEIGHT : MIN_PORTRAIT_HEIGHT;
  const label = output.kind === 'video' ? strings.result.playVideo : strings.result.viewPhoto;

  return (
    <>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <ResultHeading detail={detail} />
        <MeasuredArea minHeight={minHeight}>
          {(area) => <OutputPicture output={output} size={fitSize(output, area)} label={label} />}
        </MeasuredArea>
        <StatRow stats={listStats(output)} />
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

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.screen },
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
