import type { ComposedGesture } from 'react-native-gesture-handler';
import { Gesture } from 'react-native-gesture-handler';
import type { SharedValue } from 'react-native-reanimated';
import { clamp, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Marker } from './timeline';
import {
  computeFraction,
  computeTimeMs,
  getDurationMs,
  getMarkerLimits,
  HANDLE_WIDTH,
  selectMarker,
  snapTimeMs,
} from './timeline';
import type { MarkerFractions } from './use-marker-fractions';
import type { TimeRange } from '../../../planner/clip-ranges';
import { spacing } from '../../../ui/theme';

/**
 * From the edge of the gesture's view to the track. With the screen margin, a handle stays 32 pt
 * from the edge of the display, outside the system's back gesture.
 */
export const TRACK_INSET = spacing.lg + HANDLE_WIDTH;

const DRAG_THRESHOLD = 4;
const SCROLL_THRESHOLD = 12;

interface TrackGestureOptions {
  fractions: MarkerFractions;
  /** Receives the time of the dragged marker. */
  draggedTimeMs: SharedValue<number>;
  keptRange: TimeRange;
  visibleRange: TimeRange;
  sourceDurationMs: number;
  trackWidth: number;
  onDragStart: (marker: Marker) => void;
  onDragEnd: (marker: Marker, timeMs: number) => void;
  onLimitReached: () => void;
  onTap: (timeMs: number) => void;
}

/** Moves the markers on the UI thread. The callbacks run on the JavaScript thread. */
export function useTrackGesture({
  fractions,
  draggedTimeMs,
  keptRange,
  visibleRange,
  sourceDurationMs,
  trackWidth,
  onDragStart,
  onDragEnd,
  onLimitReached,
  onTap,
}: TrackGestureOptions): ComposedGesture {
  const origin = useSharedValue<{ marker: Marker; timeMs: number }>({ marker: 'start', timeMs: 0 });
  const wasPastLimit = useSharedValue(false);

  const panGesture = Gesture.Pan()
    .withTestId('track-pan')
    .maxPointers(1)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
    .onBegin((event) => {
      const touchX = event.x - TRACK_INSET;
      const startX = fractions.start.get() * trackWidth;
      const marker = selectMarker(touchX, startX, fractions.end.get() * trackWidth);
      const timesMs = {
        start: keptRange.startMs,
        end: keptRange.endMs,
        playhead: computeTimeMs(touchX / trackWidth, visibleRange),
      };
      origin.set({ marker, timeMs: timesMs[marker] });
    })
    .onStart(() => {
      wasPastLimit.set(false);
      draggedTimeMs.set(origin.get().timeMs);
      scheduleOnRN(onDragStart, origin.get().marker);
    })
    .onUpdate((event) => {
      const { marker, timeMs: originMs } = origin.get();
      const limits = getMarkerLimits(marker, keptRange, sourceDurationMs);
      const touchMs = originMs + (event.translationX / trackWidth) * getDurationMs(visibleRange);
      const timeMs = clamp(touchMs, limits.startMs, limits.endMs);

      fractions[marker].set(computeFraction(timeMs, visibleRange));
      fractions.playhead.set(computeFraction(timeMs, visibleRange));
      draggedTimeMs.set(snapTimeMs(timeMs, limits, visibleRange));

      const isPastLimit = timeMs !== touchMs;
      if (isPastLimit && !wasPastLimit.get()) {
        scheduleOnRN(onLimitReached);
      }
      wasPastLimit.set(isPastLimit);
    })
    .onEnd(() => scheduleOnRN(onDragEnd, origin.get().marker, draggedTimeMs.get()));

  const tapGesture = Gesture.Tap()
    .withTestId('track-tap')
    .maxDistance(SCROLL_THRESHOLD)
    .onStart((event) => {
      scheduleOnRN(onTap, computeTimeMs((event.x - TRACK_INSET) / trackWidth, visibleRange));
    });

  return Gesture.Race(panGesture, tapGesture);
}
