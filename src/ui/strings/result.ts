import { formatDuration, formatFileSize, formatPercent, formatResolution } from '../formatters';
import { common } from './common';
import { job } from './job';
import { formatCount } from './plural';
import type { Mode, TargetApp } from '../../model/export-options';
import type { Output } from '../../model/output';

const MAY_COMPRESS = 'The receiving app may compress again.';
const USE_HD_FOR_VIDEO = 'Turn on its HD option, or send a full video as a document.';

export const result = {
  formatClipsSummary: (durationMs: number, sizeBytes: number) =>
    `${formatDuration(durationMs)} · ${formatFileSize(sizeBytes)} · location removed`,
  formatSmallerSummary: (savedFraction: number) =>
    `${formatPercent(savedFraction)} smaller · location removed`,
  locationRemoved: 'Location removed',
  deleteExport: 'Delete export',
  size: 'Size',
  length: 'Length',
  resolution: 'Resolution',
  next: 'Next',
  fileType: 'Format',
  fileTypeNames: { video: 'MP4', image: 'JPEG' },
  original: 'Original',
  formatFileDetails: (file: Pick<Output, 'width' | 'height' | 'sizeBytes'>) =>
    `${formatFileSize(file.sizeBytes)} · ${formatResolution(file)}`,
  playVideo: 'Play video',
  viewPhoto: 'View photo',
  formatPlayClip: (index: number, durationMs: number) =>
    `Play clip ${index}, ${formatDuration(durationMs)}`,

  share: 'Share',
  shareAll: 'Share all',
  shareFailed: "The share sheet didn't open. Try again.",
  startOver: 'Start over',
  done: 'Done',
  formatShareClip: (index: number) => `Share clip ${index}`,
  formatPostClip: (index: number, clipCount: number) => `Post clip ${index} of ${clipCount}`,

  saveLabels: { unsaved: 'Save to gallery', saving: 'Saving…', saved: 'Saved' },
  saveAllLabels: { unsaved: 'Save all', saving: 'Saving…', saved: 'All saved' },
  formatSaveClipLabels: (index: number) => ({
    unsaved: `Save clip ${index} to gallery`,
    saving: `Saving clip ${index}`,
    saved: `Clip ${index} saved`,
  }),
  formatSaved: (savedCount: number) =>
    savedCount === 1
      ? 'Saved to your gallery'
      : `${formatCount(savedCount, 'clip')} saved to your gallery`,
  alreadySaved: 'Already saved to your gallery',
  saveAgain: 'Save again',
  saveDenied: "Clearpost isn't allowed to save to your gallery.",
  shareInstead: 'Share instead',
  formatSaveFailed: (savedCount: number, outputCount: number) =>
    savedCount === 0
      ? "Couldn't save. Check your free storage."
      : `Only ${savedCount} of ${outputCount} clips saved. Check your free storage.`,

  dismissTip: 'Dismiss tip',
  videoTip: { title: MAY_COMPRESS, message: USE_HD_FOR_VIDEO },
  photoTip: {
    title: MAY_COMPRESS,
    message: 'Turn on its HD option, or send the photo as a document.',
  },
  whatsappTip: { title: 'WhatsApp may compress again.', message: USE_HD_FOR_VIDEO },
  telegramTip: {
    title: 'In Telegram, choose the top quality.',
    message: 'A lower one, or an edit, compresses it.',
  },
  signalTip: {
    title: 'In Signal, send it as it is.',
    message: 'Trimming it there compresses it again.',
  },
  formatSignalDocumentTip: (maxDurationMs: number) => ({
    title: 'In Signal, send it as a document.',
    message: `Signal cuts a chat video off at ${formatDuration(maxDurationMs)}.`,
  }),

  remainderTitle: 'Under 1 second was left off the end.',
  remainderMessage: 'It was too short to be a clip.',
  formatOverLimitTitle: (targetApp: TargetApp, mode: Mode, outputCount: number) => {
    const subject = mode === 'clips' ? formatCount(outputCount, 'clip') : 'this video';
    return `${common.targetAppNames[targetApp]} may compress ${subject}.`;
  },
  overLimitMessage: "The export came out beyond that app's limits.",
  fileMissing: 'File missing',
  formatMissingClipsTitle: (clipCount: number) =>
    `${formatCount(clipCount, 'clip')} ${clipCount === 1 ? 'is' : 'are'} no longer in Clearpost.`,
  missingClipsMessage: 'Export the video again to get every clip.',
  formatAllMissingTitle: (mode: Mode, outputCount: number) =>
    outputCount === 1 ? `This ${job.outputNouns[mode]} is missing` : 'These clips are missing',
  allMissingMessage:
    "Exports aren't part of phone backups. Look for a copy in your gallery, or export again.",

  viewer: {
    position: 'Playback position',
    previousClip: 'Previous clip',
    nextClip: 'Next clip',
    photo: 'Your photo',
    playbackFailed: "This video can't be played here. You can still save or share it.",
    formatClipTitle: (index: number, clipCount: number) => `Clip ${index} of ${clipCount}`,
    formatPosition: (positionMs: number, durationMs: number) =>
      `${formatDuration(positionMs)} of ${formatDuration(durationMs)}`,
  },
};
