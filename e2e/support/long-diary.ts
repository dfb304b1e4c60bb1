import type { DiaryTables } from '@psolace/core/backup';
import { addDays, toLocalDate } from '@psolace/core/dates';
import { parseSummaryOptions } from '@psolace/core/summary';
import { buildDiaryTables } from '@psolace/core/testing/backup';
import { buildDlqiResponse } from '@psolace/core/testing/dlqi';
import { buildDailyEntries, buildSymptomRatings } from '@psolace/core/testing/entries';
import { buildNote } from '@psolace/core/testing/notes';
import { buildBodyPoint, buildPhoto } from '@psolace/core/testing/photos';
import { buildProgramRun } from '@psolace/core/testing/programs';
import { buildStoredRecord } from '@psolace/core/testing/records';
import { buildDose, buildTreatment } from '@psolace/core/testing/treatments';

const DAY_COUNT = 180;
const PHOTO_SIZE = { width: 300, height: 400 };

/** Near the length limit: prose, one unbreakable word, and more lines than a page holds. */
export const LONG_NOTES = [
  ...Array.from(
    { length: 6 },
    (_, index) => `${'The itch kept me awake again. '.repeat(65)}End ${index}.`,
  ),
  'W'.repeat(2000),
  Array.from({ length: 100 }, (_, index) => `Line ${index}`).join('\n'),
];

/** 180 days with long notes, 12 photos and a full first summary page. */
export function buildLongDiary(): DiaryTables {
  const getDate = (dayIndex: number) => addDays(toLocalDate(new Date()), dayIndex - DAY_COUNT);
  const bodyPoints = [
    buildBodyPoint(),
    buildBodyPoint({ side: 'front', x: 0.4, y: 0.7, label: 'Right knee' }),
  ];
  const treatments = [
    'Calcipotriol and betamethasone foam',
    'Emollient',
    'Scalp solution',
    'Tablets',
    'Folic acid',
    'Injection pen',
    'Nail lacquer',
    'Coal tar shampoo',
  ].map((name, index) =>
    buildTreatment({ name, dosage: 'As prescribed', startDate: getDate(20 + 15 * index) }),
  );
  const options = {
    ...parseSummaryOptions(null),
    topics: ['The itch wakes me.', 'My knee swells.', 'The foam stings.'],
  };
  return buildDiaryTables({
    preferences: [{ ...buildStoredRecord(), key: 'summaryOptions', value: options }],
    dailyEntries: buildDailyEntries(getDate(0), DAY_COUNT, (dayIndex) => ({
      ...buildSymptomRatings(Math.round(4 + 3 * Math.sin(dayIndex / 9))),
      jointPain: 3,
      jointSwelling: dayIndex % 6 === 0,
      swollenJoints: dayIndex % 6 === 0 ? ['right.knee', 'left.wrist'] : [],
      highImpactSites: ['scalp', 'nails'],
      morningStiffnessMinutes: 30,
    })),
    treatments,
    doses: treatments.map((treatment) => buildDose(treatment)),
    programRuns: [10, 100].map((dayIndex) =>
      buildProgramRun({ startDate: getDate(dayIndex), status: 'completed' }),
    ),
    dlqiResponses: [22, 14].map((total, index) =>
      buildDlqiResponse({ total, date: getDate(150 * index) }),
    ),
    notes: LONG_NOTES.map((text, index) => buildNote({ text, date: getDate(20 * index) })),
    bodyPoints,
    photos: Array.from({ length: 12 }, (_, index) =>
      buildPhoto({
        ...PHOTO_SIZE,
        bodyPointId: bodyPoints[index < 7 ? 0 : 1]!.id,
        date: getDate(14 * index),
        caption: 'After a week without the cream.',
      }),
    ),
  });
}

/** `buildLongDiary` with the name, topics and treatments near their length limits. */
export function buildLongTextDiary(): DiaryTables {
  const tables = buildLongDiary();
  const topic = 'The itch still wakes me, and I would like to ask about a stronger treatment. ';
  const options = {
    ...parseSummaryOptions(null),
    topics: Array.from({ length: 3 }, () => topic.repeat(2).trim()),
    fullName: 'Maximiliane Josephine Featherstonehaugh-Cholmondeley Berg',
    birthDate: '1984-05-17',
  };
  return {
    ...tables,
    preferences: [{ ...buildStoredRecord(), key: 'summaryOptions', value: options }],
    treatments: tables.treatments.map((treatment) => ({
      ...treatment,
      name: 'Calcipotriol and betamethasone dipropionate cutaneous foam',
      dosage: 'A thin layer on the elbows, knees and scalp, and never on the face or in skin folds',
    })),
    dailyEntries: tables.dailyEntries.map((entry) => ({
      ...entry,
      nailChanges: true,
      bodySurfaceAreaPercent: 4,
      sideEffects: entry.jointSwelling ? 'Stinging for a few minutes' : null,
    })),
    bodyPoints: [],
    photos: [],
  };
}
