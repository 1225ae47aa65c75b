import { useSnapshot } from 'valtio';

import { useOutputSharing } from './use-output-sharing';
import type { Output } from '../../model/output';
import { useServices } from '../../services/services-context';
import type { SaveResult } from '../../stores/save-store';
import { useStores } from '../../stores/stores-context';
import { showToast } from '../../ui/components/toast';
import { strings } from '../../ui/strings';
import { useActionRunner } from '../shared/use-action-runner';

export type SaveStatus = 'unsaved' | 'saving' | 'saved';

type SaveOperation = (outputs: readonly Output[]) => Promise<SaveResult>;

/** The state and the action of a button that saves `outputs`. Toasts report the result. */
export function useOutputSaving(outputs: readonly Output[]) {
  const { haptics } = useServices();
  const { save } = useStores();
  const runAction = useActionRunner();
  const shareOutputs = useOutputSharing();
  const status = getSaveStatus(outputs, useSnapshot(save.state).savingOutputIds);

  async function runSave(operation: SaveOperation, targets: readonly Output[]): Promise<void> {
    const result = await operation(targets);
    if (result.status === 'denied') {
      showToast({
        tone: 'error',
        message: strings.result.saveDenied,
        action: { label: strings.result.shareInstead, onPress: () => shareOutputs(targets) },
      });
    } else if (result.status === 'failed') {
      const saveRest = () => runAction(runSave(operation, targets.slice(result.savedCount)));
      showToast({
        tone: 'error',
        message: strings.result.formatSaveFailed(result.savedCount, targets.length),
        action: { label: strings.common.retry, onPress: saveRest },
      });
    } else if (result.savedCount > 0) {
      haptics.playEffect('success');
      showToast({ tone: 'success', message: strings.result.formatSaved(result.savedCount) });
    }
  }

  function saveOutputs(): void {
    if (status !== 'saved') {
      const unsavedOutputs = outputs.filter((output) => !output.savedToGallery);
      runAction(runSave((targets) => save.saveOutputs(targets), unsavedOutputs));
      return;
    }
    // A second copy takes a tap on the toast, so that a double tap never makes one.
    const saveAgain = () => runAction(runSave((targets) => save.saveCopies(targets), outputs));
    showToast({
      tone: 'success',
      message: strings.result.alreadySaved,
      action: { label: strings.result.saveAgain, onPress: saveAgain },
    });
  }

  return { status, saveOutputs };
}

function getSaveStatus(outputs: readonly Output[], savingOutputIds: readonly string[]): SaveStatus {
  if (outputs.some((output) => savingOutputIds.includes(output.id))) {
    return 'saving';
  }
  return outputs.every((output) => output.savedToGallery) ? 'saved' : 'unsaved';
}
