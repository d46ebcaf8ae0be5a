import type { Question } from './parse-question';
import { isAspectWord, type Aspect } from './recognize-aspect';
import {
  countSharedStems,
  endsWithCue,
  hasCue,
  hasSynonym,
  isContentWord,
  omitCue,
  startsWithCue,
} from './words';

/** The user's messages on the current topic. */
export interface Thread {
  /** The earlier messages that `question` follows up, oldest first. Empty for a new topic. */
  history: Question[];
  /** The message to answer. */
  question: Question;
  /** Later messages that only supply a name, place or time: "it's zoysia", "what about June?". */
  replies: Question[];
  latest: Question;
}

const MAX_HISTORY_LENGTH = 3;
/** A longer message states its own topic. */
const MAX_FOLLOW_UP_WORD_COUNT = 40;
const MAX_ELLIPTICAL_TOPIC_WORD_COUNT = 2;
/** After this many topic words, a pronoun refers to them: "my soil is compacted, how do I fix it?". */
const MIN_ANTECEDENT_WORD_COUNT = 2;
const OPEN_QUESTION = /\b(?:when|whens|why|which|where|how(?! about)|whats|what(?! about| if))\b/;
const REQUEST_PATTERN =
  /\b(?:when|whens|where|which|who|instead|how(?! about| come)|whats|what(?! about| if))\b/;
/** A herbicide verdict, which a restatement puts in its second paragraph. */
const REFUSAL_PATTERN = /^(?:.*\n\n)?.{0,120}\b(?:do not|don’t) use\b/i;

const REMARK_ASPECTS: (Aspect | undefined)[] = ['doubt', 'restatement', 'reason', 'more', 'cost'];

/** Detects "ok cool" and "thanks, I'll try that". */
export function isAcknowledgement({ text, words }: Question): boolean {
  const otherWords = omitCue(omitCue(words, 'gratitude'), 'acknowledgement');
  return (
    otherWords.length < words.length &&
    !text.includes('?') &&
    !hasCue(
      otherWords.filter((word) => word !== 'no'),
      'negation',
    ) &&
    !OPEN_QUESTION.test(otherWords.join(' ')) &&
    !startsWithCue(otherWords, 'question') &&
    !otherWords.some((word) => isContentWord(word) || /\d/.test(word))
  );
}

/** True for a statement or a yes-or-no question just after the expert has ruled out a product. */
export function reactsToRefusal({ words, precedingAnswer }: Question): boolean {
  return REFUSAL_PATTERN.test(precedingAnswer) && !REQUEST_PATTERN.test(words.join(' '));
}

/** Detects an argument against a refusal that names no herbicide or weed: "what if I dilute it?". */
function isPushback(question: Question): boolean {
  const { words, plants, herbicides } = question;
  return (
    reactsToRefusal(question) &&
    hasCue(words, 'pushback') &&
    !(['activity', 'applied', 'child', 'animal'] as const).some((cue) =>
      hasCue(omitCue(words, 'pushback'), cue),
    ) &&
    herbicides.length === 0 &&
    plants.every(({ role }) => role !== 'target')
  );
}

/** Detects a message about the previous reply itself: "are you sure?", "why so high?", "tell me more". */
function isRemark(question: Question): boolean {
  const { aspect, topicWords, plants, herbicides, precedingAnswer } = question;
  if (isPushback(question)) return true;
  if (!precedingAnswer || !REMARK_ASPECTS.includes(aspect) || plants.length + herbicides.length > 0)
    return false;
  const ownWords = topicWords.filter((word) => !isAspectWord(word, aspect) && !hasCue([word], 'hearsay'));
  // "Why compost?" quotes the reply, whereas "tell me more about compost" changes the topic.
  const isQuotation =
    (aspect === 'reason' || aspect === 'doubt') && countSharedStems(ownWords, precedingAnswer) === 1;
  return ownWords.length <= Number(isQuotation);
}

function isDetailOnly(
  { words, topicWords, plants, herbicides, times, hasPlace }: Question,
  earlierQuestions: readonly Question[],
): boolean {
  // A weed or herbicide is a detail only where it replaces an earlier one.
  const hasTarget = (mentions: Question['plants']): boolean => mentions.some(({ role }) => role === 'target');
  const recentQuestions = earlierQuestions.slice(-2);
  if (hasTarget(plants) && !recentQuestions.some((question) => hasTarget(question.plants))) return false;
  if (
    herbicides.length > 0 &&
    !(
      startsWithCue(words, 'connective') && recentQuestions.some((question) => question.herbicides.length > 0)
    )
  )
    return false;
  const hasDetail = hasPlace || plants.length + herbicides.length + times.length > 0;
  const namesGrass = plants.some(({ guide }) => guide.category === 'grass');
  const ownWords = namesGrass ? omitCue(omitCue(topicWords, 'otherLawn'), 'foreignOwner') : topicWords;
  return hasDetail && ownWords.length === 0 && !OPEN_QUESTION.test(words.join(' '));
}

export function isLongMessage({ words }: Question): boolean {
  return words.length > MAX_FOLLOW_UP_WORD_COUNT;
}

export function isStatement({ text, words }: Question): boolean {
  return !text.includes('?') && !startsWithCue(words, 'question');
}

/** True when the wording depends on an earlier message, by its opening or by a pronoun with no antecedent. */
export function hasBackReference(question: Question): boolean {
  const { words, topicWords, plants } = question;
  if (question.isElliptical || startsWithCue(words, 'continuation') || endsWithCue(words, 'ellipticalEnding'))
    return true;
  if (startsWithCue(words, 'connective') && !hasCue(words.slice(1), 'question')) return true;
  const referringWords = omitCue(words, 'dummyPronoun');
  if (hasCue(referringWords, 'backReference')) return true;
  const pronounIndex = referringWords.findIndex((_, index) =>
    startsWithCue(referringWords.slice(index, index + 2), 'anaphor'),
  );
  if (pronounIndex < 0) return false;
  const antecedentWordCount = referringWords
    .slice(0, pronounIndex)
    .filter((word) => topicWords.includes(word)).length;
  // A question spends some of its topic words on the verb: "what is the best way to kill it?".
  if (startsWithCue(words, 'question') || startsWithCue(words, 'connective'))
    return antecedentWordCount < 2 * MIN_ANTECEDENT_WORD_COUNT;
  return (
    antecedentWordCount < MIN_ANTECEDENT_WORD_COUNT &&
    !plants.some(({ role, endIndex }) => role === 'target' && endIndex <= pronounIndex)
  );
}

/** Detects a complete question on another care job: "when do I feed?" after "how much water?". */
function changesActivity({ words }: Question, earlierQuestions: readonly Question[]): boolean {
  const listActivities = (candidates: string[]): string[] =>
    candidates.filter((word) => hasCue([word], 'activity'));
  const previousActivities = listActivities(earlierQuestions.at(-1)!.words);
  const earlierWords = earlierQuestions.flatMap(({ maskedWords }) => maskedWords);
  return (
    OPEN_QUESTION.test(words.join(' ')) &&
    !hasCue(words, 'sequence') &&
    listActivities(words).length > 0 &&
    previousActivities.length > 0 &&
    !hasSynonym(words.join(' '), previousActivities) &&
    // New grass and sprays change the advice for every job.
    !(['seed', 'sod', 'youngGrass', 'spraying'] as const).some((cue) => hasCue(earlierWords, cue))
  );
}

function isFollowUp(question: Question): boolean {
  const { words, topicWords } = question;
  return (
    isStatement(question) ||
    reactsToRefusal(question) ||
    topicWords.length <= MAX_ELLIPTICAL_TOPIC_WORD_COUNT ||
    startsWithCue(words, 'connective') ||
    hasCue(words, 'anaphor')
  );
}

export function resolveThread(allQuestions: readonly Question[]): Thread {
  const latest = allQuestions.at(-1)!;
  const questions = allQuestions.filter(
    (question, index) =>
      question === latest || !(isAcknowledgement(question) || (index > 0 && isRemark(question))),
  );
  const questionIndex = Math.max(
    0,
    questions.findLastIndex(
      (question, index) => !isRemark(question) && !isDetailOnly(question, questions.slice(0, index)),
    ),
  );
  let startIndex = questionIndex;
  while (
    startIndex > 0 &&
    questionIndex - startIndex < MAX_HISTORY_LENGTH &&
    isFollowUp(questions[startIndex]!) &&
    !changesActivity(questions[startIndex]!, questions.slice(0, startIndex).slice(-MAX_HISTORY_LENGTH))
  )
    startIndex -= 1;
  return {
    history: questions.slice(startIndex, questionIndex),
    question: questions[questionIndex]!,
    replies: questions.slice(questionIndex + 1),
    latest,
  };
}

export function listThreadQuestions({ history, question, replies }: Thread): Question[] {
  return [...history, question, ...replies];
}

/** Lists the expert's replies on the current topic, and always the latest reply. */
export function listThreadAnswers(thread: Thread): string[] {
  const questions = new Set([...listThreadQuestions(thread).slice(1), thread.latest]);
  return [...questions].map(({ precedingAnswer }) => precedingAnswer);
}

/** Includes the masked words, so that the cue "new grass" also matches "new zoysia". */
export function listThreadWords(thread: Thread): string[] {
  return listThreadQuestions(thread).flatMap(({ words, maskedWords }) => [...words, ...maskedWords]);
}
