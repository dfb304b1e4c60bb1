import { BackupError } from './backup-error';
import { type DiaryTables, getUniqueKey, TABLE_NAMES, type TableName } from './diary-tables';

function assertUniqueRows<Name extends TableName>(tableName: Name, rows: DiaryTables[Name]): void {
  const ids = new Set(rows.map((row) => row.id));
  const uniqueKeys = new Set(rows.map((row) => getUniqueKey(tableName, row)));
  if (ids.size < rows.length || uniqueKeys.size < rows.length) {
    throw new BackupError('invalidDocument', `${tableName} has duplicate rows`);
  }
}

function assertForeignKey<Column extends string>(
  rows: Record<NoInfer<Column>, string | null>[],
  column: Column,
  parentRows: { id: string }[],
): void {
  const validIds = new Set([null, ...parentRows.map((row) => row.id)]);
  if (rows.some((row) => !validIds.has(row[column]))) {
    throw new BackupError('invalidDocument', `${column} references a missing row`);
  }
}

/** Checks the database's constraints that span rows, so that a restore fails before it writes. */
export function assertTableIntegrity(tables: DiaryTables): void {
  for (const tableName of TABLE_NAMES) assertUniqueRows(tableName, tables[tableName]);
  assertForeignKey(tables.doses, 'treatmentId', tables.treatments);
  assertForeignKey(tables.programRuns, 'treatmentId', tables.treatments);
  assertForeignKey(tables.dailyEntries, 'programRunId', tables.programRuns);
  assertForeignKey(tables.photos, 'bodyPointId', tables.bodyPoints);
  if (tables.programRuns.filter((run) => run.status === 'active').length > 1) {
    throw new BackupError('invalidDocument', 'programRuns has more than one active run');
  }
}
