import type { MediaKind } from './export-options';

/** An exported file. Its properties are measured, not planned. */
export interface Output {
  id: string;
  jobId: string;
  /** 1-based posting order. */
  index: number;
  fileUri: string;
  kind: MediaKind;
  durationMs: number | null;
  width: number;
  height: number;
  sizeBytes: number;
  /** False when the file misses a constraint of the job's target app, which may then compress it. */
  meetsTargetApp: boolean;
  savedToGallery: boolean;
}
