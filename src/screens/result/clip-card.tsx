import FileX from 'lucide-react-native/icons/file-x';
import Share2 from 'lucide-react-native/icons/share-2';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { OutputPicture } from './output-picture';
import { SaveIconButton } from './save-buttons';
import { useOutputSharing } from './use-output-sharing';
import type { StoredOutput } from '../../stores/job-detail-store';
import { IconButton } from '../../ui/components/icon-button';
import { MediaBadge } from '../../ui/components/media-badge';
import { SegmentBar } from '../../ui/components/segment-bar';
import { Text } from '../../ui/components/text';
import { formatDuration } from '../../ui/formatters';
import { strings } from '../../ui/strings';
import { radius, spacing, typography, useColors } from '../../ui/theme';

/** Fits "58.1 MB · 1080 × 1920" on one line. */
const MIN_CAPTION_WIDTH = 148;
const MAX_FONT_SCALE = 2;

/** The space that a card's caption needs at the user's text size. Lists lay cards out from it. */
export function useCaptionSize(): { minWidth: number; height: number } {
  const fontScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAX_FONT_SCALE);
  const textHeight = (typography.body.lineHeight + typography.caption.lineHeight) * fontScale;
  return { minWidth: MIN_CAPTION_WIDTH * fontScale, height: spacing.sm + Math.ceil(textHeight) };
}

interface ClipCardProps {
  clip: StoredOutput;
  clipCount: number;
  isNext: boolean;
  width: number;
  pictureHeight: number;
}

export const ClipCard = memo(function ClipCard(props: ClipCardProps) {
  const { clip, isNext, width, pictureHeight } = props;
  const colors = useColors();
  const captionSize = useCaptionSize();

  return (
    <View testID={`clip-card-${clip.index}`} style={{ width }}>
      {clip.isFileMissing ? (
        <View style={[styles.missing, { height: pictureHeight, backgroundColor: colors.surface }]}>
          <FileX color={colors.textMuted} size={spacing.xxl} />
          <Text variant="caption" color="textMuted">
            {strings.result.fileMissing}
          </Text>
        </View>
      ) : (
        <ClipPicture {...props} />
      )}
      <View accessible style={[styles.caption, { height: captionSize.height }]}>
        <View style={styles.nameRow}>
          <Text weight="semibold">{getBaseName(clip.fileUri)}</Text>
          {isNext && (
            <View style={[styles.nextBadge, { backgroundColor: colors.accentSurface }]}>
              <Text variant="label" weight="semibold" color="accent">
                {strings.result.next}
              </Text>
            </View>
          )}
        </View>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {strings.result.formatFileDetails(clip)}
        </Text>
      </View>
    </View>
  );
});

function ClipPicture({ clip, clipCount, width, pictureHeight }: ClipCardProps) {
  const shareOutputs = useOutputSharing();
  const durationMs = clip.durationMs ?? 0;

  return (
    <View>
      <OutputPicture
        output={clip}
        size={{ width, height: pictureHeight }}
        label={strings.result.formatPlayClip(clip.index, durationMs)}
      >
        <SegmentBar segmentCount={clipCount} filledCount={clip.index} />
        <MediaBadge label={formatDuration(durationMs)} style={styles.duration} />
      </OutputPicture>
      <View style={styles.buttons}>
        <SaveIconButton outputs={[clip]} labels={strings.result.formatSaveClipLabels(clip.index)} />
        <IconButton
          label={strings.result.formatShareClip(clip.index)}
          variant="media"
          icon={Share2}
          onPress={() => shareOutputs([clip])}
        />
      </View>
    </View>
  );
}

function getBaseName(fileUri: string): string {
  return fileUri.slice(fileUri.lastIndexOf('/') + 1, fileUri.lastIndexOf('.'));
}

const styles = StyleSheet.create({
  missing: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderRadius: radius.lg,
  },
  duration: { position: 'absolute', top: spacing.lg + 2, left: spacing.sm },
  buttons: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    gap: spacing.sm,
  },
  caption: { paddingTop: spacing.sm },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  nextBadge: { paddingHorizontal: spacing.sm, paddingVertical: 1, borderRadius: radius.pill },
});
