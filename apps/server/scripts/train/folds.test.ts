import { expect, test } from 'vitest';
import { createFolds, findNearDuplicates } from './folds';

function createPhoto(owner, axisIndex) {
  const vector = new Float32Array(40).with(axisIndex, 1);
  return { owner, axisIndex, embeddings: { classToken: vector, siglip: vector } };
}

// Photos 30 to 39 repeat photos 0 to 9 under other owners.
const photos = Array.from({ length: 40 }, (_, index) => createPhoto(`owner-${index % 13}`, index % 30));

test.each([0, 1, 2])(
  'assignment %i tests each photo once, apart from its owner and its duplicates',
  (seed) => {
    const folds = createFolds(photos, findNearDuplicates(photos), seed);
    expect(
      folds.flatMap(({ testPhotos }) => testPhotos.map((photo) => photos.indexOf(photo))).sort(),
    ).toEqual([...photos.keys()].sort());
    for (const { trainingPhotos, testPhotos } of folds) {
      const isIndependent = (photo) =>
        testPhotos.every(({ owner, axisIndex }) => owner !== photo.owner && axisIndex !== photo.axisIndex);
      expect(trainingPhotos).toEqual(photos.filter(isIndependent));
    }
  },
);

test('rejects fewer owners than folds', () => {
  expect(() => createFolds(photos.slice(0, 2), new Map(), 0)).toThrow('from 5 owners, but has 2');
});
