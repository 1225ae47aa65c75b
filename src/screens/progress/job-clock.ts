import { SIZE_RETRY_RANGE } from '../../jobs/progress';
import type { JobPhase, JobProgress } from '../../model/job-progress';

/** An encoder's first moments say little about its speed. */
const MIN_SAMPLE_DURATION_MS = 3000;

/** The point from which the speed is measured. */
interface Baseline {
  phase: JobPhase;
  timeMs: number;
  fraction: number;
}

export interface JobClock {
  elapsedMs: number;
  /** `null` until the speed is known. */
  remainingMs: number | null;
  baseline: Baseline;
}

export function createJobClock(progress: JobProgress, nowMs: number): JobClock {
  const baseline: Baseline = { phase: 'exporting', timeMs: progress.startedAtMs, fraction: 0 };
  return advanceJobClock({ elapsedMs: 0, remainingMs: null, baseline }, progress, nowMs);
}

/** Measures each phase anew: a pause would lower the speed, and a size retry has its own scale. */
export function advanceJobClock(clock: JobClock, progress: JobProgress, nowMs: number): JobClock {
  const { phase, fraction, startedAtMs } = progress;
  const baseline =
    phase === clock.baseline.phase ? clock.baseline : { phase, timeMs: nowMs, fraction };
  return {
    elapsedMs: Math.max(0, nowMs - startedAtMs),
    remainingMs: estimateRemainingMs(baseline, fraction, nowMs),
    baseline,
  };
}

function estimateRemainingMs(baseline: Baseline, fraction: number, nowMs: number): number | null {
  const sampleDurationMs = nowMs - baseline.timeMs;
  const sampleFraction = fraction - baseline.fraction;
  if (sampleDurationMs < MIN_SAMPLE_DURATION_MS || sampleFraction <= 0) {
    return null;
  }
  const endFraction = baseline.phase === 'sizeRetry' ? SIZE_RETRY_RANGE.end : 1;
  return Math.max(0, ((endFraction - fraction) / sampleFraction) * sampleDurationMs);
}
