import type { ChartEvent } from '@psolace/core/charts';
import type { DateRange } from '@psolace/core/dates';
import { listTreatmentEvents, type Treatment } from '@psolace/core/treatments';
import type { TFunction } from 'i18next';

/** Returns the starts and stops in `range` as labelled chart marks. */
export function describeTreatmentEvents(
  treatments: readonly Treatment[],
  range: DateRange,
  t: TFunction,
): ChartEvent[] {
  return listTreatmentEvents(treatments, range).map(({ type, date, treatmentName }) => ({
    date,
    label: t(`treatments:events.${type}`, { name: treatmentName }),
  }));
}
