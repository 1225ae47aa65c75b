import { act, fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createDeferred } from '../../fakes/deferred';
import { createVideoInfo } from '../../fakes/media-fixtures';
import { launchTestApp } from '../../test-app';
import { advanceTimers, doubleTapButton, pressButton, renderApp } from '../render-app';

// Only a native build embeds the app config.
jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '2.3.4' } },
}));

let app;

beforeEach(async () => {
  app = await launchTestApp();
});

const renderSettings = () => renderApp(app, '/settings');
const getRadio = (name) => screen.getByRole('radio', { name });

async function pressRadio(name) {
  await act(async () => fireEvent.press(getRadio(name)));
}

describe('defaults', () => {
  beforeEach(renderSettings);

  it.each(['60 s', 'Best', 'Original'])('starts with %s selected', (name) => {
    expect(getRadio(name)).toBeChecked();
  });

  it.each([
    ['90 s', { defaultClipLengthS: 90 }],
    ['16 MB', { defaultQuality: 16 }],
    ['Blurred fill', { defaultFrame: 'blur' }],
  ])('keeps %s across launches', async (name, expectedSettings) => {
    await pressRadio(name);

    const { stores } = await app.relaunchApp();
    expect(stores.settings.state).toMatchObject(expectedSettings);
  });

  it('plays the selection haptic', async () => {
    await pressRadio('30 s');

    expect(app.services.haptics.playEffect).toHaveBeenCalledWith('selection');
  });

  it('reverts a selection that could not be saved, and says so', async () => {
    jest.spyOn(app.services.database, 'executeSql').mockRejectedValueOnce(new Error('disk full'));

    await pressRadio('30 s');

    expect(getRadio('60 s')).toBeChecked();
    expect(screen.getByText("That didn't work. Try again.")).toBeOnTheScreen();
  });
});

describe('target app sheet', () => {
  beforeEach(async () => {
    await renderSettings();
    await pressButton(/Posting to/);
  });

  it('checks the current target app', () => {
    expect(getRadio(/Any app/)).toBeChecked();
  });

  it('shows the choice on the row', async () => {
    await pressRadio(/Signal/);

    expect(screen.getByRole('button', { name: /Posting to/ })).toHaveTextContent(/Signal/);
  });

  it('closes for the Android back button', async () => {
    fireEvent(screen.getByText('Where is it going?'), 'requestClose');
    await advanceTimers(200);

    expect(screen.queryByText('Where is it going?')).toBeNull();
  });

  it('closes for a swipe down', async () => {
    await act(async () =>
      fireGestureHandler(getByGestureTestId('sheet-swipe'), [{ translationY: 120 }]),
    );
    await advanceTimers(0);
    await advanceTimers(200);

    expect(screen.queryByText('Where is it going?')).toBeNull();
  });
});

describe('Clear all history', () => {
  async function openConfirmation() {
    await renderSettings();
    await pressButton(/Clear all history/);
  }

  it('is disabled while History is empty', async () => {
    await renderSettings();

    expect(screen.getByRole('button', { name: /Clear all history/ })).toBeDisabled();
  });

  it('says what it deletes', async () => {
    await app.runExport('clips', createVideoInfo());

    await openConfirmation();

    expect(screen.getByText(/^This deletes 1 export and frees 184 MB\./)).toBeOnTheScreen();
  });

  it('warns that a running job stops', async () => {
    await app.startPausedExport('clips', createVideoInfo());

    await openConfirmation();

    expect(screen.getByText(/^The export in progress will stop\./)).toBeOnTheScreen();
  });

  it('deletes nothing for Keep', async () => {
    await app.runExport('clips', createVideoInfo());
    await openConfirmation();

    await pressButton('Keep');

    expect(screen.getByRole('button', { name: /Clear all history/ })).toHaveTextContent(/184 MB/);
  });

  it('deletes the files of done and running jobs', async () => {
    await app.runExport('clips', createVideoInfo());
    await app.startPausedExport('clips', createVideoInfo());
    await openConfirmation();

    await pressButton('Clear all');

    expect(app.services.fileStorage.listFilePaths()).toEqual([]);
  });

  it('shows that a slow deletion is in progress', async () => {
    await app.runExport('clips', createVideoInfo());
    await openConfirmation();
    app.services.fileStorage.deleteDirectory = () => createDeferred().promise;

    await pressButton('Clear all');

    expect(screen.getByText('Clearing…')).toBeOnTheScreen();
  });

  it('confirms with a toast', async () => {
    await app.runExport('clips', createVideoInfo());
    await openConfirmation();

    await pressButton('Clear all');

    expect(screen.getByText('History cleared')).toBeOnTheScreen();
  });
});

describe('About', () => {
  it('states that processing happens on the phone', async () => {
    await renderSettings();

    await pressButton('About');

    expect(screen.getByText(/^All processing happens on the phone\./)).toBeOnTheScreen();
  });

  it('goes back one screen after a double tap on Back', async () => {
    await renderSettings();
    await pressButton('About');

    await doubleTapButton('Back');

    expect(screen).toHavePathname('/settings');
  });

  it('shows the version of the app config', async () => {
    await renderApp(app, '/about');

    expect(screen.getByText('Version 2.3.4')).toBeOnTheScreen();
  });
});
