import { createHash } from 'node:crypto';
import { computeDotProduct, normalizeVector } from '../../src/models/vector-math';
import type { EmbeddedPhoto } from './embed-photos';

export interface Fold {
  trainingPhotos: EmbeddedPhoto[];
  testPhotos: EmbeddedPhoto[];
}

type DuplicateIndex = Map<EmbeddedPhoto, EmbeddedPhoto[]>;

const FOLD_COUNT = 5;
/** Two photos are near-duplicates when both encoders' embeddings have at least this cosine. */
const DUPLICATE_SIMILARITY = 0.92;

/** Returns a reproducible number in [0, 1) for each distinct `key`. */
export function hashToUnitInterval(...key: (string | number)[]): number {
  return createHash('sha256').update(key.join('\n')).digest().readUInt32BE() / 2 ** 32;
}

/** Finds each photo's near-duplicates among other owners, who reuse stock photos. */
export function findNearDuplicates(photos: readonly EmbeddedPhoto[]): DuplicateIndex {
  const duplicates: DuplicateIndex = new Map(photos.map((photo) => [photo, []]));
  const vectorsByEncoder = (['siglip', 'classToken'] as const).map((name) =>
    photos.map(({ embeddings }) => normalizeVector(embeddings[name])),
  );
  photos.forEach((photo, index) => {
    photos.slice(0, index).forEach((other, otherIndex) => {
      if (photo.owner === other.owner) return;
      if (
        vectorsByEncoder.some(
          (vectors) => computeDotProduct(vectors[index]!, vectors[otherIndex]!) < DUPLICATE_SIMILARITY,
        )
      )
        return;
      duplicates.get(photo)!.push(other);
      duplicates.get(other)!.push(photo);
    });
  });
  return duplicates;
}

/** Splits by owner. A fold trains on no near-duplicate of its test photos. */
export function createFolds(
  photos: readonly EmbeddedPhoto[],
  duplicates: DuplicateIndex,
  seed: number,
): Fold[] {
  const owners = [...new Set(photos.map(({ owner }) => owner))].sort(
    (first, second) => hashToUnitInterval(seed, first) - hashToUnitInterval(seed, second),
  );
  if (owners.length < FOLD_COUNT) {
    throw new Error(
      `Cross-validation needs "fit" photos from ${FOLD_COUNT} owners, but has ${owners.length}`,
    );
  }
  const groups = owners.map((owner) => photos.filter((photo) => photo.owner === owner));
  const isLarge = (group: EmbeddedPhoto[]): boolean => group.length > photos.length / FOLD_COUNT / 2;
  // Dealing the large owners first puts them in different folds.
  groups.sort((first, second) => Number(isLarge(second)) - Number(isLarge(first)));
  return Array.from({ length: FOLD_COUNT }, (_, foldIndex) => {
    const testPhotos = groups.filter((_, index) => index % FOLD_COUNT === foldIndex).flat();
    const excludedPhotos = new Set(testPhotos.flatMap((photo) => [photo, ...duplicates.get(photo)!]));
    return { testPhotos, trainingPhotos: photos.filter((photo) => !excludedPhotos.has(photo)) };
  });
}
