export const BITS_PER_BYTE = 8;
export const BYTES_PER_MB = 1_048_576;
export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;
export const MS_PER_HOUR = 60 * MS_PER_MINUTE;
