import { crc32, deflateSync } from 'node:zlib';
import sharp, { type Sharp } from 'sharp';

import type { Primaries, RgbColorSpace, Transfer } from './color-space';
import { COLOR_TABLE_FILTERS, needsColorTable, runFfmpegWithColorTable } from './color-table';

/** The ITU-T H.273 code points that differ visibly from sRGB. */
const PRIMARIES_BY_CODE: Record<number, Primaries> = { 9: 'bt2020', 12: 'displayP3' };
const TRANSFERS_BY_CODE: Record<number, Transfer> = { 16: 'pq', 18: 'hlg' };
const NCLX_BOX_TYPE = 'colrnclx';

/** The PNG signature and the IHDR chunk. */
const PNG_HEADER_BYTES = 33;

/** Converts an opaque image to sRGB by the colour tags of `heifFile`, which sharp ignores. */
export async function convertFromHeifTags(image: Sharp, heifFile: Buffer): Promise<Sharp> {
  const colorSpace = readHeifColorSpace(heifFile);
  if (!colorSpace || !needsColorTable(colorSpace)) {
    return image;
  }
  const png = await runFfmpegWithColorTable(
    colorSpace,
    [
      ...['-f', 'png_pipe', '-i', 'pipe:0', '-filter:v', COLOR_TABLE_FILTERS.join()],
      ...['-c:v', 'png', '-compression_level', '0', '-f', 'image2pipe', 'pipe:1'],
    ],
    { input: await image.toColorspace('rgb16').png({ compressionLevel: 0 }).toBuffer() },
  );
  return sharp(png);
}

function readHeifColorSpace(heifFile: Buffer): RgbColorSpace | null {
  const typeOffset = heifFile.indexOf(NCLX_BOX_TYPE);
  if (typeOffset === -1) {
    return null;
  }
  const codeOffset = typeOffset + NCLX_BOX_TYPE.length;
  return {
    primaries: PRIMARIES_BY_CODE[heifFile.readUInt16BE(codeOffset)] ?? 'bt709',
    transfer: TRANSFERS_BY_CODE[heifFile.readUInt16BE(codeOffset + 2)] ?? 'sdr',
  };
}

/**
 * Converts an image from `iccProfile` to sRGB. sharp takes an input profile only from a file, so
 * the pixels pass through a PNG that has the profile in an iCCP chunk.
 */
export async function convertFromIccProfile(image: Sharp, iccProfile: Buffer): Promise<Sharp> {
  const png = await image.png({ compressionLevel: 0 }).toBuffer();
  // The profile name, its terminator, the compression method, then the profile.
  const chunkData = Buffer.concat([Buffer.from('icc\0\0'), deflateSync(iccProfile)]);
  return sharp(
    Buffer.concat([
      png.subarray(0, PNG_HEADER_BYTES),
      buildPngChunk('iCCP', chunkData),
      png.subarray(PNG_HEADER_BYTES),
    ]),
  );
}

function buildPngChunk(type: string, data: Buffer): Buffer {
  const body = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), body, encodeUint32(crc32(body))]);
}

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}
