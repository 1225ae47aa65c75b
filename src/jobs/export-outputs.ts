import { throwIfAborted } from './cancellation';
import { getJobOptions } from './draft';
import { getOutputDirectoryUri } from './job-files';
import { getFirstPassRange, SIZE_RETRY_RANGE } from './progress';
import type { JobContext, OutputTarget } from './transcode-outputs';
import { transcodeOutputs } from './transcode-outputs';
import { verifyOutput } from './verify-output';
import type { MediaInfo } from '../../modules/transcoder/contract';
import { ExportError } from '../model/export-error';
import type { Output } from '../model/output';
import { getOutputFileName } from '../planner/output-files';
import { planExport } from '../planner/plan-export';
import { getUserLimitBytes } from '../planner/size-limit';
import { planSizeRetry } from '../planner/size-retry';
import { meetsTargetApp } from '../planner/target-apps';
import type { Services } from '../services/services';

interface MeasuredOutput extends OutputTarget {
  measured: MediaInfo;
}

/** Plans and transcodes a job, and resolves with its verified outputs. It records nothing. */
export async function exportOutputs(context: JobContext): Promise<Output[]> {
  const { job, services } = context;
  const options = getJobOptions(job);
  const source = await context.retryAfterInterruption(() =>
    services.transcoder.probeMedia(job.sourceUri),
  );
  const plan = planExport(source, options);
  await assertFreeSpace(services, plan.requiredBytes);

  const directoryUri = getOutputDirectoryUri(services.fileStorage.rootUri, job.id);
  await services.fileStorage.createDirectory(directoryUri);
  const targets = plan.outputs.map((planned, offset) => {
    const index = offset + 1;
    return { planned, index, fileUri: directoryUri + getOutputFileName(job, index) };
  });

  await transcodeOutputs(context, targets, 'exporting', getFirstPassRange(plan.outputs));
  const firstPassOutputs = await measureOutputs(context, targets);

  const retryTargets = firstPassOutputs.filter(isOversized).map((output) => ({
    ...output,
    planned: planSizeRetry({
      source,
      options,
      plannedOutput: output.planned,
      measuredSizeBytes: output.measured.sizeBytes,
    }),
  }));
  await transcodeOutputs(context, retryTargets, 'sizeRetry', SIZE_RETRY_RANGE);
  const retriedOutputs = await measureOutputs(context, retryTargets);
  assertWithinLimit(retriedOutputs, getUserLimitBytes(options));

  const fittingOutputs = firstPassOutputs.filter((output) => !isOversized(output));
  return [...fittingOutputs, ...retriedOutputs].map((output) => createOutput(context, output));
}

async function assertFreeSpace({ fileStorage }: Services, requiredBytes: number): Promise<void> {
  const availableBytes = await fileStorage.getAvailableBytes();
  if (availableBytes < requiredBytes) {
    throw new ExportError(
      'no_space',
      `availableBytes (${availableBytes}) is less than requiredBytes (${requiredBytes})`,
    );
  }
}

async function measureOutputs(
  context: JobContext,
  targets: OutputTarget[],
): Promise<MeasuredOutput[]> {
  const outputs: MeasuredOutput[] = [];
  for (const target of targets) {
    const measured = await context.retryAfterInterruption(() =>
      verifyOutput(context.services.transcoder, target.fileUri, target.planned),
    );
    throwIfAborted(context.signal);
    outputs.push({ ...target, measured });
  }
  return outputs;
}

function isOversized({ measured, planned }: MeasuredOutput): boolean {
  return measured.sizeBytes > planned.maxSizeBytes;
}

function assertWithinLimit(outputs: MeasuredOutput[], limitBytes: number): void {
  for (const { measured } of outputs) {
    if (measured.sizeBytes > limitBytes) {
      throw new ExportError(
        'size_unreachable',
        `sizeBytes (${measured.sizeBytes}) exceeds limitBytes (${limitBytes}) after the retry`,
      );
    }
  }
}

function createOutput({ job, services }: JobContext, output: MeasuredOutput): Output {
  const { index, fileUri, measured } = output;
  return {
    id: services.createUuid(),
    jobId: job.id,
    index,
    fileUri,
    kind: measured.kind,
    durationMs: measured.kind === 'video' ? measured.durationMs : null,
    width: measured.width,
    height: measured.height,
    sizeBytes: measured.sizeBytes,
    meetsTargetApp: measured.kind === 'image' || meetsTargetApp(measured, job),
    savedToGallery: false,
  };
}
