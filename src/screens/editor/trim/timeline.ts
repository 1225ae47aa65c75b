import { clamp } from 'react-native-reanimated';

import { MS_PER_SECOND } from '../../../model/units';
import type { TimeRange } from '../../../planner/clip-ranges';
import { MIN_OUTPUT_DURATION_MS } from '../../../planner/clip-ranges';

export type TrimEdge = 'start' | 'end';
export type Marker = TrimEdge | 'playhead';

export const HANDLE_WIDTH = 16;

/** The track zooms in on a kept range that is less than this fraction of the source. */
const ZOOM_THRESHOLD_FRACTION = 1 / 8;
/** A zoomed track is this many times as long as the kept range. */
const ZOOMED_DURATION_FACTOR = 3;
/** On a track of at least this duration, a handle snaps to whole seconds. */
const MIN_COARSE_TRACK_DURATION_MS = 60_000;
const FINE_SNAP_INTERVAL_MS = 100;
const ACCESSIBILITY_STEP_COUNT = 40;

// A worklet is not hoisted, so each one is declared before the worklets that call it.

export function getDurationMs(range: TimeRange): number {
  'worklet';
  return range.endMs - range.startMs;
}

/** Returns the position of `timeMs` on a track that shows `visibleRange`, from 0 to 1. */
export function computeFraction(timeMs: number, visibleRange: TimeRange): number {
  'worklet';
  return clamp((timeMs - visibleRange.startMs) / getDurationMs(visibleRange), 0, 1);
}

export function computeTimeMs(fraction: number, visibleRange: TimeRange): number {
  'worklet';
  return Math.round(visibleRange.startMs + fraction * getDurationMs(visibleRange));
}

/** Returns the times between which `marker` can move. */
export function getMarkerLimits(
  marker: Marker,
  keptRange: TimeRange,
  sourceDurationMs: number,
): TimeRange {
  'worklet';
  switch (marker) {
    case 'start':
      return { startMs: 0, endMs: keptRange.endMs - MIN_OUTPUT_DURATION_MS };
    case 'end':
      return { startMs: keptRange.startMs + MIN_OUTPUT_DURATION_MS, endMs: sourceDurationMs };
    case 'playhead':
      return keptRange;
  }
}

/** Rounds a dragged time to a round number. Both `limits` stay reachable exactly. */
export function snapTimeMs(timeMs: number, limits: TimeRange, visibleRange: TimeRange): number {
  'worklet';
  const isCoarse = getDurationMs(visibleRange) >= MIN_COARSE_TRACK_DURATION_MS;
  const intervalMs = isCoarse ? MS_PER_SECOND : FINE_SNAP_INTERVAL_MS;
  const isInsideLimits = timeMs > limits.startMs && timeMs < limits.endMs;
  const snappedMs = isInsideLimits ? Math.round(timeMs / intervalMs) * intervalMs : timeMs;
  return clamp(snappedMs, limits.startMs, limits.endMs);
}

/**
 * Returns the marker that a touch at `touchX` drags. Each handle takes all of the track on its own
 * side, so both stay reachable however narrow the kept range is.
 */
export function selectMarker(touchX: number, startX: number, endX: number): Marker {
  'worklet';
  const innerHitSlop = Math.min(HANDLE_WIDTH, (endX - startX) / 4);
  if (touchX <= startX + innerHitSlop) {
    return 'start';
  }
  return touchX >= endX - innerHitSlop ? 'end' : 'playhead';
}

/** Returns the part of the source that the track shows: all of it, unless little is kept. */
export function computeVisibleRange(keptRange: TimeRange, sourceDurationMs: number): TimeRange {
  const keptDurationMs = getDurationMs(keptRange);
  if (keptDurationMs >= sourceDurationMs * ZOOM_THRESHOLD_FRACTION) {
    return { startMs: 0, endMs: sourceDurationMs };
  }
  const durationMs = keptDurationMs * ZOOMED_DURATION_FACTOR;
  const marginMs = (durationMs - keptDurationMs) / 2;
  const startMs = clamp(keptRange.startMs - marginMs, 0, sourceDurationMs - durationMs);
  return { startMs, endMs: startMs + durationMs };
}

/** Returns the whole seconds by which one screen reader action moves a marker. */
export function computeAccessibilityStepMs(visibleRange: TimeRange): number {
  const stepS = getDurationMs(visibleRange) / ACCESSIBILITY_STEP_COUNT / MS_PER_SECOND;
  return Math.ceil(stepS) * MS_PER_SECOND;
}
