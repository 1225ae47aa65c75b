import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Modal, Platform } from 'react-native';

import { createDeferred } from '../../fakes/deferred';
import { createImageInfo, createVideoInfo } from '../../fakes/media-fixtures';
import { launchTestApp } from '../../test-app';
import { advanceTimers, pressButton, renderApp } from '../render-app';

let app;

beforeEach(async () => {
  jest.clearAllMocks();
  app = await launchTestApp();
});

async function pickWithResult(result, cardName = 'Status Clips') {
  app.services.mediaPicker.pickMedia.mockResolvedValueOnce(result);
  await renderApp(app);
  await pressButton(cardName);
}

async function pickFile(media, cardName = 'Status Clips') {
  app.services.mediaPicker.setNextFile(media);
  await renderApp(app);
  await pressButton(cardName);
}

describe('mode cards', () => {
  it.each([
    ['Status Clips', 'video'],
    ['One Full Video', 'video'],
    ['Sharp Photo', 'image'],
    ['Photo to Video', 'image'],
  ])('%s opens the %s picker', async (cardName, kind) => {
    await pickWithResult({ status: 'cancelled' }, cardName);

    expect(app.services.mediaPicker.pickMedia).toHaveBeenCalledWith(kind);
  });

  it('plays the selection haptic', async () => {
    await pickWithResult({ status: 'cancelled' });

    expect(app.services.haptics.playEffect).toHaveBeenCalledWith('selection');
  });

  it('opens the editor for a picked file', async () => {
    await pickFile(createVideoInfo());

    expect(screen).toHavePathname('/editor/id-0001');
  });

  it('returns to Home when the picker is cancelled', async () => {
    await pickWithResult({ status: 'cancelled' });

    expect(screen.getByText('What are you posting?')).toBeOnTheScreen();
  });

  it('says that a slow file is opening', async () => {
    await pickWithResult(createDeferred().promise);

    expect(screen.getByRole('progressbar', { name: 'Opening your video' })).toBeOnTheScreen();
  });

  it.each([
    ['opening', createDeferred().promise],
    ['failed', { status: 'loadFailed' }],
  ])(
    'mounts no Modal, which would block the iOS picker, for a pick that is %s',
    async (_status, result) => {
      await pickWithResult(result);

      expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
    },
  );
});

describe('failed pick', () => {
  it.each([
    ['denied', 'Allow access to the files you pick'],
    ['noSpace', 'Not enough storage'],
    ['loadFailed', "This file couldn't be loaded"],
  ])('explains the picker status %s', async (status, expectedTitle) => {
    await pickWithResult({ status });

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('explains an unreadable file', async () => {
    await pickFile(null);

    expect(screen.getByText("This file can't be read.")).toBeOnTheScreen();
  });

  it.each([
    ['at least 1 second', createVideoInfo({ durationMs: 999 }), 'Status Clips'],
    ['up to 6 hours', createVideoInfo({ durationMs: 21_600_001 }), 'Status Clips'],
    ['up to 8,192 pixels', createVideoInfo({ width: 8193 }), 'Status Clips'],
    ['up to 250 megapixels', createImageInfo({ width: 25_001, height: 10_000 }), 'Sharp Photo'],
  ])('names the limit "%s"', async (expectedLimit, media, cardName) => {
    await pickFile(media, cardName);

    expect(screen.getByText(expectedLimit, { exact: false })).toBeOnTheScreen();
  });

  it('announces the failure', async () => {
    await pickFile(null);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "This file can't be read.",
    );
  });

  it('opens the system settings after a denial', async () => {
    await pickWithResult({ status: 'denied' });

    await pressButton('Open settings');

    expect(app.services.permissions.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('opens the same picker for Pick again', async () => {
    await pickWithResult({ status: 'loadFailed' }, 'Sharp Photo');

    await pressButton('Pick again');

    expect(app.services.mediaPicker.pickMedia.mock.calls).toEqual([['image'], ['image']]);
  });

  it.each(['Close', 'Dismiss'])('closes its sheet for %s', async (buttonName) => {
    await pickFile(null);

    await pressButton(buttonName);

    expect(screen.queryByText("This file can't be read.")).toBeNull();
  });

  it('closes its sheet for the Android back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    app.services.mediaPicker.setNextFile(null);
    await renderApp(app);
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    await pressButton('Status Clips');
    platform.restore();
    const [, handleBackPress] = addListener.mock.lastCall;

    await act(async () => handleBackPress());

    expect(screen.getByText('What are you posting?')).toBeOnTheScreen();
  });
});

describe('header', () => {
  it.each([
    ['History', '/history'],
    ['Settings', '/settings'],
  ])('opens %s', async (buttonName, expectedPathname) => {
    await renderApp(app);

    await pressButton(buttonName);

    expect(screen).toHavePathname(expectedPathname);
  });
});

describe('job strip', () => {
  let jobId;

  beforeEach(async () => {
    jobId = await app.startPausedExport('clips', createVideoInfo(), {}, 2);
    await renderApp(app);
  });

  async function finishJob() {
    app.services.transcoder.resumeJob();
    await advanceTimers(100);
  }

  it('shows the percentage and the step', () => {
    expect(screen.getByRole('button', { name: /Clip 2 of 4/ })).toHaveTextContent(/46%/);
  });

  it('counts the queued jobs', async () => {
    await act(() => app.startExport('photo', createImageInfo()));

    expect(screen.getByText('Clip 2 of 4 · 1 more waiting')).toBeOnTheScreen();
  });

  it('opens the running job', async () => {
    await pressButton(/Clip 2 of 4/);

    expect(screen).toHavePathname(`/jobs/${jobId}`);
  });

  it('cancels the job', async () => {
    await pressButton('Cancel');

    expect((await app.loadJob(jobId)).job.status).toBe('cancelled');
  });

  it('disables Cancel while the job is cancelling', async () => {
    jest.spyOn(app.services.transcoder, 'cancelJob').mockReturnValue(createDeferred().promise);

    await pressButton('Cancel');

    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
  });

  it('links to the result of a done job', async () => {
    await finishJob();

    await pressButton(/4 clips are ready/);

    expect(screen).toHavePathname(`/jobs/${jobId}`);
  });

  it('announces a done job', async () => {
    await finishJob();

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['4 clips are ready']]);
  });

  it('links to the error of a failed job', async () => {
    await act(() => app.services.transcoder.failJob('no_space'));
    await advanceTimers(0);

    await pressButton(/Not enough storage/);

    expect(screen).toHavePathname(`/jobs/${jobId}`);
  });

  it('is gone after the user has seen the result', async () => {
    await finishJob();
    await pressButton(/4 clips are ready/);

    await pressButton('Close');

    expect(screen.queryByText('4 clips are ready')).toBeNull();
  });

  it('is gone after Dismiss', async () => {
    await finishJob();

    await pressButton('Dismiss');

    expect(screen.queryByText('4 clips are ready')).toBeNull();
  });
});
