import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { convertToSdr } from './color-conversion';
import type { RgbColorSpace } from './color-space';
import { runFfmpeg, type FfmpegOptions } from './ffmpeg-process';

const TABLE_FILE_NAME = 'color.cube';
const POINTS_PER_AXIS = 33;

/**
 * Converts frames to SDR RGB with the BT.709 primaries. A lookup table does this in one pass, and
 * in every FFmpeg build; many lack `zscale`. Needs `runFfmpegWithColorTable`.
 */
export const COLOR_TABLE_FILTERS = ['format=gbrp16le', `lut3d=${TABLE_FILE_NAME}`];

export function needsColorTable({ primaries, transfer }: RgbColorSpace): boolean {
  return primaries !== 'bt709' || transfer !== 'sdr';
}

/** Like `runFfmpeg`, with the table for `colorSpace`, if it needs one, in the working directory. */
export async function runFfmpegWithColorTable(
  colorSpace: RgbColorSpace,
  ffmpegArguments: string[],
  options: FfmpegOptions = {},
): Promise<Buffer> {
  if (!needsColorTable(colorSpace)) {
    return runFfmpeg(ffmpegArguments, options);
  }
  const workingDirectory = await mkdtemp(path.join(tmpdir(), 'clearpost-color-'));
  try {
    await writeFile(path.join(workingDirectory, TABLE_FILE_NAME), buildCubeFile(colorSpace));
    return await runFfmpeg(ffmpegArguments, { ...options, workingDirectory });
  } finally {
    await rm(workingDirectory, { recursive: true });
  }
}

function buildCubeFile(colorSpace: RgbColorSpace): string {
  const axis = Array.from({ length: POINTS_PER_AXIS }, (_, index) => index / (POINTS_PER_AXIS - 1));
  const lines = [`LUT_3D_SIZE ${POINTS_PER_AXIS}`];
  for (const blue of axis) {
    for (const green of axis) {
      for (const red of axis) {
        const color = convertToSdr([red, green, blue], colorSpace);
        lines.push(color.map((value) => value.toFixed(4)).join(' '));
      }
    }
  }
  return `${lines.join('\n')}\n`;
}
