import { fireEvent, screen, userEvent } from '@testing-library/react-native';
// This import installs the mock of Gesture Handler, so it precedes that library.
import 'expo-router/testing-library';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { TRACK_INSET } from '../../../src/screens/editor/trim/use-track-gesture';
import { TRANSITION_MS } from '../../../src/ui/theme';
import { videoPlayers } from '../../fakes/fake-expo-video';
import { launchTestApp } from '../../test-app';
import { advanceTimers, pressButton, renderApp, runAndRender } from '../render-app';

/** On a 300 s source, one point of the track is one second. */
const TRACK_WIDTH = 300;

/** Opens the editor over Home. `prepareServices` runs after the pick and before the render. */
export async function openEditor(mode, media, options = {}, prepareServices = () => {}) {
  const app = await launchTestApp();
  const session = await app.pickFile(mode, media);
  session.updateOptions(options);
  prepareServices(app.services);
  await renderApp(app, `/editor/${session.id}`);

  fireLayout('measured-area', { width: 358, height: 320 });
  if (media.kind === 'video') {
    fireLayout('track', { width: TRACK_WIDTH, height: 52 });
  }
  await advanceTimers(0);
  return { ...app, session, player: videoPlayers.at(-1) };
}

function fireLayout(testId, layout) {
  fireEvent(screen.getByTestId(testId), 'layout', { nativeEvent: { layout } });
}

export async function selectOption(name) {
  await userEvent.press(screen.getByRole('radio', { name }));
  await advanceTimers(TRANSITION_MS);
}

/** `fields` maps the label of each input to its text. */
export async function submitExactTime(edgeName, fields) {
  await pressButton(new RegExp(`^${edgeName} `));
  for (const [label, text] of Object.entries(fields)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await pressButton(`Set ${edgeName.toLowerCase()}`);
}

/** Drags from `fromX` to `toX`, in points from the left edge of the track, and lifts the finger. */
export function dragTrack(fromX, toX) {
  return runAndRender(() =>
    fireGestureHandler(getByGestureTestId('track-pan'), [
      { state: State.BEGAN, x: TRACK_INSET + fromX },
      { state: State.ACTIVE, translationX: 0 },
      { translationX: toX - fromX },
      { state: State.END },
    ]),
  );
}

/** Drags one point at a time, and resolves with the function that ends the gesture. */
export async function dragAndHoldTrack(fromX, toX) {
  // `fireGestureHandler` always ends its gesture.
  const { handlers } = getByGestureTestId('track-pan');
  await runAndRender(() => {
    handlers.onBegin({ x: TRACK_INSET + fromX });
    handlers.onStart({});
    for (let distance = 1; distance <= Math.abs(toX - fromX); distance += 1) {
      handlers.onUpdate({ translationX: Math.sign(toX - fromX) * distance });
    }
  });
  return () => runAndRender(() => handlers.onEnd({}));
}

export function tapTrack(x) {
  return runAndRender(() =>
    fireGestureHandler(getByGestureTestId('track-tap'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, x: TRACK_INSET + x },
      { state: State.END },
    ]),
  );
}

export function getMarker(name) {
  return screen.getByRole('adjustable', { name });
}

/** Returns the file name of each expo-image with `testId`. */
export function listImageFileNames(testId) {
  return screen
    .getAllByTestId(testId, { includeHiddenElements: true })
    .map((image) => image.props.source[0].uri.split('/').at(-1));
}

export function getTrimMs(session) {
  return [session.state.options.trimStartMs, session.state.options.trimEndMs];
}
