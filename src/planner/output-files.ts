import type { Job } from '../model/job';
import { MS_PER_SECOND } from '../model/units';

const MIN_INDEX_DIGIT_COUNT = 2;

/** Clip names sort in posting order. Any other name carries the job's UTC time, to be unique. */
export function getOutputFileName(
  job: Pick<Job, 'mode' | 'totalSteps' | 'createdAt'>,
  outputIndex: number,
): string {
  if (job.mode === 'clips') {
    const digitCount = Math.max(MIN_INDEX_DIGIT_COUNT, String(job.totalSteps).length);
    return `clip-${String(outputIndex).padStart(digitCount, '0')}.mp4`;
  }
  const digits = job.createdAt.replace(/\D/g, '');
  const timestamp = `${digits.slice(0, 8)}-${digits.slice(8, 14)}`;
  return job.mode === 'photo' ? `photo-${timestamp}.jpg` : `video-${timestamp}.mp4`;
}

/** Creation times ascend by one second, because galleries sort by date. */
export function computeCreationTimeMs(job: Pick<Job, 'createdAt'>, outputIndex: number): number {
  return Date.parse(job.createdAt) + (outputIndex - 1) * MS_PER_SECOND;
}
