import { formatFileSize } from '../formatters';
import { formatCount } from './plural';

interface HistoryTotals {
  jobCount: number;
  storedBytes: number;
}

function formatClearMessage(
  { jobCount, storedBytes }: HistoryTotals,
  isJobRunning: boolean,
): string {
  const stopClause = isJobRunning ? 'The export in progress will stop. ' : '';
  const sizeClause = storedBytes > 0 ? ` and frees ${formatFileSize(storedBytes)}` : '';
  return `${stopClause}This deletes ${formatCount(jobCount, 'export')}${sizeClause}. Copies saved to your gallery stay there.`;
}

export const settings = {
  title: 'Settings',
  defaultsHeading: 'Defaults',
  clipLength: 'Clip length',
  quality: 'Full video quality',
  frame: 'Frame',
  targetApp: 'Posting to',
  storageHeading: 'Storage',
  appHeading: 'App',
  clearHistory: 'Clear all history',
  emptyHistory: 'Empty',
  clearingHistory: 'Clearing…',
  clearTitle: 'Clear all history?',
  confirmClear: 'Clear all',
  historyCleared: 'History cleared',
  formatClearMessage,
};
