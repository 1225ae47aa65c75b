import { AppState } from 'react-native';

import { appState } from '../../src/services/phone/app-state';

function emitNativeStates(nativeStates) {
  const [, handleChange] = AppState.addEventListener.mock.lastCall;
  for (const nativeState of nativeStates) {
    AppState.currentState = nativeState;
    handleChange(nativeState);
  }
}

it.each([
  ['a visit to the system settings', ['inactive', 'background', 'active'], [false, true]],
  ['a system prompt', ['inactive', 'active'], []],
])('reports only the changes of isInForeground during %s on iOS', (_title, states, expected) => {
  AppState.currentState = 'active';
  const reportedValues = [];
  appState.addChangeListener(() => reportedValues.push(appState.isInForeground()));

  emitNativeStates(states);

  expect(reportedValues).toEqual(expected);
});
