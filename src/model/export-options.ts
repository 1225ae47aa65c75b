export const MODES = ['clips', 'full', 'photo', 'photoVideo'] as const;
export const FRAMES = ['original', 'blur', 'bars'] as const;
export const CLIP_LENGTHS_S = [30, 60, 90] as const;
const SIZE_LIMITS_MB = [100, 64, 32, 16] as const;
export const QUALITIES = ['best', ...SIZE_LIMITS_MB] as const;
export const PHOTO_VIDEO_DURATIONS_S = [5, 10, 15] as const;
export const TARGET_APPS = ['any', 'whatsapp', 'signal', 'telegram'] as const;

export type Mode = (typeof MODES)[number];
export type Frame = (typeof FRAMES)[number];
export type ClipLengthS = (typeof CLIP_LENGTHS_S)[number];
export type SizeLimitMb = (typeof SIZE_LIMITS_MB)[number];
export type Quality = (typeof QUALITIES)[number];
export type PhotoVideoS = (typeof PHOTO_VIDEO_DURATIONS_S)[number];
export type TargetApp = (typeof TARGET_APPS)[number];
export type MediaKind = 'video' | 'image';

/** The editor's selections. Each mode reads the fields that apply to it and ignores the others. */
export interface ExportOptions {
  mode: Mode;
  frame: Frame;
  targetApp: TargetApp;
  trimStartMs: number;
  trimEndMs: number;
  isMuted: boolean;
  clipLengthS: ClipLengthS;
  quality: Quality;
  photoVideoS: PhotoVideoS;
}

export function getSourceKind(mode: Mode): MediaKind {
  return mode === 'clips' || mode === 'full' ? 'video' : 'image';
}

export function getKeptDurationMs(trim: { trimStartMs: number; trimEndMs: number }): number {
  return trim.trimEndMs - trim.trimStartMs;
}
