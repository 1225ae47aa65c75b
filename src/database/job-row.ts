import * as v from 'valibot';

import { booleanColumn } from './columns';
import { ERROR_CODES } from '../model/export-error';
import {
  CLIP_LENGTHS_S,
  FRAMES,
  MODES,
  PHOTO_VIDEO_DURATIONS_S,
  QUALITIES,
  TARGET_APPS,
} from '../model/export-options';
import type { Job } from '../model/job';
import { JOB_STATUSES } from '../model/job';
import type { SqlRow } from '../services/services';

const jobRowSchema = v.object({
  id: v.string(),
  mode: v.picklist(MODES),
  sourcePath: v.string(),
  sourceDurationMs: v.nullable(v.number()),
  sourceWidth: v.number(),
  sourceHeight: v.number(),
  sourceIsHdr: booleanColumn,
  sourceSizeBytes: v.number(),
  trimStartMs: v.number(),
  trimEndMs: v.number(),
  frame: v.picklist(FRAMES),
  clipLengthS: v.nullable(v.picklist(CLIP_LENGTHS_S)),
  quality: v.nullable(v.picklist(QUALITIES)),
  photoVideoS: v.nullable(v.picklist(PHOTO_VIDEO_DURATIONS_S)),
  targetApp: v.picklist(TARGET_APPS),
  isMuted: booleanColumn,
  status: v.picklist(JOB_STATUSES),
  progress: v.number(),
  currentStep: v.number(),
  totalSteps: v.number(),
  nextOutputIndex: v.number(),
  errorCode: v.nullable(v.picklist(ERROR_CODES)),
  createdAt: v.string(),
  finishedAt: v.nullable(v.string()),
});

export function parseJobRow(row: SqlRow, rootUri: string): Job {
  const { sourcePath, ...fields } = v.parse(jobRowSchema, row);
  return { ...fields, sourceUri: rootUri + sourcePath };
}
