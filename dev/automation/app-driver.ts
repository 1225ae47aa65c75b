import type { ConsoleMessage, Locator, Page } from '@playwright/test';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ScriptedTranscoder } from './scripted-transcoder';
import { seedJob, type JobSeed, type SeededJob } from './seed-job';
import type { Mode } from '../../src/model/export-options';
import { common } from '../../src/ui/strings/common';
import { startHost, type Host } from '../host/server/start-host';
import { HOST_PATHS } from '../host-paths';
import { SAMPLES, type SampleName } from '../sample-catalog';

/** The first request waits while Metro builds the bundle. */
const BUNDLE_TIMEOUT_MS = 300_000;
const MAX_ERROR_LENGTH = 600;
const METRO_SOCKET_PATTERN = /\/(hot|message)$/;

/** One fresh install of the app: a page, and a host with a temporary data directory. */
export class AppDriver {
  /** The page's console errors, console warnings and uncaught exceptions. */
  readonly consoleProblems: string[] = [];
  private readonly heldCallResolvers: (() => void)[] = [];

  private constructor(
    readonly page: Page,
    readonly host: Host,
    readonly transcoder: ScriptedTranscoder,
    private readonly dataDirectory: string,
  ) {
    page.on('pageerror', (error) => this.consoleProblems.push(error.stack ?? error.message));
    page.on('console', (message) => {
      if (isConsoleProblem(message)) {
        this.consoleProblems.push(message.text());
      }
    });
  }

  static async start(page: Page, metroUrl: string): Promise<AppDriver> {
    // Disconnects Fast Refresh, so that saving a file does not disturb a run.
    await page.routeWebSocket(METRO_SOCKET_PATTERN, () => undefined);
    const dataDirectory = await mkdtemp(path.join(tmpdir(), 'clearpost-'));
    const transcoder = new ScriptedTranscoder();
    const host = await startHost({ port: 0, dataDirectory, metroUrl, transcoder });
    return new AppDriver(page, host, transcoder, dataDirectory);
  }

  async stop(): Promise<void> {
    await this.page.close();
    this.releaseCalls();
    await this.host.stop();
    await rm(this.dataDirectory, { recursive: true, force: true, maxRetries: 5 });
  }

  /** Starts the app at `route`. A second call kills the running app first. */
  async launchApp(route = '/'): Promise<void> {
    const [bundle] = await Promise.all([
      this.page.waitForResponse(/\.bundle\?/, { timeout: BUNDLE_TIMEOUT_MS }),
      this.page.goto(this.host.url + route, { timeout: BUNDLE_TIMEOUT_MS }),
    ]);
    if (bundle.status() >= 400) {
      throw new Error(`Bundling failed: ${(await bundle.text()).slice(0, MAX_ERROR_LENGTH)}`);
    }
    await this.page.getByRole('button').first().waitFor();
  }

  /** Opens `route` like a deep link into the running app. */
  async openRoute(route: string): Promise<void> {
    await this.page.evaluate((url) => {
      history.pushState(null, '', url);
      dispatchEvent(new PopStateEvent('popstate'));
    }, route);
  }

  async setForeground(isInForeground: boolean): Promise<void> {
    await this.page.evaluate((isHidden) => {
      Object.defineProperty(document, 'hidden', { value: isHidden, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, !isInForeground);
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Presses the card of `mode` on Home. */
  async openPicker(mode: Mode): Promise<void> {
    await this.getButton(new RegExp(`^${common.modeNames[mode]}`))
      .first()
      .click();
  }

  async pickSample(mode: Mode, name: SampleName): Promise<void> {
    await this.host.samples.getSamplePath(name);
    await this.openPicker(mode);
    await this.page.locator('dialog').getByText(SAMPLES[name].title).click();
  }

  async pickFile(mode: Mode, file: Parameters<Locator['setInputFiles']>[0]): Promise<void> {
    await this.openPicker(mode);
    await this.page.locator('dialog input').setInputFiles(file);
  }

  /** Call this before `launchApp`, which is when the app reads its History. */
  seedJob(seed: JobSeed): Promise<SeededJob> {
    return seedJob(this.host, seed);
  }

  /** Puts a seeded failed job in the queue, and stays on its screen. */
  async retryJob(job: SeededJob): Promise<void> {
    await this.openRoute(`/jobs/${job.id}`);
    await this.getButton(common.retry).click();
    await this.getButton(common.retry).waitFor({ state: 'hidden' });
  }

  /** Makes the calls of one method of a host service wait until `releaseCalls`. */
  holdCalls<Name extends string>(
    service: Record<NoInfer<Name>, (...methodArguments: never[]) => Promise<unknown>>,
    methodName: Name,
  ): void {
    const method = service[methodName].bind(service);
    const release = new Promise<void>((resolve) => this.heldCallResolvers.push(resolve));
    service[methodName] = (...methodArguments) => release.then(() => method(...methodArguments));
  }

  releaseCalls(): void {
    for (const resolve of this.heldCallResolvers.splice(0)) {
      resolve();
    }
  }
}

function isConsoleProblem(message: ConsoleMessage): boolean {
  // Chromium itself logs each request for a deleted file, which a phone does not.
  const isFileRequestLog = message.location().url.includes(HOST_PATHS.files);
  return ['error', 'warning'].includes(message.type()) && !isFileRequestLog;
}
