import {
  applyTraitAnswers,
  getGenus,
  getPrevalence,
  getTaxon,
  getTraitProbabilities,
  interpretCandidates,
  selectNextQuestion,
  type TraitAnswers,
  type TraitOptionId,
  type TraitQuestion,
} from '@lawn/agronomy';
import { buildResponse } from '../../src/identification/build-response';
import { normalizeDistribution } from '../../src/identification/classifier';
import { fuseViews } from '../../src/identification/fuse-views';
import { hashToUnitInterval } from '../train/folds';
import type { Trial } from './cross-validate';

/** Fuses disjoint groups of three photos that share an owner and a species. */
export function simulateThreePhotos(trials: readonly Trial[]): Trial[] {
  const pendingByKey = new Map<string, Trial[]>();
  return trials.flatMap((trial) => {
    const key = [trial.photo.owner, ...trial.photo.labels].join();
    const group = [...(pendingByKey.get(key) ?? []), trial];
    pendingByKey.set(key, group.length < 3 ? group : []);
    return group.length < 3
      ? []
      : { ...trial, response: buildResponse(fuseViews(group.map(({ view }) => view))) };
  });
}

/** Answers as if the catalog lacked the photo's genus, by removing its species from the softmax. */
export function simulateMissingGenus(trial: Trial): Trial {
  const genus = getGenus(getTaxon(trial.photo.labels[0])!);
  const distribution = normalizeDistribution(
    [...trial.view.distribution].filter(([label]) => {
      const taxon = getTaxon(label);
      return !taxon || getGenus(taxon) !== genus;
    }),
  );
  return { ...trial, response: buildResponse({ ...trial.view, distribution }) };
}

/** Answers for a country that is drawn in proportion to the plant's prevalence there. */
export function simulateCountry(trial: Trial): Trial {
  const taxon = getTaxon(trial.photo.labels[0])!;
  const countries = ['US', 'GB', 'AU'].flatMap((country) =>
    Array<string>(getPrevalence(taxon, country)).fill(country),
  );
  const fraction = hashToUnitInterval(trial.response.candidates[0]!.probability, 0);
  return {
    ...trial,
    response: buildResponse(trial.view, { country: countries[Math.floor(fraction * countries.length)] }),
  };
}

function sampleAnswer(
  speciesId: string,
  { id, options }: TraitQuestion,
  errorRate: number,
  getRandom: () => number,
): TraitOptionId | null {
  const probabilities = getTraitProbabilities(speciesId, id);
  const outcome = getRandom();
  if (!probabilities || outcome < errorRate) return null;
  let remainder = getRandom();
  const trueOption = options.find((option) => (remainder -= probabilities[option.id] ?? 0) < 0);
  if (outcome >= 2 * errorRate) return trueOption?.id ?? null;
  const wrongOptions = options.filter((option) => option !== trueOption);
  return wrongOptions[Math.floor(getRandom() * wrongOptions.length)]!.id;
}

/**
 * Answers the turf key for a specimen drawn from the species' trait distributions. Each answer is
 * skipped with probability `errorRate`, and wrong with the same probability.
 */
export function simulateTurfQuestions(trial: Trial, errorRate: number): Trial {
  const { photo, response } = trial;
  const { candidates } = response;
  let drawCount = 0;
  const getRandom = (): number => hashToUnitInterval(candidates[0]!.probability, drawCount++);
  const speciesId = photo.labels[Math.floor(getRandom() * photo.labels.length)]!;
  const answers: TraitAnswers = {};
  for (let question; (question = selectNextQuestion(candidates, answers));) {
    answers[question.id] = sampleAnswer(speciesId, question, errorRate, getRandom);
  }
  return {
    ...trial,
    response: { ...response, ...interpretCandidates(applyTraitAnswers(candidates, answers)) },
  };
}
