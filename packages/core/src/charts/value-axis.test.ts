import { describe, expect, it } from 'vitest';

import { buildSeries } from '../../test/statistics';
import type { ChartSeriesName } from '../statistics';
import { getSeriesAxis } from './value-axis';

describe('getSeriesAxis', () => {
  it.each<[ChartSeriesName, number, number[]]>([
    ['itching', 2, [0, 5, 10]],
    ['mood', 2, [1, 3, 5]],
    ['smoked', 0, [0, 1]],
    ['treatmentTaken', 1, [0, 1]],
    ['legs', 35, [0, 20, 40]],
    ['alcoholUnits', 0, [0, 1, 2]],
    ['sleepHours', 10.5, [0, 6, 12]],
    ['exerciseMinutes', 45, [0, 25, 50]],
  ])('gives %s with a peak of %d the ticks %j', (name, peak, expectedTicks) => {
    expect(getSeriesAxis(name, buildSeries('2027-01-01', [peak])).ticks).toEqual(expectedTicks);
  });
});
