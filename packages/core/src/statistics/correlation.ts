import type { Series } from './series';
import { calculateAverage, calculateDotProduct, calculateSumOfSquares } from './vectors';

export const MIN_CORRELATION_PAIR_COUNT = 7;

export type Correlation =
  | { status: 'notEnoughData' | 'noVariation'; pairCount: number }
  | { status: 'calculated'; pairCount: number; coefficient: number };

// Compares the values themselves: the variance of a constant such as 0.2 does not evaluate to 0.
function isConstant(values: readonly number[]): boolean {
  return values.every((value) => value === values[0]);
}

function subtractMean(values: readonly number[]): number[] {
  const mean = calculateAverage(values);
  return values.map((value) => value - mean);
}

/** Returns Pearson's r, or null where it is undefined: when either input is empty or constant. */
export function calculatePearsonCorrelation(
  xValues: readonly number[],
  yValues: readonly number[],
): number | null {
  if (xValues.length !== yValues.length) {
    throw new RangeError(
      `xValues and yValues must have equal lengths, received ${xValues.length} and ${yValues.length}`,
    );
  }
  if (isConstant(xValues) || isConstant(yValues)) return null;

  const xDeviations = subtractMean(xValues);
  const yDeviations = subtractMean(yValues);
  const xSumOfSquares = calculateSumOfSquares(xDeviations);
  const ySumOfSquares = calculateSumOfSquares(yDeviations);
  const coefficient =
    calculateDotProduct(xDeviations, yDeviations) / Math.sqrt(xSumOfSquares * ySumOfSquares);
  // Rounding can put a perfect correlation just outside [-1, 1].
  return Math.max(-1, Math.min(1, coefficient));
}

/** Correlates the two series over the dates that both have. */
export function correlateSeries(xSeries: Series, ySeries: Series): Correlation {
  const xValues: number[] = [];
  const yValues: number[] = [];
  // Both series are sorted by date, so one merge pass pairs them.
  let xIndex = 0;
  let xPoint = xSeries[0];
  for (const { date, value } of ySeries) {
    while (xPoint && xPoint.date < date) {
      xIndex += 1;
      xPoint = xSeries[xIndex];
    }
    if (xPoint?.date !== date) continue;
    xValues.push(xPoint.value);
    yValues.push(value);
  }

  const pairCount = xValues.length;
  if (pairCount < MIN_CORRELATION_PAIR_COUNT) return { status: 'notEnoughData', pairCount };
  const coefficient = calculatePearsonCorrelation(xValues, yValues);
  if (coefficient === null) return { status: 'noVariation', pairCount };
  return { status: 'calculated', pairCount, coefficient };
}
