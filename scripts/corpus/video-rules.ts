import { requireBetween, requireEqual, requireNear, type Rule } from './rule-list';
import {
  readFfprobeReport,
  readPackets,
  type FfprobeReport,
  type FfprobeStream,
  type Packet,
} from '../../dev/host/transcoder/ffprobe-report';
import { readMp4Boxes, type Mp4Box } from '../../dev/host/transcoder/mp4-boxes';
import { getRotationDegrees } from '../../dev/host/transcoder/video-source';

const DURATION_TOLERANCE_MS = 100;
const KEYFRAME_INTERVAL_S = 5;
/** A remux measures reordered last frames that the source's header may not count. */
const REMUX_DURATION_TOLERANCE_MS = 250;
/** One pass reaches an average bitrate only roughly, and its first keyframe costs extra. */
const BITRATE_TOLERANCE_FACTOR = 1.1;
const FIRST_KEYFRAME_COST_MS = 500;

export interface ExpectedVideo {
  /** Display size, before rounding. */
  width: number;
  height: number;
  durationMs: number;
  frameRate: number;
  maxBitrateBps: number;
  hasAudio: boolean;
  /** A remux keeps the source's rotation tag, colour tags, timestamps and keyframes. */
  isRemux: boolean;
}

export async function measureVideoRules(
  filePath: string,
  expected: ExpectedVideo,
): Promise<Rule[]> {
  const report = await readFfprobeReport(filePath);
  const video = report.streams.find((stream) => stream.codec_type === 'video');
  const audio = report.streams.find((stream) => stream.codec_type === 'audio');
  if (!video) {
    return [['a video stream must exist', false]];
  }
  const packets = await readPackets(filePath, video.index);
  return [
    ...listContainerRules(report, await readMp4Boxes(filePath), expected),
    ...listPictureRules(video, expected),
    ...(expected.isRemux ? [] : listEncodingRules(video, packets, expected)),
    ...(audio ? listAudioRules(audio) : []),
  ];
}

function listContainerRules(
  { format, streams }: FfprobeReport,
  boxes: Mp4Box[],
  expected: ExpectedVideo,
): Rule[] {
  const boxTypes = boxes.map((box) => box.type).filter((type) => type !== 'free');
  const streamTypes = streams.map((stream) => stream.codec_type);
  const tagNames = [format, ...streams].flatMap(({ tags }) => Object.keys(tags));
  // An encode ends with a whole frame, so a range of whole frames is never exceeded.
  const maxDurationMs = expected.isRemux
    ? expected.durationMs + REMUX_DURATION_TOLERANCE_MS
    : Math.ceil((1000 * computeFrameCount(expected)) / expected.frameRate);
  const minDurationMs = expected.durationMs - DURATION_TOLERANCE_MS;
  return [
    requireEqual('boxes', boxTypes.join(), 'ftyp,moov,mdat'),
    requireEqual('streams', streamTypes.join(), expected.hasAudio ? 'video,audio' : 'video'),
    requireBetween('durationMs', Math.round(1000 * format.duration), minDurationMs, maxDurationMs),
    ['tags must include creation_time', tagNames.includes('creation_time')],
    ['tags must not include a location', !tagNames.some((name) => name.includes('location'))],
  ];
}

function listPictureRules(video: FfprobeStream, expected: ExpectedVideo): Rule[] {
  const isTransposed = getRotationDegrees(video) % 180 === 90;
  const maxBitrateBps =
    expected.maxBitrateBps *
    (BITRATE_TOLERANCE_FACTOR + FIRST_KEYFRAME_COST_MS / expected.durationMs);
  return [
    requireEqual('video codec', video.codec_name, 'h264'),
    requireEqual('pixel format', video.pix_fmt.replace('yuvj', 'yuv'), 'yuv420p'),
    requireEqual('pixel aspect ratio', video.sample_aspect_ratio ?? 1, 1),
    requireNear('width', isTransposed ? video.height : video.width, Math.max(2, expected.width), 1),
    requireNear(
      'height',
      isTransposed ? video.width : video.height,
      Math.max(2, expected.height),
      1,
    ),
    requireBetween('video bitrateBps', video.bit_rate ?? 0, 1, maxBitrateBps),
  ];
}

function listEncodingRules(
  video: FfprobeStream,
  packets: Packet[],
  expected: ExpectedVideo,
): Rule[] {
  const { frameRate } = expected;
  const colorTags = [
    video.color_range,
    video.color_space,
    video.color_primaries,
    video.color_transfer,
  ];
  const isFrameRateConstant = packets.every(
    ({ timeS }, frameIndex) => Math.abs(timeS - frameIndex / frameRate) < 0.001,
  );
  const areKeyframesRegular = packets.every(
    ({ isKeyframe }, frameIndex) =>
      isKeyframe === (frameIndex % (KEYFRAME_INTERVAL_S * frameRate) === 0),
  );
  return [
    requireEqual('rotation tag', getRotationDegrees(video), 0),
    requireEqual('colour tags', colorTags.join(), 'tv,bt709,bt709,bt709'),
    requireEqual('frame count', packets.length, computeFrameCount(expected)),
    [`the frame rate must be a constant ${frameRate} fps`, isFrameRateConstant],
    [`the keyframe interval must be ${KEYFRAME_INTERVAL_S} s`, areKeyframesRegular],
  ];
}

function listAudioRules(audio: FfprobeStream): Rule[] {
  return [
    requireEqual('audio codec', audio.codec_name, 'aac'),
    requireEqual('audio profile', audio.profile, 'LC'),
    requireBetween('channel count', audio.channels, 1, 2),
  ];
}

function computeFrameCount({ durationMs, frameRate }: ExpectedVideo): number {
  return Math.ceil((durationMs * frameRate) / 1000);
}
