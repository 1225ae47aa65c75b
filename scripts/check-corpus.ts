import { mkdtemp, readdir, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkFile, type FileResult } from './corpus/check-file';
import { exitUnlessFfmpegIsInstalled } from '../dev/host/ffmpeg-check';
import { createInterruptSignal, getCallerDirectory } from '../dev/host/script-process';

const USAGE = `Usage: npm run check:corpus -- INPUT_DIRECTORY [OUTPUT_DIRECTORY]
The outputs are kept only when OUTPUT_DIRECTORY is given.`;

const signal = createInterruptSignal();

async function checkDirectory(inputDirectory: string, outputDirectory: string): Promise<void> {
  const counts: Record<FileResult['status'], number> = { passed: 0, failed: 0, skipped: 0 };
  for (const relativePath of (await readdir(inputDirectory, { recursive: true })).sort()) {
    const inputPath = path.join(inputDirectory, relativePath);
    if (!(await stat(inputPath)).isFile()) {
      continue;
    }
    const result = await checkFile({
      inputPath,
      outputDirectory: path.join(outputDirectory, relativePath),
      signal,
    });
    signal.throwIfAborted();
    counts[result.status] += 1;
    console.log([`${result.status}: ${relativePath}`, ...result.details].join('\n  '));
  }
  console.log(`${counts.passed} passed, ${counts.failed} failed`);
  // A directory without media proves nothing.
  process.exitCode = counts.failed === 0 && counts.passed > 0 ? 0 : 1;
}

async function checkCorpus(): Promise<void> {
  const directories = process.argv.slice(2).map((name) => path.resolve(getCallerDirectory(), name));
  const [inputDirectory, outputDirectory] = directories;
  if (inputDirectory === undefined || directories.length > 2) {
    throw new TypeError(USAGE);
  }
  exitUnlessFfmpegIsInstalled();

  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'clearpost-corpus-'));
  try {
    await checkDirectory(inputDirectory, outputDirectory ?? temporaryDirectory);
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}

checkCorpus().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
