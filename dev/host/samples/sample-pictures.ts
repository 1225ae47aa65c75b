import path from 'node:path';
import sharp, { type Sharp } from 'sharp';

import { MS_PER_SECOND } from '../../../src/model/units';
import type { Size } from '../../../src/planner/resolution-tier';
import { formatDuration } from '../../../src/ui/formatters';
import { ILLUSTRATIONS_DIRECTORY } from '../directories';

export const TIMECODE_SIZE: Size = { width: 220, height: 88 };

/** Scales the vector illustration to cover `size`, cropped about its centre. */
export function renderIllustration(fileName: string, { width, height }: Size): Sharp {
  return sharp(path.join(ILLUSTRATIONS_DIRECTORY, fileName)).resize(width, height).removeAlpha();
}

/** Renders one row for each second, because many FFmpeg builds lack the `drawtext` filter. */
export function renderTimecodeRows(durationS: number): Sharp {
  const { width, height } = TIMECODE_SIZE;
  const rows = Array.from(
    { length: durationS },
    (_, timeS) => `
      <g transform="translate(0 ${timeS * height})">
        <rect width="${width}" height="${height}" rx="${height / 2}" fill-opacity="0.45" />
        <text x="${width / 2}" y="${height / 2}" dy="0.36em" fill="white">
          ${formatDuration(timeS * MS_PER_SECOND)}
        </text>
      </g>`,
  );
  const svg = `
    <svg width="${width}" height="${durationS * height}"
      font-family="sans-serif" font-size="52" font-weight="bold" text-anchor="middle">
      ${rows.join('')}
    </svg>`;
  return sharp(Buffer.from(svg.trim()));
}
