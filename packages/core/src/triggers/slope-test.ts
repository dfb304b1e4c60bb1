import { normal, rank, studentt, sumsqrd } from 'jstat';
import { Matrix, SingularValueDecomposition, wrap } from 'ml-matrix';

export interface SlopeTestResult {
  slope: number;
  /** One-sided, in the direction of `slope`. */
  pValue: number;
}

export type SlopeTest = (predictor: number[]) => SlopeTestResult;

/** A sum of squares below this is floating-point error. */
const MIN_SUM_OF_SQUARES = 1e-6;

/** Returns orthonormal rows that span `vectors`, which may be linearly dependent. */
function findOrthonormalBasis(vectors: number[][]): Matrix {
  const decomposition = new SingularValueDecomposition(new Matrix(vectors).transpose());
  const singularVectors = decomposition.leftSingularVectors.transpose().to2DArray();
  return new Matrix(singularVectors.slice(0, decomposition.rank));
}

function calculateResiduals(basis: Matrix, values: number[]): number[] {
  const row = Matrix.rowVector(values);
  return row.sub(row.mmul(basis.transpose()).mmul(basis)).to1DArray();
}

function toNormalScores(values: number[]): number[] {
  return rank(values).map((valueRank) => normal.inv(valueRank / (values.length + 1), 0, 1));
}

/**
 * Returns a t-test of one further predictor in the regression of `response` on `controls`. The
 * controls are factorized once, however many predictors are tested (Frisch-Waugh-Lovell theorem).
 */
export function createSlopeTest(response: number[], controls: number[][]): SlopeTest {
  const basis = findOrthonormalBasis(controls);
  const residuals = calculateResiduals(basis, response);
  const isResponseExplained = sumsqrd(residuals) < MIN_SUM_OF_SQUARES;
  // The p-value uses ranks, so that one sudden flare after one rare tag is not significant.
  const normalScores = toNormalScores(residuals);
  const normalScoreSquares = sumsqrd(normalScores);
  const degreesOfFreedom = response.length - basis.rows - 1;
  const projection = new Matrix([
    residuals,
    calculateResiduals(basis, normalScores),
    ...basis.to2DArray(),
  ]);

  return (predictor) => {
    const [residualProduct = 0, normalScoreProduct = 0, ...basisProducts] = projection
      .mmul(wrap(predictor, { rows: predictor.length }))
      .to1DArray();
    const predictorSquares = sumsqrd(predictor) - sumsqrd(basisProducts);
    if (isResponseExplained || predictorSquares < MIN_SUM_OF_SQUARES) {
      return { slope: 0, pValue: 1 };
    }

    const slope = residualProduct / predictorSquares;
    const correlation = normalScoreProduct / Math.sqrt(predictorSquares * normalScoreSquares);
    const tStatistic = correlation * Math.sqrt(degreesOfFreedom / (1 - correlation ** 2));
    return { slope, pValue: studentt.sf(Math.sign(slope) * tStatistic, degreesOfFreedom) };
  };
}
