import type { Embeddings } from '../models/image-encoder';
import {
  computeDotProduct,
  computeSoftmax,
  normalizeVector,
  subtractVectors,
  sumValues,
} from '../models/vector-math';

export const OTHER_PLANT = 'other_plant';
export const NO_PLANT = 'no_plant';
export const ARTIFICIAL_TURF = 'artificial_turf';

const MIN_NO_PLANT_PROBABILITY = 0.12;

/** Probabilities by label: a species id, OTHER_PLANT, NO_PLANT or ARTIFICIAL_TURF. */
export type Distribution = Map<string, number>;

export interface Prediction {
  distribution: Distribution;
  /** The probability that the photo shows a patchy lawn, given that it shows a lawn. */
  patchyProbability: number;
}

/** Removes the variation within species from one embedding. */
export interface Whitening {
  embeddingName: keyof Embeddings;
  mean: number[];
  /** The Cholesky factor of the within-species covariance: its diagonal, and each row to the left of it. */
  diagonal: number[];
  lowerRows: Float32Array[];
}

export interface Classifier {
  /** The `getEncoderId` of the embeddings that it was fitted on. */
  encoderId: string;
  whitenings: Whitening[];
  /** A label has a prototype for each distinct appearance. `weights` parallels `computeFeatures`. */
  prototypes: { label: string; bias: number; weights: Float32Array[] }[];
  /** A logistic model of the unit SigLIP embedding. */
  patchiness: { bias: number; weights: Float32Array };
}

/** Solves the triangular system by forward substitution, and scales the result to unit length. */
export function whitenVector({ diagonal, lowerRows }: Whitening, centered: Float32Array): Float32Array {
  const whitened = new Float32Array(centered.length);
  lowerRows.forEach((row, index) => {
    whitened[index] = (centered[index]! - computeDotProduct(row, whitened)) / diagonal[index]!;
  });
  return normalizeVector(whitened);
}

/** Returns unit vectors: the SigLIP embedding, then one for each of `whitenings`. */
export function computeFeatures(whitenings: readonly Whitening[], embeddings: Embeddings): Float32Array[] {
  return [
    normalizeVector(embeddings.siglip),
    ...whitenings.map((whitening) =>
      whitenVector(
        whitening,
        subtractVectors(normalizeVector(embeddings[whitening.embeddingName]), whitening.mean),
      ),
    ),
  ];
}

export function classifyEmbeddings(
  { whitenings, prototypes, patchiness }: Classifier,
  embeddings: Embeddings,
): Prediction {
  const features = computeFeatures(whitenings, embeddings);
  const logits = Float32Array.from(
    prototypes,
    ({ bias, weights }) =>
      bias + sumValues(features.map((feature, index) => computeDotProduct(feature, weights[index]!))),
  );
  const distribution: Distribution = new Map();
  computeSoftmax(logits).forEach((probability, index) => {
    const { label } = prototypes[index]!;
    distribution.set(label, (distribution.get(label) ?? 0) + probability);
  });
  const patchyLogit = patchiness.bias + computeDotProduct(features[0]!, patchiness.weights);
  return { distribution, patchyProbability: 1 / (1 + Math.exp(-patchyLogit)) };
}

/** The threshold is low because an unfamiliar scene, such as bare soil, shares its probability with OTHER_PLANT. */
export function isPlantAbsent(distribution: Distribution): boolean {
  return distribution.get(NO_PLANT)! >= MIN_NO_PLANT_PROBABILITY;
}

export function normalizeDistribution(weights: readonly (readonly [string, number])[]): Distribution {
  const total = sumValues(weights.map(([, weight]) => weight));
  return new Map(weights.map(([label, weight]) => [label, weight / total]));
}
