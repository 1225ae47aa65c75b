import decodeHeic from 'heic-decode';
import { readFile } from 'node:fs/promises';
import sharp, { type Sharp } from 'sharp';

import { convertFromHeifTags, convertFromIccProfile } from './image-color';
import { openImageFile, type ImageSource } from './image-source';
import { TranscoderError } from './transcoder-error';
import type { Size } from '../../../src/planner/resolution-tier';

/** Resolves with upright sRGB pixels of exactly `size`, 3 bytes each, flattened on white. */
export async function decodeImage(source: ImageSource, size: Size): Promise<Buffer> {
  try {
    const image =
      source.metadata.format === 'heif'
        ? await decodeHeif(source, size)
        : flattenAndResize(openImageFile(source.path), size);
    return await image.toColorspace('srgb').raw().toBuffer();
  } catch (cause) {
    const message = `Decoding ${source.path} failed: ${String(cause)}`;
    throw new TranscoderError('unsupported_codec', message, { cause });
  }
}

export function openRgbPixels(pixels: Buffer, size: Size): Sharp {
  return sharp(pixels, { raw: { ...size, channels: 3 } });
}

/** HEIF holds HEVC (HEIC) or AV1 (AVIF), and describes colour with an ICC profile or with tags. */
async function decodeHeif({ path, metadata }: ImageSource, size: Size): Promise<Sharp> {
  const file = await readFile(path);
  const isHeic = metadata.compression === 'hevc';
  const image = flattenAndResize(isHeic ? await openHeic(file) : openImageFile(path), size);
  if (metadata.icc) {
    return isHeic ? convertFromIccProfile(image, metadata.icc) : image;
  }
  return convertFromHeifTags(image, file);
}

/** sharp has no HEVC decoder. heic-decode applies the orientation but not the colour profile. */
async function openHeic(file: Buffer): Promise<Sharp> {
  const { width, height, data } = await decodeHeic({ buffer: file });
  return sharp(data, { raw: { width, height, channels: 4 }, limitInputPixels: false });
}

function flattenAndResize(image: Sharp, size: Size): Sharp {
  return image
    .flatten({ background: 'white' })
    .resize({ ...size, fit: 'fill', fastShrinkOnLoad: false });
}
