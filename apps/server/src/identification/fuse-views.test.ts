import { expect, test } from 'vitest';
import { NO_PLANT, normalizeDistribution, OTHER_PLANT } from './classifier';
import { fuseViews } from './fuse-views';

/** Views with different `axisIndex` have embeddings with cosine 0.5. */
function createView(axisIndex, weights, defect = null) {
  const distribution = normalizeDistribution(
    ['a', 'b', 'c', NO_PLANT, OTHER_PLANT].map((label) => [label, weights[label] ?? 1e-6]),
  );
  const classToken = Float32Array.of(0, 0, 0, 1).with(axisIndex, 1);
  return { distribution, patchyProbability: 0, defect, embeddings: { classToken } };
}

test('views that agree raise the probability', () => {
  const { distribution } = fuseViews([0, 1, 2].map((axisIndex) => createView(axisIndex, { a: 0.7, b: 0.3 })));
  expect(distribution.get('a')).toBeGreaterThan(0.75);
  expect(distribution.get('a') + distribution.get('b')).toBeCloseTo(1);
});

test('a repeated photo adds no evidence', () => {
  const view = createView(0, { a: 0.7, b: 0.3 });
  expect(fuseViews([view, view, view]).distribution.get('a')).toBeCloseTo(0.7);
});

test('the label that both views allow ranks first', () => {
  const { distribution } = fuseViews([createView(0, { a: 0.6, c: 0.4 }), createView(1, { b: 0.6, c: 0.4 })]);
  expect(distribution.get('c')).toBeGreaterThan(0.8);
});

test('views of two different plants give no certainty, and no third plant', () => {
  const { distribution } = fuseViews([
    createView(0, { a: 0.99, c: 0.01 }),
    createView(1, { b: 0.99, c: 0.01 }),
  ]);
  expect(distribution.get('a')).toBeCloseTo(distribution.get('b'));
  expect(distribution.get('c')).toBeLessThan(0.1);
});

test('views that agree on a species outweigh their equal doubt', () => {
  const views = [0, 1, 2].map((axisIndex) => createView(axisIndex, { a: 0.5, [OTHER_PLANT]: 0.5 }));
  expect(fuseViews(views).distribution.get('a')).toBeGreaterThan(0.65);
});

test('a plant that one view of three shows stays plausible', () => {
  const views = [createView(0, { a: 1 }), createView(1, { a: 1 }), createView(2, { b: 1 })];
  expect(fuseViews(views).distribution.get('b')).toBeGreaterThan(0.05);
});

test.each([
  ['a defect', createView(0, { b: 1 }, 'blurred')],
  ['no plant', createView(0, { [NO_PLANT]: 1 })],
])('a view with %s is ignored beside a usable one', (_, unusableView) => {
  const usableView = createView(1, { a: 0.7, b: 0.3 });
  expect(fuseViews([unusableView, usableView])).toBe(usableView);
});

test('the defect is reported when every view has one', () => {
  expect(fuseViews([createView(0, { a: 1 }, 'dark'), createView(1, { a: 1 }, 'blurred')]).defect).toBe(
    'dark',
  );
});
