type ZipErrorCode = 'notZip' | 'truncated' | 'corrupt' | 'unsafePath' | 'unsupportedZip';

export class ZipError extends Error {
  constructor(
    readonly code: ZipErrorCode,
    message: string,
  ) {
    super(message);
  }
}
