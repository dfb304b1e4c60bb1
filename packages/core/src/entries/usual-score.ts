import type { SymptomRatings } from './entry-fields';
import { calculateSymptomScore } from './symptom-score';

const MIN_REFERENCE_DAY_COUNT = 3;
const MIN_DIFFERENCE = 1;

/** Compares the score of `entry` with the mean score of `referenceEntries`. */
export function compareWithUsualScore(
  entry: SymptomRatings,
  referenceEntries: readonly SymptomRatings[],
): 'above' | 'near' | 'below' | 'unknown' {
  if (referenceEntries.length < MIN_REFERENCE_DAY_COUNT) return 'unknown';
  const scoreSum = referenceEntries.reduce((sum, other) => sum + calculateSymptomScore(other), 0);
  const difference = calculateSymptomScore(entry) - scoreSum / referenceEntries.length;
  // Rounded, because 1.4 - 0.4 is less than 1 in floating point.
  if (Number(Math.abs(difference).toFixed(6)) < MIN_DIFFERENCE) return 'near';
  return difference > 0 ? 'above' : 'below';
}
