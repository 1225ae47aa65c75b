import { useState } from 'react';
import type { AccessibilityActionEvent } from 'react-native';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Text } from '../../ui/components/text';
import { formatDuration } from '../../ui/formatters';
import { strings } from '../../ui/strings';
import { radius, sizes, spacing, useColors } from '../../ui/theme';

const TRACK_HEIGHT = 4;
const THUMB_DIAMETER = 14;
const MAX_FONT_SCALE = 1.5;
const ADJUSTMENT_STEP_COUNT = 10;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ScrubberProps {
  positionMs: number;
  durationMs: number;
  /** `positionMs` can lie outside the video. */
  onSeek: (positionMs: number) => void;
  onScrubBegin: () => void;
  onScrubEnd: () => void;
}

export function Scrubber({
  positionMs,
  durationMs,
  onSeek,
  onScrubBegin,
  onScrubEnd,
}: ScrubberProps) {
  const colors = useColors();
  const [trackWidth, setTrackWidth] = useState(1);
  const playedWidth = (positionMs / durationMs) * trackWidth;

  function seekToTouch({ x }: { x: number }): void {
    onSeek((x / trackWidth) * durationMs);
  }

  function adjustPosition({ nativeEvent }: AccessibilityActionEvent): void {
    const stepMs = durationMs / ADJUSTMENT_STEP_COUNT;
    onSeek(positionMs + (nativeEvent.actionName === 'increment' ? stepMs : -stepMs));
  }

  const scrubGesture = Gesture.Pan()
    .withTestId('scrub')
    .runOnJS(true)
    .minDistance(0)
    .hitSlop({ horizontal: THUMB_DIAMETER })
    .onBegin((event) => {
      onScrubBegin();
      seekToTouch(event);
    })
    .onUpdate(seekToTouch)
    .onFinalize(onScrubEnd);

  return (
    <View style={styles.scrubber}>
      <TimeLabel timeMs={positionMs} />
      <GestureDetector gesture={scrubGesture}>
        <View
          accessible
          // iOS maps only this name, not role="slider", to its adjustable trait.
          accessibilityRole="adjustable"
          aria-label={strings.result.viewer.position}
          aria-valuetext={strings.result.viewer.formatPosition(positionMs, durationMs)}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          onAccessibilityAction={adjustPosition}
          onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
          style={styles.touchArea}
        >
          <View style={[styles.track, { backgroundColor: colors.onMediaMuted }]}>
            <View style={[styles.track, { width: playedWidth, backgroundColor: colors.onMedia }]} />
          </View>
          <View style={[styles.thumb, { left: playedWidth, backgroundColor: colors.onMedia }]} />
        </View>
      </GestureDetector>
      <TimeLabel timeMs={durationMs} />
    </View>
  );
}

/** Hidden from a screen reader, which reads both times from the slider. */
function TimeLabel({ timeMs }: { timeMs: number }) {
  return (
    <Text
      aria-hidden
      variant="label"
      color="onMedia"
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      isTabular
    >
      {formatDuration(timeMs)}
    </Text>
  );
}

const styles = StyleSheet.create({
  scrubber: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  touchArea: { flex: 1, height: sizes.touchTarget, justifyContent: 'center' },
  track: { height: TRACK_HEIGHT, borderRadius: radius.pill },
  thumb: {
    position: 'absolute',
    width: THUMB_DIAMETER,
    height: THUMB_DIAMETER,
    marginLeft: -THUMB_DIAMETER / 2,
    borderRadius: radius.pill,
  },
});
