import type { Whitening } from '../../src/identification/classifier';
import { sumValues } from '../../src/models/vector-math';
import type { Dataset } from './dataset';
import type { EmbeddedPhoto } from './embed-photos';
import { fitDiscriminant } from './fit-discriminant';
import { fitShrinkage } from './fit-shrinkage';
import { isExampleOf } from './prototypes';

const DISCRIMINANT_EMBEDDING_NAMES = ['blendedClassToken', 'siglip'] as const;
/** The photo count at which a prototype's scarcity is one half. */
const HALF_SCARCITY_PHOTO_COUNT = 3;
const HUBNESS_PHOTO_FRACTION = 0.03;

/** The classifier before calibration. Each array has one entry for each prototype. */
export interface PrototypeModel {
  whitenings: Whitening[];
  /** Parallels `computeFeatures`: the text directions, then those of each discriminant. */
  directionsByFeature: Float32Array[][];
  /** 1 without photos, and near 0 with many. */
  scarcities: Float32Array;
  /** The uncertainty of the mean, which the photos of relatives also reduce. */
  variances: Float32Array;
  /** The mean score of a prototype's text on the photos that it matches best. Some names match everything. */
  hubness: Float32Array;
}

export function fitPrototypes(dataset: Dataset, photos: readonly EmbeddedPhoto[]): PrototypeModel {
  const { definitions, kernel, textDirections, textScoresByPhoto } = dataset;
  const memberships = definitions.map((definition) =>
    photos.map((photo) => Number(isExampleOf(photo, definition)) / photo.labels.length),
  );
  const photoCounts = memberships.map(sumValues);
  const shrinkage = fitShrinkage(photoCounts, kernel);
  const discriminants = DISCRIMINANT_EMBEDDING_NAMES.map((name) =>
    fitDiscriminant(name, photos, memberships, shrinkage),
  );
  const textScores = photos.map((photo) => textScoresByPhoto.get(photo)!);
  const matchCount = Math.ceil(HUBNESS_PHOTO_FRACTION * photos.length);
  return {
    whitenings: discriminants.map(({ whitening }) => whitening),
    directionsByFeature: [textDirections, ...discriminants.map(({ directions }) => directions)],
    scarcities: Float32Array.from(photoCounts, (count) => 1 / (1 + count / HALF_SCARCITY_PHOTO_COUNT)),
    variances: shrinkage.variances,
    hubness: Float32Array.from(definitions, (_, index) => {
      const sortedScores = new Float32Array(textScores.map((scores) => scores[index]!)).sort();
      return sumValues(sortedScores.slice(-matchCount)) / matchCount;
    }),
  };
}
