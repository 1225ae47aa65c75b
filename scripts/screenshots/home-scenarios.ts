import type { Scenarios } from './scenario';
import { strings } from '../../src/ui/strings';

const { about, common, home, root, settings } = strings;

const PICKER_FAILURES = [
  { name: 'denied', status: 'denied' },
  { name: 'no-space', status: 'noSpace' },
  { name: 'load-failed', status: 'loadFailed' },
] as const;

/** `info` replaces fields of the probed sample. */
const LIMIT_VIOLATIONS = [
  { name: 'video-too-short', mode: 'clips', sample: 'square', info: { durationMs: 400 } },
  { name: 'video-too-long', mode: 'clips', sample: 'square', info: { durationMs: 25_200_000 } },
  { name: 'video-too-large', mode: 'clips', sample: 'square', info: { width: 12_000 } },
  { name: 'photo-too-large', mode: 'photo', sample: 'photo', info: { width: 80_000 } },
] as const;

function rejectQuery(): Promise<never> {
  return Promise.reject(new Error('disk I/O error'));
}

export const homeScenarios: Scenarios = {
  home: async ({ app, page, captureScreen }) => {
    await app.launchApp();
    await captureScreen('home');

    app.holdCalls(app.host.services.mediaPicker, 'pickSample');
    await app.pickSample('clips', 'square');
    await page.getByText(home.openingTitles.video).waitFor();
    await captureScreen('home-opening');
  },

  'home-jobs': async ({ app, page, captureScreen }) => {
    app.transcoder.holdJobs();
    const clipsJob = await app.seedJob({ mode: 'clips', outcome: 'interrupted' });
    const photoJob = await app.seedJob({ mode: 'photoVideo', outcome: 'interrupted' });
    await app.launchApp();
    await app.retryJob(clipsJob);
    await app.retryJob(photoJob);
    await app.openRoute('/');
    await app.transcoder.emitProgress(2, 0.35);
    await page.getByText('Clip 2 of 4 · 1 more waiting').waitFor();
    await captureScreen('home-running');

    await app.transcoder.finishJob();
    await page.getByText(home.readyHint).waitFor();
    await app.transcoder.emitProgress(1, 0.6);
    await captureScreen('home-done-and-running');

    await app.transcoder.failJob('no_space');
    await page.getByText(strings.job.formatErrorSummary('no_space'), { exact: true }).waitFor();
    await captureScreen('home-failed');
  },

  'pick-failures': async ({ app, page, captureScreen }) => {
    async function captureFailure(name: string): Promise<void> {
      const closeButton = app.getButton(common.close);
      await closeButton.waitFor();
      await captureScreen(`pick-${name}`);
      await closeButton.click();
      await closeButton.waitFor({ state: 'hidden' });
    }

    await app.launchApp();
    await app.pickFile('clips', {
      name: 'notes.mp4',
      mimeType: 'video/mp4',
      buffer: Buffer.from('text'),
    });
    await page.getByText(common.errorMessages.unsupported_codec).waitFor();
    await captureFailure('unreadable');

    const { probeMedia } = app.transcoder;
    for (const { name, mode, sample, info } of LIMIT_VIOLATIONS) {
      app.transcoder.probeMedia = async (uri) => ({ ...(await probeMedia(uri)), ...info });
      await app.pickSample(mode, sample);
      await captureFailure(name);
    }

    for (const { name, status } of PICKER_FAILURES) {
      app.host.services.mediaPicker.pickSample = async () => ({ status });
      await app.pickSample('clips', 'square');
      await captureFailure(name);
    }
  },

  settings: async ({ app, page, captureScreen }) => {
    /** A pressed toast stays on screen past its timeout. */
    async function captureToast(name: string, message: string): Promise<void> {
      await page.getByText(message).hover();
      await page.mouse.down();
      await captureScreen(name);
      await page.mouse.up();
    }

    await app.seedJob({ mode: 'clips' });
    await app.seedJob({ mode: 'photo' });
    await app.launchApp('/settings');
    await captureScreen('settings');

    await page.getByText(settings.targetApp).click();
    await captureScreen('settings-target-app');
    await page.getByText(common.targetAppNames.telegram).click();

    await page.getByText(settings.clearHistory).click();
    await captureScreen('settings-clear-all');
    await app.getButton(settings.confirmClear).click();
    await captureToast('toast-success', settings.historyCleared);

    app.host.services.database.executeSql = rejectQuery;
    await page.getByText(common.frameNames.blur).click();
    await captureToast('toast-error', common.actionFailed);
  },

  about: async ({ app, page, captureScreen }) => {
    await app.launchApp('/about');
    await page.getByText(about.processing.title).waitFor();
    await captureScreen('about');
  },

  'not-found': async ({ app, page, captureScreen }) => {
    await app.launchApp('/unknown');
    await page.getByText(root.notFoundTitle).waitFor();
    await captureScreen('not-found');
  },

  'launch-failure': async ({ app, page, captureScreen }) => {
    app.host.services.database.executeSql = rejectQuery;
    await app.launchApp();
    await page.getByText(root.launchFailedTitle).waitFor();
    await captureScreen('launch-failure');
  },
};
