import { formatFileSize } from '../formatters';
import { job as jobStrings } from './job';
import { formatCount } from './plural';
import type { HistoryEntry } from '../../model/history-entry';
import type { Job } from '../../model/job';

const ORIGINAL_STAYS = 'Your original stays on your phone.';

function formatTitle({ status, mode, totalSteps }: Job): string {
  const noun = jobStrings.outputNouns[mode];
  switch (status) {
    case 'done':
      return totalSteps === 1
        ? `Delete this ${noun}?`
        : `Delete these ${formatCount(totalSteps, noun)}?`;
    case 'queued':
    case 'running':
      return 'Stop and delete this export?';
    case 'failed':
      return 'Delete this failed export?';
    case 'cancelled':
      return 'Delete this cancelled export?';
  }
}

function formatMessage({ job, storedBytes }: HistoryEntry): string {
  const size = formatFileSize(storedBytes);
  switch (job.status) {
    case 'done':
      return `This frees ${size}. Copies saved to your gallery stay there.`;
    case 'queued':
      return `It hasn't started yet. ${ORIGINAL_STAYS}`;
    case 'running':
      return `Its progress will be lost. ${ORIGINAL_STAYS}`;
    case 'failed':
      return `This frees ${size}, and you can no longer retry it. ${ORIGINAL_STAYS}`;
    case 'cancelled':
      return `This only removes it from History. ${ORIGINAL_STAYS}`;
  }
}

export const deleteJobSheet = { formatTitle, formatMessage };
