import { BACKUP_LIMITS, BackupError } from '@psolace/core/backup';
import { ZipError } from '@psolace/core/zip';

import { i18n } from '@/i18n';

import { formatNumber } from './format';

interface ErrorDescription {
  title: string;
  message: string;
}

export function describeFileSize(byteCount: number): string {
  if (byteCount >= 1e9)
    return i18n.t('backup:sizes.gigabytes', { size: formatNumber(byteCount / 1e9) });
  if (byteCount >= 1e6)
    return i18n.t('backup:sizes.megabytes', { size: formatNumber(byteCount / 1e6) });
  return i18n.t('backup:sizes.kilobytes', { size: formatNumber(Math.ceil(byteCount / 1e3)) });
}

export function describeExportError(error: Error): ErrorDescription {
  return {
    title: i18n.t('backup:export.errorTitle'),
    message: i18n.t(
      `backup:export.errors.${error instanceof BackupError ? 'tooLarge' : 'unknown'}`,
      {
        archiveSize: describeFileSize(BACKUP_LIMITS.archiveByteCount),
      },
    ),
  };
}

export function describeRestoreError(error: Error): ErrorDescription {
  // The message of any other error can contain diary values.
  const { code, message: detail } =
    error instanceof BackupError || error instanceof ZipError
      ? error
      : { code: 'unknown' as const, message: '' };
  const reason = i18n.t(`backup:restore.errors.${code}.reason`, {
    archiveSize: describeFileSize(BACKUP_LIMITS.archiveByteCount),
    detail,
    documentSize: describeFileSize(BACKUP_LIMITS.documentByteCount),
    photoSize: describeFileSize(BACKUP_LIMITS.photoByteCount),
    photoCount: formatNumber(BACKUP_LIMITS.photoCount),
  });
  return {
    title: i18n.t(`backup:restore.errors.${code}.title`),
    message: i18n.t('backup:restore.unchanged', { reason }),
  };
}
