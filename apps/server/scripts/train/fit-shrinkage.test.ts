import { Matrix } from 'ml-matrix';
import { expect, test } from 'vitest';
import { fitShrinkage } from './fit-shrinkage';

test('photos reduce the variance of their prototype and of its relative only', () => {
  const kernel = new Matrix([
    [1, 0.5, 0],
    [0.5, 1, 0],
    [0, 0, 1],
  ]);
  expect([...fitShrinkage([4, 0, 0], kernel).variances]).toEqual([0.5, 0.875, 1]);
});
