import { router } from 'expo-router';

import { getEditorHref } from './navigation';
import { useActionRunner } from './use-action-runner';
import type { Mode } from '../../model/export-options';
import { useStores } from '../../stores/stores-context';

/** Returns `pickSource`, which opens the system picker over Home and then the editor. */
export function useSourcePicker(): (mode: Mode) => void {
  const { editor } = useStores();
  const runAction = useActionRunner();

  async function pickSource(mode: Mode): Promise<void> {
    // Home shows the progress and the failures of a pick.
    if (router.canDismiss()) {
      router.dismissAll();
    }
    const session = await editor.pickSource(mode);
    if (session !== null) {
      router.push(getEditorHref(session.id));
    }
  }

  return (mode) => runAction(pickSource(mode));
}
