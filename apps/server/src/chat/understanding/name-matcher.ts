import { splitWords } from './words';

/** Covers the words from `startIndex` up to, but excluding, `endIndex`. */
export interface Span {
  startIndex: number;
  endIndex: number;
}

export type NameMatch<Value> = Span & { value: Value };

const MAX_NAME_WORD_COUNT = 6;

/** Ignores spacing, so that "crab grass" equals "crabgrass" and "24D" equals "2,4-D". */
export function getNameKey(name: string): string {
  return splitWords(name).join('');
}

/** Returns a function that finds the longest names, singular or plural. A later entry replaces an earlier one. */
export function createNameMatcher<Value>(
  entries: readonly (readonly [name: string, value: Value])[],
): (words: readonly string[]) => NameMatch<Value>[] {
  const valuesByKey = new Map(entries.map(([name, value]) => [getNameKey(name), value]));
  const findValue = (key: string): Value | undefined =>
    valuesByKey.get(key) ?? valuesByKey.get(key.replace(/(?<=.{3})ies$/, 'y').replace(/(?<=.{4})s$/, ''));

  return (words) => {
    const matches: NameMatch<Value>[] = [];
    for (let startIndex = 0; startIndex < words.length; startIndex += 1) {
      const maxEndIndex = Math.min(words.length, startIndex + MAX_NAME_WORD_COUNT);
      for (let endIndex = maxEndIndex; endIndex > startIndex; endIndex -= 1) {
        const value = findValue(words.slice(startIndex, endIndex).join(''));
        if (value === undefined) continue;
        matches.push({ value, startIndex, endIndex });
        startIndex = endIndex - 1;
        break;
      }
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
