import { countDaysInRange, getEarlierDate, type LocalDate } from '@psolace/core/dates';
import {
  compareTreatmentDlqi,
  compareTreatmentSymptoms,
  countDoses,
  type DlqiComparison,
  type Dose,
  type DoseCounts,
  type DoseItem,
  findNextUnrecordedDate,
  getBaselineRange,
  getTreatmentPeriod,
  listDoseItems,
  type SymptomComparison,
  type Treatment,
} from '@psolace/core/treatments';

import type { Database } from '@/db/database';
import { listDlqiResponses } from '@/db/repositories/dlqi';
import { listTreatmentDoses } from '@/db/repositories/doses';
import { listSymptomEntries } from '@/db/repositories/entry-series';
import { listSideEffectNotes, type SideEffectNote } from '@/db/repositories/side-effects';
import { findTreatment } from '@/db/repositories/treatments';
import { refreshActiveRun } from '@/services/programs/program-runs';

export interface TreatmentHistory {
  /** The number of days that `doseCounts` covers. */
  countedDayCount: number;
  doseCounts: DoseCounts;
  /** Newest first. */
  doseItems: DoseItem[];
  sideEffectNotes: SideEffectNote[];
  symptomComparisons: SymptomComparison[];
  dlqiComparison: DlqiComparison | null;
}

export interface TreatmentReport {
  treatment: Treatment;
  nextDueDate: LocalDate | null;
  isInActiveRun: boolean;
  /** Null until the treatment starts. */
  history: TreatmentHistory | null;
}

async function loadTreatmentHistory(
  database: Database,
  treatment: Treatment,
  doses: Dose[],
  today: LocalDate,
): Promise<TreatmentHistory | null> {
  const period = getTreatmentPeriod(treatment, { startDate: treatment.startDate, endDate: today });
  if (period === null) return null;

  const comparedRange = { ...getBaselineRange(period), endDate: period.endDate };
  const entries = await listSymptomEntries(database, comparedRange);
  const responses = await listDlqiResponses(database, comparedRange);
  const { anchorDate } = treatment.scheduleRevisions[0];
  const firstCountedDate = getEarlierDate(anchorDate, doses[0]?.date ?? period.endDate);
  return {
    countedDayCount: countDaysInRange({ ...period, startDate: firstCountedDate }),
    doseCounts: countDoses(treatment, doses, period, today),
    doseItems: listDoseItems(treatment, doses, period).reverse(),
    sideEffectNotes: await listSideEffectNotes(database, period),
    symptomComparisons: compareTreatmentSymptoms(entries, period),
    dlqiComparison: compareTreatmentDlqi(responses, period),
  };
}

/** Returns null for an unknown `treatmentId`. */
export async function loadTreatmentReport(
  database: Database,
  treatmentId: string,
  today: LocalDate,
): Promise<TreatmentReport | null> {
  const treatment = await findTreatment(database, treatmentId);
  if (treatment === null) return null;

  const doses = await listTreatmentDoses(database, treatmentId);
  const activeRun = await refreshActiveRun(database, today);
  return {
    treatment,
    nextDueDate: findNextUnrecordedDate(treatment, doses, today),
    isInActiveRun: activeRun?.treatmentId === treatmentId,
    history: await loadTreatmentHistory(database, treatment, doses, today),
  };
}
