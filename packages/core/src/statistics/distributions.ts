// A statistics library would add 300 kB to the app for these two functions. The formula numbers
// are those of Abramowitz and Stegun, Handbook of Mathematical Functions.

/** Below this, subtracting from 1 leaves too few significant digits. */
const MIN_SUBTRACTED_PROBABILITY = 1e-6;

/** Returns the standard normal quantile of `probability`, within 0.00045 (formula 26.2.23). */
export function calculateNormalQuantile(probability: number): number {
  const t = Math.sqrt(-2 * Math.log(Math.min(probability, 1 - probability)));
  const numerator = 2.515517 + t * (0.802853 + t * 0.010328);
  const denominator = 1 + t * (1.432788 + t * (0.189269 + t * 0.001308));
  return Math.sign(probability - 0.5) * (t - numerator / denominator);
}

/**
 * Returns the probability that Student's t exceeds `tStatistic`, which must not be negative, for
 * an integer `degreesOfFreedom` (formulas 26.7.3 and 26.7.4).
 */
export function calculateStudentTail(tStatistic: number, degreesOfFreedom: number): number {
  const angle = Math.atan(tStatistic / Math.sqrt(degreesOfFreedom));
  const cosineSquared = Math.cos(angle) ** 2;
  const isOdd = degreesOfFreedom % 2 === 1;

  let power = isOdd ? 1 : 0;
  let term = isOdd ? Math.sin(2 * angle) / Math.PI : Math.sin(angle);
  let centralProbability = isOdd ? (2 * angle) / Math.PI : 0;
  for (; power < degreesOfFreedom; power += 2) {
    centralProbability += term;
    term *= (cosineSquared * (power + 1)) / (power + 2);
  }
  if (1 - centralProbability > MIN_SUBTRACTED_PROBABILITY) return (1 - centralProbability) / 2;

  // The infinite series sums to 1, so its remaining terms are the two tails.
  let tailProbability = 0;
  for (; term > tailProbability * Number.EPSILON; power += 2) {
    tailProbability += term;
    term *= (cosineSquared * (power + 1)) / (power + 2);
  }
  return tailProbability / 2;
}
