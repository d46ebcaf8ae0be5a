import { describe, expect, it } from 'vitest';
import { findSpeciesByScientificName, normalizeSearchText } from '../catalog';
import { formatText } from '../quantities/format-text';
import { OFF_TOPIC_QUESTIONS, PASSAGES } from '.';
import { passageSchema } from './schema';

const MIN_PASSAGE_COUNT = 250;
const MAX_WORD_COUNT = 90;

const answers = PASSAGES.flatMap((passage) =>
  [passage, ...(passage.variants ?? [])].map(({ answer }) => ({ id: passage.id, answer })),
);

const findIdsByAnswer = (predicate: (answer: string) => boolean) =>
  answers.filter(({ answer }) => predicate(answer)).map(({ id }) => id);

const findDuplicates = (values: string[]) => values.filter((value, index) => values.indexOf(value) !== index);

describe('PASSAGES', () => {
  it(`has at least ${MIN_PASSAGE_COUNT} passages`, () => {
    expect(PASSAGES.length).toBeGreaterThanOrEqual(MIN_PASSAGE_COUNT);
  });

  it('matches passageSchema', () => {
    const errors = PASSAGES.flatMap((passage) => {
      const issues = passageSchema.safeParse(passage).error?.issues ?? [];
      return issues.map(({ path, message }) => `${passage.id}.${path.join('.')}: ${message}`);
    });
    expect(errors).toEqual([]);
  });

  it('has unique ids', () => {
    expect(findDuplicates(PASSAGES.map(({ id }) => id))).toEqual([]);
  });

  it('has unique example questions, OFF_TOPIC_QUESTIONS included', () => {
    const questions = [...PASSAGES.flatMap((passage) => passage.questions), ...OFF_TOPIC_QUESTIONS];
    expect(findDuplicates(questions.map(normalizeSearchText))).toEqual([]);
  });

  it('names only catalog species in variant conditions', () => {
    const scientificNames = PASSAGES.flatMap(({ variants = [] }) =>
      variants.flatMap(({ when }) => when.grassScientificNames ?? []),
    );
    expect(scientificNames.filter((name) => findSpeciesByScientificName(name).length === 0)).toEqual([]);
  });
});

describe('passage answers', () => {
  it(`have at most ${MAX_WORD_COUNT} words in imperial units, the longer rendering`, () => {
    const countWords = (answer: string) => formatText(answer, { units: 'imperial' }).split(/\s+/).length;
    expect(findIdsByAnswer((answer) => countWords(answer) > MAX_WORD_COUNT)).toEqual([]);
  });

  it.each([
    [
      'month name, which is wrong in one hemisphere',
      /\b(January|February|March|April|May|June|July|August|September|October|November|December)\b(?! beetle)/,
    ],
    ['length, mass or temperature outside a placeholder', /\d ?(mm|kg|lb|inch(es)?|feet|°[CF])(?![}\w])/],
    ['mixing rate', /\b(per|a|each) (gallon|litre)\b|\b(tea|table)spoon/i],
    ['edibility claim', /\bedible\b|\bsafe to eat\b/i],
  ])('contain no %s', (_, pattern) => {
    expect(findIdsByAnswer((answer) => pattern.test(answer))).toEqual([]);
  });
});

describe('passage sources', () => {
  it('are distinct within a passage', () => {
    expect(PASSAGES.flatMap(({ sources }) => findDuplicates(sources.map(({ url }) => url)))).toEqual([]);
  });

  it('have one title per URL', () => {
    const sources = PASSAGES.flatMap((passage) => passage.sources);
    const titleByUrl = new Map(sources.map(({ url, title }) => [url, title]));
    expect(sources.filter(({ url, title }) => titleByUrl.get(url) !== title)).toEqual([]);
  });
});
