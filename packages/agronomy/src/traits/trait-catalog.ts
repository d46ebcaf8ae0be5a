import grassLikePlants from '../../data/traits/grass-like-plants.json';
import grassyWeeds from '../../data/traits/grassy-weeds.json';
import turf from '../../data/traits/turf.json';
import { getTaxon, SPECIES_TAXA, type SpeciesTaxon } from '../catalog/catalog';
import { sumGrassLikeProbability, type CompactCandidate } from '../identification/candidates';
import {
  TRAIT_QUESTIONS,
  type TraitOptionId,
  type TraitProbabilities,
  type TraitQuestionId,
} from './questions';
import { sumBy, sumProbabilities } from '../identification/arithmetic';

// The tests validate each file against traitFileSchema, which keeps validation out of app start-up.
const traitsBySpeciesId = new Map<string, Partial<Record<TraitQuestionId, TraitProbabilities>>>(
  Object.entries({ ...turf.species, ...grassyWeeds.species, ...grassLikePlants.species }),
);

export function isKeySpecies(taxonId: string): boolean {
  return traitsBySpeciesId.has(taxonId);
}

/** The species that the turf key covers. */
export const KEY_SPECIES: readonly SpeciesTaxon[] = SPECIES_TAXA.filter(({ id }) => isKeySpecies(id));

/** True when key species hold most of the probability that `candidates` assign. */
export function isProbablyGrassLike(candidates: readonly CompactCandidate[]): boolean {
  return sumGrassLikeProbability(candidates) > sumProbabilities(candidates) / 2;
}

function averageTrait(
  species: readonly { id: string }[],
  questionId: TraitQuestionId,
): TraitProbabilities | undefined {
  const distributions = species.flatMap(({ id }) => traitsBySpeciesId.get(id)?.[questionId] ?? []);
  if (distributions.length <= 1) return distributions[0];
  const optionIds = new Set(distributions.flatMap(Object.keys) as TraitOptionId[]);
  return Object.fromEntries(
    [...optionIds].map((id) => [
      id,
      sumBy(distributions, (distribution) => distribution[id] ?? 0) / distributions.length,
    ]),
  );
}

/**
 * Returns the probability that a correctly observed specimen shows each option. A guide id averages
 * its species. Undefined for a taxon outside the key, and for a trait that does not apply to it.
 */
export function getTraitProbabilities(
  taxonId: string,
  questionId: TraitQuestionId,
): TraitProbabilities | undefined {
  const taxon = getTaxon(taxonId);
  return taxon && averageTrait(taxon.species ? [taxon.species] : taxon.guide.species, questionId);
}

const MEAN_TRAITS = Object.fromEntries(
  TRAIT_QUESTIONS.map(({ id }) => [id, averageTrait(KEY_SPECIES, id)]),
) as Record<TraitQuestionId, TraitProbabilities>;

/** Without data for `speciesId`, returns the mean of the trait over `KEY_SPECIES`. */
export function estimateTraitProbabilities(
  questionId: TraitQuestionId,
  speciesId?: string,
): TraitProbabilities {
  return (speciesId && traitsBySpeciesId.get(speciesId)?.[questionId]) || MEAN_TRAITS[questionId];
}
