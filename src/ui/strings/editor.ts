import { formatDecimal, formatDuration, formatFileSize } from '../formatters';
import { common } from './common';
import { formatCount } from './plural';
import type { Frame, Quality, SizeLimitMb, TargetApp } from '../../model/export-options';
import { MS_PER_SECOND } from '../../model/units';

export const editor = {
  export: 'Export',
  exportFailed: "The export couldn't start. Try again.",
  targetAppPrefix: 'For',
  /** These leave room for the title on a narrow phone. */
  shortTargetAppNames: { ...common.targetAppNames, telegram: 'Telegram' },
  formatTargetApp: (targetApp: TargetApp) => `For ${common.targetAppNames[targetApp]}`,
  formatLowStorage: (missingBytes: number) =>
    `Not enough storage. Free up ${formatFileSize(missingBytes)} to export.`,

  preview: {
    frame: 'Frame',
    willConvert: 'Will convert to standard video',
    cannotPlay: "Can't play here. You can still trim and export.",
    formatLabel: (frame: Frame) => `Preview, ${common.frameNames[frame]}`,
  },

  trim: {
    edgeNames: { start: 'Start', end: 'End' },
    markerNames: { start: 'Trim start', end: 'Trim end', playhead: 'Playhead' },
    exactTimeHint: 'Sets the exact time',
    keptSuffix: ' kept',
    formatEdge: (edgeName: string, timecode: string) => `${edgeName} ${timecode}`,
  },

  exactTime: {
    titles: { start: 'Start at', end: 'End at' },
    submitLabels: { start: 'Set start', end: 'Set end' },
    fieldNames: { hours: 'Hours', minutes: 'Minutes', seconds: 'Seconds' },
    notANumber: 'Use numbers only.',
    formatLimits: (minTimecode: string, maxTimecode: string) =>
      `From ${minTimecode} to ${maxTimecode}`,
    formatOutOfRange: (minTimecode: string, maxTimecode: string) =>
      `Enter a time from ${minTimecode} to ${maxTimecode}.`,
    formatUsePlayhead: (timecode: string) => `Use ${timecode}`,
  },

  options: {
    clipLength: 'Clip length',
    sizeLimit: 'Size limit',
    videoLength: 'Video length',
    keepSound: 'Keep sound',
    noSound: 'No sound',
    clipHint: 'Shows this clip in the preview',
    bestQuality: 'The sharpest picture, and the largest file.',
    remux: 'Already in the right format. It will be ready in moments, with no quality lost.',
    formatClipName: (clipNumber: number) => `Clip ${clipNumber}`,
    formatClipLabel: (clipNumber: number, timecode: string) => `Clip ${clipNumber}, ${timecode}`,
    formatMaxClipLength: (targetApp: TargetApp, clipLengthS: number) =>
      `${common.targetAppNames[targetApp]} allows ${common.formatSeconds(clipLengthS)} at most`,
    /** Rounds down to 100 ms, but never to zero. */
    formatDroppedRemainder: (remainderMs: number) =>
      `The last ${formatDecimal(Math.max(1, Math.floor(remainderMs / 100)) / 10)} s is left out`,
    formatTooManyClips: (maxClipCount: number) =>
      `Too many clips for one export. The limit is ${maxClipCount}.`,
    formatTooLong: (maxDurationMs: number) =>
      `Too long for a single video. The limit is ${formatDuration(maxDurationMs)}.`,
    formatKeepDuration: (durationMs: number) => `Keep ${formatDuration(durationMs)}`,
    formatSizeLimit: (limitMb: SizeLimitMb) =>
      `Picture quality adapts to stay under ${common.formatQuality(limitMb)}.`,
    formatResolutionWarning: (maxDurationMs: number, canRaiseLimit: boolean) =>
      canRaiseLimit
        ? `This will look blurry. Trim to ${formatDuration(maxDurationMs)}, or allow a larger file.`
        : `This will look blurry. Trim to ${formatDuration(maxDurationMs)} to keep it sharp.`,
    formatUseQuality: (quality: Quality) => `Use ${common.formatQuality(quality)}`,
  },

  summary: {
    formatClipCount: (clipCount: number) => formatCount(clipCount, 'clip'),
    formatClipsDetail: (resolution: string, sizeBytes: number) =>
      `${resolution} · about ${formatFileSize(sizeBytes)}`,
    formatEstimatedSize: (sizeBytes: number) => `About ${formatFileSize(sizeBytes)}`,
    formatFullDetail: (resolution: string, sourceSizeBytes: number) =>
      `${resolution} · was ${formatFileSize(sourceSizeBytes)}`,
    formatBlurryDetail: (resolution: string) => `${resolution} · low quality`,
    formatPhotoDetail: (sourceResolution: string) => `JPEG · was ${sourceResolution}`,
    unscaledPhotoDetail: 'JPEG · full size',
    formatVideoLength: (durationS: number) => `${common.formatSeconds(durationS)} video`,
    formatPhotoVideoDetail: (resolution: string) => `${resolution} · no sound`,
    formatTrimTo: (maxDurationMs: number) => `Trim to ${formatDuration(maxDurationMs)} or less`,
    /** Rounds up, so that a fraction of a second never reads as 0:00. */
    formatExcess: (excessMs: number) =>
      `${formatDuration(Math.ceil(excessMs / MS_PER_SECOND) * MS_PER_SECOND)} too long`,
  },
};
