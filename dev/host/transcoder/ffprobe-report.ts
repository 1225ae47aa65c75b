import * as v from 'valibot';

import { runFfprobe } from './ffmpeg-process';

/** Containers with a keyframe index. FFmpeg would also read some images and text files as video. */
const CONTAINER_FORMATS = 'mov,matroska,avi';

const decimalSchema = v.pipe(v.string(), v.transform(Number));

/** Parses `30000/1001` or `64:45`. ffprobe writes an unknown ratio with a zero. */
const ratioSchema = v.pipe(
  v.string(),
  v.transform((ratio) => {
    const [numerator, denominator] = ratio.split(/[/:]/).map(Number);
    return numerator && denominator ? numerator / denominator : undefined;
  }),
);

const tagsSchema = v.optional(v.record(v.string(), v.string()), {});

const streamSchema = v.object({
  index: v.number(),
  codec_type: v.optional(v.string()),
  codec_name: v.optional(v.string()),
  profile: v.optional(v.string(), ''),
  start_time: v.optional(decimalSchema, '0'),
  duration: v.optional(decimalSchema),
  bit_rate: v.optional(decimalSchema),
  disposition: v.object({ default: v.number(), attached_pic: v.number() }),
  tags: tagsSchema,
  width: v.optional(v.number(), 0),
  height: v.optional(v.number(), 0),
  pix_fmt: v.optional(v.string(), ''),
  sample_aspect_ratio: v.optional(ratioSchema),
  avg_frame_rate: v.optional(ratioSchema),
  color_range: v.optional(v.string(), ''),
  color_space: v.optional(v.string(), ''),
  color_transfer: v.optional(v.string(), ''),
  color_primaries: v.optional(v.string(), ''),
  side_data_list: v.optional(v.array(v.object({ rotation: v.optional(v.number()) })), []),
  channels: v.optional(v.number(), 0),
  sample_rate: v.optional(decimalSchema, '0'),
});

const reportSchema = v.object({
  streams: v.array(streamSchema),
  format: v.object({
    format_name: v.string(),
    start_time: v.optional(decimalSchema, '0'),
    duration: decimalSchema,
    size: decimalSchema,
    tags: tagsSchema,
  }),
});

const packetsSchema = v.object({
  packets: v.array(v.object({ pts_time: v.optional(decimalSchema), flags: v.string() })),
});

export type FfprobeStream = v.InferOutput<typeof streamSchema>;
export type FfprobeReport = v.InferOutput<typeof reportSchema>;

export interface Packet {
  timeS: number;
  isKeyframe: boolean;
}

/** Reads the headers of a video container. Times are in seconds. */
export async function readFfprobeReport(filePath: string): Promise<FfprobeReport> {
  const report = await runFfprobe([
    ...['-format_whitelist', CONTAINER_FORMATS],
    ...['-show_format', '-show_streams', filePath],
  ]);
  return v.parse(reportSchema, report);
}

/** Lists a stream's packets in decoding order. `intervals` has the syntax of `-read_intervals`. */
export async function readPackets(
  filePath: string,
  streamIndex: number,
  intervals = '%',
): Promise<Packet[]> {
  const report = await runFfprobe([
    ...['-select_streams', String(streamIndex), '-read_intervals', intervals],
    ...['-show_entries', 'packet=pts_time,flags', filePath],
  ]);
  const { packets } = v.parse(packetsSchema, report);
  return packets.flatMap(({ pts_time: timeS, flags }) =>
    timeS === undefined ? [] : { timeS, isKeyframe: flags.includes('K') },
  );
}
