import { sumProbabilitiesBy, type CompactCandidate } from '../identification/candidates';
import { ANSWER_RATES, computeLikelihood, listObservations, type Observation } from './answer-model';
import { buildKeyPrior } from './key-prior';
import { MAX_TRAIT_QUESTIONS, TRAIT_QUESTIONS, type TraitAnswers, type TraitQuestion } from './questions';
import { sumBy } from './sum-by';
import { sumKeyProbability } from './trait-catalog';

/** Below this expected gain, a further question rarely changes the name or its band. */
const MIN_INFORMATION_GAIN_BITS = 0.04;

function isApplicable({ id }: TraitQuestion, { runners }: TraitAnswers): boolean {
  const requiresSurfaceRunners = id === 'runner_thickness' || id === 'runner_leaves';
  return !requiresSurfaceRunners || runners === 'surface' || runners === 'both';
}

/**
 * Returns the probability of `observations` and the posterior entropy in bits. The entropy is over
 * guides, because separating species that share their advice is not worth a question.
 */
function evaluateObservations(
  prior: readonly CompactCandidate[],
  observations: readonly Observation[],
): { evidence: number; entropy: number } {
  const joint = prior.map(({ taxonId, probability }) => ({
    taxonId,
    probability: probability * computeLikelihood(observations, taxonId),
  }));
  const evidence = sumKeyProbability(joint);
  const posterior = sumProbabilitiesBy(joint, ({ guide }) => guide).map(
    ([, probability]) => probability / evidence,
  );
  return { evidence, entropy: -sumBy(posterior, (probability) => probability * Math.log2(probability)) };
}

/**
 * Returns the question with the highest expected information gain, or undefined when the key is done.
 * `candidates` are the photo's own. "Not sure" counts towards `MAX_TRAIT_QUESTIONS`.
 */
export function selectNextQuestion(
  candidates: readonly CompactCandidate[],
  answers: TraitAnswers,
): TraitQuestion | undefined {
  const unaskedQuestions = TRAIT_QUESTIONS.filter(({ id }) => answers[id] === undefined);
  const askedCount = TRAIT_QUESTIONS.length - unaskedQuestions.length;
  if (askedCount >= MAX_TRAIT_QUESTIONS || sumKeyProbability(candidates) === 0) return undefined;

  const prior = buildKeyPrior(candidates);
  const observations = listObservations(answers);
  const current = evaluateObservations(prior, observations);
  const computeGain = (question: TraitQuestion): number => {
    const outcomes = question.options.map(({ id }) =>
      evaluateObservations(prior, [...observations, { question, optionId: id }]),
    );
    const expectedEntropy = sumBy(
      outcomes,
      ({ evidence, entropy }) => (evidence / current.evidence) * entropy,
    );
    return ANSWER_RATES[question.id].responseRate * (current.entropy - expectedEntropy);
  };
  return unaskedQuestions
    .filter((question) => isApplicable(question, answers))
    .map((question) => ({ question, gain: computeGain(question) }))
    .filter(({ gain }) => gain >= MIN_INFORMATION_GAIN_BITS)
    .sort((first, second) => second.gain - first.gain)[0]?.question;
}
