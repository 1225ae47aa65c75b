import { getKeptDurationMs } from '../../model/export-options';
import type { Job } from '../../model/job';
import type { Output } from '../../model/output';
import { MS_PER_SECOND } from '../../model/units';
import { computeDroppedRemainderMs } from '../../planner/clip-ranges';
import { TARGET_APP_RULES } from '../../planner/target-apps';
import type { JobDetail } from '../../stores/job-detail-store';
import { strings } from '../../ui/strings';

/** Less would read "0% smaller". */
const MIN_SAVED_FRACTION = 0.01;

export function sumSizeBytes(outputs: readonly Output[]): number {
  return outputs.reduce((sum, output) => sum + output.sizeBytes, 0);
}

export function formatSummary({ job, outputs }: JobDetail): string {
  const sizeBytes = sumSizeBytes(outputs);
  if (outputs.length > 1) {
    const durationMs = outputs.reduce((sum, output) => sum + (output.durationMs ?? 0), 0);
    return strings.result.formatClipsSummary(durationMs, sizeBytes);
  }
  const savedFraction = 1 - sizeBytes / job.sourceSizeBytes;
  return job.mode !== 'photoVideo' && savedFraction >= MIN_SAVED_FRACTION
    ? strings.result.formatSmallerSummary(savedFraction)
    : strings.result.locationRemoved;
}

export function hasDroppedRemainder(job: Job): boolean {
  return (
    job.clipLengthS !== null &&
    computeDroppedRemainderMs(getKeptDurationMs(job), job.clipLengthS * MS_PER_SECOND) > 0
  );
}

export function selectTip({ job, outputs }: JobDetail): { title: string; message: string } {
  switch (job.targetApp) {
    case 'any':
      return job.mode === 'photo' ? strings.result.photoTip : strings.result.videoTip;
    case 'whatsapp':
      return strings.result.whatsappTip;
    case 'telegram':
      return strings.result.telegramTip;
    case 'signal': {
      const { maxChatDurationMs } = TARGET_APP_RULES.signal;
      return outputs.some((output) => (output.durationMs ?? 0) > maxChatDurationMs)
        ? strings.result.formatSignalDocumentTip(maxChatDurationMs)
        : strings.result.signalTip;
    }
  }
}
