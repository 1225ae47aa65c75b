import { AppState as NativeAppState } from 'react-native';

import type { AppState } from '../services';

/** iOS reports `inactive` under a system prompt, and on its way to the background. */
function isInForeground(): boolean {
  return NativeAppState.currentState !== 'background';
}

export const appState: AppState = {
  isInForeground,
  addChangeListener(listener) {
    let wasInForeground = isInForeground();
    return NativeAppState.addEventListener('change', () => {
      if (isInForeground() !== wasInForeground) {
        wasInForeground = isInForeground();
        listener();
      }
    });
  },
};
