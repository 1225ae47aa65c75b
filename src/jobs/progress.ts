import type { PlannedOutput } from '../planner/planned-output';

/** The part of a job's progress that one pass over its outputs covers. */
export interface ProgressRange {
  start: number;
  end: number;
}

/** The rest is verification, so that only a done job reads 100%. */
const TRANSCODING_END = 0.99;
const SIZE_RETRY_START = 0.95;

export const SIZE_RETRY_RANGE: ProgressRange = { start: SIZE_RETRY_START, end: TRANSCODING_END };

/** Leaves room for a possible size retry, because progress never decreases. */
export function getFirstPassRange(outputs: PlannedOutput[]): ProgressRange {
  const hasSizeLimit = outputs.some((output) => Number.isFinite(output.maxSizeBytes));
  return { start: 0, end: hasSizeLimit ? SIZE_RETRY_START : TRANSCODING_END };
}

/** Maps the progress of the 1-based `step` into `range`, weighting each output by its duration. */
export function computeJobFraction(
  outputs: PlannedOutput[],
  range: ProgressRange,
  { step, fraction }: { step: number; fraction: number },
): number {
  const weightBeforeStep = sumWeights(outputs.slice(0, step - 1));
  const stepWeight = sumWeights(outputs.slice(step - 1, step));
  const passFraction = (weightBeforeStep + fraction * stepWeight) / sumWeights(outputs);
  return range.start + passFraction * (range.end - range.start);
}

function sumWeights(outputs: PlannedOutput[]): number {
  return outputs.reduce((sum, output) => sum + (output.durationMs ?? 1), 0);
}
