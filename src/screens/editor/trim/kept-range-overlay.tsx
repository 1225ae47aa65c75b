import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { MarkerFractions } from './use-marker-fractions';
import { useColors } from '../../../ui/theme';

export const KEPT_RANGE_BORDER_WIDTH = 3;

/** Boundaries closer than this would hide the filmstrip, so they become short ticks. */
const MIN_LINE_SPACING = 20;
const MIN_TICK_SPACING = 4;

interface KeptRangeOverlayProps {
  fractions: MarkerFractions;
  trackWidth: number;
  color: string;
  /** The distance of each clip boundary from the start of the kept range, in points. */
  boundaryOffsets: number[];
}

/** Outlines the kept range, divides it into clips, and dims the rest of the filmstrip. */
export function KeptRangeOverlay({
  fractions: { start, end },
  trackWidth,
  color,
  boundaryOffsets,
}: KeptRangeOverlayProps) {
  const colors = useColors();
  const leadingStyle = useAnimatedStyle(() => ({ left: 0, width: start.get() * trackWidth }));
  const trailingStyle = useAnimatedStyle(() => ({ right: 0, width: (1 - end.get()) * trackWidth }));
  const keptStyle = useAnimatedStyle(() => ({
    left: start.get() * trackWidth,
    width: (end.get() - start.get()) * trackWidth,
  }));
  const boundarySpacing = boundaryOffsets[0] ?? 0;
  const boundaryStyle = boundarySpacing < MIN_LINE_SPACING ? styles.tick : styles.line;

  return (
    <>
      <Animated.View style={[styles.scrim, { backgroundColor: colors.surface }, leadingStyle]} />
      <Animated.View style={[styles.scrim, { backgroundColor: colors.surface }, trailingStyle]} />
      <Animated.View style={[styles.keptRange, { borderColor: color }, keptStyle]}>
        {boundarySpacing >= MIN_TICK_SPACING &&
          boundaryOffsets.map((offset, boundaryIndex) => (
            <View
              key={boundaryIndex}
              testID="clip-boundary"
              style={[boundaryStyle, { left: offset, backgroundColor: color }]}
            />
          ))}
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  scrim: { position: 'absolute', top: 0, bottom: 0, opacity: 0.7 },
  keptRange: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    borderTopWidth: KEPT_RANGE_BORDER_WIDTH,
    borderBottomWidth: KEPT_RANGE_BORDER_WIDTH,
    overflow: 'hidden',
  },
  line: { position: 'absolute', top: 0, bottom: 0, width: 2, marginLeft: -1 },
  tick: { position: 'absolute', bottom: 0, width: 1, height: 8 },
});
