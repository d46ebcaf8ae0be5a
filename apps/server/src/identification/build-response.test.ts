import { GRASS_GUIDES } from '@lawn/agronomy';
import { identifyResponseSchema } from '@lawn/contract';
import { expect, test } from 'vitest';
import { buildResponse } from './build-response';
import { ARTIFICIAL_TURF, NO_PLANT, OTHER_PLANT } from './classifier';

const DANDELION = { 'taraxacum-officinale': 0.99 };
const UNCERTAIN_TURF = { 'cynodon-dactylon': 0.4, 'lolium-perenne': 0.3, 'poa-pratensis': 0.25 };
const FESCUE_LAWN = { grassScientificNames: ['Festuca arundinacea'], country: 'US' };

function buildValidResponse(probabilities, { lawnContext, ...evidence } = {}) {
  const distribution = new Map(Object.entries({ [NO_PLANT]: 0, [ARTIFICIAL_TURF]: 0, ...probabilities }));
  return identifyResponseSchema.parse(
    buildResponse({ distribution, patchyProbability: 0, defect: null, ...evidence }, lawnContext),
  );
}

test('a clear weed has its guide, herbicides and ten candidates', () => {
  const response = buildValidResponse(DANDELION, { lawnContext: FESCUE_LAWN });
  expect(response).toMatchObject({
    scientificName: 'Taraxacum officinale',
    category: 'weed',
    confidence: 'high',
    unclearPhoto: false,
  });
  expect(response.recommendedActiveIngredients).not.toEqual([]);
  expect(response.candidates).toHaveLength(10);
  expect(response.candidates[0].probability).toBeCloseTo(0.99, 5);
});

test.each(['blurred', 'dark', 'overexposed', 'too_small'])(
  'a %s photo is Low and gets no herbicide',
  (defect) => {
    expect(buildValidResponse(DANDELION, { defect, lawnContext: FESCUE_LAWN })).toMatchObject({
      confidence: 'low',
      unclearPhoto: true,
      unclearReason: defect,
      recommendedActiveIngredients: [],
    });
  },
);

test('an unclear photo keeps its danger card', () => {
  expect(
    buildValidResponse({ 'toxicodendron-radicans': 0.9 }, { defect: 'blurred' }).hazards[0].severity,
  ).toBe('danger');
});

test.each([
  [NO_PLANT, 'No plant found'],
  [ARTIFICIAL_TURF, 'Artificial turf'],
])('%s is other, Low and unclear', (label, commonName) => {
  expect(buildValidResponse({ [label]: 0.99 })).toMatchObject({
    commonName,
    taxonId: null,
    category: 'other',
    confidence: 'low',
    unclearPhoto: true,
    unclearReason: 'no_plant',
    hazards: [],
  });
});

test('a garden plant is not named as the nearest weed', () => {
  expect(buildValidResponse({ [OTHER_PLANT]: 0.9, 'bellis-perennis': 0.1 })).toMatchObject({
    commonName: 'Other plant',
    category: 'other',
    unclearPhoto: false,
  });
});

test('a grassy weed lists every turf grass for re-ranking', () => {
  const { candidates } = buildValidResponse({ 'digitaria-sanguinalis': 0.7 });
  const turfIds = GRASS_GUIDES.flatMap(({ species }) => species.map(({ id }) => id));
  expect(candidates.map(({ taxonId }) => taxonId)).toEqual(expect.arrayContaining(turfIds));
});

test('the location decides between uncertain grasses', () => {
  expect(buildValidResponse(UNCERTAIN_TURF).taxonId).toBe('cynodon-dactylon');
  expect(buildValidResponse(UNCERTAIN_TURF, { lawnContext: { country: 'GB' } }).taxonId).toBe(
    'lolium-perenne',
  );
});

test('only turf is reported as patchy', () => {
  expect(buildValidResponse(UNCERTAIN_TURF, { patchyProbability: 0.9 }).lawnCondition).toBe('patchy');
  expect(buildValidResponse(UNCERTAIN_TURF).lawnCondition).toBeNull();
  expect(buildValidResponse(DANDELION, { patchyProbability: 0.9 }).lawnCondition).toBeNull();
});

test.each([
  ['does not raise the band', { 'lolium-perenne': 0.55, 'zoysia-japonica': 0.4 }],
  ['gives Low to a name that the photo contradicts', { 'lolium-perenne': 0.15, 'zoysia-japonica': 0.84 }],
])('a location %s', (_, probabilities) => {
  const response = buildValidResponse(probabilities, { lawnContext: { country: 'GB' } });
  expect(response.candidates[0].probability).toBeGreaterThan(0.8);
  expect(response).toMatchObject({ taxonId: 'lolium-perenne', confidence: 'low' });
});
