import type { DiaryTables } from '../src/backup';
import { buildDlqiResponse } from './dlqi';
import { buildDailyEntries } from './entries';
import { buildNote } from './notes';
import { buildBodyPoint, buildPhoto } from './photos';
import { buildProfile } from './profile';
import { buildProgramRun } from './programs';
import { buildStoredRecord } from './records';
import { buildDose, buildTreatment } from './treatments';

/** Builds a diary that holds only a profile. */
export function buildDiaryTables(overrides: Partial<DiaryTables> = {}): DiaryTables {
  return {
    profiles: [buildProfile()],
    preferences: [],
    drafts: [],
    treatments: [],
    doses: [],
    programRuns: [],
    dailyEntries: [],
    notes: [],
    dlqiResponses: [],
    bodyPoints: [],
    photos: [],
    ...overrides,
  };
}

/** Builds a diary with rows in every table: three entries, and two photos of which one is private. */
export function buildPopulatedDiaryTables(): DiaryTables {
  const treatment = buildTreatment();
  const run = buildProgramRun({
    type: 'my_treatment',
    treatmentId: treatment.id,
    treatmentName: treatment.name,
  });
  const bodyPoints = [buildBodyPoint(), buildBodyPoint({ label: 'Groin', isPrivate: true })];
  return {
    profiles: [buildProfile()],
    preferences: [{ ...buildStoredRecord(), key: 'example', value: true }],
    drafts: [{ ...buildStoredRecord(), key: 'example', value: { text: 'Unsaved' } }],
    treatments: [treatment],
    doses: [buildDose(treatment)],
    programRuns: [run],
    dailyEntries: buildDailyEntries('2027-01-04', 3, (dayIndex) => ({
      programRunId: run.id,
      redness: dayIndex + 4,
      sleepHours: 7.5,
      note: 'Blåbær, café and 🌞',
    })),
    notes: [buildNote()],
    dlqiResponses: [buildDlqiResponse()],
    bodyPoints,
    photos: bodyPoints.map((point) => buildPhoto({ bodyPointId: point.id })),
  };
}
