import { readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { readReferenceTable } from '../../test/reference-tables';
import { HERBICIDES } from '../herbicides';
import { findSpeciesByScientificName, GUIDES, SPECIES_TAXA } from './catalog';
import { guideSchema } from './schema';

const NON_PROSE_KEYS = /^(sources|aliases|synonyms|.*[aA]ctiveIngredients)$/;

function listTexts(value) {
  if (typeof value !== 'object') return typeof value === 'string' ? [value] : [];
  return Object.entries(value).flatMap(([key, child]) => (NON_PROSE_KEYS.test(key) ? [] : listTexts(child)));
}

const listDuplicates = (values) => values.filter((value, index) => values.indexOf(value) !== index);

test('every guide file is indexed', () => {
  const fileIds = readdirSync(path.join(import.meta.dirname, '../../data/guides'), { recursive: true })
    .filter((filePath) => filePath.endsWith('.json'))
    .map((filePath) => path.basename(filePath, '.json'));
  expect(GUIDES.map(({ id }) => id).sort()).toEqual(fileIds.sort());
});

test('every guide matches the schema', () => {
  const failures = GUIDES.map((guide) => [guide.id, guideSchema.safeParse(guide).error]).filter(
    ([, error]) => error,
  );
  expect(failures).toEqual([]);
});

test('ids and species are unique', () => {
  expect(listDuplicates([...GUIDES, ...SPECIES_TAXA].map(({ id }) => id))).toEqual([]);
  expect(listDuplicates(SPECIES_TAXA.map(({ scientificName }) => scientificName))).toEqual([]);
});

test('no two guides share their advice', () => {
  const adviceTexts = GUIDES.flatMap(({ identify, handCheck, control, care, prevention }) =>
    [identify, handCheck, control?.remove, control?.treat, ...Object.values(care ?? prevention ?? {})].filter(
      Boolean,
    ),
  );
  expect(listDuplicates(adviceTexts)).toEqual([]);
});

test.each([
  ['an active ingredient', new RegExp(`\\b(${HERBICIDES.map(({ name }) => name).join('|')})\\b`, 'i')],
  ['a claim that a plant is harmless', /\b(edible|harmless|non-toxic|safe to eat)\b/i],
  ['a month', /\b(January|February|March|April|June|July|August|September|October|November|December)\b/],
  ['a measure outside a placeholder', /\d\s?(mm|cm|inch|inches|ft|°[CF])\b(?!\})/],
])('no text holds %s', (_, pattern) => {
  expect(GUIDES.flatMap(listTexts).filter((text) => pattern.test(text))).toEqual([]);
});

test.for(['turf-care.tsv', 'weed-control.tsv', '../photos/manifest.tsv'])(
  'has every grass and weed of %s',
  (fileName, { skip }) => {
    const expectedNames = readReferenceTable(fileName, skip)
      .filter(({ kind, scientific_name }) => scientific_name && kind !== 'other_plant')
      .map(({ scientific_name }) => scientific_name);
    expect(expectedNames.filter((name) => findSpeciesByScientificName(name).length === 0)).toEqual([]);
  },
);
