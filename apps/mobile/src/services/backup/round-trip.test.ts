import type { DiaryTables } from '@psolace/core/backup';
import { addDays } from '@psolace/core/dates';
import { buildPopulatedDiaryTables } from '@psolace/core/testing/backup';
import { buildDlqiResponse } from '@psolace/core/testing/dlqi';
import { buildDailyEntry } from '@psolace/core/testing/entries';
import { buildNote } from '@psolace/core/testing/notes';
import { buildBodyPoint, buildPhoto } from '@psolace/core/testing/photos';
import { buildDose } from '@psolace/core/testing/treatments';
import {
  createDiary,
  exportArchive,
  openDiaryStorage,
  readDiarySnapshot,
  restoreArchive,
  uninstallApp,
} from '@test/diary-storage';
import fc from 'fast-check';

const baseTables = buildPopulatedDiaryTables();

const text = fc
  .string({
    unit: fc.oneof(fc.string({ unit: 'grapheme', maxLength: 1 }), fc.constantFrom('\n', '"', '\\')),
  })
  .map((value) => value.trim())
  .filter((value) => value !== '');
const date = fc.nat(3650).map((dayCount) => addDays('2017-01-01', dayCount));
const coordinate = fc.double({ min: 0, max: 1, noNaN: true });

const entry = fc
  .record({
    date,
    redness: fc.nat(10),
    nailChanges: fc.boolean(),
    smoked: fc.option(fc.boolean()),
    sleepHours: fc.option(fc.nat(48).map((halfHours) => halfHours / 2)),
    note: fc.option(text),
  })
  .map(buildDailyEntry);
const dose = fc
  .record({ date, status: fc.constantFrom('taken', 'skipped') })
  .map((values) => buildDose(baseTables.treatments[0]!, values));
const bodyPoint = fc
  .record({ x: coordinate, y: coordinate, isPrivate: fc.boolean() })
  .map(buildBodyPoint);

const diaryTables = fc
  .record({
    dailyEntries: fc.uniqueArray(entry, { minLength: 1, selector: (row) => row.date }),
    doses: fc.uniqueArray(dose, { minLength: 1, selector: (row) => row.date }),
    notes: fc.array(fc.record({ date, text }).map(buildNote), { minLength: 1 }),
    dlqiResponses: fc.array(fc.record({ date, total: fc.nat(30) }).map(buildDlqiResponse), {
      minLength: 1,
    }),
    bodyPoints: fc.array(bodyPoint, { minLength: 1, maxLength: 4 }),
    caption: fc.option(text),
  })
  .map(({ caption, ...tables }): DiaryTables => ({
    ...baseTables,
    ...tables,
    photos: tables.bodyPoints.map(({ id }) => buildPhoto({ bodyPointId: id, caption })),
  }));

it('restores equal rows in every table and equal photo files on a fresh install', async () => {
  await fc.assert(
    fc
      .asyncProperty(
        diaryTables,
        fc.uint8Array({ maxLength: 2000, size: 'max' }),
        async (tables, photoBytes) => {
          const source = await createDiary(tables, photoBytes);
          const expected = await readDiarySnapshot(source);
          const archive = await exportArchive(source);
          uninstallApp();
          const target = await openDiaryStorage();

          await restoreArchive(target, archive);

          // A new table would be empty on both sides, and so equal without being exported.
          expect(
            Object.keys(expected.rows).filter((name) => expected.rows[name]!.length === 0),
          ).toEqual([]);
          expect(await readDiarySnapshot(target)).toEqual(expected);
        },
      )
      .beforeEach(uninstallApp),
    { numRuns: 20 },
  );
});
