import {
  calculateTaskProgress,
  getRunDlqiRange,
  getWeekRange,
  type ProgramRun,
  type TaskProgress,
  type WeekNumber,
} from '@psolace/core/programs';

import type { Database } from '@/db/database';
import { listDlqiResponses } from '@/db/repositories/dlqi';
import { listDoses } from '@/db/repositories/doses';
import { listEntries } from '@/db/repositories/entries';
import { listDiaryNotes } from '@/db/repositories/notes';
import { findLatestPhoto, listPhotos, type PhotoWithBodyPoint } from '@/db/repositories/photos';
import { listTreatments } from '@/db/repositories/treatments';

export interface ProgramWeek {
  run: ProgramRun;
  weekNumber: WeekNumber;
  tasks: TaskProgress[];
  /** The photo task suggests this spot again. Null when the spot is private. */
  latestPhoto: PhotoWithBodyPoint | null;
}

export async function loadProgramWeek(
  database: Database,
  run: ProgramRun,
  weekNumber: WeekNumber,
): Promise<ProgramWeek> {
  const range = getWeekRange(run, weekNumber);
  const tasks = calculateTaskProgress(run, weekNumber, {
    entries: await listEntries(database, range),
    photos: (await listPhotos(database, range)).map(({ photo }) => photo),
    notes: (await listDiaryNotes(database, range)).filter((note) => note.source === 'note'),
    dlqiResponses: await listDlqiResponses(database, getRunDlqiRange(run)),
    treatments: await listTreatments(database),
    doses: await listDoses(database, range),
  });
  const latestPhoto = await findLatestPhoto(database);
  return {
    run,
    weekNumber,
    tasks,
    latestPhoto: latestPhoto?.bodyPoint.isPrivate ? null : latestPhoto,
  };
}
