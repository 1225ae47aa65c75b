import type { FrameLayout } from '../../../modules/transcoder/contract';
import type { Size } from '../../../src/planner/resolution-tier';

/** The blur removes all detail, so it is computed on a canvas this many times smaller a side. */
const DOWNSCALE_FACTOR = 8;

export interface BlurGeometry {
  /** The centre part of the content that has the aspect ratio of the canvas. */
  cropSize: Size;
  /** The size at which the blur is computed. */
  reducedSize: Size;
  reducedSigmaPx: number;
}

/** Both sizes are even, as 4:2:0 video requires. */
export function computeBlurGeometry(layout: FrameLayout): BlurGeometry {
  const cropScale = Math.min(
    layout.contentWidth / layout.canvasWidth,
    layout.contentHeight / layout.canvasHeight,
  );
  return {
    cropSize: scaleCanvas(layout, cropScale),
    reducedSize: scaleCanvas(layout, 1 / DOWNSCALE_FACTOR),
    reducedSigmaPx: layout.blurSigmaPx / DOWNSCALE_FACTOR,
  };
}

function scaleCanvas(layout: FrameLayout, scale: number): Size {
  return {
    width: roundToEven(layout.canvasWidth * scale),
    height: roundToEven(layout.canvasHeight * scale),
  };
}

function roundToEven(lengthPx: number): number {
  return Math.max(2, 2 * Math.round(lengthPx / 2));
}
