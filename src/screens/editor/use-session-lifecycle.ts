import { useCallback, useEffect } from 'react';

import { useServices } from '../../services/services-context';
import type { EditorSession } from '../../stores/editor-session';
import { useStores } from '../../stores/stores-context';
import { useAppStateListener } from '../shared/use-app-state-listener';

/** Loads what the editor shows, and closes `session` on unmount, however the screen is left. */
export function useSessionLifecycle(session: EditorSession): void {
  const { logError } = useServices();
  const { editor } = useStores();

  useEffect(() => {
    session.startLoadingPreviews();
    return () => {
      editor.closeSession(session.id).catch((error: unknown) => {
        logError(`closeSession failed for session (${session.id})`, error);
      });
    };
  }, [editor, logError, session]);

  const measureAvailableBytes = useCallback(() => {
    session.measureAvailableBytes().catch((error: unknown) => {
      logError(`measureAvailableBytes failed for session (${session.id})`, error);
    });
  }, [logError, session]);

  useEffect(measureAvailableBytes, [measureAvailableBytes]);
  // The user may leave the app to free up storage.
  useAppStateListener('foreground', measureAvailableBytes);
}
