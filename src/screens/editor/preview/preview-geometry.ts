import type { FrameLayout } from '../../../../modules/transcoder/contract';
import type { Frame } from '../../../model/export-options';
import { computeVideoLayout } from '../../../planner/frame-layout';
import type { Size } from '../../../planner/resolution-tier';
import { computeFitScale } from '../../../planner/resolution-tier';

/**
 * Returns the planner's layout for `frame`, scaled to fit `maxSize`, with every length in points.
 * Its proportions are the same at each output resolution, and for a photo.
 */
export function computePreviewLayout(source: Size, frame: Frame, maxSize: Size): FrameLayout {
  const layout = computeVideoLayout(source, {
    frame,
    tier: 1080,
    dimensionMultiple: 2,
    canUpscale: true,
  });
  const canvasSize = { width: layout.canvasWidth, height: layout.canvasHeight };
  const scale = computeFitScale(canvasSize, maxSize);

  return {
    ...layout,
    canvasWidth: layout.canvasWidth * scale,
    canvasHeight: layout.canvasHeight * scale,
    contentX: layout.contentX * scale,
    contentY: layout.contentY * scale,
    contentWidth: layout.contentWidth * scale,
    contentHeight: layout.contentHeight * scale,
    blurSigmaPx: layout.blurSigmaPx * scale,
  };
}
