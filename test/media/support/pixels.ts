import sharp from 'sharp';

import { FRAME_COUNTER_BIT_COUNT } from './video-sources';
import { runFfmpeg } from '../../../dev/host/transcoder/ffmpeg-process';

export const RED = [255, 0, 0];
export const GREEN = [0, 255, 0];
export const BLUE = [0, 0, 255];
export const WHITE = [255, 255, 255];
export const BLACK = [0, 0, 0];

/** Reads the stored pixels, whatever the file's orientation tag or colour profile. */
export async function readImage(input) {
  const { data, info } = await sharp(input, { ignoreIcc: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** Decodes the first frame as limited-range BT.709, whatever the file's colour tags. */
export async function readFirstFrame(videoPath) {
  const filter = 'scale=in_color_matrix=bt709:in_range=tv:flags=accurate_rnd+full_chroma_int';
  const png = await runFfmpeg([
    ...['-i', videoPath, '-frames:v', '1', '-filter:v', `${filter},format=rgb24`],
    ...['-c:v', 'png', '-f', 'image2pipe', 'pipe:1'],
  ]);
  return readImage(png);
}

export function getPixel({ data, width }, x, y) {
  const offset = 3 * (Math.floor(y) * width + Math.floor(x));
  return [...data.subarray(offset, offset + 3)];
}

export function getRow(image, y) {
  return Array.from({ length: image.width }, (_, x) => getPixel(image, x, y));
}

export function getCenterColor(image) {
  return getPixel(image, image.width / 2, image.height / 2);
}

/** In reading order. */
export function getQuadrantColors(image) {
  return [0.25, 0.75].flatMap((y) =>
    [0.25, 0.75].map((x) => getPixel(image, x * image.width, y * image.height)),
  );
}

export function getBarColors(image, barCount) {
  return Array.from({ length: barCount }, (_, barIndex) =>
    getPixel(image, ((barIndex + 0.5) * image.width) / barCount, image.height / 2),
  );
}

/** Returns the largest change of a channel between neighbouring pixels: near 255 at a sharp edge. */
export function getMaxGradient(row) {
  const gradients = row
    .slice(1)
    .flatMap((pixel, x) => pixel.map((value, channel) => Math.abs(value - row[x][channel])));
  return Math.max(...gradients);
}

export function countBlackPixels({ data }) {
  let blackPixelCount = 0;
  for (let offset = 0; offset < data.length; offset += 3) {
    if (data[offset] < 32 && data[offset + 1] < 32 && data[offset + 2] < 32) {
      blackPixelCount += 1;
    }
  }
  return blackPixelCount;
}

/** Reads the value of the frame counter in every frame of a video or in a JPEG. */
export async function readFrameIndexes(filePath) {
  const columns = await runFfmpeg([
    ...['-i', filePath, '-filter:v', `scale=${FRAME_COUNTER_BIT_COUNT}:1:flags=area,format=gray`],
    ...['-fps_mode', 'passthrough', '-f', 'rawvideo', 'pipe:1'],
  ]);
  const frameIndexes = [];
  for (let offset = 0; offset < columns.length; offset += FRAME_COUNTER_BIT_COUNT) {
    const levels = [...columns.subarray(offset, offset + FRAME_COUNTER_BIT_COUNT)];
    frameIndexes.push(levels.reduce((sum, level, bit) => sum + (level > 127 ? 2 ** bit : 0), 0));
  }
  return frameIndexes;
}
