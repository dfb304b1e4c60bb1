import type { LocalDate } from '@psolace/core/dates';
import { and, eq, gt, inArray, lte } from 'drizzle-orm';

import type { Database } from '@/db/database';
import {
  bodyPoints,
  dailyEntries,
  dlqiResponses,
  doses,
  notes,
  photos,
  programRuns,
  treatments,
} from '@/db/schema';

export interface DiaryTotals {
  rowCounts: Record<
    'dailyEntries' | 'photos' | 'dlqiResponses' | 'notes' | 'treatments' | 'doses' | 'programRuns',
    number
  >;
  privatePhotoCount: number;
}

export async function countDiaryRows(database: Database): Promise<DiaryTotals> {
  const privatePointIds = database
    .select({ id: bodyPoints.id })
    .from(bodyPoints)
    .where(eq(bodyPoints.isPrivate, true));
  return {
    rowCounts: {
      dailyEntries: await database.$count(dailyEntries),
      photos: await database.$count(photos),
      dlqiResponses: await database.$count(dlqiResponses),
      notes: await database.$count(notes),
      treatments: await database.$count(treatments),
      doses: await database.$count(doses),
      programRuns: await database.$count(programRuns),
    },
    privatePhotoCount: await database.$count(photos, inArray(photos.bodyPointId, privatePointIds)),
  };
}

/** Looks for a record dated after `afterDate`, if given, and up to `endDate`. */
export async function hasRecordBetween(
  database: Database,
  afterDate: LocalDate | null,
  endDate: LocalDate,
): Promise<boolean> {
  for (const table of [dailyEntries, doses, photos, notes, dlqiResponses]) {
    const rows = await database
      .select({ date: table.date })
      .from(table)
      .where(and(afterDate ? gt(table.date, afterDate) : undefined, lte(table.date, endDate)))
      .limit(1);
    if (rows.length > 0) return true;
  }
  return false;
}
