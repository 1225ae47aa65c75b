import { execFile, spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { copyFile, mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { createQuadrantImage } from './support/image-sources';
import { readFrameIndexes } from './support/pixels';
import { hashStreams, probeVideo } from './support/probes';
import { createTemporaryDirectory } from './support/temporary-files';
import { buildFrameCounter, generateVideo, STEREO_TONE } from './support/video-sources';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const POLL_INTERVAL_MS = 50;

let sourcePath;
let callerDirectory;
let temporaryDirectory;

beforeAll(async () => {
  sourcePath = await generateVideo({
    videoGraph: buildFrameCounter(),
    audioGraph: STEREO_TONE,
    durationS: 35,
  });
});

beforeEach(async () => {
  callerDirectory = createTemporaryDirectory();
  temporaryDirectory = createTemporaryDirectory();
  await copyFile(sourcePath, resolvePath('input.mp4'));
});

const resolvePath = (...segments) => path.join(callerDirectory, ...segments);
const listOutputs = () => readdirSync(resolvePath('out'));
const getFirstOutputPath = () => resolvePath('out', listOutputs()[0]);
/** Leaves out the compilation cache of tsx. */
const listTemporaryFiles = () =>
  readdirSync(temporaryDirectory).filter((name) => !name.startsWith('tsx-'));

/** Returns the command line of each process that works on the script's temporary files. */
function listChildProcesses() {
  const { stdout } = spawnSync('ps', ['-A', '-ww', '-o', 'args'], { encoding: 'utf8' });
  return stdout.split('\n').filter((commandLine) => commandLine.includes(temporaryDirectory));
}

/** Starts the script as npm does: in the project's directory, with the caller's in INIT_CWD. */
function startScript(flags, { inputName = 'input.mp4', environment = {} } = {}) {
  const scriptArguments = ['--output-directory', 'out', ...flags.split(' '), '--', inputName];
  const env = {
    ...process.env,
    INIT_CWD: callerDirectory,
    TMPDIR: temporaryDirectory,
    ...environment,
  };
  let child;
  const result = new Promise((resolve) => {
    child = execFile(
      process.execPath,
      ['--import', 'tsx', 'dev/export.ts', ...scriptArguments],
      { cwd: PROJECT_DIRECTORY, env },
      (_error, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
  });
  return { child, result };
}

const runScript = (flags, options = {}) => startScript(flags, options).result;

/** Polls, because the script prints nothing when its encode starts. */
async function waitForEncodeProcess() {
  while (!listChildProcesses().some((commandLine) => commandLine.includes('libx264'))) {
    await setTimeout(POLL_INTERVAL_MS);
  }
}

it('prints the path of each output', async () => {
  const result = await runScript('--mode clips --clip-length-s 30');

  expect(result).toEqual({
    exitCode: 0,
    stdout: `${resolvePath('out/clip-01.mp4')}\n${resolvePath('out/clip-02.mp4')}\n`,
    stderr: '',
  });
});

it('leaves no file but the outputs', async () => {
  await runScript('--mode clips --clip-length-s 30');

  expect(listOutputs()).toEqual(['clip-01.mp4', 'clip-02.mp4']);
  expect(listTemporaryFiles()).toEqual([]);
});

it('leaves the input file unchanged', async () => {
  const { exitCode } = await runScript('--mode full');

  expect(exitCode).toBe(0);
  expect((await readFile(resolvePath('input.mp4'))).equals(await readFile(sourcePath))).toBe(true);
});

it('applies the trim flags', async () => {
  await runScript('--mode full --quality 16 --trim-start-ms 2000 --trim-end-ms 3000');

  const frameIndexes = await readFrameIndexes(getFirstOutputPath());
  expect([frameIndexes[0], frameIndexes.at(-1)]).toEqual([60, 89]);
});

it('applies --frame, --target-app and --mute', async () => {
  await runScript('--mode full --trim-end-ms 1000 --frame bars --target-app telegram --mute');

  expect(await probeVideo(getFirstOutputPath())).toMatchObject({
    video: { width: 720, height: 1280 },
    audioStreams: [],
  });
});

it('applies --duration-s', async () => {
  await createQuadrantImage(200, 10).toFile(resolvePath('input.png'));

  await runScript('--mode photoVideo --duration-s 5', { inputName: 'input.png' });

  expect((await probeVideo(getFirstOutputPath())).durationS).toBe(5);
});

it.each(['video.jpg', 'VIDEO.MP4', `it's a "video".mp4`, '100%d %20 #1.mp4', '🎬.mp4', '-i.mp4'])(
  'exports a video named %s like any other',
  async (inputName) => {
    await copyFile(sourcePath, resolvePath(inputName));

    await runScript('--mode full', { inputName });

    expect(await hashStreams(getFirstOutputPath())).toBe(await hashStreams(sourcePath));
  },
);

it.each([
  ['--mute', '--mode and --output-directory are required'],
  ['--mode gif', '--mode (gif) must be one of clips, full, photo, photoVideo'],
  ['--mode full --quality 50', '--quality (50) must be one of best, 100, 64, 32, 16'],
  ['--mode full --speed 2', "Unknown option '--speed'"],
  ['--mode full --trim-end-ms 1.5', '--trim-end-ms (1.5) must be a non-negative integer'],
  ['--mode full --trim-end-ms 36000', 'between 0 and durationMs (35000)'],
  ['--mode full --trim-start-ms 5000 --trim-end-ms 4000', 'trimStartMs (5000)'],
])('exits with code 1 and explains %s', async (flags, expectedMessage) => {
  expect(await runScript(flags)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(expectedMessage),
  });
});

it('prints the error code of an unreadable file, and leaves nothing behind', async () => {
  await writeFile(resolvePath('input.mp4'), 'Not a video.');

  const result = await runScript('--mode full');

  expect(result.exitCode).toBe(1);
  expect(result.stderr).toMatch(/^unsupported_codec: This file can't be read\./);
  expect(readdirSync(callerDirectory)).toEqual(['input.mp4']);
  expect(listTemporaryFiles()).toEqual([]);
});

it('prints source_missing for a file that does not exist', async () => {
  const result = await runScript('--mode full', { inputName: 'missing.mp4' });

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringMatching(/^source_missing/) });
});

it('refuses to replace a file in the output directory', async () => {
  await mkdir(resolvePath('out'));
  await writeFile(resolvePath('out/clip-02.mp4'), 'An earlier export.');

  const result = await runScript('--mode clips --clip-length-s 30');

  expect(result).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('already exists') });
  expect(listOutputs()).toEqual(['clip-02.mp4']);
  expect(await readFile(resolvePath('out/clip-02.mp4'), 'utf8')).toBe('An earlier export.');
});

it('prints one line when FFmpeg is missing', async () => {
  const result = await runScript('--mode full', { environment: { PATH: callerDirectory } });

  expect(result).toMatchObject({
    exitCode: 1,
    stderr: 'ffmpeg was not found. Install FFmpeg 5.1 or later and add it to PATH.\n',
  });
});

it('leaves no process or file after Ctrl-C during an encode', async () => {
  const { child, result } = startScript('--mode clips --frame blur');
  await waitForEncodeProcess();

  child.kill('SIGINT');

  expect(await result).toMatchObject({ exitCode: 1, stderr: 'cancelled\n' });
  expect(listChildProcesses()).toEqual([]);
  expect(listTemporaryFiles()).toEqual([]);
  expect(readdirSync(callerDirectory)).toEqual(['input.mp4']);
});
