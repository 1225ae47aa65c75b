import { TranscoderError } from './transcoder/transcoder-error';
import { SourceLimitError } from '../../src/jobs/import-source';
import { ExportError, getErrorCode } from '../../src/model/export-error';
import { MIN_OUTPUT_DURATION_MS } from '../../src/planner/clip-ranges';
import {
  MAX_PHOTO_PIXEL_COUNT,
  MAX_SOURCE_DURATION_MS,
  MAX_VIDEO_SIDE_PX,
  type SourceViolation,
} from '../../src/planner/input-limits';
import { common } from '../../src/ui/strings/common';

const VIOLATION_DESCRIPTIONS: Record<SourceViolation, string> = {
  videoTooShort: `The video is too short: the minimum is ${MIN_OUTPUT_DURATION_MS} ms`,
  videoTooLong: `The video is too long: the maximum is ${MAX_SOURCE_DURATION_MS} ms`,
  videoTooLarge: `The video is too large: the maximum side is ${MAX_VIDEO_SIDE_PX} px`,
  photoTooLarge: `The photo is too large: the maximum is ${MAX_PHOTO_PIXEL_COUNT} pixels`,
};

/** Formats a rejection of `exportFile` for a terminal, starting with its code where it has one. */
export function describeExportFailure(error: unknown): string {
  if (error instanceof SourceLimitError) {
    return `${error.violation}: ${VIOLATION_DESCRIPTIONS[error.violation]}`;
  }
  if (error instanceof ExportError || error instanceof TranscoderError) {
    return `${error.code}: ${common.errorMessages[getErrorCode(error)]}\n${error.message.trim()}`;
  }
  return error instanceof Error ? error.message : String(error);
}
