import { CholeskyDecomposition, Matrix } from 'ml-matrix';
import { whitenVector, type Whitening } from '../../src/identification/classifier';
import {
  combineVectors,
  computeDotProduct,
  normalizeVector,
  subtractVectors,
  sumValues,
} from '../../src/models/vector-math';
import type { EmbeddedPhoto } from './embed-photos';
import type { Shrinkage } from './fit-shrinkage';

/** Added to the covariance diagonal, as a multiple of the mean eigenvalue. */
const COVARIANCE_SHRINKAGE = 0.3;

interface Discriminant {
  whitening: Whitening;
  /** A unit vector in the whitened space for each prototype. */
  directions: Float32Array[];
}

function factorCovariance(residuals: readonly Float32Array[]): Pick<Whitening, 'diagonal' | 'lowerRows'> {
  const size = residuals[0]!.length;
  const columns = Array.from({ length: size }, (_, column) =>
    new Float32Array(residuals.length).map((_, row) => residuals[row]![column]!),
  );
  const covariance = new Matrix(size, size);
  for (let row = 0; row < size; row++) {
    for (let column = 0; column <= row; column++) {
      const value = computeDotProduct(columns[row]!, columns[column]!) / residuals.length;
      covariance.set(row, column, value).set(column, row, value);
    }
  }
  covariance.add(Matrix.eye(size, size, (COVARIANCE_SHRINKAGE * covariance.trace()) / size));
  const factor = new CholeskyDecomposition(covariance).lowerTriangularMatrix;
  return {
    diagonal: factor.diag(),
    lowerRows: factor.to2DArray().map((row, index) => new Float32Array(row.slice(0, index))),
  };
}

/** Linear discriminant analysis. `memberships` holds, for each prototype, its share of each photo. */
export function fitDiscriminant(
  embeddingName: Whitening['embeddingName'],
  photos: readonly EmbeddedPhoto[],
  memberships: readonly number[][],
  { shrinkMeans }: Shrinkage,
): Discriminant {
  const vectors = photos.map(({ embeddings }) => normalizeVector(embeddings[embeddingName]));
  const mean = combineVectors(vectors);
  const centered = vectors.map((vector) => subtractVectors(vector, mean));
  const photoCounts = memberships.map(sumValues);
  const means = memberships.map((shares, index) =>
    combineVectors(
      centered,
      shares.map((share) => share && share / photoCounts[index]!),
    ),
  );
  const residuals = memberships.flatMap((shares, prototypeIndex) =>
    centered
      .filter((_, index) => shares[index] === 1 && photos[index]!.isNamed)
      .map((vector) => subtractVectors(vector, means[prototypeIndex]!)),
  );
  const whitening = { embeddingName, mean: [...mean], ...factorCovariance(residuals) };
  return {
    whitening,
    directions: shrinkMeans(means).map((vector) => whitenVector(whitening, vector)),
  };
}
