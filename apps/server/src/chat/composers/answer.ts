import { capitalizeText, formatPlantNames, formatText, type Guide } from '@lawn/agronomy';
import { isDanger, type ChatResponse, type Source } from '@lawn/contract';
import type { Conversation } from '../understanding/resolve-conversation';
import { recognizeHerbicides } from '../understanding/recognize-herbicides';
import { listThreadWords } from '../understanding/resolve-thread';
import { countSharedStems, hasCue, splitSentences, splitWords } from '../understanding/words';

export interface Answer {
  /** Catalog text. Empty paragraphs are dropped. */
  paragraphs: string[];
  sources?: readonly Source[];
  /** A question to the user, which ends the reply. */
  prompt?: { text: string; suggestedReplies?: string[] };
  /** Detected from the text when undefined. */
  mentionsChemical?: boolean;
  /** The answer already judges the conversation's herbicide for the lawn. */
  hasVerdict?: boolean;
  /** The answer gives no advice, so it has no part to quote in a follow-up. */
  isSmallTalk?: boolean;
  /** A generative model may reword the answer, unless it mentions a chemical. */
  isRewritable?: boolean;
}

/** Returns undefined when the conversation lacks what the answer needs. */
export type Composer = (conversation: Conversation) => Answer | undefined;

const MAX_SOURCE_COUNT = 4;
const CLAUSE_BOUNDARY = /[;:]|, (?:but|because|since|so|unless|then) /;
const LABEL_ADVICE = 'Read the product label first and follow it.';
const LABEL_ADVICE_PATTERN = /\b(?:read|follow|check)\b[^.]*\blabel|\blabel\b[^.]*\bread\b/i;

export function composeFirst(composers: readonly Composer[], conversation: Conversation): Answer | undefined {
  return composers.reduce<Answer | undefined>(
    (answer, compose) => answer ?? compose(conversation),
    undefined,
  );
}

export function joinSentences(...sentences: (string | false | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}

export function takeSentences(text: string, count: number): string {
  return splitSentences(text).slice(0, count).join(' ');
}

export function formatBullets(items: readonly string[]): string {
  return items.map((item) => `- ${item}`).join('\n');
}

/** Formats a plant's regional name for the middle of a sentence. */
export function formatName(guide: Guide, { lawnContext }: Conversation): string {
  return formatPlantNames([guide], lawnContext.country);
}

export function formatCapitalizedName(guide: Guide, conversation: Conversation): string {
  return capitalizeText(formatName(guide, conversation));
}

export function listDangers({ hazards }: Guide): string[] {
  return hazards.filter(isDanger).map(({ text }) => text);
}

export function hasChemicalTerm(text: string): boolean {
  const words = splitWords(text);
  return hasCue(words, 'chemical') || recognizeHerbicides(words).length > 0;
}

export function isAboutChemical({ paragraphs, mentionsChemical }: Answer, { latest }: Conversation): boolean {
  return mentionsChemical ?? hasChemicalTerm([...latest.words, ...paragraphs].join(' '));
}

/** Lists the sentences that speak of a chemical without dismissing it, as "fungicide is seldom needed" does. */
export function listChemicalAdvice({ paragraphs }: Answer): string[] {
  const isAdvice = (clause: string): boolean =>
    hasChemicalTerm(clause) &&
    !hasCue(splitWords(clause), 'negation') &&
    !hasCue(splitWords(clause), 'dismissal');
  return paragraphs
    .flatMap(splitSentences)
    .filter((sentence) => sentence.split(CLAUSE_BOUNDARY).some(isAdvice));
}

/** True when the answer advises a chemical, or mentions one in a thread in which the user has. */
export function needsLabelAdvice(answer: Answer, conversation: Conversation): boolean {
  const threadWords = listThreadWords(conversation);
  const isRaisedByUser = hasChemicalTerm(threadWords.join(' ')) || hasCue(threadWords, 'spraying');
  return (
    answer.mentionsChemical ??
    (isRaisedByUser ? isAboutChemical(answer, conversation) : listChemicalAdvice(answer).length > 0)
  );
}

/** Counts the topic words of the question that `text` contains. */
export function countTopicMatches(text: string, { question }: Conversation): number {
  return countSharedStems(question.topicWords, text);
}

export function isRepetition(text: string, { previousAnswers, lawnContext }: Conversation): boolean {
  return splitSentences(formatText(text, lawnContext)).every((sentence) =>
    previousAnswers.some((answer) => answer.includes(sentence)),
  );
}

/** Returns the first of `wordings` that opens no line of the previous reply, or else the last. */
export function selectWording(wordings: readonly string[], { latest, lawnContext }: Conversation): string {
  return (
    wordings.find((text) => !`\n${latest.precedingAnswer}`.includes(`\n${formatText(text, lawnContext)}`)) ??
    wordings.at(-1)!
  );
}

export function renderAnswer(answer: Answer, conversation: Conversation): ChatResponse {
  const { paragraphs, sources = [], prompt } = answer;
  const lacksLabelAdvice =
    needsLabelAdvice(answer, conversation) && !LABEL_ADVICE_PATTERN.test(paragraphs.join(' '));
  const text = [...paragraphs, joinSentences(lacksLabelAdvice && LABEL_ADVICE, prompt?.text)]
    .filter(Boolean)
    .join('\n\n');
  return {
    text: formatText(text, conversation.lawnContext),
    sources: [...new Map(sources.map((source) => [source.url, source])).values()].slice(0, MAX_SOURCE_COUNT),
    ...(prompt?.suggestedReplies && { suggestedReplies: prompt.suggestedReplies }),
  };
}
