export const ERROR_CODES = [
  'unsupported_codec',
  'no_space',
  'source_missing',
  'size_unreachable',
  'interrupted',
  'encode_failed',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

export class ExportError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ExportError';
    this.code = code;
  }
}

/** Reads the code of an `ExportError` or a transcoder rejection. Any other is `encode_failed`. */
export function getErrorCode(error: unknown): ErrorCode {
  const code = typeof error === 'object' && error !== null && 'code' in error ? error.code : null;
  return ERROR_CODES.find((errorCode) => errorCode === code) ?? 'encode_failed';
}
