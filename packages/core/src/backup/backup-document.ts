import { z } from 'zod';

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

const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT_NAME), version: z.int().min(1) });
const documentSchema = z.object({ exportedAt: timestampSchema, tables: diaryTablesSchema });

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
  const header = headerSchema.safeParse(value).data;
  if (!header) throw new BackupError('notBackup', `format is not "${BACKUP_FORMAT_NAME}"`);
  if (header.version > BACKUP_FORMAT_VERSION) {
    throw new BackupError(
      'newerVersion',
      `version ${header.version} is above ${BACKUP_FORMAT_VERSION}`,
    );
  }

  const { data: document, error } = documentSchema.safeParse(value);
  if (error) {
    throw new BackupError('invalidDocument', `${error.issues[0]?.path.join('.')} is invalid`);
  }
  assertTableIntegrity(document.tables);
  return document;
}
