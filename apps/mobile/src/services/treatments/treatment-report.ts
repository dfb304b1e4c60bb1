import {
  countDaysInRange,
  type DateRange,
  getEarlierDate,
  type LocalDate,
} from '@psolace/core/dates';
import {
  compareSymptomSums,
  countDoses,
  type DlqiComparison,
  type DoseCounts,
  type DoseItem,
  findNextUnrecordedDate,
  findSuccessor,
  getBaselineRange,
  getDlqiRanges,
  getTreatmentPeriod,
  listDoseItems,
  type SymptomComparison,
  type Treatment,
} from '@psolace/core/treatments';

import type { Database } from '@/db/database';
import {
  findLastTakenDose,
  listCountedDoses,
  listDoses,
  listDosesDueFrom,
  listLatestDoses,
} from '@/db/repositories/doses';
import {
  countSideEffectNotes,
  listSideEffectNotes,
  type SideEffectNote,
} from '@/db/repositories/side-effects';
import { findLastDlqiResponse, sumSymptoms } from '@/db/repositories/treatment-results';
import { findTreatment, listTreatments } from '@/db/repositories/treatments';
import { refreshActiveRun } from '@/services/programs/program-runs';

const RECENT_DOSE_COUNT = 4;
const RECENT_SIDE_EFFECT_COUNT = 3;

export interface TreatmentHistory {
  /** The number of days that `doseCounts` covers. */
  countedDayCount: number;
  doseCounts: DoseCounts;
  /** Newest first. */
  recentDoseItems: DoseItem[];
  hasOlderDoseItems: boolean;
  lastTakenDate: LocalDate | null;
  sideEffectDayCount: number;
  /** Newest first. */
  recentSideEffectNotes: SideEffectNote[];
  symptomComparisons: SymptomComparison[];
  dlqiComparison: DlqiComparison | null;
}

export interface TreatmentReport {
  treatment: Treatment;
  nextDueDate: LocalDate | null;
  isInActiveRun: boolean;
  /** The later period of the same medicine, once this one has been started again. */
  successor: Treatment | null;
  /** Null until the treatment starts. */
  history: TreatmentHistory | null;
}

export interface SideEffectHistory {
  treatment: Treatment;
  /** Newest first. */
  notes: SideEffectNote[];
}

function getElapsedPeriod(treatment: Treatment, today: LocalDate): DateRange | null {
  return getTreatmentPeriod(treatment, { startDate: treatment.startDate, endDate: today });
}

/** Returns null for an unknown `treatmentId`. */
export async function loadSideEffectHistory(
  database: Database,
  treatmentId: string,
  today: LocalDate,
): Promise<SideEffectHistory | null> {
  const treatment = await findTreatment(database, treatmentId);
  if (treatment === null) return null;
  const period = getElapsedPeriod(treatment, today);
  return { treatment, notes: period ? await listSideEffectNotes(database, period) : [] };
}

/** Returns the last `maxCount` rows of the dose history, newest first. */
export async function listLatestDoseItems(
  database: Database,
  treatment: Treatment,
  today: LocalDate,
  maxCount: number,
): Promise<DoseItem[]> {
  const period = getElapsedPeriod(treatment, today);
  if (period === null) return [];

  const latestDoses = await listLatestDoses(database, treatment.id, period.endDate, maxCount);
  const range = { ...period, startDate: latestDoses[maxCount - 1]?.date ?? period.startDate };
  const doses = await listDoses(database, range, treatment.id);
  return listDoseItems(treatment, doses, range).slice(-maxCount).reverse();
}

async function loadDlqiComparison(
  database: Database,
  period: DateRange,
): Promise<DlqiComparison | null> {
  const ranges = getDlqiRanges(period);
  const earlier = await findLastDlqiResponse(database, ranges.earlier);
  const later = earlier && (await findLastDlqiResponse(database, ranges.later));
  return earlier && later && { earlier, later };
}

async function loadTreatmentHistory(
  database: Database,
  treatment: Treatment,
  today: LocalDate,
): Promise<TreatmentHistory | null> {
  const period = getElapsedPeriod(treatment, today);
  if (period === null) return null;

  const { anchorDate } = treatment.scheduleRevisions[0];
  const doses = await listCountedDoses(database, { treatmentId: treatment.id });
  const firstCountedDate = doses.reduce(
    (firstDate, { date }) => getEarlierDate(firstDate, date),
    getEarlierDate(anchorDate, period.endDate),
  );
  // Nothing is due on the stop date, so it counts only with a recorded dose.
  const endsWithoutDose =
    period.endDate === treatment.stopDate && !doses.some(({ date }) => date === period.endDate);
  const dayCount = countDaysInRange({ ...period, startDate: firstCountedDate });
  const doseItems = await listLatestDoseItems(database, treatment, today, RECENT_DOSE_COUNT + 1);
  const lastTakenDose = await findLastTakenDose(database, treatment.id, today);
  return {
    countedDayCount: endsWithoutDose ? dayCount - 1 : dayCount,
    doseCounts: countDoses(treatment, doses, period, today),
    recentDoseItems: doseItems.slice(0, RECENT_DOSE_COUNT),
    hasOlderDoseItems: doseItems.length > RECENT_DOSE_COUNT,
    lastTakenDate: lastTakenDose?.date ?? null,
    sideEffectDayCount: await countSideEffectNotes(database, period),
    recentSideEffectNotes: await listSideEffectNotes(database, period, RECENT_SIDE_EFFECT_COUNT),
    symptomComparisons: compareSymptomSums(
      await sumSymptoms(database, getBaselineRange(period)),
      await sumSymptoms(database, period),
    ),
    dlqiComparison: await loadDlqiComparison(database, period),
  };
}

/** Returns null for an unknown `treatmentId`. */
export async function loadTreatmentReport(
  database: Database,
  treatmentId: string,
  today: LocalDate,
): Promise<TreatmentReport | null> {
  const treatments = await listTreatments(database);
  const treatment = treatments.find(({ id }) => id === treatmentId);
  if (!treatment) return null;

  const dosesDueFromToday = await listDosesDueFrom(database, today);
  const activeRun = await refreshActiveRun(database, today);
  return {
    treatment,
    nextDueDate: findNextUnrecordedDate(treatment, dosesDueFromToday, today),
    isInActiveRun: activeRun?.treatmentId === treatmentId,
    successor: findSuccessor(treatment, treatments),
    history: await loadTreatmentHistory(database, treatment, today),
  };
}
