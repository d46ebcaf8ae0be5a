import {
  TRAIT_QUESTIONS,
  type TraitAnswers,
  type TraitOptionId,
  type TraitQuestion,
  type TraitQuestionId,
} from './questions';
import { estimateTraitProbabilities } from './trait-catalog';

interface AnswerRates {
  /** The probability of an answer other than "Not sure" on mown turf. */
  responseRate: number;
  /** The probability that an answer is a uniformly random option instead of the specimen's trait. */
  noiseRate: number;
}

/** Estimates from how small or seasonal each trait is; they are not measured on users. */
export const ANSWER_RATES: Record<TraitQuestionId, AnswerRates> = {
  runners: { responseRate: 0.85, noiseRate: 0.15 },
  blade_width: { responseRate: 0.95, noiseRate: 0.12 },
  leaf_tip: { responseRate: 0.85, noiseRate: 0.15 },
  vernation: { responseRate: 0.8, noiseRate: 0.22 },
  stem_shape: { responseRate: 0.9, noiseRate: 0.12 },
  winter_color: { responseRate: 0.75, noiseRate: 0.14 },
  seed_head: { responseRate: 0.35, noiseRate: 0.14 },
  collar: { responseRate: 0.65, noiseRate: 0.18 },
  leaf_underside: { responseRate: 0.85, noiseRate: 0.22 },
  leaf_veins: { responseRate: 0.8, noiseRate: 0.22 },
  leaf_hairs: { responseRate: 0.85, noiseRate: 0.16 },
  stiffness: { responseRate: 0.9, noiseRate: 0.25 },
  base_color: { responseRate: 0.85, noiseRate: 0.22 },
  runner_thickness: { responseRate: 0.9, noiseRate: 0.2 },
  runner_leaves: { responseRate: 0.75, noiseRate: 0.22 },
  smell: { responseRate: 0.95, noiseRate: 0.1 },
};

export interface Observation {
  question: TraitQuestion;
  optionId: TraitOptionId;
}

/** Omits "Not sure", and stored answers whose question or option this version lacks. */
export function listObservations(answers: TraitAnswers): Observation[] {
  return TRAIT_QUESTIONS.flatMap((question) => {
    const option = question.options.find(({ id }) => id === answers[question.id]);
    return option ? { question, optionId: option.id } : [];
  });
}

/** Returns P(`observation` | `speciesId`). An undefined `speciesId` is a plant outside the key. */
export function getAnswerProbability({ question, optionId }: Observation, speciesId?: string): number {
  const traitProbability = estimateTraitProbabilities(question.id, speciesId)[optionId] ?? 0;
  const { noiseRate } = ANSWER_RATES[question.id];
  return (1 - noiseRate) * traitProbability + noiseRate / question.options.length;
}

/** Treats `observations` as independent given the species. */
export function computeLikelihood(observations: readonly Observation[], speciesId?: string): number {
  return observations.reduce(
    (likelihood, observation) => likelihood * getAnswerProbability(observation, speciesId),
    1,
  );
}
