import { listDangers } from '../composers/answer';
import { composeEdibility } from '../composers/safety';
import { DOCUMENTS, type Document } from '../retrieval/documents';
import type { Retriever } from '../retrieval/retriever';
import type { Question } from '../understanding/parse-question';
import type { Conversation } from '../understanding/resolve-conversation';
import {
  hasBackReference,
  isLongMessage,
  isStatement,
  listThreadAnswers,
  listThreadQuestions,
} from '../understanding/resolve-thread';
import { getSalience } from '../understanding/salience';
import { hasCue, omitCue, splitWords, startsWithCue } from '../understanding/words';
import { WEED_TOPICS } from './passage-prior';
import { rankDocuments, type RankedDocument } from './rank-documents';
import { computeSubjectPriors } from './subject-prior';

/**
 * The score without any context from which a question states its own topic, by its number of topic words.
 * A fragment such as "how often?" matches many documents well, and a long question matches none closely.
 */
const MIN_STANDALONE_SCORES = [0.65, 0.62, 0.57, 0.52, 0.5, 0.48, 0.44];
const MAX_SHORT_TOPIC_WORD_COUNT = 4;
/** A document that scores this much for the previous message is on the topic of that message. */
const MIN_RELATED_SCORE = 0.42;
/** How far a document on the previous topic may trail the best match and still be what the user means. */
const RELATED_MARGIN = 0.1;
/** A statement, such as "laid sod yesterday", is usually the background for the next question. */
const STATEMENT_MARGIN = 0.25;

function namesTarget({ plants }: Question): boolean {
  return plants.some(({ role }) => role === 'target');
}

/** Returns the state for `question` as a first message about the same lawn, without a scan. */
function isolateQuestion(question: Question, conversation: Conversation): Conversation {
  return {
    ...conversation,
    history: [],
    question,
    latest: question,
    replies: [],
    previousAnswers: [],
    scan: undefined,
    target: namesTarget(question) ? conversation.target : undefined,
    herbicides: question.herbicides,
  };
}

function isAboutWeeds(document: Document): boolean {
  if (document.kind === 'passage') return WEED_TOPICS.includes(document.passage.topic);
  if (document.kind === 'intent')
    return document.intent.subject !== 'grass' || document.intent.id === 'grassHerbicides';
  return true;
}

/** Mowing or raking can expose the user to a dangerous plant or spread it, so its warning must stay. */
function isAboutHazardousPlant(conversation: Conversation): boolean {
  const guide = conversation.target?.guide;
  if (!guide || getSalience('target', conversation) !== 'focus') return false;
  return (
    listDangers(guide).length > 0 || (guide.category === 'weed' && Boolean(guide.control.requiresContractor))
  );
}

function isShort({ topicWords }: Question): boolean {
  return topicWords.length <= MAX_SHORT_TOPIC_WORD_COUNT;
}

/** "When can I reseed?" and "when should I spray?" depend on the herbicide, weed or pest under discussion. */
function dependsOnTreatment(question: Question, conversation: Conversation): boolean {
  if (!isShort(question) || namesTarget(question) || question.herbicides.length > 0) return false;
  const hasHerbicide = conversation.herbicides.length > 0;
  const hasTreatment =
    hasHerbicide ||
    conversation.history.some(namesTarget) ||
    (question.topicWords.length <= 2 &&
      hasCue(splitWords(listThreadAnswers(conversation).join(' ')), 'spraying'));
  return (
    (hasHerbicide && (hasCue(question.words, 'seed') || hasCue(question.words, 'harm'))) ||
    (hasTreatment && hasCue(question.words, 'spraying'))
  );
}

/** True when `question` belongs to its thread however well it matches a document by itself. */
function requiresContext(question: Question, conversation: Conversation): boolean {
  const suppliesDetail =
    isStatement(question) &&
    (question.precedingAnswer.includes('?') ||
      (question.topicWords.length + question.herbicides.length === 0 && !namesTarget(question)) ||
      (conversation.herbicides.length > 0 &&
        !hasCue(question.words, 'activity') &&
        question.plants.some(({ role }) => role === 'lawn')));
  return (
    suppliesDetail ||
    hasBackReference(question) ||
    dependsOnTreatment(question, conversation) ||
    (isAboutHazardousPlant(conversation) && !namesTarget(question)) ||
    (isShort(question) && Boolean(composeEdibility(conversation)))
  );
}

/** True when a document on the topic of `previous` answers the isolated question nearly as well as the best. */
async function continuesTopic(
  isolated: Conversation,
  previous: Question,
  candidates: readonly RankedDocument[],
  retrieve: Retriever,
): Promise<boolean> {
  const { question } = isolated;
  if (namesTarget(question) && hasCue(question.words, 'removal') && !isStatement(previous)) return false;
  const { scores } = await retrieve(previous.maskedWords);
  const ownPriors = computeSubjectPriors(isolated);
  const threadPriors = computeSubjectPriors({ ...isolated, history: [previous] });
  const presumesPrevious = (id: string): boolean => (threadPriors.get(id) ?? 0) > (ownPriors.get(id) ?? 0);
  const isBackground = !startsWithCue(previous.words, 'question') && isShort(question);
  const minScore = candidates[0]!.score - (isBackground ? STATEMENT_MARGIN : RELATED_MARGIN);
  return candidates
    .filter(({ score }) => score >= minScore)
    .some(
      ({ document }) =>
        scores[DOCUMENTS.indexOf(document)]! >= MIN_RELATED_SCORE ||
        (document.kind === 'passage' && presumesPrevious(document.passage.id)),
    );
}

/** Drops the history before `startIndex`, and the herbicides that only it names. */
function restartThread(conversation: Conversation, startIndex: number): Conversation {
  const restarted = { ...conversation, history: conversation.history.slice(startIndex) };
  const namesHerbicide = listThreadQuestions(restarted).some(({ herbicides }) => herbicides.length > 0);
  return namesHerbicide ? restarted : { ...restarted, herbicides: [] };
}

/** Drops an earlier or scanned weed for a lawn-care question that neither names it nor has a pronoun. */
function omitTarget(conversation: Conversation): Conversation {
  const { scan } = conversation;
  const refersToTarget = listThreadQuestions(conversation).some(
    (question) => namesTarget(question) || hasCue(omitCue(question.words, 'dummyPronoun'), 'anaphor'),
  );
  return refersToTarget
    ? conversation
    : { ...conversation, target: undefined, scan: scan?.category === 'grass' ? scan : undefined };
}

/**
 * Restarts the thread at its last self-contained question. `resolveThread` judges by wording alone,
 * and so links every short question to the one before it.
 */
export async function applyTopicChange(
  conversation: Conversation,
  retrieve: Retriever,
): Promise<Conversation> {
  const { history, scan, target } = conversation;
  const questions = [...history, conversation.question];
  // The opening question has no history to drop, so it is ranked only when it is the one to answer.
  const minIndex = history.length === 0 && (scan ?? target) ? 0 : 1;
  for (let index = history.length; index >= minIndex; index -= 1) {
    const question = questions[index]!;
    const isEarlier = index < history.length;
    if (isEarlier && isLongMessage(conversation.question)) break;
    if (requiresContext(question, conversation)) continue;
    const isolated = isolateQuestion(question, conversation);
    // Ranking an earlier question by its masked words alone reuses the encoding from `continuesTopic`.
    const words = isEarlier ? question.maskedWords : question.words;
    const candidates = await rankDocuments({ ...isolated, question: { ...question, words } }, retrieve);
    const { document, score } = candidates[0]!;
    if (score < (MIN_STANDALONE_SCORES[question.topicWords.length] ?? MIN_STANDALONE_SCORES.at(-1)!))
      continue;
    const previous = questions[index - 1];
    if (previous && (await continuesTopic(isolated, previous, candidates, retrieve))) continue;
    const restarted = restartThread(conversation, index);
    return index === history.length && !isAboutWeeds(document) ? omitTarget(restarted) : restarted;
  }
  return conversation;
}
