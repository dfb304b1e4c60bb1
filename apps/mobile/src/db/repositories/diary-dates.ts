import { getEarlierDate, type LocalDate } from '@psolace/core/dates';
import { and, gt, lte, min } from 'drizzle-orm';

import type { Database } from '../database';
import { dlqiResponses } from '../schema/dlqi';
import { dailyEntries } from '../schema/entries';
import { notes } from '../schema/notes';
import { photos } from '../schema/photos';
import { doses } from '../schema/treatments';

const DATED_TABLES = [dailyEntries, doses, photos, notes, dlqiResponses];

/** Returns the date of the oldest entry, dose, photo, note or DLQI response. */
export async function findFirstRecordDate(database: Database): Promise<LocalDate | null> {
  let firstDate: LocalDate | null = null;
  for (const table of DATED_TABLES) {
    const [row] = await database.select({ date: min(table.date) }).from(table);
    if (row?.date) firstDate = getEarlierDate(firstDate ?? row.date, row.date);
  }
  return firstDate;
}

/** Looks for a record dated after `afterDate`, if given, and up to `endDate`. */
export async function hasRecordBetween(
  database: Database,
  afterDate: LocalDate | null,
  endDate: LocalDate,
): Promise<boolean> {
  for (const table of DATED_TABLES) {
    const rows = await database
      .select({ date: table.date })
      .from(table)
      .where(and(afterDate ? gt(table.date, afterDate) : undefined, lte(table.date, endDate)))
      .limit(1);
    if (rows.length > 0) return true;
  }
  return false;
}
