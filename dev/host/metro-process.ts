import getPort from 'get-port';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface, type Interface } from 'node:readline';

import { DEV_DIRECTORY } from './directories';

/** Expo CLI prints this once it accepts requests. */
const READY_MESSAGE = 'Waiting on';

export interface MetroProcess {
  url: string;
  /** Emits `line` for each bundling result and browser log. */
  output: Interface;
  /** Rejects when the process exits with a non-zero code. */
  exit: Promise<void>;
  stop: () => Promise<void>;
}

/** Starts the bundler of the dev entry on a free loopback port. */
export async function startMetro(options: { shouldWatchFiles: boolean }): Promise<MetroProcess> {
  const port = await getPort({ host: 'localhost' });
  const expoArguments = ['start', DEV_DIRECTORY, '--localhost', '--port', String(port)];
  const child = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      CI: String(!options.shouldWatchFiles),
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Skips the desktop debugger and the checks that expect dependencies in dev/package.json.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  });

  const exit = once(child, 'exit').then(() => {
    if (child.exitCode !== null && child.exitCode !== 0) {
      throw new Error(`Metro exited with code ${child.exitCode}`);
    }
  });
  const output = createInterface(child.stdout);
  const ready = new Promise<void>((resolve) => {
    output.on('line', (line) => {
      if (line.includes(READY_MESSAGE)) {
        resolve();
      }
    });
  });
  await Promise.race([ready, exit]);

  return {
    url: `http://localhost:${port}`,
    output,
    exit,
    stop: () => {
      child.kill();
      return exit;
    },
  };
}
