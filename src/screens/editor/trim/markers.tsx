import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { formatPosition, formatTimecode } from './timecode';
import type { Marker, TrimEdge } from './timeline';
import { HANDLE_WIDTH } from './timeline';
import type { MarkerFractions } from './use-marker-fractions';
import { TRACK_INSET } from './use-track-gesture';
import { strings } from '../../../ui/strings';
import { radius, spacing, useColors } from '../../../ui/theme';
import type { PlaybackController } from '../playback/playback-controller';
import { usePositionSelector } from '../playback/use-playback';

const PLAYHEAD_WIDTH = 6;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface MarkerProps {
  fractions: MarkerFractions;
  trackWidth: number;
  /** Called when a screen reader moves `marker` from `timeMs`. `stepCount` is 1 or -1. */
  onStep: (marker: Marker, timeMs: number, stepCount: number) => void;
}

interface TrimHandleProps extends MarkerProps {
  edge: TrimEdge;
  timeMs: number;
  color: string;
}

/** A handle is outside the kept range, so that the two never overlap. */
export function TrimHandle({ edge, timeMs, color, onStep, ...sliderProps }: TrimHandleProps) {
  const colors = useColors();

  return (
    <MarkerSlider
      {...sliderProps}
      marker={edge}
      valueText={formatTimecode(timeMs)}
      onStep={(stepCount) => onStep(edge, timeMs, stepCount)}
      style={[styles.handle, styles[edge], { backgroundColor: color }]}
    >
      <View style={[styles.grip, { backgroundColor: colors.onAccent }]} />
    </MarkerSlider>
  );
}

interface PlayheadProps extends MarkerProps {
  playback: PlaybackController;
}

export function Playhead({ playback, onStep, ...sliderProps }: PlayheadProps) {
  const colors = useColors();
  const valueText = usePositionSelector(playback, formatPosition);

  return (
    <MarkerSlider
      {...sliderProps}
      marker="playhead"
      valueText={valueText}
      onStep={(stepCount) => onStep('playhead', playback.state.positionMs, stepCount)}
      style={[styles.playhead, { backgroundColor: colors.onMedia, borderColor: colors.scrim }]}
    />
  );
}

interface MarkerSliderProps extends Omit<MarkerProps, 'onStep'> {
  marker: Marker;
  valueText: string;
  onStep: (stepCount: number) => void;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

function MarkerSlider({
  marker,
  fractions,
  trackWidth,
  valueText,
  onStep,
  style,
  children,
}: MarkerSliderProps) {
  const fraction = fractions[marker];
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: fraction.get() * trackWidth }],
  }));

  return (
    <Animated.View
      accessible
      accessibilityRole="adjustable"
      aria-label={strings.editor.trim.markerNames[marker]}
      aria-valuetext={valueText}
      accessibilityActions={ADJUST_ACTIONS}
      onAccessibilityAction={(event) =>
        onStep(event.nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      style={[style, positionStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  start: {
    left: TRACK_INSET - HANDLE_WIDTH,
    borderTopLeftRadius: radius.md,
    borderBottomLeftRadius: radius.md,
  },
  end: { left: TRACK_INSET, borderTopRightRadius: radius.md, borderBottomRightRadius: radius.md },
  grip: { width: 3, height: 18, borderRadius: radius.pill },
  playhead: {
    position: 'absolute',
    top: -spacing.xs,
    bottom: -spacing.xs,
    left: TRACK_INSET - PLAYHEAD_WIDTH / 2,
    width: PLAYHEAD_WIDTH,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
