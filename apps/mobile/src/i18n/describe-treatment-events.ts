import type { ChartEvent } from '@psolace/core/charts';
import type { DateRange } from '@psolace/core/dates';
import { listTreatmentEvents, type Treatment } from '@psolace/core/treatments';

import { i18n } from '@/i18n';

/** Returns the starts and stops in `range` as labelled chart marks. */
export function describeTreatmentEvents(
  treatments: readonly Treatment[],
  range: DateRange,
): ChartEvent[] {
  return listTreatmentEvents(treatments, range).map(({ type, date, treatmentName }) => ({
    date,
    label: i18n.t(`treatments:events.${type}`, { name: treatmentName }),
  }));
}
