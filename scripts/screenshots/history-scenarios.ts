import type { Scenarios } from './scenario';
import type { JobSeed } from '../../dev/automation/seed-job';
import { strings } from '../../src/ui/strings';

const { common, history } = strings;

function createJobTime(daysAgo: number, hours: number, minutes: number): { createdAt: string } {
  const date = new Date();
  date.setDate(date.getDate() - daysAgo);
  date.setHours(hours, minutes);
  return { createdAt: date.toISOString() };
}

const FINISHED_JOB_SEEDS: JobSeed[] = [
  { mode: 'full', sample: 'hdr', options: { quality: 16 }, job: createJobTime(0, 8, 12) },
  { mode: 'clips', job: createJobTime(1, 18, 5) },
  { mode: 'photo', job: createJobTime(1, 17, 52) },
  { mode: 'full', sample: 'hdr', outcome: 'no_space', job: createJobTime(1, 11, 20) },
  { mode: 'clips', sample: 'portrait', outcome: 'cancelled', job: createJobTime(1, 10, 2) },
  { mode: 'clips', sample: 'square', outcome: 'encode_failed', job: createJobTime(4, 22, 48) },
  { mode: 'photo', job: createJobTime(400, 12, 30) },
];

export const historyScenarios: Scenarios = {
  history: async ({ app, page, captureScreen }) => {
    for (const seed of FINISHED_JOB_SEEDS) {
      await app.seedJob(seed);
    }
    const outcome = 'interrupted';
    const runningJob = await app.seedJob({ mode: 'clips', outcome, job: createJobTime(0, 9, 40) });
    const queuedJob = await app.seedJob({
      mode: 'photoVideo',
      outcome,
      job: createJobTime(0, 9, 41),
    });
    app.transcoder.holdJobs();
    await app.launchApp();
    await app.retryJob(runningJob);
    await app.retryJob(queuedJob);
    await app.openRoute('/history');
    await app.transcoder.emitProgress(2, 0.35);
    await app.getButton(/Clip 2 of 4/).waitFor();
    await captureScreen('history');

    const row = app.getButton(/4 clips/);
    await row.hover({ position: { x: 300, y: 30 } });
    await page.mouse.down();
    const rowBox = await row.boundingBox();
    await page.mouse.move(180, (rowBox?.y ?? 0) + 30, { steps: 8 });
    await page.mouse.up();
    await app.getButton(common.delete).waitFor();
    await captureScreen('history-swiped');

    await app.getButton(common.delete).click();
    await captureScreen('history-delete');
    await app.getButton(common.keep).click();

    await app.getButton(history.edit).click();
    await captureScreen('history-editing');
    await app
      .getButton(/^Delete Status Clips/)
      .first()
      .click();
    await captureScreen('history-delete-running');
  },

  'history-empty': async ({ app, captureScreen }) => {
    await app.launchApp('/history');
    await captureScreen('history-empty');
  },
};
