import type { PlaybackController } from './playback-controller';
import { usePositionSelector } from './use-playback';
import type { TimeRange } from '../../../planner/clip-ranges';

/** Returns the 0-based index of the clip at the playhead. A dropped remainder counts as the last. */
export function useCurrentClipIndex(playback: PlaybackController, clipRanges: TimeRange[]): number {
  return usePositionSelector(playback, (positionMs) => {
    const clipIndex = clipRanges.findLastIndex((range) => range.startMs <= positionMs);
    return Math.max(0, clipIndex);
  });
}
