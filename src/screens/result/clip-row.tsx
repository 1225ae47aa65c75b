import { ScrollView, StyleSheet } from 'react-native';

import { computeCardWidth } from './card-width';
import { useCaptionSize } from './clip-card';
import { ClipList } from './clip-list';
import { ResultHeading } from './result-heading';
import { ResultNotes } from './result-notes';
import type { Size } from '../../planner/resolution-tier';
import type { JobDetail } from '../../stores/job-detail-store';
import { spacing } from '../../ui/theme';
import { MeasuredArea } from '../shared/measured-area';

const MIN_PICTURE_HEIGHT = 240;

/** Portrait and square clips, side by side and as tall as the free height allows. */
export function ClipRow({ detail, aspectRatio }: { detail: JobDetail; aspectRatio: number }) {
  const captionSize = useCaptionSize();

  function computePictureSize(area: Size): Size {
    const maxHeight = area.height - captionSize.height;
    const cardWidth = computeCardWidth(maxHeight * aspectRatio, area.width);
    const width = Math.max(cardWidth, captionSize.minWidth);
    const height = Math.min(width / aspectRatio, maxHeight);
    return { width: Math.floor(width), height: Math.floor(height) };
  }

  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
      <ResultHeading detail={detail} />
      <MeasuredArea minHeight={MIN_PICTURE_HEIGHT + captionSize.height} style={styles.area}>
        {(area) => <ClipList detail={detail} pictureSize={computePictureSize(area)} isHorizontal />}
      </MeasuredArea>
      <ResultNotes detail={detail} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.screen,
  },
  area: { marginHorizontal: -spacing.screen },
});
