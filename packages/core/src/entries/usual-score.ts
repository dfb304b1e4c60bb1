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
  if (Math.abs(difference) < MIN_DIFFERENCE) return 'near';
  return difference > 0 ? 'above' : 'below';
}
