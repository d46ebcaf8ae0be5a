import { expect, test } from 'vitest';
import { interpretCandidates } from './interpret-candidates';

const interpretProbabilities = (probabilities, lawnContext) =>
  interpretCandidates(
    Object.entries(probabilities).map(([taxonId, probability]) => ({ taxonId, probability })),
    lawnContext,
  );

test.each([
  [0.95, 'high'],
  [0.6, 'medium'],
  [0.4, 'low'],
])('probability %f is %s', (probability, confidence) => {
  expect(interpretProbabilities({ 'trifolium-repens': probability })).toEqual({
    taxonId: 'trifolium-repens',
    commonName: 'White clover',
    scientificName: 'Trifolium repens',
    category: 'weed',
    confidence,
  });
});

test.each([
  [
    'a certain species',
    { 'digitaria-sanguinalis': 0.9, 'digitaria-ischaemum': 0.05 },
    'Digitaria sanguinalis',
    'high',
  ],
  [
    'relatives that share a guide',
    { 'digitaria-sanguinalis': 0.5, 'digitaria-ischaemum': 0.45 },
    'Digitaria',
    'high',
  ],
  ['relatives whose advice differs', { 'poa-pratensis': 0.45, 'poa-annua': 0.5 }, 'Poa annua', 'low'],
  [
    'a guide of several genera',
    { 'convolvulus-arvensis': 0.55, 'calystegia-sepium': 0.4 },
    'Convolvulus arvensis',
    'medium',
  ],
  ['an id from a newer catalog', { 'unknown-id': 0.7, 'poa-annua': 0.2 }, 'Poa annua', 'low'],
])('names %s', (_, probabilities, scientificName, confidence) => {
  expect(interpretProbabilities(probabilities)).toMatchObject({ scientificName, confidence });
});

test('uncertain turf is still a grass when one weed outranks each grass', () => {
  const probabilities = {
    'poa-annua': 0.3,
    'lolium-perenne': 0.25,
    'poa-pratensis': 0.2,
    'festuca-rubra': 0.2,
  };
  expect(interpretProbabilities(probabilities)).toMatchObject({
    taxonId: 'lolium-perenne',
    category: 'grass',
    confidence: 'low',
  });
});

test.each([
  [{ 'bellis-perennis': 0.01 }, 'medium'],
  [{ 'bellis-perennis': 0.3 }, 'low'],
  [{}, 'low'],
])('%o is an unnamed plant with %s confidence', (probabilities, confidence) => {
  expect(interpretProbabilities(probabilities)).toEqual({
    taxonId: null,
    commonName: 'Other plant',
    scientificName: null,
    category: 'other',
    confidence,
  });
});

test.each([
  [{ country: 'US' }, /Augustine/],
  [{ subdivision: 'AU-NSW' }, /buffalo/i],
])('uses the regional name for %o', (lawnContext, expectedName) => {
  expect(interpretProbabilities({ 'stenotaphrum-secundatum': 0.9 }, lawnContext).commonName).toMatch(
    expectedName,
  );
});

test('needs more probability for Medium on a lawn grass than on a weed', () => {
  expect(interpretCandidates([{ taxonId: 'poa-pratensis', probability: 0.6 }]).confidence).toBe('low');
  expect(interpretCandidates([{ taxonId: 'poa-annua', probability: 0.6 }]).confidence).toBe('medium');
});

test.each([
  ['eleusine-indica', 0.85, 0.02, 'high'],
  ['eleusine-indica', 0.85, 0.1, 'medium'],
  ['eleusine-indica', 0.6, 0.02, 'medium'],
  ['eleusine-indica', 0.6, 0.1, 'low'],
  ['trifolium-repens', 0.6, 0.1, 'medium'],
])('%s at %f beside a lawn grass at %f is %s', (taxonId, probability, turfProbability, confidence) => {
  expect(
    interpretProbabilities({ [taxonId]: probability, 'cynodon-dactylon': turfProbability }),
  ).toMatchObject({ taxonId, confidence });
});
