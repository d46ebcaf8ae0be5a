import { getTaxon } from '../catalog/catalog';
import { sumGrassLikeProbability, type CompactCandidate } from '../identification/candidates';
import { ANSWER_RATES, computeLikelihood, getAnswerProbability, listObservations } from './answer-model';
import { buildKeyPrior } from './key-prior';
import { MAX_TRAIT_QUESTIONS, TRAIT_QUESTIONS, type TraitAnswers, type TraitQuestion } from './questions';
import { scaleProbabilities, sumBy, sumProbabilities } from '../identification/arithmetic';

/** Below this expected gain, a further question rarely changes the name or its band. */
const MIN_INFORMATION_GAIN_BITS = 0.015;

function isApplicable({ id }: TraitQuestion, { runners }: TraitAnswers): boolean {
  const requiresSurfaceRunners = id === 'runner_thickness' || id === 'runner_leaves';
  return !requiresSurfaceRunners || runners === 'surface' || runners === 'both';
}

/** Returns the entropy in bits of the distribution proportional to `weights`, which must be positive. */
function computeEntropy(weights: readonly number[]): number {
  const totalWeight = sumBy(weights, Number);
  return -sumBy(weights, (weight) => (weight / totalWeight) * Math.log2(weight / totalWeight));
}

function computeAnswerEntropy(question: TraitQuestion, joint: readonly CompactCandidate[]): number {
  return computeEntropy(
    question.options.map(({ id: optionId }) =>
      sumBy(
        joint,
        ({ taxonId, probability }) => probability * getAnswerProbability({ question, optionId }, taxonId),
      ),
    ),
  );
}

function groupByGuide(candidates: readonly CompactCandidate[]): CompactCandidate[][] {
  const groups = new Map<string, CompactCandidate[]>();
  for (const candidate of candidates) {
    const guideId = getTaxon(candidate.taxonId)!.guide.id;
    groups.set(guideId, [...(groups.get(guideId) ?? []), candidate]);
  }
  return [...groups.values()];
}

/**
 * Returns the mutual information of the answer and the guide. Species of one guide share their
 * advice, so separating them is not worth a question.
 */
function computeInformationGain(
  question: TraitQuestion,
  jointByGuide: readonly CompactCandidate[][],
): number {
  const joint = jointByGuide.flat();
  const conditionalEntropy =
    sumBy(jointByGuide, (group) => sumProbabilities(group) * computeAnswerEntropy(question, group)) /
    sumProbabilities(joint);
  return computeAnswerEntropy(question, joint) - conditionalEntropy;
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
  if (askedCount >= MAX_TRAIT_QUESTIONS || sumGrassLikeProbability(candidates) === 0) return undefined;

  const observations = listObservations(answers);
  const jointByGuide = groupByGuide(
    scaleProbabilities(buildKeyPrior(candidates), (taxonId) => computeLikelihood(observations, taxonId)),
  );
  return unaskedQuestions
    .filter((question) => isApplicable(question, answers))
    .map((question) => ({
      question,
      gain: ANSWER_RATES[question.id].responseRate * computeInformationGain(question, jointByGuide),
    }))
    .filter(({ gain }) => gain >= MIN_INFORMATION_GAIN_BITS)
    .sort((first, second) => second.gain - first.gain)[0]?.question;
}
