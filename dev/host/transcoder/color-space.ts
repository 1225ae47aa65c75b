import type { FfprobeStream } from './ffprobe-report';

export type Primaries = 'bt709' | 'bt2020' | 'displayP3';
export type Transfer = 'sdr' | 'hlg' | 'pq';

export interface RgbColorSpace {
  primaries: Primaries;
  transfer: Transfer;
}

/** `range` and `matrix` have FFmpeg's names: `pc` is full range, and `smpte170m` is BT.601. */
export interface ColorSpace extends RgbColorSpace {
  range: 'tv' | 'pc';
  matrix: 'bt709' | 'smpte170m' | 'bt2020nc';
}

export const BT709: ColorSpace = {
  range: 'tv',
  matrix: 'bt709',
  primaries: 'bt709',
  transfer: 'sdr',
};

const MATRICES_BY_TAG: Record<string, ColorSpace['matrix']> = {
  bt709: 'bt709',
  smpte170m: 'smpte170m',
  bt470bg: 'smpte170m',
  bt2020nc: 'bt2020nc',
};
const PRIMARIES_BY_TAG: Record<string, Primaries> = {
  bt709: 'bt709',
  bt2020: 'bt2020',
  smpte432: 'displayP3',
};
const TRANSFERS_BY_TAG: Record<string, Transfer> = { 'arib-std-b67': 'hlg', smpte2084: 'pq' };

/** Infers each missing tag as players do. The BT.601 primaries are close enough to be BT.709. */
export function resolveColorSpace(video: FfprobeStream): ColorSpace {
  const transfer = TRANSFERS_BY_TAG[video.color_transfer] ?? 'sdr';
  const isHdr = transfer !== 'sdr';
  return {
    range: video.color_range === 'pc' ? 'pc' : 'tv',
    matrix: MATRICES_BY_TAG[video.color_space] ?? (isHdr ? 'bt2020nc' : inferSdrMatrix(video)),
    primaries: PRIMARIES_BY_TAG[video.color_primaries] ?? (isHdr ? 'bt2020' : 'bt709'),
    transfer,
  };
}

function inferSdrMatrix({ width, height }: FfprobeStream): ColorSpace['matrix'] {
  const isHighDefinition = Math.max(width, height) >= 1280 || Math.min(width, height) > 576;
  return isHighDefinition ? 'bt709' : 'smpte170m';
}
