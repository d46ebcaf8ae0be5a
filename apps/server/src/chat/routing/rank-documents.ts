import { isDiagnosing } from '../composers/diagnosis';
import { listActives } from '../composers/herbicide-tolerance';
import { DOCUMENTS, type Document } from '../retrieval/documents';
import type { Retriever } from '../retrieval/retriever';
import type { Question } from '../understanding/parse-question';
import type { Conversation } from '../understanding/resolve-conversation';
import { isLongMessage, isStatement } from '../understanding/resolve-thread';
import { isScanImplied } from '../understanding/salience';
import { endsWithCue, hasCue, splitWords, startsWithCue } from '../understanding/words';
import { createPrior } from './document-prior';
import { isAfterChemicalAdvice } from './thread-prior';

export interface RankedDocument {
  document: Document;
  score: number;
  /** The score for the question alone, without its history. */
  ownScore: number;
}

/** The documents that can apply to the conversation, best first. */
export type Ranking = readonly RankedDocument[];

/** The share of a follow-up's score that comes from the whole thread, by its number of topic words. */
const THREAD_WEIGHTS = [0.75, 0.65, 0.55, 0.5];
/** Every cause fits the opening of a diagnostic dialogue, so the clues in the reply count more. */
const DIAGNOSIS_THREAD_WEIGHT = 0.3;
/** A document that scores less than this for the history is unrelated to it, and loses a share of the deficit. */
const RELATED_SCORE = 0.42;
const CONTEXT_WEIGHT = 0.35;
/** A question with no topic of its own also loses on a document that trails the history's best by more than this. */
const ELLIPTICAL_MARGIN = 0.05;
/** A passage may be about one species or about any, so the better of its literal and masked scores counts more. */
const BETTER_VIEW_WEIGHT = 0.7;

function interpolateScores(first: number, second: number, firstWeight: number): number {
  return firstWeight * first + (1 - firstWeight) * second;
}

async function scoreQuestions(
  questions: readonly Question[],
  contextWords: readonly string[],
  retrieve: Retriever,
): Promise<number[]> {
  const words = [...questions.flatMap((question) => question.words), ...contextWords];
  const maskedWords = questions.flatMap((question) => question.maskedWords);
  const literal = await retrieve(words);
  const masked = maskedWords.join() === words.join() ? literal : await retrieve(maskedWords);
  return DOCUMENTS.map(({ kind }, index) => {
    const viewScores = [literal.scores[index]!, masked.scores[index]!] as const;
    if (kind === 'passage')
      return interpolateScores(Math.max(...viewScores), Math.min(...viewScores), BETTER_VIEW_WEIGHT);
    return viewScores[kind === 'intent' ? 1 : 0];
  });
}

/** In "when do I aerate?", "and feed?", the second job replaces the first. */
function selectHistory({ question, history }: Conversation): Question[] {
  if (isLongMessage(question)) return [];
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

/** Words that the user leaves unsaid: the scanned plant, a pre-emergent's kind, and the spraying in "can I mow after?". */
function listContextWords(conversation: Conversation): string[] {
  const { scan, question } = conversation;
  const impliesSpraying = endsWithCue(question.words, 'sequence') && isAfterChemicalAdvice(conversation);
  const hasPreventer = listActives(conversation).some(({ kind }) => kind === 'pre_emergent');
  return [
    ...(scan?.guide && isScanImplied(conversation) ? splitWords(scan.guide.commonName) : []),
    ...(impliesSpraying ? ['spraying'] : []),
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
  const relatedScore =
    context && question.isElliptical
      ? Math.max(RELATED_SCORE, Math.max(...context.scores) - ELLIPTICAL_MARGIN)
      : RELATED_SCORE;
  const getPrior = createPrior(conversation);
  return DOCUMENTS.map((document, index) => {
    const prior = getPrior(document);
    // An intent takes its subject from the dialogue state, so it needs less help from the history.
    const hasSubject = isSubjectInherited && document.kind === 'intent' && document.intent.subject !== 'none';
    const score = interpolateScores(
      thread[index]!,
      own[index]!,
      hasSubject ? THREAD_WEIGHTS.at(-1)! : threadWeight,
    );

    const contextDeficit = context && !hasSubject ? Math.max(0, relatedScore - context.scores[index]!) : 0;
    return {
      document,
      ownScore: own[index]! + prior,
      score: score + prior - CONTEXT_WEIGHT * contextDeficit,
    };
  })
    .filter(({ score }) => Number.isFinite(score))
    .sort((first, second) => second.score - first.score);
}
