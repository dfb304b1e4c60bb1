import type { LocalDate } from '@psolace/core/dates';
import {
  applyScheduleChange,
  changeStartDate,
  findShortGap,
  isSameMedicine,
  type ShortGap,
  type Treatment,
  type TreatmentFormValues,
} from '@psolace/core/treatments';

import type { EditorData } from './treatment-editor';

type ScheduleValues = Pick<TreatmentFormValues, 'name' | 'startDate' | 'anchorDate' | 'schedule'>;

/** Returns the revisions that determine the due dates once `values` are saved. */
export function listRevisionsAfterSave(
  { target, stored, limits }: EditorData,
  { startDate, anchorDate, schedule }: ScheduleValues,
): Treatment['scheduleRevisions'] {
  const change = { anchorDate, schedule };
  if (!stored) return [{ ...change, effectiveDate: anchorDate }];
  if (target.mode === 'details') {
    return changeStartDate(stored.treatment, startDate, stored.hasDoses).scheduleRevisions;
  }
  return applyScheduleChange(stored.treatment, change, limits.minAnchorDate ?? anchorDate);
}

/** Returns null when saving `values` keeps the stored schedule, or leaves a full gap. */
export function findShortGapAfterSave(
  editorData: EditorData,
  values: ScheduleValues,
  today: LocalDate,
): ShortGap | null {
  const { stored, periods, initialValues } = editorData;
  const scheduleRevisions = listRevisionsAfterSave(editorData, values);
  if (scheduleRevisions === stored?.treatment.scheduleRevisions) return null;

  const storedPeriod = periods.find(({ id }) => id === stored?.treatment.id);
  // A restart under another name still follows the treatment that it copies.
  const otherPeriods = periods.filter(
    (period) =>
      period !== storedPeriod &&
      (isSameMedicine(period, values) || isSameMedicine(period, initialValues)),
  );
  const period = { stopDate: null, lastTakenDate: null, ...storedPeriod, scheduleRevisions };
  return findShortGap(period, otherPeriods, today);
}
