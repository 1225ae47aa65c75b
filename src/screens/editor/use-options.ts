import { useSnapshot } from 'valtio';

import type { ExportOptions } from '../../model/export-options';
import { useServices } from '../../services/services-context';
import type { EditorSession } from '../../stores/editor-session';

interface OptionsState {
  /** A plain copy, because a worklet cannot capture a valtio snapshot. */
  options: ExportOptions;
  /** Applies a change that the user tapped, with haptic feedback. */
  selectOptions: EditorSession['updateOptions'];
}

export function useOptions(session: EditorSession): OptionsState {
  const { haptics } = useServices();

  return {
    options: { ...useSnapshot(session.state.options) },
    selectOptions: (change) => {
      haptics.playEffect('selection');
      session.updateOptions(change);
    },
  };
}
