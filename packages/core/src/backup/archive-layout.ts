import { BackupError } from './backup-error';

export const DOCUMENT_PATH = 'diary.json';
export const PHOTO_DIRECTORY_PATH = 'photos';

/** The archive limits keep a backup within ZIP without the ZIP64 extension. */
export const BACKUP_LIMITS = {
  archiveByteCount: 4_000_000_000,
  photoCount: 30_000,
  documentByteCount: 50_000_000,
  photoByteCount: 20_000_000,
};

export function assertWithinLimit(limitName: keyof typeof BACKUP_LIMITS, value: number): void {
  if (value > BACKUP_LIMITS[limitName]) {
    throw new BackupError('tooLarge', `${limitName} ${value} exceeds ${BACKUP_LIMITS[limitName]}`);
  }
}
