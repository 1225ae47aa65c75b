import { computeTargetAppLimitBytes } from './target-apps';
import type { ExportOptions } from '../model/export-options';
import { BYTES_PER_MB } from '../model/units';

/** Returns the limit that the user selected, or `Infinity`. No larger file is ever delivered. */
export function getUserLimitBytes({ mode, quality }: ExportOptions): number {
  return mode === 'full' && quality !== 'best' ? quality * BYTES_PER_MB : Infinity;
}

/** Returns the smaller of the user's limit and the target app's, or `Infinity`. */
export function computeMaxSizeBytes(options: ExportOptions, durationMs: number): number {
  return Math.min(getUserLimitBytes(options), computeTargetAppLimitBytes(options, durationMs));
}
