import { useEffect } from 'react';

import { useServices } from '../../services/services-context';
import type { EditorSession } from '../../stores/editor-session';
import { useStores } from '../../stores/stores-context';

/** Loads what the editor shows, and closes `session` on unmount, however the screen is left. */
export function useSessionLifecycle(session: EditorSession): void {
  const { appState, logError } = useServices();
  const { editor } = useStores();

  useEffect(() => {
    session.startLoadingPreviews();
    return () => {
      editor.closeSession(session.id).catch((error: unknown) => {
        logError(`closeSession failed for session (${session.id})`, error);
      });
    };
  }, [editor, logError, session]);

  // The user may leave the app to free up storage.
  useEffect(() => {
    function measureAvailableBytes(): void {
      if (appState.isInForeground()) {
        session.measureAvailableBytes().catch((error: unknown) => {
          logError(`measureAvailableBytes failed for session (${session.id})`, error);
        });
      }
    }

    measureAvailableBytes();
    const subscription = appState.addChangeListener(measureAvailableBytes);
    return () => subscription.remove();
  }, [appState, logError, session]);
}
