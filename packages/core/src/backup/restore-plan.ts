import type { LocalDate } from '../dates';
import { getElapsedRange, getRunStatus, type ProgramRun } from '../programs';
import {
  type DiaryTables,
  getUniqueKey,
  TABLE_NAMES,
  type TableName,
  type TableRow,
} from './diary-tables';

interface TableChanges<Row> {
  addedRows: Row[];
  /** Each has the id of the local row that it replaces. */
  replacementRows: Row[];
}

export interface RestorePlan {
  changes: { [Name in TableName]: TableChanges<TableRow<Name>> };
  /** The backup's active run is added as ended, because another run is active on the phone. */
  endsBackupRun: boolean;
}

function planTableChanges<Name extends TableName>(
  tableName: Name,
  localRows: DiaryTables[Name],
  backupRows: DiaryTables[Name],
): TableChanges<TableRow<Name>> {
  const localRowsByKey = new Map(localRows.map((row) => [getUniqueKey(tableName, row), row]));
  const localRowsById = new Map(localRows.map((row) => [row.id, row]));
  const changes: TableChanges<TableRow<Name>> = { addedRows: [], replacementRows: [] };
  for (const row of backupRows) {
    const localRow = localRowsByKey.get(getUniqueKey(tableName, row)) ?? localRowsById.get(row.id);
    if (!localRow) changes.addedRows.push(row);
    else if (row.updatedAt > localRow.updatedAt) {
      changes.replacementRows.push({ ...row, id: localRow.id });
    }
  }
  return changes;
}

/** Returns the local run that is still active after the merge. */
function findRemainingActiveRun(
  localRuns: ProgramRun[],
  backupRuns: ProgramRun[],
): ProgramRun | undefined {
  return localRuns.find(
    ({ id, status, updatedAt }) =>
      status === 'active' &&
      !backupRuns.some(
        (run) => run.id === id && run.status !== 'active' && run.updatedAt > updatedAt,
      ),
  );
}

/** Adjusts the backup's runs so that none reopens and at most one is active after the merge. */
function reconcileRuns(
  localRuns: ProgramRun[],
  backupRuns: ProgramRun[],
  today: LocalDate,
): { programRuns: ProgramRun[]; endsBackupRun: boolean } {
  const closedIds = new Set(localRuns.filter((run) => run.status !== 'active').map(({ id }) => id));
  const runs = backupRuns
    .filter((run) => run.status !== 'active' || !closedIds.has(run.id))
    .map((run) => ({ ...run, status: getRunStatus(run, today) }));
  const localRun = findRemainingActiveRun(localRuns, runs);
  const conflictingRun =
    localRun && runs.find((run) => run.status === 'active' && run.id !== localRun.id);

  return {
    endsBackupRun: conflictingRun !== undefined,
    programRuns: runs.map((run) =>
      run === conflictingRun
        ? { ...run, status: 'ended', endedAt: getElapsedRange(run, today).endDate }
        : run,
    ),
  };
}

export function hasDiaryRecords(tables: DiaryTables): boolean {
  const { dailyEntries, doses, notes, dlqiResponses, photos } = tables;
  return [dailyEntries, doses, notes, dlqiResponses, photos].some((rows) => rows.length > 0);
}

/** Plans a merge that deletes nothing: of two rows for one record, the later `updatedAt` wins. */
export function planRestore(
  localTables: DiaryTables,
  backupTables: DiaryTables,
  { userId, today }: { userId: string; today: LocalDate },
): RestorePlan {
  const { programRuns, endsBackupRun } = reconcileRuns(
    localTables.programRuns,
    backupTables.programRuns,
    today,
  );
  const incomingTables: DiaryTables = {
    ...backupTables,
    programRuns,
    profiles: backupTables.profiles.map((profile) => ({ ...profile, userId })),
    // In a diary in use, an old draft would reappear over a record that has been saved since.
    drafts: hasDiaryRecords(localTables) ? [] : backupTables.drafts,
  };
  const changes = Object.fromEntries(
    TABLE_NAMES.map((name) => [
      name,
      planTableChanges(name, localTables[name], incomingTables[name]),
    ]),
  ) as RestorePlan['changes'];
  return { changes, endsBackupRun };
}

/** Returns the row count of each table that has such rows, or null when no table has. */
export function countChangedRows(
  { changes }: RestorePlan,
  kind: keyof TableChanges<unknown>,
): Partial<Record<TableName, number>> | null {
  const names = TABLE_NAMES.filter((name) => changes[name][kind].length > 0);
  if (names.length === 0) return null;
  return Object.fromEntries(names.map((name) => [name, changes[name][kind].length]));
}
