import { splitSentences, splitWords, startsWithCue } from './words';

/** In characters. It bounds the time to answer, since each part is ranked as well as the whole. */
const MAX_SPLIT_LENGTH = 240;

const SECOND_QUESTION_START =
  /(?:\?|\b(?:and|also)\b)[ ,]+(?=(?:(?:and|also),? )*(?:when|how|what|which|why|where|(?:can|should|do|does|is|will) (?:i|we|it|that|the|my|there))\b)/i;

/** Returns the two parts of a message that asks two questions, and otherwise none. */
export function splitQuestion(text: string): string[] {
  const match = text.length <= MAX_SPLIT_LENGTH && SECOND_QUESTION_START.exec(text);
  if (!match) return [];
  const firstPart = text.slice(0, match.index);
  const isQuestion =
    match[0].startsWith('?') ||
    splitSentences(firstPart)
      .flatMap((sentence) => sentence.split(','))
      .some((clause) => startsWithCue(splitWords(clause), 'question'));
  return isQuestion ? [firstPart, text.slice(match.index + match[0].length)] : [];
}
