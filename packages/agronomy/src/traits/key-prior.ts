import { isDanger } from '@lawn/contract';
import type { SpeciesTaxon } from '../catalog/catalog';
import { scaleProbabilities, sumBy, sumProbabilities } from '../identification/arithmetic';
import { sumGrassLikeProbability, type CompactCandidate } from '../identification/candidates';
import { KEY_SPECIES } from './trait-catalog';

/** Flattens the photo's probabilities: the key is used on the photos that the classifier finds hard. */
const PHOTO_EXPONENT = 0.8;
/** The share that is spread over all key species, so that answers can reach one that the photo omits. */
const SMOOTHING_WEIGHT = 0.05;
/** The classifier is calibrated on 2.5 grassy weed photos for each turf photo. The key treats both as equally common. */
const TURF_WEIGHT = 2.5;
/** Lets two answers raise the card of a dangerous species that the photo omits. */
const DANGER_SMOOTHING_FACTOR = 4;

function getSmoothingShare({ guide }: SpeciesTaxon): number {
  return (
    (SMOOTHING_WEIGHT / KEY_SPECIES.length) * (guide.hazards.some(isDanger) ? DANGER_SMOOTHING_FACTOR : 1)
  );
}

/** Shares the grass-like probability of `candidates`, which must be positive, among all key species. */
export function buildKeyPrior(candidates: readonly CompactCandidate[]): CompactCandidate[] {
  const probabilities = new Map(candidates.map(({ taxonId, probability }) => [taxonId, probability]));
  const getPhotoWeight = ({ id }: SpeciesTaxon): number => (probabilities.get(id) ?? 0) ** PHOTO_EXPONENT;
  const totalPhotoWeight = sumBy(KEY_SPECIES, getPhotoWeight);
  const weighted = KEY_SPECIES.map((taxon) => {
    const share =
      ((1 - SMOOTHING_WEIGHT) * getPhotoWeight(taxon)) / totalPhotoWeight + getSmoothingShare(taxon);
    return { taxonId: taxon.id, probability: share * (taxon.guide.category === 'grass' ? TURF_WEIGHT : 1) };
  });
  const scale = sumGrassLikeProbability(candidates) / sumProbabilities(weighted);
  return scaleProbabilities(weighted, () => scale);
}
