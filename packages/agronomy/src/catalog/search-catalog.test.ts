import { expect, test } from 'vitest';
import { SPECIES_TAXA } from './catalog';
import { searchCatalog } from './search-catalog';

test.each([
  ['st augustine', 'US', 'Stenotaphrum secundatum'],
  ['buffalo grass', 'AU', 'Stenotaphrum secundatum'],
  ['buffalo grass', 'US', 'Bouteloua dactyloides'],
  ['  CRAB GRASS ', 'US', 'Digitaria'],
  ['creeping charlie', undefined, 'Glechoma hederacea'],
  ['poa annua', 'GB', 'Poa annua'],
  ['shepherd’s-purse', 'GB', 'Capsella bursa-pastoris'],
])('ranks the best match of "%s" in %s first', (query, country, expectedName) => {
  expect(searchCatalog(query, country)[0].scientificName).toBe(expectedName);
});

test('an empty query lists every species', () => {
  expect(searchCatalog('').filter(({ species }) => species)).toHaveLength(SPECIES_TAXA.length);
});

test.each(['%', '[a-z]+', 'газон'])('"%s" is literal text that matches nothing', (query) => {
  expect(searchCatalog(query)).toEqual([]);
});
