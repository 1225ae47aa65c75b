import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { openRunningJob } from './job-driver';
import { StatusRing } from '../../../src/ui/components/status-ring';
import { createDeferred } from '../../fakes/deferred';
import { createImageInfo, createVideoInfo } from '../../fakes/media-fixtures';
import { launchTestApp } from '../../test-app';
import {
  advanceTimers,
  doubleTapButton,
  pressButton,
  renderApp,
  runAndRender,
} from '../render-app';

describe('running job', () => {
  it('shows the percent and the current clip', async () => {
    await openRunningJob();

    expect(screen.getByRole('progressbar')).toHaveTextContent('46%Clip 2 of 4');
  });

  it('fills the ring to the middle of the second of four segments', async () => {
    await openRunningJob();

    const ring = screen.getByRole('progressbar').findByType(StatusRing);
    expect(ring.props).toMatchObject({ segmentCount: 4, fraction: 0.375 });
  });

  it('shows the elapsed time and the time left', async () => {
    const { stores } = await openRunningJob();

    jest.setSystemTime(stores.activeJob.state.progress.startedAtMs + 18_000);
    await advanceTimers(1000);

    expect(screen.getByLabelText('Elapsed: 0:19')).toBeOnTheScreen();
    expect(screen.getByLabelText('Time left: 0:22')).toBeOnTheScreen();
  });

  it('announces progress once a quarter', async () => {
    const { services, jobId } = await openRunningJob();
    AccessibilityInfo.announceForAccessibility.mockClear();

    for (const fraction of [0.55, 0.6, 0.7, 0.9]) {
      const event = { jobId, step: 2, totalSteps: 4, fraction };
      await runAndRender(() => services.transcoder.events.emit('progress', event));
    }

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([['Clip 2 of 4 · 50%']]);
  });

  it('says how many exports run before a queued one', async () => {
    const app = await launchTestApp();
    await app.startPausedExport('full', createVideoInfo());
    await app.startExport('photo', createImageInfo());

    await renderApp(app, `/jobs/${await app.startExport('photo', createImageInfo())}`);

    expect(screen.getByText('Starts after 2 other exports')).toBeOnTheScreen();
  });

  it('says "Making it fit" during the size retry', async () => {
    const app = await launchTestApp();
    const { transcoder } = app.services;
    transcoder.alterOutput = (output) => ({ ...output, sizeBytes: 17_000_000 });
    const jobId = await app.startPausedExport('full', createVideoInfo(), { quality: 16 });
    await renderApp(app, `/jobs/${jobId}`);

    transcoder.pauseAtStep(1);
    await runAndRender(() => transcoder.resumeJob());

    expect(screen.getByText('Making it fit')).toBeOnTheScreen();
  });

  it('says "Starting again" after an interruption in the background', async () => {
    const { appState, transcoder } = (await openRunningJob()).services;
    appState.setIsInForeground(false);
    await runAndRender(() => transcoder.failJob('interrupted'));

    transcoder.pauseAtStep(1);
    await runAndRender(() => appState.setIsInForeground(true));

    expect(screen.getByText('Starting again')).toBeOnTheScreen();
  });
});

describe('leaving the app', () => {
  async function openWithNotificationsDenied() {
    const app = await launchTestApp();
    app.services.permissions.requestNotificationPermission.mockResolvedValueOnce(false);
    return openRunningJob(app);
  }

  it('is offered where the job runs in the background', async () => {
    await openRunningJob();

    expect(screen.getByText(/^You can leave the app/)).toBeOnTheScreen();
  });

  it('is not offered where the job cannot run in the background', async () => {
    const app = await launchTestApp();
    app.services.backgroundTask.beginTask.mockResolvedValue({ canRunInBackground: false });

    await openRunningJob(app);

    expect(screen.getByText('Keep Clearpost open.')).toBeOnTheScreen();
    expect(screen.queryByText(/can leave/)).not.toBeOnTheScreen();
  });

  it('is not promised before the system has answered', async () => {
    const app = await launchTestApp();
    app.services.backgroundTask.beginTask.mockReturnValue(createDeferred().promise);
    const jobId = await app.startExport('clips', createVideoInfo());

    await renderApp(app, `/jobs/${jobId}`);

    expect(screen.getByRole('progressbar')).toBeOnTheScreen();
    expect(screen.queryByText(/can leave/)).not.toBeOnTheScreen();
  });

  it('offers the system settings when notifications are denied', async () => {
    const { services } = await openWithNotificationsDenied();

    await pressButton('Open settings');

    expect(services.permissions.openSystemSettings).toHaveBeenCalledTimes(1);
  });

  it('drops the note once notifications are allowed in the settings', async () => {
    const { services } = await openWithNotificationsDenied();
    await pressButton('Open settings');

    await runAndRender(() => services.appState.setIsInForeground(true));

    expect(screen.queryByText('Notifications are off.')).not.toBeOnTheScreen();
  });
});

describe('job that ends in view', () => {
  it('becomes Result with a success haptic', async () => {
    const { services } = await openRunningJob();

    await runAndRender(() => services.transcoder.resumeJob());

    expect(screen.getByRole('heading', { name: '4 clips are ready' })).toBeOnTheScreen();
    expect(services.haptics.playEffect.mock.calls).toEqual([['success']]);
  });

  it('becomes the failure screen with an error haptic', async () => {
    const { services } = await openRunningJob();

    await runAndRender(() => services.transcoder.failJob('encode_failed'));

    expect(screen.getByRole('heading', { name: 'Export stopped' })).toBeOnTheScreen();
    expect(services.haptics.playEffect.mock.calls).toEqual([['error']]);
  });

  it('counts as seen', async () => {
    const { services, stores } = await openRunningJob();

    await runAndRender(() => services.transcoder.resumeJob());

    expect(stores.activeJob.state.unseenJob).toBeNull();
  });

  it('shows the cancelled state after Cancel in the notification', async () => {
    const { services } = await openRunningJob();

    await runAndRender(() => services.backgroundTask.emit('cancelRequested'));

    expect(screen.getByRole('heading', { name: 'Export cancelled' })).toBeOnTheScreen();
  });
});

describe('Cancel', () => {
  /** Holds Cancel after the job has become cancelled and before the editor opens. */
  async function pressCancelAndHold() {
    const app = await openRunningJob();
    const probe = createDeferred();
    jest.spyOn(app.services.transcoder, 'probeMedia').mockReturnValueOnce(probe.promise);
    await pressButton('Cancel');
    return { ...app, releaseCancel: () => runAndRender(() => probe.resolve(createVideoInfo())) };
  }

  it('opens the editor, also on a double tap', async () => {
    await openRunningJob();

    await doubleTapButton('Cancel');

    expect(screen.getByRole('button', { name: 'Export' })).toBeOnTheScreen();
  });

  it('stays on Progress until the editor opens', async () => {
    await pressCancelAndHold();

    expect(screen.getByRole('button', { name: 'Cancelling…' })).toBeDisabled();
  });

  it('is disabled while Cancel in the notification takes effect', async () => {
    const { services } = await openRunningJob();
    jest.spyOn(services.transcoder, 'cancelJob').mockReturnValue(createDeferred().promise);

    await runAndRender(() => services.backgroundTask.emit('cancelRequested'));

    expect(screen.getByRole('button', { name: 'Cancelling…' })).toBeDisabled();
  });

  it('opens no editor and keeps no source when the user has left meanwhile', async () => {
    const { services, releaseCancel } = await pressCancelAndHold();
    await pressButton('Hide progress');

    await releaseCancel();

    expect(screen).toHavePathname('/');
    expect(services.fileStorage.listFilePaths()).toEqual(['jobs/id-0001/thumbnail.jpg']);
  });
});
