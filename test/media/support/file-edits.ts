// Edits of file bytes, for sources that FFmpeg cannot write, or writes differently by version.

import { readFile, stat, truncate, writeFile } from 'node:fs/promises';

/** From the box type of a version 0 track header to its display matrix. */
const MATRIX_OFFSET = 44;
const FIXED_POINT_ONE = 0x10000;

async function editFile(filePath, editBytes) {
  const bytes = await readFile(filePath);
  editBytes(bytes);
  await writeFile(filePath, bytes);
  return filePath;
}

export function setRotationTag(mp4Path, clockwiseDegrees) {
  const cosine = Math.round(Math.cos((clockwiseDegrees * Math.PI) / 180));
  const sine = Math.round(Math.sin((clockwiseDegrees * Math.PI) / 180));
  return editFile(mp4Path, (bytes) => {
    const matrixOffset = bytes.lastIndexOf('tkhd') + MATRIX_OFFSET;
    for (const [index, value] of [cosine, sine, 0, -sine, cosine].entries()) {
      bytes.writeInt32BE(value * FIXED_POINT_ONE, matrixOffset + 4 * index);
    }
  });
}

/** Relabels the last track that has the given sample entry and configuration boxes. */
export function setUnknownCodec(mp4Path, boxTypes) {
  return editFile(mp4Path, (bytes) => {
    for (const boxType of boxTypes) {
      bytes.write('zzzz', bytes.lastIndexOf(boxType));
    }
  });
}

export function eraseSamples(mp4Path) {
  return editFile(mp4Path, (bytes) => {
    bytes.fill(0, bytes.indexOf('mdat') + 4, bytes.lastIndexOf('moov') - 4);
  });
}

/** Changes only the frame header of a baseline JPEG, which then no longer decodes. */
export function setJpegHeaderSize(jpegPath, width, height) {
  return editFile(jpegPath, (bytes) => {
    const headerOffset = bytes.indexOf('ffc0', 0, 'hex');
    bytes.writeUInt16BE(height, headerOffset + 5);
    bytes.writeUInt16BE(width, headerOffset + 7);
  });
}

export async function truncateToHalf(filePath) {
  const { size } = await stat(filePath);
  await truncate(filePath, Math.floor(size / 2));
  return filePath;
}
