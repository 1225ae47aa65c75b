import type { ResolutionTier, Size } from './resolution-tier';
import {
  CANVAS_ASPECT_RATIO,
  computeFitScale,
  computeTierScale,
  getPortraitBox,
} from './resolution-tier';
import type { FrameLayout } from '../../modules/transcoder/contract';
import type { Frame } from '../model/export-options';

const BLUR_BRIGHTNESS = 0.75;
const BLUR_SIGMA_PER_CANVAS_WIDTH = 0.06;

const MAX_PHOTO_SIDE_PX = 3840;

interface VideoLayoutOptions {
  frame: Frame;
  tier: ResolutionTier;
  /** Both canvas sides are multiples of this even number. */
  dimensionMultiple: number;
  /** Whether an Original frame grows to the tier. Blur and Bars always do. */
  canUpscale: boolean;
}

export function computeVideoLayout(source: Size, options: VideoLayoutOptions): FrameLayout {
  const { frame, tier, dimensionMultiple, canUpscale } = options;

  if (frame === 'original') {
    const scale = computeTierScale(source, tier);
    const scaleSide = (sidePx: number): number => {
      const maxSidePx = canUpscale ? Infinity : sidePx - (sidePx % dimensionMultiple);
      return roundDimension(Math.min(sidePx * scale, maxSidePx), dimensionMultiple);
    };
    const content = { width: scaleSide(source.width), height: scaleSide(source.height) };
    return centerContent(content, content, frame, 2);
  }

  const canvas = getPortraitBox(tier);
  const scale = computeFitScale(source, canvas);
  return centerContent(canvas, scaleSize(source, scale, 2), frame, 2);
}

export function computePhotoLayout(source: Size, frame: Frame): FrameLayout {
  const canvas = frame === 'original' ? source : computeEnclosingCanvas(source);
  const scale = Math.min(1, MAX_PHOTO_SIDE_PX / Math.max(canvas.width, canvas.height));
  return centerContent(scaleSize(canvas, scale, 1), scaleSize(source, scale, 1), frame, 1);
}

/** Returns the smallest 9:16 rectangle that contains `source`. */
function computeEnclosingCanvas(source: Size): Size {
  const width = Math.max(source.width, source.height * CANVAS_ASPECT_RATIO);
  return { width, height: width / CANVAS_ASPECT_RATIO };
}

function scaleSize(size: Size, scale: number, multiple: number): Size {
  return {
    width: roundDimension(size.width * scale, multiple),
    height: roundDimension(size.height * scale, multiple),
  };
}

/** Rounds to the nearest `multiple`, never to zero. */
function roundDimension(sidePx: number, multiple: number): number {
  return Math.max(1, Math.round(sidePx / multiple)) * multiple;
}

/** Video passes an `offsetMultiple` of 2, because 4:2:0 chroma covers pairs of pixels. */
function centerContent(
  canvas: Size,
  content: Size,
  frame: Frame,
  offsetMultiple: number,
): FrameLayout {
  const computeOffset = (marginPx: number): number =>
    Math.floor(marginPx / 2 / offsetMultiple) * offsetMultiple;
  const isCanvasCovered = content.width === canvas.width && content.height === canvas.height;
  const visibleFill = frame === 'blur' ? 'blur' : 'black';

  return {
    canvasWidth: canvas.width,
    canvasHeight: canvas.height,
    contentX: computeOffset(canvas.width - content.width),
    contentY: computeOffset(canvas.height - content.height),
    contentWidth: content.width,
    contentHeight: content.height,
    backgroundFill: isCanvasCovered ? 'none' : visibleFill,
    blurSigmaPx: canvas.width * BLUR_SIGMA_PER_CANVAS_WIDTH,
    blurBrightness: BLUR_BRIGHTNESS,
  };
}
