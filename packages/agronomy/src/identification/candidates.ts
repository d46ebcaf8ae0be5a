import type { Candidate } from '@lawn/contract';
import { getTaxon, type Taxon } from '../catalog/catalog';
import type { Guide } from '../catalog/schema';

/** The fields of a candidate that the device stores. */
export type CompactCandidate = Pick<Candidate, 'taxonId' | 'probability'>;

/** Returns the summed probability of each key, highest first. Ids from a newer catalog are skipped. */
export function sumProbabilitiesBy<Key>(
  candidates: readonly CompactCandidate[],
  getKey: (taxon: Taxon) => Key,
): [key: Key, probability: number][] {
  const sums = new Map<Key, number>();
  for (const { taxonId, probability } of candidates) {
    const taxon = getTaxon(taxonId);
    if (taxon) sums.set(getKey(taxon), (sums.get(getKey(taxon)) ?? 0) + probability);
  }
  return [...sums].sort(([, first], [, second]) => second - first);
}

export function getGenus({ scientificName }: Pick<Taxon, 'scientificName'>): string {
  return scientificName.split(' ')[0]!;
}

/** True for lawn grasses, and for the weeds that can be mistaken for them. */
export function isGrassLike(guide: Guide): boolean {
  return guide.category === 'weed'
    ? ['grass', 'sedge', 'grass_like'].includes(guide.weedType)
    : guide.category === 'grass';
}

function sumMatchingProbability(
  candidates: readonly CompactCandidate[],
  isMatch: (guide: Guide) => boolean,
): number {
  return new Map(sumProbabilitiesBy(candidates, ({ guide }) => isMatch(guide))).get(true) ?? 0;
}

export function sumGrassLikeProbability(candidates: readonly CompactCandidate[]): number {
  return sumMatchingProbability(candidates, isGrassLike);
}

export function sumTurfProbability(candidates: readonly CompactCandidate[]): number {
  return sumMatchingProbability(candidates, ({ category }) => category === 'grass');
}
