export { assertWithinLimit, BACKUP_LIMITS } from './archive-layout';
export { BACKUP_FORMAT_VERSION, type BackupDocument } from './backup-document';
export { BackupError } from './backup-error';
export { openBackupReader } from './backup-reader';
export { createBackupWriter } from './backup-writer';
export { type DiaryTables, omitPrivatePhotos, TABLE_NAMES, type TableName } from './diary-tables';
export type { DecimalSeparator } from './format-csv';
export { countChangedRows, hasDiaryRecords, planRestore, type RestorePlan } from './restore-plan';
