import { Matrix } from 'ml-matrix';
import { expect, test } from 'vitest';
import { computeFeatures } from '../../src/identification/classifier';
import { computeDotProduct } from '../../src/models/vector-math';
import { fitDiscriminant } from './fit-discriminant';
import { fitShrinkage } from './fit-shrinkage';

// Axis 0 separates the species. Axis 1 varies widely within both, and its means differ by chance.
const VECTORS = [
  [0.3, 3, 20],
  [0.3, -1, 20],
  [-0.3, 1, 20],
  [-0.3, -3, 20],
];
const MEMBERSHIPS = [
  [1, 1, 0, 0],
  [0, 0, 1, 1],
  [0, 0, 0, 0],
];
const KERNEL = new Matrix([
  [1, 0, 0],
  [0, 1, 0.5],
  [0, 0.5, 1],
]);

const createEmbeddings = (vector) => ({ classToken: Float32Array.from(vector), siglip: Float32Array.of(1) });
const photos = VECTORS.map((vector) => ({ isNamed: true, embeddings: createEmbeddings(vector) }));
const { whitening, directions } = fitDiscriminant(
  'classToken',
  photos,
  MEMBERSHIPS,
  fitShrinkage([2, 2, 0], KERNEL),
);

test('variation within species counts less than the difference between them', () => {
  const [, feature] = computeFeatures([whitening], createEmbeddings([0.3, -0.5, 20]));
  expect(computeDotProduct(feature, directions[0])).toBeGreaterThan(
    computeDotProduct(feature, directions[1]),
  );
});

test('a prototype without photos takes the direction of its relative', () => {
  expect(computeDotProduct(directions[2], directions[1])).toBeCloseTo(1);
});
