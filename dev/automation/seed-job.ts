import { randomUUID } from 'node:crypto';
import { copyFile } from 'node:fs/promises';
import { pathToFileURL } from 'node:url';

import { writeCachedThumbnail, writeShortOutput } from './short-output';
import type { MediaInfo } from '../../modules/transcoder/contract';
import { JobRepository } from '../../src/database/job-repository';
import { migrateDatabase } from '../../src/database/migrations';
import { createQueuedJob } from '../../src/jobs/draft';
import * as jobFiles from '../../src/jobs/job-files';
import type { ErrorCode } from '../../src/model/export-error';
import { getSourceKind, type ExportOptions, type Mode } from '../../src/model/export-options';
import type { Job } from '../../src/model/job';
import type { Output } from '../../src/model/output';
import { getOutputFileName } from '../../src/planner/output-files';
import { planExport } from '../../src/planner/plan-export';
import type { PlannedOutput } from '../../src/planner/planned-output';
import { applyDefaultOptions } from '../host/export-file';
import type { Host } from '../host/server/start-host';
import { probeSource } from '../host/transcoder/media-source';
import type { SampleName } from '../sample-catalog';

/** Later outputs repeat the files of the first ones, so 40 clips cost no more encodes than 4. */
const DISTINCT_FILE_COUNT = 4;

export interface JobSeed {
  mode: Mode;
  /** Defaults to `landscape` or `photo`. */
  sample?: SampleName;
  options?: Partial<ExportOptions>;
  /** Defaults to `done`. An error code seeds a failed job. */
  outcome?: 'done' | 'cancelled' | ErrorCode;
  /** Replaces fields of the job, such as `createdAt` or `nextOutputIndex`. */
  job?: Partial<Job>;
  /** Entry N replaces fields of output N + 1, such as `savedToGallery`. */
  outputs?: Partial<Output>[];
}

export interface SeededJob extends Job {
  outputs: Output[];
}

const sampleInfoByPath = new Map<string, MediaInfo>();

/** Stores a finished job. Its rows hold the planned figures, and its video files are short. */
export async function seedJob(host: Host, seed: JobSeed): Promise<SeededJob> {
  const { database, fileStorage } = host.services;
  const { rootUri } = fileStorage;
  const { mode, outcome = 'done' } = seed;
  const defaultSample = getSourceKind(mode) === 'video' ? 'landscape' : 'photo';
  const samplePath = await host.samples.getSamplePath(seed.sample ?? defaultSample);
  const source = await probeSample(samplePath);
  const options = applyDefaultOptions(source, { mode, ...seed.options });
  const id = randomUUID();
  const sourceUri = jobFiles.getSourceUri(rootUri, id, source.kind);
  const job = { ...createQueuedJob({ id, sourceUri, source, options }), ...seed.job };

  await migrateDatabase(database);
  const jobs = new JobRepository(database, rootUri);
  await jobs.insertJob(job);
  await jobs.markJobRunning(id);
  await fileStorage.createDirectory(jobFiles.getJobDirectoryUri(rootUri, id));
  await writeCachedThumbnail(samplePath, jobFiles.getJobThumbnailUri(rootUri, id));

  let outputs: Output[] = [];
  if (outcome === 'done') {
    const written = await writeOutputs(host, job, samplePath, planExport(source, options).outputs);
    outputs = written.map((output, offset) => ({ ...output, ...seed.outputs?.[offset] }));
    await jobs.markJobDone(id, outputs);
    await jobs.markSourceDeleted(id);
  } else if (outcome === 'cancelled') {
    await jobs.markJobCancelled(id);
    await jobs.markSourceDeleted(id);
  } else {
    await copyFile(samplePath, new URL(sourceUri));
    await jobs.markJobFailed(id, outcome);
  }
  return { ...job, ...(await jobs.findJob(id)), outputs };
}

async function probeSample(samplePath: string): Promise<MediaInfo> {
  const info =
    sampleInfoByPath.get(samplePath) ?? (await probeSource(pathToFileURL(samplePath).href)).info;
  sampleInfoByPath.set(samplePath, info);
  return info;
}

async function writeOutputs(
  { services: { fileStorage } }: Host,
  job: Job,
  samplePath: string,
  plannedOutputs: PlannedOutput[],
): Promise<Output[]> {
  const directoryUri = jobFiles.getOutputDirectoryUri(fileStorage.rootUri, job.id);
  await fileStorage.createDirectory(directoryUri);

  const outputs: Output[] = [];
  for (const [offset, planned] of plannedOutputs.entries()) {
    const index = offset + 1;
    const fileUri = directoryUri + getOutputFileName(job, index);
    const { step } = plannedOutputs[offset % DISTINCT_FILE_COUNT] ?? planned;
    const cachedPath = await writeShortOutput(pathToFileURL(samplePath).href, step, fileUri);
    await writeCachedThumbnail(cachedPath, jobFiles.getOutputThumbnailUri({ fileUri }));
    outputs.push({
      id: randomUUID(),
      jobId: job.id,
      index,
      fileUri,
      kind: step.kind === 'image' ? 'image' : 'video',
      durationMs: planned.durationMs,
      width: planned.width,
      height: planned.height,
      sizeBytes: planned.estimatedSizeBytes,
      meetsTargetApp: true,
      savedToGallery: false,
    });
  }
  return outputs;
}
