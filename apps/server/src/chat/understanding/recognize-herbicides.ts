import { findHerbicides, HERBICIDES, type Herbicide } from '@lawn/agronomy';
import herbicideNames from '../data/herbicide-names.json';
import { createNameMatcher, getNameKey, type Span } from './name-matcher';

interface HerbicideName {
  actives: readonly Herbicide[];
  /** A brand or a type of product, whose ingredients can differ from `actives`. */
  isProduct: boolean;
}

export type HerbicideMention = Span & HerbicideName;

const EXCLUDED_KEYS = new Set(herbicideNames.excluded.map(getNameKey));

function createEntry(name: string, isProduct: boolean, catalogName = name): [string, HerbicideName] {
  return [name, { actives: findHerbicides(catalogName), isProduct }];
}

const nameEntries = [
  ...HERBICIDES.flatMap(({ brandNames }) => brandNames).map((name) => createEntry(name, true)),
  ...Object.entries(herbicideNames.productTypes).map(([name, active]) => createEntry(name, true, active)),
  ...HERBICIDES.flatMap(({ name, synonyms }) => [name, ...synonyms]).map((name) => createEntry(name, false)),
].filter(([name]) => !EXCLUDED_KEYS.has(getNameKey(name)));

export const HERBICIDE_NAMES = nameEntries.map(([name]) => name);

const findHerbicideNames = createNameMatcher(nameEntries);

export function recognizeHerbicides(words: readonly string[]): HerbicideMention[] {
  return findHerbicideNames(words).map(({ value, ...span }) => ({ ...span, ...value }));
}
