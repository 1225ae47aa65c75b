import { expect, test } from '@playwright/test';
import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const URL_PATTERN = /https?:\S+/g;

let devProcess;

/** Runs `npm run dev` in a process group of its own, as a terminal does. */
async function startDevCommand() {
  const options = ['--data-directory', test.info().outputPath('data')];
  devProcess = spawn('npm', ['run', '--silent', 'dev', '--', ...options], {
    cwd: PROJECT_DIRECTORY,
    detached: true,
  });
  const command = { url: '', stdout: '', stderr: '' };
  devProcess.stdout.on('data', (chunk) => (command.stdout += chunk));
  devProcess.stderr.on('data', (chunk) => (command.stderr += chunk));
  await once(devProcess.stdout, 'data');
  [command.url] = command.stdout.match(URL_PATTERN);
  return command;
}

/** Omits zombies, which have exited. */
function listDevProcessCommands() {
  const rows = execFileSync('ps', ['-A', '-o', 'pgid,stat,comm'], { encoding: 'utf8' }).split('\n');
  return rows
    .map((row) => row.trim().split(/\s+/))
    .filter(([groupId, state]) => Number(groupId) === devProcess.pid && !state.startsWith('Z'))
    .map(([, , command]) => path.basename(command));
}

async function stopDevCommand(signalName) {
  process.kill(-devProcess.pid, signalName);
  await expect.poll(listDevProcessCommands).toEqual([]);
}

async function exportPhotoSample(page, url, modeName) {
  await page.goto(url);
  const phone = page.frameLocator('iframe');
  await phone.getByRole('button', { name: modeName }).click();
  await phone.getByRole('button', { name: 'Large photo' }).click();
  await phone.getByRole('button', { name: 'Export' }).click();
  return phone;
}

test.describe('npm run dev', () => {
  test.afterEach(async () => {
    if (listDevProcessCommands().length > 0) {
      await stopDevCommand('SIGTERM');
    }
  });

  test('prints only the URL that shows the app', async ({ page }) => {
    const command = await startDevCommand();

    await page.goto(command.url);

    await expect(
      page.frameLocator('iframe').getByRole('button', { name: 'History' }),
    ).toBeVisible();
    expect(command.stdout.match(URL_PATTERN)).toEqual([command.url]);
  });

  test('ends every process without an error after Ctrl-C during an export', async ({ page }) => {
    const command = await startDevCommand();
    const phone = await exportPhotoSample(page, command.url, 'Photo to Video');
    await phone.getByRole('button', { name: 'Hide progress' }).waitFor();
    await expect.poll(listDevProcessCommands).toContain('ffmpeg');

    process.kill(-devProcess.pid, 'SIGINT');

    await expect.poll(listDevProcessCommands).toEqual([]);
    expect(command.stderr).toBe('');
  });

  test('keeps History after it is killed', async ({ page }) => {
    const phone = await exportPhotoSample(page, (await startDevCommand()).url, 'Sharp Photo');
    await expect(phone.getByRole('heading', { name: 'Your photo is ready' })).toBeVisible();

    await stopDevCommand('SIGKILL');

    await page.goto((await startDevCommand()).url);
    await phone.getByRole('button', { name: 'History' }).click();
    await expect(phone.getByRole('button', { name: /Sharp Photo.*Done/ })).toBeVisible();
  });
});

test('the dev entry prints one line without FFmpeg', () => {
  const result = spawnSync(process.execPath, ['--import', 'tsx', 'dev/start.ts'], {
    cwd: PROJECT_DIRECTORY,
    env: { PATH: test.info().outputPath() },
    encoding: 'utf8',
  });

  expect(result).toMatchObject({
    status: 1,
    stdout: '',
    stderr: 'ffmpeg was not found. Install FFmpeg 5.1 or later and add it to PATH.\n',
  });
});
