import { resolveColorSpace, type ColorSpace } from './color-space';
import { readFfprobeReport, type FfprobeReport, type FfprobeStream } from './ffprobe-report';
import { readMp4Boxes } from './mp4-boxes';
import type { AudioInfo, VideoInfo } from '../../../modules/transcoder/contract';
import { MS_PER_SECOND } from '../../../src/model/units';

const H264_PROFILES = ['Constrained Baseline', 'Baseline', 'Main', 'High'];

export interface VideoSource {
  kind: 'video';
  path: string;
  info: VideoInfo;
  videoStreamIndex: number;
  audioStreamIndex: number | null;
  /** Container timestamp of source time 0. */
  startTimeS: number;
  colorSpace: ColorSpace;
}

export async function probeVideoSource(path: string): Promise<VideoSource> {
  const report = await readFfprobeReport(path);
  const video = report.streams.find(
    (stream) => stream.codec_type === 'video' && !stream.disposition.attached_pic,
  );
  // ffprobe learns the pixel format from the decoder.
  if (!video?.pix_fmt) {
    throw new Error('The container has no decodable video stream');
  }
  if (await isTruncatedMp4(path, report)) {
    throw new Error('The mdat box extends past the end of the file');
  }

  // FFmpeg reports an enabled MP4 track as `default`. Some containers have no such flag.
  const audioStreams = report.streams.filter((stream) => stream.codec_type === 'audio');
  const audio = audioStreams.find((stream) => stream.disposition.default) ?? audioStreams[0];

  const colorSpace = resolveColorSpace(video);
  const pixelAspectRatio = video.sample_aspect_ratio ?? 1;
  const unrotatedWidth = Math.round(video.width * pixelAspectRatio);
  const rotationDegrees = getRotationDegrees(video);
  const isTransposed = rotationDegrees % 180 === 90;

  return {
    kind: 'video',
    path,
    videoStreamIndex: video.index,
    audioStreamIndex: audio?.index ?? null,
    startTimeS: report.format.start_time,
    colorSpace,
    info: {
      kind: 'video',
      width: isTransposed ? video.height : unrotatedWidth,
      height: isTransposed ? unrotatedWidth : video.height,
      sizeBytes: report.format.size,
      durationMs: getDurationMs([video, ...audioStreams], report),
      codec:
        video.codec_name === 'h264' && H264_PROFILES.includes(video.profile) ? 'h264' : 'other',
      bitrateBps: video.bit_rate ?? null,
      frameRate: video.avg_frame_rate ?? null,
      bitDepth: getBitDepth(video),
      isHdr: colorSpace.transfer !== 'sdr',
      rotationDegrees,
      pixelAspectRatio,
      audio: audio ? getAudioInfo(audio) : null,
      audioTrackCount: audioStreams.length,
    },
  };
}

/** With `moov` first, a truncated file probes as complete and would export as a frozen frame. */
async function isTruncatedMp4(path: string, { format }: FfprobeReport): Promise<boolean> {
  if (!format.format_name.includes('mp4')) {
    return false;
  }
  const boxes = await readMp4Boxes(path);
  return boxes.some((box) => box.type === 'mdat' && box.endOffset > format.size);
}

/** A track's duration includes its start delay. Matroska states only the container's duration. */
function getDurationMs(streams: FfprobeStream[], { format }: FfprobeReport): number {
  const durationsS = streams.map((stream) =>
    stream.duration === undefined
      ? format.duration
      : stream.start_time - format.start_time + stream.duration,
  );
  return Math.round(Math.max(...durationsS) * MS_PER_SECOND);
}

/** ffprobe reports a counter-clockwise angle from -180 to 180. */
export function getRotationDegrees(video: FfprobeStream): number {
  const angleDegrees = video.side_data_list.find((sideData) => sideData.rotation)?.rotation ?? 0;
  return (360 - Math.round(angleDegrees / 90) * 90) % 360;
}

/** A pixel format above 8 bits ends in its depth and byte order, as in `yuv420p10le`. */
function getBitDepth(video: FfprobeStream): number {
  return Number(/(\d+)[lb]e$/.exec(video.pix_fmt)?.[1] ?? 8);
}

function getAudioInfo(audio: FfprobeStream): AudioInfo {
  return {
    codec: audio.codec_name === 'aac' && audio.profile === 'LC' ? 'aacLc' : 'other',
    channelCount: audio.channels,
    sampleRateHz: audio.sample_rate,
  };
}
