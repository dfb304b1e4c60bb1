import { cholesky, dot, sumsqrd, transpose, triaLowSolve, triaUpSolve } from 'jstat';

/** Regressions of any values on the same controls. */
interface LeastSquares {
  calculateResiduals: (values: number[]) => number[];
  /** The residuals' sum of squares, at half the cost of the residuals. */
  calculateResidualSquares: (values: number[]) => number;
}

/** Keeps linearly dependent controls solvable, such as a weekday that is never logged. */
const RIDGE_PENALTY = 1e-8;

export function calculateDotProduct(first: number[], second: number[]): number {
  return dot(first, second) as number;
}

/** Factorizes the normal equations of `controls`, each of which is one regression column. */
export function createLeastSquares(controls: number[][]): LeastSquares {
  const lowerFactor = cholesky(
    controls.map((first) =>
      controls.map(
        (second) => calculateDotProduct(first, second) + (first === second ? RIDGE_PENALTY : 0),
      ),
    ),
  );
  const upperFactor = transpose(lowerFactor) as number[][];
  const controlRows = transpose(controls) as number[][];

  function projectValues(values: number[]): number[] {
    const products = controls.map((control) => calculateDotProduct(control, values));
    return triaLowSolve(lowerFactor, products);
  }

  return {
    calculateResiduals: (values) => {
      const coefficients = triaUpSolve(upperFactor, projectValues(values));
      return controlRows.map(
        (row, index) => (values[index] ?? 0) - calculateDotProduct(row, coefficients),
      );
    },
    calculateResidualSquares: (values) => sumsqrd(values) - sumsqrd(projectValues(values)),
  };
}
