import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../services/services-context';

/** Calls `listener` each time that the app enters `state`. */
export function useAppStateListener(
  state: 'foreground' | 'background',
  listener: () => void,
): void {
  const { appState } = useServices();
  const handleChange = useEffectEvent(() => {
    const currentState = appState.isInForeground() ? 'foreground' : 'background';
    if (currentState === state) {
      listener();
    }
  });

  useEffect(() => {
    const subscription = appState.addChangeListener(() => handleChange());
    return () => subscription.remove();
  }, [appState]);
}
