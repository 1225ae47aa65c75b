import { copyFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { TranscodeStep } from '../../modules/transcoder/contract';
import { extractThumbnail } from '../../src/jobs/thumbnails';
import type { PlannedStep } from '../../src/planner/planned-output';
import { computeCacheKey, ensureCachedFile } from '../host/cached-file';
import { SAMPLE_CACHE_DIRECTORY } from '../host/directories';
import { transcodeStep } from '../host/transcode-step';
import { createFfmpegTranscoder } from '../host/transcoder/ffmpeg-transcoder';

const SHORT_DURATION_MS = 2000;
const SHORT_FRAME_RATE = 5;

/** Writes only the first seconds of `step`, from a cache. Resolves with the cached file's path. */
export async function writeShortOutput(
  sourceUri: string,
  step: PlannedStep,
  outputUri: string,
): Promise<string> {
  const { size } = await stat(new URL(sourceUri));
  const shortStep: TranscodeStep = { ...shortenStep(step), outputUri: '', creationTimeMs: 0 };
  const fileName = computeCacheKey([size, shortStep]) + path.extname(outputUri);
  const cachedPath = await ensureCachedFile(
    path.join(SAMPLE_CACHE_DIRECTORY, 'outputs', fileName),
    (outputPath) =>
      transcodeStep(sourceUri, { ...shortStep, outputUri: pathToFileURL(outputPath).href }),
  );
  await copyFile(cachedPath, new URL(outputUri));
  return cachedPath;
}

export async function writeCachedThumbnail(cachedPath: string, outputUri: string): Promise<void> {
  const thumbnailPath = await ensureCachedFile(`${cachedPath}.thumbnail.jpg`, (outputPath) =>
    extractThumbnail(
      createFfmpegTranscoder(),
      pathToFileURL(cachedPath).href,
      pathToFileURL(outputPath).href,
    ),
  );
  await copyFile(thumbnailPath, new URL(outputUri));
}

function shortenStep(step: PlannedStep): PlannedStep {
  if (step.kind === 'image' || step.kind === 'remux') {
    return step;
  }
  const video = { ...step.video, frameRate: SHORT_FRAME_RATE };
  return step.kind === 'video'
    ? { ...step, video, endMs: Math.min(step.endMs, step.startMs + SHORT_DURATION_MS) }
    : { ...step, video, durationMs: SHORT_DURATION_MS };
}
