import type { SessionRow, SignInCodeRow, UserRow } from '../../src/repositories/accounts.js';
import type {
  BlockRow,
  ProfileRow,
  Sequenced,
  SequenceRange,
  TipRow,
} from '../../src/repositories/community.js';

interface ReportRow {
  /** The id of a tip or the userId of a profile. */
  targetId: string;
  reporterId: string;
}

export class Tables {
  users: UserRow[] = [];
  sessions: SessionRow[] = [];
  signInCodes: SignInCodeRow[] = [];
  profiles: ProfileRow[] = [];
  tips: TipRow[] = [];
  reports: ReportRow[] = [];
  blocks: BlockRow[] = [];
  lastSequence = 0;
}

/** Returns false when `row` is undefined. */
export function updateRow<Row extends object>(
  row: Row | undefined,
  changes: Partial<Row>,
): boolean {
  if (row) Object.assign(row, changes);
  return row !== undefined;
}

/** Deletes in place. Returns false when no row matches. */
export function deleteRows<Row>(rows: Row[], isMatch: (row: Row) => boolean): boolean {
  const matches = rows.filter(isMatch);
  for (const match of matches) rows.splice(rows.indexOf(match), 1);
  return matches.length > 0;
}

/** Returns false when the reporter already reported the target. */
export function insertReport({ reports }: Tables, targetId: string, reporterId: string): boolean {
  if (reports.some((row) => row.targetId === targetId && row.reporterId === reporterId))
    return false;
  reports.push({ targetId, reporterId });
  return true;
}

export function selectRange<Row extends { sequence: number }, Item>(
  rows: Row[],
  { beforeSequence, rowCount }: SequenceRange,
  selectItem: (row: Row) => Item,
): Sequenced<Item>[] {
  return rows
    .filter((row) => row.sequence < beforeSequence)
    .reverse()
    .slice(0, rowCount)
    .map((row) => ({ sequence: row.sequence, item: selectItem(row) }));
}

export function selectFlagged<Row extends { reportCount: number; hidden: boolean }>(
  rows: Row[],
): Row[] {
  return rows
    .filter((row) => row.reportCount > 0 || row.hidden)
    .sort((first, second) => second.reportCount - first.reportCount);
}
