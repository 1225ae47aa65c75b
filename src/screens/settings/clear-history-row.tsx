import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useSnapshot } from 'valtio';

import { SettingsRow } from './settings-row';
import { useStores } from '../../stores/stores-context';
import { Button } from '../../ui/components/button';
import { MessageSheet, SheetIcon } from '../../ui/components/message-sheet';
import { showToast } from '../../ui/components/toast';
import { formatFileSize } from '../../ui/formatters';
import { strings } from '../../ui/strings';
import { useActionRunner } from '../shared/use-action-runner';

export function ClearHistoryRow() {
  const { activeJob, history, queue } = useStores();
  const { jobCount, storedBytes } = useSnapshot(history.state);
  const runAction = useActionRunner();
  const [phase, setPhase] = useState<'idle' | 'confirming' | 'clearing'>('idle');
  // Set as the sheet opens, so that it does not count down to zero while the sheet slides out.
  const [message, setMessage] = useState('');

  function openSheet(): void {
    const isJobRunning = activeJob.state.runningJob !== null;
    setMessage(strings.settings.formatClearMessage({ jobCount, storedBytes }, isJobRunning));
    setPhase('confirming');
  }

  async function clearHistory(): Promise<void> {
    setPhase('clearing');
    await queue.deleteAllJobs().finally(() => setPhase('idle'));
    showToast({ tone: 'success', message: strings.settings.historyCleared });
  }

  function formatRowValue(): string {
    if (phase === 'clearing') {
      return strings.settings.clearingHistory;
    }
    return jobCount === 0 ? strings.settings.emptyHistory : formatFileSize(storedBytes);
  }

  return (
    <>
      <SettingsRow
        icon={Trash}
        label={strings.settings.clearHistory}
        value={formatRowValue()}
        isDestructive
        isDisabled={jobCount === 0 || phase === 'clearing'}
        onPress={openSheet}
      />
      <MessageSheet
        isOpen={phase === 'confirming'}
        onClose={() => setPhase('idle')}
        illustration={<SheetIcon icon={Trash} tone="danger" />}
        title={strings.settings.clearTitle}
        message={message}
      >
        <Button
          label={strings.settings.confirmClear}
          variant="danger"
          onPress={() => runAction(clearHistory())}
        />
        <Button label={strings.common.keep} variant="secondary" onPress={() => setPhase('idle')} />
      </MessageSheet>
    </>
  );
}
