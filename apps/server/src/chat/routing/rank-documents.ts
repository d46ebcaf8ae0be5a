import { isDiagnosing } from '../composers/diagnosis';
import { listActives } from '../composers/herbicide-tolerance';
import { DOCUMENTS, type Document } from '../retrieval/documents';
import type { Retrieval, Retriever } from '../retrieval/retriever';
import type { Question } from '../understanding/parse-question';
import type { Conversation } from '../understanding/resolve-conversation';
import { isStatement } from '../understanding/resolve-thread';
import { isScanImplied } from '../understanding/salience';
import { hasCue, splitWords, startsWithCue } from '../understanding/words';
import { createPrior } from './document-prior';

export interface RankedDocument {
  document: Document;
  score: number;
  /** The score for the question alone, without its history. */
  ownScore: number;
}

export interface Ranking extends Pick<Retrieval, 'scoreSentence'> {
  /** The documents that can apply to the conversation, best first. */
  candidates: RankedDocument[];
}

/** The share of a follow-up's score that comes from the whole thread, by its number of topic words. */
const THREAD_WEIGHTS = [0.75, 0.65, 0.55, 0.5];
/** Every cause fits the opening of a diagnostic dialogue, so the clues in the reply count more. */
const DIAGNOSIS_THREAD_WEIGHT = 0.3;
/** A document that scores less than this for the history is unrelated to it, and loses a share of the deficit. */
const RELATED_SCORE = 0.42;
const CONTEXT_WEIGHT = 0.35;
/** A longer message states its own topic. */
const MAX_FOLLOW_UP_WORD_COUNT = 40;
/** A passage may be about one species or about any, so the better of its literal and masked scores counts more. */
const BETTER_VIEW_WEIGHT = 0.7;

function interpolateScores(first: number, second: number, firstWeight: number): number {
  return firstWeight * first + (1 - firstWeight) * second;
}

async function scoreQuestions(
  questions: readonly Question[],
  contextWords: readonly string[],
  retrieve: Retriever,
): Promise<Retrieval> {
  const words = [...questions.flatMap((question) => question.words), ...contextWords];
  const maskedWords = questions.flatMap((question) => question.maskedWords);
  const literal = await retrieve(words);
  const masked = maskedWords.join() === words.join() ? literal : await retrieve(maskedWords);
  const scores = DOCUMENTS.map(({ kind }, index) => {
    const viewScores = [literal.scores[index]!, masked.scores[index]!] as const;
    if (kind === 'passage')
      return interpolateScores(Math.max(...viewScores), Math.min(...viewScores), BETTER_VIEW_WEIGHT);
    return viewScores[kind === 'intent' ? 1 : 0];
  });
  return { scores, scoreSentence: masked.scoreSentence };
}

/** In "when do I aerate?", "and feed?", the second job replaces the first. */
function selectHistory({ question, history }: Conversation): Question[] {
  if (question.words.length > MAX_FOLLOW_UP_WORD_COUNT) return [];
  const replacesActivity =
    startsWithCue(question.words, 'connective') &&
    question.topicWords.length === 1 &&
    hasCue(question.topicWords, 'activity');
  const omitActivities = (words: string[]): string[] => words.filter((word) => !hasCue([word], 'activity'));
  return history.map((earlier) =>
    replacesActivity && !isStatement(earlier)
      ? { ...earlier, words: omitActivities(earlier.words), maskedWords: omitActivities(earlier.maskedWords) }
      : earlier,
  );
}

/** Words that the user leaves unsaid: the scanned plant, and the kind of a named pre-emergent. */
function listContextWords(conversation: Conversation): string[] {
  const { scan } = conversation;
  const hasPreventer = listActives(conversation).some(({ kind }) => kind === 'pre_emergent');
  return [
    ...(scan?.guide && isScanImplied(conversation) ? splitWords(scan.guide.commonName) : []),
    ...(hasPreventer ? ['pre', 'emergent'] : []),
  ];
}

export async function rankDocuments(conversation: Conversation, retrieve: Retriever): Promise<Ranking> {
  const { question, replies } = conversation;
  const history = selectHistory(conversation);
  const contextWords = listContextWords(conversation);
  const questions = [question, ...replies.slice(-1).filter(({ times }) => times.length > 0)];
  const own = await scoreQuestions(questions, contextWords, retrieve);
  const thread =
    history.length > 0 ? await scoreQuestions([...history, ...questions], contextWords, retrieve) : own;
  const context =
    history.length > 0
      ? await retrieve(
          history.flatMap(({ words, herbicides }) =>
            herbicides.length > 0 ? [...words, 'weedkiller'] : words,
          ),
        )
      : undefined;
  const threadWeight =
    isDiagnosing(conversation) && question.topicWords.length > 2
      ? DIAGNOSIS_THREAD_WEIGHT
      : (THREAD_WEIGHTS[question.topicWords.length] ?? THREAD_WEIGHTS.at(-1)!);
  const isSubjectInherited =
    Boolean(conversation.scan ?? conversation.target) ||
    history.some(({ plants }) => plants.length > 0) ||
    conversation.herbicides.length > 0;
  const getPrior = createPrior(conversation);
  const candidates = DOCUMENTS.map((document, index) => {
    const prior = getPrior(document);
    // An intent takes its subject from the dialogue state, so it needs less help from the history.
    const hasSubject = isSubjectInherited && document.kind === 'intent' && document.intent.subject !== 'none';
    const score = interpolateScores(
      thread.scores[index]!,
      own.scores[index]!,
      hasSubject ? THREAD_WEIGHTS.at(-1)! : threadWeight,
    );

    const contextDeficit = context && !hasSubject ? Math.max(0, RELATED_SCORE - context.scores[index]!) : 0;
    return {
      document,
      ownScore: own.scores[index]! + prior,
      score: score + prior - CONTEXT_WEIGHT * contextDeficit,
    };
  })
    .filter(({ score }) => Number.isFinite(score))
    .sort((first, second) => second.score - first.score);
  return { candidates, scoreSentence: own.scoreSentence };
}
