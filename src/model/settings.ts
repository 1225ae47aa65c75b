import type { ClipLengthS, ExportOptions, Frame, Mode, Quality, TargetApp } from './export-options';

export interface Settings {
  defaultClipLengthS: ClipLengthS;
  defaultQuality: Quality;
  defaultFrame: Frame;
  defaultTargetApp: TargetApp;
  tipDismissed: boolean;
}

export const INITIAL_SETTINGS: Settings = {
  defaultClipLengthS: 60,
  defaultQuality: 'best',
  defaultFrame: 'original',
  defaultTargetApp: 'any',
  tipDismissed: false,
};

/** Returns the selections that an editor opens with. `sourceDurationMs` is 0 for a photo. */
export function createDefaultOptions(
  settings: Settings,
  mode: Mode,
  sourceDurationMs: number,
): ExportOptions {
  return {
    mode,
    frame: settings.defaultFrame,
    targetApp: settings.defaultTargetApp,
    trimStartMs: 0,
    trimEndMs: sourceDurationMs,
    isMuted: false,
    clipLengthS: settings.defaultClipLengthS,
    quality: settings.defaultQuality,
    photoVideoS: 10,
  };
}
