import { isDiagnosing, isDiagnosisCause } from '../composers/diagnosis';
import type { Question } from '../understanding/parse-question';
import type { Conversation } from '../understanding/resolve-conversation';
import { getSalience, type Salience } from '../understanding/salience';
import { splitWords } from '../understanding/words';
import { DOCUMENTS, type Document } from '../retrieval/documents';
import type { Retriever } from '../retrieval/retriever';

export interface RankedDocument {
  document: Document;
  score: number;
  /** The score for the question alone, without its history. */
  ownScore: number;
}

/** The share of a follow-up's score that comes from the whole thread. */
const THREAD_WEIGHT = 0.55;
const BONUS_BY_SALIENCE: Record<Salience, number> = { absent: -Infinity, background: -0.03, focus: 0.06 };
/** A user who names a plant is not asking which plant it is. */
const NAMED_PLANT_DESCRIPTION_PENALTY = 0.3;

async function scoreQuestions(
  questions: readonly Question[],
  scanWords: readonly string[],
  retrieve: Retriever,
): Promise<number[]> {
  const words = [...questions.flatMap((question) => question.words), ...scanWords];
  const maskedWords = questions.flatMap((question) => question.maskedWords);
  const literalScores = await retrieve(words);
  const maskedScores = maskedWords.join() === words.join() ? literalScores : await retrieve(maskedWords);
  return DOCUMENTS.map(({ kind }, index) => {
    const [literalScore, maskedScore] = [literalScores[index]!, maskedScores[index]!];
    if (kind === 'passage')
      return Math.max(maskedScore, literalScore) * 0.6 + Math.min(maskedScore, literalScore) * 0.4;
    return kind === 'intent' ? maskedScore : literalScore;
  });
}

function getPrior(document: Document, conversation: Conversation): number {
  if (document.kind === 'description') {
    return getSalience('target', conversation) === 'focus' ? -NAMED_PLANT_DESCRIPTION_PENALTY : 0;
  }
  if (document.kind === 'passage') {
    return isDiagnosisCause(document.passage.id) && isDiagnosing(conversation) ? BONUS_BY_SALIENCE.focus : 0;
  }
  if (document.kind !== 'intent' || document.intent.subject === 'none') return 0;
  const { subject } = document.intent;
  const bonus = BONUS_BY_SALIENCE[getSalience(subject, conversation)];
  // Users name their grass in questions of every kind, so it is no evidence for a grass intent.
  return subject === 'grass' ? Math.min(bonus, BONUS_BY_SALIENCE.background) : bonus;
}

/** Ranks the documents that can apply to the conversation, best first. */
export async function rankDocuments(
  conversation: Conversation,
  retrieve: Retriever,
): Promise<RankedDocument[]> {
  const { history, question, replies, target, scan } = conversation;
  const isAboutScan =
    target && target.guide === scan?.guide && getSalience('target', conversation) === 'focus';
  const scanWords = isAboutScan ? splitWords(target.guide.commonName) : [];
  const questions = [question, ...replies.slice(-1).filter(({ times }) => times.length > 0)];
  const ownScores = await scoreQuestions(questions, scanWords, retrieve);
  const threadScores =
    history.length > 0 ? await scoreQuestions([...history, ...questions], scanWords, retrieve) : ownScores;
  return DOCUMENTS.map((document, index) => {
    const prior = getPrior(document, conversation);
    const ownScore = ownScores[index]! + prior;
    return {
      document,
      ownScore,
      score: (1 - THREAD_WEIGHT) * ownScore + THREAD_WEIGHT * (threadScores[index]! + prior),
    };
  })
    .filter(({ score }) => Number.isFinite(score))
    .sort((first, second) => second.score - first.score);
}
