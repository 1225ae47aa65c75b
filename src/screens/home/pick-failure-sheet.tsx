import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useSnapshot } from 'valtio';

import { PICK_FAILURE_CONTENT } from './pick-failure-content';
import { useServices } from '../../services/services-context';
import type { PickFailure } from '../../stores/editor-store';
import { useStores } from '../../stores/stores-context';
import { Button } from '../../ui/components/button';
import { MessageSheet, SheetIcon } from '../../ui/components/message-sheet';
import { strings } from '../../ui/strings';
import { useActionRunner } from '../shared/use-action-runner';
import { useSourcePicker } from '../shared/use-source-picker';

/** Explains a failed pick and offers the action that fixes it. */
export function PickFailureSheet() {
  const { haptics, permissions } = useServices();
  const { editor } = useStores();
  const { pick } = useSnapshot(editor.state);
  const pickSource = useSourcePicker();
  const runAction = useActionRunner();

  // Outlives `pick`, so that the sheet keeps its content while it slides out.
  const [lastFailure, setLastFailure] = useState<PickFailure | null>(null);
  if (pick.status === 'failed' && pick.failure !== lastFailure) {
    setLastFailure(pick.failure);
  }

  useEffect(() => {
    if (pick.status === 'failed') {
      haptics.playEffect('error');
      AccessibilityInfo.announceForAccessibility(PICK_FAILURE_CONTENT[pick.failure].title);
    }
  }, [haptics, pick]);

  function runRecoveryAction(): void {
    if (pick.status !== 'failed') {
      return;
    }
    if (pick.failure === 'denied') {
      editor.resetPick();
      runAction(permissions.openSystemSettings());
    } else {
      pickSource(pick.mode);
    }
  }

  if (lastFailure === null) {
    return null;
  }
  const { icon, title, message, actionLabel } = PICK_FAILURE_CONTENT[lastFailure];

  return (
    <MessageSheet
      isInline
      isOpen={pick.status === 'failed'}
      onClose={() => editor.resetPick()}
      illustration={<SheetIcon icon={icon} tone="warning" />}
      title={title}
      message={message}
    >
      <Button label={actionLabel} onPress={runRecoveryAction} />
      <Button label={strings.common.close} variant="secondary" onPress={() => editor.resetPick()} />
    </MessageSheet>
  );
}
