export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function calculateAverage(values: readonly number[]): number {
  return calculateSum(values) / values.length;
}

export function calculateDotProduct(first: readonly number[], second: readonly number[]): number {
  // The trigger finder's inner loop: without a JIT, a callback for each element is much slower.
  let sum = 0;
  for (let index = 0; index < first.length; index += 1) {
    sum += (first[index] ?? 0) * (second[index] ?? 0);
  }
  return sum;
}

export function calculateSumOfSquares(values: readonly number[]): number {
  return calculateDotProduct(values, values);
}

/** Returns each value's rank from 1. Equal values share the mean of their ranks. */
export function calculateRanks(values: readonly number[]): number[] {
  const sortedValues = [...values].sort((first, second) => first - second);
  return values.map(
    (value) => (sortedValues.indexOf(value) + sortedValues.lastIndexOf(value)) / 2 + 1,
  );
}
