import { pathToFileURL } from 'node:url';
import * as v from 'valibot';

import { resolveBrowserUri } from './file-uris';

/** Excludes ATTACH and VACUUM INTO, which write to any path. Only the first statement runs. */
const SQL_PATTERN = /^\s*(SELECT|WITH|INSERT|UPDATE|DELETE|CREATE|ALTER|DROP|PRAGMA)\b/i;

export const sqlStatementSchema = v.object({
  sql: v.pipe(v.string(), v.regex(SQL_PATTERN)),
  parameters: v.optional(v.array(v.union([v.string(), v.number(), v.null()]))),
});

const layout = v.object({
  canvasWidth: v.number(),
  canvasHeight: v.number(),
  contentX: v.number(),
  contentY: v.number(),
  contentWidth: v.number(),
  contentHeight: v.number(),
  backgroundFill: v.picklist(['none', 'black', 'blur']),
  blurSigmaPx: v.number(),
  blurBrightness: v.number(),
});

const video = v.object({
  bitrateBps: v.number(),
  bitrateMode: v.picklist(['vbr', 'cbr']),
  frameRate: v.number(),
  keyframeIntervalS: v.number(),
  shouldToneMap: v.boolean(),
});

const audio = v.nullable(
  v.object({ bitrateBps: v.number(), channelCount: v.number(), sampleRateHz: v.number() }),
);

/** Each schema maps browser URIs to `file://` URIs, and rejects those outside `filesDirectory`. */
export function createFileSchemas(filesDirectory: string) {
  const uri = v.pipe(
    v.string(),
    v.transform((browserUri) => resolveBrowserUri(filesDirectory, browserUri)),
    v.string('uri must be inside the files directory'),
    v.transform((filePath) => pathToFileURL(filePath).href),
  );
  const output = { outputUri: uri, creationTimeMs: v.number() };
  const range = { startMs: v.number(), endMs: v.number() };
  const step = v.variant('kind', [
    v.object({ kind: v.literal('video'), ...output, ...range, layout, video, audio }),
    v.object({ kind: v.literal('stillVideo'), ...output, durationMs: v.number(), layout, video }),
    v.object({ kind: v.literal('image'), ...output, layout, jpegQuality: v.number() }),
    v.object({ kind: v.literal('remux'), ...output }),
  ]);

  return {
    uri,
    transcodeJob: v.object({ id: v.string(), sourceUri: uri, steps: v.array(step) }),
    thumbnailRequest: v.object({
      sourceUri: uri,
      maxSidePx: v.number(),
      toleranceMs: v.number(),
      thumbnails: v.array(v.object({ timeMs: v.number(), outputUri: uri })),
    }),
  };
}
