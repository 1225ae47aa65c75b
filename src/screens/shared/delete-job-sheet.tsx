import { JobThumbnail } from './job-thumbnail';
import type { HistoryEntry } from '../../model/history-entry';
import { Button } from '../../ui/components/button';
import { MessageSheet } from '../../ui/components/message-sheet';
import { strings } from '../../ui/strings';

export interface DeleteJobSheetProps {
  entry: HistoryEntry;
  isOpen: boolean;
  /** Called for Keep and for a dismissal. */
  onClose: () => void;
  /** Called for Delete. The caller closes the sheet and deletes the job. */
  onConfirm: () => void;
}

export function DeleteJobSheet({ entry, isOpen, onClose, onConfirm }: DeleteJobSheetProps) {
  return (
    <MessageSheet
      isOpen={isOpen}
      onClose={onClose}
      illustration={<JobThumbnail jobId={entry.job.id} size={72} />}
      title={strings.deleteJobSheet.formatTitle(entry.job)}
      message={strings.deleteJobSheet.formatMessage(entry)}
    >
      <Button label={strings.common.delete} variant="danger" onPress={onConfirm} />
      <Button label={strings.common.keep} variant="secondary" onPress={onClose} />
    </MessageSheet>
  );
}
