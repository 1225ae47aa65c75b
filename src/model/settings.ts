import type { ClipLengthS, Frame, Quality, TargetApp } from './export-options';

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
