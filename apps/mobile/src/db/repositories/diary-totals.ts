import { eq, inArray } from 'drizzle-orm';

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
