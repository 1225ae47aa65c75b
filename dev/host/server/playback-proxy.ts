import { stat } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

import type { VideoInfo, VideoStep } from '../../../modules/transcoder/contract';
import { computeFrameRate, planAudioEncoding } from '../../../src/planner/encoding';
import { computeVideoLayout } from '../../../src/planner/frame-layout';
import { computeCacheKey, ensureCachedFile } from '../cached-file';
import { transcodeStep } from '../transcode-step';
import { probeSource } from '../transcoder/media-source';

const VIDEO_BITRATE_BPS = 2_000_000;
const AUDIO_BITRATE_BPS = 128_000;

/** Resolves with `sourcePath` for H.264, and otherwise with an SDR H.264 copy for Chromium. */
export async function getPlayablePath(
  sourcePath: string,
  proxyDirectory: string,
  signal: AbortSignal,
): Promise<string> {
  const sourceUri = pathToFileURL(sourcePath).href;
  const { info } = await probeSource(sourceUri);
  if (info.kind !== 'video' || info.codec === 'h264') {
    return sourcePath;
  }

  // The key omits the path, because a source moves when its job returns to the editor.
  const { ino, size, mtimeMs } = await stat(sourcePath);
  const proxyPath = path.join(proxyDirectory, `${computeCacheKey([ino, size, mtimeMs])}.mp4`);
  return ensureCachedFile(proxyPath, (outputPath) =>
    transcodeStep(sourceUri, planProxyStep(info, outputPath), signal),
  );
}

function planProxyStep(source: VideoInfo, outputPath: string): VideoStep {
  return {
    kind: 'video',
    outputUri: pathToFileURL(outputPath).href,
    creationTimeMs: Date.now(),
    startMs: 0,
    endMs: source.durationMs,
    layout: computeVideoLayout(source, {
      frame: 'original',
      tier: 540,
      dimensionMultiple: 2,
      canUpscale: false,
    }),
    video: {
      bitrateBps: VIDEO_BITRATE_BPS,
      bitrateMode: 'vbr',
      frameRate: computeFrameRate(source),
      keyframeIntervalS: 1,
      shouldToneMap: source.isHdr,
    },
    audio: source.audio && planAudioEncoding(source.audio, AUDIO_BITRATE_BPS),
  };
}
