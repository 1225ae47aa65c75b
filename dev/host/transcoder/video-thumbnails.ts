import { fileURLToPath } from 'node:url';

import { runFfmpegWithColorTable } from './color-table';
import { buildInputArguments } from './ffmpeg-arguments';
import { readPackets } from './ffprobe-report';
import { buildConversionFilters, buildSelectionFilters } from './video-filters';
import type { VideoSource } from './video-source';
import type { ThumbnailRequest } from '../../../modules/transcoder/contract';
import { MS_PER_SECOND } from '../../../src/model/units';
import type { Size } from '../../../src/planner/resolution-tier';

const MAX_PROCESS_COUNT = 4;
/** Up to this time, decoding from the start is faster than a process that finds a keyframe. */
const MIN_SEEK_TIME_MS = 1000;

type Thumbnail = ThumbnailRequest['thumbnails'][number];

/** Runs one FFmpeg process per keyframe that has thumbnails, so no frame is decoded twice. */
export async function extractVideoThumbnails(
  source: VideoSource,
  size: Size,
  request: ThumbnailRequest,
): Promise<void> {
  const keyframeTimesMs = await findKeyframeTimesMs(source, request);
  const groups = [...groupByKeyframe(request, keyframeTimesMs)];

  for (let index = 0; index < groups.length; index += MAX_PROCESS_COUNT) {
    const processes = groups
      .slice(index, index + MAX_PROCESS_COUNT)
      .map(([keyframeMs, thumbnails]) =>
        runFfmpegWithColorTable(source.colorSpace, [
          ...buildInputArguments(source.path, keyframeMs),
          ...thumbnails.flatMap(({ timeMs, outputUri }) =>
            buildJpegOutputArguments(source, size, timeMs - keyframeMs, outputUri),
          ),
        ]),
      );
    await Promise.all(processes);
  }
}

/** Finds the keyframes around each thumbnail by seeking, in a time independent of the file size. */
async function findKeyframeTimesMs(
  source: VideoSource,
  { thumbnails, toleranceMs }: ThumbnailRequest,
): Promise<number[]> {
  if (thumbnails.every(({ timeMs }) => timeMs < MIN_SEEK_TIME_MS)) {
    return [0];
  }
  const seekTimesMs = [0, ...thumbnails.flatMap(({ timeMs }) => [timeMs, timeMs + toleranceMs])];
  const intervals = seekTimesMs.map(
    (timeMs) => `${(source.startTimeS + timeMs / MS_PER_SECOND).toFixed(3)}%+#1`,
  );
  const packets = await readPackets(source.path, source.videoStreamIndex, intervals.join());
  return packets
    .filter((packet) => packet.isKeyframe)
    .map((packet) => Math.max(0, Math.ceil((packet.timeS - source.startTimeS) * MS_PER_SECOND)));
}

/** Moves each thumbnail to a keyframe within the tolerance, then groups by preceding keyframe. */
function groupByKeyframe(
  { thumbnails, toleranceMs }: ThumbnailRequest,
  keyframeTimesMs: number[],
): Map<number, Thumbnail[]> {
  const groups = new Map<number, Thumbnail[]>();
  for (const thumbnail of thumbnails) {
    const getDistanceMs = (keyframeMs: number) => Math.abs(keyframeMs - thumbnail.timeMs);
    const [timeMs = thumbnail.timeMs] = keyframeTimesMs
      .filter((keyframeMs) => getDistanceMs(keyframeMs) <= toleranceMs)
      .sort((first, second) => getDistanceMs(first) - getDistanceMs(second));
    const groupMs = Math.max(0, ...keyframeTimesMs.filter((keyframeMs) => keyframeMs <= timeMs));
    groups.set(groupMs, [...(groups.get(groupMs) ?? []), { ...thumbnail, timeMs }]);
  }
  return groups;
}

function buildJpegOutputArguments(
  source: VideoSource,
  { width, height }: Size,
  offsetMs: number,
  outputUri: string,
): string[] {
  const evenSize = { width: width + (width % 2), height: height + (height % 2) };
  const filters = [
    ...buildSelectionFilters({ offsetMs, frameRate: 1, frameCount: 1 }),
    ...buildConversionFilters(source.colorSpace, evenSize),
    // JPEG is always full-range BT.601.
    'colorspace=all=bt709:space=bt470bg',
    `scale=${width}:${height}:flags=lanczos+accurate_rnd:out_range=pc`,
    'format=yuvj420p',
  ];
  return [
    ...['-map', `0:${source.videoStreamIndex}`, '-filter:v', filters.join()],
    ...['-frames:v', '1', '-q:v', '3', '-f', 'mjpeg', fileURLToPath(outputUri)],
  ];
}
