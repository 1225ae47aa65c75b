export const BITS_PER_BYTE = 8;
export const BYTES_PER_MB = 1_048_576;
export const MS_PER_SECOND = 1000;
