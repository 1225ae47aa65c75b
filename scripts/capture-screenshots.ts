import { chromium } from '@playwright/test';
import { mkdir } from 'node:fs/promises';

import { parseCaptureOptions, type CaptureOptions } from './screenshots/capture-options';
import { editorScenarios } from './screenshots/editor-scenarios';
import { historyScenarios } from './screenshots/history-scenarios';
import { homeScenarios } from './screenshots/home-scenarios';
import { progressScenarios } from './screenshots/progress-scenarios';
import { resultScenarios } from './screenshots/result-scenarios';
import { runScenario } from './screenshots/run-scenario';
import { getChromiumLaunchOptions } from '../dev/automation/chromium';
import { exitUnlessFfmpegIsInstalled } from '../dev/host/ffmpeg-check';
import { startMetro } from '../dev/host/metro-process';

const SCENARIOS = [
  homeScenarios,
  historyScenarios,
  editorScenarios,
  progressScenarios,
  resultScenarios,
].flatMap((scenarios) => Object.entries(scenarios));

async function runScenarios(options: CaptureOptions, metroUrl: string): Promise<void> {
  const scenarios = SCENARIOS.filter(([name]) => options.filter.test(name));
  if (scenarios.length === 0) {
    throw new Error(`filter (${options.filter.source}) matches no scenario`);
  }

  await mkdir(options.outputDirectory, { recursive: true });
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    for (const [name, scenario] of scenarios) {
      const problems = await runScenario(name, scenario, { ...options, browser, metroUrl });
      for (const problem of new Set(problems)) {
        console.error(`Scenario ${name} failed: ${problem}`);
        process.exitCode = 1;
      }
    }
  } finally {
    await browser.close();
  }
}

async function captureScreenshots(): Promise<void> {
  const options = parseCaptureOptions();
  if (options.metroUrl !== undefined) {
    await runScenarios(options, options.metroUrl);
    return;
  }
  const metro = await startMetro({ shouldWatchFiles: false });
  await runScenarios(options, metro.url).finally(metro.stop);
}

exitUnlessFfmpegIsInstalled();
captureScreenshots().catch((error: unknown) => {
  console.error(String(error));
  process.exitCode = 1;
});
