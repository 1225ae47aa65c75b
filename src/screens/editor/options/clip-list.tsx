import { Image } from 'expo-image';
import { FlatList, StyleSheet, View } from 'react-native';

import { computeOutputRanges } from '../../../planner/plan-export';
import { useServices } from '../../../services/services-context';
import { Text } from '../../../ui/components/text';
import { Touchable } from '../../../ui/components/touchable';
import { strings } from '../../../ui/strings';
import { radius, sizes, spacing, useColors } from '../../../ui/theme';
import { useCurrentClipIndex } from '../playback/use-current-clip-index';
import { usePreviewLookup } from '../preview/use-preview-lookup';
import { formatTimecode } from '../trim/timecode';
import { getDurationMs } from '../trim/timeline';
import { useOptions } from '../use-options';
import type { VideoSectionProps } from '../video-section-props';

/** The clips in posting order. Tapping one seeks to its start. */
export function ClipList({ session, source, playback }: VideoSectionProps) {
  const { haptics } = useServices();
  const clipRanges = computeOutputRanges(useOptions(session).options);
  const currentClipIndex = useCurrentClipIndex(playback, clipRanges);
  const findPreviewUri = usePreviewLookup(session, source);

  return (
    <FlatList
      horizontal
      data={clipRanges}
      initialNumToRender={5}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      renderItem={({ item: range, index }) => (
        <ClipCard
          clipNumber={index + 1}
          durationMs={getDurationMs(range)}
          imageUri={findPreviewUri((range.startMs + range.endMs) / 2)}
          isCurrent={index === currentClipIndex}
          onPress={() => {
            haptics.playEffect('selection');
            playback.seekTo(range.startMs);
          }}
        />
      )}
      style={styles.list}
      contentContainerStyle={styles.listContent}
    />
  );
}

interface ClipCardProps {
  clipNumber: number;
  durationMs: number;
  imageUri: string;
  isCurrent: boolean;
  onPress: () => void;
}

function ClipCard({ clipNumber, durationMs, imageUri, isCurrent, onPress }: ClipCardProps) {
  const colors = useColors();
  const timecode = formatTimecode(durationMs);

  return (
    <Touchable
      aria-label={strings.editor.options.formatClipLabel(clipNumber, timecode)}
      aria-selected={isCurrent}
      accessibilityHint={strings.editor.options.clipHint}
      onPress={onPress}
      style={[styles.card, { backgroundColor: isCurrent ? colors.accentSurface : colors.surface }]}
    >
      <Image source={imageUri} cachePolicy="memory" style={styles.thumbnail} />
      <View>
        <Text variant="caption" weight="semibold" color={isCurrent ? 'accent' : 'text'}>
          {strings.editor.options.formatClipName(clipNumber)}
        </Text>
        <Text variant="label" color="textMuted" isTabular>
          {timecode}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The list scrolls to the edges of the display.
  list: { flexGrow: 0, marginHorizontal: -spacing.screen },
  listContent: { paddingHorizontal: spacing.screen - spacing.xs },
  card: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.xs,
    padding: spacing.xs + 2,
    paddingEnd: spacing.md,
    borderRadius: radius.md,
  },
  thumbnail: { width: 36, height: 44, borderRadius: radius.sm },
});
