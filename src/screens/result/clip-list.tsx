import type { ReactElement } from 'react';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { CARD_GAP } from './card-width';
import { ClipCard, useCaptionSize } from './clip-card';
import type { Size } from '../../planner/resolution-tier';
import type { JobDetail, StoredOutput } from '../../stores/job-detail-store';
import { findNextOutput } from '../../stores/job-detail-store';
import { spacing } from '../../ui/theme';

/** Pixel rounding changes the content length as cards mount, which must not undo a user's scroll. */
const LENGTH_TOLERANCE = 2;

interface ClipListProps {
  detail: JobDetail;
  pictureSize: Size;
  isHorizontal?: boolean;
  /** Scrolls with a vertical list. */
  header?: ReactElement;
}

/** A virtualised list of clips that keeps the next one to post in view. */
export function ClipList({ detail, pictureSize, isHorizontal = false, header }: ClipListProps) {
  const listRef = useRef<FlatList<StoredOutput>>(null);
  const isMotionReduced = useReducedMotion();
  const captionHeight = useCaptionSize().height;
  const [headerHeight, setHeaderHeight] = useState(0);
  const [contentLength, setContentLength] = useState(0);

  const nextIndex = findNextOutput(detail)?.index;
  const cardLength = isHorizontal ? pictureSize.width : pictureSize.height + captionHeight;
  const itemLength = cardLength + CARD_GAP;
  const firstOffset = isHorizontal ? spacing.screen : headerHeight;

  const scrollToNextClip = useEffectEvent((isAnimated: boolean) => {
    if (nextIndex !== undefined) {
      const offset = nextIndex === 1 ? 0 : headerHeight + (nextIndex - 1) * itemLength;
      listRef.current?.scrollToOffset({ offset, animated: isAnimated && !isMotionReduced });
    }
  });
  useEffect(() => scrollToNextClip(true), [nextIndex]);
  // An offset is reachable only once the content has been laid out.
  useEffect(() => scrollToNextClip(false), [contentLength, headerHeight]);

  function updateContentLength(width: number, height: number): void {
    const length = isHorizontal ? width : height;
    if (Math.abs(length - contentLength) > LENGTH_TOLERANCE) {
      setContentLength(length);
    }
  }

  return (
    <FlatList
      ref={listRef}
      data={detail.outputs}
      horizontal={isHorizontal}
      showsHorizontalScrollIndicator={false}
      initialNumToRender={4}
      windowSize={5}
      getItemLayout={(_clips, index) => ({
        index,
        length: itemLength,
        offset: firstOffset + index * itemLength,
      })}
      onContentSizeChange={updateContentLength}
      ListHeaderComponent={
        header && (
          <View onLayout={(event) => setHeaderHeight(event.nativeEvent.layout.height)}>
            {header}
          </View>
        )
      }
      renderItem={({ item: clip }) => (
        <View style={isHorizontal ? styles.rowItem : styles.columnItem}>
          <ClipCard
            clip={clip}
            clipCount={detail.outputs.length}
            isNext={clip.index === nextIndex}
            width={pictureSize.width}
            pictureHeight={pictureSize.height}
          />
        </View>
      )}
      style={isHorizontal && styles.row}
      contentContainerStyle={isHorizontal ? styles.rowContent : styles.columnContent}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0 },
  rowContent: { paddingLeft: spacing.screen, paddingRight: spacing.screen - CARD_GAP },
  rowItem: { paddingRight: CARD_GAP },
  columnContent: { paddingHorizontal: spacing.screen, paddingBottom: CARD_GAP },
  columnItem: { paddingTop: CARD_GAP },
});
