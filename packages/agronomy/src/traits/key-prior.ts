import type { SpeciesTaxon } from '../catalog/catalog';
import type { CompactCandidate } from '../identification/candidates';
import { sumBy, sumProbabilities } from './arithmetic';
import { KEY_SPECIES, sumKeyProbability } from './trait-catalog';

/** The share of the key's probability spread over all its species, so that answers can overrule the photo. */
const SMOOTHING_WEIGHT = 0.05;

/** Each prevalence level doubles the weight. */
function getPrevalenceWeight({ species }: SpeciesTaxon): number {
  return sumBy(Object.values(species.prevalence), (level) => 2 ** level);
}

const TOTAL_PREVALENCE_WEIGHT = sumBy(KEY_SPECIES, getPrevalenceWeight);

/**
 * The key species that `candidates` omit share the unassigned probability in the proportion that the
 * photo gave to key species. None exceeds the lowest candidate, or it would have been listed.
 */
function estimateUnlistedCandidates(candidates: readonly CompactCandidate[]): CompactCandidate[] {
  const unlistedSpecies = KEY_SPECIES.filter(({ id }) => !candidates.some(({ taxonId }) => taxonId === id));
  const unlistedProbability = getUnassignedProbability(candidates) * sumKeyProbability(candidates);
  const totalWeight = sumBy(unlistedSpecies, getPrevalenceWeight);
  const upperBound = Math.min(...candidates.map(({ probability }) => probability));
  return unlistedSpecies.map((taxon) => ({
    taxonId: taxon.id,
    probability: Math.min(upperBound, (unlistedProbability * getPrevalenceWeight(taxon)) / totalWeight),
  }));
}

export function getUnassignedProbability(candidates: readonly CompactCandidate[]): number {
  return Math.max(0, 1 - sumProbabilities(candidates));
}

/** Returns the probability of every key species before any answer, whether or not `candidates` list it. */
export function buildKeyPrior(candidates: readonly CompactCandidate[]): CompactCandidate[] {
  const allCandidates = [...candidates, ...estimateUnlistedCandidates(candidates)];
  const probabilities = new Map(allCandidates.map(({ taxonId, probability }) => [taxonId, probability]));
  const keyProbability = sumKeyProbability(allCandidates);
  return KEY_SPECIES.map((taxon) => ({
    taxonId: taxon.id,
    probability:
      (1 - SMOOTHING_WEIGHT) * probabilities.get(taxon.id)! +
      (SMOOTHING_WEIGHT * keyProbability * getPrevalenceWeight(taxon)) / TOTAL_PREVALENCE_WEIGHT,
  }));
}
