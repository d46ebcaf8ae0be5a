import { splitWords } from './words';

/** Covers the words from `startIndex` up to, but excluding, `endIndex`. */
export interface Span {
  startIndex: number;
  endIndex: number;
}

export type NameMatch<Value> = Span & { value: Value };

const MIN_PLURALIZED_LENGTH = 4;

/** Ignores spacing, so that "crab grass" equals "crabgrass" and "24D" equals "2,4-D". */
export function getNameKey(name: string): string {
  return splitWords(name).join('');
}

/** Returns a function that finds the longest names, singular or plural. A later entry replaces an earlier one. */
export function createNameMatcher<Value>(
  entries: readonly (readonly [name: string, value: Value])[],
): (words: readonly string[]) => NameMatch<Value>[] {
  const keyEntries = entries.map(([name, value]) => [getNameKey(name), value] as const);
  const pluralEntries = keyEntries
    .filter(([key]) => key.length >= MIN_PLURALIZED_LENGTH)
    .flatMap(([key, value]) =>
      [`${key}s`, key.replace(/y$/, 'ies')].map((plural) => [plural, value] as const),
    );
  const valuesByKey = new Map([...pluralEntries, ...keyEntries]);
  const prefixes = new Set(
    [...valuesByKey.keys()].flatMap((key) => Array.from(key, (_, index) => key.slice(0, index + 1))),
  );

  return (words) => {
    const matches: NameMatch<Value>[] = [];
    for (let startIndex = 0; startIndex < words.length;) {
      let match: NameMatch<Value> | undefined;
      let key = '';
      for (let index = startIndex; index < words.length && prefixes.has((key += words[index])); index += 1) {
        const value = valuesByKey.get(key);
        if (value !== undefined) match = { value, startIndex, endIndex: index + 1 };
      }
      if (match) matches.push(match);
      startIndex = match?.endIndex ?? startIndex + 1;
    }
    return matches;
  };
}

export function replaceSpans(words: readonly string[], replacements: readonly NameMatch<string>[]): string[] {
  return words.flatMap((word, index) => {
    const span = replacements.find(({ startIndex, endIndex }) => index >= startIndex && index < endIndex);
    if (!span) return word;
    return index === span.startIndex ? span.value.split(' ').filter(Boolean) : [];
  });
}

export function getPrecedingWords(words: readonly string[], { startIndex }: Span, count: number): string[] {
  return words.slice(Math.max(0, startIndex - count), startIndex);
}
