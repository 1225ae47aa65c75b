import { constants, existsSync } from 'node:fs';
import { copyFile, mkdir, mkdtemp, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { createHeadlessServices } from './headless-services';
import { openSqliteDatabase } from './sqlite-database';
import { createFfmpegTranscoder } from './transcoder/ffmpeg-transcoder';
import { assertSourceExists } from './transcoder/media-source';
import type { MediaInfo, Transcoder } from '../../modules/transcoder/contract';
import { waitForAbort } from '../../src/jobs/cancellation';
import { createQueuedJob } from '../../src/jobs/draft';
import { importSource } from '../../src/jobs/import-source';
import { ExportError } from '../../src/model/export-error';
import { getSourceKind, type ExportOptions } from '../../src/model/export-options';
import type { Job } from '../../src/model/job';
import type { Output } from '../../src/model/output';
import { createDefaultOptions, INITIAL_SETTINGS } from '../../src/model/settings';
import { getOutputFileName } from '../../src/planner/output-files';
import type { Services } from '../../src/services/services';
import { createStores, type Stores } from '../../src/stores/create-stores';
import type { JobDetail } from '../../src/stores/job-detail-store';

/** An omitted option has the editor's initial value. */
export type ExportFileOptions = Pick<ExportOptions, 'mode'> & Partial<ExportOptions>;

export interface ExportFileRequest {
  inputPath: string;
  /** Created when absent. No file in it is ever replaced. */
  outputDirectory: string;
  options: ExportFileOptions;
  transcoder?: Transcoder;
  /** Cancels the export. */
  signal?: AbortSignal;
}

export interface ExportedFile extends Pick<
  Output,
  'width' | 'height' | 'durationMs' | 'sizeBytes' | 'meetsTargetApp'
> {
  path: string;
}

/**
 * Exports one file through the app's import, planner and queue, in temporary app storage, and
 * resolves with the outputs in posting order. Rejects with an error that has an `ErrorCode`, a
 * `SourceLimitError`, a `RangeError` for an impossible trim, or the reason of `signal`.
 */
export async function exportFile(request: ExportFileRequest): Promise<ExportedFile[]> {
  const { inputPath, outputDirectory, signal, transcoder = createFfmpegTranscoder() } = request;
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'clearpost-export-'));
  const database = openSqliteDatabase(':memory:');
  const loggedErrors: unknown[] = [];
  try {
    const services = createHeadlessServices({
      storageDirectory,
      transcoder,
      database,
      logError: (_message, error) => loggedErrors.push(error),
    });
    const stores = createStores(services);
    await stores.launch.launchApp();

    const job = await importJob(services, inputPath, request.options);
    assertOutputsAreAbsent(job, outputDirectory);
    const detail = await runJob(stores, job, signal);
    if (detail?.job.status !== 'done') {
      throw new ExportError(detail?.job.errorCode ?? 'encode_failed', loggedErrors.join('\n'));
    }
    return await copyOutputs(detail.outputs, outputDirectory);
  } finally {
    database.close();
    await rm(storageDirectory, { recursive: true });
  }
}

export function applyDefaultOptions(source: MediaInfo, options: ExportFileOptions): ExportOptions {
  const durationMs = source.kind === 'video' ? source.durationMs : 0;
  return { ...createDefaultOptions(INITIAL_SETTINGS, options.mode, durationMs), ...options };
}

async function importJob(
  services: Services,
  inputPath: string,
  options: ExportFileOptions,
): Promise<Job> {
  assertSourceExists(inputPath);
  // The app moves and deletes the picked file, so it gets a link in place of the original.
  const pickedUri = `${services.fileStorage.rootUri}picked`;
  await symlink(path.resolve(inputPath), fileURLToPath(pickedUri));

  const imported = await importSource(services, pickedUri, getSourceKind(options.mode));
  return createQueuedJob({ ...imported, options: applyDefaultOptions(imported.source, options) });
}

/** Reports a name conflict before the encode, instead of after it. */
function assertOutputsAreAbsent(job: Job, outputDirectory: string): void {
  for (let outputIndex = 1; outputIndex <= job.totalSteps; outputIndex += 1) {
    const outputPath = path.join(outputDirectory, getOutputFileName(job, outputIndex));
    if (existsSync(outputPath)) {
      throw new Error(`${outputPath} already exists`);
    }
  }
}

async function runJob(
  { queue, jobDetails }: Stores,
  job: Job,
  signal = new AbortController().signal,
): Promise<JobDetail | null> {
  await queue.enqueueJob(job);
  // A derived signal leaves no listener on the caller's, which may outlive many exports.
  await Promise.race([queue.waitUntilIdle(), waitForAbort(AbortSignal.any([signal]))]);
  if (signal.aborted) {
    await queue.cancelJob(job.id);
    throw signal.reason;
  }
  await jobDetails.loadJob(job.id);
  return jobDetails.state.detailsById[job.id] ?? null;
}

/** Copies all of the outputs or none. */
async function copyOutputs(
  outputs: readonly Output[],
  outputDirectory: string,
): Promise<ExportedFile[]> {
  await mkdir(outputDirectory, { recursive: true });
  const files: ExportedFile[] = [];
  try {
    for (const { fileUri, width, height, durationMs, sizeBytes, meetsTargetApp } of outputs) {
      const storedPath = fileURLToPath(fileUri);
      const outputPath = path.join(outputDirectory, path.basename(storedPath));
      await copyFile(storedPath, outputPath, constants.COPYFILE_EXCL);
      files.push({ path: outputPath, width, height, durationMs, sizeBytes, meetsTargetApp });
    }
  } catch (error) {
    await Promise.all(files.map((file) => rm(file.path)));
    throw error;
  }
  return files;
}
