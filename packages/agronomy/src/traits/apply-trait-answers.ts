import { sumGrassLikeProbability, type CompactCandidate } from '../identification/candidates';
import { computeLikelihood, listObservations, type Observation } from './answer-model';
import { buildKeyPrior } from './key-prior';
import type { TraitAnswers } from './questions';
import { scaleProbabilities, sumProbabilities } from '../identification/arithmetic';
import { isKeySpecies } from './trait-catalog';

/** The assumed share of plants outside the catalog that have the traits of the key species that they resemble. */
const INDISTINGUISHABLE_PLANT_SHARE = 0.25;

function computePosterior(
  candidates: readonly CompactCandidate[],
  observations: readonly Observation[],
): CompactCandidate[] {
  const keyPrior = buildKeyPrior(candidates);
  const nonKeyPrior = candidates.filter(({ taxonId }) => !isKeySpecies(taxonId));
  const keyJoint = scaleProbabilities(keyPrior, (taxonId) => computeLikelihood(observations, taxonId));
  const keyLikelihood = sumProbabilities(keyJoint) / sumProbabilities(keyPrior);
  const baselineLikelihood = computeLikelihood(observations);

  // Answers about grass traits are never evidence for a broadleaf plant.
  const joint = [
    ...keyJoint,
    ...scaleProbabilities(nonKeyPrior, () => Math.min(keyLikelihood, baselineLikelihood)),
  ];
  const outOfCatalogLikelihood =
    baselineLikelihood + INDISTINGUISHABLE_PLANT_SHARE * Math.max(0, keyLikelihood - baselineLikelihood);
  const outOfCatalogJoint = Math.max(0, 1 - sumProbabilities(candidates)) * outOfCatalogLikelihood;
  const evidence = sumProbabilities(joint) + outOfCatalogJoint;
  return scaleProbabilities(joint, () => 1 / evidence);
}

/**
 * Returns the posterior probabilities, highest first, including key species that `candidates` omit.
 * What they leave unassigned belongs to plants outside the catalog. `candidates` must be the photo's
 * own: passing an earlier result would count its answers twice.
 */
export function applyTraitAnswers(
  candidates: readonly CompactCandidate[],
  answers: TraitAnswers,
): CompactCandidate[] {
  const observations = listObservations(answers);
  const hasEvidence = observations.length > 0 && sumGrassLikeProbability(candidates) > 0;
  const posterior = hasEvidence ? computePosterior(candidates, observations) : [...candidates];
  return posterior.sort((first, second) => second.probability - first.probability);
}
