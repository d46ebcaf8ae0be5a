import { findHerbicides, HERBICIDES, type Herbicide } from '@lawn/agronomy';
import herbicideNames from '../data/herbicide-names.json';
import { createNameMatcher, getNameKey, type Span } from './name-matcher';
import { endsWithCue, hasCue, isContentWord } from './words';

interface HerbicideName {
  /** Empty for a product that the tables do not cover. */
  actives: readonly Herbicide[];
  /** A brand or a type of product, whose ingredients can differ from `actives`. */
  isProduct: boolean;
}

export type HerbicideMention = Span & HerbicideName;

/** In words. */
const MAX_PRODUCT_NAME_LENGTH = 4;

const EXCLUDED_KEYS = new Set(herbicideNames.excluded.map(getNameKey));

const COMMON_WORD_KEYS = new Set(herbicideNames.commonWords.map(getNameKey));

function createEntry(name: string, isProduct: boolean, catalogName = name): [string, HerbicideName] {
  return [name, { actives: findHerbicides(catalogName), isProduct }];
}

const nameEntries = [
  ...herbicideNames.unknownProducts.map((name) => createEntry(name, true)),
  ...HERBICIDES.flatMap(({ brandNames }) => brandNames).map((name) => createEntry(name, true)),
  ...Object.entries(herbicideNames.aliases).map(([name, active]) => createEntry(name, true, active)),
  ...HERBICIDES.flatMap(({ name, synonyms }) => [name, ...synonyms]).map((name) => createEntry(name, false)),
].filter(([name]) => !EXCLUDED_KEYS.has(getNameKey(name)));

export const HERBICIDE_NAMES = nameEntries.map(([name]) => name);

const findHerbicideNames = createNameMatcher(nameEntries);

/** A brand that is also a common word counts only where it is used as a product: "spray Image on it". */
function isUsedAsProduct(words: readonly string[], { startIndex, endIndex }: Span): boolean {
  const name = words.slice(startIndex, endIndex).join('');
  if (!COMMON_WORD_KEYS.has(name)) return !COMMON_WORD_KEYS.has(name.replace(/s$/, ''));
  const precedingWord = words[startIndex - 1] ?? '';
  if (/^(?:\d+|degrees|the|an?|this|my)$/.test(precedingWord)) return false;
  return (
    hasCue([precedingWord], 'productVerb') ||
    endsWithCue(words.slice(0, startIndex), 'productIntroduction') ||
    hasCue(words.slice(endIndex, endIndex + 1), 'productComplement')
  );
}

export function recognizeHerbicides(words: readonly string[]): HerbicideMention[] {
  return findHerbicideNames(words)
    .filter((match) => isUsedAsProduct(words, match))
    .map(({ value, ...span }) => ({ ...span, ...value }));
}

/** Finds an unknown name in the position of a product, before a plant or the lawn: "is Turfex 500 safe on fescue?". */
export function recognizeUnknownProducts(
  words: readonly string[],
  plants: readonly Span[],
  isUnknownName: (word: string) => boolean,
): HerbicideMention[] {
  if (hasCue(words, 'fertilizer') || hasCue(words, 'seed') || hasCue(words, 'equipment')) return [];
  return words.flatMap((word, index) => {
    if (!hasCue([word], 'productVerb')) return [];
    const startIndex = index + 1;
    const nameLength = words
      .slice(startIndex, startIndex + MAX_PRODUCT_NAME_LENGTH + 1)
      .findIndex(
        (nextWord) =>
          (!isContentWord(nextWord) && !/\d/.test(nextWord)) || hasCue([nextWord], 'productComplement'),
      );
    const endIndex = startIndex + Math.max(0, nameLength);
    const isProduct =
      words.slice(startIndex, endIndex).some(isUnknownName) &&
      (hasCue([words[endIndex]!], 'productComplement') || words[endIndex] === 'to') &&
      plants.every((plant) => plant.endIndex <= startIndex || plant.startIndex >= endIndex) &&
      (plants.some((plant) => plant.startIndex > endIndex) ||
        // A storm or a pet, too, has a name and can "hurt the lawn".
        (hasCue(words.slice(endIndex), 'lawn') && !hasCue([words[endIndex]!], 'harm')));
    return isProduct ? { startIndex, endIndex, actives: [], isProduct: true } : [];
  });
}
