import type {
  ImageStep,
  RemuxStep,
  StillVideoStep,
  VideoStep,
} from '../../modules/transcoder/contract';

type FileFields = 'outputUri' | 'creationTimeMs';

/** A transcode step without the fields that depend on the job. */
export type PlannedStep =
  | Omit<VideoStep, FileFields>
  | Omit<StillVideoStep, FileFields>
  | Omit<ImageStep, FileFields>
  | Omit<RemuxStep, FileFields>;

/** One output file: the step that makes it, and what is expected of it. */
export interface PlannedOutput {
  step: PlannedStep;
  width: number;
  height: number;
  /** `null` for an image. */
  durationMs: number | null;
  hasAudio: boolean;
  estimatedSizeBytes: number;
  /** `Infinity` without a size limit. */
  maxSizeBytes: number;
}
