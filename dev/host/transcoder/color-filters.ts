import type { ColorSpace } from './color-space';
import { COLOR_TABLE_FILTERS, needsColorTable } from './color-table';

export const RGB_TO_BT709_FILTERS = [
  'scale=out_color_matrix=bt709:out_range=tv:flags=bicubic+accurate_rnd',
  'format=yuv420p',
];

/** Tags frames as SDR with the given range and matrix, without changing their pixels. */
export function buildTagFilter({ range, matrix }: ColorSpace): string {
  return `setparams=range=${range}:colorspace=${matrix}:color_primaries=bt709:color_trc=bt709`;
}

/** Converts limited-range frames, tagged with their matrix, to 8-bit 4:2:0 BT.709. */
export function buildBt709Filters(colorSpace: ColorSpace): string[] {
  if (needsColorTable(colorSpace)) {
    return ['format=yuv420p10le', ...COLOR_TABLE_FILTERS, ...RGB_TO_BT709_FILTERS];
  }
  return ['format=yuv420p', ...(colorSpace.matrix === 'bt709' ? [] : ['colorspace=all=bt709'])];
}
