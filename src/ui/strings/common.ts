import type { ErrorCode } from '../../model/export-error';
import type { Frame, Mode, Quality, TargetApp } from '../../model/export-options';

export const common = {
  appName: 'Clearpost',
  back: 'Back',
  close: 'Close',
  dismiss: 'Dismiss',
  cancel: 'Cancel',
  delete: 'Delete',
  keep: 'Keep',
  retry: 'Retry',
  play: 'Play',
  pause: 'Pause',
  pickAgain: 'Pick again',
  openSettings: 'Open settings',
  actionFailed: "That didn't work. Try again.",
  modeNames: {
    clips: 'Status Clips',
    full: 'One Full Video',
    photo: 'Sharp Photo',
    photoVideo: 'Photo to Video',
  } satisfies Record<Mode, string>,
  frameNames: {
    original: 'Original',
    blur: 'Blurred fill',
    bars: 'Black bars',
  } satisfies Record<Frame, string>,
  targetAppNames: {
    any: 'Any app',
    whatsapp: 'WhatsApp',
    signal: 'Signal',
    telegram: 'Telegram chat',
  } satisfies Record<TargetApp, string>,
  errorMessages: {
    unsupported_codec: "This file can't be read.",
    no_space: 'Not enough storage. Free up space and retry.',
    source_missing: 'The original file is no longer available. Pick it again.',
    size_unreachable: "This video won't fit in that size. Trim it or choose a larger size.",
    interrupted: 'The export stopped before it finished.',
    encode_failed: 'Something went wrong while exporting. Try again.',
  } satisfies Record<ErrorCode, string>,
  formatSeconds: (seconds: number) => `${seconds} s`,
  formatQuality: (quality: Quality) => (quality === 'best' ? 'Best' : `${quality} MB`),
};
