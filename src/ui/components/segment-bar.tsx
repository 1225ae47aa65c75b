import { StyleSheet, View } from 'react-native';

import { MAX_SEGMENT_COUNT, radius, spacing, useColors } from '../theme';

interface SegmentBarProps {
  segmentCount: number;
  filledCount: number;
}

/** The status ring, unrolled along the top edge of a clip's picture. */
export function SegmentBar({ segmentCount, filledCount }: SegmentBarProps) {
  const colors = useColors();

  if (segmentCount > MAX_SEGMENT_COUNT) {
    return (
      <View style={[styles.bar, { backgroundColor: colors.onMediaMuted }]}>
        <View style={{ flex: filledCount / segmentCount, backgroundColor: colors.onMedia }} />
      </View>
    );
  }

  return (
    <View style={styles.bar}>
      {Array.from({ length: segmentCount }, (_, segmentIndex) => (
        <View
          key={segmentIndex}
          style={[
            styles.segment,
            { backgroundColor: segmentIndex < filledCount ? colors.onMedia : colors.onMediaMuted },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: spacing.sm,
    left: spacing.sm,
    right: spacing.sm,
    height: 3,
    flexDirection: 'row',
    gap: 3,
    borderRadius: radius.pill,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  segment: { flex: 1, borderRadius: radius.pill },
});
