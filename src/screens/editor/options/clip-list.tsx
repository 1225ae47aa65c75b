import { Image } from 'expo-image';
import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { TimeRange } from '../../../planner/clip-ranges';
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

const MAX_FONT_SCALE = 1.5;
/** A card's margins, padding and thumbnail. */
const CARD_BASE_WIDTH = 66;
const NAME_PREFIX_WIDTH = 32;
const DIGIT_WIDTH = 8;

/** The clips in posting order. The list follows the playhead, and tapping a clip seeks to it. */
export function ClipList({ session, source, playback }: VideoSectionProps) {
  const { haptics } = useServices();
  const clipRanges = computeOutputRanges(useOptions(session).options);
  const currentClipIndex = useCurrentClipIndex(playback, clipRanges);
  const findPreviewUri = usePreviewLookup(session, source);
  const listRef = useRef<FlatList<TimeRange>>(null);
  const isMotionReduced = useReducedMotion();

  // A known width lets the list scroll to a card that it has not rendered.
  const { fontScale } = useWindowDimensions();
  const nameWidth = NAME_PREFIX_WIDTH + DIGIT_WIDTH * String(clipRanges.length).length;
  const itemWidth = CARD_BASE_WIDTH + nameWidth * Math.min(fontScale, MAX_FONT_SCALE);

  useEffect(() => {
    const offset = Math.max(0, currentClipIndex - 1) * itemWidth;
    listRef.current?.scrollToOffset({ offset, animated: !isMotionReduced });
  }, [currentClipIndex, isMotionReduced, itemWidth]);

  return (
    <FlatList
      ref={listRef}
      horizontal
      data={clipRanges}
      getItemLayout={(_ranges, index) => ({ index, length: itemWidth, offset: index * itemWidth })}
      initialNumToRender={5}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      renderItem={({ item: range, index }) => (
        <View style={{ width: itemWidth }}>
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
        </View>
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
        <Text
          variant="caption"
          weight="semibold"
          color={isCurrent ? 'accent' : 'text'}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {strings.editor.options.formatClipName(clipNumber)}
        </Text>
        <Text variant="label" color="textMuted" maxFontSizeMultiplier={MAX_FONT_SCALE} isTabular>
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
    borderRadius: radius.md,
  },
  thumbnail: { width: 36, height: 44, borderRadius: radius.sm },
});
