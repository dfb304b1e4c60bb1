import { toLocalDate } from '@psolace/core/dates';

import type { Adapters } from '@/adapters';
import { getDiaryFileName, openDiaryDatabase } from '@/db/open-diary-database';
import { findProfile, insertProfile } from '@/db/repositories/profile';

import { TEST_LOGINS } from '../../apps/api/dev/test-logins';
import { insertSampleDlqiResponses } from './dlqi';
import { insertSampleEntries } from './entries';
import { insertSampleNotes } from './notes';
import { insertSamplePhotos } from './photos';
import { insertSamplePrograms } from './programs';
import type { SampleContext } from './sample-context';
import { insertSampleTreatments } from './treatments';

const SAMPLE_DIARIES = [
  { userId: TEST_LOGINS.empty.id, displayName: 'Robin', diagnosis: 'pso', dayCount: 0 },
  { userId: TEST_LOGINS.oneWeek.id, displayName: 'Alex', diagnosis: 'both', dayCount: 7 },
  { userId: TEST_LOGINS.eightWeeks.id, displayName: 'Sam', diagnosis: 'both', dayCount: 56 },
  {
    userId: TEST_LOGINS.tenYears.id,
    displayName: 'Maximiliane-Josephine',
    diagnosis: 'both',
    dayCount: 3653,
  },
] as const;

async function insertSampleRecords(context: SampleContext): Promise<void> {
  await insertSampleEntries(context);
  await insertSampleTreatments(context);
  await insertSamplePrograms(context);
  await insertSampleDlqiResponses(context);
  await insertSampleNotes(context);
  await insertSamplePhotos(context);
}

async function createSampleDiary(
  adapters: Adapters,
  { userId, dayCount, ...profile }: (typeof SAMPLE_DIARIES)[number],
): Promise<void> {
  const handle = await openDiaryDatabase(adapters.sqlite, userId);
  const today = toLocalDate(new Date());
  await handle.database
    .transaction(async (database) => {
      if (await findProfile(database)) return;
      await insertProfile(database, userId, { ...profile, reminderTime: null });
      if (dayCount > 0) await insertSampleRecords({ database, adapters, userId, today, dayCount });
    })
    .finally(handle.closeDatabase);
}

/** Returns adapters that fill a test login's diary the first time that the app opens it. */
export function addSampleDiaries(adapters: Adapters): Adapters {
  return {
    ...adapters,
    sqlite: {
      ...adapters.sqlite,
      async openConnection(fileName) {
        const diary = SAMPLE_DIARIES.find(({ userId }) => getDiaryFileName(userId) === fileName);
        const markerKey = `sample-${fileName}`;
        if (diary && !(await adapters.deviceStorage.getItem(markerKey))) {
          await createSampleDiary(adapters, diary).catch((error: unknown) => {
            console.error(error);
            throw error;
          });
          await adapters.deviceStorage.setItem(markerKey, 'created');
        }
        return adapters.sqlite.openConnection(fileName);
      },
    },
  };
}
