import { formatDate, formatTime, isSameDay } from '../date-formatters';
import { formatFileSize } from '../formatters';
import { common } from './common';
import { job as jobStrings } from './job';
import { formatCount } from './plural';
import type { HistoryEntry } from '../../model/history-entry';
import type { Job } from '../../model/job';

function formatDayHeading(date: Date, currentDate: Date): string {
  const previousDate = new Date(currentDate);
  previousDate.setDate(currentDate.getDate() - 1);
  if (isSameDay(date, currentDate)) {
    return 'Today';
  }
  return isSameDay(date, previousDate) ? 'Yesterday' : formatDate(date, currentDate);
}

function formatOutcome({ job, storedBytes }: HistoryEntry): string {
  const outputCount = formatCount(job.totalSteps, jobStrings.outputNouns[job.mode]);
  switch (job.status) {
    case 'queued':
    case 'running':
      return outputCount;
    case 'done':
      return `${outputCount} · ${formatFileSize(storedBytes)}`;
    case 'failed':
      return jobStrings.formatErrorSummary(job.errorCode);
    case 'cancelled':
      return 'No files';
  }
}

export const history = {
  title: 'History',
  edit: 'Edit',
  finishEditing: 'Done',
  emptyTitle: 'Nothing here yet.',
  emptyMessage: 'Pick a video or photo to begin.',
  getStarted: 'Get started',
  statusNames: { queued: 'Waiting', done: 'Done', failed: 'Failed', cancelled: 'Cancelled' },
  formatDayHeading,
  formatOutcome,
  formatCaption: (job: Job, detail: string) => `${formatTime(new Date(job.createdAt))} · ${detail}`,
  formatDeleteLabel: (job: Job) =>
    `Delete ${common.modeNames[job.mode]} from ${formatTime(new Date(job.createdAt))}`,
  formatStoredSize: (storedBytes: number) => `${formatFileSize(storedBytes)} on this phone`,
};
