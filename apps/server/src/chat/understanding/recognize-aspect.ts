import aspects from '../data/aspects.json';
import { hasPhrase } from './words';

/** What a question asks about its topic, such as the reason or the frequency. */
export type Aspect = keyof typeof aspects;

/** In order of precedence. */
const ASPECTS = Object.keys(aspects) as Aspect[];
/** A long message has its question at the end. */
const MAX_QUESTION_WORD_COUNT = 20;
/** In a longer message, EMPHATIC_WORDS express no doubt. */
const MAX_BARE_WORD_COUNT = 3;
const EMPHATIC_WORDS = ['really', 'seriously', 'definitely', 'confused'];

export function recognizeAspect(words: readonly string[]): Aspect | undefined {
  const endWords = words
    .slice(-MAX_QUESTION_WORD_COUNT)
    .filter((word) => words.length <= MAX_BARE_WORD_COUNT || !EMPHATIC_WORDS.includes(word));
  return ASPECTS.find((aspect) => hasPhrase(endWords, aspects[aspect].questions));
}

export function isAspectWord(word: string, aspect?: Aspect): boolean {
  return aspect !== undefined && aspects[aspect].questions.some((phrase) => phrase.split(' ').includes(word));
}

/** Lists the passages and intents that exist to answer `aspect`. */
export function listAspectDocumentIds(aspect: Aspect): string[] {
  const definition = aspects[aspect];
  return 'documentIds' in definition ? definition.documentIds : [];
}

/** True when `sentence` has the form of an answer, such as "every two years" for the frequency. */
export function addressesAspect(sentence: string, aspect: Aspect): boolean {
  const definition = aspects[aspect];
  return 'answerPattern' in definition && new RegExp(definition.answerPattern, 'i').test(sentence);
}
