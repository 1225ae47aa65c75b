import type { MediaInfo } from '../../../modules/transcoder/contract';
import type { ExportOptions } from '../../model/export-options';
import { getKeptDurationMs } from '../../model/export-options';
import { findTrimViolation } from '../../planner/input-limits';
import type { ExportPlan } from '../../planner/plan-export';
import { findResolutionWarning } from '../../planner/resolution-warning';
import { formatResolution } from '../../ui/formatters';
import { strings } from '../../ui/strings';

/** The two lines beside the Export button. */
export interface ExportSummary {
  status: 'ready' | 'warning' | 'blocked';
  headline: string;
  detail: string;
}

export function summarizeExport(
  source: MediaInfo,
  options: ExportOptions,
  plan: ExportPlan,
): ExportSummary {
  const { summary } = strings.editor;
  const violation = findTrimViolation(options);
  if (violation?.kind === 'tooLong' || violation?.kind === 'tooManyClips') {
    const { maxDurationMs } = violation;
    return {
      status: 'blocked',
      headline: summary.formatTrimTo(maxDurationMs),
      detail: summary.formatExcess(getKeptDurationMs(options) - maxDurationMs),
    };
  }

  const resolution = formatResolution(plan.outputs[0] ?? source);
  switch (options.mode) {
    case 'clips':
      return {
        status: 'ready',
        headline: summary.formatClipCount(plan.outputs.length),
        detail: summary.formatClipsDetail(resolution, plan.estimatedSizeBytes),
      };
    case 'full': {
      // The warning's own notice can be scrolled out of view on a short screen.
      const hasWarning = source.kind === 'video' && findResolutionWarning(source, options) !== null;
      return {
        status: hasWarning ? 'warning' : 'ready',
        headline: summary.formatEstimatedSize(plan.estimatedSizeBytes),
        detail: hasWarning
          ? summary.formatBlurryDetail(resolution)
          : summary.formatFullDetail(resolution, source.sizeBytes),
      };
    }
    case 'photo': {
      const sourceResolution = formatResolution(source);
      return {
        status: 'ready',
        headline: resolution,
        detail:
          resolution === sourceResolution
            ? summary.unscaledPhotoDetail
            : summary.formatPhotoDetail(sourceResolution),
      };
    }
    case 'photoVideo':
      return {
        status: 'ready',
        headline: summary.formatVideoLength(options.photoVideoS),
        detail: summary.formatPhotoVideoDetail(resolution),
      };
  }
}
