import vocabulary from '../../data/emergency/vocabulary.json';
import { normalizeSearchText } from '../catalog/normalize-search-text';
import { HERBICIDES } from '../herbicides/herbicide-catalog';

export type TermClass = keyof typeof vocabulary;

/** A vocabulary phrase that covers the words from `startIndex` up to, but excluding, `endIndex`. */
export interface Term {
  classes: readonly TermClass[];
  startIndex: number;
  endIndex: number;
}

/** A shorter word is too often one edit from an unrelated word. */
const MIN_CORRECTABLE_LENGTH = 7;
const CORRECTABLE_CLASSES: readonly TermClass[] = ['child', 'ingestion', 'chemical', 'toxicPlant', 'symptom'];

function splitWords(text: string): string[] {
  return normalizeSearchText(text.replace(/&/g, ' and ').replace(/\./g, ' ')).match(/[a-z]+|\d+/g) ?? [];
}

const classesByPhrase = new Map<string, TermClass[]>();
const herbicideNames = HERBICIDES.flatMap(({ name, synonyms, brandNames }) => [
  name,
  ...synonyms,
  ...brandNames,
]);
for (const [termClass, phrases] of [...Object.entries(vocabulary), ['chemical', herbicideNames] as const]) {
  for (const phrase of phrases) {
    const key = splitWords(phrase).join(' ');
    classesByPhrase.set(key, [...(classesByPhrase.get(key) ?? []), termClass as TermClass]);
  }
}

const phrasePrefixes = new Set(
  [...classesByPhrase.keys()].flatMap((phrase) =>
    [...phrase.matchAll(/ /g)].map(({ index }) => phrase.slice(0, index)),
  ),
);
const correctableWordsByInitial: Record<string, string[]> = {};
for (const [phrase, classes] of classesByPhrase) {
  const isCorrectable = classes.some((termClass) => CORRECTABLE_CLASSES.includes(termClass));
  if (isCorrectable && phrase.length >= MIN_CORRECTABLE_LENGTH && !phrase.includes(' '))
    (correctableWordsByInitial[phrase.charAt(0)] ??= []).push(phrase);
}

/** Accepts one insertion, deletion or transposition, and in a long word one substitution. */
function isMisspelling(typedWord: string, word: string): boolean {
  if (Math.abs(typedWord.length - word.length) > 1) return false;
  let index = 1;
  while (index < word.length && typedWord[index] === word[index]) index += 1;
  const hasEqualSuffix = (typedOffset: number, offset: number): boolean =>
    typedWord.slice(index + typedOffset) === word.slice(index + offset);
  const isTransposed = typedWord[index] === word[index + 1] && typedWord[index + 1] === word[index];
  return (
    hasEqualSuffix(1, 0) ||
    hasEqualSuffix(0, 1) ||
    (isTransposed && hasEqualSuffix(2, 2)) ||
    (word.length > MIN_CORRECTABLE_LENGTH + 1 && hasEqualSuffix(1, 1))
  );
}

function findClasses(phrase: string): TermClass[] | undefined {
  const singular = phrase.replace(/([a-z]{3})s$/, '$1');
  const classes = classesByPhrase.get(phrase) ?? classesByPhrase.get(singular);
  if (classes || phrase.length < MIN_CORRECTABLE_LENGTH - 1 || phrase.includes(' ')) return classes;
  const correction = correctableWordsByInitial[phrase.charAt(0)]?.find(
    (word) => isMisspelling(phrase, word) || isMisspelling(singular, word),
  );
  return classesByPhrase.get(correction ?? '');
}

/** Returns the vocabulary phrases of `text` in order. The longest phrase at a position wins. */
export function tagTerms(text: string): Term[] {
  const words = splitWords(text);
  const terms: Term[] = [];
  for (let startIndex = 0; startIndex < words.length; startIndex += 1) {
    let maxEndIndex = startIndex + 1;
    while (maxEndIndex < words.length && phrasePrefixes.has(words.slice(startIndex, maxEndIndex).join(' ')))
      maxEndIndex += 1;
    for (let endIndex = maxEndIndex; endIndex > startIndex; endIndex -= 1) {
      const classes = findClasses(words.slice(startIndex, endIndex).join(' '));
      if (!classes) continue;
      terms.push({ classes, startIndex, endIndex });
      startIndex = endIndex - 1;
      break;
    }
  }
  return terms;
}

/** Returns 1 for each class of the vocabulary that `text` has a term of, and 0 for the others. */
export function encodeEmergencyTerms(text: string): number[] {
  const classes = new Set<string>(tagTerms(text).flatMap((term) => term.classes));
  return Object.keys(vocabulary).map((termClass) => Number(classes.has(termClass)));
}
