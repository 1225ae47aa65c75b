import sharp from 'sharp';

import { BLUE, GREEN, RED, WHITE } from './pixels';
import { createTemporaryPath } from './temporary-files';

export function createSolidImage(width, height, [r, g, b, alpha]) {
  const channels = alpha === undefined ? 3 : 4;
  return sharp({ create: { width, height, channels, background: { r, g, b, alpha: alpha ?? 1 } } });
}

/** Red and green quadrants above blue and white ones. */
export function createQuadrantImage(width, height) {
  const pixels = Buffer.from([RED, GREEN, BLUE, WHITE].flat());
  const image = sharp(pixels, { raw: { width: 2, height: 2, channels: 3 } });
  return image.resize(width, height, { fit: 'fill', kernel: 'nearest' });
}

/** The extension of `fileName` selects the format. */
export async function writeImage(image, fileName = 'source.jpg') {
  const outputPath = createTemporaryPath(fileName);
  await image.toFile(outputPath);
  return outputPath;
}
