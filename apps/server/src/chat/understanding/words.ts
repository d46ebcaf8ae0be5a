import { normalizeSearchText } from '@lawn/agronomy';
import { stemmer } from 'stemmer';
import abbreviationFile from '../data/abbreviations.json';
import cues from '../data/cues.json';
import stopWordFile from '../data/stop-words.json';
import synonyms from '../data/synonyms.json';

export type Cue = keyof typeof cues;

const STANDARD_FORMS = new Map(Object.entries(abbreviationFile));
const SYNONYMS_BY_STEM = new Map(synonyms.flatMap((group) => group.map((word) => [stemmer(word), group])));
const STOP_WORDS = new Set(stopWordFile);

const PHRASES_BY_FIRST_WORD = new Map<string, { cue: string; words: string[] }[]>();
for (const [cue, phrases] of Object.entries(cues)) {
  for (const words of phrases.map((phrase) => phrase.split(' ')))
    PHRASES_BY_FIRST_WORD.set(words[0]!, [...(PHRASES_BY_FIRST_WORD.get(words[0]!) ?? []), { cue, words }]);
}

/** Expands an abbreviation, and converts an American spelling to the one that the passages use. */
export function standardizeWord(word: string): string[] {
  return (STANDARD_FORMS.get(word) ?? word).split(' ');
}

export function splitWords(text: string): string[] {
  const separatedText = text.replace(/&/g, ' and ').replace(/\./g, ' ');
  return (normalizeSearchText(separatedText).match(/\p{L}+|\d+/gu) ?? []).flatMap(standardizeWord);
}

/** A line break, or the space after closing punctuation, except in "St. Augustine". */
export const SENTENCE_BOUNDARY = /(?<=[.!?])(?<!\b[Ss]t\.)\s+|\n+/;

export function splitSentences(text: string): string[] {
  return text.split(SENTENCE_BOUNDARY).filter(Boolean);
}

export function isContentWord(word: string): boolean {
  return !STOP_WORDS.has(word) && !/^\d|^.$/.test(word);
}

/** Counts the distinct `words` that `text` contains in any inflection. */
export function countSharedStems(words: readonly string[], text: string): number {
  const stems = new Set(splitWords(text).map(stemmer));
  return [...new Set(words.map(stemmer))].filter((stem) => stems.has(stem)).length;
}

/** True when `text` has one of `words` or of their groups in synonyms.json, in any inflection. */
export function hasSynonym(text: string, words: readonly string[]): boolean {
  return (
    countSharedStems(
      words.flatMap((word) => SYNONYMS_BY_STEM.get(stemmer(word)) ?? word),
      text,
    ) > 0
  );
}

export function hasPhrase(words: readonly string[], phrases: readonly string[]): boolean {
  const text = ` ${words.join(' ')} `;
  return phrases.some((phrase) => text.includes(` ${phrase} `));
}

/** Returns the length in words of each phrase of `cue` that starts at `startIndex`. */
function listCueLengths(words: readonly string[], cue: Cue, startIndex: number): number[] {
  return (PHRASES_BY_FIRST_WORD.get(words[startIndex] ?? '') ?? [])
    .filter(
      (phrase) =>
        phrase.cue === cue && phrase.words.every((word, offset) => words[startIndex + offset] === word),
    )
    .map((phrase) => phrase.words.length);
}

export function hasCue(words: readonly string[], cue: Cue): boolean {
  return words.some(
    (word, index) => PHRASES_BY_FIRST_WORD.has(word) && listCueLengths(words, cue, index).length > 0,
  );
}

export function omitCue(words: readonly string[], cue: Cue): string[] {
  const endIndexes = words.map((_, index) => index + Math.max(0, ...listCueLengths(words, cue, index)));
  let endIndex = 0;
  return words.filter((_, index) => {
    endIndex = Math.max(endIndex, endIndexes[index]!);
    return index >= endIndex;
  });
}

export function startsWithCue(words: readonly string[], cue: Cue): boolean {
  return listCueLengths(words, cue, 0).length > 0;
}

export function endsWithCue(words: readonly string[], cue: Cue): boolean {
  return words.some((_, index) => listCueLengths(words, cue, index).includes(words.length - index));
}
