import { computeBlurGeometry } from './blur-geometry';
import { buildBt709Filters, buildTagFilter } from './color-filters';
import { BT709, type ColorSpace } from './color-space';
import type { FrameLayout } from '../../../modules/transcoder/contract';
import type { Size } from '../../../src/planner/resolution-tier';

/**
 * A frame this late still counts as on time. Containers round timestamps and cameras jitter, which
 * would otherwise drop and repeat frames. It is less than one frame at 240 fps.
 */
const TIMESTAMP_TOLERANCE_MS = 3;
const MICROSECONDS_PER_MS = 1000;

export interface FrameSelection {
  /** Time of the first output frame, from the input's seek position. */
  offsetMs: number;
  frameRate: number;
  frameCount: number;
}

/** Gives each output frame the latest source frame at its timestamp. */
export function buildSelectionFilters(selection: FrameSelection): string[] {
  return [
    'settb=AVTB',
    'tpad=stop=-1:stop_mode=clone',
    `setpts=PTS-${(selection.offsetMs + TIMESTAMP_TOLERANCE_MS) * MICROSECONDS_PER_MS}`,
    `fps=${selection.frameRate}:start_time=0:round=up`,
    `trim=end_frame=${selection.frameCount}`,
  ];
}

/** Scales to the even `size` first, so that the conversion to 8-bit BT.709 has fewer pixels. */
export function buildConversionFilters(colorSpace: ColorSpace, size: Size): string[] {
  return [
    buildTagFilter(colorSpace),
    `scale=${size.width}:${size.height}:flags=lanczos+accurate_rnd:in_range=${colorSpace.range}:out_range=tv`,
    'setsar=1',
    ...buildBt709Filters(colorSpace),
    buildTagFilter(BT709),
    // Later FFmpeg versions copy HDR mastering metadata from the frames to the output.
    'sidedata=delete',
  ];
}

/** Places frames of the content size on the canvas. */
export function buildCanvasFilters(layout: FrameLayout): string[] {
  const { canvasWidth, canvasHeight, contentX, contentY } = layout;
  switch (layout.backgroundFill) {
    case 'none':
      return [];
    case 'black':
      return [`pad=${canvasWidth}:${canvasHeight}:${contentX}:${contentY}:black`];
    case 'blur': {
      const chains = [
        'split[content][copy]',
        `[copy]${buildBlurFilters(layout).join()}[background]`,
        `[background][content]overlay=${contentX}:${contentY}`,
      ];
      return [chains.join(';')];
    }
  }
}

function buildBlurFilters(layout: FrameLayout): string[] {
  const { cropSize, reducedSize, reducedSigmaPx } = computeBlurGeometry(layout);
  // Scaling luma about black and chroma about neutral is the same as scaling R, G and B.
  const luma = `16+(val-16)*${layout.blurBrightness}`;
  const chroma = `128+(val-128)*${layout.blurBrightness}`;
  return [
    `crop=${cropSize.width}:${cropSize.height}`,
    `scale=${reducedSize.width}:${reducedSize.height}:flags=area`,
    `gblur=sigma=${reducedSigmaPx}:steps=3`,
    `lutyuv=y=round(${luma}):u=round(${chroma}):v=round(${chroma})`,
    `scale=${layout.canvasWidth}:${layout.canvasHeight}:flags=bilinear`,
    'setsar=1',
  ];
}
