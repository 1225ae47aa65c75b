import type { Scenario, ScenarioContext, Scenarios } from './scenario';
import type { JobSeed } from '../../dev/automation/seed-job';

const BLURRED_CLIPS: JobSeed = { mode: 'clips', options: { frame: 'blur' } };

async function openResult({ app }: ScenarioContext, seed: JobSeed): Promise<void> {
  const job = await app.seedJob(seed);
  await app.launchApp(`/jobs/${job.id}`);
  await app.getButton('Delete export').waitFor();
}

/** Captures the Result screen of each seed under its key. */
function createResultScenario(seedsByName: Record<string, JobSeed>): Scenario {
  return async (context) => {
    for (const [name, seed] of Object.entries(seedsByName)) {
      await openResult(context, seed);
      await context.captureScreen(name);
    }
  };
}

export const resultScenarios: Scenarios = {
  'result-clips': createResultScenario({
    'result-clips': { ...BLURRED_CLIPS, job: { nextOutputIndex: 2 } },
    'result-clips-landscape': { mode: 'clips' },
    'result-clips-square': { mode: 'clips', sample: 'square', options: { clipLengthS: 30 } },
    'result-clips-posted': { ...BLURRED_CLIPS, job: { nextOutputIndex: 5 } },
  }),

  'result-40-clips': createResultScenario({
    'result-40-clips': {
      mode: 'clips',
      sample: 'long',
      options: { clipLengthS: 30, frame: 'bars' },
      job: { nextOutputIndex: 23 },
    },
    'result-40-clips-landscape': {
      mode: 'clips',
      sample: 'long',
      options: { clipLengthS: 30 },
      job: { nextOutputIndex: 23 },
    },
  }),

  'result-single': createResultScenario({
    'result-full': { mode: 'full', sample: 'hdr', options: { frame: 'blur' } },
    'result-full-landscape': { mode: 'full', options: { quality: 16, targetApp: 'telegram' } },
    'result-1-clip': { mode: 'clips', sample: 'portrait' },
    'result-photo': { mode: 'photo' },
    'result-photo-video': { mode: 'photoVideo', options: { frame: 'blur' } },
  }),

  'result-notes': createResultScenario({
    'result-dropped-remainder': { mode: 'clips', options: { frame: 'blur', trimEndMs: 120_500 } },
    'result-over-app-limit': {
      mode: 'full',
      sample: 'long',
      options: { targetApp: 'signal', trimEndMs: 600_000 },
      outputs: [{ meetsTargetApp: false }],
    },
  }),

  'result-saving': async (context) => {
    const { app, page, captureScreen } = context;
    await openResult(context, BLURRED_CLIPS);
    await app.getButton('Dismiss tip').click();
    app.holdCalls(app.host.services.gallery, 'saveFile');
    await app.getButton('Save all').click();
    await app.getButton('Saving…').waitFor();
    await captureScreen('result-saving');

    app.releaseCalls();
    await page.getByText('4 clips saved to your gallery').waitFor();
    await captureScreen('result-saved');
  },

  'result-save-errors': async (context) => {
    const { app, captureScreen } = context;
    const { gallery, permissions } = app.host.services;
    await openResult(context, { mode: 'clips', sample: 'portrait' });
    gallery.saveFile = () => Promise.reject(new Error('gallery is full'));
    await app.getButton('Save to gallery').click();
    await app.getButton('Retry').waitFor();
    await captureScreen('result-save-failed');

    permissions.requestGalleryPermission = async () => false;
    await app.getButton('Save to gallery').click();
    await app.getButton('Share instead').waitFor();
    await captureScreen('result-save-denied');
  },

  'result-missing-file': async ({ app, page, captureScreen }) => {
    for (const seed of [BLURRED_CLIPS, { mode: 'photo' }] satisfies JobSeed[]) {
      const job = await app.seedJob(seed);
      for (const output of job.outputs.slice(0, 1)) {
        await app.host.services.fileStorage.deleteFile(output.fileUri);
      }
      await app.launchApp(`/jobs/${job.id}`);
      await page.getByText(/missing$/).waitFor();
      await captureScreen(`result-missing-${seed.mode}`);
    }
  },

  'viewer-video': async (context) => {
    const { app, page, captureScreen } = context;
    await openResult(context, BLURRED_CLIPS);
    await app.getButton(/^Play clip 4/).click();
    await page.waitForFunction(() => document.querySelector('video')?.ended);
    await captureScreen('viewer-clip');

    await page.locator('video').dispatchEvent('error', { bubbles: false });
    await page.getByText("This video can't be played here.").waitFor();
    await captureScreen('viewer-playback-failed');
  },

  'viewer-photo': async (context) => {
    const { app, page, captureScreen } = context;
    await openResult(context, { mode: 'photo' });
    await app.getButton('View photo').click();
    await page.getByAltText('Your photo').waitFor();
    await captureScreen('viewer-photo');

    await page.getByAltText('Your photo').dblclick();
    await captureScreen('viewer-photo-zoomed');
  },
};
