import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { MAX_SEGMENT_COUNT, useColors } from '../theme';

/** The visible gap between two segments, in stroke widths. */
const GAP_PER_STROKE_WIDTH = 1;

interface StatusRingProps {
  diameter: number;
  strokeWidth: number;
  segmentCount: number;
  /** From 0 to 1, clockwise from the top, with an equal share for each segment. */
  fraction: number;
  children?: ReactNode;
}

/** The app's motif: its progress indicator, and the frame of its empty states. */
export function StatusRing({
  diameter,
  strokeWidth,
  segmentCount,
  fraction,
  children,
}: StatusRingProps) {
  const colors = useColors();
  const arcCount = segmentCount > MAX_SEGMENT_COUNT ? 1 : segmentCount;
  const ringRadius = (diameter - strokeWidth) / 2;
  // The two round caps beside a gap cover one stroke width of it.
  const gapLength = arcCount === 1 ? 0 : strokeWidth * (GAP_PER_STROKE_WIDTH + 1);
  const gapTurns = gapLength / (2 * Math.PI * ringRadius);

  function formatPoint(turns: number): string {
    const angle = 2 * Math.PI * turns;
    const center = diameter / 2;
    return `${center + ringRadius * Math.sin(angle)} ${center - ringRadius * Math.cos(angle)}`;
  }

  /** Draws each segment in two halves, because one SVG arc cannot close a circle. */
  function createPath(filledFraction: number): string {
    const filledArcCount = filledFraction * arcCount;
    const arcCommand = `A ${ringRadius} ${ringRadius} 0 0 1`;
    return Array.from({ length: Math.ceil(filledArcCount) }, (_, arcIndex) => {
      const startTurns = arcIndex / arcCount + gapTurns / 2;
      const sweepTurns = (1 / arcCount - gapTurns) * Math.min(1, filledArcCount - arcIndex);
      const middlePoint = formatPoint(startTurns + sweepTurns / 2);
      const endPoint = formatPoint(startTurns + sweepTurns);
      return `M ${formatPoint(startTurns)} ${arcCommand} ${middlePoint} ${arcCommand} ${endPoint}`;
    }).join(' ');
  }

  return (
    <View style={[styles.ring, { width: diameter, height: diameter }]}>
      <Svg
        width={diameter}
        height={diameter}
        fill="none"
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        style={StyleSheet.absoluteFill}
      >
        {fraction < 1 && <Path d={createPath(1)} stroke={colors.border} />}
        {fraction > 0 && <Path d={createPath(fraction)} stroke={colors.accent} />}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
});
