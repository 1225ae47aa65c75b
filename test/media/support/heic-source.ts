// Neither sharp nor FFmpeg writes HEIC, so this wraps one HEVC frame in the boxes of ISO 23008-12.

import { readFile, writeFile } from 'node:fs/promises';

import { createTemporaryPath } from './temporary-files';
import { generateVideo } from './video-sources';

export const HEIC_SIZE = '128x64';

const ITEM_ID = 1;
const VERSION_AND_FLAGS = encodeInteger(0, 4);
const ESSENTIAL_PROPERTY_FLAG = 0x80;

export function buildRotationProperty(counterClockwiseDegrees) {
  return buildBox('irot', [counterClockwiseDegrees / 90]);
}

export function buildIccProperty(iccProfile) {
  return buildBox('colr', 'prof', iccProfile);
}

/** Takes ITU-T H.273 code points. The matrix is BT.601, at limited range. */
export function buildColorTagProperty({ primariesCode, transferCode }) {
  return buildBox('colr', 'nclx', [0, primariesCode, 0, transferCode, 0, 6, 0]);
}

/** `videoGraph` is a filter graph of `HEIC_SIZE`. */
export async function generateHeic(videoGraph, properties) {
  const mp4Path = await generateVideo({
    videoGraph: `${videoGraph},format=yuv420p,setparams=range=tv:colorspace=smpte170m`,
    outputArguments: ['-c:v', 'libx265', '-crf', '10', '-frames:v', '1'],
  });
  const mp4 = await readFile(mp4Path);
  const dimensions = HEIC_SIZE.split('x').map((side) => encodeInteger(Number(side), 4));
  const allProperties = [
    findBox(mp4, 'hvcC'),
    buildBox('ispe', VERSION_AND_FLAGS, ...dimensions),
    ...properties,
  ];
  const mdat = findBox(mp4, 'mdat');
  const headerBytes = buildHeader(allProperties, 0, 0).length;
  const header = buildHeader(allProperties, headerBytes + 8, mdat.length - 8);

  const outputPath = createTemporaryPath('source.heic');
  await writeFile(outputPath, Buffer.concat([header, mdat]));
  return outputPath;
}

function buildHeader(properties, frameOffset, frameBytes) {
  const itemId = encodeInteger(ITEM_ID, 2);
  const countOfOne = encodeInteger(1, 2);
  const noReference = encodeInteger(0, 2);
  const fourByteOffsets = [0x44, 0];
  const extent = [encodeInteger(frameOffset, 4), encodeInteger(frameBytes, 4)];
  const location = [itemId, noReference, countOfOne, ...extent];
  const itemInfo = buildBox('infe', [2, 0, 0, 0], itemId, noReference, 'hvc1\0');
  const propertyIndexes = properties.map((_, index) => ESSENTIAL_PROPERTY_FLAG + index + 1);
  const association = [encodeInteger(1, 4), itemId, [properties.length], propertyIndexes];

  return Buffer.concat([
    buildBox('ftyp', 'heic', encodeInteger(0, 4), 'mif1heic'),
    buildBox(
      'meta',
      VERSION_AND_FLAGS,
      buildBox('hdlr', VERSION_AND_FLAGS, Buffer.alloc(4), 'pict', Buffer.alloc(13)),
      buildBox('pitm', VERSION_AND_FLAGS, itemId),
      buildBox('iloc', VERSION_AND_FLAGS, fourByteOffsets, countOfOne, ...location),
      buildBox('iinf', VERSION_AND_FLAGS, countOfOne, itemInfo),
      buildBox(
        'iprp',
        buildBox('ipco', ...properties),
        buildBox('ipma', VERSION_AND_FLAGS, ...association),
      ),
    ),
  ]);
}

function buildBox(type, ...fields) {
  const body = Buffer.concat([type, ...fields].map((field) => Buffer.from(field)));
  return Buffer.concat([encodeInteger(4 + body.length, 4), body]);
}

function findBox(file, type) {
  const offset = file.indexOf(type) - 4;
  return file.subarray(offset, offset + file.readUInt32BE(offset));
}

function encodeInteger(value, byteCount) {
  const bytes = Buffer.alloc(byteCount);
  bytes.writeUIntBE(value, 0, byteCount);
  return bytes;
}
