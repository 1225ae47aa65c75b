import { screen } from '@testing-library/react-native';

import { openFailedJob } from './job-driver';
import { createVideoInfo } from '../../fakes/media-fixtures';
import { doubleTapButton, pressButton, runAndRender } from '../render-app';

describe('failed job', () => {
  it.each([
    ['unsupported_codec', "This file can't be read.", 'Pick again'],
    ['no_space', 'Not enough storage. Free up space and retry.', 'Retry'],
    ['source_missing', 'The original file is no longer available. Pick it again.', 'Pick again'],
    [
      'size_unreachable',
      "This video won't fit in that size. Trim it or choose a larger size.",
      'Change options',
    ],
    ['interrupted', 'The export stopped before it finished.', 'Retry'],
    ['encode_failed', 'Something went wrong while exporting. Try again.', 'Retry'],
  ])('explains %s and offers its fix first', async (errorCode, message, expectedAction) => {
    await openFailedJob(errorCode);

    const [firstAction] = screen.getAllByRole('button', { name: /^(?!Close)/ });
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(firstAction).toHaveAccessibleName(expectedAction);
  });

  it('plays no haptic when it is opened later', async () => {
    const { services } = await openFailedJob('interrupted');

    expect(services.haptics.playEffect).not.toHaveBeenCalled();
  });

  it('shows the storage that the job needs', async () => {
    await openFailedJob('no_space');

    expect(screen.getByLabelText('Needed: 30.4 MB')).toBeOnTheScreen();
  });

  it('measures the free storage again on return to the app', async () => {
    const { services } = await openFailedJob('no_space');

    services.fileStorage.availableBytes = 640 * 1_048_576;
    await runAndRender(() => services.appState.setIsInForeground(true));

    expect(screen.getByLabelText('Free now: 640 MB')).toBeOnTheScreen();
  });

  it('runs once more after a double tap on Retry', async () => {
    const { services } = await openFailedJob('interrupted');

    await doubleTapButton('Retry');

    expect(screen.getByRole('heading', { name: 'Your video is ready' })).toBeOnTheScreen();
    expect(services.transcoder.startedJobs).toHaveLength(2);
  });

  it('opens the editor with its selections on Change options', async () => {
    await openFailedJob('size_unreachable');

    await pressButton('Change options');

    expect(screen.getByRole('radio', { name: '16 MB' })).toBeChecked();
  });

  it('says so when Change options finds no source', async () => {
    const { services } = await openFailedJob('interrupted');
    services.fileStorage.files.clear();

    await pressButton('Change options');

    expect(
      screen.getByText("The editor couldn't open this file. Pick it again."),
    ).toBeOnTheScreen();
  });

  it('opens the editor with a new file on Pick again', async () => {
    const { services } = await openFailedJob('source_missing');
    services.mediaPicker.setNextFile(createVideoInfo());

    await pressButton('Pick again');

    expect(screen.getByRole('button', { name: 'Export' })).toBeOnTheScreen();
  });
});
