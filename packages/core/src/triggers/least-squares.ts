import { calculateDotProduct, calculateSumOfSquares } from '../statistics';

/** Regressions of any values on the same controls. */
interface LeastSquares {
  calculateResiduals: (values: number[]) => number[];
  /** The residuals' sum of squares, at half the cost of the residuals. */
  calculateResidualSquares: (values: number[]) => number;
}

/** A control with a shorter residual is linearly dependent, such as a weekday never logged. */
const MIN_RESIDUAL_LENGTH = 1e-6;

function subtractProjection(values: number[], unitVector: number[]): number[] {
  const coefficient = calculateDotProduct(values, unitVector);
  return values.map((value, index) => value - coefficient * (unitVector[index] ?? 0));
}

/** Orthonormalizes `controls`, each of which is one regression column (modified Gram-Schmidt). */
export function createLeastSquares(controls: number[][]): LeastSquares {
  const basis: number[][] = [];
  const calculateResiduals = (values: number[]): number[] =>
    basis.reduce(subtractProjection, values);

  for (const control of controls) {
    const residuals = calculateResiduals(control);
    const length = Math.sqrt(calculateSumOfSquares(residuals));
    if (length > MIN_RESIDUAL_LENGTH) basis.push(residuals.map((value) => value / length));
  }

  return {
    calculateResiduals,
    calculateResidualSquares: (values) =>
      calculateSumOfSquares(values) -
      calculateSumOfSquares(basis.map((unitVector) => calculateDotProduct(unitVector, values))),
  };
}
