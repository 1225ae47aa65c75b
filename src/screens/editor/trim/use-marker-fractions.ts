import { useEffect } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import { subscribeKey } from 'valtio/utils';

import type { Marker } from './timeline';
import { computeFraction } from './timeline';
import type { TimeRange } from '../../../planner/clip-ranges';
import { TRANSITION_MS } from '../../../ui/theme';
import type { PlaybackController } from '../playback/playback-controller';
import { TIME_UPDATE_INTERVAL_MS } from '../playback/playback-controller';

const TRANSITION = { duration: TRANSITION_MS };
const PLAYBACK_STEP = { duration: TIME_UPDATE_INTERVAL_MS, easing: Easing.linear };

/** The position of each marker on the track, from 0 to 1. */
export type MarkerFractions = Record<Marker, SharedValue<number>>;

/** The fractions follow `keptRange` and `playback`, except during a drag, which sets them itself. */
export function useMarkerFractions(
  playback: PlaybackController,
  keptRange: TimeRange,
  visibleRange: TimeRange,
  isDragging: boolean,
): MarkerFractions {
  const { startMs, endMs } = visibleRange;
  const startFraction = computeFraction(keptRange.startMs, visibleRange);
  const endFraction = computeFraction(keptRange.endMs, visibleRange);
  const start = useSharedValue(startFraction);
  const end = useSharedValue(endFraction);
  const playhead = useSharedValue(startFraction);

  useEffect(() => {
    if (!isDragging) {
      start.set(withTiming(startFraction, TRANSITION));
      end.set(withTiming(endFraction, TRANSITION));
    }
  }, [end, endFraction, isDragging, start, startFraction]);

  useEffect(() => {
    if (isDragging) {
      return undefined;
    }
    const getFraction = () => computeFraction(playback.state.positionMs, { startMs, endMs });
    playhead.set(withTiming(getFraction(), TRANSITION));
    return subscribeKey(playback.state, 'positionMs', () => {
      playhead.set(withTiming(getFraction(), PLAYBACK_STEP));
    });
  }, [endMs, isDragging, playback, playhead, startMs]);

  return { start, end, playhead };
}
