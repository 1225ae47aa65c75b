import { probeVideo } from './probes';
import { createTemporaryPath } from './temporary-files';
import { runFfmpeg } from '../../../dev/host/transcoder/ffmpeg-process';

// A `videoGraph` or an `audioGraph` is an FFmpeg filter graph without inputs.

const TEST_PATTERN = 'testsrc2=size=320x180:rate=30';
export const STEREO_TONE = 'sine=frequency=440:sample_rate=48000,aformat=channel_layouts=stereo';
export const FRAME_COUNTER_BIT_COUNT = 16;

/** Shows its frame index in binary, as black and white columns, lowest bit first. */
export function buildFrameCounter(frameRate = '30') {
  return (
    `color=size=${FRAME_COUNTER_BIT_COUNT}x2:rate=${frameRate},format=gray,` +
    `geq=lum='255*mod(floor(N/pow(2,X)),2)',scale=256:64:flags=neighbor,setsar=1`
  );
}

/** Moving noise, which takes all the bitrate that an encoder allows it. */
export function buildNoise(size, frameRate = 30) {
  return `testsrc2=size=320x180:rate=${frameRate},noise=alls=40:allf=t,scale=size=${size},setsar=1`;
}

/** Red and green quadrants above blue and white ones. */
export function buildQuadrants(size = '320x180') {
  return (
    'color=size=2x2:rate=10,format=gbrp,' +
    `geq=r='255*eq(X,Y)':g='255*X':b='255*Y',scale=size=${size}:flags=neighbor,setsar=1,format=gbrp`
  );
}

/** Encodes H.264 and AAC, unless `outputArguments` override that. */
export async function generateVideo({
  videoGraph = TEST_PATTERN,
  audioGraph = null,
  durationS = 2,
  audioDurationS = durationS,
  outputArguments = [],
  fileName = 'source.mp4',
} = {}) {
  const outputPath = createTemporaryPath(fileName);
  await runFfmpeg([
    ...['-f', 'lavfi', '-i', `${videoGraph},trim=end=${durationS}`],
    ...(audioGraph ? ['-f', 'lavfi', '-i', `${audioGraph},atrim=end=${audioDurationS}`] : []),
    ...['-c:v', 'libx264', '-preset', 'superfast', '-pix_fmt', 'yuv420p', '-c:a', 'aac'],
    ...outputArguments,
    outputPath,
  ]);
  return outputPath;
}

/** Repeats a short silent video, whose duration divides `durationS`, and adds a tone. */
export async function repeatVideo(inputPath, durationS) {
  const loopCount = durationS / (await probeVideo(inputPath)).durationS - 1;
  const outputPath = createTemporaryPath('source.mp4');
  await runFfmpeg([
    ...['-stream_loop', String(loopCount), '-i', inputPath],
    ...['-f', 'lavfi', '-i', `${STEREO_TONE},atrim=end=${durationS}`],
    ...['-c:v', 'copy', '-c:a', 'aac', '-ar', '8000', outputPath],
  ]);
  return outputPath;
}
