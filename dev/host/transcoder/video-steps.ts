import { buildAudioFilters } from './audio-filters';
import { buildTagFilter, RGB_TO_BT709_FILTERS } from './color-filters';
import { BT709 } from './color-space';
import { runFfmpegWithColorTable } from './color-table';
import {
  buildAudioEncoderArguments,
  buildInputArguments,
  buildMp4OutputArguments,
  buildVideoEncoderArguments,
} from './ffmpeg-arguments';
import { runFfmpeg } from './ffmpeg-process';
import { renderCanvas } from './image-canvas';
import type { ImageSource } from './image-source';
import { buildCanvasFilters, buildConversionFilters, buildSelectionFilters } from './video-filters';
import type { VideoSource } from './video-source';
import type { RemuxStep, StillVideoStep, VideoStep } from '../../../modules/transcoder/contract';
import { MS_PER_SECOND } from '../../../src/model/units';

/** Decoding starts this early, because an audio frame depends on the frames before it. */
const PREROLL_MS = 200;

export interface StepContext {
  signal: AbortSignal;
  reportProgress: (fraction: number) => void;
}

export async function encodeVideo(
  source: VideoSource,
  step: VideoStep,
  { signal, reportProgress }: StepContext,
): Promise<void> {
  const { layout, video, audio } = step;
  const durationMs = step.endMs - step.startMs;
  const frameCount = computeFrameCount(durationMs, video.frameRate);
  const offsetMs = Math.min(step.startMs, PREROLL_MS);
  const inputArguments = buildInputArguments(source.path, step.startMs - offsetMs);

  const contentSize = { width: layout.contentWidth, height: layout.contentHeight };
  const transfer = video.shouldToneMap ? source.colorSpace.transfer : 'sdr';
  const colorSpace = { ...source.colorSpace, transfer };
  const videoFilters = [
    ...buildSelectionFilters({ offsetMs, frameRate: video.frameRate, frameCount }),
    ...buildConversionFilters(colorSpace, contentSize),
    ...buildCanvasFilters(layout),
  ];
  const videoArguments = [
    ...['-map', `0:${source.videoStreamIndex}`, '-filter:v', videoFilters.join()],
    ...buildVideoEncoderArguments(video, durationMs),
  ];
  const audioArguments = audio && [
    ...['-map', `1:${String(source.audioStreamIndex)}`],
    ...['-filter:a', buildAudioFilters(audio, offsetMs, durationMs).join()],
    ...buildAudioEncoderArguments(audio),
  ];
  // Audio has its own input. On a shared one, FFmpeg would decode all the remaining video before
  // it saw that a short audio track had ended.
  const trackArguments = audioArguments
    ? [...inputArguments, ...inputArguments, ...videoArguments, ...audioArguments]
    : [...inputArguments, ...videoArguments];

  await runFfmpegWithColorTable(colorSpace, [...trackArguments, ...buildMp4OutputArguments(step)], {
    signal,
    onFrameCount: (writtenCount) => reportProgress(writtenCount / frameCount),
  });
}

export async function encodeStillVideo(
  source: ImageSource,
  step: StillVideoStep,
  { signal, reportProgress }: StepContext,
): Promise<void> {
  const { layout, video, durationMs } = step;
  const frameCount = computeFrameCount(durationMs, video.frameRate);
  const canvas = await renderCanvas(source, layout);
  const filters = [
    ...RGB_TO_BT709_FILTERS,
    'setsar=1',
    buildTagFilter(BT709),
    `tpad=stop=${frameCount - 1}:stop_mode=clone`,
  ];

  await runFfmpeg(
    [
      ...['-f', 'rawvideo', '-pixel_format', 'rgb24', '-framerate', String(video.frameRate)],
      ...['-video_size', `${layout.canvasWidth}x${layout.canvasHeight}`, '-i', 'pipe:0'],
      ...['-filter:v', filters.join()],
      ...buildVideoEncoderArguments(video, durationMs),
      ...buildMp4OutputArguments(step),
    ],
    {
      signal,
      input: await canvas.raw().toBuffer(),
      onFrameCount: (writtenCount) => reportProgress(writtenCount / frameCount),
    },
  );
}

export async function remuxVideo(
  source: VideoSource,
  step: RemuxStep,
  { signal }: StepContext,
): Promise<void> {
  await runFfmpeg(
    [
      ...['-i', source.path, '-map', `0:${source.videoStreamIndex}`, '-map', '0:a?', '-c', 'copy'],
      ...buildMp4OutputArguments(step),
    ],
    { signal },
  );
}

function computeFrameCount(durationMs: number, frameRate: number): number {
  return Math.ceil((durationMs * frameRate) / MS_PER_SECOND);
}
