import { StyleSheet, View } from 'react-native';

import { getDurationMs } from './timeline';
import type { TimeRange } from '../../../planner/clip-ranges';
import { radius, spacing, useColors } from '../../../ui/theme';

interface ZoomIndicatorProps {
  visibleRange: TimeRange;
  sourceDurationMs: number;
}

/** Shows which part of the source a zoomed track covers, as a scroll indicator does. */
export function ZoomIndicator({ visibleRange, sourceDurationMs }: ZoomIndicatorProps) {
  const colors = useColors();
  const visibleDurationMs = getDurationMs(visibleRange);
  if (visibleDurationMs === sourceDurationMs) {
    return null;
  }

  return (
    <View testID="zoom-indicator" style={[styles.indicator, { backgroundColor: colors.border }]}>
      <View style={{ flexGrow: visibleRange.startMs }} />
      <View
        style={[styles.thumb, { flexGrow: visibleDurationMs, backgroundColor: colors.textMuted }]}
      />
      <View style={{ flexGrow: sourceDurationMs - visibleRange.endMs }} />
    </View>
  );
}

const styles = StyleSheet.create({
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: -spacing.sm,
    height: 3,
    flexDirection: 'row',
    borderRadius: radius.pill,
  },
  thumb: { width: spacing.md, borderRadius: radius.pill },
});
