import { formatList } from '@lawn/agronomy';
import type { SentenceScorer } from '../retrieval/retriever';
import { addressesAspect, isAspectWord } from '../understanding/recognize-aspect';
import { recognizeHerbicides } from '../understanding/recognize-herbicides';
import type { Conversation } from '../understanding/resolve-conversation';
import { isStatement } from '../understanding/resolve-thread';
import {
  countSharedStems,
  hasCue,
  hasSynonym,
  splitSentences,
  splitWords,
  startsWithCue,
} from '../understanding/words';
import { isRepetition, joinSentences, selectWording, type Answer } from './answer';

const RECENT_ANSWER_COUNT = 3;
const MAX_EXCERPT_SENTENCE_COUNT = 2;
/** The form of an answer counts for more than one shared word, and less than two. */
const ASPECT_SCORE = 1.5;
const MAX_NARROW_WORD_COUNT = 2;
const MIN_SIMILARITY = 0.2;

/** Each lead has a second wording, for when the first one opened the previous reply. */
const LEADS = {
  excerpt: ['', 'It comes down to this:'],
  restatement: ['In short:', 'The main point is this:'],
  unchanged: ['That doesn’t change my advice.', 'My advice is still the same.'],
  exhausted: ['I have nothing more on that, beyond this:', 'I can’t add anything there, beyond this:'],
  cost: [
    'I have no prices, shops or brands, so ask at a garden centre or get local quotes.',
    'I can’t help with prices, shops or brands.',
  ],
};
const REFERRAL = 'For more, ask a local extension service or garden adviser.';

function isDependent(sentence: string): boolean {
  return startsWithCue(splitWords(sentence), 'dependentOpening');
}

/** Returns the sentences that answer the latest message, each with the one that it depends on. */
export function selectExcerpt(sentences: readonly string[], { latest, questions }: Conversation): string[] {
  // A figure of the user's own is to be compared with the figures of the answer.
  const aspect = latest.aspect ?? (/\d/.test(latest.maskedWords.join()) ? 'amount' : undefined);
  const asksForProduct =
    aspect === 'choice' ||
    ((!aspect || aspect === 'method') &&
      (hasCue(latest.words, 'spraying') || hasCue(latest.words, 'effect')));
  const previousText = questions.at(-2)?.words.join(' ') ?? '';
  const newWords = latest.topicWords.filter(
    (word) => !isAspectWord(word, aspect) && countSharedStems([word], previousText) === 0,
  );
  const scores = sentences.map(
    (sentence) =>
      newWords.filter((word) => hasSynonym(sentence, [word])).length +
      (aspect && addressesAspect(sentence, aspect) ? ASPECT_SCORE : 0),
  );
  const indexes = scores
    .map((_, index) => index)
    .filter((index) => scores[index]! >= ASPECT_SCORE || scores[index]! > Math.max(...scores) / 3)
    .sort((first, second) => scores[second]! - scores[first]!)
    .slice(0, MAX_EXCERPT_SENTENCE_COUNT);
  // The steps of a method run to the end of a passage, and none may be left out.
  if (aspect === 'method' && indexes.length > 0) return sentences.slice(Math.min(...indexes));
  const isRequired = (index: number): boolean =>
    (asksForProduct && recognizeHerbicides(splitWords(sentences[index]!)).length > 0) ||
    (indexes.includes(index + 1) && isDependent(sentences[index + 1]!));
  return sentences.filter((_, index) => indexes.includes(index) || isRequired(index));
}

export function listSentences({ paragraphs }: Answer): string[] {
  return paragraphs.flatMap(splitSentences);
}

/** True when recent replies hold every sentence of `answer`, and the user has not just asked the same again. */
export function isRepeatedAnswer(answer: Answer, conversation: Conversation): boolean {
  const { questions, latest, previousAnswers } = conversation;
  return (
    questions.at(-2)?.words.join() !== latest.words.join() &&
    isRepetition(answer.paragraphs.join('\n'), {
      ...conversation,
      previousAnswers: previousAnswers.slice(-RECENT_ANSWER_COUNT),
    })
  );
}

function listAssurances({ sources = [] }: Answer): string[] {
  const publishers = [...new Set(sources.map(({ title }) => title.split(':')[0]!))].slice(0, 2);
  return [
    publishers.length > 0 ? `I stand by it, going by ${formatList(publishers)}.` : 'I stand by it.',
    'That is still my advice.',
  ];
}

/** Replaces an answer that the user has already read with its relevant part, or says that there is no more. */
export function composeFollowUp(
  answer: Answer,
  conversation: Conversation,
  scoreSentence: SentenceScorer,
): Answer {
  const { latest } = conversation;
  const sentences = listSentences(answer);
  // A verdict is never separated from its conditions.
  const summary =
    answer.hasVerdict || sentences[0]!.endsWith(':')
      ? answer.paragraphs.filter(Boolean).slice(0, 2).join('\n\n')
      : sentences.slice(0, 2).join(' ');
  const buildAnswer = (leads: readonly string[], opening?: string, ...paragraphs: string[]): Answer => ({
    ...answer,
    paragraphs: [
      selectWording(
        leads.map((lead) => joinSentences(lead, opening)),
        conversation,
      ),
      ...paragraphs,
    ],
    mentionsChemical: answer.mentionsChemical && undefined,
    isRewritable: false,
  });
  if (latest.aspect === 'doubt') return buildAnswer(listAssurances(answer), summary);
  if (latest.aspect === 'restatement') return buildAnswer(LEADS.restatement, summary);
  if (latest.aspect === 'cost')
    return buildAnswer(LEADS.cost, joinSentences(...selectExcerpt(sentences, conversation)));
  const isDetail = conversation.replies.length > 0 && !latest.aspect;
  if (isDetail) return buildAnswer(LEADS.unchanged, ...answer.paragraphs.filter(Boolean));
  const excerpt = selectExcerpt(sentences, conversation);
  const isProhibition = answer.hasVerdict || startsWithCue(splitWords(sentences[0]!), 'negation');
  // One shared word is weak evidence, so a question with a topic of its own also gets the verdict.
  const needsVerdict = isProhibition || !latest.aspect || latest.topicWords.length > MAX_NARROW_WORD_COUNT;
  if (excerpt.length === 1 && excerpt[0] === sentences[0]) return buildAnswer(LEADS.excerpt, summary);
  if (excerpt.length > 0) {
    return buildAnswer(LEADS.excerpt, joinSentences(...new Set([needsVerdict && sentences[0], ...excerpt])));
  }
  const [closestSentence] = sentences
    .filter(
      (sentence) => !isProhibition && scoreSentence(sentence) >= MIN_SIMILARITY && !isDependent(sentence),
    )
    .sort((first, second) => scoreSentence(second) - scoreSentence(first));
  return isStatement(latest) && !latest.aspect
    ? buildAnswer(LEADS.unchanged, ...answer.paragraphs.filter(Boolean))
    : buildAnswer(
        LEADS.exhausted,
        closestSentence
          ? joinSentences(...new Set([needsVerdict && sentences[0], closestSentence]))
          : summary,
        REFERRAL,
      );
}
