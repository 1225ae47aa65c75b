import { createTemporaryPath } from './temporary-files';
import { runFfmpeg } from '../../../dev/host/transcoder/ffmpeg-process';

/** Red and blue luma weights. */
const LUMA_WEIGHTS = {
  smpte170m: [0.299, 0.114],
  bt709: [0.2126, 0.0722],
  bt2020nc: [0.2627, 0.0593],
};

/** 10-bit code values. */
const RANGES = {
  tv: { black: 64, lumaSpan: 876, chromaSpan: 896 },
  pc: { black: 0, lumaSpan: 1020, chromaSpan: 1020 },
};

/**
 * Generates one second of vertical bars from R'G'B' signals between 0 and 1. It computes the code
 * values itself, so that no FFmpeg colour conversion is checked against itself.
 */
export async function generateColorBars(
  signals,
  {
    matrix = 'bt709',
    range = 'tv',
    primaries = 'bt709',
    transfer = 'bt709',
    isTagged = true,
    bitDepth = 8,
    size = '640x360',
  } = {},
) {
  const colors = signals.map((signal) => convertToYuv(signal, matrix, range));
  const planes = [0, 1, 2].flatMap((planeIndex) => colors.map((color) => color[planeIndex]));
  const tagFilter = `setparams=range=${range}:colorspace=${matrix}:color_primaries=${primaries}:color_trc=${transfer}`;
  const filters = [
    `scale=size=${size}:flags=neighbor,setsar=1`,
    `format=${bitDepth === 10 ? 'yuv420p10le' : 'yuv420p'}`,
    'tpad=stop=4:stop_mode=clone',
    ...(isTagged ? [tagFilter] : []),
  ];

  const outputPath = createTemporaryPath('source.mp4');
  await runFfmpeg(
    [
      ...['-f', 'rawvideo', '-pixel_format', 'yuv444p10le', '-framerate', '5'],
      ...['-video_size', `${signals.length}x1`, '-i', 'pipe:0', '-filter:v', filters.join()],
      ...['-c:v', bitDepth === 10 ? 'libx265' : 'libx264', '-preset', 'ultrafast', '-crf', '10'],
      outputPath,
    ],
    { input: Buffer.from(Uint16Array.from(planes).buffer) },
  );
  return outputPath;
}

export function generateHdrBars(signals, transfer, size = undefined) {
  const format = { matrix: 'bt2020nc', primaries: 'bt2020', bitDepth: 10 };
  return generateColorBars(signals, { ...format, transfer, size });
}

function convertToYuv([red, green, blue], matrix, range) {
  const [redWeight, blueWeight] = LUMA_WEIGHTS[matrix];
  const { black, lumaSpan, chromaSpan } = RANGES[range];
  const luma = redWeight * red + (1 - redWeight - blueWeight) * green + blueWeight * blue;
  return [
    black + lumaSpan * luma,
    512 + (chromaSpan * (blue - luma)) / (2 * (1 - blueWeight)),
    512 + (chromaSpan * (red - luma)) / (2 * (1 - redWeight)),
  ].map(Math.round);
}
