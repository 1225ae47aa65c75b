import { formatPercent } from '../formatters';
import { formatCount } from './plural';
import type { ErrorCode } from '../../model/export-error';
import type { Mode } from '../../model/export-options';
import type { JobProgress } from '../../model/job-progress';

const OUTPUT_NOUNS: Record<Mode, string> = {
  clips: 'clip',
  full: 'video',
  photo: 'photo',
  photoVideo: 'video',
};

/** Short enough for one line of a row. */
const ERROR_SUMMARIES: Record<ErrorCode, string> = {
  unsupported_codec: "File can't be read",
  no_space: 'Not enough storage',
  source_missing: 'Original is missing',
  size_unreachable: "Won't fit that size",
  interrupted: 'Interrupted',
  encode_failed: 'Something went wrong',
};

function formatStep(mode: Mode, progress: JobProgress): string {
  switch (progress.phase) {
    case 'exporting':
      return mode === 'clips'
        ? `Clip ${progress.currentStep} of ${progress.totalSteps}`
        : `Preparing your ${OUTPUT_NOUNS[mode]}`;
    case 'sizeRetry':
      return 'Making it fit';
    case 'restarting':
      return 'Starting again';
    case 'cancelling':
      return 'Cancelling';
  }
}

/** Text about a job that several screens and the notifications share. */
export const job = {
  outputNouns: OUTPUT_NOUNS,
  progressChannelName: 'Export progress',
  finishedChannelName: 'Finished exports',
  stopped: 'Export stopped',
  paused: 'Open Clearpost to finish this export.',
  formatStep,
  formatErrorSummary: (errorCode: ErrorCode | null) =>
    ERROR_SUMMARIES[errorCode ?? 'encode_failed'],
  formatProgress: (mode: Mode, progress: JobProgress) =>
    `${formatStep(mode, progress)} · ${formatPercent(progress.fraction)}`,
  formatReady: (mode: Mode, outputCount: number) =>
    outputCount === 1
      ? `Your ${OUTPUT_NOUNS[mode]} is ready`
      : `${formatCount(outputCount, OUTPUT_NOUNS[mode])} are ready`,
};
