import { MEASURE_RANGES, SYMPTOM_RANGE } from '../entries';
import { type ChartSeriesName, findPeak, type Series } from '../statistics';
import type { ValueAxis } from './chart-data';

function createAxis({ min, max }: { min: number; max: number }): ValueAxis {
  return { min, max, ticks: [min, (min + max) / 2, max] };
}

export const SYMPTOM_AXIS = createAxis(SYMPTOM_RANGE);
export const YES_NO_AXIS: ValueAxis = { min: 0, max: 1, ticks: [0, 1], isYesNo: true };

/** Returns an axis from 0 that contains `series` and whose middle tick is a round number. */
function fitAxis(series: Series): ValueAxis {
  const halfPeak = Math.max(1, (findPeak(series)?.value ?? 0) / 2);
  const step = halfPeak <= 10 ? 1 : 5;
  return createAxis({ min: 0, max: 2 * step * Math.ceil(halfPeak / step) });
}

/** Ratings keep their whole scale. Amounts, whose limits are far above usual values, are fitted. */
export function getSeriesAxis(name: ChartSeriesName, series: Series): ValueAxis {
  switch (name) {
    case 'mood':
    case 'stress':
    case 'sleepQuality':
    case 'fatigue':
      return createAxis(MEASURE_RANGES[name]);
    case 'sleepHours':
    case 'alcoholUnits':
    case 'exerciseMinutes':
    case 'bodySurfaceAreaPercent':
    case 'head':
    case 'arms':
    case 'trunk':
    case 'legs':
    case 'highImpactSites':
    case 'morningStiffnessMinutes':
      return fitAxis(series);
    case 'smoked':
    case 'dactylitis':
    case 'heelPain':
    case 'lowBackPain':
    case 'treatmentTaken':
      return YES_NO_AXIS;
    default:
      return SYMPTOM_AXIS;
  }
}
