import { useCallback, useState } from 'react';
import { useSnapshot } from 'valtio';

import type { HistoryEntry } from '../../model/history-entry';
import { useServices } from '../../services/services-context';
import { useStores } from '../../stores/stores-context';
import type { DeleteJobSheetProps } from '../shared/delete-job-sheet';
import { useActionRunner } from '../shared/use-action-runner';

interface JobDeletion {
  /** Opens the confirmation sheet. Its identity is stable, so rows stay memoized. */
  requestDeletion: (entry: HistoryEntry) => void;
  /** `null` until the first request. */
  sheetProps: DeleteJobSheetProps | null;
}

export function useJobDeletion(): JobDeletion {
  const { haptics } = useServices();
  const { history, queue } = useStores();
  const { entries } = useSnapshot(history.state);
  const runAction = useActionRunner();
  const [entry, setEntry] = useState<HistoryEntry | null>(null);
  const [isOpen, setIsOpen] = useState(false);

  // A pending job can end while the sheet is open, which changes what Delete removes.
  const currentEntry = entries.find(({ job }) => job.id === entry?.job.id);
  if (currentEntry !== undefined && currentEntry !== entry && isOpen) {
    setEntry(currentEntry);
  }

  const requestDeletion = useCallback(
    (requestedEntry: HistoryEntry) => {
      haptics.playEffect('selection');
      setEntry(requestedEntry);
      setIsOpen(true);
    },
    [haptics],
  );

  return {
    requestDeletion,
    sheetProps: entry && {
      entry,
      isOpen,
      onClose: () => setIsOpen(false),
      onConfirm: () => {
        setIsOpen(false);
        runAction(queue.deleteJob(entry.job.id));
      },
    },
  };
}
