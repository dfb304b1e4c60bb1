import * as v from 'valibot';

import { timestampSchema } from '../dates';
import { BackupError } from './backup-error';
import { type DiaryTables, diaryTablesSchema } from './diary-tables';
import { assertTableIntegrity } from './table-integrity';

const BACKUP_FORMAT_NAME = 'psolace-diary';

/** See docs/export-format.md for the steps that go with a new version. */
export const BACKUP_FORMAT_VERSION = 1;

export interface BackupDocument {
  exportedAt: string;
  tables: DiaryTables;
}

const headerSchema = v.object({
  format: v.literal(BACKUP_FORMAT_NAME),
  version: v.pipe(v.number(), v.integer(), v.minValue(1)),
});
const documentSchema = v.object({ exportedAt: timestampSchema, tables: diaryTablesSchema });

export function serializeBackupDocument(document: BackupDocument): string {
  return JSON.stringify({
    format: BACKUP_FORMAT_NAME,
    version: BACKUP_FORMAT_VERSION,
    ...document,
  });
}

function parseJson(json: string): unknown {
  try {
    return JSON.parse(json);
  } catch {
    throw new BackupError('invalidDocument', 'document is not valid JSON');
  }
}

export function parseBackupDocument(json: string): BackupDocument {
  const value = parseJson(json);
  if (!v.is(headerSchema, value))
    throw new BackupError('notBackup', `format is not "${BACKUP_FORMAT_NAME}"`);
  if (value.version > BACKUP_FORMAT_VERSION) {
    throw new BackupError(
      'newerVersion',
      `version ${value.version} is above ${BACKUP_FORMAT_VERSION}`,
    );
  }

  const result = v.safeParse(documentSchema, value, { abortEarly: true });
  if (!result.success) {
    throw new BackupError('invalidDocument', `${v.getDotPath(result.issues[0])} is invalid`);
  }
  assertTableIntegrity(result.output.tables);
  return result.output;
}
