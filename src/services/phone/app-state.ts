import { AppState as NativeAppState } from 'react-native';

import type { AppState } from '../services';

export const appState: AppState = {
  // `inactive` is still the foreground: iOS reports it under a system prompt.
  isInForeground: () => NativeAppState.currentState !== 'background',
  addChangeListener: (listener) => NativeAppState.addEventListener('change', listener),
};
