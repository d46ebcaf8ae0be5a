import { capitalizeText } from '@lawn/agronomy';
import { distance } from 'fastest-levenshtein';
import { stemmer } from 'stemmer';
import abbreviations from '../data/abbreviations.json';
import { splitWords, standardizeWord } from './words';

export interface SpellingCorrector {
  correctWords(words: readonly string[]): string[];
  /** True for a corrected `word` that is still unknown, or that `text` capitalises and lawn care does not use. */
  isUnknownName(word: string, text: string): boolean;
}

const MIN_CORRECTABLE_LENGTH = 4;
const MIN_TWO_EDIT_LENGTH = 8;
const MIN_LETTERS_PER_EDIT = 5;

const sortLetters = (word: string): string => [...word].sort().join('');
const sortConsonants = (word: string): string => sortLetters(word.replace(/[aeiouy]|(.)(?=\1)/g, ''));

/** Counts a transposition as one edit. */
function countEdits(typedWord: string, word: string): number {
  const editCount = distance(typedWord, word);
  return editCount === 2 && sortLetters(typedWord) === sortLetters(word) ? 1 : editCount;
}

/** In a short word, an edit other than a swap, omission, doubling or wrong vowel usually gives another real word. */
function isPlausibleTypo(typedWord: string, word: string, editCount: number): boolean {
  if (typedWord.length >= editCount * MIN_LETTERS_PER_EDIT || word.length > typedWord.length) return true;
  return sortConsonants(typedWord) === sortConsonants(word);
}

/** Corrects a word that is neither in `domainTexts` nor common English to the nearest, commonest domain word. */
export function createSpellingCorrector(
  domainTexts: readonly string[],
  isCommonWord: (word: string) => boolean,
): SpellingCorrector {
  const countsByWord = new Map<string, number>();
  for (const word of [...splitWords(domainTexts.join(' ')), ...Object.keys(abbreviations)]) {
    countsByWord.set(word, (countsByWord.get(word) ?? 0) + 1);
  }
  const domainWords = [...countsByWord].sort(([, first], [, second]) => second - first).map(([word]) => word);
  const domainStems = new Set(domainWords.map(stemmer));

  function isKnownWord(word: string): boolean {
    const isInflected = /(?:s|ed|ing|ly)$/.test(word);
    return (
      countsByWord.has(word) ||
      isCommonWord(word) ||
      (isInflected && (domainStems.has(stemmer(word)) || (word.length > 5 && isCommonWord(stemmer(word)))))
    );
  }

  function correctWord(typedWord: string): string[] {
    if (typedWord.length < MIN_CORRECTABLE_LENGTH || /\d/.test(typedWord) || isKnownWord(typedWord)) {
      return [typedWord];
    }
    let correction = typedWord;
    let editLimit = typedWord.length < MIN_TWO_EDIT_LENGTH ? 1 : 2;
    for (const word of domainWords) {
      if (word[0] !== typedWord[0] || Math.abs(word.length - typedWord.length) > editLimit) continue;
      const editCount = countEdits(typedWord, word);
      if (editCount > editLimit || !isPlausibleTypo(typedWord, word, editCount)) continue;
      correction = word;
      editLimit = editCount - 1;
    }
    return standardizeWord(correction);
  }

  function isUnknownName(word: string, text: string): boolean {
    if (word.length <= MIN_CORRECTABLE_LENGTH || /\d/.test(word) || countsByWord.has(word)) return false;
    return !isKnownWord(word) || text.includes(` ${capitalizeText(word)}`);
  }

  return { correctWords: (words) => words.flatMap(correctWord), isUnknownName };
}
