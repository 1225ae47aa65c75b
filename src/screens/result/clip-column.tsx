import { StyleSheet, View } from 'react-native';

import { ClipList } from './clip-list';
import { ResultHeading } from './result-heading';
import { ResultNotes } from './result-notes';
import type { Size } from '../../planner/resolution-tier';
import type { JobDetail } from '../../stores/job-detail-store';
import { spacing, useColors } from '../../ui/theme';
import { MeasuredArea } from '../shared/measured-area';

/** Leaves room for the controls on a very wide picture. */
const MIN_PICTURE_HEIGHT = 120;

/** Landscape clips, one under another at the full width. */
export function ClipColumn({ detail, aspectRatio }: { detail: JobDetail; aspectRatio: number }) {
  const colors = useColors();

  function computePictureSize(area: Size): Size {
    const width = area.width - 2 * spacing.screen;
    return { width, height: Math.max(Math.round(width / aspectRatio), MIN_PICTURE_HEIGHT) };
  }

  // The notes come first here, because the end of the list can be 200 clips away.
  const header = (
    <View style={styles.notes}>
      <ResultNotes detail={detail} />
    </View>
  );

  return (
    <>
      <View style={styles.heading}>
        <ResultHeading detail={detail} />
      </View>
      <MeasuredArea
        minHeight={MIN_PICTURE_HEIGHT}
        style={[styles.area, { borderColor: colors.border }]}
      >
        {(area) => (
          <ClipList detail={detail} pictureSize={computePictureSize(area)} header={header} />
        )}
      </MeasuredArea>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  area: { borderBottomWidth: StyleSheet.hairlineWidth },
  notes: { gap: spacing.md },
});
