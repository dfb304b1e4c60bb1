import { getEarlierDate, type LocalDate } from '@psolace/core/dates';
import { min } from 'drizzle-orm';

import type { Database } from '../database';
import { dlqiResponses } from '../schema/dlqi';
import { dailyEntries } from '../schema/entries';
import { notes } from '../schema/notes';
import { photos } from '../schema/photos';
import { doses } from '../schema/treatments';

/** Returns the date of the oldest entry, dose, photo, note or DLQI response. */
export async function findFirstRecordDate(database: Database): Promise<LocalDate | null> {
  let firstDate: LocalDate | null = null;
  for (const table of [dailyEntries, doses, photos, notes, dlqiResponses]) {
    const [row] = await database.select({ date: min(table.date) }).from(table);
    if (row?.date) firstDate = getEarlierDate(firstDate ?? row.date, row.date);
  }
  return firstDate;
}
