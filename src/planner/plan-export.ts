import type { TimeRange } from './clip-ranges';
import { computeClipRanges, MIN_OUTPUT_DURATION_MS } from './clip-ranges';
import { planPhoto, planPhotoVideo } from './plan-photo';
import { canRemux, planRemux } from './plan-remux';
import { planVideo } from './plan-video';
import type { PlannedOutput } from './planned-output';
import { getEffectiveClipLengthS } from './target-apps';
import type { MediaInfo } from '../../modules/transcoder/contract';
import { getSourceKind } from '../model/export-options';
import type { ExportOptions } from '../model/export-options';
import { MS_PER_SECOND } from '../model/units';

/** Writing `moov` first can make a muxer copy the whole file once. */
const REQUIRED_SPACE_FACTOR = 2;

export interface ExportPlan {
  /** In posting order. Never empty. */
  outputs: PlannedOutput[];
  estimatedSizeBytes: number;
  /** The free space that the export needs before it starts. */
  requiredBytes: number;
}

/** Plans a kept length over the limits of `findTrimViolation` too, so the editor can preview it. */
export function planExport(source: MediaInfo, options: ExportOptions): ExportPlan {
  const outputs = planOutputs(source, options);
  const estimatedSizeBytes = outputs.reduce((sum, output) => sum + output.estimatedSizeBytes, 0);
  return { outputs, estimatedSizeBytes, requiredBytes: REQUIRED_SPACE_FACTOR * estimatedSizeBytes };
}

export function getKeptRange(options: ExportOptions): TimeRange {
  return { startMs: options.trimStartMs, endMs: options.trimEndMs };
}

/** Returns the source range of each output of a video mode. */
export function computeOutputRanges(options: ExportOptions): TimeRange[] {
  const keptRange = getKeptRange(options);
  if (options.mode !== 'clips') {
    return [keptRange];
  }
  return computeClipRanges(keptRange, getEffectiveClipLengthS(options) * MS_PER_SECOND);
}

function planOutputs(source: MediaInfo, options: ExportOptions): PlannedOutput[] {
  if (source.kind !== getSourceKind(options.mode)) {
    throw new TypeError(`mode (${options.mode}) does not accept source.kind (${source.kind})`);
  }
  if (source.kind === 'image') {
    return [
      options.mode === 'photo' ? planPhoto(source, options) : planPhotoVideo(source, options),
    ];
  }

  assertValidTrim(options, source.durationMs);
  if (options.mode === 'full' && canRemux(source, options)) {
    return [planRemux(source, options)];
  }
  return computeOutputRanges(options).map((range) => planVideo(source, options, range));
}

function assertValidTrim({ trimStartMs, trimEndMs }: ExportOptions, durationMs: number): void {
  const isInsideSource = trimStartMs >= 0 && trimEndMs <= durationMs;
  if (!isInsideSource || trimEndMs - trimStartMs < MIN_OUTPUT_DURATION_MS) {
    throw new RangeError(
      `trimStartMs (${trimStartMs}) and trimEndMs (${trimEndMs}) must be at least ` +
        `${MIN_OUTPUT_DURATION_MS} ms apart, between 0 and durationMs (${durationMs})`,
    );
  }
}
