import { describe, expect, it } from 'vitest';
import grassLikePlants from '../../data/traits/grass-like-plants.json';
import grassyWeeds from '../../data/traits/grassy-weeds.json';
import turf from '../../data/traits/turf.json';
import { GRASS_GUIDES, SPECIES_TAXA } from '../catalog/catalog';
import { isGrassLike } from '../identification/candidates';
import { TRAIT_QUESTIONS } from './questions';
import { traitFileSchema } from './schema';
import { getTypicalAnswer } from './test/typical-answers';
import { getTraitProbabilities, KEY_SPECIES } from './trait-catalog';

const TRAIT_FILES = { turf, grassyWeeds, grassLikePlants };

describe('trait data', () => {
  it.each(Object.entries(TRAIT_FILES))('%s matches the schema', (_, traitFile) => {
    expect(traitFileSchema.safeParse(traitFile).error).toBeUndefined();
  });

  it.each([
    ['probabilities that do not sum to 1', { vernation: { rolled: 0.5 } }],
    ['an option of another question', { vernation: { boat: 1 } }],
    ['an unknown question', { height: { tall: 1 } }],
  ])('the schema rejects %s', (_, traits) => {
    expect(traitFileSchema.safeParse({ ...turf, species: { 'poa-annua': traits } }).success).toBe(false);
  });

  it('has exactly one entry for each grass-like species of the catalog', () => {
    const expectedIds = SPECIES_TAXA.filter(({ guide }) => isGrassLike(guide)).map(({ id }) => id);
    const actualIds = Object.values(TRAIT_FILES).flatMap(({ species }) => Object.keys(species));
    expect(actualIds.sort()).toEqual(expectedIds.sort());
  });

  it.each(TRAIT_QUESTIONS)('every option of $id is typical of a species', ({ id, options }) => {
    const typicalAnswers = KEY_SPECIES.map((taxon) => getTypicalAnswer(taxon.id, id));
    expect(typicalAnswers).toEqual(expect.arrayContaining(options.map((option) => option.id)));
  });

  it.each(GRASS_GUIDES)('winter_color of $id agrees with its growthSeason', ({ id, growthSeason }) => {
    expect(getTypicalAnswer(id, 'winter_color')).toBe(growthSeason === 'cool' ? 'green' : 'brown');
  });
});

describe('getTraitProbabilities', () => {
  it('averages the species of a guide', () => {
    const getProbability = (taxonId) => getTraitProbabilities(taxonId, 'blade_width').narrow;
    expect(getProbability('zoysiagrass')).toBeCloseTo(
      (getProbability('zoysia-japonica') + getProbability('zoysia-matrella')) / 2,
      9,
    );
  });

  it.each([
    ['taraxacum-officinale', 'runners'],
    ['unknown-taxon', 'runners'],
    ['lolium-perenne', 'runner_thickness'],
  ])('returns undefined for %s and %s', (taxonId, questionId) => {
    expect(getTraitProbabilities(taxonId, questionId)).toBeUndefined();
  });
});
