import fc from 'fast-check';
import type { CompactCandidate } from '../../identification/candidates';
import { sumBy } from '../../identification/arithmetic';
import { TRAIT_QUESTIONS, type TraitAnswers } from '../questions';
import { KEY_SPECIES } from '../trait-catalog';

export const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };

export function createCandidates(probabilities: Record<string, number>): CompactCandidate[] {
  return Object.entries(probabilities).map(([taxonId, probability]) => ({ taxonId, probability }));
}

const taxonIdArbitrary = fc.oneof(
  fc.constantFrom(...KEY_SPECIES.map(({ id }) => id)),
  fc.constant('trifolium-repens'),
);

export const candidatesArbitrary: fc.Arbitrary<CompactCandidate[]> = fc
  .tuple(
    fc.uniqueArray(fc.tuple(taxonIdArbitrary, fc.nat(1000)), { selector: ([taxonId]) => taxonId }),
    fc.nat(3000),
  )
  .map(([entries, unassignedWeight]) => {
    const totalWeight = Math.max(1, sumBy(entries, ([, weight]) => weight) + unassignedWeight);
    return entries.map(([taxonId, weight]) => ({ taxonId, probability: weight / totalWeight }));
  });

export const answersArbitrary: fc.Arbitrary<TraitAnswers> = fc.record(
  Object.fromEntries(
    TRAIT_QUESTIONS.map(({ id, options }) => [
      id,
      fc.constantFrom(null, ...options.map((option) => option.id)),
    ]),
  ),
  { requiredKeys: [] },
);
