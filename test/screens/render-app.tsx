import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { act, renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '../../src/services/services-context';
import { StoresContext } from '../../src/stores/stores-context';
import { TRANSITION_MS } from '../../src/ui/theme';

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

/** Presses the button called `name`, then runs its action and the transition that follows. */
export async function pressButton(name) {
  await userEvent.press(screen.getByRole('button', { name }));
  await advanceTimers(0);
  await advanceTimers(TRANSITION_MS);
}

/** Starts `action`, then renders its effects and the transition that follows. */
export async function runAndRender(action) {
  await act(async () => {
    action();
  });
  await advanceTimers(0);
  await advanceTimers(2 * TRANSITION_MS);
}

/** Presses twice before the first press has had any asynchronous effect. */
export async function doubleTapButton(name) {
  const button = screen.getByRole('button', { name });
  await runAndRender(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
}
