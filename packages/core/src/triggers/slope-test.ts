import {
  calculateDotProduct,
  calculateNormalQuantile,
  calculateRanks,
  calculateStudentTail,
  calculateSumOfSquares,
} from '../statistics';
import { createLeastSquares } from './least-squares';

export interface SlopeTestResult {
  /** The sign of the slope. */
  direction: number;
  /** One-sided, in `direction`. */
  pValue: number;
}

export type SlopeTest = (predictor: number[]) => SlopeTestResult;

/** A sum of squares below this is rounding error. */
const MIN_SUM_OF_SQUARES = 1e-4;

function toNormalScores(values: number[]): number[] {
  return calculateRanks(values).map((valueRank) =>
    calculateNormalQuantile(valueRank / (values.length + 1)),
  );
}

/** Returns the coefficient of `predictor` in the regression of `response` on it and `controls`. */
export function estimateSlope(
  response: number[],
  controls: number[][],
  predictor: number[],
): number {
  const residuals = createLeastSquares(controls).calculateResiduals(predictor);
  return calculateDotProduct(residuals, response) / calculateSumOfSquares(residuals);
}

/**
 * Returns a t-test of one further predictor in the regression of `response` on `controls`. The
 * controls are factorized once, however many predictors are tested (Frisch-Waugh-Lovell theorem).
 */
export function createSlopeTest(response: number[], controls: number[][]): SlopeTest {
  const { calculateResiduals, calculateResidualSquares } = createLeastSquares(controls);
  const residuals = calculateResiduals(response);
  const isResponseExplained = calculateSumOfSquares(residuals) < MIN_SUM_OF_SQUARES;
  // With ranks, one sudden flare after one rare tag is not significant.
  const normalScores = toNormalScores(residuals);
  const normalScoreSquares = calculateSumOfSquares(normalScores);
  const normalScoreResiduals = calculateResiduals(normalScores);
  const degreesOfFreedom = response.length - controls.length - 1;

  return (predictor) => {
    const predictorSquares = calculateResidualSquares(predictor);
    if (isResponseExplained || predictorSquares < MIN_SUM_OF_SQUARES) {
      return { direction: 0, pValue: 1 };
    }

    const product = calculateDotProduct(predictor, normalScoreResiduals);
    const correlation = product / Math.sqrt(predictorSquares * normalScoreSquares);
    const tStatistic = correlation * Math.sqrt(degreesOfFreedom / (1 - correlation ** 2));
    return {
      direction: Math.sign(tStatistic),
      pValue: calculateStudentTail(Math.abs(tStatistic), degreesOfFreedom),
    };
  };
}
