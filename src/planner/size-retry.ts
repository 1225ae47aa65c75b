import { planVideo } from './plan-video';
import type { PlannedOutput } from './planned-output';
import { computeSizeBytes, PAYLOAD_FRACTION } from './size-budget';
import type { MediaInfo } from '../../modules/transcoder/contract';
import type { ExportOptions } from '../model/export-options';

const MAX_RETRY_BITRATE_FACTOR = 0.9;

interface OversizedOutput {
  source: MediaInfo;
  options: ExportOptions;
  plannedOutput: PlannedOutput;
  measuredSizeBytes: number;
}

/** Plans the one further attempt at an output that exceeded its `maxSizeBytes`. */
export function planSizeRetry(oversizedOutput: OversizedOutput): PlannedOutput {
  const { source, options, plannedOutput, measuredSizeBytes } = oversizedOutput;
  const { step, maxSizeBytes } = plannedOutput;

  // A new container can be slightly larger than the source's, and a remux has no bitrate to lower.
  if (step.kind === 'remux' && source.kind === 'video') {
    return planVideo(source, options, { startMs: 0, endMs: source.durationMs });
  }
  if (step.kind !== 'video' && step.kind !== 'stillVideo') {
    throw new TypeError(`step.kind (${step.kind}) has no size retry`);
  }

  const audioBytes =
    step.kind === 'video' && step.audio !== null
      ? computeSizeBytes(step.audio.bitrateBps, step.endMs - step.startMs)
      : 0;
  const fittingFactor =
    (PAYLOAD_FRACTION * maxSizeBytes - audioBytes) / (measuredSizeBytes - audioBytes);
  const bitrateBps = Math.floor(
    step.video.bitrateBps * Math.min(MAX_RETRY_BITRATE_FACTOR, fittingFactor),
  );
  return { ...plannedOutput, step: { ...step, video: { ...step.video, bitrateBps } } };
}
