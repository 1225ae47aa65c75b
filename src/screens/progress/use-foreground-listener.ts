import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../services/services-context';

/** Calls `listener` each time that the user returns to the app. */
export function useForegroundListener(listener: () => void): void {
  const { appState } = useServices();
  const callListener = useEffectEvent(listener);

  useEffect(() => {
    const subscription = appState.addChangeListener(() => {
      if (appState.isInForeground()) {
        callListener();
      }
    });
    return () => subscription.remove();
  }, [appState]);
}
