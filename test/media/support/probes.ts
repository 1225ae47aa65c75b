import { runFfmpeg } from '../../../dev/host/transcoder/ffmpeg-process';
import { readFfprobeReport } from '../../../dev/host/transcoder/ffprobe-report';

const SAMPLES_PER_MS = 8;
const SOUND_THRESHOLD = 0.03;
const MIN_SILENCE_MS = 100;

/** `video` and each of `audioStreams` have ffprobe's field names. */
export async function probeVideo(filePath) {
  const { format, streams } = await readFfprobeReport(filePath);
  return {
    durationS: format.duration,
    sizeBytes: format.size,
    tags: format.tags,
    video: streams.find((stream) => stream.codec_type === 'video'),
    audioStreams: streams.filter((stream) => stream.codec_type === 'audio'),
  };
}

export async function readDurationsS(filePaths) {
  const probes = await Promise.all(filePaths.map(probeVideo));
  return probes.map((probe) => probe.durationS);
}

/** Hashes the encoded packets of each stream. */
export async function hashStreams(filePath) {
  const hashArguments = ['-map', '0', '-c', 'copy', '-f', 'streamhash', 'pipe:1'];
  return String(await runFfmpeg(['-i', filePath, ...hashArguments]));
}

/** Returns the root mean square of one audio channel, where full scale is 1. */
export async function measureLevel(filePath, channelIndex) {
  const samples = await readSamples(filePath, channelIndex);
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample ** 2, 0) / samples.length);
}

/** Returns the `[startMs, endMs]` of each sound between silences. */
export async function findSoundRangesMs(filePath) {
  const ranges = [];
  for (const [index, sample] of (await readSamples(filePath, 0)).entries()) {
    if (sample > SOUND_THRESHOLD) {
      const timeMs = index / SAMPLES_PER_MS;
      const lastRange = ranges.at(-1);
      if (lastRange && timeMs - lastRange[1] < MIN_SILENCE_MS) {
        lastRange[1] = timeMs;
      } else {
        ranges.push([timeMs, timeMs]);
      }
    }
  }
  return ranges;
}

async function readSamples(filePath, channelIndex) {
  const bytes = await runFfmpeg([
    ...['-i', filePath, '-filter:a', `pan=mono|c0=c${channelIndex}`],
    ...['-ar', String(SAMPLES_PER_MS * 1000), '-f', 'f32le', 'pipe:1'],
  ]);
  return new Float32Array(new Uint8Array(bytes).buffer);
}
