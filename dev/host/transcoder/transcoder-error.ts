import type { TranscoderErrorCode } from '../../../modules/transcoder/contract';

export class TranscoderError extends Error {
  readonly code: TranscoderErrorCode;

  constructor(code: TranscoderErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'TranscoderError';
    this.code = code;
  }
}
