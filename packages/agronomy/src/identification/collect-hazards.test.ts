import { expect, test } from 'vitest';
import { getTaxon, SPECIES_TAXA } from '../catalog/catalog';
import { collectHazards } from './collect-hazards';

const createCandidates = (probabilities) =>
  Object.entries(probabilities).map(([taxonId, probability]) => ({ taxonId, probability }));

test('a named plant has its own hazards once', () => {
  const hazards = collectHazards(
    'toxicodendron-radicans',
    createCandidates({ 'toxicodendron-radicans': 0.95 }),
  );
  expect(hazards).toHaveLength(getTaxon('poison-ivy').guide.hazards.length);
  expect(hazards[0]).toEqual({ severity: 'danger', text: expect.not.stringContaining('ruled out') });
});

test('a plausible danger precedes the caution of the named plant', () => {
  const hazards = collectHazards(
    'urtica-dioica',
    createCandidates({ 'urtica-dioica': 0.9, 'toxicodendron-radicans': 0.05 }),
  );
  expect(hazards[0]).toEqual({
    severity: 'danger',
    text: expect.stringMatching(/^Poison ivy cannot be ruled out\. .*rash/),
  });
  expect(hazards.at(-1).severity).toBe('caution');
});

test.each([
  ['an implausible danger', { 'conium-maculatum': 0.01 }, []],
  ['a plausible caution', { 'urtica-dioica': 0.3 }, []],
  [
    'dangers that are plausible together',
    { 'cicuta-maculata': 0.015, 'conium-maculatum': 0.02 },
    ['Poison hemlock'],
  ],
  [
    'two plausible dangers',
    { 'pastinaca-sativa': 0.1, 'conium-maculatum': 0.2 },
    ['Poison hemlock', 'Wild parsnip'],
  ],
  ['a close relative of a dangerous plant', { 'heracleum-sphondylium': 0.9 }, ['Giant hogweed']],
])('warnings for %s', (_, probabilities, expectedNames) => {
  const hazards = collectHazards(null, createCandidates(probabilities));
  expect(hazards.map(({ text }) => text.split(' cannot be ruled out')[0])).toEqual(expectedNames);
});

test('no hazard text keeps a quantity placeholder', () => {
  const hazards = SPECIES_TAXA.flatMap(({ id }) => [
    ...collectHazards(id, []),
    ...collectHazards(null, createCandidates({ [id]: 1 })),
  ]);
  expect(hazards.filter(({ text }) => text.includes('{'))).toEqual([]);
});
