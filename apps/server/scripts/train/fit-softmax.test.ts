import { expect, test } from 'vitest';
import { fitSoftmax } from './fit-softmax';

const terms = [Float32Array.of(1, 0, 0)];

test.each([
  ['exact labels', { targetIndices: [1] }, Math.log(6)],
  ['a label set', { targetIndices: [1, 2] }, Math.log(6)],
  ['an excluded class', { targetIndices: [1], excludedIndices: [2] }, Math.log(3)],
])('recovers odds of 3 to 1 with %s', (_, otherExample, expectedCoefficient) => {
  const [coefficient] = fitSoftmax([
    { ...otherExample, terms, targetIndices: [0], weight: 300 },
    { ...otherExample, terms, weight: 100 },
  ]);
  expect(coefficient).toBeCloseTo(expectedCoefficient, 2);
});
