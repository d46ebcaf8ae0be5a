import { seasonSchema, type Season } from '@lawn/agronomy';
import { createNameMatcher, getPrecedingWords, type Span } from './name-matcher';

export const MONTH_NAMES =
  'January February March April May June July August September October November December'.split(' ');

interface Time {
  /** 1 is January. */
  month?: number;
  season?: Season;
}

export type TimeMention = Span & Time;

const WORDS_BEFORE_MAY = ['in', 'of', 'early', 'mid', 'late', 'its', 'is', 'about', 'until', 'by', 'for'];

const findTimeNames = createNameMatcher<Time>([
  ...MONTH_NAMES.flatMap((name, index) =>
    [name, name.slice(0, 3)].map((form) => [form, { month: index + 1 }] as const),
  ),
  ['sept', { month: 9 }],
  ...seasonSchema.options.flatMap((season) =>
    [season, `mid${season}`].map((form) => [form, { season }] as const),
  ),
]);

/** Finds months and seasons, but not the verb "may" or the grass "St Aug". */
export function recognizeTimes(words: readonly string[]): TimeMention[] {
  return findTimeNames(words)
    .filter((match) => {
      const [precedingWord = ''] = getPrecedingWords(words, match, 1);
      return words[match.startIndex] === 'may'
        ? WORDS_BEFORE_MAY.includes(precedingWord)
        : precedingWord !== 'st';
    })
    .map(({ value, ...span }) => ({ ...span, ...value }));
}
