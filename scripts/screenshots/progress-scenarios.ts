import type { ScenarioContext, Scenarios } from './scenario';
import type { JobSeed } from '../../dev/automation/seed-job';
import { ERROR_CODES } from '../../src/model/export-error';

async function startHeldJob({ app }: ScenarioContext, seed: JobSeed): Promise<void> {
  app.transcoder.holdJobs();
  const job = await app.seedJob({ ...seed, outcome: 'interrupted' });
  await app.launchApp();
  await app.retryJob(job);
}

export const progressScenarios: Scenarios = {
  'progress-running': async (context) => {
    const { app, page, captureScreen } = context;
    await startHeldJob(context, { mode: 'clips' });
    await app.transcoder.emitProgress(2, 0.36);
    await page.clock.setSystemTime(Date.now() + 18_000);
    await page.getByLabel(/^Time left: \d/).waitFor();
    await captureScreen('progress');

    app.holdCalls(app.host.services.transcoder, 'cancelJob');
    await app.getButton('Cancel').click();
    await app.getButton('Cancelling…').waitFor();
    await captureScreen('progress-cancelling');
  },

  'progress-queued': async (context) => {
    const { app, page, captureScreen } = context;
    const secondJob = await app.seedJob({ mode: 'photoVideo', outcome: 'interrupted' });
    await startHeldJob(context, { mode: 'clips' });
    await app.retryJob(secondJob);
    await page.getByText('Starts after 1 other export').waitFor();
    await captureScreen('progress-queued');
  },

  'progress-notifications-denied': async (context) => {
    const { app, captureScreen } = context;
    app.host.services.permissions.requestNotificationPermission = async () => false;
    await startHeldJob(context, { mode: 'clips', sample: 'long', options: { clipLengthS: 30 } });
    await app.transcoder.emitProgress(27, 0.5);
    await app.getButton('Open settings').waitFor();
    await captureScreen('progress-notifications-denied');
  },

  'progress-keep-open': async (context) => {
    const { app, page, captureScreen } = context;
    app.host.services.backgroundTask.beginTask = async () => ({ canRunInBackground: false });
    await startHeldJob(context, { mode: 'clips' });
    await app.transcoder.emitProgress(1, 0.6);
    await page.getByText('Keep Clearpost open.').waitFor();
    await captureScreen('progress-keep-open');

    await app.setForeground(false);
    await app.transcoder.failJob('interrupted');
    await app.setForeground(true);
    await app.transcoder.emitProgress(1, 0.1);
    await page.getByRole('progressbar').getByText('Starting again').waitFor();
    await captureScreen('progress-starting-again');
  },

  'progress-size-retry': async (context) => {
    const { app, page, captureScreen } = context;
    await startHeldJob(context, { mode: 'full', options: { quality: 16 } });
    await app.transcoder.finishJob({ sizeBytes: 17_000_000 });
    await app.transcoder.emitProgress(1, 0.3);
    await page.getByRole('progressbar').getByText('Making it fit').waitFor();
    await captureScreen('progress-size-retry');
  },

  'progress-stopped': async ({ app, page, captureScreen }) => {
    app.host.services.fileStorage.getAvailableBytes = async () => 13_000_000;
    await app.launchApp();
    for (const outcome of [...ERROR_CODES, 'cancelled'] as const) {
      const job = await app.seedJob({ mode: 'full', outcome });
      await app.openRoute(`/jobs/${job.id}`);
      await page.getByRole('heading', { name: /^Export (stopped|cancelled)$/ }).waitFor();
      await captureScreen(`stopped-${outcome.replace('_', '-')}`);
      await app.getButton('Close').click();
    }
  },

  'job-load-failed': async ({ app, page, captureScreen }) => {
    const job = await app.seedJob({ mode: 'photo' });
    await app.launchApp();
    app.host.services.fileStorage.listDirectory = () => Promise.reject(new Error('disk I/O error'));
    await app.openRoute(`/jobs/${job.id}`);
    await page.getByText("This didn't open").waitFor();
    await captureScreen('job-load-failed');
  },
};
