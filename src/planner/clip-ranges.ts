export interface TimeRange {
  startMs: number;
  endMs: number;
}

export const MIN_OUTPUT_DURATION_MS = 1000;

/** Returns the final remainder when it is too short to be a clip, and otherwise 0. */
export function computeDroppedRemainderMs(durationMs: number, clipLengthMs: number): number {
  const remainderMs = durationMs % clipLengthMs;
  return remainderMs < MIN_OUTPUT_DURATION_MS ? remainderMs : 0;
}

export function computeClipCount(durationMs: number, clipLengthMs: number): number {
  const exportedDurationMs = durationMs - computeDroppedRemainderMs(durationMs, clipLengthMs);
  return Math.ceil(exportedDurationMs / clipLengthMs);
}

/** Splits `range` into gapless clips. Only the last can be shorter than `clipLengthMs`. */
export function computeClipRanges(range: TimeRange, clipLengthMs: number): TimeRange[] {
  const clipCount = computeClipCount(range.endMs - range.startMs, clipLengthMs);
  return Array.from({ length: clipCount }, (_, clipIndex) => {
    const startMs = range.startMs + clipIndex * clipLengthMs;
    return { startMs, endMs: Math.min(startMs + clipLengthMs, range.endMs) };
  });
}
