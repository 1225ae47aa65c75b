import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';

import { Filmstrip } from './filmstrip';
import { KeptRangeOverlay } from './kept-range-overlay';
import { Playhead, TrimHandle } from './markers';
import type { Marker } from './timeline';
import { computeAccessibilityStepMs, computeVisibleRange, getDurationMs } from './timeline';
import { useMarkerFractions } from './use-marker-fractions';
import { TRACK_INSET, useTrackGesture } from './use-track-gesture';
import { ZoomIndicator } from './zoom-indicator';
import type { TimeRange } from '../../../planner/clip-ranges';
import { findTrimViolation } from '../../../planner/input-limits';
import { computeOutputRanges } from '../../../planner/plan-export';
import { useServices } from '../../../services/services-context';
import { sizes, spacing, useColors } from '../../../ui/theme';
import { useOptions } from '../use-options';
import type { VideoSectionProps } from '../video-section-props';

const DRAG_SAMPLE_INTERVAL_MS = 80;

interface TrimBarProps extends VideoSectionProps {
  keptRange: TimeRange;
  /** `timeMs` can lie outside the marker's limits. */
  onMarkerMove: (marker: Marker, timeMs: number) => void;
}

export function TrimBar({ session, source, playback, keptRange, onMarkerMove }: TrimBarProps) {
  const colors = useColors();
  const { haptics } = useServices();
  const { options } = useOptions(session);
  const [trackWidth, setTrackWidth] = useState(0);
  // The zoom stays as it is during a drag, so that the marker stays under the finger.
  const [drag, setDrag] = useState<{ marker: Marker; visibleRange: TimeRange } | null>(null);
  const visibleRange = drag?.visibleRange ?? computeVisibleRange(keptRange, source.durationMs);
  const fractions = useMarkerFractions(playback, keptRange, visibleRange, drag !== null);
  const draggedTimeMs = useSharedValue(0);

  const gesture = useTrackGesture({
    fractions,
    draggedTimeMs,
    keptRange,
    visibleRange,
    sourceDurationMs: source.durationMs,
    trackWidth,
    onDragStart: (marker) => {
      playback.beginScrub({ canResume: marker === 'playhead' });
      setDrag({ marker, visibleRange });
    },
    onDragEnd: (marker, timeMs) => {
      onMarkerMove(marker, timeMs);
      playback.endScrub();
      setDrag(null);
    },
    onLimitReached: () => haptics.playEffect('limit'),
    onTap: (timeMs) => playback.seekTo(timeMs),
  });

  // Sampling, unlike a message for each touch event, cannot queue up behind a slow render or seek.
  const sampleDrag = useEffectEvent((marker: Marker) => {
    const timeMs = draggedTimeMs.get();
    if (timeMs !== playback.state.positionMs) {
      onMarkerMove(marker, timeMs);
    }
  });
  useEffect(() => {
    if (drag === null) {
      return undefined;
    }
    const timer = setInterval(() => sampleDrag(drag.marker), DRAG_SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [drag]);

  function stepMarker(marker: Marker, timeMs: number, stepCount: number): void {
    onMarkerMove(marker, timeMs + stepCount * computeAccessibilityStepMs(visibleRange));
  }

  const color = findTrimViolation(options) === null ? colors.accent : colors.danger;
  const markerProps = { fractions, trackWidth, onStep: stepMarker };
  const widthPerMs = trackWidth / getDurationMs(visibleRange);
  const boundaryOffsets = computeOutputRanges(options)
    .slice(1)
    .map((range) => (range.startMs - keptRange.startMs) * widthPerMs);

  return (
    <GestureDetector gesture={gesture}>
      <View style={styles.bar}>
        <View
          testID="track"
          onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
          style={styles.track}
        >
          <Filmstrip session={session} source={source} visibleRange={visibleRange} />
          <KeptRangeOverlay
            fractions={fractions}
            trackWidth={trackWidth}
            color={color}
            boundaryOffsets={boundaryOffsets}
          />
          <ZoomIndicator visibleRange={visibleRange} sourceDurationMs={source.durationMs} />
        </View>
        <TrimHandle {...markerProps} edge="start" timeMs={keptRange.startMs} color={color} />
        <TrimHandle {...markerProps} edge="end" timeMs={keptRange.endMs} color={color} />
        <Playhead {...markerProps} playback={playback} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  bar: { height: sizes.touchTarget + spacing.xs },
  track: { flex: 1, marginHorizontal: TRACK_INSET },
});
