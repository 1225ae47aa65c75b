import { act, renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '../../src/services/services-context';
import { StoresContext } from '../../src/stores/stores-context';

/** Renders the real routes for the result of `launchTestApp`. Timers are fake from here on. */
export async function renderApp({ services, stores }, initialUrl = '/') {
  renderRouter('src/app', {
    initialUrl,
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <StoresContext value={stores}>{children}</StoresContext>
      </ServicesContext>
    ),
  });
  await advanceTimers(0);
}

/** Runs the timers and promises of the next `durationMs`, and renders what they change. */
export function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}
