import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (typeof executablePath !== 'string') {
    throw new Error('Chromium was not found. Add it to PATH or set CHROMIUM_PATH.');
  }
  return { executablePath, args: ['--disable-gpu', '--disable-quic'] };
}
