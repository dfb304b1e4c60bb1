type BackupErrorCode =
  | 'notBackup'
  | 'multipleBackups'
  | 'newerVersion'
  | 'invalidDocument'
  | 'missingPhoto'
  | 'tooLarge';

/** The message names files and fields but never a value, which would be health data. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    message: string,
  ) {
    super(message);
  }
}
