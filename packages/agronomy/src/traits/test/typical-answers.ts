import type { CompactCandidate } from '../../identification/candidates';
import type { TraitAnswers, TraitOptionId, TraitQuestionId } from '../questions';
import { selectNextQuestion } from '../select-next-question';
import { getTraitProbabilities } from '../trait-catalog';

export function getTypicalAnswer(taxonId: string, questionId: TraitQuestionId): TraitOptionId | null {
  const entries = Object.entries(getTraitProbabilities(taxonId, questionId) ?? {});
  return (entries.sort(([, first], [, second]) => second - first)[0]?.[0] as TraitOptionId) ?? null;
}

/** Runs the key to its end, answering for a typical specimen of `taxonId`. */
export function collectTypicalAnswers(candidates: CompactCandidate[], taxonId: string): TraitAnswers {
  const answers: TraitAnswers = {};
  let question = selectNextQuestion(candidates, answers);
  while (question) {
    answers[question.id] = getTypicalAnswer(taxonId, question.id);
    question = selectNextQuestion(candidates, answers);
  }
  return answers;
}
