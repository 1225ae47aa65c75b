import { open } from 'node:fs/promises';

const HEADER_BYTES = 8;
const LARGE_HEADER_BYTES = 16;
/** A box with this size field stores a 64-bit size after its type. */
const LARGE_SIZE_MARKER = 1;

export interface Mp4Box {
  type: string;
  /** Declared offset of the first byte after the box. It exceeds the size of a truncated file. */
  endOffset: number;
}

/** Lists the top-level boxes of an MP4 or QuickTime file, reading only their headers. */
export async function readMp4Boxes(filePath: string): Promise<Mp4Box[]> {
  const file = await open(filePath);
  try {
    const { size: fileSizeBytes } = await file.stat();
    const header = Buffer.alloc(LARGE_HEADER_BYTES);
    const boxes: Mp4Box[] = [];
    let offset = 0;
    while (offset + HEADER_BYTES <= fileSizeBytes) {
      await file.read(header, 0, header.length, offset);
      const sizeField = header.readUInt32BE(0);
      const sizeBytes =
        sizeField === LARGE_SIZE_MARKER ? Number(header.readBigUInt64BE(HEADER_BYTES)) : sizeField;
      // Size 0 extends the box to the end of the file.
      offset = sizeBytes === 0 ? fileSizeBytes : offset + sizeBytes;
      boxes.push({ type: header.toString('latin1', 4, HEADER_BYTES), endOffset: offset });
    }
    return boxes;
  } finally {
    await file.close();
  }
}
