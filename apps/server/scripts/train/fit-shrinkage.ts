import { Matrix, solve } from 'ml-matrix';
import { combineVectors } from '../../src/models/vector-math';

/** The variance of one photo around its prototype, in the units of the prototype kernel. */
const PHOTO_VARIANCE = 4;

export interface Shrinkage {
  /** Takes and returns one mean for each prototype. The mean of a prototype without photos is ignored. */
  shrinkMeans(means: readonly Float32Array[]): Float32Array[];
  /** The posterior variance of each mean: high when neither the prototype nor its relatives have photos. */
  variances: Float32Array;
}

/** Kernel ridge regression: the fewer photos a prototype has, the more its mean follows its relatives'. */
export function fitShrinkage(photoCounts: readonly number[], kernel: Matrix): Shrinkage {
  const observedIndices = [...photoCounts.keys()].filter((index) => photoCounts[index]! > 0);
  const noise = Matrix.diag(observedIndices.map((index) => PHOTO_VARIANCE / photoCounts[index]!));
  const observedRows = kernel.subMatrixRow(observedIndices);
  const weights = solve(observedRows.subMatrixColumn(observedIndices).add(noise), observedRows);
  const explainedVariances = Matrix.mul(weights, observedRows).sum('column');
  return {
    shrinkMeans(means) {
      const observedMeans = observedIndices.map((index) => means[index]!);
      return means.map((_, index) => combineVectors(observedMeans, weights.getColumn(index)));
    },
    variances: Float32Array.from(kernel.diag(), (variance, index) => variance - explainedVariances[index]!),
  };
}
