import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import type { Sharp } from 'sharp';

import { computeBlurGeometry } from './blur-geometry';
import { decodeImage, openRgbPixels } from './image-decoder';
import type { ImageSource } from './image-source';
import { TranscoderError } from './transcoder-error';
import type { FrameLayout } from '../../../modules/transcoder/contract';

/** The smallest sigma that sharp accepts. */
const MIN_SIGMA_PX = 0.3;

/** Decodes the source once and places it on the canvas of `layout`. */
export async function renderCanvas(source: ImageSource, layout: FrameLayout): Promise<Sharp> {
  const { contentX: left, contentY: top, contentWidth: width, contentHeight: height } = layout;
  const pixels = await decodeImage(source, { width, height });
  const content = openRgbPixels(pixels, { width, height });

  switch (layout.backgroundFill) {
    case 'none':
      return content;
    case 'black': {
      const right = layout.canvasWidth - left - width;
      const bottom = layout.canvasHeight - top - height;
      return content.extend({ left, top, right, bottom, background: 'black' });
    }
    case 'blur': {
      const background = await renderBlurredBackground(content, layout);
      return background
        .composite([{ input: pixels, raw: { width, height, channels: 3 }, left, top }])
        .removeAlpha();
    }
  }
}

async function renderBlurredBackground(content: Sharp, layout: FrameLayout): Promise<Sharp> {
  const { reducedSize, reducedSigmaPx } = computeBlurGeometry(layout);
  const pixels = await content
    .resize({ ...reducedSize, fit: 'cover' })
    .blur({ sigma: Math.max(MIN_SIGMA_PX, reducedSigmaPx), precision: 'float', minAmplitude: 0.01 })
    .linear(layout.blurBrightness)
    .raw()
    .toBuffer();
  return openRgbPixels(pixels, reducedSize).resize(layout.canvasWidth, layout.canvasHeight, {
    fit: 'fill',
  });
}

/** `quality` is from 0 to 1. */
export async function writeJpeg(image: Sharp, quality: number, outputUri: string): Promise<void> {
  const jpeg = await image.jpeg({ quality: Math.round(quality * 100) }).toBuffer();
  try {
    await writeFile(fileURLToPath(outputUri), jpeg);
  } catch (cause) {
    const code = String(cause).includes('ENOSPC') ? 'no_space' : 'encode_failed';
    throw new TranscoderError(code, `Writing ${outputUri} failed: ${String(cause)}`, { cause });
  }
}
